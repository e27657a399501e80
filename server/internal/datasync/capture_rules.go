package datasync

import (
	"errors"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

var captureRules = entityRules[model.Capture]{
	schemaName:      "Capture",
	requiredFields:  []string{"estimateId", "kind"},
	immutableFields: []string{"estimateId", "kind"},
	newRecord: func(b *batch, id uuid.UUID) model.Capture {
		return model.Capture{ID: id, BusinessID: b.tx.Business.ID, ShowOnProposal: true, CreatedAt: b.tx.Now}
	},
	onWrite:  writeCapture,
	onDelete: deleteCapture,
}

var roomScanRules = entityRules[model.RoomScan]{
	schemaName:      "RoomScan",
	requiredFields:  []string{"captureId", "name", "lengthFt", "widthFt", "heightFt", "openings"},
	immutableFields: []string{"captureId"},
	newRecord: func(b *batch, id uuid.UUID) model.RoomScan {
		return model.RoomScan{ID: id, BusinessID: b.tx.Business.ID}
	},
	onWrite: writeRoomScan,
	onDelete: func(b *batch, room *model.RoomScan) error {
		return b.updateDraft(room.EstimateID, decimal.Zero, childCounts{RoomScans: -1})
	},
}

// applyCaptureChange gives the limit on a voice note's duration its own error code.
func (b *batch) applyCaptureChange(change api.Change) ([]api.OverwrittenField, error) {
	overwrittenFields, err := captureRules.applyChange(b, b.captures, change)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Fields["durationSec"] == apperror.RuleTooLarge {
		refusal.Code = apperror.VoiceNoteTooLong
	}
	return overwrittenFields, err
}

func writeCapture(b *batch, write *recordWrite[model.Capture]) error {
	capture := &write.next
	if capture.Kind == model.CaptureMeasure && (capture.Value == nil || capture.Unit == nil) {
		return apperror.NewFieldError("value", apperror.RuleRequired, "a capture of kind measure requires value and unit")
	}
	capture.ShowOnProposal = capture.ShowOnProposal && capture.Kind == model.CapturePhoto
	// The transcription job writes only while the status is pending, so it keeps the user's text.
	if capture.Kind == model.CaptureVoice && write.fields["transcript"] != nil {
		capture.TranscriptStatus = new(model.TranscriptDone)
	}
	if write.previous != nil {
		return b.updateDraft(capture.EstimateID, decimal.Zero, childCounts{})
	}
	capture.UploadState = model.UploadDone
	if capture.Kind.HasFile() {
		capture.UploadState = model.UploadLocal
	}
	return b.updateDraft(capture.EstimateID, decimal.Zero, getCaptureDeltas(capture, 1))
}

// deleteCapture also deletes the file. Only a draft's captures can be deleted, and a draft has no
// live proposal that could show it.
func deleteCapture(b *batch, capture *model.Capture) error {
	if err := b.updateDraft(capture.EstimateID, decimal.Zero, getCaptureDeltas(capture, -1)); err != nil {
		return err
	}
	if capture.MediaPath != nil {
		b.deletedMediaKeys = append(b.deletedMediaKeys, *capture.MediaPath)
	}
	return nil
}

func getCaptureDeltas(capture *model.Capture, delta int) childCounts {
	if capture.Kind == model.CapturePhoto {
		return childCounts{Captures: delta, Photos: delta}
	}
	return childCounts{Captures: delta}
}

func writeRoomScan(b *batch, write *recordWrite[model.RoomScan]) error {
	room := &write.next
	capture, err := b.captures.find(room.CaptureID, apperror.ParentNotFound)
	if err != nil {
		return err
	}
	if capture.Kind != model.CaptureRoom {
		return apperror.NewFieldError("captureId", apperror.RuleInvalid, "capture %s has kind %s, expected room", capture.ID, capture.Kind)
	}
	room.EstimateID = capture.EstimateID
	room.CalculateAreas()
	var countDeltas childCounts
	if write.previous == nil {
		countDeltas.RoomScans = 1
	}
	return b.updateDraft(room.EstimateID, decimal.Zero, countDeltas)
}
