package datasync

import (
	"github.com/google/uuid"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
)

// entityRules are the rules of one entity, beyond its …Fields schema in openapi.yaml.
type entityRules[Record any] struct {
	// schemaName is the name of the record's schema in openapi.yaml.
	schemaName string
	// requiredFields must be present in a create.
	requiredFields []string
	// immutableFields are set by the create and never change.
	immutableFields []string
	// newRecord returns a record with its defaults.
	newRecord func(b *batch, id uuid.UUID) Record
	// onWrite checks a create or update, derives the server's fields and updates the parent. It
	// must not alter the batch if it returns an error. It may be nil.
	onWrite func(b *batch, write *recordWrite[Record]) error
	// onDelete is the same for a deletion.
	onDelete func(b *batch, record *Record) error
}

// recordWrite is a create or an update that has passed its schema.
type recordWrite[Record any] struct {
	// previous is nil for a create.
	previous *Record
	next     Record
	fields   map[string]any
}

func (r entityRules[Record]) applyChange(b *batch, records *recordSet[Record], change api.Change) ([]api.OverwrittenField, error) {
	if change.Operation == api.ChangeOperationDelete {
		return nil, r.applyDeletion(b, records, change)
	}
	var write recordWrite[Record]
	var err error
	if change.Operation == api.ChangeOperationCreate && records.entries[change.ID].state == stateMissing {
		write.next = r.newRecord(b, change.ID)
	} else {
		// A create of a stored record is applied as an update.
		if write.previous, err = records.find(change.ID, apperror.NotFound); err != nil {
			return nil, err
		}
		write.next = *write.previous
	}
	overwrittenFields, err := r.mergeChange(&write, change)
	if err != nil {
		return nil, err
	}
	if r.onWrite != nil {
		if err := r.onWrite(b, &write); err != nil {
			return nil, err
		}
	}
	records.put(write.next)
	return overwrittenFields, nil
}

// mergeChange validates the fields of change and assigns them to write.next.
func (r entityRules[Record]) mergeChange(write *recordWrite[Record], change api.Change) ([]api.OverwrittenField, error) {
	schema := getEntitySchema(r.schemaName)
	write.fields = schema.normalizeFields(getFields(change.Fields))
	if err := schema.checkFields(write.fields); err != nil {
		return nil, err
	}
	if err := assignFields(&write.next, write.fields); err != nil {
		return nil, err
	}
	if write.previous == nil {
		return nil, checkRequiredFields(write.fields, r.requiredFields)
	}

	storedFields, err := encodeFields(write.previous)
	if err != nil {
		return nil, err
	}
	if err := checkImmutableFields(write.fields, storedFields, r.immutableFields); err != nil {
		return nil, err
	}
	return schema.findOverwrittenFields(storedFields, getFields(change.BaseFields), write.fields), nil
}

// applyDeletion succeeds for a record that is already gone, alone or with its parent.
func (r entityRules[Record]) applyDeletion(b *batch, records *recordSet[Record], deletion api.Change) error {
	id := deletion.ID
	if state := records.entries[id].state; state == stateMissing || state == stateDeleted {
		return nil
	}
	record, err := records.find(id, apperror.NotFound)
	if err != nil {
		return err
	}
	if err := checkEditsSeen(deletion, b.editsByRecordID[id]); err != nil {
		return err
	}
	if r.onDelete != nil {
		if err := r.onDelete(b, record); err != nil {
			return err
		}
	}
	records.remove(id)
	return nil
}
