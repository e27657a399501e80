package queue

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/internal/database"
)

// Kind describes one type of job. Payload is stored as JSON, so it must stay readable by
// later releases.
type Kind[Payload any] struct {
	Name        string
	Queue       Name
	MaxAttempts int
	// Timeout bounds one attempt.
	Timeout time.Duration
}

// Enqueue stores a job in tx and dispatches it after the commit.
func (k Kind[Payload]) Enqueue(q *Queue, tx *database.Tx, payload Payload) error {
	job, err := k.newJob(uuid.New(), tx.Now, payload)
	if err != nil {
		return err
	}
	tx.AfterCommit(func(ctx context.Context) {
		if err := q.Dispatch(ctx, job, 0); err != nil {
			q.logger.WarnContext(ctx, "job is left to the sweep", "error", err)
		}
	})
	return tx.Create(job).Error
}

// Schedule stores a job that the first sweep after runAt dispatches.
func (k Kind[Payload]) Schedule(query *gorm.DB, id uuid.UUID, runAt time.Time, payload Payload) error {
	job, err := k.newJob(id, runAt, payload)
	if err != nil {
		return err
	}
	return query.Create(job).Error
}

// Cancel deletes a scheduled job. It fails if a worker has claimed or finished the job.
func (k Kind[Payload]) Cancel(tx *database.Tx, id uuid.UUID) error {
	result := tx.Where("id = ? AND attempt_count = 0", id).Delete(&Job{})
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("cancel %s job %s: it has already started", k.Name, id)
	}
	return result.Error
}

func (k Kind[Payload]) newJob(id uuid.UUID, runAt time.Time, payload Payload) (*Job, error) {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode the payload of a %s job: %w", k.Name, err)
	}
	return &Job{ID: id, Kind: k.Name, Queue: k.Queue, Payload: encoded, RunAt: runAt}, nil
}

// Handler runs the jobs of one Kind.
type Handler struct {
	Kind        string
	MaxAttempts int
	Timeout     time.Duration
	Run         func(ctx context.Context, payload json.RawMessage) error
	OnFailure   func(ctx context.Context, payload json.RawMessage, cause error) error
}

// NewHandler returns the Handler of the kind. A job runs at least once, so run must be
// idempotent. onFailure, which may be nil, is called once the job is given up.
func (k Kind[Payload]) NewHandler(
	run func(ctx context.Context, payload Payload) error,
	onFailure func(ctx context.Context, payload Payload, cause error) error,
) Handler {
	return Handler{
		Kind:        k.Name,
		MaxAttempts: k.MaxAttempts,
		Timeout:     k.Timeout,
		Run: func(ctx context.Context, encoded json.RawMessage) error {
			var payload Payload
			if err := json.Unmarshal(encoded, &payload); err != nil {
				return Permanent(fmt.Errorf("decode payload: %w", err))
			}
			return run(ctx, payload)
		},
		OnFailure: func(ctx context.Context, encoded json.RawMessage, cause error) error {
			var payload Payload
			if onFailure != nil && json.Unmarshal(encoded, &payload) == nil {
				return onFailure(ctx, payload, cause)
			}
			return nil
		},
	}
}

type permanentError struct{ error }

func (e permanentError) Unwrap() error { return e.error }

// Permanent marks err as one that a retry cannot fix.
func Permanent(err error) error { return permanentError{err} }

// IsPermanent reports whether err wraps the result of Permanent.
func IsPermanent(err error) bool {
	return errors.As(err, &permanentError{})
}
