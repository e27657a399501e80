package datasync

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// recordState is what an id refers to.
type recordState int

const (
	// stateMissing is an id that was never used, or a record that was deleted with its parent.
	stateMissing recordState = iota
	stateStored
	stateDeleted
	stateOtherBusiness
)

type recordEntry[Record any] struct {
	state  recordState
	record *Record
	// isPending is true once record is in the set's created or updated list.
	isPending bool
}

// recordSet caches the records of one entity that a batch reads, and collects its writes.
type recordSet[Record any] struct {
	tx         *database.Tx
	entity     model.Entity
	getIDs     func(record *Record) (id, businessID uuid.UUID)
	entries    map[uuid.UUID]*recordEntry[Record]
	created    []*Record
	updated    []*Record
	deletedIDs []uuid.UUID
}

func newRecordSet[Record any](tx *database.Tx, entity model.Entity, getIDs func(*Record) (id, businessID uuid.UUID)) *recordSet[Record] {
	return &recordSet[Record]{tx: tx, entity: entity, getIDs: getIDs, entries: map[uuid.UUID]*recordEntry[Record]{}}
}

// load reads the ids that are not cached yet, in at most two statements.
func (s *recordSet[Record]) load(ids ...uuid.UUID) error {
	var newIDs []uuid.UUID
	for _, id := range ids {
		if s.entries[id] == nil {
			s.entries[id] = &recordEntry[Record]{}
			newIDs = append(newIDs, id)
		}
	}
	if len(newIDs) == 0 {
		return nil
	}
	// The query spans businesses, so that a create can refuse an id that another one uses.
	var records []*Record
	if err := s.tx.Where("id IN ?", newIDs).Find(&records).Error; err != nil {
		return err
	}
	for _, record := range records {
		id, businessID := s.getIDs(record)
		if businessID == s.tx.Business.ID {
			*s.entries[id] = recordEntry[Record]{state: stateStored, record: record}
		} else {
			s.entries[id].state = stateOtherBusiness
		}
	}
	return s.loadTombstones(slices.DeleteFunc(newIDs, func(id uuid.UUID) bool { return s.entries[id].state != stateMissing }))
}

func (s *recordSet[Record]) loadTombstones(ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	var tombstones []model.Deletion
	err := s.tx.Where("business_id = ? AND entity = ? AND id IN ?", s.tx.Business.ID, s.entity, ids).Find(&tombstones).Error
	for _, tombstone := range tombstones {
		s.entries[tombstone.ID].state = stateDeleted
	}
	return err
}

// find returns the business's record with the given id. A deleted one is a record_deleted error,
// and any other absence is an error with notFoundCode.
func (s *recordSet[Record]) find(id uuid.UUID, notFoundCode apperror.Code) (*Record, error) {
	if err := s.load(id); err != nil {
		return nil, err
	}
	switch entry := s.entries[id]; entry.state {
	case stateStored:
		return entry.record, nil
	case stateDeleted:
		return nil, apperror.New(apperror.RecordDeleted, "%s %s has been deleted", s.entity, id)
	default:
		return nil, apperror.New(notFoundCode, "%s %s does not exist", s.entity, id)
	}
}

// put stamps record and makes it the current value of its id, which must have been loaded.
func (s *recordSet[Record]) put(record Record) {
	any(&record).(model.Synced).SetSyncSequence(s.tx.Sequence)
	id, _ := s.getIDs(&record)
	entry := s.entries[id]
	if entry.state == stateMissing {
		entry.state, entry.record = stateStored, &record
		s.created = append(s.created, entry.record)
	} else {
		*entry.record = record
		if !entry.isPending {
			s.updated = append(s.updated, entry.record)
		}
	}
	entry.isPending = true
}

func (s *recordSet[Record]) remove(id uuid.UUID) {
	s.entries[id].state = stateDeleted
	s.deletedIDs = append(s.deletedIDs, id)
}

func (s *recordSet[Record]) flushCreated() error {
	if len(s.created) == 0 {
		return nil
	}
	return s.tx.Create(s.created).Error
}

// flushUpdated writes whole rows, as an upsert, so that any number of them takes one statement.
// They were read under the business's lock, so it overwrites no concurrent write.
func (s *recordSet[Record]) flushUpdated() error {
	if len(s.updated) == 0 {
		return nil
	}
	return s.tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(s.updated).Error
}

func (s *recordSet[Record]) flushDeleted() error {
	if len(s.deletedIDs) == 0 {
		return nil
	}
	if err := s.tx.Where("id IN ?", s.deletedIDs).Delete(new(Record)).Error; err != nil {
		return err
	}
	return s.tx.AddTombstones(s.entity, s.deletedIDs...)
}
