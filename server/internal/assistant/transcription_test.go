package assistant_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"chalkline/server/dev/fixedassistant"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

var holdTranscription = fixedassistant.Behavior{Transcription: fixedassistant.Hold}

func (f *fixture) waitForCapture(id uuid.UUID) *model.Capture {
	f.WaitForJobs()
	return testkit.Reload[model.Capture](f.Kit, id)
}

func (f *fixture) retryTranscription(id uuid.UUID) *testkit.Response {
	return f.owner.Post("/captures/"+id.String()+"/transcribe", nil)
}

func (f *fixture) typeTranscript(id uuid.UUID, text string) {
	f.owner.Apply(testkit.NewUpdate(model.EntityCapture, id, JSON{"transcript": text}, nil))
}

func TestAnUploadedVoiceNoteIsTranscribedAtTheConfiguredURL(t *testing.T) {
	server := startModelServer(t, respondWith(http.StatusOK, `{"text": " Pull the\u0000 tile.\n"}`))
	f := newFixture(t, func(options *app.Options) {
		options.Transcriber, options.Config.Transcription.URL = nil, server.endpoint.URL
	})

	capture := f.waitForCapture(f.addVoiceNote())

	assert.Equal(t, new("Pull the tile."), capture.Transcript)
	assert.Equal(t, new(model.TranscriptDone), capture.TranscriptStatus)
}

func TestATranscriptionKeepsTheTextThatTheUserTypedMeanwhile(t *testing.T) {
	f := newFixture(t)
	f.setBehavior(holdTranscription)
	id := f.addVoiceNote()

	f.typeTranscript(id, "Hall only")
	f.setBehavior(fixedassistant.Behavior{})

	assert.Equal(t, new("Hall only"), f.waitForCapture(id).Transcript)
}

func TestARetryKeepsACorrectedTranscript(t *testing.T) {
	f := newFixture(t)
	id := f.waitForCapture(f.addVoiceNote()).ID
	f.typeTranscript(id, "Hall only")

	f.retryTranscription(id).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new("Hall only"), f.waitForCapture(id).Transcript)
}

func TestAFailedTranscriptionCanBeRetried(t *testing.T) {
	f := newFixture(t)
	f.setBehavior(fixedassistant.Behavior{Transcription: fixedassistant.Fail})
	failed := f.waitForCapture(f.addVoiceNote())
	f.setBehavior(fixedassistant.Behavior{})

	f.retryTranscription(failed.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(model.TranscriptFailed), failed.TranscriptStatus)
	assert.Equal(t, new(fixedassistant.Transcript), f.waitForCapture(failed.ID).Transcript)
}

func TestATranscriptionOutlivesARestartAndRedis(t *testing.T) {
	f := newFixture(t)
	f.setBehavior(holdTranscription)
	id := f.addVoiceNote()

	f.Stop()
	f.EmptyRedis()
	f.setBehavior(fixedassistant.Behavior{})
	f.Restart()

	assert.Equal(t, new(fixedassistant.Transcript), f.waitForCapture(id).Transcript)
}

func TestAServerWithoutATranscriberMarksVoiceNotesUnavailable(t *testing.T) {
	f := newFixture(t, func(options *app.Options) { options.Transcriber = nil })

	capture := f.waitForCapture(f.addVoiceNote())

	assert.Equal(t, new(model.TranscriptUnavailable), capture.TranscriptStatus)
	f.retryTranscription(capture.ID).RequireError(apperror.TranscriptionDisabled)
}

func TestAGenerationWaitsForPendingTranscripts(t *testing.T) {
	f := newFixture(t)
	f.setBehavior(holdTranscription)
	f.addVoiceNote()
	f.addVoiceNote()
	_, response := f.startGeneration(model.StepTranscribing)

	f.setBehavior(fixedassistant.Behavior{})

	(<-response).RequireStatus(http.StatusOK)
}

func TestAGenerationFailsWithoutATranscript(t *testing.T) {
	f := newFixture(t)
	f.setBehavior(holdTranscription)
	f.addVoiceNote()
	_, response := f.startGeneration(model.StepTranscribing)

	f.setBehavior(fixedassistant.Behavior{Transcription: fixedassistant.Fail})

	(<-response).RequireError(apperror.TranscriptionFailed)
}

func TestAWaitingGenerationEndsWhenItsVoiceNoteIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.setBehavior(holdTranscription)
	id := f.addVoiceNote()
	_, response := f.startGeneration(model.StepTranscribing)

	f.owner.Apply(testkit.NewDeletion(model.EntityCapture, id))
	f.setBehavior(fixedassistant.Behavior{})

	(<-response).RequireError(apperror.DraftChanged)
}
