package datasync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

// pulledDraft is a draft with two lines and a room, as a phone has pulled it at cursor.
type pulledDraft struct {
	kit         *testkit.Kit
	owner       *testkit.User
	otherLineID uuid.UUID
	ids         map[model.Entity]uuid.UUID
	cursor      int64
}

func pullDraft(t *testing.T) *pulledDraft {
	t.Helper()
	kit, owner := startWithOwner(t)
	draft := owner.CreateDraft("100", "200")
	roomID := owner.CreateRoom(draft.ID, "Kitchen", 12, 10)
	page := owner.Pull(0)
	return &pulledDraft{kit: kit, owner: owner, otherLineID: page.LineItems[1].ID, cursor: page.Cursor, ids: map[model.Entity]uuid.UUID{
		model.EntityClient: draft.ClientID, model.EntityEstimate: draft.ID, model.EntityLineItem: page.LineItems[0].ID,
		model.EntityCapture: page.Captures[0].ID, model.EntityRoomScan: roomID,
	}}
}

func (d *pulledDraft) newUpdate(entity model.Entity, fields JSON) api.Change {
	return testkit.NewUpdate(entity, d.ids[entity], fields, nil)
}

func (d *pulledDraft) newDeletion(entity model.Entity, ownChangeIDs ...uuid.UUID) api.Change {
	deletion := testkit.NewDeletion(entity, d.ids[entity])
	deletion.BaseCursor = new(d.cursor)
	if len(ownChangeIDs) > 0 {
		deletion.BaseChangeIds = &ownChangeIDs
	}
	return deletion
}

func (d *pulledDraft) requireHeld(t *testing.T, entities ...model.Entity) {
	t.Helper()
	for _, entity := range entities {
		requireRefusal(t, d.owner, d.newDeletion(entity), apperror.RecordChanged)
	}
}

func TestAnUnseenEditHoldsTheDeletionOfItsLineEstimateAndClient(t *testing.T) {
	draft := pullDraft(t)

	draft.owner.Apply(draft.newUpdate(model.EntityLineItem, JSON{"qty": 7}))

	draft.requireHeld(t, model.EntityLineItem, model.EntityEstimate, model.EntityClient)
}

func TestAnUnseenEditToARoomHoldsTheDeletionOfItsCaptureAndEstimate(t *testing.T) {
	draft := pullDraft(t)

	draft.owner.Apply(draft.newUpdate(model.EntityRoomScan, JSON{"name": "Pantry"}))

	draft.requireHeld(t, model.EntityCapture, model.EntityEstimate)
}

func TestAnUnseenNoteHoldsTheDeletionOfItsEstimate(t *testing.T) {
	draft := pullDraft(t)

	draft.owner.CreateCapture(draft.ids[model.EntityEstimate], model.CaptureText, JSON{"text": "Rot"})

	draft.requireHeld(t, model.EntityEstimate)
}

func TestAnUnseenDraftHoldsTheDeletionOfItsClient(t *testing.T) {
	draft := pullDraft(t)

	draft.owner.Apply(newEstimate(draft.ids[model.EntityClient]))

	draft.requireHeld(t, model.EntityClient)
}

func TestAPulledEditHoldsNoDeletion(t *testing.T) {
	draft := pullDraft(t)

	draft.cursor = draft.owner.Apply(draft.newUpdate(model.EntityLineItem, JSON{"qty": 7})).Cursor

	draft.owner.Apply(draft.newDeletion(model.EntityLineItem), draft.newDeletion(model.EntityClient))
}

func TestAPhonesOwnEditHoldsNoDeletion(t *testing.T) {
	draft := pullDraft(t)
	update := draft.newUpdate(model.EntityLineItem, JSON{"qty": 7})

	draft.owner.Apply(update)

	draft.owner.Apply(draft.newDeletion(model.EntityEstimate, update.ChangeID))
}

func TestAPhonesOwnEditDoesNotHideAnEarlierUnseenOne(t *testing.T) {
	draft := pullDraft(t)
	ownUpdate := draft.newUpdate(model.EntityLineItem, JSON{"qty": 7})

	draft.owner.Apply(draft.newUpdate(model.EntityLineItem, JSON{"description": "Slate"}))
	draft.owner.Apply(ownUpdate)

	requireRefusal(t, draft.owner, draft.newDeletion(model.EntityLineItem, ownUpdate.ChangeID), apperror.RecordChanged)
}

func TestALineIsDeletedAlthoughAnotherWasEdited(t *testing.T) {
	draft := pullDraft(t)

	draft.owner.Apply(testkit.NewUpdate(model.EntityLineItem, draft.otherLineID, JSON{"qty": 7}, nil))

	draft.owner.Apply(draft.newDeletion(model.EntityLineItem))
}

func TestAMovedLineHoldsNoDeletion(t *testing.T) {
	draft := pullDraft(t)

	draft.owner.Apply(draft.newUpdate(model.EntityLineItem, JSON{"position": 4096}))

	draft.owner.Apply(draft.newDeletion(model.EntityLineItem), draft.newDeletion(model.EntityEstimate))
}

func TestDeletingAnEditedRecordThatIsGoneSucceeds(t *testing.T) {
	draft := pullDraft(t)

	draft.owner.Apply(draft.newUpdate(model.EntityLineItem, JSON{"qty": 7}),
		testkit.NewDeletion(model.EntityEstimate, draft.ids[model.EntityEstimate]))

	draft.owner.Apply(draft.newDeletion(model.EntityLineItem), draft.newDeletion(model.EntityEstimate))
}

func TestADeletionWithoutABaseCursorIsNotChecked(t *testing.T) {
	draft := pullDraft(t)

	draft.owner.Apply(draft.newUpdate(model.EntityLineItem, JSON{"qty": 7}))

	draft.owner.Apply(testkit.NewDeletion(model.EntityLineItem, draft.ids[model.EntityLineItem]))
}

func TestAnEditFromBeforeTheUpgradeHoldsADeletion(t *testing.T) {
	draft := pullDraft(t)
	draft.owner.Apply(draft.newUpdate(model.EntityRoomScan, JSON{"name": "Pantry"}))

	draft.kit.UpgradeFrom(5)

	draft.requireHeld(t, model.EntityCapture, model.EntityEstimate, model.EntityClient)
	draft.owner.Apply(draft.newDeletion(model.EntityLineItem))
}

func TestTheStatementCountOfAPushDoesNotGrowWithItsDeletions(t *testing.T) {
	_, owner := startWithOwner(t)
	estimateID := owner.CreateDraft().ID
	countStatements := func(lineCount int) int {
		lines := repeatChange(lineCount, func() api.Change { return newLine(estimateID, 1, 1) })
		cursor := owner.Apply(lines...).Cursor
		deletions := make([]api.Change, lineCount)
		for index, line := range lines {
			deletions[index] = testkit.NewDeletion(model.EntityLineItem, line.ID)
			deletions[index].BaseCursor = &cursor
		}
		return owner.PostChanges(deletions...).GetStatementCount()
	}

	assert.Equal(t, countStatements(1), countStatements(200))
}
