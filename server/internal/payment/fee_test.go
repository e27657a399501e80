package payment_test

import (
	"encoding/json"
	"flag"
	"os"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

type feeVector struct {
	model.FeeRates
	Name       string
	FeePayer   model.FeePayer
	BaseAmount decimal.Decimal
	Expected   model.FeeBreakdown
}

func runFeeVectors(t *testing.T, filename string, method model.FundingMethod) {
	t.Helper()
	content, err := os.ReadFile("../../../testdata/" + filename)
	require.NoError(t, err)
	var vectors []feeVector
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			actual := payment.CalculateFee(vector.BaseAmount, method, vector.FeePayer, vector.FeeRates)

			assert.Equal(t, vector.Expected.FeeAmount.String(), actual.FeeAmount.String())
			assert.Equal(t, vector.Expected.ClientCharge.String(), actual.ClientCharge.String())
			assert.Equal(t, vector.Expected.NetPayout.String(), actual.NetPayout.String())
		})
	}
}

func TestCardFeeVectors(t *testing.T) {
	runFeeVectors(t, "card_fees.json", model.FundingCreditCard)
}

func TestBankFeeVectors(t *testing.T) {
	runFeeVectors(t, "bank_fees.json", model.FundingBankDebit)
}

// checkFeeProperty runs property on every kind of base amount, at card rates up to 4% + 0.50.
func checkFeeProperty(t *testing.T, property func(*rapid.T, decimal.Decimal, model.FeeRates)) {
	t.Helper()
	require.NoError(t, flag.Set("rapid.seed", "20270110"))
	require.NoError(t, flag.Set("rapid.checks", "2000"))

	rapid.Check(t, func(t *rapid.T) {
		drawHundredths := func(label string, minimum, maximum int64) decimal.Decimal {
			return decimal.New(rapid.Int64Range(minimum, maximum).Draw(t, label), -2)
		}
		property(t, drawHundredths("baseAmount", 100, 95_000_000), model.FeeRates{
			CardFeePct:   drawHundredths("cardFeePct", 0, 400),
			CardFeeFixed: drawHundredths("cardFeeFixed", 0, 50),
			BankFeePct:   drawHundredths("bankFeePct", 0, 400),
			BankFeeCap:   drawHundredths("bankFeeCap", 0, 1000),
		})
	})
}

func TestChargeMinusFeeIsNetPayout(t *testing.T) {
	methods := rapid.SampledFrom([]model.FundingMethod{model.FundingCreditCard, model.FundingDebitCard, model.FundingBankDebit})
	feePayers := rapid.SampledFrom([]model.FeePayer{model.FeePayerContractor, model.FeePayerClient})

	checkFeeProperty(t, func(t *rapid.T, baseAmount decimal.Decimal, rates model.FeeRates) {
		fee := payment.CalculateFee(baseAmount, methods.Draw(t, "method"), feePayers.Draw(t, "feePayer"), rates)

		require.Equal(t, fee.NetPayout.String(), fee.ClientCharge.Sub(fee.FeeAmount).String())
	})
}

func TestNetPayoutIsBaseWhenClientCoversCreditCardFee(t *testing.T) {
	checkFeeProperty(t, func(t *rapid.T, baseAmount decimal.Decimal, rates model.FeeRates) {
		fee := payment.CalculateFee(baseAmount, model.FundingCreditCard, model.FeePayerClient, rates)

		require.Equal(t, baseAmount.String(), fee.NetPayout.String())
	})
}

func TestPassedOnFeeIsWhatProcessorTakesFromCharge(t *testing.T) {
	checkFeeProperty(t, func(t *rapid.T, baseAmount decimal.Decimal, rates model.FeeRates) {
		fee := payment.CalculateFee(baseAmount, model.FundingCreditCard, model.FeePayerClient, rates)
		processorFee := fee.ClientCharge.Mul(rates.CardFeePct).Shift(-2).Add(rates.CardFeeFixed).Round(2)

		require.Equal(t, processorFee.String(), fee.FeeAmount.String())
	})
}

func TestDebitFeesAreNeverPassedOn(t *testing.T) {
	methods := rapid.SampledFrom([]model.FundingMethod{model.FundingDebitCard, model.FundingBankDebit})

	checkFeeProperty(t, func(t *rapid.T, baseAmount decimal.Decimal, rates model.FeeRates) {
		fee := payment.CalculateFee(baseAmount, methods.Draw(t, "method"), model.FeePayerClient, rates)

		require.Equal(t, baseAmount.String(), fee.ClientCharge.String())
		require.Equal(t, model.FeePayerContractor, fee.FeePayer)
	})
}
