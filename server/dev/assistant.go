package main

import (
	"chalkline/server/dev/fixedassistant"
	"chalkline/server/internal/app"
)

// useFixedAssistant hands in the stand-in for each model server that has no configured URL.
func useFixedAssistant(options *app.Options) *fixedassistant.Assistant {
	standIn := fixedassistant.New()
	if options.Config.Assistant.URL == "" {
		options.Drafter = standIn
	}
	if options.Config.Transcription.URL == "" {
		options.Transcriber = standIn
	}
	return standIn
}
