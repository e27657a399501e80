package assistant_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"chalkline/server/dev/fixedassistant"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/model"
)

type JSON = testkit.JSON

// fixture is a server with the fixed assistant, and a draft that has one line and one note.
type fixture struct {
	*testkit.Kit
	standIn *fixedassistant.Assistant
	owner   *testkit.User
	draft   *model.Estimate
}

func newFixture(t *testing.T, overrides ...testkit.Option) *fixture {
	t.Helper()
	t.Parallel()
	standIn := fixedassistant.New()
	useStandIn := func(options *app.Options) { options.Drafter, options.Transcriber = standIn, standIn }
	kit := testkit.New(t, append([]testkit.Option{useStandIn}, overrides...)...)
	owner := kit.CreateOwner()
	draft := owner.CreateDraft("100")
	owner.CreateCapture(draft.ID, model.CaptureText, JSON{"text": "Vinyl plank in the kitchen and hall"})
	return &fixture{Kit: kit, standIn: standIn, owner: owner, draft: draft}
}

// useModelServer replaces the fixed Drafter with the production client of server.
func useModelServer(server *modelServer) testkit.Option {
	return func(options *app.Options) {
		options.Drafter, options.Config.Assistant.URL = nil, server.endpoint.URL
	}
}

func (f *fixture) setBehavior(behavior fixedassistant.Behavior) {
	f.standIn.SetBehavior(f.owner.BusinessID, behavior)
}

func (f *fixture) generate(id uuid.UUID, mode model.MergeMode) *testkit.Response {
	return f.owner.Post("/estimates/"+f.draft.ID.String()+"/generate", JSON{"generationId": id, "mergeMode": mode})
}

// startGeneration returns once a new generation has reached step. Its response arrives on the channel.
func (f *fixture) startGeneration(step model.GenerationStep) (uuid.UUID, <-chan *testkit.Response) {
	id, response := uuid.New(), make(chan *testkit.Response, 1)
	go func() { response <- f.generate(id, model.MergeReplace) }()
	f.waitForStep(id, step)
	return id, response
}

// startHeldGeneration starts a generation whose model does not answer until the next setBehavior.
func (f *fixture) startHeldGeneration() (uuid.UUID, <-chan *testkit.Response) {
	f.setBehavior(fixedassistant.Behavior{Generation: fixedassistant.Hold})
	return f.startGeneration(model.StepDrafting)
}

func (f *fixture) waitForStep(id uuid.UUID, step model.GenerationStep) {
	f.WaitUntil("a pull shows the step "+string(step), func() bool {
		for _, generation := range f.owner.Pull(0).Generations {
			if generation.ID == id && generation.Step != nil && *generation.Step == step {
				return true
			}
		}
		return false
	})
}

func (f *fixture) cancelGeneration(id uuid.UUID) {
	f.owner.Post("/generations/"+id.String()+"/cancel", nil).RequireStatus(http.StatusNoContent)
}

func (f *fixture) addVoiceNote() uuid.UUID {
	return f.owner.CreateCaptureWithFile(f.draft.ID, model.CaptureVoice, testkit.SampleAudio)
}

// listDescriptions waits for the jobs, then returns the descriptions of the stored lines.
func (f *fixture) listDescriptions() []string {
	f.WaitForJobs()
	var descriptions []string
	for _, lineItem := range f.owner.Pull(0).LineItems {
		descriptions = append(descriptions, lineItem.Description)
	}
	return descriptions
}
