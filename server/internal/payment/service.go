// Package payment previews fees, requests payments and records what the processor confirms.
package payment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/queue"
)

const (
	// WebhookPath is where the processor delivers events.
	WebhookPath = "/webhooks/payments"
	// OnboardingReturnPath is the page that the processor opens after payout onboarding.
	OnboardingReturnPath = "/payouts/return"
	// ConfirmingParameter marks the visit to a request's link that follows a submitted payment.
	ConfirmingParameter = "confirming"

	processorTimeout = 15 * time.Second
	// maxConflictAttempts bounds the retries of a compare-and-set that another writer won.
	maxConflictAttempts = 5
)

// errConflict rolls back a transaction whose record changed after it was read.
var errConflict = errors.New("the payment request changed concurrently")

// Service is the entry point of the package.
type Service struct {
	db        *database.DB
	queue     *queue.Queue
	outbox    *mail.Outbox
	processor Processor
	publicURL string
}

// NewService returns a Service. A nil processor turns payments off.
func NewService(db *database.DB, jobQueue *queue.Queue, outbox *mail.Outbox, processor Processor, publicURL string) *Service {
	return &Service{db: db, queue: jobQueue, outbox: outbox, processor: processor, publicURL: publicURL}
}

// GetCheckoutOrigin returns the origin of the processor's checkouts, or "" with payments off.
func (s *Service) GetCheckoutOrigin() string {
	if s.processor == nil {
		return ""
	}
	return s.processor.CheckoutOrigin()
}

func (s *Service) checkPaymentsEnabled() error {
	if s.processor == nil {
		return apperror.New(apperror.PaymentsDisabled, "this server has no payment processor")
	}
	return nil
}

// callProcessor runs a Processor method with a timeout, and reports its failure as
// processor_unavailable. The cause is for the log only.
func callProcessor[Argument, Result any](
	ctx context.Context, s *Service, method func(Processor, context.Context, Argument) (Result, error), argument Argument,
) (result Result, err error) {
	if err := s.checkPaymentsEnabled(); err != nil {
		return result, err
	}
	ctx, cancel := context.WithTimeout(ctx, processorTimeout)
	defer cancel()
	if result, err = method(s.processor, ctx, argument); err != nil {
		refusal := apperror.New(apperror.ProcessorUnavailable, "the payment processor did not complete the call")
		return result, fmt.Errorf("%w: %w", refusal, err)
	}
	return result, nil
}

// retryOnConflict repeats attempt while it returns errConflict.
func retryOnConflict(attempt func() error) error {
	for range maxConflictAttempts {
		if err := attempt(); !errors.Is(err, errConflict) {
			return err
		}
	}
	return apperror.New(apperror.PaymentInProgress, "%s in each of %d attempts", errConflict, maxConflictAttempts)
}
