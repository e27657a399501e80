package demo

import (
	"bytes"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/database"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

const (
	positionSpacing = 1024
	ceilingHeightFt = 8
)

func (s *seeder) createJob(ctx context.Context, job job) error {
	state := &jobState{seeder: s, job: job, actor: s.owner, estimateID: uuid.New()}
	if job.isByMember {
		state.actor = s.member
	}
	s.clock.setAge(job.age)
	if err := state.createDraft(ctx); err != nil {
		return err
	}
	for _, event := range job.history {
		s.clock.setAge(event.age)
		var err error
		if state.estimate, err = database.FindRecord[model.Estimate](s.server.DB.Query(ctx), s.owner.BusinessID, state.estimateID); err != nil {
			return err
		}
		if err := event.run(ctx, state); err != nil {
			return err
		}
	}
	return nil
}

func (j *jobState) createDraft(ctx context.Context) error {
	records := slices.Concat(j.buildLineItems(), j.buildNotesAndRooms())
	for _, surface := range j.job.photos {
		photo, err := drawSurface(surface)
		if err != nil {
			return err
		}
		capture := j.buildCapture(model.CapturePhoto)
		mediaPath, err := media.SaveImage(ctx, j.server.Store, j.actor.BusinessID, bytes.NewReader(photo))
		if err != nil {
			return err
		}
		capture.MediaPath, capture.ShowOnProposal = &mediaPath, true
		records = append(records, capture)
	}

	return j.server.DB.WriteBusiness(ctx, j.actor.BusinessID, func(tx *database.Tx) error {
		draft := estimate.NewDraft(tx, j.estimateID, j.deriveID(j.job.client), j.actor.UserID)
		draft.Title, draft.ScopeText, draft.DiscountAmt = j.job.title, j.job.scope, decimal.NewFromFloat(j.job.discount)
		if err := estimate.InsertDraft(tx, draft); err != nil {
			return err
		}
		if err := insertRecords(tx, records); err != nil {
			return err
		}
		return estimate.RecalculateTotals(tx, draft)
	})
}

func (j *jobState) buildLineItems() []model.Synced {
	var records []model.Synced
	for index, line := range slices.Concat(j.job.lines, j.job.unsureLines) {
		item := &model.LineItem{
			ID: uuid.New(), BusinessID: j.actor.BusinessID, EstimateID: j.estimateID, Position: (index + 1) * positionSpacing,
			Description: line.price.name, Category: line.price.category, Unit: line.price.unit,
			Qty: decimal.NewFromFloat(line.qty), UnitPrice: decimal.NewFromFloat(line.price.unitPrice),
		}
		item.LineTotal = money.CalculateLineTotal(item.Qty, item.UnitPrice)
		if slices.Contains(prices, line.price) {
			item.PriceItemID = new(j.deriveID(line.price.name))
		}
		if index >= len(j.job.lines) {
			item.AIUnsure, item.UnsureReason = true, new("This price isn’t from your price list.")
		}
		records = append(records, item)
	}
	return records
}

func (j *jobState) buildNotesAndRooms() []model.Synced {
	var records []model.Synced
	if j.job.note != "" {
		note := j.buildCapture(model.CaptureText)
		note.Text = &j.job.note
		records = append(records, note)
	}
	for _, room := range j.job.rooms {
		capture := j.buildCapture(model.CaptureRoom)
		scan := &model.RoomScan{
			ID: uuid.New(), BusinessID: j.actor.BusinessID, EstimateID: j.estimateID, CaptureID: capture.ID,
			Name: room.name, Openings: room.openings,
			LengthFt: decimal.NewFromFloat(room.lengthFt),
			WidthFt:  decimal.NewFromFloat(room.widthFt),
			HeightFt: decimal.NewFromInt(ceilingHeightFt),
		}
		scan.CalculateAreas()
		records = append(records, capture, scan)
	}
	return records
}

func (j *jobState) buildCapture(kind model.CaptureKind) *model.Capture {
	return &model.Capture{ID: uuid.New(), BusinessID: j.actor.BusinessID, EstimateID: j.estimateID, Kind: kind, UploadState: model.UploadDone}
}
