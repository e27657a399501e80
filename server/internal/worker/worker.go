// Package worker runs stored jobs and periodic sweeps.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"chalkline/server/internal/database"
	"chalkline/server/internal/queue"
)

// taskCheckInterval bounds how long a job waits for an idle worker.
const taskCheckInterval = 20 * time.Millisecond

var concurrencyByQueue = map[queue.Name]int{queue.Mail: 8, queue.Events: 8, queue.Assistant: 8}

// Options configure New.
type Options struct {
	DB            *database.DB
	Queue         *queue.Queue
	Redis         redis.UniversalClient
	Logger        *slog.Logger
	SweepInterval time.Duration
	// ShutdownTimeout is how long Stop lets running jobs finish before it interrupts them.
	ShutdownTimeout time.Duration
}

// Worker runs the jobs and sweeps of one server instance.
type Worker struct {
	options  Options
	handlers map[string]queue.Handler
	sweeps   []sweep
	servers  []*asynq.Server

	stopSweeps context.CancelFunc
	running    sync.WaitGroup
}

// New returns a stopped Worker.
func New(options Options) *Worker {
	worker := &Worker{options: options, handlers: map[string]queue.Handler{}, stopSweeps: func() {}}
	worker.AddSweep("dispatch pending jobs", worker.dispatchPendingJobs)
	return worker
}

// AddHandlers registers job handlers. Call it before Start.
func (w *Worker) AddHandlers(handlers ...queue.Handler) {
	for _, handler := range handlers {
		w.handlers[handler.Kind] = handler
	}
}

// Start begins to run jobs and sweeps in the background.
func (w *Worker) Start() error {
	for name, concurrency := range concurrencyByQueue {
		server := asynq.NewServerFromRedisClient(w.options.Redis, asynq.Config{
			Concurrency:              concurrency,
			Queues:                   map[string]int{w.options.Queue.QualifyName(name): 1},
			TaskCheckInterval:        taskCheckInterval,
			DelayedTaskCheckInterval: time.Second,
			ShutdownTimeout:          w.options.ShutdownTimeout,
			Logger:                   asynqLogger{w.options.Logger},
			LogLevel:                 asynq.WarnLevel,
		})
		if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
			return fmt.Errorf("start the workers of queue %s: %w", name, err)
		}
		w.servers = append(w.servers, server)
	}

	ctx, cancel := context.WithCancel(context.Background())
	w.stopSweeps = cancel
	w.running.Go(func() { w.runSweepsPeriodically(ctx) })
	return nil
}

// Stop waits for running jobs. One that outlasts ShutdownTimeout is interrupted and stays pending.
func (w *Worker) Stop() {
	w.stopSweeps()
	var shutdowns sync.WaitGroup
	for _, server := range w.servers {
		shutdowns.Go(server.Shutdown)
	}
	shutdowns.Wait()
	w.running.Wait()
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
