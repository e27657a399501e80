package datasync

import (
	"context"
	"errors"
	"net/http"
	"slices"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// errNothingApplied rolls back a transaction that would only increment the sync counter.
var errNothingApplied = errors.New("no change was applied")

// Push applies changes in order. A refused change has its error in its own result and blocks no
// other. An error of Push is a fault, after which the same changes can be pushed again.
func (s *Service) Push(ctx context.Context, actor model.Actor, input api.PushInput) (*api.PushResult, error) {
	if input.BusinessID != actor.BusinessID {
		return nil, apperror.New(apperror.BusinessMismatch, "businessId %s is not the user's business", input.BusinessID)
	}
	push := &api.PushResult{Results: make([]api.ChangeResult, 0, len(input.Changes)), Cursor: actor.SyncCounter}
	for len(push.Results) < len(input.Changes) {
		remaining := input.Changes[len(push.Results):]
		var err error
		switch deletionIndex := slices.IndexFunc(remaining, isCascadingDeletion); deletionIndex {
		case -1:
			err = s.pushBatch(ctx, actor, remaining, push)
		case 0:
			err = s.pushCascadingDeletion(ctx, actor, remaining[0], push)
		default:
			err = s.pushBatch(ctx, actor, remaining[:deletionIndex], push)
		}
		if err != nil {
			return nil, err
		}
	}
	return push, nil
}

// pushBatch applies changes in one transaction, and adds their results to push.
func (s *Service) pushBatch(ctx context.Context, actor model.Actor, changes []api.Change, push *api.PushResult) error {
	err := s.DB.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) error {
		log, err := loadChangeLog(tx, changes)
		if err != nil {
			return err
		}
		batch, err := loadBatch(tx, actor, changes)
		if err != nil {
			return err
		}
		for _, change := range changes {
			overwrittenFields, err := log.applyOnce(change, batch)
			if err := addResult(push, change, overwrittenFields, err); err != nil {
				return err
			}
		}
		if len(log.newEntries) == 0 {
			push.Cursor = tx.Sequence - 1
			return errNothingApplied
		}
		push.Cursor = tx.Sequence
		if err := batch.flush(s.Cleaner); err != nil {
			return err
		}
		return log.flush()
	})
	if errors.Is(err, errNothingApplied) {
		return nil
	}
	return err
}

// addResult adds the outcome of change to push. It returns err if that is a fault and not a refusal.
func addResult(push *api.PushResult, change api.Change, overwrittenFields []api.OverwrittenField, err error) error {
	result := api.ChangeResult{
		ChangeID:          change.ChangeID,
		StatusCode:        http.StatusOK,
		OverwrittenFields: append([]api.OverwrittenField{}, overwrittenFields...),
	}
	if err != nil {
		refusal, isRefusal := errors.AsType[*apperror.Error](err)
		if !isRefusal {
			return err
		}
		result.StatusCode, result.Error = refusal.Code.HTTPStatus(), refusal
	}
	push.Results = append(push.Results, result)
	return nil
}
