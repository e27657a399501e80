package payment

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// reconcileCheckout reads the checkout's payment from the processor and records it. It returns
// errConflict, and records nothing, if the request has changed since before that read.
func (s *Service) reconcileCheckout(ctx context.Context, checkoutRef string) error {
	checkout, request, err := s.findCheckoutWithRequest(ctx, checkoutRef)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// The checkout was never handed to a client, or its business has been deleted.
		return nil
	}
	if err != nil {
		return err
	}

	readPayment := Processor.GetPayment
	if checkout.State == model.CheckoutOpen && checkoutRef != request.ProviderRef {
		readPayment = Processor.ExpireCheckout
	}
	current, err := callProcessor(ctx, s, readPayment, checkoutRef)
	switch {
	case err != nil:
		return err
	case current.State == model.CheckoutOpen || isRecorded(checkout, request, current):
		return nil
	case current.State == model.CheckoutExpired:
		return s.markCheckoutExpired(ctx, checkoutRef)
	}

	return s.db.WriteBusiness(ctx, request.BusinessID, func(tx *database.Tx) error {
		if err := checkRequestUnchanged(tx, request); err != nil {
			return err
		}
		return s.recordPayment(tx, checkout, request, current)
	})
}

func (s *Service) findCheckoutWithRequest(
	ctx context.Context, checkoutRef string,
) (checkout *model.Checkout, request *model.PaymentRequest, err error) {
	err = s.db.ReadSnapshot(ctx, func(snapshot *gorm.DB) error {
		if checkout, err = findCheckout(snapshot, checkoutRef); err != nil {
			return err
		}
		request, err = database.FindRecord[model.PaymentRequest](snapshot, checkout.BusinessID, checkout.PaymentRequestID)
		return err
	})
	return checkout, request, err
}

func isRecorded(checkout *model.Checkout, request *model.PaymentRequest, current Payment) bool {
	if current.State != model.CheckoutPaid || checkout.State != model.CheckoutPaid {
		return current.State == checkout.State
	}
	return current.ChargedAmount.Equal(request.ClientCharge) &&
		current.FeeAmount.Equal(request.FeeAmount) &&
		current.RefundedAmount.Equal(request.RefundedAmount)
}

// recordPayment stores a processing, paid or failed payment, with its timeline events and mail.
func (s *Service) recordPayment(tx *database.Tx, checkout *model.Checkout, request *model.PaymentRequest, current Payment) error {
	isCurrent := checkout.ProviderRef == request.ProviderRef
	isAwaited := isCurrent && checkout.State != model.CheckoutExpired
	checkout.State = current.State
	if current.State == model.CheckoutPaid {
		checkout.PaidAt = &current.PaidAt
	}
	checkout.NextCheckAt = calculateNextCheck(checkout, tx.Now)
	if current.State == model.CheckoutFailed && !isAwaited {
		return updateCheckout(tx, checkout)
	}

	if request.Status == model.PaymentCanceled || request.Status == model.PaymentFailed {
		checkout.IsLate = true
	}
	if !isCurrent {
		var err error
		if request, err = s.adoptCheckout(tx, checkout, request); err != nil {
			return err
		}
	}
	if err := updateCheckout(tx, checkout); err != nil {
		return err
	}

	previous := *request
	applyPayment(request, current, tx.Now)
	err := tx.UpdateRecord(request, "provider_ref", "status", "client_charge", "fee_amount", "net_payout",
		"paid_method", "paid_at", "refunded_amount", "failure_reason", "failed_at")
	if err != nil {
		return err
	}
	if previous.PaidAt != nil && request.PaidAt != nil && !previous.NetPayout.Equal(request.NetPayout) {
		if err := updateTimelinePayout(tx, request); err != nil {
			return err
		}
	}
	for _, event := range listTransitionEvents(&previous, request) {
		if err := addTimelineEvent(tx, request, event); err != nil {
			return err
		}
		if err := s.enqueueEventMail(tx, checkout, request, event); err != nil {
			return err
		}
	}
	return nil
}

// adoptCheckout returns the request that records money from a checkout that had been
// replaced: request itself if it has no payment, and otherwise a copy, so that neither
// payment hides the other.
func (s *Service) adoptCheckout(tx *database.Tx, checkout *model.Checkout, request *model.PaymentRequest) (*model.PaymentRequest, error) {
	if request.Status == model.PaymentRequested || request.Status == model.PaymentCanceled {
		// The job finds that the displaced checkout is no longer current, and expires it.
		displacedRef := request.ProviderRef
		request.ProviderRef = checkout.ProviderRef
		return request, s.enqueueCheckoutEvent(tx, displacedRef)
	}

	duplicate := *request
	duplicate.ID, duplicate.CreatedAt = uuid.New(), tx.Now
	duplicate.LinkURL = strings.Replace(request.LinkURL, request.ID.String(), duplicate.ID.String(), 1)
	duplicate.Status, duplicate.ProviderRef = model.PaymentRequested, checkout.ProviderRef
	resetPayment(&duplicate)
	checkout.PaymentRequestID, checkout.IsLate = duplicate.ID, true
	// The stamp fails the compare-and-set of a concurrent job for the same checkout.
	if err := tx.UpdateRecord(request); err != nil {
		return nil, err
	}
	return &duplicate, tx.InsertRecord(&duplicate)
}

func updateCheckout(tx *database.Tx, checkout *model.Checkout) error {
	return tx.Model(checkout).Select("state", "is_late", "payment_request_id", "paid_at", "next_check_at").Updates(checkout).Error
}

// updateTimelinePayout copies a revised net payout to the request's payment_paid event.
func updateTimelinePayout(tx *database.Tx, request *model.PaymentRequest) error {
	return tx.Model(&model.TimelineEvent{}).
		Where("estimate_id = ? AND payment_request_id = ? AND kind = ?", request.EstimateID, request.ID, model.EventPaymentPaid).
		Updates(map[string]any{"amount": request.NetPayout, "sync_sequence": tx.Sequence}).Error
}

// resetPayment returns the request's figures to those of its preview.
func resetPayment(request *model.PaymentRequest) {
	preview := request.FeeBreakdowns[0]
	request.ClientCharge, request.FeeAmount, request.NetPayout = preview.ClientCharge, preview.FeeAmount, preview.NetPayout
	request.PaidMethod, request.PaidAt, request.FailureReason, request.FailedAt = nil, nil, nil, nil
	request.RefundedAmount = decimal.Zero
}

func applyPayment(request *model.PaymentRequest, current Payment, now time.Time) {
	resetPayment(request)
	switch current.State {
	case model.CheckoutProcessing:
		request.Status = model.PaymentProcessing
	case model.CheckoutFailed:
		request.Status, request.FailureReason, request.FailedAt = model.PaymentFailed, &current.FailureReason, &now
	default:
		request.Status = model.PaymentPaid
		if current.RefundedAmount.GreaterThanOrEqual(current.ChargedAmount) {
			request.Status = model.PaymentRefunded
		}
		request.ClientCharge, request.FeeAmount = current.ChargedAmount, current.FeeAmount
		request.NetPayout = current.ChargedAmount.Sub(current.FeeAmount)
		request.PaidMethod, request.PaidAt = &current.Method, &current.PaidAt
		request.RefundedAmount = current.RefundedAmount
	}
}

// listTransitionEvents returns the timeline events that lead from previous to request. One
// read can skip a state: a payment that is already refunded yields both events.
func listTransitionEvents(previous, request *model.PaymentRequest) []model.TimelineEvent {
	switch request.Status {
	case model.PaymentProcessing:
		return []model.TimelineEvent{{Kind: model.EventPaymentProcessing}}
	case model.PaymentFailed:
		return []model.TimelineEvent{{Kind: model.EventPaymentFailed, Detail: request.FailureReason}}
	}

	var events []model.TimelineEvent
	if previous.PaidAt == nil {
		events = append(events, model.TimelineEvent{Kind: model.EventPaymentPaid, Amount: &request.NetPayout})
	}
	if refund := request.RefundedAmount.Sub(previous.RefundedAmount); refund.IsPositive() {
		kind := model.EventPaymentPartiallyRefunded
		if request.Status == model.PaymentRefunded {
			kind = model.EventPaymentRefunded
		}
		events = append(events, model.TimelineEvent{Kind: kind, Amount: &refund})
	}
	return events
}
