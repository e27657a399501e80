package payment_test

import (
	"context"
	"net/http"
	"path"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

func assertLeadsToConfirmation(t *testing.T, response *testkit.Response) {
	t.Helper()
	assert.Contains(t, response.RequireStatus(http.StatusSeeOther).Header.Get("Location"), "?confirming=1")
}

func TestDeclinedCardsLeadToOneCharge(t *testing.T) {
	f := newFixture(t, "1000")

	paid := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioDeclined, fakeprocessor.ScenarioDeclined, fakeprocessor.ScenarioCreditCard)

	assertFigures(t, paid, "1030.18", "30.18", "1000.00")
	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentPaid}, f.listPaymentEvents())
	assert.Equal(t, "1000.00", testkit.Reload[model.Estimate](f.Kit, f.estimate.ID).Total.StringFixed(2))
}

func TestDebitCardIsChargedBaseAmount(t *testing.T) {
	f := newFixture(t, "1000")

	paid := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioDebitCard)

	assertFigures(t, paid, "1000.00", "29.30", "970.70")
	assert.Equal(t, model.FundingDebitCard, *paid.PaidMethod)
}

func TestLeavingCardCheckoutForBankDebitDropsCardFee(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	f.OpenCheckout(request, model.MethodCard)

	paid := f.PayRequest(request, fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioSettle)

	assertFigures(t, paid, "1000.00", "5.00", "995.00")
}

func TestTwoTabsShareOneCheckout(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()

	assert.Equal(t, f.OpenCheckout(request, model.MethodCard), f.OpenCheckout(request, model.MethodCard))
}

func TestSecondTabWithOtherMethodExpiresFirstCheckout(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	cardRef := f.OpenCheckout(request, model.MethodCard)

	f.OpenCheckout(request, model.MethodBankDebit)

	assert.ErrorIs(t, f.Processor.RunScenario(cardRef, fakeprocessor.ScenarioCreditCard), fakeprocessor.ErrInvalidState)
}

func TestSecondTabCannotPayBeforeWebhookArrives(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	require.NoError(t, f.Processor.RunScenario(f.OpenCheckout(request, model.MethodCard), fakeprocessor.ScenarioCreditCard))

	assertLeadsToConfirmation(t, f.SubmitPaymentForm(request, model.MethodBankDebit))

	assert.Equal(t, 1, testkit.CountRecords[model.Checkout](f.Kit))
}

func TestTabThatLosesRaceJoinsWinningCheckout(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	winningRefs := make(chan string, 1)
	f.hooks.afterCreateCheckout.set(func(*payment.HostedCheckout) error {
		winningRefs <- f.OpenCheckout(request, model.MethodCard)
		return nil
	})

	loserRef := f.OpenCheckout(request, model.MethodCard)

	assert.Equal(t, <-winningRefs, loserRef)
}

func TestSimultaneousTabsNeverPayTwice(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()

	var tabs sync.WaitGroup
	paymentRefs := make(chan string, 10)
	for range 5 {
		for _, scenario := range []fakeprocessor.Scenario{fakeprocessor.ScenarioCreditCard, fakeprocessor.ScenarioBankDebit} {
			tabs.Go(func() {
				ref := path.Base(f.SubmitPaymentForm(request, scenario.GetMethod()).Header.Get("Location"))
				if f.Processor.RunScenario(ref, scenario) == nil {
					paymentRefs <- ref
				}
			})
		}
	}
	tabs.Wait()
	f.DeliverWebhooks()

	require.Len(t, paymentRefs, 1)
	assert.Equal(t, <-paymentRefs, f.reloadRequest(request).ProviderRef)
}

func TestTimedOutCheckoutIsReplaced(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	firstRef := f.OpenCheckout(request, model.MethodCard)

	f.Clock.Advance(25 * time.Hour)

	assert.NotEqual(t, firstRef, f.OpenCheckout(request, model.MethodCard))
}

func TestCheckoutRefusesMethodThatRequestDoesNotAllow(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment(testkit.JSON{"methods": []string{"bank_debit"}})

	f.SubmitPaymentForm(request, model.MethodCard).RequireStatus(http.StatusUnprocessableEntity)

	assert.Zero(t, testkit.CountRecords[model.Checkout](f.Kit))
}

func TestUnconfirmedExpiryOpensNoSecondCheckout(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	f.OpenCheckout(request, model.MethodCard)
	f.hooks.afterExpireCheckout.set(func(*payment.Payment) error { return context.DeadlineExceeded })

	page := f.SubmitPaymentForm(request, model.MethodBankDebit).RequireStatus(http.StatusServiceUnavailable)

	assert.Contains(t, string(page.Body), "We couldn’t open the payment page")
	assert.Equal(t, 1, testkit.CountRecords[model.Checkout](f.Kit))
}

func TestBankDebitIsProcessingAndOpensNoSecondCheckout(t *testing.T) {
	f := newFixture(t, "2000")

	request := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioBankDebit)

	assert.Equal(t, model.PaymentProcessing, request.Status)
	assert.Nil(t, request.PaidAt)
	assertLeadsToConfirmation(t, f.SubmitPaymentForm(request, model.MethodCard))
	assert.Equal(t, 1, testkit.CountRecords[model.Checkout](f.Kit))
}
