package datasync

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
)

// UploadCaptureFile stores the file of a capture and returns its key. The first upload stands and
// a retry returns the same key, so the file that a proposal shows never changes.
func (s *Service) UploadCaptureFile(ctx context.Context, businessID, captureID uuid.UUID, content io.Reader) (string, error) {
	capture, err := database.FindRecord[model.Capture](s.DB.Query(ctx), businessID, captureID)
	if err != nil {
		return "", err
	}
	if !capture.Kind.HasFile() {
		return "", apperror.New(apperror.UnsupportedFileType, "capture %s has kind %s, which takes no file", captureID, capture.Kind)
	}
	if capture.MediaPath != nil {
		// A phone that is still sending would see an early response as a broken connection.
		_, err := io.Copy(io.Discard, content)
		return *capture.MediaPath, err
	}

	saveFile := media.SaveImage
	if capture.Kind == model.CaptureVoice {
		saveFile = media.SaveAudio
	}
	key, err := saveFile(ctx, s.Cleaner, businessID, content)
	if err != nil {
		return "", err
	}
	// From here a disconnect must not leave the stored file without its capture.
	ctx = context.WithoutCancel(ctx)
	attachedKey, err := s.attachFile(ctx, businessID, captureID, key)
	if apperror.HasCode(err, apperror.NotFound) {
		return "", errors.Join(err, s.Store.Delete(ctx, key))
	}
	return attachedKey, err
}

// attachFile records key as the capture's file, unless a concurrent upload has recorded its own.
// It returns the recorded key.
func (s *Service) attachFile(ctx context.Context, businessID, captureID uuid.UUID, key string) (string, error) {
	attachedKey := key
	err := s.DB.WriteBusiness(ctx, businessID, func(tx *database.Tx) error {
		capture, err := database.FindRecord[model.Capture](tx.DB, businessID, captureID)
		if err != nil {
			return err
		}
		if capture.MediaPath != nil {
			attachedKey = *capture.MediaPath
			return s.Cleaner.DeleteFiles(tx, key)
		}
		if err := s.Cleaner.KeepFile(tx, key); err != nil {
			return err
		}
		capture.MediaPath, capture.UploadState = &key, model.UploadDone
		if capture.Kind == model.CaptureVoice && capture.Transcript == nil {
			if err := s.Transcriptions.StartTranscription(tx, capture); err != nil {
				return err
			}
		}
		if err := tx.UpdateRecord(capture, "media_path", "upload_state", "transcript_status"); err != nil {
			return err
		}
		return tx.UpdateRecord(&model.Estimate{ID: capture.EstimateID})
	})
	return attachedKey, err
}

// OpenCaptureFile returns the file of one of the business's captures. The caller closes it.
func (s *Service) OpenCaptureFile(ctx context.Context, businessID, captureID uuid.UUID) (*media.Object, error) {
	capture, err := database.FindRecord[model.Capture](s.DB.Query(ctx), businessID, captureID)
	if err != nil {
		return nil, err
	}
	if capture.MediaPath == nil {
		return nil, apperror.New(apperror.NotFound, "capture %s has no file", captureID)
	}
	return s.Store.Open(ctx, *capture.MediaPath)
}
