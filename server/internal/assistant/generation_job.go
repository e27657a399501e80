package assistant

import (
	"context"
	"errors"
	"slices"
	"time"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/queue"
)

// maxDraftAttempts allows one retry of an invalid output.
const maxDraftAttempts = 2

// generationJob is tried again only after a fault of the server. A failure of the model ends the generation.
var generationJob = queue.Kind[generationRef]{
	Name: "assistant.generate", Queue: queue.Assistant, MaxAttempts: 3, Timeout: maxDraftAttempts*ModelTimeout + time.Minute,
}

// errGenerationFinished stops a job whose generation was canceled, or finished by another delivery.
var errGenerationFinished = errors.New("the generation has already finished")

func (s *Service) runGeneration(ctx context.Context, ref generationRef) error {
	err := s.advanceGeneration(ctx, ref)
	if errors.Is(err, errGenerationFinished) {
		return nil
	}
	if _, isCoded := errors.AsType[*apperror.Error](err); isCoded {
		return s.failGeneration(ctx, ref, err)
	}
	return err
}

func (s *Service) failGeneration(ctx context.Context, ref generationRef, cause error) error {
	code := apperror.InternalError
	if coded, isCoded := errors.AsType[*apperror.Error](cause); isCoded {
		code = coded.Code
	}
	s.Logger.WarnContext(ctx, "generation failed", "generationId", ref.GenerationID, "error", cause)
	return ignoreNotFound(s.finishUnsuccessfully(ctx, ref, model.GenerationFailed, new(string(code))))
}

// ignoreNotFound lets a job succeed when its record or its business has been deleted.
func ignoreNotFound(err error) error {
	if apperror.HasCode(err, apperror.NotFound) {
		return nil
	}
	return err
}

// advanceGeneration runs a generation to its end, or as far as a pending transcript. It holds no
// worker while it waits: the last transcription enqueues the job again.
func (s *Service) advanceGeneration(ctx context.Context, ref generationRef) error {
	var source jobSource
	var isTranscribing bool
	err := s.writeGeneration(ctx, ref, func(tx *database.Tx, generation *model.Generation, draft *model.Estimate) error {
		captures, err := listCaptures(tx.DB, draft.ID)
		if err != nil {
			return err
		}
		source = jobSource{draft: draft, captures: captures, mergeMode: generation.MergeMode}
		if isTranscribing = slices.ContainsFunc(captures, isTranscriptPending); isTranscribing {
			return setStep(tx, generation, model.StepTranscribing)
		}
		return setStep(tx, generation, model.StepDrafting)
	})
	if err != nil || isTranscribing {
		return err
	}
	request, pricer, err := s.buildDraftRequest(ctx, source)
	if err != nil {
		return err
	}
	checked, err := s.requestValidDraft(ctx, ref, request, pricer)
	if err != nil {
		return err
	}
	return s.writeGeneration(ctx, ref, func(tx *database.Tx, generation *model.Generation, draft *model.Estimate) error {
		if err := mergeDraft(tx, draft, checked, generation.MergeMode); err != nil {
			return err
		}
		generation.Status, generation.FinishedAt = model.GenerationSucceeded, &tx.Now
		return tx.UpdateRecord(generation, "status", "finished_at")
	})
}

// requestValidDraft calls the Drafter, and calls it once more with the reason if its output is invalid.
func (s *Service) requestValidDraft(ctx context.Context, ref generationRef, request DraftRequest, pricer pricer) (checkedDraft, error) {
	for attempt := 1; ; attempt++ {
		text, invalidErr := s.callDrafter(ctx, ref, request)
		if invalidErr != nil && !errors.Is(invalidErr, ErrIncompleteOutput) {
			return checkedDraft{}, invalidErr
		}
		if err := s.reportStep(ctx, ref, model.StepChecking); err != nil {
			return checkedDraft{}, err
		}
		if invalidErr == nil {
			var checked checkedDraft
			if checked, invalidErr = pricer.checkDraft(text); invalidErr == nil {
				return checked, nil
			}
		}
		if attempt == maxDraftAttempts {
			return checkedDraft{}, apperror.New(apperror.AssistantOutputInvalid, "%v", invalidErr)
		}
		request.Rejection = &Rejection{Output: text, Reason: invalidErr.Error()}
		if err := s.reportStep(ctx, ref, model.StepDrafting); err != nil {
			return checkedDraft{}, err
		}
	}
}

// callDrafter aborts the call as soon as the generation is canceled or deleted, which frees the model.
func (s *Service) callDrafter(ctx context.Context, ref generationRef, request DraftRequest) (string, error) {
	if s.Drafter == nil {
		return "", errAssistantDisabled
	}
	callContext, abortCall := context.WithCancelCause(ctx)
	defer abortCall(nil)
	go func() {
		if _, err := s.waitUntilFinished(callContext, ref); ignoreNotFound(err) == nil {
			abortCall(errGenerationFinished)
		}
	}()

	text, err := s.Drafter.DraftEstimate(callContext, request)
	switch {
	case callContext.Err() != nil:
		return "", context.Cause(callContext)
	case err != nil && !errors.Is(err, ErrIncompleteOutput):
		return "", apperror.New(apperror.AssistantUnavailable, "%v", err)
	}
	return text, err
}

// writeGeneration runs write under the business's lock, provided that the generation is still
// active and its draft is unedited.
func (s *Service) writeGeneration(ctx context.Context, ref generationRef, write func(*database.Tx, *model.Generation, *model.Estimate) error) error {
	return s.DB.WriteBusiness(ctx, ref.BusinessID, func(tx *database.Tx) error {
		generation, err := ref.find(tx.DB)
		if err != nil {
			return err
		}
		if !generation.IsActive() {
			return errGenerationFinished
		}
		draft, err := database.FindRecord[model.Estimate](tx.DB, ref.BusinessID, generation.EstimateID)
		if err != nil {
			return err
		}
		if draft.SyncSequence != generation.DraftSequence {
			return apperror.New(apperror.DraftChanged, "estimate %s was edited during the generation", draft.ID)
		}
		return write(tx, generation, draft)
	})
}

func (s *Service) reportStep(ctx context.Context, ref generationRef, step model.GenerationStep) error {
	return s.writeGeneration(ctx, ref, func(tx *database.Tx, generation *model.Generation, _ *model.Estimate) error {
		return setStep(tx, generation, step)
	})
}

func setStep(tx *database.Tx, generation *model.Generation, step model.GenerationStep) error {
	generation.Status, generation.Step = model.GenerationRunning, &step
	return tx.UpdateRecord(generation, "status", "step")
}
