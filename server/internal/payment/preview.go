package payment

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
	"chalkline/server/internal/validation"
)

var (
	minBaseAmount = decimal.NewFromInt(1)
	maxBaseAmount = decimal.NewFromInt(950_000)
	minDepositPct = decimal.NewFromInt(10)
	maxDepositPct = decimal.NewFromInt(100)
	// maxInputAmount bounds an amount before any arithmetic is done with it.
	maxInputAmount = decimal.New(1, 12)
)

// PreviewInput holds the contractor's choices for a request.
type PreviewInput struct {
	EstimateID  uuid.UUID
	AmountKind  model.AmountKind
	DepositPct  *decimal.Decimal
	FixedAmount *decimal.Decimal
	Methods     []model.PaymentMethod
	// FeePayer is nil to follow the fee policy.
	FeePayer *model.FeePayer
}

// Preview holds the amounts that a request would have.
type Preview struct {
	// FeeBreakdown is the first of FeeBreakdowns.
	model.FeeBreakdown
	BaseAmount decimal.Decimal
	// RemainingAmount is what was unrequested before this request.
	RemainingAmount decimal.Decimal
	FeeBreakdowns   []model.FeeBreakdown
}

// billableEstimate is what a request needs to know of an estimate, its business and its client.
type billableEstimate struct {
	model.Estimate
	model.FeeRates
	FeePolicy   model.FeePayer
	PayoutReady bool
	ClientName  string
	ClientEmail *string
	// CommittedAmount is the sum of the base amounts that count toward the total.
	CommittedAmount decimal.Decimal
}

const billableEstimateQuery = `
	SELECT e.id, e.business_id, e.number, e.version, e.title, e.status, e.total, e.proposal_url, e.fee_disclosed,
		b.fee_payer AS fee_policy, b.payout_ready, b.card_fee_pct, b.card_fee_fixed, b.bank_fee_pct, b.bank_fee_cap,
		c.name AS client_name, c.email AS client_email,
		(SELECT COALESCE(SUM(r.base_amount), 0) FROM payment_requests r
			WHERE r.estimate_id = e.id AND r.business_id = e.business_id
				AND r.status IN ('requested', 'processing', 'paid')) AS committed_amount
	FROM estimates e JOIN businesses b ON b.id = e.business_id JOIN clients c ON c.id = e.client_id
	WHERE e.business_id = ? AND e.id = ?`

func findBillableEstimate(query *gorm.DB, businessID, estimateID uuid.UUID) (*billableEstimate, error) {
	var estimate billableEstimate
	result := query.Raw(billableEstimateQuery, businessID, estimateID).Scan(&estimate)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, apperror.New(apperror.NotFound, "estimate %s does not exist", estimateID)
	}
	return &estimate, nil
}

// PreviewRequest returns the amounts that CreateRequest would store, and changes nothing.
func (s *Service) PreviewRequest(ctx context.Context, actor model.Actor, input PreviewInput) (*Preview, error) {
	estimate, err := findBillableEstimate(s.db.Query(ctx), actor.BusinessID, input.EstimateID)
	if err != nil {
		return nil, err
	}
	return s.calculatePreview(actor, estimate, input)
}

func (s *Service) calculatePreview(actor model.Actor, estimate *billableEstimate, input PreviewInput) (*Preview, error) {
	if estimate.Status != model.EstimateAccepted {
		return nil, apperror.New(apperror.EstimateNotAccepted, "estimate %s is %s, not accepted", estimate.ID, estimate.Status)
	}
	if err := s.checkPayoutReady(estimate.PayoutReady); err != nil {
		return nil, err
	}
	feePayer := estimate.FeePolicy
	if input.FeePayer != nil && *input.FeePayer != feePayer {
		if !actor.IsOwner() {
			return nil, apperror.New(apperror.OwnerOnly,
				"feePayer %q differs from the fee policy %q, which only the owner may override", *input.FeePayer, feePayer)
		}
		feePayer = *input.FeePayer
	}

	// Money that arrives for a closed request can take the committed amount past the total.
	remainingAmount := decimal.Max(estimate.Total.Sub(estimate.CommittedAmount), decimal.Zero)
	baseAmount, err := calculateBaseAmount(input, estimate.Total, remainingAmount)
	if err != nil {
		return nil, err
	}
	if err := checkBaseAmount(baseAmount, remainingAmount); err != nil {
		return nil, err
	}

	breakdowns := calculateFeeBreakdowns(baseAmount, input.Methods, feePayer, estimate.FeeRates)
	if len(breakdowns) == 0 {
		return nil, apperror.NewFieldError("methods", apperror.RuleRequired, "methods %v has neither card nor bank_debit", input.Methods)
	}
	return &Preview{FeeBreakdown: breakdowns[0], BaseAmount: baseAmount, RemainingAmount: remainingAmount, FeeBreakdowns: breakdowns}, nil
}

func calculateBaseAmount(input PreviewInput, total, remainingAmount decimal.Decimal) (decimal.Decimal, error) {
	switch input.AmountKind {
	case model.AmountDeposit:
		if err := checkRequiredDecimal("depositPct", input.DepositPct, minDepositPct, maxDepositPct); err != nil {
			return decimal.Zero, err
		}
		return money.Round2(money.ApplyPercent(total, *input.DepositPct)), nil
	case model.AmountFixed:
		if err := checkRequiredDecimal("fixedAmount", input.FixedAmount, decimal.Zero, maxInputAmount); err != nil {
			return decimal.Zero, err
		}
		return *input.FixedAmount, nil
	default:
		return remainingAmount, nil
	}
}

func checkRequiredDecimal(field string, value *decimal.Decimal, minimum, maximum decimal.Decimal) error {
	if value == nil {
		return apperror.NewFieldError(field, apperror.RuleRequired, "%s is required for this amountKind", field)
	}
	return validation.CheckDecimal(field, *value, minimum, maximum, 2)
}

func checkBaseAmount(baseAmount, remainingAmount decimal.Decimal) error {
	switch {
	case remainingAmount.IsZero():
		return apperror.New(apperror.AmountExceedsRemaining, "remainingAmount is 0: the whole total is requested or paid")
	case baseAmount.GreaterThan(remainingAmount):
		return apperror.New(apperror.AmountExceedsRemaining, "baseAmount %s is more than remainingAmount %s", baseAmount, remainingAmount)
	case baseAmount.LessThan(minBaseAmount):
		return apperror.New(apperror.AmountBelowMinimum, "baseAmount %s is less than %s", baseAmount, minBaseAmount)
	case baseAmount.GreaterThan(maxBaseAmount):
		return apperror.New(apperror.AmountAboveMaximum, "baseAmount %s is more than %s", baseAmount, maxBaseAmount)
	}
	return nil
}
