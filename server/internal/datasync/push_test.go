package datasync_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func TestOnePushCreatesAClientAnEstimateAndItsLines(t *testing.T) {
	_, owner := startWithOwner(t)
	client := newClient()
	draft := newEstimate(client.ID)

	pushed := owner.Apply(client, draft, newLine(draft.ID, 2, 50), newLine(draft.ID, 3, 10),
		testkit.NewUpdate(model.EntityEstimate, draft.ID, JSON{"discountAmt": 10, "taxRatePct": 8}, nil))

	page := owner.Pull(0)
	require.Len(t, page.Estimates, 1)
	stored := page.Estimates[0]
	assert.Equal(t, []string{"130", "9.6", "129.6"}, []string{stored.Subtotal.String(), stored.TaxAmt.String(), stored.Total.String()})
	assert.Len(t, page.LineItems, 2)
	assert.Equal(t, page.Cursor, pushed.Cursor)
}

func TestTotalsFollowEditedAndDeletedLines(t *testing.T) {
	kit, owner := startWithOwner(t)
	draft := owner.CreateDraft("100")
	edited, deleted := newLine(draft.ID, 1, 2.01), newLine(draft.ID, 1, 999)
	owner.Apply(edited, deleted)

	owner.Apply(testkit.NewUpdate(model.EntityLineItem, edited.ID, JSON{"qty": 12.5}, nil), testkit.NewDeletion(model.EntityLineItem, deleted.ID))

	assert.Equal(t, "25.13", testkit.Reload[model.LineItem](kit, edited.ID).LineTotal.String())
	assert.Equal(t, "125.13", testkit.Reload[model.Estimate](kit, draft.ID).Total.String())
}

func TestAnUpdateStoresZeroValuesAndNull(t *testing.T) {
	kit, owner := startWithOwner(t)
	line := newLine(owner.CreateDraft().ID, 1, 85)
	owner.Apply(line, testkit.NewUpdate(model.EntityLineItem, line.ID, JSON{"aiUnsure": true, "unsureReason": "Check"}, nil))

	owner.Apply(testkit.NewUpdate(model.EntityLineItem, line.ID, JSON{"aiUnsure": false, "unsureReason": nil, "unitPrice": 0}, nil))

	stored := testkit.Reload[model.LineItem](kit, line.ID)
	assert.False(t, stored.AIUnsure)
	assert.Nil(t, stored.UnsureReason)
	assert.True(t, stored.UnitPrice.IsZero())
}

func TestConcurrentPushesGetDistinctEstimateNumbers(t *testing.T) {
	kit, owner := startWithOwner(t)
	client := newClient()
	owner.Apply(client)

	var pushes sync.WaitGroup
	for range 4 {
		pushes.Go(func() { owner.Apply(newEstimate(client.ID), newEstimate(client.ID)) })
	}
	pushes.Wait()

	var numbers []int
	require.NoError(t, kit.Query().Model(&model.Estimate{}).Distinct().Pluck("number", &numbers).Error)
	assert.Len(t, numbers, 8)
}

func TestABusinessEditKeepsTheEstimateNumbersOfTheSamePush(t *testing.T) {
	kit, owner := startWithOwner(t)
	client := newClient()
	first, second := newEstimate(client.ID), newEstimate(client.ID)

	owner.Apply(client, first, testkit.NewUpdate(model.EntityBusiness, owner.BusinessID, JSON{"taxRatePct": 8.25}, nil), second)

	stored := testkit.Reload[model.Estimate](kit, second.ID)
	assert.Equal(t, testkit.Reload[model.Estimate](kit, first.ID).Number+1, stored.Number)
	assert.Equal(t, "8.25", stored.TaxRatePct.String())
	assert.Equal(t, "8.25", owner.Pull(0).Business.TaxRatePct.String())
}

func TestARefusedChangeBlocksNoOther(t *testing.T) {
	kit, owner := startWithOwner(t)
	client := newClient()
	refused := testkit.NewUpdate(model.EntityClient, client.ID, JSON{"phone": "555-9999", "email": "not an address"}, nil)

	results := owner.Push(client, refused, newEstimate(client.ID)).Results

	assert.Equal(t, []int{200, 422, 200}, []int{results[0].StatusCode, results[1].StatusCode, results[2].StatusCode})
	assert.Equal(t, new("555-0177"), testkit.Reload[model.Client](kit, client.ID).Phone)
}

func TestARefusedChangeCanBePushedAgain(t *testing.T) {
	_, owner := startWithOwner(t)
	client := newClient()
	draft := newEstimate(client.ID)
	requireRefusal(t, owner, draft, apperror.ParentNotFound)

	results := owner.Push(client, draft).Results

	assert.Equal(t, http.StatusOK, results[1].StatusCode)
}

func TestAPushForAnotherBusinessIsRefusedWhole(t *testing.T) {
	kit, owner := startWithOwner(t)

	owner.Post("/sync", api.PushInput{BusinessID: uuid.New(), Changes: []api.Change{newClient()}}).RequireError(apperror.BusinessMismatch)

	assert.Zero(t, testkit.CountRecords[model.Client](kit))
}

func TestAPushOfMoreThan500ChangesIsRefusedWhole(t *testing.T) {
	_, owner := startWithOwner(t)

	refusal := owner.PostChanges(repeatChange(501, newClient)...).RequireError(apperror.ValidationFailed)

	assert.Equal(t, apperror.RuleTooLong, refusal.Fields["changes"])
}

func TestTheStatementCountOfAPushDoesNotGrowWithItsLines(t *testing.T) {
	_, owner := startWithOwner(t)
	clientID := owner.CreateDraft().ClientID
	countStatements := func(lineCount int) int {
		draft := newEstimate(clientID)
		lines := repeatChange(lineCount, func() api.Change { return newLine(draft.ID, 1, 1) })
		return owner.PostChanges(append([]api.Change{draft}, lines...)...).GetStatementCount()
	}

	assert.Equal(t, countStatements(1), countStatements(200))
}

func TestTheLastWriteWinsPerField(t *testing.T) {
	kit, owner := startWithOwner(t)
	client := newClient()
	owner.Apply(client, testkit.NewUpdate(model.EntityClient, client.ID, JSON{"name": "Dana W.", "notes": "Gate code"}, nil))

	result := owner.Apply(testkit.NewUpdate(model.EntityClient, client.ID,
		JSON{"name": "D. Whitfield", "phone": "555-0100"}, JSON{"name": "Dana Whitfield", "phone": "555-0177"})).Results[0]

	assert.Equal(t, []api.OverwrittenField{{Field: "name", PreviousValue: "Dana W."}}, result.OverwrittenFields)
	stored := testkit.Reload[model.Client](kit, client.ID)
	assert.Equal(t, "D. Whitfield", stored.Name)
	assert.Equal(t, new("Gate code"), stored.Notes)
}

func TestEqualValuesAreNotReportedAsOverwritten(t *testing.T) {
	_, owner := startWithOwner(t)
	draft := owner.CreateDraft()
	for name, test := range map[string]struct {
		entity             model.Entity
		id                 uuid.UUID
		field              string
		stored, base, next any
	}{
		"the same edit twice":   {model.EntityEstimate, draft.ID, "title", "Bath", "Kitchen", "Bath"},
		"a decimal":             {model.EntityEstimate, draft.ID, "discountAmt", 10.1, 10.1, 12},
		"another time zone":     {model.EntityEstimate, draft.ID, "nextFollowUpAt", "2027-03-01T17:00:00.120Z", "2027-03-01T09:00:00.12-08:00", nil},
		"an address as typed":   {model.EntityClient, draft.ClientID, "email", " Dana@Example.com", " Dana@Example.com", "d@example.com"},
		"a name as typed":       {model.EntityClient, draft.ClientID, "name", "Dana ", "Dana ", "Dana W."},
		"a value that was null": {model.EntityClient, draft.ClientID, "notes", nil, nil, "Dog"},
	} {
		owner.Apply(testkit.NewUpdate(test.entity, test.id, JSON{test.field: test.stored}, nil))

		pushed := owner.Apply(testkit.NewUpdate(test.entity, test.id, JSON{test.field: test.next}, JSON{test.field: test.base}))

		assert.Empty(t, pushed.Results[0].OverwrittenFields, name)
	}
}

func TestARetriedChangeReturnsItsFirstResultAndIsNotAppliedAgain(t *testing.T) {
	kit, owner := startWithOwner(t)
	draft := owner.CreateDraft()
	retried := testkit.NewUpdate(model.EntityEstimate, draft.ID, JSON{"title": "First"}, JSON{"title": "Stale"})
	first := owner.Apply(retried)
	later := owner.Apply(testkit.NewUpdate(model.EntityEstimate, draft.ID, JSON{"title": "Later"}, nil))

	second := owner.Apply(retried)

	require.NotEmpty(t, first.Results[0].OverwrittenFields)
	assert.Equal(t, first.Results, second.Results)
	assert.Equal(t, later.Cursor, second.Cursor)
	assert.Equal(t, "Later", testkit.Reload[model.Estimate](kit, draft.ID).Title)
}

func TestASecondCreationOfARecordMakesNoDuplicate(t *testing.T) {
	kit, owner := startWithOwner(t)
	draft := owner.CreateDraft()
	line := newLine(draft.ID, 2, 50)
	owner.Apply(line)
	line.ChangeID = uuid.New()

	owner.Apply(line)

	assert.Equal(t, 1, testkit.CountRecords[model.LineItem](kit))
	assert.Equal(t, "100", testkit.Reload[model.Estimate](kit, draft.ID).Total.String())
}

func TestTheSweepDeletesOnlyExpiredChangeLogEntries(t *testing.T) {
	kit, owner := startWithOwner(t)
	owner.Apply(newClient())
	kit.Clock.Advance(24 * time.Hour)
	owner.Apply(newClient())

	kit.Clock.Advance(180*24*time.Hour - time.Hour)
	kit.RunSweeps()

	var entryCount int64
	require.NoError(t, kit.Query().Table("applied_changes").Count(&entryCount).Error)
	assert.EqualValues(t, 1, entryCount)
}
