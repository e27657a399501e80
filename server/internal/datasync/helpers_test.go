package datasync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

type JSON = testkit.JSON

func startWithOwner(t *testing.T) (*testkit.Kit, *testkit.User) {
	t.Helper()
	t.Parallel()
	kit := testkit.New(t)
	return kit, kit.CreateOwner()
}

func newClient() api.Change {
	return testkit.NewCreation(model.EntityClient, JSON{"name": "Dana Whitfield", "phone": "555-0177"})
}

func newEstimate(clientID uuid.UUID) api.Change {
	return testkit.NewCreation(model.EntityEstimate, JSON{"clientId": clientID, "title": "Kitchen floor"})
}

func newLine(estimateID uuid.UUID, qty, unitPrice float64) api.Change {
	return testkit.NewCreation(model.EntityLineItem, JSON{
		"estimateId": estimateID, "description": "Tile", "qty": qty, "unit": "sqft", "unitPrice": unitPrice,
	})
}

func repeatChange(count int, newChange func() api.Change) []api.Change {
	changes := make([]api.Change, count)
	for index := range changes {
		changes[index] = newChange()
	}
	return changes
}

// requireRefusal pushes change alone, and fails the test unless it is refused with expected.
func requireRefusal(t *testing.T, user *testkit.User, change api.Change, expected apperror.Code) apperror.Error {
	t.Helper()
	result := user.Push(change).Results[0]
	require.NotNil(t, result.Error, "the change was applied")
	require.Equal(t, expected, result.Error.Code, result.Error.Message)
	require.Equal(t, expected.HTTPStatus(), result.StatusCode)
	return *result.Error
}
