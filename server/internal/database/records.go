package database

import (
	"errors"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

// FindRecord returns the business's record with the given id. A record of another business
// is a not_found error, like a missing one.
func FindRecord[Record any](query *gorm.DB, businessID, id uuid.UUID) (*Record, error) {
	var record Record
	err := query.Where("business_id = ? AND id = ?", businessID, id).Take(&record).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(apperror.NotFound, "%s %s does not exist", reflect.TypeFor[Record]().Name(), id)
	}
	if err != nil {
		return nil, err
	}
	return &record, nil
}

// InsertRecord stamps and inserts record.
func (tx *Tx) InsertRecord(record model.Synced) error {
	record.SetSyncSequence(tx.Sequence)
	return tx.Create(record).Error
}

// UpdateRecord stamps record and writes the named columns from its fields, zero values
// included. Without columns it only stamps the record.
func (tx *Tx) UpdateRecord(record model.Synced, columns ...string) error {
	record.SetSyncSequence(tx.Sequence)
	return tx.Model(record).Select(append([]string{"sync_sequence"}, columns...)).Updates(record).Error
}

// AddTombstones records the deletion of records, for phones to pull.
func (tx *Tx) AddTombstones(entity model.Entity, ids ...uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	tombstones := make([]model.Deletion, len(ids))
	for index, id := range ids {
		tombstones[index] = model.Deletion{BusinessID: tx.Business.ID, Entity: entity, ID: id}
		tombstones[index].SyncSequence = tx.Sequence
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&tombstones).Error
}

// AddTimelineEvent appends event to the timeline of estimate. It sets the event's ids and
// time, and its EstimateVersion when that is 0.
func (tx *Tx) AddTimelineEvent(estimate *model.Estimate, event model.TimelineEvent) error {
	// Version 7 ids sort the events of one instant in the order of their insertion.
	event.ID = uuid.Must(uuid.NewV7())
	event.BusinessID, event.EstimateID, event.OccurredAt = estimate.BusinessID, estimate.ID, tx.Now
	if event.EstimateVersion == 0 {
		event.EstimateVersion = estimate.Version
	}
	return tx.InsertRecord(&event)
}
