package database_test

import (
	"context"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

func TestSimultaneousWritesGetConsecutiveSequences(t *testing.T) {
	t.Parallel()
	owner := testkit.New(t).CreateOwner()

	sequences := make([]int64, 5)
	var writes sync.WaitGroup
	for index := range sequences {
		writes.Go(func() {
			owner.Write(func(tx *database.Tx) error {
				sequences[index] = tx.Sequence
				return nil
			})
		})
	}
	writes.Wait()

	assert.ElementsMatch(t, []int64{2, 3, 4, 5, 6}, sequences)
}

func TestSavepointUndoesOnlyItsOwnStatementsAndHooks(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	owner := kit.CreateOwner()

	var committedNames []string
	owner.Write(func(tx *database.Tx) error {
		insertClient := func(name string) error {
			return tx.RunInSavepoint(func() error {
				tx.AfterCommit(func(context.Context) { committedNames = append(committedNames, name) })
				return tx.InsertRecord(&model.Client{ID: uuid.New(), BusinessID: owner.BusinessID, Name: name})
			})
		}
		require.NoError(t, insertClient("before"))
		require.True(t, apperror.HasCode(insertClient("NUL \x00"), apperror.ValidationFailed))
		return insertClient("after")
	})

	assert.Equal(t, []string{"before", "after"}, committedNames)
	assert.Equal(t, 2, testkit.CountRecords[model.Client](kit))
}

func TestFindRecordHasNoRecordForAZeroBusinessID(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t)
	draft := kit.CreateOwner().CreateDraft()

	_, err := database.FindRecord[model.Estimate](kit.Query(), uuid.Nil, draft.ID)

	assert.True(t, apperror.HasCode(err, apperror.NotFound))
}
