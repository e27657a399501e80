package payment

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// errAlreadyCreated rolls back the transaction of a repeated CreateRequest.
var errAlreadyCreated = errors.New("the payment request already exists")

// RequestInput is a PreviewInput with the amounts that the contractor saw.
type RequestInput struct {
	PreviewInput
	ID                      uuid.UUID
	ExpectedClientCharge    decimal.Decimal
	ExpectedRemainingAmount decimal.Decimal
	// ExpectedNetPayout is not compared if it is nil.
	ExpectedNetPayout *decimal.Decimal
}

// CreateRequest stores a request, and e-mails its link if the client has an address. The
// same input.ID again returns the stored request and changes nothing.
func (s *Service) CreateRequest(ctx context.Context, actor model.Actor, input RequestInput) (*model.PaymentRequest, error) {
	var request *model.PaymentRequest
	err := s.db.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) (err error) {
		request, err = database.FindRecord[model.PaymentRequest](tx.DB, actor.BusinessID, input.ID)
		if err == nil {
			return errAlreadyCreated
		}
		if !apperror.HasCode(err, apperror.NotFound) {
			return err
		}
		request, err = s.insertRequest(tx, actor, input)
		return err
	})
	if database.IsUniqueViolation(err) {
		return nil, apperror.New(apperror.NotFound, "id %s is not a payment request of this business", input.ID)
	}
	if err != nil && !errors.Is(err, errAlreadyCreated) {
		return nil, err
	}
	return request, nil
}

func (s *Service) insertRequest(tx *database.Tx, actor model.Actor, input RequestInput) (*model.PaymentRequest, error) {
	estimate, err := findBillableEstimate(tx.DB, actor.BusinessID, input.EstimateID)
	if err != nil {
		return nil, err
	}
	preview, err := s.calculatePreview(actor, estimate, input.PreviewInput)
	if err != nil {
		return nil, err
	}
	if err := checkPreviewUnchanged(input, preview); err != nil {
		return nil, err
	}
	if preview.FeePayer == model.FeePayerClient && !estimate.FeeDisclosed && !actor.IsOwner() {
		return nil, apperror.New(apperror.FeeNotDisclosed,
			"the proposal of estimate %s mentions no credit card fee, so only the owner may pass one on", estimate.ID)
	}

	request := buildRequest(tx, estimate, input, preview)
	if err := tx.InsertRecord(request); err != nil {
		return nil, err
	}
	event := model.TimelineEvent{Kind: model.EventPaymentRequested, DeliveryChannel: &request.DeliveryChannel, Detail: estimate.ClientEmail}
	if err := addTimelineEvent(tx, request, event); err != nil {
		return nil, err
	}
	if estimate.ClientEmail == nil {
		return request, nil
	}
	return request, s.outbox.EnqueueWithinLimit(tx, composeRequestMessage(tx.Business, estimate, request, actor.Email))
}

func checkPreviewUnchanged(input RequestInput, preview *Preview) error {
	checkAmount := func(field string, expected, actual decimal.Decimal) error {
		if err := checkRequiredDecimal(field, &expected, decimal.Zero, maxInputAmount); err != nil {
			return err
		}
		if !expected.Equal(actual) {
			return apperror.New(apperror.PreviewChanged, "%s is %s, but the amount is now %s", field, expected, actual)
		}
		return nil
	}
	if err := checkAmount("expectedClientCharge", input.ExpectedClientCharge, preview.ClientCharge); err != nil {
		return err
	}
	if input.ExpectedNetPayout != nil {
		if err := checkAmount("expectedNetPayout", *input.ExpectedNetPayout, preview.NetPayout); err != nil {
			return err
		}
	}
	return checkAmount("expectedRemainingAmount", input.ExpectedRemainingAmount, preview.RemainingAmount)
}

func buildRequest(tx *database.Tx, estimate *billableEstimate, input RequestInput, preview *Preview) *model.PaymentRequest {
	request := &model.PaymentRequest{
		ID:              input.ID,
		BusinessID:      estimate.BusinessID,
		EstimateID:      estimate.ID,
		EstimateVersion: estimate.Version,
		AmountKind:      input.AmountKind,
		IsBalance:       input.AmountKind == model.AmountFull && preview.BaseAmount.LessThan(estimate.Total),
		BaseAmount:      preview.BaseAmount,
		FeePayer:        preview.FeePayer,
		FeeAmount:       preview.FeeAmount,
		ClientCharge:    preview.ClientCharge,
		NetPayout:       preview.NetPayout,
		FeeRates:        estimate.FeeRates,
		FeeBreakdowns:   preview.FeeBreakdowns,
		Methods:         input.Methods,
		Status:          model.PaymentRequested,
		DeliveryChannel: model.DeliveryEmail,
		LinkURL:         *estimate.ProposalURL + "/payments/" + input.ID.String(),
		CreatedAt:       tx.Now,
	}
	if input.AmountKind == model.AmountDeposit {
		request.DepositPct = input.DepositPct
	}
	if estimate.ClientEmail == nil {
		request.DeliveryChannel = model.DeliverySMS
	}
	return request
}

// ListProposalRequests returns the requests made on one sent version, oldest first, with
// only the fields that their client may see.
func (s *Service) ListProposalRequests(ctx context.Context, proposal *model.Proposal) ([]*model.PaymentRequest, error) {
	var requests []*model.PaymentRequest
	err := s.db.Query(ctx).
		Select("id, amount_kind, is_balance, base_amount, client_charge, methods, status, provider_ref, "+
			"paid_method, paid_at, refunded_amount, failure_reason").
		Where("business_id = ? AND estimate_id = ? AND estimate_version = ?", proposal.BusinessID, proposal.EstimateID, proposal.Version).
		Order("created_at, sync_sequence").Find(&requests).Error
	return requests, err
}

// addTimelineEvent records event for request, unless its estimate has been deleted.
func addTimelineEvent(tx *database.Tx, request *model.PaymentRequest, event model.TimelineEvent) error {
	if request.EstimateDeleted {
		return nil
	}
	event.PaymentRequestID = &request.ID
	estimate := &model.Estimate{ID: request.EstimateID, BusinessID: request.BusinessID, Version: request.EstimateVersion}
	return tx.AddTimelineEvent(estimate, event)
}
