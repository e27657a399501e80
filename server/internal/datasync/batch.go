package datasync

import (
	"errors"

	"github.com/google/uuid"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/cleanup"
	"chalkline/server/internal/database"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
)

// batch applies changes to records in memory, and then writes each table once. A change is checked
// in full before it alters the batch, so a refused one leaves nothing to roll back.
type batch struct {
	tx    *database.Tx
	actor model.Actor

	clients    *recordSet[model.Client]
	priceItems *recordSet[model.PriceItem]
	estimates  *recordSet[model.Estimate]
	lineItems  *recordSet[model.LineItem]
	captures   *recordSet[model.Capture]
	roomScans  *recordSet[model.RoomScan]

	countsByEstimateID map[uuid.UUID]*childCounts
	editsByRecordID    map[uuid.UUID][]edit
	deletedMediaKeys   []string
}

// loadBatch returns a batch that has read the records that changes name.
func loadBatch(tx *database.Tx, actor model.Actor, changes []api.Change) (*batch, error) {
	b := &batch{
		tx:                 tx,
		actor:              actor,
		clients:            newRecordSet(tx, model.EntityClient, func(r *model.Client) (_, _ uuid.UUID) { return r.ID, r.BusinessID }),
		priceItems:         newRecordSet(tx, model.EntityPriceItem, func(r *model.PriceItem) (_, _ uuid.UUID) { return r.ID, r.BusinessID }),
		estimates:          newRecordSet(tx, model.EntityEstimate, func(r *model.Estimate) (_, _ uuid.UUID) { return r.ID, r.BusinessID }),
		lineItems:          newRecordSet(tx, model.EntityLineItem, func(r *model.LineItem) (_, _ uuid.UUID) { return r.ID, r.BusinessID }),
		captures:           newRecordSet(tx, model.EntityCapture, func(r *model.Capture) (_, _ uuid.UUID) { return r.ID, r.BusinessID }),
		roomScans:          newRecordSet(tx, model.EntityRoomScan, func(r *model.RoomScan) (_, _ uuid.UUID) { return r.ID, r.BusinessID }),
		countsByEstimateID: map[uuid.UUID]*childCounts{},
		editsByRecordID:    map[uuid.UUID][]edit{},
	}
	idsByEntity := map[model.Entity][]uuid.UUID{}
	for _, change := range changes {
		entity := model.Entity(change.Entity)
		idsByEntity[entity] = append(idsByEntity[entity], change.ID)
	}
	return b, errors.Join(
		b.clients.load(idsByEntity[model.EntityClient]...),
		b.priceItems.load(idsByEntity[model.EntityPriceItem]...),
		b.estimates.load(idsByEntity[model.EntityEstimate]...),
		b.lineItems.load(idsByEntity[model.EntityLineItem]...),
		b.captures.load(idsByEntity[model.EntityCapture]...),
		b.roomScans.load(idsByEntity[model.EntityRoomScan]...),
		b.loadEdits(changes),
	)
}

func (b *batch) applyChange(change api.Change) ([]api.OverwrittenField, error) {
	switch model.Entity(change.Entity) {
	case model.EntityBusiness:
		return b.updateBusiness(change)
	case model.EntityClient:
		return clientRules.applyChange(b, b.clients, change)
	case model.EntityPriceItem:
		return priceItemRules.applyChange(b, b.priceItems, change)
	case model.EntityEstimate:
		return estimateRules.applyChange(b, b.estimates, change)
	case model.EntityLineItem:
		return lineItemRules.applyChange(b, b.lineItems, change)
	case model.EntityCapture:
		return b.applyCaptureChange(change)
	case model.EntityRoomScan:
		return roomScanRules.applyChange(b, b.roomScans, change)
	default:
		return nil, apperror.NewFieldError("entity", apperror.RuleInvalid, "entity %q cannot be pushed", change.Entity)
	}
}

// flush writes parents before their children, and deletes last.
func (b *batch) flush(cleaner *cleanup.Cleaner) error {
	for _, flushStep := range []func() error{
		b.clients.flushCreated, b.clients.flushUpdated,
		b.priceItems.flushCreated, b.priceItems.flushUpdated,
		b.insertDrafts, b.estimates.flushUpdated,
		b.lineItems.flushCreated, b.lineItems.flushUpdated,
		b.captures.flushCreated, b.captures.flushUpdated,
		b.roomScans.flushCreated, b.roomScans.flushUpdated,
		b.roomScans.flushDeleted, b.captures.flushDeleted, b.lineItems.flushDeleted, b.priceItems.flushDeleted,
	} {
		if err := flushStep(); err != nil {
			return err
		}
	}
	return cleaner.DeleteFiles(b.tx, b.deletedMediaKeys...)
}

func (b *batch) insertDrafts() error {
	for _, draft := range b.estimates.created {
		if err := estimate.InsertDraft(b.tx, draft); err != nil {
			return err
		}
	}
	return nil
}
