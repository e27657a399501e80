// Package datasync keeps phones and the server in step: it applies pushed changes, pages out what
// has changed, and stores the files of captures.
package datasync

import (
	"chalkline/server/internal/cleanup"
	"chalkline/server/internal/database"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
)

// TranscriptionStarter starts the transcription of a voice note whose file has arrived.
type TranscriptionStarter interface {
	// StartTranscription sets capture.TranscriptStatus, which the caller stores in the same transaction.
	StartTranscription(tx *database.Tx, capture *model.Capture) error
}

// Service implements the sync and media routes.
type Service struct {
	DB             *database.DB
	Store          media.Store
	Cleaner        *cleanup.Cleaner
	Estimates      *estimate.Service
	Transcriptions TranscriptionStarter
}
