package assistant

import (
	"log/slog"
	"time"

	"chalkline/server/internal/database"
	"chalkline/server/internal/media"
	"chalkline/server/internal/queue"
	"chalkline/server/internal/realtime"
)

// ModelTimeout is the longest that one call to a Drafter or a Transcriber should take.
const ModelTimeout = 5 * time.Minute

// Service runs generations and transcriptions.
type Service struct {
	DB     *database.DB
	Queue  *queue.Queue
	Hub    *realtime.Hub
	Store  media.Store
	Logger *slog.Logger
	// Drafter is nil on a server without an assistant.
	Drafter Drafter
	// Transcriber is nil on a server without a transcriber.
	Transcriber Transcriber
}

// ListHandlers returns the handlers to register with the worker.
func (s *Service) ListHandlers() []queue.Handler {
	return []queue.Handler{
		generationJob.NewHandler(s.runGeneration, s.failGeneration),
		transcriptionJob.NewHandler(s.runTranscription, s.failTranscription),
	}
}
