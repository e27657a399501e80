package worker_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/database"
	"chalkline/server/internal/queue"
)

var testJob = queue.Kind[string]{Name: "test.job", Queue: queue.Events, MaxAttempts: 3, Timeout: time.Minute}

// jobRecorder counts the calls to the handler of testJob.
type jobRecorder struct {
	attemptCount, failureCount atomic.Int32
}

func startWorker(t *testing.T, run func(ctx context.Context) error) (*testkit.Kit, *jobRecorder) {
	t.Parallel()
	kit, recorder := testkit.New(t), &jobRecorder{}
	kit.App.Worker.AddHandlers(testJob.NewHandler(
		func(ctx context.Context, _ string) error {
			recorder.attemptCount.Add(1)
			return run(ctx)
		},
		func(context.Context, string, error) error {
			recorder.failureCount.Add(1)
			return nil
		},
	))
	return kit, recorder
}

func enqueueJob(t *testing.T, kit *testkit.Kit) {
	require.NoError(t, kit.App.DB.Write(t.Context(), func(tx *database.Tx) error { return testJob.Enqueue(kit.App.Queue, tx, "payload") }))
}

func TestJobOfARolledBackTransactionNeverRuns(t *testing.T) {
	kit, recorder := startWorker(t, func(context.Context) error { return nil })

	err := kit.App.DB.Write(t.Context(), func(tx *database.Tx) error {
		return errors.Join(testJob.Enqueue(kit.App.Queue, tx, "payload"), assert.AnError)
	})
	kit.RunSweeps()

	require.ErrorIs(t, err, assert.AnError)
	assert.Zero(t, recorder.attemptCount.Load())
}

func TestFailingJobIsGivenUpAfterItsLastAttempt(t *testing.T) {
	kit, recorder := startWorker(t, func(context.Context) error { return assert.AnError })

	enqueueJob(t, kit)
	for range 4 {
		kit.WaitForJobs()
		kit.Clock.Advance(time.Minute)
		kit.RunSweeps()
	}

	assert.EqualValues(t, 3, recorder.attemptCount.Load())
	assert.EqualValues(t, 1, recorder.failureCount.Load())
	assert.Zero(t, testkit.CountRecords[queue.Job](kit))
}

func TestPermanentErrorIsNotRetried(t *testing.T) {
	kit, recorder := startWorker(t, func(context.Context) error { return queue.Permanent(assert.AnError) })

	enqueueJob(t, kit)
	kit.WaitForJobs()

	assert.EqualValues(t, 1, recorder.failureCount.Load())
	assert.Zero(t, testkit.CountRecords[queue.Job](kit))
}

func TestPanicCountsAsAFailedAttempt(t *testing.T) {
	kit, _ := startWorker(t, func(context.Context) error { panic("handler bug") })

	enqueueJob(t, kit)
	kit.WaitForJobs()

	assert.Equal(t, 1, testkit.CountRecords[queue.Job](kit))
	assert.Contains(t, kit.GetLog(), "handler bug")
}

func TestJobDispatchedSeveralTimesRunsOnce(t *testing.T) {
	kit, recorder := startWorker(t, func(context.Context) error { return nil })
	job := &queue.Job{ID: uuid.New(), Kind: testJob.Name, Queue: testJob.Queue, Payload: []byte(`""`), RunAt: kit.Clock.Now()}
	require.NoError(t, kit.Query().Create(job).Error)

	for range 10 {
		require.NoError(t, kit.App.Queue.Dispatch(t.Context(), job, 0))
	}
	kit.WaitForJobs()
	kit.Stop()

	assert.EqualValues(t, 1, recorder.attemptCount.Load())
}

func TestShutdownLeavesARunningJobPendingWithItsAttempts(t *testing.T) {
	kit, recorder := startWorker(t, func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	})
	enqueueJob(t, kit)
	kit.WaitUntil("the job runs", func() bool { return recorder.attemptCount.Load() == 1 })

	kit.Restart()

	var job queue.Job
	require.NoError(t, kit.Query().Take(&job).Error)
	assert.Zero(t, job.AttemptCount)
	assert.Nil(t, job.LeaseExpiresAt)
}
