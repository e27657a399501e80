package datasync_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

func TestTheFirstPullHoldsOnlyTheUsersBusiness(t *testing.T) {
	kit, owner := startWithOwner(t)
	kit.CreateOwner().CreateDraft("100")

	page := owner.Pull(0)

	assert.Equal(t, owner.BusinessID, page.Business.ID)
	assert.Len(t, page.Members, 1)
	assert.Empty(t, page.Estimates)
	assert.Empty(t, page.LineItems)
	assert.False(t, page.HasMore)
}

func TestAPullHoldsAChangedLineAndItsEstimateOnly(t *testing.T) {
	_, owner := startWithOwner(t)
	draft := owner.CreateDraft("100", "200")
	first := owner.Pull(0)
	owner.Apply(testkit.NewUpdate(model.EntityLineItem, first.LineItems[0].ID, JSON{"description": "Grout"}, nil))

	page := owner.Pull(first.Cursor)

	require.Len(t, page.LineItems, 1)
	require.Len(t, page.Estimates, 1)
	assert.Equal(t, draft.ID, page.Estimates[0].ID)
	assert.Nil(t, page.Business)
	assert.Empty(t, page.Clients)
}

func TestAPullWithNothingNewRunsOneStatement(t *testing.T) {
	_, owner := startWithOwner(t)
	cursor := owner.Pull(0).Cursor

	response := owner.Get("/sync?since=" + strconv.FormatInt(cursor, 10))

	assert.Equal(t, 1, response.GetStatementCount())
}

func TestAPullPassesSequencesThatLeftNoRecord(t *testing.T) {
	_, owner := startWithOwner(t)
	cursor := owner.Pull(0).Cursor
	owner.Write(func(*database.Tx) error { return nil })

	page := owner.Pull(cursor)

	assert.Equal(t, cursor+1, page.Cursor)
	assert.False(t, page.HasMore)
}

func TestACursorFromTheFutureIsRefused(t *testing.T) {
	_, owner := startWithOwner(t)

	owner.Get("/sync?since=999").RequireError(apperror.CursorAhead)
}

func TestPagesEndAtSequenceBoundaries(t *testing.T) {
	_, owner := startWithOwner(t)
	for range 6 {
		owner.Apply(repeatChange(450, newClient)...)
	}

	first := owner.Pull(0)
	second := owner.Pull(first.Cursor)

	assert.Equal(t, []int{2250, 450}, []int{len(first.Clients), len(second.Clients)})
	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
	assert.Equal(t, second.Cursor, first.LatestCursor)
}

func TestAPullOmitsThePaymentRequestsOfADeletedEstimate(t *testing.T) {
	_, owner := startWithOwner(t)
	accepted := owner.EnablePayouts().CreateAcceptedEstimate("1000")
	owner.RequestPayment(accepted.ID)
	require.Len(t, owner.Pull(0).PaymentRequests, 1)
	deletion := testkit.NewDeletion(model.EntityEstimate, accepted.ID)
	deletion.BaseFields = &JSON{"status": accepted.Status, "version": accepted.Version}

	owner.Apply(deletion)

	assert.Empty(t, owner.Pull(0).PaymentRequests)
}
