package payment_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func (f *fixture) setFeePolicy(feePayer model.FeePayer) {
	f.owner.Put("/business/fee-policy", testkit.JSON{"feePayer": feePayer}).RequireStatus(http.StatusOK)
}

func TestRequestWithoutCardHasBankFigures(t *testing.T) {
	f := newFixture(t, "1000")

	request := f.requestPayment(testkit.JSON{"methods": []string{"bank_debit"}})

	assertFigures(t, request, "1000.00", "5.00", "995.00")
	assert.Equal(t, model.FeePayerContractor, request.FeePayer)
}

func TestDepositAndBalanceAddUpToTotal(t *testing.T) {
	f := newFixture(t, "4000")

	deposit := f.PayRequest(f.requestPayment(buildDeposit(30)), fakeprocessor.ScenarioCreditCard)
	balance := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)

	assertFigures(t, deposit, "1236.15", "36.15", "1200.00")
	assertFigures(t, balance, "2883.93", "83.93", "2800.00")
	assert.True(t, balance.IsBalance)
	f.previewPayment().RequireError(apperror.AmountExceedsRemaining)
}

func TestMailAndPageAskForDepositAndNotTotal(t *testing.T) {
	f := newFixture(t, "2000")

	request := f.requestPayment(buildDeposit(25), testkit.JSON{"feePayer": "contractor"})

	messages := f.findMail(testkit.ClientEmail, "Deposit of $500.00")
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, request.LinkURL)
	assert.NotContains(t, messages[0].Text, "fee")
	assert.Contains(t, string(f.NewClient("").Get(request.LinkURL).Body), `<p class="amount">$500.00</p>`)
}

func TestRequestMailDisclosesPassedOnFee(t *testing.T) {
	f := newFixture(t, "1000")

	f.requestPayment()

	assert.Contains(t, f.findMail(testkit.ClientEmail, "Payment of")[0].Text, "adds a $30.18 fee, for a total of $1,030.18")
}

func TestClientWithoutAddressGetsLinkBySMS(t *testing.T) {
	f := newFixture(t, "1000")
	require.NoError(t, f.Query().Exec("UPDATE clients SET email = NULL").Error)

	request := f.requestPayment()

	assert.Equal(t, model.DeliverySMS, request.DeliveryChannel)
	assert.Empty(t, f.findMail(testkit.ClientEmail, "Payment of"))
}

func TestRetryWithSameIDCreatesNothing(t *testing.T) {
	f := newFixture(t, "1000")
	body := f.owner.BuildRequestBody(f.estimate.ID, buildDeposit(25))
	first := f.owner.Post("/payment-requests", body).RequireStatus(http.StatusCreated)

	retry := f.owner.Post("/payment-requests", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, testkit.Decode[model.PaymentRequest](first).LinkURL, testkit.Decode[model.PaymentRequest](retry).LinkURL)
	assert.Equal(t, 1, testkit.CountRecords[model.PaymentRequest](f.Kit))
	assert.Len(t, f.findMail(testkit.ClientEmail, "Deposit of"), 1)
}

func TestTwoPhonesCannotRequestSameDeposit(t *testing.T) {
	f := newFixture(t, "1000")
	secondPhoneBody := f.owner.BuildRequestBody(f.estimate.ID, buildDeposit(25))
	f.requestPayment(buildDeposit(25))

	f.owner.Post("/payment-requests", secondPhoneBody).RequireError(apperror.PreviewChanged)
}

func TestPolicyChangeAfterPreviewRefusesRequest(t *testing.T) {
	f := newFixture(t, "1000")
	body := f.owner.BuildRequestBody(f.estimate.ID)
	f.setFeePolicy(model.FeePayerContractor)

	f.owner.Post("/payment-requests", body).RequireError(apperror.PreviewChanged)
}

func TestRateChangeAfterPreviewRefusesRequest(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	estimate := owner.EnablePayouts().CreateAcceptedEstimate("1000")
	body := owner.BuildRequestBody(estimate.ID)
	kit.Restart(func(options *app.Options) { options.Config.FeeRates.CardFeeFixed = decimal.RequireFromString("0.31") })

	owner.Post("/payment-requests", body).RequireError(apperror.PreviewChanged)
}

func TestPolicyChangeDoesNotAlterExistingRequest(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	f.setFeePolicy(model.FeePayerContractor)

	assertFigures(t, f.PayRequest(request, fakeprocessor.ScenarioCreditCard), "1030.18", "30.18", "1000.00")
}

func TestOnlyOwnerPassesOnUndisclosedFee(t *testing.T) {
	f := newFixture(t, "1000")
	f.setFeePolicy(model.FeePayerContractor)
	undisclosed := f.owner.CreateAcceptedEstimate("1000")
	f.setFeePolicy(model.FeePayerClient)
	body := f.owner.BuildRequestBody(undisclosed.ID)

	f.CreateMember(f.owner).Post("/payment-requests", body).RequireError(apperror.FeeNotDisclosed)
	f.owner.Post("/payment-requests", body).RequireStatus(http.StatusCreated)
}

func TestTwentySimultaneousRequestsNeverExceedTotal(t *testing.T) {
	f := newFixture(t, "1000")

	var phones sync.WaitGroup
	for range 20 {
		phones.Go(func() {
			// Each phone tries every balance that it could have previewed.
			for _, remainingAmount := range []int{1000, 700, 400, 100} {
				f.owner.Post("/payment-requests", testkit.JSON{
					"id": uuid.New(), "estimateId": f.estimate.ID, "amountKind": "fixed", "fixedAmount": 300,
					"methods": []string{"bank_debit"}, "expectedClientCharge": 300, "expectedRemainingAmount": remainingAmount,
				})
			}
		})
	}
	phones.Wait()

	assert.Equal(t, 3, testkit.CountRecords[model.PaymentRequest](f.Kit))
}

func TestAnotherBusinessCannotRequestPayment(t *testing.T) {
	f := newFixture(t, "1000")
	stranger := f.CreateOwner().EnablePayouts()

	stranger.PreviewPayment(f.estimate.ID).RequireError(apperror.NotFound)
	stranger.Post("/payment-requests", f.owner.BuildRequestBody(f.estimate.ID)).RequireError(apperror.NotFound)

	assert.Zero(t, testkit.CountRecords[model.PaymentRequest](f.Kit))
}

func TestAnotherBusinessCannotReadRequestByReusingItsID(t *testing.T) {
	f := newFixture(t, "1000")
	stranger := f.CreateOwner().EnablePayouts()
	body := stranger.BuildRequestBody(stranger.CreateAcceptedEstimate("50").ID)
	body["id"] = f.requestPayment().ID

	stranger.Post("/payment-requests", body).RequireError(apperror.NotFound)
}

func (f *fixture) exhaustMailLimit(t *testing.T) {
	t.Helper()
	require.NoError(t, f.Query().Exec("UPDATE rate_limits SET use_count = 200").Error)
}

func TestRequestPastMailLimitIsNotCreated(t *testing.T) {
	f := newFixture(t, "1000")
	f.exhaustMailLimit(t)

	f.owner.Post("/payment-requests", f.owner.BuildRequestBody(f.estimate.ID)).RequireError(apperror.EmailLimitExceeded)

	assert.Zero(t, testkit.CountRecords[model.PaymentRequest](f.Kit))
}

func TestMailLimitDoesNotHoldBackReceipt(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	f.exhaustMailLimit(t)

	f.PayRequest(request, fakeprocessor.ScenarioCreditCard)

	assert.Len(t, f.findMail(testkit.ClientEmail, "Receipt"), 1)
}

func TestMemberCannotChangeFeePolicy(t *testing.T) {
	f := newFixture(t, "1000")

	f.CreateMember(f.owner).Put("/business/fee-policy", testkit.JSON{"feePayer": "contractor"}).RequireError(apperror.OwnerOnly)

	assert.Equal(t, model.FeePayerClient, f.requestPayment().FeePayer)
}
