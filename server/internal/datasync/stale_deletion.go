package datasync

import (
	"maps"
	"slices"

	"github.com/google/uuid"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// incidentalFields hold no work that a deletion could erase.
var incidentalFields = []string{"createdAt", "nextFollowUpAt", "position", "showOnProposal"}

// listEditedIDs returns the record that an applied change edited, with its capture and estimate.
// The client is left out, because an estimate can move to another one.
func (b *batch) listEditedIDs(change api.Change) []uuid.UUID {
	fields := maps.Clone(getFields(change.Fields))
	maps.DeleteFunc(fields, func(name string, _ any) bool { return slices.Contains(incidentalFields, name) })
	if change.Operation == api.ChangeOperationDelete || len(fields) == 0 {
		return nil
	}
	switch model.Entity(change.Entity) {
	case model.EntityLineItem:
		return []uuid.UUID{change.ID, b.lineItems.entries[change.ID].record.EstimateID}
	case model.EntityCapture:
		return []uuid.UUID{change.ID, b.captures.entries[change.ID].record.EstimateID}
	case model.EntityRoomScan:
		room := b.roomScans.entries[change.ID].record
		return []uuid.UUID{change.ID, room.CaptureID, room.EstimateID}
	default:
		return []uuid.UUID{change.ID}
	}
}

// edit is a pushed change or a generation that wrote a record, or a record inside it.
type edit struct {
	RecordID     uuid.UUID
	ChangeID     uuid.UUID
	SyncSequence int64
}

const editsSQL = `
SELECT edited_id::uuid AS record_id, change_id, sync_sequence
FROM applied_changes, jsonb_array_elements_text(edited_ids) AS edited_id
WHERE business_id = @businessID AND sync_sequence > @since AND edited_id::uuid IN @ids
UNION ALL
SELECT estimate_id, id, sync_sequence FROM generations
WHERE business_id = @businessID AND sync_sequence > @since AND estimate_id IN @ids AND status = 'succeeded'`

// findEdits returns the edits to recordIDs after the cursor since.
func findEdits(tx *database.Tx, recordIDs []uuid.UUID, since int64) ([]edit, error) {
	var edits []edit
	err := tx.Raw(editsSQL, map[string]any{"businessID": tx.Business.ID, "since": since, "ids": recordIDs}).Scan(&edits).Error
	return edits, err
}

// loadEdits reads, in at most one statement, the edits that the deletions among changes could erase.
func (b *batch) loadEdits(changes []api.Change) error {
	var deletedIDs []uuid.UUID
	since := b.tx.Sequence
	for _, change := range changes {
		if change.Operation == api.ChangeOperationDelete && change.BaseCursor != nil {
			deletedIDs, since = append(deletedIDs, change.ID), min(since, *change.BaseCursor)
		}
	}
	if len(deletedIDs) == 0 {
		return nil
	}
	edits, err := findEdits(b.tx, deletedIDs, since)
	for _, edit := range edits {
		b.editsByRecordID[edit.RecordID] = append(b.editsByRecordID[edit.RecordID], edit)
	}
	return err
}

// checkCascadeSeen is checkEditsSeen for a deletion that erases recordIDs.
func checkCascadeSeen(tx *database.Tx, deletion api.Change, recordIDs ...uuid.UUID) error {
	if deletion.BaseCursor == nil {
		return nil
	}
	edits, err := findEdits(tx, recordIDs, *deletion.BaseCursor)
	if err != nil {
		return err
	}
	return checkEditsSeen(deletion, edits)
}

// checkEditsSeen returns record_changed if the phone of deletion had neither pulled nor made one of edits.
func checkEditsSeen(deletion api.Change, edits []edit) error {
	if deletion.BaseCursor == nil {
		return nil
	}
	for _, edit := range edits {
		isOwn := deletion.BaseChangeIds != nil && slices.Contains(*deletion.BaseChangeIds, edit.ChangeID)
		if edit.SyncSequence > *deletion.BaseCursor && !isOwn {
			return apperror.New(apperror.RecordChanged, "%s %s was edited at %d, after baseCursor %d",
				deletion.Entity, deletion.ID, edit.SyncSequence, *deletion.BaseCursor)
		}
	}
	return nil
}
