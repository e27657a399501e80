package payment

import (
	"context"
	"errors"
	"net/http"
	"time"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/queue"
)

// The sweep reads a paid checkout rarely and not forever, so this job outlasts a long outage.
var eventJob = queue.Kind[Event]{Name: "payment.apply_event", Queue: queue.Events, MaxAttempts: 100, Timeout: time.Minute}

// ReceiveWebhook verifies a webhook and stores its events as jobs. After a nil result they
// will be applied; after an error the processor must deliver them again.
func (s *Service) ReceiveWebhook(ctx context.Context, header http.Header, body []byte) error {
	if err := s.checkPaymentsEnabled(); err != nil {
		return err
	}
	events, err := s.processor.ParseWebhook(header, body)
	if errors.Is(err, ErrInvalidSignature) {
		return apperror.New(apperror.InvalidSignature, "%s", ErrInvalidSignature)
	}
	if err != nil {
		return apperror.New(apperror.InvalidRequest, "%s", err)
	}
	return s.enqueueEvents(ctx, events)
}

func (s *Service) enqueueEvents(ctx context.Context, events []Event) error {
	return s.db.Write(ctx, func(tx *database.Tx) error {
		isQueued := map[Event]bool{}
		for _, event := range events {
			if isQueued[event] {
				continue
			}
			isQueued[event] = true
			if err := eventJob.Enqueue(s.queue, tx, event); err != nil {
				return err
			}
		}
		return nil
	})
}

// NewEventHandler returns the handler of the jobs that ReceiveWebhook and SweepCheckouts queue.
func (s *Service) NewEventHandler() queue.Handler {
	return eventJob.NewHandler(s.ApplyEvent, nil)
}

// ApplyEvent records the processor's current state of the event's subject. It is idempotent.
func (s *Service) ApplyEvent(ctx context.Context, event Event) error {
	if event.Subject == SubjectAccount {
		return s.reconcileAccount(ctx, event.Ref)
	}
	return retryOnConflict(func() error { return s.reconcileCheckout(ctx, event.Ref) })
}

func (s *Service) enqueueCheckoutEvent(tx *database.Tx, checkoutRef string) error {
	return eventJob.Enqueue(s.queue, tx, Event{Subject: SubjectCheckout, Ref: checkoutRef})
}
