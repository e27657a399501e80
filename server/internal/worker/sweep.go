package worker

import (
	"context"
	"errors"
	"fmt"
	"time"

	"chalkline/server/internal/queue"
)

const (
	sweepTimeout      = time.Minute
	dispatchBatchSize = 1000
)

type sweep struct {
	name string
	run  func(ctx context.Context) error
}

// AddSweep registers periodic work. Every instance runs it, so it must be idempotent. Call it
// before Start.
func (w *Worker) AddSweep(name string, run func(ctx context.Context) error) {
	w.sweeps = append(w.sweeps, sweep{name: name, run: run})
}

// RunSweeps runs every sweep once. A failing sweep does not stop the others.
func (w *Worker) RunSweeps(ctx context.Context) error {
	var failures []error
	for _, sweep := range w.sweeps {
		sweepContext, cancel := context.WithTimeout(ctx, sweepTimeout)
		if err := sweep.run(sweepContext); err != nil {
			failures = append(failures, fmt.Errorf("%s: %w", sweep.name, err))
		}
		cancel()
	}
	return errors.Join(failures...)
}

func (w *Worker) runSweepsPeriodically(ctx context.Context) {
	ticker := time.NewTicker(w.options.SweepInterval)
	defer ticker.Stop()
	for {
		if err := w.RunSweeps(ctx); err != nil && ctx.Err() == nil {
			w.options.Logger.ErrorContext(ctx, "sweep failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// dispatchPendingJobs recovers the jobs whose task was lost with Redis or with an instance.
func (w *Worker) dispatchPendingJobs(ctx context.Context) error {
	now := w.options.DB.Now()
	var jobs []queue.Job
	err := w.options.DB.Query(ctx).Select("id", "kind", "queue").
		Where("run_at <= ? AND (lease_expires_at IS NULL OR lease_expires_at <= ?)", now, now).
		Order("run_at").Limit(dispatchBatchSize).Find(&jobs).Error
	if err != nil {
		return err
	}
	for _, job := range jobs {
		if err := w.options.Queue.Dispatch(ctx, &job, 0); err != nil {
			return err
		}
	}
	return nil
}
