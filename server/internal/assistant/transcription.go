package assistant

import (
	"context"
	"fmt"
	"path"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/queue"
)

// maxTranscriptRunes is the limit of CaptureFields.transcript in openapi.yaml.
const maxTranscriptRunes = 20000

// voiceNoteRef identifies a voice note. It is the payload of transcriptionJob.
type voiceNoteRef struct {
	BusinessID uuid.UUID
	EstimateID uuid.UUID
	CaptureID  uuid.UUID
}

var (
	transcriptionJob = queue.Kind[voiceNoteRef]{
		Name: "assistant.transcribe", Queue: queue.Assistant, MaxAttempts: 3, Timeout: ModelTimeout + time.Minute,
	}
	errTranscriptionDisabled = apperror.New(apperror.TranscriptionDisabled, "TRANSCRIPTION_URL is not set on this server")
)

func isTranscriptPending(capture model.Capture) bool {
	return capture.TranscriptStatus != nil && *capture.TranscriptStatus == model.TranscriptPending
}

// StartTranscription enqueues the transcription of an uploaded voice note, if the server has a
// transcriber. It sets capture.TranscriptStatus, which the caller stores in the same transaction.
func (s *Service) StartTranscription(tx *database.Tx, capture *model.Capture) error {
	if s.Transcriber == nil {
		capture.TranscriptStatus = new(model.TranscriptUnavailable)
		return nil
	}
	capture.TranscriptStatus = new(model.TranscriptPending)
	return transcriptionJob.Enqueue(s.Queue, tx, voiceNoteRef{capture.BusinessID, capture.EstimateID, capture.ID})
}

// RetryTranscription transcribes a voice note again, unless it is pending or has a transcript.
func (s *Service) RetryTranscription(ctx context.Context, businessID, captureID uuid.UUID) error {
	return s.DB.WriteBusiness(ctx, businessID, func(tx *database.Tx) error {
		capture, err := database.FindRecord[model.Capture](tx.DB, businessID, captureID)
		switch {
		case err != nil:
			return err
		case capture.Kind != model.CaptureVoice:
			return apperror.NewFieldError("id", apperror.RuleInvalid, "capture %s has kind %s, expected voice", captureID, capture.Kind)
		case s.Transcriber == nil:
			return errTranscriptionDisabled
		case isAwaitingUpload(*capture):
			return newUploadPendingError(capture)
		case isTranscriptPending(*capture) || getText(capture.Transcript) != "":
			return nil
		}
		if err := s.StartTranscription(tx, capture); err != nil {
			return err
		}
		return storeTranscript(tx, capture)
	})
}

func (s *Service) runTranscription(ctx context.Context, ref voiceNoteRef) error {
	capture, err := database.FindRecord[model.Capture](s.DB.Query(ctx), ref.BusinessID, ref.CaptureID)
	if ignoreNotFound(err) != nil {
		return err
	}
	if capture == nil || !isTranscriptPending(*capture) {
		return s.finishTranscription(ctx, ref, nil)
	}
	transcript, err := s.transcribe(ctx, capture)
	if ctx.Err() != nil {
		return ctx.Err()
	}
	if err != nil {
		return s.failTranscription(ctx, ref, err)
	}
	return s.finishTranscription(ctx, ref, &transcript)
}

func (s *Service) transcribe(ctx context.Context, capture *model.Capture) (string, error) {
	if s.Transcriber == nil {
		return "", errTranscriptionDisabled
	}
	audio, err := s.Store.Open(ctx, *capture.MediaPath)
	if err != nil {
		return "", err
	}
	defer func() { _ = audio.Close() }()
	text, err := s.Transcriber.Transcribe(ctx, Recording{capture.BusinessID, path.Base(*capture.MediaPath), audio})
	return fmt.Sprintf("%.*s", maxTranscriptRunes, strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))), err
}

func (s *Service) failTranscription(ctx context.Context, ref voiceNoteRef, cause error) error {
	s.Logger.WarnContext(ctx, "transcription failed", "captureId", ref.CaptureID, "error", cause)
	return s.finishTranscription(ctx, ref, nil)
}

// finishTranscription stores transcript, or a failure if it is nil, on a voice note that is still
// pending: one whose transcript the user has typed meanwhile is not. It then resumes a generation
// that was waiting.
func (s *Service) finishTranscription(ctx context.Context, ref voiceNoteRef, transcript *string) error {
	return ignoreNotFound(s.DB.WriteBusiness(ctx, ref.BusinessID, func(tx *database.Tx) error {
		captures, err := listCaptures(tx.DB, ref.EstimateID)
		if err != nil {
			return err
		}
		index := slices.IndexFunc(captures, func(capture model.Capture) bool { return capture.ID == ref.CaptureID })
		if index >= 0 && isTranscriptPending(captures[index]) {
			capture := &captures[index]
			capture.Transcript, capture.TranscriptStatus = transcript, new(model.TranscriptDone)
			if transcript == nil {
				capture.TranscriptStatus = new(model.TranscriptFailed)
			}
			if err := storeTranscript(tx, capture); err != nil {
				return err
			}
		}
		if slices.ContainsFunc(captures, isTranscriptPending) {
			return nil
		}
		return s.resumeGeneration(tx, ref.EstimateID)
	}))
}

// storeTranscript writes the capture and stamps its estimate. That stamp is not an edit by the
// user, so an active generation of the unedited draft moves to the new sequence with it.
func storeTranscript(tx *database.Tx, capture *model.Capture) error {
	err := tx.Exec(`UPDATE generations SET draft_sequence = ? FROM estimates
		WHERE estimates.id = ? AND estimate_id = estimates.id AND finished_at IS NULL AND draft_sequence = estimates.sync_sequence`,
		tx.Sequence, capture.EstimateID).Error
	if err != nil {
		return err
	}
	if err := tx.UpdateRecord(capture, "transcript", "transcript_status"); err != nil {
		return err
	}
	return tx.UpdateRecord(&model.Estimate{ID: capture.EstimateID})
}

func (s *Service) resumeGeneration(tx *database.Tx, estimateID uuid.UUID) error {
	generation, err := findActiveGeneration(tx, estimateID)
	if err != nil || generation == nil || generation.Step == nil || *generation.Step != model.StepTranscribing {
		return err
	}
	return generationJob.Enqueue(s.Queue, tx, generationRef{generation.BusinessID, generation.ID})
}
