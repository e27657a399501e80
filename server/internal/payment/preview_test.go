package payment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func TestPreviewHasOneBreakdownPerFundingMethod(t *testing.T) {
	f := newFixture(t, "1000")

	response := f.previewPayment().RequireStatus(http.StatusOK)

	assert.JSONEq(t, `{
		"baseAmount": 1000, "feePayer": "client", "feeAmount": 30.18, "clientCharge": 1030.18, "netPayout": 1000,
		"remainingAmount": 1000,
		"feeBreakdowns": [
			{"method": "credit_card", "feePayer": "client", "feeAmount": 30.18, "clientCharge": 1030.18, "netPayout": 1000},
			{"method": "debit_card", "feePayer": "contractor", "feeAmount": 29.3, "clientCharge": 1000, "netPayout": 970.7},
			{"method": "bank_debit", "feePayer": "contractor", "feeAmount": 5, "clientCharge": 1000, "netPayout": 995}
		]}`, string(response.Body))
}

func TestPreviewRunsAtMostFourStatements(t *testing.T) {
	f := newFixture(t, "1000")

	assert.LessOrEqual(t, f.previewPayment().RequireStatus(http.StatusOK).GetStatementCount(), 4)
}

func TestPreviewRefusesInvalidField(t *testing.T) {
	f := newFixture(t, "1000")

	for name, testCase := range map[string]struct {
		body     testkit.JSON
		expected map[string]apperror.Rule
	}{
		"deposit below 10%":    {buildDeposit(9.99), map[string]apperror.Rule{"depositPct": apperror.RuleTooSmall}},
		"deposit above 100%":   {buildDeposit(100.01), map[string]apperror.Rule{"depositPct": apperror.RuleTooLarge}},
		"missing depositPct":   {testkit.JSON{"amountKind": "deposit"}, map[string]apperror.Rule{"depositPct": apperror.RuleRequired}},
		"missing fixedAmount":  {testkit.JSON{"amountKind": "fixed"}, map[string]apperror.Rule{"fixedAmount": apperror.RuleRequired}},
		"negative amount":      {buildFixedAmount(-5), map[string]apperror.Rule{"fixedAmount": apperror.RuleTooSmall}},
		"fraction of one cent": {buildFixedAmount(10.005), map[string]apperror.Rule{"fixedAmount": apperror.RuleTooPrecise}},
		"amount of 301 digits": {buildFixedAmount(1e300), map[string]apperror.Rule{"fixedAmount": apperror.RuleTooLarge}},
	} {
		assert.Equal(t, testCase.expected, f.previewPayment(testCase.body).RequireError(apperror.ValidationFailed).Fields, name)
	}
}

func TestPreviewRefusesEmptyMethods(t *testing.T) {
	f := newFixture(t, "1000")

	refusal := f.previewPayment(testkit.JSON{"methods": []string{}}).RequireError(apperror.ValidationFailed)

	assert.Contains(t, refusal.Fields, "methods")
}

func TestBaseAmountIsAtLeastOneDollar(t *testing.T) {
	f := newFixture(t, "1000")

	f.previewPayment(buildFixedAmount(1)).RequireStatus(http.StatusOK)
	f.previewPayment(buildFixedAmount(0.99)).RequireError(apperror.AmountBelowMinimum)
}

func TestBaseAmountIsAtMost950000(t *testing.T) {
	f := newFixture(t, "2000000")

	f.previewPayment(buildFixedAmount(950_000)).RequireStatus(http.StatusOK)
	f.previewPayment(buildFixedAmount(950_000.01)).RequireError(apperror.AmountAboveMaximum)
}

func TestBaseAmountIsAtMostWhatRemains(t *testing.T) {
	f := newFixture(t, "1000")
	f.requestPayment(buildDeposit(60))

	f.previewPayment(buildFixedAmount(400)).RequireStatus(http.StatusOK)
	f.previewPayment(buildFixedAmount(400.01)).RequireError(apperror.AmountExceedsRemaining)
}

func TestPreviewNeedsAcceptedEstimate(t *testing.T) {
	f := newFixture(t, "1000")

	f.owner.PreviewPayment(f.owner.CreateSentEstimate("1000").ID).RequireError(apperror.EstimateNotAccepted)
}

func TestMemberCannotOverrideFeePolicy(t *testing.T) {
	f := newFixture(t, "1000")
	body := f.owner.BuildRequestBody(f.estimate.ID, testkit.JSON{"feePayer": "contractor"})

	f.CreateMember(f.owner).Post("/payment-requests", body).RequireError(apperror.OwnerOnly)

	assert.Zero(t, testkit.CountRecords[model.PaymentRequest](f.Kit))
}

func TestMemberRequestsUnderFeePolicy(t *testing.T) {
	f := newFixture(t, "1000")

	request := f.CreateMember(f.owner).RequestPayment(f.estimate.ID, testkit.JSON{"feePayer": "client"})

	assertFigures(t, request, "1030.18", "30.18", "1000.00")
}

func TestOwnerOverridesFeePolicyOnOneRequest(t *testing.T) {
	f := newFixture(t, "1000")

	request := f.requestPayment(testkit.JSON{"feePayer": "contractor"})

	assertFigures(t, request, "1000.00", "29.30", "970.70")
	assert.Equal(t, model.FeePayerClient, testkit.Reload[model.Business](f.Kit, f.owner.BusinessID).FeePayer)
}
