// Package processortest is the contract test that every payment.Processor must pass.
package processortest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// Driver acts as the contractor, the client and the banks in the processor's test mode.
// Each method returns once the processor reports the result.
type Driver interface {
	CompleteOnboarding(t *testing.T, link payment.OnboardingLink)
	// SubmitPayment submits a valid card or bank account, and reports whether the checkout took it.
	SubmitPayment(t *testing.T, checkout payment.HostedCheckout, method model.FundingMethod) bool
	SubmitDeclinedCard(t *testing.T, checkout payment.HostedCheckout)
	SettleBankDebit(t *testing.T, checkout payment.HostedCheckout)
	FailBankDebit(t *testing.T, checkout payment.HostedCheckout)
	RefundPayment(t *testing.T, checkout payment.HostedCheckout, amount decimal.Decimal)
	// ReceiveWebhook returns a delivery that includes the latest change.
	ReceiveWebhook(t *testing.T) (http.Header, []byte)
}

// Run tests the contract. setUp is called once per subtest.
func Run(t *testing.T, setUp func(t *testing.T) (payment.Processor, Driver)) {
	for name, test := range map[string]func(*testing.T, fixture){
		"a business keeps one account":               testBusinessKeepsOneAccount,
		"onboarding makes the account ready":         testOnboardingMakesAccountReady,
		"a checkout URL is at the checkout origin":   testCheckoutURLIsAtOrigin,
		"a credit card is charged its own amount":    testCreditCardAmount,
		"a debit card is charged the base amount":    testDebitCardAmount,
		"a declined card leaves the checkout open":   testDeclinedCardLeavesCheckoutOpen,
		"a checkout is paid at most once":            testCheckoutIsPaidOnce,
		"an expired checkout takes no payment":       testExpiredCheckoutTakesNoPayment,
		"expiring a paid checkout reports it paid":   testExpiringPaidCheckout,
		"a bank debit is processing until it clears": testBankDebitSettles,
		"a bank debit can fail after it cleared":     testBankDebitFailsAfterSettlement,
		"refunds add up on a paid checkout":          testRefundsAddUp,
		"a webhook names the changed account":        testWebhookNamesAccount,
		"a webhook names the changed checkout":       testWebhookNamesCheckout,
		"an unsigned webhook is refused":             testUnsignedWebhook,
		"an altered webhook is refused":              testAlteredWebhook,
	} {
		t.Run(name, func(t *testing.T) {
			processor, driver := setUp(t)
			test(t, fixture{processor: processor, driver: driver, businessID: uuid.New()})
		})
	}
}

type fixture struct {
	processor  payment.Processor
	driver     Driver
	businessID uuid.UUID
}

func (f fixture) createOnboardingLink(t *testing.T) payment.OnboardingLink {
	t.Helper()
	link, err := f.processor.CreateOnboardingLink(t.Context(), payment.OnboardingParams{
		BusinessID: f.businessID, BusinessName: "Contract Test Floors", ReturnURL: "https://chalkline.example/return",
	})
	require.NoError(t, err)
	return link
}

// createCheckout opens a checkout of 1,000.00, or 1,030.18 by credit card.
func (f fixture) createCheckout(t *testing.T, method model.PaymentMethod) payment.HostedCheckout {
	t.Helper()
	link := f.createOnboardingLink(t)
	f.driver.CompleteOnboarding(t, link)
	checkout, err := f.processor.CreateCheckout(t.Context(), payment.CheckoutParams{
		AccountRef:       link.AccountRef,
		Method:           method,
		Description:      "Deposit for Kitchen floor",
		BaseAmount:       decimal.RequireFromString("1000"),
		CreditCardAmount: decimal.RequireFromString("1030.18"),
		SuccessURL:       "https://chalkline.example/success",
		CancelURL:        "https://chalkline.example/cancel",
	})
	require.NoError(t, err)
	return checkout
}

func (f fixture) submitPayment(t *testing.T, funding model.FundingMethod) payment.HostedCheckout {
	t.Helper()
	method := model.MethodCard
	if funding == model.FundingBankDebit {
		method = model.MethodBankDebit
	}
	checkout := f.createCheckout(t, method)
	require.True(t, f.driver.SubmitPayment(t, checkout, funding))
	return checkout
}

func (f fixture) getPayment(t *testing.T, checkout payment.HostedCheckout) payment.Payment {
	t.Helper()
	current, err := f.processor.GetPayment(t.Context(), checkout.Ref)
	require.NoError(t, err)
	return current
}

func testBusinessKeepsOneAccount(t *testing.T, f fixture) {
	assert.Equal(t, f.createOnboardingLink(t).AccountRef, f.createOnboardingLink(t).AccountRef)
}

func testOnboardingMakesAccountReady(t *testing.T, f fixture) {
	link := f.createOnboardingLink(t)
	wasReady, err := f.processor.IsPayoutReady(t.Context(), link.AccountRef)
	require.NoError(t, err)

	f.driver.CompleteOnboarding(t, link)

	isReady, err := f.processor.IsPayoutReady(t.Context(), link.AccountRef)
	require.NoError(t, err)
	assert.False(t, wasReady)
	assert.True(t, isReady)
}

func testCheckoutURLIsAtOrigin(t *testing.T, f fixture) {
	checkout := f.createCheckout(t, model.MethodCard)

	assert.True(t, strings.HasPrefix(checkout.URL, f.processor.CheckoutOrigin()+"/"), checkout.URL)
}

func testCreditCardAmount(t *testing.T, f fixture) {
	current := f.getPayment(t, f.submitPayment(t, model.FundingCreditCard))

	assert.Equal(t, model.CheckoutPaid, current.State)
	assert.Equal(t, model.FundingCreditCard, current.Method)
	assert.Equal(t, "1030.18", current.ChargedAmount.StringFixed(2))
	assert.True(t, current.FeeAmount.IsPositive())
	assert.False(t, current.PaidAt.IsZero())
}

func testDebitCardAmount(t *testing.T, f fixture) {
	current := f.getPayment(t, f.submitPayment(t, model.FundingDebitCard))

	assert.Equal(t, model.FundingDebitCard, current.Method)
	assert.Equal(t, "1000.00", current.ChargedAmount.StringFixed(2))
}

func testDeclinedCardLeavesCheckoutOpen(t *testing.T, f fixture) {
	checkout := f.createCheckout(t, model.MethodCard)

	f.driver.SubmitDeclinedCard(t, checkout)

	assert.Equal(t, model.CheckoutOpen, f.getPayment(t, checkout).State)
}

func testCheckoutIsPaidOnce(t *testing.T, f fixture) {
	checkout := f.submitPayment(t, model.FundingCreditCard)

	assert.False(t, f.driver.SubmitPayment(t, checkout, model.FundingCreditCard))
}

func testExpiredCheckoutTakesNoPayment(t *testing.T, f fixture) {
	checkout := f.createCheckout(t, model.MethodCard)
	_, err := f.processor.ExpireCheckout(t.Context(), checkout.Ref)
	require.NoError(t, err)

	assert.False(t, f.driver.SubmitPayment(t, checkout, model.FundingCreditCard))

	current, err := f.processor.ExpireCheckout(t.Context(), checkout.Ref)
	require.NoError(t, err)
	assert.Equal(t, model.CheckoutExpired, current.State)
}

func testExpiringPaidCheckout(t *testing.T, f fixture) {
	checkout := f.submitPayment(t, model.FundingCreditCard)

	current, err := f.processor.ExpireCheckout(t.Context(), checkout.Ref)

	require.NoError(t, err)
	assert.Equal(t, model.CheckoutPaid, current.State)
}

func testBankDebitSettles(t *testing.T, f fixture) {
	checkout := f.submitPayment(t, model.FundingBankDebit)
	require.Equal(t, model.CheckoutProcessing, f.getPayment(t, checkout).State)

	f.driver.SettleBankDebit(t, checkout)

	current := f.getPayment(t, checkout)
	assert.Equal(t, model.CheckoutPaid, current.State)
	assert.Equal(t, "1000.00", current.ChargedAmount.StringFixed(2))
}

func testBankDebitFailsAfterSettlement(t *testing.T, f fixture) {
	checkout := f.submitPayment(t, model.FundingBankDebit)
	f.driver.SettleBankDebit(t, checkout)

	f.driver.FailBankDebit(t, checkout)

	current := f.getPayment(t, checkout)
	assert.Equal(t, model.CheckoutFailed, current.State)
	assert.NotEmpty(t, current.FailureReason)
}

func testRefundsAddUp(t *testing.T, f fixture) {
	checkout := f.submitPayment(t, model.FundingCreditCard)

	f.driver.RefundPayment(t, checkout, decimal.NewFromInt(100))
	f.driver.RefundPayment(t, checkout, decimal.NewFromInt(50))

	current := f.getPayment(t, checkout)
	assert.Equal(t, model.CheckoutPaid, current.State)
	assert.Equal(t, "150.00", current.RefundedAmount.StringFixed(2))
}

func testWebhookNamesAccount(t *testing.T, f fixture) {
	link := f.createOnboardingLink(t)
	f.driver.CompleteOnboarding(t, link)

	events, err := f.processor.ParseWebhook(f.driver.ReceiveWebhook(t))

	require.NoError(t, err)
	assert.Contains(t, events, payment.Event{Subject: payment.SubjectAccount, Ref: link.AccountRef})
}

func testWebhookNamesCheckout(t *testing.T, f fixture) {
	checkout := f.submitPayment(t, model.FundingCreditCard)

	events, err := f.processor.ParseWebhook(f.driver.ReceiveWebhook(t))

	require.NoError(t, err)
	assert.Contains(t, events, payment.Event{Subject: payment.SubjectCheckout, Ref: checkout.Ref})
}

func testUnsignedWebhook(t *testing.T, f fixture) {
	f.submitPayment(t, model.FundingCreditCard)
	_, body := f.driver.ReceiveWebhook(t)

	_, err := f.processor.ParseWebhook(http.Header{}, body)

	assert.ErrorIs(t, err, payment.ErrInvalidSignature)
}

func testAlteredWebhook(t *testing.T, f fixture) {
	f.submitPayment(t, model.FundingCreditCard)
	header, body := f.driver.ReceiveWebhook(t)

	_, err := f.processor.ParseWebhook(header, append(body, ' '))

	assert.ErrorIs(t, err, payment.ErrInvalidSignature)
}
