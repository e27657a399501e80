package app

import (
	"context"
	"time"

	"chalkline/server/internal/assistant"
	"chalkline/server/internal/config"
	"chalkline/server/internal/datasync"
)

const modelRetryDelay = time.Second

func (a *App) wireSync(context.Context) error {
	settings := a.options.Config
	a.Assistant = &assistant.Service{
		DB: a.DB, Queue: a.Queue, Hub: a.Hub, Store: a.Store, Logger: a.Logger,
		Drafter: a.options.Drafter, Transcriber: a.options.Transcriber,
	}
	if a.Assistant.Drafter == nil && settings.Assistant.URL != "" {
		a.Assistant.Drafter = assistant.NewChatClient(newModelEndpoint(settings.Assistant))
	}
	if a.Assistant.Transcriber == nil && settings.Transcription.URL != "" {
		a.Assistant.Transcriber = assistant.NewTranscriptionClient(newModelEndpoint(settings.Transcription))
	}
	a.Capabilities.AssistantEnabled = a.Assistant.Drafter != nil
	a.Capabilities.TranscriptionEnabled = a.Assistant.Transcriber != nil
	a.Worker.AddHandlers(a.Assistant.ListHandlers()...)

	a.Sync = &datasync.Service{DB: a.DB, Store: a.Store, Cleaner: a.Cleaner, Estimates: a.Estimates, Transcriptions: a.Assistant}
	a.Worker.AddSweep("delete expired changes", a.Sync.DeleteExpiredChanges)
	return nil
}

func newModelEndpoint(settings config.Endpoint) assistant.Endpoint {
	return assistant.Endpoint{
		URL: settings.URL, Model: settings.Model, APIKey: settings.APIKey,
		Timeout: assistant.ModelTimeout, RetryDelay: modelRetryDelay,
	}
}
