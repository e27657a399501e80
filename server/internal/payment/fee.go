package payment

import (
	"slices"

	"github.com/shopspring/decimal"

	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

// CalculateFee returns the amounts of a payment of baseAmount by one funding method.
// feePayer applies to credit cards only: the contractor covers debit card and bank debit fees.
func CalculateFee(
	baseAmount decimal.Decimal, method model.FundingMethod, feePayer model.FeePayer, rates model.FeeRates,
) model.FeeBreakdown {
	breakdown := model.FeeBreakdown{Method: method, FeePayer: model.FeePayerContractor, ClientCharge: baseAmount}
	cardRate := rates.CardFeePct.Shift(-2)

	switch {
	case method == model.FundingBankDebit:
		breakdown.FeeAmount = decimal.Min(money.Round2(money.ApplyPercent(baseAmount, rates.BankFeePct)), rates.BankFeeCap)
	case method == model.FundingCreditCard && feePayer == model.FeePayerClient:
		// The processor applies its rate to the whole charge, the fee included.
		breakdown.FeePayer = model.FeePayerClient
		breakdown.ClientCharge = baseAmount.Add(rates.CardFeeFixed).DivRound(decimal.NewFromInt(1).Sub(cardRate), 2)
		breakdown.FeeAmount = breakdown.ClientCharge.Sub(baseAmount)
	default:
		breakdown.FeeAmount = money.Round2(baseAmount.Mul(cardRate).Add(rates.CardFeeFixed))
	}

	breakdown.NetPayout = breakdown.ClientCharge.Sub(breakdown.FeeAmount)
	return breakdown
}

// calculateFeeBreakdowns returns one breakdown per funding method that methods allows. The first
// holds a request's own figures: the credit card's, or the bank's if card is not allowed.
func calculateFeeBreakdowns(
	baseAmount decimal.Decimal, methods []model.PaymentMethod, feePayer model.FeePayer, rates model.FeeRates,
) []model.FeeBreakdown {
	var breakdowns []model.FeeBreakdown
	if slices.Contains(methods, model.MethodCard) {
		breakdowns = append(breakdowns,
			CalculateFee(baseAmount, model.FundingCreditCard, feePayer, rates),
			CalculateFee(baseAmount, model.FundingDebitCard, feePayer, rates))
	}
	if slices.Contains(methods, model.MethodBankDebit) {
		breakdowns = append(breakdowns, CalculateFee(baseAmount, model.FundingBankDebit, feePayer, rates))
	}
	return breakdowns
}
