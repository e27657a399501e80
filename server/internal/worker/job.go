package worker

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"chalkline/server/internal/queue"
)

const (
	// LeaseDuration is how long the job of a crashed instance stays reserved.
	LeaseDuration        = 30 * time.Second
	leaseRenewalInterval = LeaseDuration / 3
	bookkeepingTimeout   = 10 * time.Second
	firstRetryDelay      = 2 * time.Second
	maxRetryDelay        = 15 * time.Minute
)

// A first attempt ignores run_at, because the enqueuing instance's clock may be ahead.
const claimJobSQL = `
UPDATE jobs SET attempt_count = attempt_count + 1, lease_expires_at = @leaseExpiresAt
WHERE id = @id AND (attempt_count = 0 OR run_at <= @now)
    AND (lease_expires_at IS NULL OR lease_expires_at <= @now)
RETURNING *`

var errAttemptsInterrupted = errors.New("every attempt was used, and the last one was interrupted")

// processTask reports no error to asynq: retries are scheduled from the job's row.
func (w *Worker) processTask(ctx context.Context, task *asynq.Task) error {
	w.running.Add(1)
	defer w.running.Done()
	if err := w.processJob(ctx, task); err != nil {
		w.options.Logger.ErrorContext(ctx, "job is left to the sweep", "kind", task.Type(), "error", err)
	}
	return nil
}

func (w *Worker) processJob(ctx context.Context, task *asynq.Task) error {
	handler, ok := w.handlers[task.Type()]
	if !ok {
		return errors.New("this instance has no handler for the kind")
	}
	jobID, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse job id: %w", err)
	}

	now := w.options.DB.Now()
	var job queue.Job
	claim := w.options.DB.Query(ctx).
		Raw(claimJobSQL, map[string]any{"id": jobID, "now": now, "leaseExpiresAt": now.Add(LeaseDuration)}).Scan(&job)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	runError := errAttemptsInterrupted
	if job.AttemptCount <= handler.MaxAttempts {
		runError = w.runAttempt(ctx, handler, &job)
	}

	bookkeepingContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), bookkeepingTimeout)
	defer cancel()
	switch {
	case runError == nil:
		return w.scopeToAttempt(bookkeepingContext, &job).Delete(&job).Error
	case ctx.Err() != nil:
		// The instance is stopping, which is no fault of the job.
		return w.reschedule(bookkeepingContext, &job, job.AttemptCount-1, 0)
	case job.AttemptCount < handler.MaxAttempts && !queue.IsPermanent(runError):
		w.options.Logger.WarnContext(ctx, "job attempt failed",
			"kind", job.Kind, "jobId", job.ID, "attempt", job.AttemptCount, "error", runError)
		return w.reschedule(bookkeepingContext, &job, job.AttemptCount, calculateRetryDelay(job.AttemptCount))
	default:
		w.options.Logger.ErrorContext(ctx, "job failed", "kind", job.Kind, "jobId", job.ID, "error", runError)
		if err := handler.OnFailure(bookkeepingContext, job.Payload, runError); err != nil {
			return fmt.Errorf("record the failure of job %s: %w", job.ID, err)
		}
		return w.scopeToAttempt(bookkeepingContext, &job).Delete(&job).Error
	}
}

func (w *Worker) runAttempt(ctx context.Context, handler queue.Handler, job *queue.Job) (err error) {
	ctx, cancel := context.WithTimeout(ctx, handler.Timeout)
	defer cancel()
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	go w.renewLeasePeriodically(ctx, job)
	return handler.Run(ctx, job.Payload)
}

func (w *Worker) renewLeasePeriodically(ctx context.Context, job *queue.Job) {
	ticker := time.NewTicker(leaseRenewalInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		err := w.scopeToAttempt(ctx, job).Where("lease_expires_at IS NOT NULL").
			Update("lease_expires_at", w.options.DB.Now().Add(LeaseDuration)).Error
		if err != nil && ctx.Err() == nil {
			w.options.Logger.WarnContext(ctx, "job lease was not renewed", "jobId", job.ID, "error", err)
		}
	}
}

func (w *Worker) reschedule(ctx context.Context, job *queue.Job, attemptCount int, delay time.Duration) error {
	err := w.scopeToAttempt(ctx, job).Updates(map[string]any{
		"attempt_count": attemptCount, "run_at": w.options.DB.Now().Add(delay), "lease_expires_at": nil,
	}).Error
	if err != nil {
		return err
	}
	// asynq schedules in whole seconds, and a task that arrives early is dropped.
	return w.options.Queue.Dispatch(ctx, job, delay+time.Second)
}

// scopeToAttempt matches the job's row only until another worker has claimed it.
func (w *Worker) scopeToAttempt(ctx context.Context, job *queue.Job) *gorm.DB {
	return w.options.DB.Query(ctx).Model(&queue.Job{}).Where("id = ? AND attempt_count = ?", job.ID, job.AttemptCount)
}

// calculateRetryDelay doubles the delay with each attempt, and takes off up to half as jitter.
func calculateRetryDelay(attemptCount int) time.Duration {
	delay := min(firstRetryDelay<<min(attemptCount-1, 16), maxRetryDelay)
	return delay - rand.N(delay/2)
}
