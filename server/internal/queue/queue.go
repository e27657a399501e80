// Package queue records background jobs. A job is a PostgreSQL row, written in the
// transaction of its cause; the asynq task carries only the row's id, so Redis is disposable.
package queue

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// Name identifies a queue. Each queue has its own workers, so slow jobs delay no other queue.
type Name string

// The queues.
const (
	Mail      Name = "mail"
	Events    Name = "events"
	Assistant Name = "assistant"
)

// Job is a stored unit of pending work. The worker deletes it when it has finished.
type Job struct {
	ID           uuid.UUID
	Kind         string
	Queue        Name
	Payload      json.RawMessage `gorm:"serializer:json"`
	AttemptCount int
	RunAt        time.Time
	// LeaseExpiresAt is in the future while a worker runs the job.
	LeaseExpiresAt *time.Time
}

// Queue hands stored jobs to asynq.
type Queue struct {
	client    *asynq.Client
	namespace string
	logger    *slog.Logger
}

// New returns a Queue whose asynq queue names start with namespace.
func New(redisClient redis.UniversalClient, namespace string, logger *slog.Logger) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), namespace: namespace, logger: logger}
}

// QualifyName returns the name of the queue in Redis.
func (q *Queue) QualifyName(name Name) string { return q.namespace + ":" + string(name) }

// Dispatch asks a worker to run the stored job after delay. Dispatching a job twice is harmless.
func (q *Queue) Dispatch(ctx context.Context, job *Job, delay time.Duration) error {
	task := asynq.NewTask(job.Kind, job.ID[:], asynq.Queue(q.QualifyName(job.Queue)), asynq.MaxRetry(0))
	if _, err := q.client.EnqueueContext(ctx, task, asynq.ProcessIn(delay)); err != nil {
		return fmt.Errorf("dispatch %s job %s: %w", job.Kind, job.ID, err)
	}
	return nil
}
