package payment_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// requestWithRacingCheckout returns a request whose client opens a second checkout as soon as
// the first has been expired.
func (f *fixture) requestWithRacingCheckout() *model.PaymentRequest {
	request := f.requestPayment()
	f.OpenCheckout(request, model.MethodCard)
	f.hooks.afterExpireCheckout.set(func(*payment.Payment) error {
		f.OpenCheckout(request, model.MethodBankDebit)
		return nil
	})
	return request
}

func TestCancelFreesAmount(t *testing.T) {
	f := newFixture(t, "1000")

	canceled := testkit.Decode[model.PaymentRequest](f.owner.CancelPayment(f.requestPayment()))

	assert.Equal(t, model.PaymentCanceled, canceled.Status)
	assert.Equal(t, "1000.00", f.requestPayment().BaseAmount.StringFixed(2))
}

func TestRepeatedCancelAddsNoEvent(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	f.owner.CancelPayment(request).RequireStatus(http.StatusOK)

	f.owner.CancelPayment(request).RequireStatus(http.StatusOK)

	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentCanceled}, f.listPaymentEvents())
}

func TestClosingRequestExpiresItsCheckout(t *testing.T) {
	for name, closeRequest := range map[string]func(*testing.T, *fixture, *model.PaymentRequest){
		"cancel": func(_ *testing.T, f *fixture, request *model.PaymentRequest) { f.owner.CancelPayment(request) },
		"revise": func(_ *testing.T, f *fixture, _ *model.PaymentRequest) { f.reviseEstimate() },
		"delete": func(t *testing.T, f *fixture, _ *model.PaymentRequest) { require.NoError(t, f.deleteEstimate(t)) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, "1000")
			request := f.requestPayment()
			ref := f.OpenCheckout(request, model.MethodCard)

			closeRequest(t, f, request)

			assert.Equal(t, model.PaymentCanceled, f.reloadRequest(request).Status)
			assert.ErrorIs(t, f.Processor.RunScenario(ref, fakeprocessor.ScenarioCreditCard), fakeprocessor.ErrInvalidState)
		})
	}
}

func TestCancelRacingPaymentDoesNotHideIt(t *testing.T) {
	f := newFixture(t, "1000")
	request, _ := f.payWithoutWebhook(t)

	f.owner.CancelPayment(request).RequireError(apperror.PaymentNotCancelable)

	f.WaitForJobs()
	assert.Equal(t, model.PaymentPaid, f.reloadRequest(request).Status)
}

func TestCancelAlsoExpiresCheckoutOpenedMeanwhile(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestWithRacingCheckout()

	canceled := testkit.Decode[model.PaymentRequest](f.owner.CancelPayment(request))

	current, err := f.Processor.GetPayment(t.Context(), f.reloadRequest(&canceled).ProviderRef)
	require.NoError(t, err)
	assert.Equal(t, model.CheckoutExpired, current.State)
}

func TestCheckoutCreatedDuringCancelIsNotHandedOut(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	f.hooks.afterCreateCheckout.set(func(*payment.HostedCheckout) error {
		f.owner.CancelPayment(request)
		return nil
	})

	assertLeadsToConfirmation(t, f.SubmitPaymentForm(request, model.MethodCard))

	assert.Zero(t, testkit.CountRecords[model.Checkout](f.Kit))
}

func TestCancelNeedsProcessorToConfirmExpiry(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	f.OpenCheckout(request, model.MethodCard)
	f.hooks.afterExpireCheckout.set(func(*payment.Payment) error { return context.DeadlineExceeded })

	f.owner.CancelPayment(request).RequireError(apperror.ProcessorUnavailable)

	assert.Equal(t, model.PaymentRequested, f.reloadRequest(request).Status)
}

func TestAnotherBusinessCannotCancel(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()

	f.CreateOwner().CancelPayment(request).RequireError(apperror.NotFound)

	assert.Equal(t, model.PaymentRequested, f.reloadRequest(request).Status)
}

func TestProcessingPaymentBlocksEveryClosingAction(t *testing.T) {
	f := newFixture(t, "1000")

	request := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioBankDebit)

	f.owner.CancelPayment(request).RequireError(apperror.PaymentNotCancelable)
	f.reviseEstimate().RequireError(apperror.PaymentInProgress)
	assert.True(t, apperror.HasCode(f.deleteEstimate(t), apperror.PaymentInProgress))
	f.owner.Post("/me/deletion", testkit.JSON{"businessName": "Alder Floor & Tile"}).RequireError(apperror.PaymentInProgress)
}

func TestRefusedRevisionKeepsOtherRequestsOpen(t *testing.T) {
	f := newFixture(t, "1000")
	openRequest := f.requestPayment(buildDeposit(25))
	f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)

	f.reviseEstimate().RequireError(apperror.EstimateHasPayment)

	assert.Equal(t, model.PaymentRequested, f.reloadRequest(openRequest).Status)
}

func TestRefundedPaymentBlocksDeletionButNotRevision(t *testing.T) {
	f := newFixture(t, "1000")

	f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard, fakeprocessor.ScenarioRefund)

	assert.True(t, apperror.HasCode(f.deleteEstimate(t), apperror.EstimateHasPayment))
	f.reviseEstimate().RequireStatus(http.StatusOK)
}

func TestRevisionRacingPaymentIsRefused(t *testing.T) {
	f := newFixture(t, "1000")
	f.payWithoutWebhook(t)

	f.reviseEstimate().RequireError(apperror.PaymentInProgress)
}

func TestRevisionIsRefusedIfCheckoutOpensMeanwhile(t *testing.T) {
	f := newFixture(t, "1000")
	f.requestWithRacingCheckout()

	f.reviseEstimate().RequireError(apperror.PaymentInProgress)
}
