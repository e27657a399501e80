package payment_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// payWithoutWebhook returns a request that the processor has charged and not reported.
func (f *fixture) payWithoutWebhook(t *testing.T) (*model.PaymentRequest, payment.Event) {
	t.Helper()
	request := f.requestPayment()
	ref := f.OpenCheckout(request, model.MethodCard)
	require.NoError(t, f.Processor.RunScenario(ref, fakeprocessor.ScenarioCreditCard))
	return request, payment.Event{Subject: payment.SubjectCheckout, Ref: ref}
}

func TestRepeatedAndLateEventsChangeNothing(t *testing.T) {
	f := newFixture(t, "1000")
	paid := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)
	f.Clock.Advance(time.Hour)

	for range 3 {
		require.NoError(t, f.Processor.SendWebhook(t.Context(), payment.Event{Subject: payment.SubjectCheckout, Ref: paid.ProviderRef}))
	}
	f.WaitForJobs()

	assert.Equal(t, paid, f.reloadRequest(paid))
	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentPaid}, f.listPaymentEvents())
	assert.Len(t, f.findMail(testkit.ClientEmail, "Receipt"), 1)
}

func TestSimultaneousJobsRecordPaymentOnce(t *testing.T) {
	f := newFixture(t, "1000")
	_, event := f.payWithoutWebhook(t)

	var jobs sync.WaitGroup
	for range 5 {
		jobs.Go(func() { assert.NoError(t, f.App.Payments.ApplyEvent(t.Context(), event)) })
	}
	jobs.Wait()

	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentPaid}, f.listPaymentEvents())
}

func TestStaleProcessingReadDoesNotOverwritePaid(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.requestPayment()
	event := payment.Event{Subject: payment.SubjectCheckout, Ref: f.OpenCheckout(request, model.MethodBankDebit)}
	require.NoError(t, f.Processor.RunScenario(event.Ref, fakeprocessor.ScenarioBankDebit))
	f.hooks.afterGetPayment.set(func(*payment.Payment) error {
		f.RunScenarios(event.Ref, fakeprocessor.ScenarioSettle)
		return nil
	})

	require.NoError(t, f.App.Payments.ApplyEvent(t.Context(), event))

	assert.Equal(t, model.PaymentPaid, f.reloadRequest(request).Status)
	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentPaid}, f.listPaymentEvents())
}

func TestUnsignedWebhookChangesNothing(t *testing.T) {
	f := newFixture(t, "1000")
	request, event := f.payWithoutWebhook(t)

	f.NewClient("").Post(payment.WebhookPath, testkit.JSON{"events": []payment.Event{event}}).RequireError(apperror.InvalidSignature)

	f.WaitForJobs()
	assert.Equal(t, model.PaymentRequested, f.reloadRequest(request).Status)
}

func TestOversizedWebhookIsRefused(t *testing.T) {
	f := newFixture(t, "1000")

	f.NewClient("").Send(http.MethodPost, payment.WebhookPath, "application/json", make([]byte, 2<<20+1)).RequireError(apperror.BodyTooLarge)
}

func TestReturnFromCheckoutChangesNoStatus(t *testing.T) {
	f := newFixture(t, "1000")
	request, _ := f.payWithoutWebhook(t)

	f.NewClient("").Get(request.LinkURL + "?confirming=1").RequireStatus(http.StatusOK)

	f.WaitForJobs()
	assert.Equal(t, model.PaymentRequested, f.reloadRequest(request).Status)
}

func TestEventAboutUnknownObjectIsDropped(t *testing.T) {
	f := newFixture(t, "1000")

	for _, subject := range []payment.EventSubject{payment.SubjectAccount, payment.SubjectCheckout} {
		assert.NoError(t, f.App.Payments.ApplyEvent(t.Context(), payment.Event{Subject: subject, Ref: "unknown"}))
	}
}

func TestWebhookThatCannotBeStoredIsRedelivered(t *testing.T) {
	f := newFixture(t, "1000")
	f.payWithoutWebhook(t)
	require.NoError(t, f.App.DB.Close())

	require.ErrorContains(t, f.Processor.DeliverWebhooks(t.Context()), "answered 500")
	f.Restart()
	f.Clock.Advance(time.Hour)
	f.DeliverWebhooks()

	assert.Equal(t, []model.TimelineEventKind{model.EventPaymentPaid}, f.listPaymentEvents())
}

func TestEventIsRetriedAfterProcessorFailure(t *testing.T) {
	f := newFixture(t, "1000")
	paid := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)
	f.hooks.afterGetPayment.set(func(*payment.Payment) error { return context.DeadlineExceeded })
	f.RunScenarios(paid.ProviderRef, fakeprocessor.ScenarioRefund)
	require.Equal(t, model.PaymentPaid, f.reloadRequest(paid).Status)

	f.Clock.Advance(time.Hour)
	f.RunSweeps()

	assert.Equal(t, model.PaymentRefunded, f.reloadRequest(paid).Status)
}

func TestSweepRecordsPaymentWhoseWebhookWasLost(t *testing.T) {
	f := newFixture(t, "1000")
	request, _ := f.payWithoutWebhook(t)

	f.Clock.Advance(time.Minute)
	f.RunSweeps()

	paid := f.reloadRequest(request)
	assert.Equal(t, model.PaymentPaid, paid.Status)
	assert.WithinDuration(t, testkit.StartTime, *paid.PaidAt, 0)
}

func TestSweepRecordsSettlementWhoseWebhookWasLost(t *testing.T) {
	f := newFixture(t, "1000")
	request := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioBankDebit)
	require.NoError(t, f.Processor.RunScenario(request.ProviderRef, fakeprocessor.ScenarioSettle))

	f.Clock.Advance(time.Minute)
	f.RunSweeps()

	assert.Equal(t, model.PaymentPaid, f.reloadRequest(request).Status)
}
