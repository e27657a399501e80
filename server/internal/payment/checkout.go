package payment

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// ErrNotPayable is returned by StartCheckout when the request is no longer `requested`, or the
// processor already holds a payment for it.
var ErrNotPayable = errors.New("the payment request cannot take another payment")

// CheckoutInput is the client's choice on the payment form.
type CheckoutInput struct {
	Business  *model.Business
	Proposal  *model.Proposal
	RequestID uuid.UUID
	Method    model.PaymentMethod
}

// StartCheckout returns the URL of the request's one open checkout, opening it if necessary.
func (s *Service) StartCheckout(ctx context.Context, input CheckoutInput) (checkoutURL string, err error) {
	err = retryOnConflict(func() error {
		checkoutURL, err = s.attemptCheckout(ctx, input)
		return err
	})
	return checkoutURL, err
}

func (s *Service) attemptCheckout(ctx context.Context, input CheckoutInput) (string, error) {
	request, err := database.FindRecord[model.PaymentRequest](s.db.Query(ctx), input.Business.ID, input.RequestID)
	if err != nil {
		return "", err
	}
	if request.Status != model.PaymentRequested {
		return "", ErrNotPayable
	}
	if !request.AllowsMethod(input.Method) {
		return "", apperror.NewFieldError("method", apperror.RuleInvalid, "method %q is not one of %v", input.Method, request.Methods)
	}
	if err := s.checkPayoutReady(input.Business.PayoutReady); err != nil {
		return "", err
	}

	if request.ProviderRef != "" {
		reusableURL, err := s.reuseOrExpireCheckout(ctx, request.ProviderRef, input.Method)
		if reusableURL != "" || err != nil {
			return reusableURL, err
		}
	}
	return s.openCheckout(ctx, input, request)
}

// reuseOrExpireCheckout returns the checkout's URL if it is open for method. It returns ""
// only once the processor has confirmed that the checkout expired unpaid.
func (s *Service) reuseOrExpireCheckout(ctx context.Context, checkoutRef string, method model.PaymentMethod) (string, error) {
	checkout, err := findCheckout(s.db.Query(ctx), checkoutRef)
	if err != nil {
		return "", err
	}
	if checkout.Method == method && checkout.State == model.CheckoutOpen {
		current, err := callProcessor(ctx, s, Processor.GetPayment, checkoutRef)
		if err != nil {
			return "", err
		}
		if current.State == model.CheckoutOpen {
			return checkout.URL, nil
		}
	}

	isExpired, err := s.expireCheckout(ctx, checkoutRef)
	if err == nil && !isExpired {
		return "", ErrNotPayable
	}
	return "", err
}

// openCheckout creates a checkout and makes it current, if request has not changed meanwhile.
func (s *Service) openCheckout(ctx context.Context, input CheckoutInput, request *model.PaymentRequest) (string, error) {
	content := input.Proposal.Content
	params := CheckoutParams{
		AccountRef:       *input.Business.PayoutAccountID,
		Method:           input.Method,
		Description:      fmt.Sprintf("%s for %s (proposal #%d)", request.GetLabel(), content.Title, content.Number),
		BaseAmount:       request.BaseAmount,
		CreditCardAmount: request.ClientCharge,
		SuccessURL:       request.LinkURL + "?" + ConfirmingParameter + "=1",
		CancelURL:        request.LinkURL,
	}
	hosted, err := callProcessor(ctx, s, Processor.CreateCheckout, params)
	if err != nil {
		return "", err
	}

	err = s.db.WriteBusiness(ctx, request.BusinessID, func(tx *database.Tx) error {
		if err := checkRequestUnchanged(tx, request); err != nil {
			return err
		}
		request.ProviderRef = hosted.Ref
		if err := tx.UpdateRecord(request, "provider_ref"); err != nil {
			return err
		}
		return tx.Create(&model.Checkout{
			ProviderRef:      hosted.Ref,
			BusinessID:       request.BusinessID,
			PaymentRequestID: request.ID,
			Method:           input.Method,
			Description:      params.Description,
			URL:              hosted.URL,
			State:            model.CheckoutOpen,
			CreatedAt:        tx.Now,
			NextCheckAt:      new(tx.Now.Add(minCheckInterval)),
		}).Error
	})
	if err != nil {
		// Nobody has seen this checkout's URL, so it cannot be paid even if it stays open.
		if _, expireErr := callProcessor(ctx, s, Processor.ExpireCheckout, hosted.Ref); expireErr != nil {
			slog.WarnContext(ctx, "unused checkout left to expire by itself", "error", expireErr)
		}
		return "", err
	}
	return hosted.URL, nil
}

// expireCheckout closes the checkout at the processor and reports whether it expired unpaid.
// If a payment got there first, it queues the job that records that payment.
func (s *Service) expireCheckout(ctx context.Context, checkoutRef string) (bool, error) {
	current, err := callProcessor(ctx, s, Processor.ExpireCheckout, checkoutRef)
	if err != nil {
		return false, err
	}
	if current.State != model.CheckoutExpired {
		return false, s.enqueueEvents(ctx, []Event{{Subject: SubjectCheckout, Ref: checkoutRef}})
	}
	return true, s.markCheckoutExpired(ctx, checkoutRef)
}

func (s *Service) markCheckoutExpired(ctx context.Context, checkoutRef string) error {
	return s.db.Query(ctx).Model(&model.Checkout{}).
		Where("provider_ref = ? AND state = ?", checkoutRef, model.CheckoutOpen).
		Update("state", model.CheckoutExpired).Error
}

// checkRequestUnchanged returns errConflict if request was written after it was read. Every
// write to a request stamps it with a new sync sequence.
func checkRequestUnchanged(tx *database.Tx, request *model.PaymentRequest) error {
	stored, err := database.FindRecord[model.PaymentRequest](tx.DB, request.BusinessID, request.ID)
	if err == nil && stored.SyncSequence != request.SyncSequence {
		return errConflict
	}
	return err
}

func findCheckout(query *gorm.DB, checkoutRef string) (*model.Checkout, error) {
	var checkout model.Checkout
	return &checkout, query.Where("provider_ref = ?", checkoutRef).Take(&checkout).Error
}
