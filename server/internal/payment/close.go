package payment

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// Closing a request takes two steps, because no network call may hold the business's lock:
// its open checkout is expired at the processor, then a transaction cancels the request
// unless the client has opened another checkout in between.

// CancelRequest cancels a `requested` request. Canceling it again changes nothing.
func (s *Service) CancelRequest(ctx context.Context, businessID, id uuid.UUID) (request *model.PaymentRequest, err error) {
	err = retryOnConflict(func() error {
		request, err = database.FindRecord[model.PaymentRequest](s.db.Query(ctx), businessID, id)
		if err != nil || request.Status == model.PaymentCanceled {
			return err
		}
		return s.attemptCancellation(ctx, request)
	})
	if err != nil {
		return nil, err
	}
	return request, nil
}

func (s *Service) attemptCancellation(ctx context.Context, request *model.PaymentRequest) error {
	if request.Status != model.PaymentRequested {
		return apperror.New(apperror.PaymentNotCancelable, "payment request %s is %s, not requested", request.ID, request.Status)
	}
	if request.ProviderRef != "" {
		isExpired, err := s.expireCheckout(ctx, request.ProviderRef)
		if err != nil {
			return err
		}
		if !isExpired {
			return apperror.New(apperror.PaymentNotCancelable, "the processor holds a payment for payment request %s", request.ID)
		}
	}
	return s.db.WriteBusiness(ctx, request.BusinessID, func(tx *database.Tx) error {
		if err := checkRequestUnchanged(tx, request); err != nil {
			return err
		}
		return markRequestCanceled(tx, request)
	})
}

// ExpireOpenCheckouts is the first step of revising or deleting an estimate, before the
// transaction. It returns payment_in_progress if the processor holds an unrecorded payment.
func (s *Service) ExpireOpenCheckouts(ctx context.Context, businessID, estimateID uuid.UUID) error {
	return s.expireCheckouts(ctx, queryOpenEstimateCheckouts(s.db.Query(ctx), businessID, estimateID))
}

// CloseRequestsForRevision cancels the estimate's `requested` requests, or refuses the revision.
func CloseRequestsForRevision(tx *database.Tx, estimate *model.Estimate) error {
	return closeRequests(tx, estimate, model.PaymentPaid)
}

// CloseRequestsForDeletion cancels the estimate's `requested` requests, or refuses the deletion.
// The rows stay, so that money confirmed later can still be recorded.
func CloseRequestsForDeletion(tx *database.Tx, estimate *model.Estimate) error {
	if err := closeRequests(tx, estimate, model.PaymentPaid, model.PaymentRefunded); err != nil {
		return err
	}
	return tx.Model(&model.PaymentRequest{}).
		Where("business_id = ? AND estimate_id = ?", estimate.BusinessID, estimate.ID).
		Updates(map[string]any{"estimate_deleted": true, "sync_sequence": tx.Sequence}).Error
}

// PrepareBusinessDeletion is the first step of deleting a business, before the transaction.
func (s *Service) PrepareBusinessDeletion(ctx context.Context, businessID uuid.UUID) error {
	return s.expireCheckouts(ctx, queryCheckouts(s.db.Query(ctx), businessID, model.CheckoutOpen))
}

// CheckNoPaymentInProgress refuses the deletion of tx.Business while money may still arrive.
func CheckNoPaymentInProgress(tx *database.Tx) error {
	return checkNoCheckouts(queryCheckouts(tx.DB, tx.Business.ID, model.CheckoutOpen, model.CheckoutProcessing))
}

func closeRequests(tx *database.Tx, estimate *model.Estimate, blockingStatuses ...model.PaymentStatus) error {
	var requests []*model.PaymentRequest
	err := tx.Where("business_id = ? AND estimate_id = ?", estimate.BusinessID, estimate.ID).Order("created_at").Find(&requests).Error
	if err != nil || len(requests) == 0 {
		return err
	}
	for _, request := range requests {
		if slices.Contains(blockingStatuses, request.Status) {
			return apperror.New(apperror.EstimateHasPayment, "payment request %s is %s", request.ID, request.Status)
		}
		if request.Status == model.PaymentProcessing {
			return apperror.New(apperror.PaymentInProgress, "payment request %s is processing", request.ID)
		}
		if request.Status == model.PaymentRequested {
			if err := markRequestCanceled(tx, request); err != nil {
				return err
			}
		}
	}
	return checkNoCheckouts(queryOpenEstimateCheckouts(tx.DB, estimate.BusinessID, estimate.ID))
}

func markRequestCanceled(tx *database.Tx, request *model.PaymentRequest) error {
	request.Status = model.PaymentCanceled
	if err := tx.UpdateRecord(request, "status"); err != nil {
		return err
	}
	return addTimelineEvent(tx, request, model.TimelineEvent{Kind: model.EventPaymentCanceled})
}

func (s *Service) expireCheckouts(ctx context.Context, checkouts *gorm.DB) error {
	var checkoutRefs []string
	if err := checkouts.Pluck("provider_ref", &checkoutRefs).Error; err != nil {
		return err
	}
	for _, checkoutRef := range checkoutRefs {
		isExpired, err := s.expireCheckout(ctx, checkoutRef)
		if err != nil {
			return err
		}
		if !isExpired {
			return apperror.New(apperror.PaymentInProgress, "the processor holds a payment for checkout %s", checkoutRef)
		}
	}
	return nil
}

func checkNoCheckouts(checkouts *gorm.DB) error {
	var checkoutCount int64
	if err := checkouts.Count(&checkoutCount).Error; err != nil || checkoutCount == 0 {
		return err
	}
	return apperror.New(apperror.PaymentInProgress, "%d checkouts are open or processing", checkoutCount)
}

func queryCheckouts(query *gorm.DB, businessID uuid.UUID, states ...model.CheckoutState) *gorm.DB {
	return query.Model(&model.Checkout{}).Where("business_id = ? AND state IN ?", businessID, states)
}

func queryOpenEstimateCheckouts(query *gorm.DB, businessID, estimateID uuid.UUID) *gorm.DB {
	return queryCheckouts(query, businessID, model.CheckoutOpen).
		Where("payment_request_id IN (SELECT id FROM payment_requests WHERE estimate_id = ?)", estimateID)
}
