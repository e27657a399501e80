package assistant

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
)

// generationPollInterval bounds the wait for a result whose live update was lost with Redis.
const generationPollInterval = 2 * time.Second

var generationLimit = database.RateLimit{
	Name: "generations per business", MaxCount: 60, Window: time.Hour, Code: apperror.GenerationLimitExceeded,
}

// generationRef identifies a generation. It is the payload of generationJob.
type generationRef struct {
	BusinessID   uuid.UUID
	GenerationID uuid.UUID
}

func (r generationRef) find(query *gorm.DB) (*model.Generation, error) {
	return database.FindRecord[model.Generation](query, r.BusinessID, r.GenerationID)
}

// Generate starts a generation unless its id is known, and waits for its outcome. The generation
// goes on if ctx ends, and its outcome then reaches the phone by sync.
func (s *Service) Generate(ctx context.Context, businessID, estimateID uuid.UUID, input api.GenerationInput) (*api.GeneratedEstimate, error) {
	err := s.DB.WriteBusiness(ctx, businessID, func(tx *database.Tx) error {
		return s.startGeneration(tx, estimateID, input)
	})
	if err != nil {
		return nil, err
	}
	generation, err := s.waitUntilFinished(ctx, generationRef{businessID, input.GenerationID})
	switch {
	case err != nil:
		return nil, err
	case generation.Status == model.GenerationCanceled:
		return nil, apperror.New(apperror.GenerationCanceled, "generation %s was canceled", generation.ID)
	case generation.Status == model.GenerationFailed:
		return nil, apperror.New(apperror.Code(*generation.ErrorCode), "generation %s failed, and the draft is unchanged", generation.ID)
	}

	var result api.GeneratedEstimate
	return &result, s.DB.ReadSnapshot(ctx, func(snapshot *gorm.DB) error {
		draft, err := database.FindRecord[model.Estimate](snapshot, businessID, estimateID)
		if err != nil {
			return err
		}
		result.ScopeText = draft.ScopeText
		result.LineItems, err = listLineItems(snapshot, estimateID)
		return err
	})
}

func (s *Service) startGeneration(tx *database.Tx, estimateID uuid.UUID, input api.GenerationInput) error {
	draft, err := database.FindRecord[model.Estimate](tx.DB, tx.Business.ID, estimateID)
	if err != nil {
		return err
	}
	var knownCount int64
	err = tx.Model(&model.Generation{}).Where("id = ? AND estimate_id = ?", input.GenerationID, estimateID).Count(&knownCount).Error
	if err != nil || knownCount > 0 {
		return err
	}
	if err := checkNotCanceled(tx, input.GenerationID); err != nil {
		return err
	}
	if err := s.checkCanGenerate(tx, draft); err != nil {
		return err
	}
	err = tx.InsertRecord(&model.Generation{
		ID: input.GenerationID, BusinessID: tx.Business.ID, EstimateID: estimateID, MergeMode: input.MergeMode,
		Status: model.GenerationQueued, CreatedAt: tx.Now, DraftSequence: draft.SyncSequence,
	})
	if database.IsUniqueViolation(err) {
		return apperror.NewFieldError("generationId", apperror.RuleInvalid, "generationId %s belongs to another estimate", input.GenerationID)
	}
	if err != nil {
		return err
	}
	return generationJob.Enqueue(s.Queue, tx, generationRef{tx.Business.ID, input.GenerationID})
}

func (s *Service) checkCanGenerate(tx *database.Tx, draft *model.Estimate) error {
	if s.Drafter == nil {
		return errAssistantDisabled
	}
	if err := estimate.CheckEditable(draft); err != nil {
		return err
	}
	active, err := findActiveGeneration(tx, draft.ID)
	if err != nil {
		return err
	}
	if active != nil {
		return apperror.New(apperror.GenerationInProgress, "generation %s of estimate %s has not finished", active.ID, draft.ID)
	}
	captures, err := listCaptures(tx.DB, draft.ID)
	if err != nil {
		return err
	}
	if len(captures) == 0 {
		return apperror.New(apperror.NoCaptures, "estimate %s has no captures", draft.ID)
	}
	if index := slices.IndexFunc(captures, isAwaitingUpload); index >= 0 {
		return newUploadPendingError(&captures[index])
	}
	return tx.ConsumeRateLimit(generationLimit, tx.Business.ID.String())
}

var errAssistantDisabled = apperror.New(apperror.AssistantDisabled, "ASSISTANT_URL is not set on this server")

func isAwaitingUpload(capture model.Capture) bool {
	return capture.Kind.HasFile() && capture.MediaPath == nil
}

func newUploadPendingError(capture *model.Capture) error {
	return apperror.New(apperror.UploadPending, "the file of capture %s has not been uploaded", capture.ID)
}

// findActiveGeneration returns the estimate's queued or running generation, or nil.
func findActiveGeneration(tx *database.Tx, estimateID uuid.UUID) (*model.Generation, error) {
	var generation model.Generation
	result := tx.Where("estimate_id = ? AND finished_at IS NULL", estimateID).Find(&generation)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &generation, nil
}

func (s *Service) waitUntilFinished(ctx context.Context, ref generationRef) (*model.Generation, error) {
	subscription := s.Hub.Subscribe(ref.BusinessID)
	defer subscription.Close()
	for {
		generation, err := ref.find(s.DB.Query(ctx))
		if err != nil || !generation.IsActive() {
			return generation, err
		}
		select {
		case <-subscription.Cursors:
		case <-time.After(generationPollInterval):
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	}
}

// CancelGeneration cancels a generation that has not finished, and leaves a finished one as it is.
// An unknown id gets not_found, but is remembered, because its generate request may still arrive.
func (s *Service) CancelGeneration(ctx context.Context, businessID, id uuid.UUID) error {
	err := s.DB.WriteBusiness(ctx, businessID, func(tx *database.Tx) error {
		_, err := generationRef{businessID, id}.find(tx.DB)
		if apperror.HasCode(err, apperror.NotFound) {
			return tx.AddTombstones(model.EntityGeneration, id)
		}
		return err
	})
	if err != nil {
		return err
	}
	return s.finishUnsuccessfully(ctx, generationRef{businessID, id}, model.GenerationCanceled, nil)
}

func checkNotCanceled(tx *database.Tx, id uuid.UUID) error {
	var tombstoneCount int64
	err := tx.Model(&model.Deletion{}).
		Where("business_id = ? AND entity = ? AND id = ?", tx.Business.ID, model.EntityGeneration, id).Count(&tombstoneCount).Error
	if err != nil || tombstoneCount == 0 {
		return err
	}
	return apperror.New(apperror.GenerationCanceled, "generation %s was canceled before it started", id)
}

func (s *Service) finishUnsuccessfully(ctx context.Context, ref generationRef, status model.GenerationStatus, errorCode *string) error {
	return s.DB.WriteBusiness(ctx, ref.BusinessID, func(tx *database.Tx) error {
		generation, err := ref.find(tx.DB)
		if err != nil || !generation.IsActive() {
			return err
		}
		generation.Status, generation.ErrorCode, generation.FinishedAt = status, errorCode, &tx.Now
		return tx.UpdateRecord(generation, "status", "error_code", "finished_at")
	})
}
