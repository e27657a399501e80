package datasync

import (
	"context"
	"time"

	"github.com/google/uuid"

	"chalkline/server/api"
	"chalkline/server/internal/database"
)

// changeRetention is how long a phone can lose a response and still retry harmlessly, and how
// long an edit holds back a deletion that was made without seeing it.
const changeRetention = 180 * 24 * time.Hour

// appliedChange is the stored result of a change.
type appliedChange struct {
	BusinessID        uuid.UUID
	ChangeID          uuid.UUID
	OverwrittenFields []api.OverwrittenField `gorm:"serializer:json"`
	AppliedAt         time.Time
	SyncSequence      int64
	// EditedIDs are the records whose deletion would erase the change.
	EditedIDs []uuid.UUID `gorm:"column:edited_ids;serializer:json"`
}

// changeLog makes a push idempotent. It keeps applied changes only, so that a refused one can be
// tried again once its cause is gone.
type changeLog struct {
	tx          *database.Tx
	entriesByID map[uuid.UUID]appliedChange
	newEntries  []appliedChange
}

func loadChangeLog(tx *database.Tx, changes []api.Change) (*changeLog, error) {
	changeIDs := make([]uuid.UUID, len(changes))
	for index, change := range changes {
		changeIDs[index] = change.ChangeID
	}
	var entries []appliedChange
	if err := tx.Where("business_id = ? AND change_id IN ?", tx.Business.ID, changeIDs).Find(&entries).Error; err != nil {
		return nil, err
	}
	log := &changeLog{tx: tx, entriesByID: map[uuid.UUID]appliedChange{}}
	for _, entry := range entries {
		log.entriesByID[entry.ChangeID] = entry
	}
	return log, nil
}

// applyOnce returns the first result of change if it has been applied, and otherwise applies it to b.
func (l *changeLog) applyOnce(change api.Change, b *batch) ([]api.OverwrittenField, error) {
	if entry, isApplied := l.entriesByID[change.ChangeID]; isApplied {
		return entry.OverwrittenFields, nil
	}
	overwrittenFields, err := b.applyChange(change)
	if err != nil {
		return nil, err
	}
	entry := appliedChange{l.tx.Business.ID, change.ChangeID, overwrittenFields, l.tx.Now, l.tx.Sequence, b.listEditedIDs(change)}
	l.entriesByID[change.ChangeID] = entry
	l.newEntries = append(l.newEntries, entry)
	return overwrittenFields, nil
}

func (l *changeLog) flush() error {
	return l.tx.Create(l.newEntries).Error
}

// DeleteExpiredChanges removes the log entries older than changeRetention.
func (s *Service) DeleteExpiredChanges(ctx context.Context) error {
	return s.DB.Query(ctx).Where("applied_at < ?", s.DB.Now().Add(-changeRetention)).Delete(&appliedChange{}).Error
}
