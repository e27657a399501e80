package payment

import (
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/business"
	"chalkline/server/internal/database"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
)

// enqueueEventMail tells the client and the owner of a confirmed payment event. This mail is
// outside the business's hourly limit, which must never stop a payment from being recorded.
func (s *Service) enqueueEventMail(tx *database.Tx, checkout *model.Checkout, request *model.PaymentRequest, event model.TimelineEvent) error {
	if event.Kind == model.EventPaymentProcessing {
		return nil
	}
	owner, err := business.FindOwner(tx.DB, request.BusinessID)
	if err != nil {
		return err
	}
	clientName, clientEmail, err := findPayer(tx, request)
	if err != nil {
		return err
	}

	var clientMessage, ownerMessage mail.Message
	switch event.Kind {
	case model.EventPaymentPaid:
		clientMessage = composeReceiptMessage(tx.Business, checkout, request)
		ownerMessage = composePayoutMessage(clientName, checkout, request)
	case model.EventPaymentFailed:
		clientMessage = composeClientFailureMessage(tx.Business, checkout, request)
		ownerMessage = composeOwnerFailureMessage(clientName, checkout, request)
	default:
		clientMessage = composeClientRefundMessage(tx.Business, checkout, request, *event.Amount)
		ownerMessage = composeOwnerRefundMessage(clientName, checkout, *event.Amount)
	}

	ownerMessage.To, ownerMessage.ReplyTo, ownerMessage.Brand = owner.Email, clientEmail, mail.AppBrand
	if err := s.outbox.Enqueue(tx, ownerMessage); err != nil || clientEmail == "" {
		return err
	}
	clientMessage.To, clientMessage.ReplyTo, clientMessage.Brand = clientEmail, owner.Email, mail.NewBrand(tx.Business)
	return s.outbox.Enqueue(tx, clientMessage)
}

// findPayer returns the name and address of the request's client. The address is "" if there
// is none, or if the estimate was deleted or revised, since its client may have changed.
func findPayer(tx *database.Tx, request *model.PaymentRequest) (name, email string, err error) {
	estimate, err := findBillableEstimate(tx.DB, request.BusinessID, request.EstimateID)
	switch {
	case apperror.HasCode(err, apperror.NotFound), err == nil && estimate.Version != request.EstimateVersion:
		return "A client", "", nil
	case err != nil:
		return "", "", err
	case estimate.ClientEmail == nil:
		return estimate.ClientName, "", nil
	default:
		return estimate.ClientName, *estimate.ClientEmail, nil
	}
}
