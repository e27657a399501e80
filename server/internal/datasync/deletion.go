package datasync

import (
	"context"

	"github.com/google/uuid"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// isCascadingDeletion reports whether change deletes estimates. That takes a transaction of its
// own, because open checkouts are first closed at the processor, outside the business's lock.
func isCascadingDeletion(change api.Change) bool {
	entity := model.Entity(change.Entity)
	return change.Operation == api.ChangeOperationDelete && (entity == model.EntityEstimate || entity == model.EntityClient)
}

// pushCascadingDeletion deletes an estimate or a client, and adds the result to push. Deleting a
// missing record succeeds, so a retry needs no entry in the change log.
func (s *Service) pushCascadingDeletion(ctx context.Context, actor model.Actor, change api.Change, push *api.PushResult) error {
	var record any
	var err error
	if model.Entity(change.Entity) == model.EntityEstimate {
		record, err = &model.Estimate{}, s.deleteEstimate(ctx, actor.BusinessID, change)
	} else {
		record, err = &model.Client{}, s.deleteClient(ctx, actor.BusinessID, change)
	}
	if apperror.HasCode(err, apperror.NotFound) {
		var foreignCount int64
		if err := s.DB.Query(ctx).Model(record).Where("id = ?", change.ID).Count(&foreignCount).Error; err != nil {
			return err
		}
		if foreignCount == 0 {
			err = nil
		}
	}
	if err := addResult(push, change, nil, err); err != nil {
		return err
	}
	return s.DB.Query(ctx).Raw("SELECT sync_counter FROM businesses WHERE id = ?", actor.BusinessID).Scan(&push.Cursor).Error
}

func (s *Service) deleteEstimate(ctx context.Context, businessID uuid.UUID, change api.Change) error {
	baseFields := getFields(change.BaseFields)
	status, hasStatus := baseFields["status"].(string)
	version, hasVersion := baseFields["version"].(float64)
	if !hasStatus || !hasVersion {
		return apperror.NewFieldError("baseFields", apperror.RuleRequired, "deleting an estimate requires baseFields.status and baseFields.version")
	}
	return s.Estimates.Delete(ctx, businessID, change.ID, model.EstimateStatus(status), int(version), func(tx *database.Tx) error {
		return checkCascadeSeen(tx, change, change.ID)
	})
}

func (s *Service) deleteClient(ctx context.Context, businessID uuid.UUID, change api.Change) error {
	id := change.ID
	return s.DB.WriteBusiness(ctx, businessID, func(tx *database.Tx) error {
		client, err := database.FindRecord[model.Client](tx.DB, businessID, id)
		if err != nil {
			return err
		}
		var estimateIDs []uuid.UUID
		if err := tx.Model(&model.Estimate{}).Where("client_id = ?", id).Pluck("id", &estimateIDs).Error; err != nil {
			return err
		}
		if err := checkCascadeSeen(tx, change, append(estimateIDs, id)...); err != nil {
			return err
		}
		if err := s.Estimates.DeleteDrafts(tx, id); err != nil {
			return err
		}
		if err := tx.Delete(client).Error; err != nil {
			return err
		}
		return tx.AddTombstones(model.EntityClient, id)
	})
}
