package assistant_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/fixedassistant"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
	"chalkline/server/internal/queue"
)

func TestARetriedRequestAddsItsLinesOnce(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()

	first := f.generate(id, model.MergeAppend).RequireStatus(http.StatusOK)
	second := f.generate(id, model.MergeAppend).RequireStatus(http.StatusOK)

	assert.JSONEq(t, string(first.Body), string(second.Body))
	assert.Len(t, f.listDescriptions(), 6)
}

func TestAJobDeliveredTwiceWritesItsLinesOnce(t *testing.T) {
	f := newFixture(t)
	_, response := f.startHeldGeneration()
	var duplicate queue.Job
	require.NoError(t, f.Query().Take(&duplicate).Error)
	duplicate.ID, duplicate.LeaseExpiresAt = uuid.New(), nil
	require.NoError(t, f.Query().Create(&duplicate).Error)
	require.NoError(t, f.App.Queue.Dispatch(t.Context(), &duplicate, 0))
	f.WaitUntil("both deliveries run", func() bool { return testkit.Reload[queue.Job](f.Kit, duplicate.ID).LeaseExpiresAt != nil })

	f.setBehavior(fixedassistant.Behavior{})

	(<-response).RequireStatus(http.StatusOK)
	assert.Len(t, f.listDescriptions(), 5)
	assert.Len(t, f.owner.Pull(0).Deletions, 1, "only the original line was replaced")
}

func TestAGenerationOutlivesItsRequestARestartAndRedis(t *testing.T) {
	f := newFixture(t)
	f.setBehavior(fixedassistant.Behavior{Generation: fixedassistant.Hold})
	input := api.GenerationInput{GenerationID: uuid.New(), MergeMode: model.MergeReplace}
	requestContext, disconnect := context.WithCancel(t.Context())
	go func() { _, _ = f.App.Assistant.Generate(requestContext, f.owner.BusinessID, f.draft.ID, input) }()
	f.waitForStep(input.GenerationID, model.StepDrafting)

	disconnect()
	f.Stop()
	f.EmptyRedis()
	f.setBehavior(fixedassistant.Behavior{})
	f.Restart()

	assert.Len(t, f.listDescriptions(), 5)
}

func TestCancelAbortsTheModelAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	id, response := f.startHeldGeneration()

	f.cancelGeneration(id)

	(<-response).RequireError(apperror.GenerationCanceled)
	assert.Equal(t, []string{"Item 1"}, f.listDescriptions())
}

func TestCancelThatOvertakesItsGenerateRequestChangesNothing(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	f.owner.Post("/generations/"+id.String()+"/cancel", nil).RequireError(apperror.NotFound)

	f.generate(id, model.MergeReplace).RequireError(apperror.GenerationCanceled)

	assert.Equal(t, []string{"Item 1"}, f.listDescriptions())
}

func TestCancelLeavesAFinishedGeneration(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	f.generate(id, model.MergeReplace)

	f.cancelGeneration(id)

	assert.Equal(t, model.GenerationSucceeded, testkit.Reload[model.Generation](f.Kit, id).Status)
}

func TestADraftEditedMeanwhileKeepsTheEdit(t *testing.T) {
	f := newFixture(t)
	_, response := f.startHeldGeneration()

	f.owner.Apply(testkit.NewUpdate(model.EntityLineItem, f.owner.Pull(0).LineItems[0].ID, JSON{"description": "Edited"}, nil))
	f.setBehavior(fixedassistant.Behavior{})

	(<-response).RequireError(apperror.DraftChanged)
	assert.Equal(t, []string{"Edited"}, f.listDescriptions())
}

func TestAnEstimateSentMeanwhileIsUnchanged(t *testing.T) {
	f := newFixture(t)
	_, response := f.startHeldGeneration()

	f.owner.SendEstimate(f.draft.ID, model.DeliverySMS).RequireStatus(http.StatusOK)
	f.setBehavior(fixedassistant.Behavior{})

	(<-response).RequireError(apperror.DraftChanged)
	assert.Equal(t, []string{"Item 1"}, f.listDescriptions())
}

func TestDeletingTheEstimateEndsItsGeneration(t *testing.T) {
	f := newFixture(t)
	_, response := f.startHeldGeneration()

	f.owner.Apply(testkit.NewDeletion(model.EntityEstimate, f.draft.ID))

	(<-response).RequireError(apperror.NotFound)
	assert.Empty(t, f.listDescriptions())
}

func TestAnEstimateRunsOneGenerationAtATime(t *testing.T) {
	f := newFixture(t)
	id, response := f.startHeldGeneration()

	f.generate(uuid.New(), model.MergeAppend).RequireError(apperror.GenerationInProgress)

	f.cancelGeneration(id)
	<-response
}

func TestTheHourlyLimitRefusesThe61stGeneration(t *testing.T) {
	f := newFixture(t)
	for range 60 {
		f.generate(uuid.New(), model.MergeReplace).RequireStatus(http.StatusOK)
	}

	f.generate(uuid.New(), model.MergeReplace).RequireError(apperror.GenerationLimitExceeded)

	f.Clock.Advance(time.Hour)
	f.generate(uuid.New(), model.MergeReplace).RequireStatus(http.StatusOK)
}

func TestAGenerationNeedsACapture(t *testing.T) {
	f := newFixture(t)
	f.draft = f.owner.CreateDraft()

	f.generate(uuid.New(), model.MergeReplace).RequireError(apperror.NoCaptures)
}

func TestAGenerationNeedsEveryFile(t *testing.T) {
	f := newFixture(t)
	f.owner.CreateCapture(f.draft.ID, model.CapturePhoto, nil)

	f.generate(uuid.New(), model.MergeReplace).RequireError(apperror.UploadPending)
}

func TestAGenerationNeedsADraft(t *testing.T) {
	f := newFixture(t)
	f.draft = f.owner.CreateSentEstimate("100")

	f.generate(uuid.New(), model.MergeReplace).RequireError(apperror.EstimateNotDraft)
}

func TestAServerWithoutAModelRefusesToGenerate(t *testing.T) {
	f := newFixture(t, func(options *app.Options) { options.Drafter = nil })

	f.generate(uuid.New(), model.MergeReplace).RequireError(apperror.AssistantDisabled)

	assert.False(t, testkit.Decode[api.Account](f.owner.Get("/me")).AssistantEnabled)
}

func TestAnotherBusinessCannotGenerateOrCancel(t *testing.T) {
	f := newFixture(t)
	id := uuid.New()
	f.generate(id, model.MergeReplace)
	f.owner = f.CreateOwner()

	f.generate(id, model.MergeReplace).RequireError(apperror.NotFound)
	f.owner.Post("/generations/"+id.String()+"/cancel", nil).RequireError(apperror.NotFound)
}

func TestAnUnseenGenerationHoldsTheDeletionOfItsDraft(t *testing.T) {
	f := newFixture(t)
	deletion := testkit.NewDeletion(model.EntityEstimate, f.draft.ID)
	deletion.BaseCursor = new(f.owner.Pull(0).Cursor)

	f.generate(uuid.New(), model.MergeReplace).RequireStatus(http.StatusOK)

	result := f.owner.Push(deletion).Results[0]
	require.NotNil(t, result.Error)
	assert.Equal(t, apperror.RecordChanged, result.Error.Code)
}

func TestAnUnseenTranscriptHoldsNoDeletion(t *testing.T) {
	f := newFixture(t)
	deletion := testkit.NewDeletion(model.EntityCapture, f.owner.CreateCapture(f.draft.ID, model.CaptureVoice, nil))
	deletion.BaseCursor = new(f.owner.Pull(0).Cursor)

	f.owner.UploadFile(deletion.ID, testkit.SampleAudio).RequireStatus(http.StatusOK)
	f.WaitForJobs()

	require.NotNil(t, testkit.Reload[model.Capture](f.Kit, deletion.ID).Transcript)
	f.owner.Apply(deletion)
}
