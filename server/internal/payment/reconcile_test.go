package payment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

func TestPaymentMailsReceiptWithFeeLine(t *testing.T) {
	f := newFixture(t, "1000")

	f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)

	receipt := f.findMail(testkit.ClientEmail, "Receipt")[0].Text
	assert.Contains(t, receipt, "Credit card fee: $30.18")
	assert.Contains(t, receipt, "Total paid: $1,030.18")
}

func TestOnlyOwnerIsMailedNetPayout(t *testing.T) {
	f := newFixture(t, "1000")

	f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioDebitCard)

	assert.Contains(t, f.findMail(f.owner.Email, "Dana Whitfield paid $1,000.00")[0].Text, "You get: $970.70")
	assert.NotContains(t, f.findMail(testkit.ClientEmail, "Receipt")[0].Text, "970.70")
}

func TestConfirmedFeeReplacesPreviewedFee(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	f.hooks.afterGetPayment.set(func(current *payment.Payment) error {
		current.FeeAmount = decimal.RequireFromString("45.63")
		return nil
	})

	paid := f.PayRequest(request, fakeprocessor.ScenarioCreditCard)

	assertFigures(t, paid, "1030.18", "45.63", "984.55")
	assert.Equal(t, request.FeeBreakdowns, paid.FeeBreakdowns)
	assert.Contains(t, f.findMail(f.owner.Email, "paid")[0].Text, "The preview showed a fee of $30.18. The processor charged $45.63.")
}

func TestRevisedFeeReachesTheTimeline(t *testing.T) {
	f := newFixture(t, "1000")
	paid := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)
	cursor := f.owner.Pull(0).Cursor
	f.hooks.afterGetPayment.set(func(current *payment.Payment) error {
		current.FeeAmount = decimal.RequireFromString("45.63")
		return nil
	})

	require.NoError(t, f.App.Payments.ApplyEvent(t.Context(), payment.Event{Subject: payment.SubjectCheckout, Ref: paid.ProviderRef}))

	events := f.owner.Pull(cursor).TimelineEvents
	require.Len(t, events, 1)
	assert.Equal(t, "984.55", events[0].Amount.StringFixed(2))
	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentPaid}, f.listPaymentEvents())
}

func TestUpgradeCorrectsOutdatedTimelinePayout(t *testing.T) {
	f := newFixture(t, "1000")
	f.PayRequest(f.requestPayment(buildFixedAmount(100)), fakeprocessor.ScenarioCreditCard)
	f.PayRequest(f.requestPayment(buildFixedAmount(200)), fakeprocessor.ScenarioCreditCard)
	cursor := f.owner.Pull(0).Cursor

	f.UpgradeFrom(5, "UPDATE payment_requests SET net_payout = 98.50 WHERE base_amount = 100")

	events := f.owner.Pull(cursor).TimelineEvents
	require.Len(t, events, 1)
	assert.Equal(t, "98.50", events[0].Amount.StringFixed(2))
}

func TestFailedBankDebitCanBeRequestedAgain(t *testing.T) {
	f := newFixture(t, "2000")
	failed := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioFail)

	resent := f.requestPayment()

	assert.Equal(t, "2000.00", resent.BaseAmount.StringFixed(2))
	assert.Equal(t, model.PaymentFailed, f.reloadRequest(failed).Status)
}

func TestBankDebitFailsAfterItWasPaid(t *testing.T) {
	f := newFixture(t, "2000")

	failed := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioSettle, fakeprocessor.ScenarioFail)

	assert.Nil(t, failed.PaidAt)
	assert.Equal(t, "Insufficient funds", *failed.FailureReason)
	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentProcessing, model.EventPaymentPaid, model.EventPaymentFailed}, f.listPaymentEvents())
}

func TestFailedRequestHasTheTimeOfItsFailure(t *testing.T) {
	f := newFixture(t, "2000")
	request := f.requestPayment()
	f.Clock.Advance(time.Hour)

	failed := f.PayRequest(request, fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioFail)

	require.NotNil(t, failed.FailedAt)
	assert.WithinDuration(t, f.Clock.Now(), *failed.FailedAt, 0)
}

func TestUpgradeSendsPhonesTheTimeOfAFailure(t *testing.T) {
	f := newFixture(t, "1000")
	f.PayRequest(f.requestPayment(buildFixedAmount(100)), fakeprocessor.ScenarioCreditCard)
	request := f.requestPayment()
	f.Clock.Advance(time.Hour)
	f.PayRequest(request, fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioFail)
	cursor := f.owner.Pull(0).Cursor

	f.UpgradeFrom(5)

	requests := f.owner.Pull(cursor).PaymentRequests
	require.Len(t, requests, 1)
	require.NotNil(t, requests[0].FailedAt)
	assert.WithinDuration(t, f.Clock.Now(), *requests[0].FailedAt, 0)
}

func TestFailureIsMailedToBothParties(t *testing.T) {
	f := newFixture(t, "2000")

	f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioFail)

	assert.Len(t, f.findMail(f.owner.Email, "failed"), 1)
	assert.Len(t, f.findMail(testkit.ClientEmail, "didn’t go through"), 1)
}

func TestPartialRefundStaysPaid(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)

	require.NoError(t, f.Processor.RefundAmount(request.ProviderRef, decimal.NewFromInt(200)))
	f.DeliverWebhooks()

	request = f.reloadRequest(request)
	assert.Equal(t, model.PaymentPaid, request.Status)
	assert.Equal(t, "200.00", request.RefundedAmount.StringFixed(2))
	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentPaid, model.EventPaymentPartiallyRefunded}, f.listPaymentEvents())
}

func TestFullRefundFreesAmount(t *testing.T) {
	f := newFixture(t, "1000")

	refunded := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard, fakeprocessor.ScenarioRefund)

	assert.Equal(t, model.PaymentRefunded, refunded.Status)
	assert.Equal(t, "1000.00", f.requestPayment().BaseAmount.StringFixed(2))
}

func TestPaymentRefundedBeforeItsWebhookKeepsBothEvents(t *testing.T) {
	f := newFixture(t, "1000")
	_, event := f.payWithoutWebhook(t)

	f.RunScenarios(event.Ref, fakeprocessor.ScenarioRefund)

	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentPaid, model.EventPaymentRefunded}, f.listPaymentEvents())
}

func TestLateMoneyOnCanceledRequestIsPaidAndReported(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	ref := f.OpenCheckout(request, model.MethodCard)
	f.owner.CancelPayment(request).RequireStatus(http.StatusOK)

	f.RunScenarios(ref, fakeprocessor.ScenarioLateCapture)

	assert.Equal(t, model.PaymentPaid, f.reloadRequest(request).Status)
	assert.Len(t, f.findMail(f.owner.Email, "Check this payment"), 1)
}

func TestLateMoneyOnDeletedEstimateIsPaidAndReported(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	ref := f.OpenCheckout(request, model.MethodCard)
	require.NoError(t, f.deleteEstimate(t))

	f.RunScenarios(ref, fakeprocessor.ScenarioLateCapture)

	assert.Equal(t, model.PaymentPaid, f.reloadRequest(request).Status)
	assert.Contains(t, f.findMail(f.owner.Email, "Check this payment")[0].Text, "Kitchen and hall floor")
}

func TestLateMoneyOnReplacedCheckoutExpiresCurrentOne(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	cardRef := f.OpenCheckout(request, model.MethodCard)
	bankRef := f.OpenCheckout(request, model.MethodBankDebit)

	f.RunScenarios(cardRef, fakeprocessor.ScenarioLateCapture)

	assert.Equal(t, model.PaymentPaid, f.reloadRequest(request).Status)
	assert.ErrorIs(t, f.Processor.RunScenario(bankRef, fakeprocessor.ScenarioBankDebit), fakeprocessor.ErrInvalidState)
}

func TestSecondPaymentOfOneRequestGetsItsOwnRecord(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	cardRef := f.OpenCheckout(request, model.MethodCard)
	paidByBank := f.PayRequest(request, fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioSettle)

	f.RunScenarios(cardRef, fakeprocessor.ScenarioLateCapture)

	var paidByCard model.PaymentRequest
	require.NoError(t, f.Query().Where("provider_ref = ?", cardRef).Take(&paidByCard).Error)
	assert.Equal(t, model.PaymentPaid, paidByCard.Status)
	assertFigures(t, f.reloadRequest(paidByBank), "1000.00", "5.00", "995.00")
	assert.Len(t, f.findMail(f.owner.Email, "Check this payment"), 1)
}
