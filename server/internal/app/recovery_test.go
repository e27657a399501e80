package app_test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/assistant"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
	"chalkline/server/internal/queue"
	"chalkline/server/internal/worker"
)

// gate holds the calls of jobs to outside services, and fails them once it is released.
type gate struct {
	isClosed, isReached atomic.Bool
	released            chan struct{}
}

func (g *gate) pass() error {
	if !g.isClosed.Load() {
		return nil
	}
	g.isReached.Store(true)
	<-g.released
	return errors.New("the caller is gone")
}

type gatedProcessor struct {
	payment.Processor
	gate *gate
}

func (p gatedProcessor) GetPayment(ctx context.Context, checkoutRef string) (payment.Payment, error) {
	if err := p.gate.pass(); err != nil {
		return payment.Payment{}, err
	}
	return p.Processor.GetPayment(ctx, checkoutRef)
}

type gatedTranscriber struct{ gate *gate }

func (t gatedTranscriber) Transcribe(context.Context, assistant.Recording) (string, error) {
	return "Kitchen is twelve by ten.", t.gate.pass()
}

// durableWork prepares one kind of work. It returns the request that makes the server accept
// the work, and the check that the work was completed once.
type durableWork func(t *testing.T, kit *testkit.Kit, owner *testkit.User) (submit, assertCompleted func())

var durableWorkByName = map[string]durableWork{
	"payment event": func(t *testing.T, kit *testkit.Kit, owner *testkit.User) (func(), func()) {
		request := owner.EnablePayouts().RequestPayment(owner.CreateAcceptedEstimate("1000").ID)
		require.NoError(t, kit.Processor.RunScenario(kit.OpenCheckout(request, model.MethodCard), fakeprocessor.ScenarioCreditCard))
		submit := func() { require.NoError(t, kit.Processor.DeliverWebhooks(t.Context())) }
		return submit, func() {
			assert.Equal(t, model.PaymentPaid, testkit.Reload[model.PaymentRequest](kit, request.ID).Status)
		}
	},
	"proposal mail": func(t *testing.T, kit *testkit.Kit, owner *testkit.User) (func(), func()) {
		submit := func() { owner.CreateSentEstimate("1000") }
		return submit, func() { assert.Len(t, kit.ListMail(testkit.ClientEmail), 1) }
	},
	"transcription": func(t *testing.T, kit *testkit.Kit, owner *testkit.User) (func(), func()) {
		captureID := owner.CreateCapture(owner.CreateDraft().ID, model.CaptureVoice, nil)
		submit := func() { owner.UploadFile(captureID, testkit.SampleAudio).RequireStatus(http.StatusOK) }
		return submit, func() {
			assert.Equal(t, new("Kitchen is twelve by ten."), testkit.Reload[model.Capture](kit, captureID).Transcript)
		}
	},
}

func runForEachWork(t *testing.T, runFault func(t *testing.T, kit *testkit.Kit, jobGate *gate, submit func())) {
	t.Parallel()
	for name, prepare := range durableWorkByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			jobGate := &gate{released: make(chan struct{})}
			kit := testkit.New(t, func(options *app.Options) {
				options.Processor, options.Transcriber = gatedProcessor{options.Processor, jobGate}, gatedTranscriber{jobGate}
			})
			kit.Inbox.SetRecipientFilter(func(string) error { return jobGate.pass() })
			submit, assertCompleted := prepare(t, kit, kit.CreateOwner())
			kit.WaitForJobs()

			runFault(t, kit, jobGate, submit)
			kit.WaitForJobs()

			assertCompleted()
		})
	}
}

func TestWorkCompletesAfterRedisLosesItsTask(t *testing.T) {
	runForEachWork(t, func(t *testing.T, kit *testkit.Kit, _ *gate, submit func()) {
		kit.App.Worker.Stop()
		submit()
		require.Equal(t, 1, testkit.CountRecords[queue.Job](kit))

		kit.EmptyRedis()
		kit.Restart()
	})
}

func TestWorkCompletesAfterACrashInTheMiddleOfItsJob(t *testing.T) {
	runForEachWork(t, func(t *testing.T, kit *testkit.Kit, jobGate *gate, submit func()) {
		jobGate.isClosed.Store(true)
		submit()
		kit.WaitUntil("the job calls its outside service", jobGate.isReached.Load)

		// Without its connections the instance records nothing more, as after SIGKILL.
		require.NoError(t, kit.App.DB.Close())
		jobGate.isClosed.Store(false)
		close(jobGate.released)
		kit.Stop()
		kit.EmptyRedis()

		kit.Clock.Advance(worker.LeaseDuration)
		kit.Restart()
	})
}

func TestShutdownLetsARequestInFlightFinish(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t, func(options *app.Options) { options.Config.ShutdownTimeout = time.Minute })
	var stopping sync.WaitGroup
	kit.App.Router.GET("/slow", func(c echo.Context) error {
		stopping.Go(kit.Stop)
		<-kit.App.Stopping
		return kit.App.DB.Ping(c.Request().Context())
	})

	kit.NewClient("").Get("/slow").RequireStatus(http.StatusOK)
	stopping.Wait()
}
