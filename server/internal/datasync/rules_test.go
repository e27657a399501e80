package datasync_test

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func TestAnInvalidFieldIsRefusedWithItsRule(t *testing.T) {
	_, owner := startWithOwner(t)
	draft := owner.CreateDraft()
	line := newLine(draft.ID, 1, 1)
	owner.Apply(line)
	idsByEntity := map[model.Entity]uuid.UUID{
		model.EntityBusiness: owner.BusinessID, model.EntityClient: draft.ClientID,
		model.EntityEstimate: draft.ID, model.EntityLineItem: line.ID,
		model.EntityCapture: owner.CreateCapture(draft.ID, model.CaptureText, nil),
	}

	for _, test := range []struct {
		entity   model.Entity
		field    string
		value    any
		expected apperror.Rule
	}{
		{model.EntityBusiness, "taxRatePct", 25.001, apperror.RuleTooLarge},
		{model.EntityBusiness, "timeZone", "Mars/Olympus", apperror.RuleInvalid},
		{model.EntityBusiness, "termsText", strings.Repeat("a", 20001), apperror.RuleTooLong},
		{model.EntityClient, "name", "   ", apperror.RuleRequired},
		{model.EntityClient, "name", nil, apperror.RuleRequired},
		{model.EntityClient, "name", strings.Repeat("王", 201), apperror.RuleTooLong},
		{model.EntityClient, "notes", "a\x00b", apperror.RuleInvalid},
		{model.EntityClient, "notes", strings.Repeat("a", 20001), apperror.RuleTooLong},
		{model.EntityClient, "email", "dana@", apperror.RuleInvalid},
		{model.EntityEstimate, "clientId", "7", apperror.RuleInvalid},
		{model.EntityEstimate, "title", strings.Repeat("a", 201), apperror.RuleTooLong},
		{model.EntityEstimate, "scopeText", strings.Repeat("a", 20001), apperror.RuleTooLong},
		{model.EntityEstimate, "validUntil", "2027-02-30", apperror.RuleInvalid},
		{model.EntityEstimate, "validUntil", "0000-01-01", apperror.RuleInvalid},
		{model.EntityEstimate, "nextFollowUpAt", "9999-12-31T23:00:00-10:00", apperror.RuleInvalid},
		{model.EntityCapture, "text", strings.Repeat("a", 20001), apperror.RuleTooLong},
		{model.EntityLineItem, "description", strings.Repeat("a", 6001), apperror.RuleTooLong},
		{model.EntityLineItem, "qty", 0, apperror.RuleTooSmall},
		{model.EntityLineItem, "qty", 1e300, apperror.RuleTooLarge},
		{model.EntityLineItem, "qty", "12", apperror.RuleInvalid},
		{model.EntityLineItem, "unitPrice", 1.005, apperror.RuleTooPrecise},
		{model.EntityLineItem, "position", 1.5, apperror.RuleInvalid},
		{model.EntityLineItem, "unit", "m2", apperror.RuleInvalid},
		{model.EntityLineItem, "priceItemId", "plank", apperror.RuleInvalid},
	} {
		change := testkit.NewUpdate(test.entity, idsByEntity[test.entity], JSON{test.field: test.value}, nil)

		refusal := requireRefusal(t, owner, change, apperror.ValidationFailed)

		assert.Equal(t, test.expected, refusal.Fields[test.field], "%s = %v", test.field, test.value)
	}
}

func TestTheServersFieldsAreReadOnly(t *testing.T) {
	_, owner := startWithOwner(t)
	draft := owner.CreateDraft()
	line := newLine(draft.ID, 1, 1)
	owner.Apply(line)

	for field, change := range map[string]api.Change{
		"status":      testkit.NewUpdate(model.EntityEstimate, draft.ID, JSON{"status": "accepted"}, nil),
		"total":       testkit.NewUpdate(model.EntityEstimate, draft.ID, JSON{"total": 1}, nil),
		"feePayer":    testkit.NewUpdate(model.EntityBusiness, owner.BusinessID, JSON{"feePayer": "client"}, nil),
		"payoutReady": testkit.NewUpdate(model.EntityBusiness, owner.BusinessID, JSON{"payoutReady": true}, nil),
		"estimateId":  testkit.NewUpdate(model.EntityLineItem, line.ID, JSON{"estimateId": owner.CreateDraft().ID}, nil),
		"mediaPath":   testkit.NewCreation(model.EntityCapture, JSON{"estimateId": draft.ID, "kind": "photo", "mediaPath": "a/b.jpg"}),
	} {
		refusal := requireRefusal(t, owner, change, apperror.ReadOnlyField)

		assert.Equal(t, map[string]apperror.Rule{field: apperror.RuleReadOnly}, refusal.Fields)
	}
}

func TestAnIncompleteCreationNamesTheMissingField(t *testing.T) {
	_, owner := startWithOwner(t)
	estimateID := owner.CreateDraft().ID

	for field, change := range map[string]api.Change{
		"email":     testkit.NewCreation(model.EntityClient, JSON{"name": "Dana", "email": " ", "phone": nil}),
		"unitPrice": testkit.NewCreation(model.EntityPriceItem, JSON{"name": "Plank", "unit": "sqft"}),
		"value":     testkit.NewCreation(model.EntityCapture, JSON{"estimateId": estimateID, "kind": "measure", "label": "Hall"}),
	} {
		refusal := requireRefusal(t, owner, change, apperror.ValidationFailed)

		assert.Equal(t, apperror.RuleRequired, refusal.Fields[field])
	}
}

func TestAMemberCannotEditTheBusiness(t *testing.T) {
	kit, owner := startWithOwner(t)

	change := testkit.NewUpdate(model.EntityBusiness, owner.BusinessID, JSON{"name": "Mine"}, nil)

	requireRefusal(t, kit.CreateMember(owner), change, apperror.OwnerOnly)
}

func TestAnotherBusinessesRecordsAreNotFound(t *testing.T) {
	kit, owner := startWithOwner(t)
	draft := owner.CreateDraft()
	captureID := owner.CreateCapture(draft.ID, model.CaptureText, nil)
	before := owner.Pull(0)
	stranger := kit.CreateOwner()
	reusedID := newClient()
	reusedID.ID = draft.ClientID

	for _, change := range []api.Change{
		reusedID,
		testkit.NewUpdate(model.EntityBusiness, owner.BusinessID, JSON{"name": "Mine"}, nil),
		testkit.NewUpdate(model.EntityEstimate, draft.ID, JSON{"title": "Mine"}, nil),
		testkit.NewDeletion(model.EntityCapture, captureID),
		testkit.NewDeletion(model.EntityEstimate, draft.ID),
		testkit.NewDeletion(model.EntityClient, draft.ClientID),
	} {
		requireRefusal(t, stranger, change, apperror.NotFound)
	}
	requireRefusal(t, stranger, newEstimate(draft.ClientID), apperror.ParentNotFound)
	requireRefusal(t, stranger, newLine(draft.ID, 1, 1), apperror.ParentNotFound)

	assert.Equal(t, before, owner.Pull(0))
}

func TestOnlyADraftIsEditable(t *testing.T) {
	_, owner := startWithOwner(t)
	sent := owner.CreateSentEstimate("100")
	lineID := owner.Pull(0).LineItems[0].ID

	for _, change := range []api.Change{
		testkit.NewUpdate(model.EntityEstimate, sent.ID, JSON{"title": "Bath", "nextFollowUpAt": nil}, nil),
		newLine(sent.ID, 1, 1),
		testkit.NewUpdate(model.EntityLineItem, lineID, JSON{"qty": 2}, nil),
		testkit.NewDeletion(model.EntityLineItem, lineID),
		testkit.NewCreation(model.EntityCapture, JSON{"estimateId": sent.ID, "kind": "text"}),
	} {
		requireRefusal(t, owner, change, apperror.EstimateNotDraft)
	}
}

func TestTheFollowUpOfASentEstimateIsEditable(t *testing.T) {
	kit, owner := startWithOwner(t)
	expected := owner.CreateSentEstimate("100")

	pushed := owner.Apply(testkit.NewUpdate(model.EntityEstimate, expected.ID, JSON{"nextFollowUpAt": nil}, nil))

	expected.NextFollowUpAt, expected.SyncSequence = nil, pushed.Cursor
	assert.Equal(t, expected, testkit.Reload[model.Estimate](kit, expected.ID))
}

func TestEachLimitRefusesOnlyTheChangeThatPassesIt(t *testing.T) {
	_, owner := startWithOwner(t)
	newCapture := func(kind model.CaptureKind) func(uuid.UUID) api.Change {
		return func(id uuid.UUID) api.Change {
			return testkit.NewCreation(model.EntityCapture, JSON{"estimateId": id, "kind": kind})
		}
	}
	for expected, test := range map[apperror.Code]struct {
		allowedCount int
		newChange    func(estimateID uuid.UUID) api.Change
	}{
		apperror.LineItemLimitExceeded: {500, func(id uuid.UUID) api.Change { return newLine(id, 1, 1) }},
		apperror.TotalLimitExceeded:    {3, func(id uuid.UUID) api.Change { return newLine(id, 1, 33333333.33) }},
		apperror.CaptureLimitExceeded:  {200, newCapture(model.CaptureText)},
		apperror.PhotoLimitExceeded:    {30, newCapture(model.CapturePhoto)},
	} {
		estimateID := owner.CreateDraft().ID
		changes := repeatChange(test.allowedCount+1, func() api.Change { return test.newChange(estimateID) })
		owner.Apply(changes[2:]...)

		results := owner.Push(changes[:2]...).Results

		assert.Nil(t, results[0].Error, expected)
		require.NotNil(t, results[1].Error, expected)
		assert.Equal(t, expected, results[1].Error.Code)
	}
}

func TestAVoiceNoteOverTenMinutesIsRefused(t *testing.T) {
	_, owner := startWithOwner(t)

	change := testkit.NewCreation(model.EntityCapture, JSON{"estimateId": owner.CreateDraft().ID, "kind": "voice", "durationSec": 601})

	requireRefusal(t, owner, change, apperror.VoiceNoteTooLong)
}

func TestRoomAreasMatchTheSharedVectors(t *testing.T) {
	kit, owner := startWithOwner(t)
	roomID := owner.CreateRoom(owner.CreateDraft().ID, "Kitchen", 1, 1)
	content, err := os.ReadFile("../../../testdata/room_areas.json")
	require.NoError(t, err)
	var vectors []JSON
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for _, fields := range vectors {
		expected := fields["expected"]
		delete(fields, "expected")

		owner.Apply(testkit.NewUpdate(model.EntityRoomScan, roomID, fields, nil))

		room := testkit.Reload[model.RoomScan](kit, roomID)
		assert.Equal(t, expected, JSON{"floorAreaSqft": room.FloorAreaSqft.InexactFloat64(), "wallAreaSqft": room.WallAreaSqft.InexactFloat64()})
	}
}
