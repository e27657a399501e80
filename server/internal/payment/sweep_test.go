package payment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

const day = 24 * time.Hour

// sweepAfter advances the clock, runs the sweeps and reports whether they read a payment.
func (f *fixture) sweepAfter(duration time.Duration) bool {
	f.hooks.afterGetPayment.set(func(*payment.Payment) error { return nil })
	f.Clock.Advance(duration)
	f.RunSweeps()
	return f.hooks.afterGetPayment.action.Swap(nil) == nil
}

func TestSweepRecordsRefundWhoseWebhookWasLost(t *testing.T) {
	f := newFixture(t, "1000")
	paid := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)
	require.NoError(t, f.Processor.RunScenario(paid.ProviderRef, fakeprocessor.ScenarioRefund))

	f.sweepAfter(time.Hour)

	assert.Equal(t, model.PaymentRefunded, f.reloadRequest(paid).Status)
}

func TestSweepRecordsDebitReturnedOnTheLastDayOfThePeriod(t *testing.T) {
	f := newFixture(t, "1000")
	processing := f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioBankDebit)
	f.Clock.Advance(5 * day)
	f.RunScenarios(processing.ProviderRef, fakeprocessor.ScenarioSettle)
	f.sweepAfter(89 * day)
	require.NoError(t, f.Processor.RunScenario(processing.ProviderRef, fakeprocessor.ScenarioFail))

	f.sweepAfter(day)

	assert.Equal(t, model.PaymentFailed, f.reloadRequest(processing).Status)
}

func TestSweepReadsPaidCheckoutLessOftenAsItAges(t *testing.T) {
	f := newFixture(t, "1000")
	f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)
	require.True(t, f.sweepAfter(4*day))

	assert.False(t, f.sweepAfter(day))
	assert.True(t, f.sweepAfter(day))
}

func TestSweepStopsReadingPaidCheckoutAfterThePeriod(t *testing.T) {
	f := newFixture(t, "1000")
	f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)
	require.True(t, f.sweepAfter(90*day))

	assert.False(t, f.sweepAfter(365*day))
}

func TestSweepOfUnchangedPaymentGivesPhonesNothingToPull(t *testing.T) {
	f := newFixture(t, "1000")
	f.PayRequest(f.requestPayment(), fakeprocessor.ScenarioCreditCard)
	cursor := f.owner.Pull(0).Cursor

	require.True(t, f.sweepAfter(day))

	assert.Equal(t, cursor, f.owner.Pull(cursor).Cursor)
}

func TestUpgradeSweepsRecentPaymentsOnly(t *testing.T) {
	f := newFixture(t, "1000")
	recent := f.PayRequest(f.requestPayment(buildFixedAmount(100)), fakeprocessor.ScenarioCreditCard)
	old := f.PayRequest(f.requestPayment(buildFixedAmount(200)), fakeprocessor.ScenarioCreditCard)
	require.NoError(t, f.Processor.RunScenario(recent.ProviderRef, fakeprocessor.ScenarioRefund))
	require.NoError(t, f.Processor.RunScenario(old.ProviderRef, fakeprocessor.ScenarioRefund))

	f.UpgradeFrom(5,
		"UPDATE payment_requests SET paid_at = now() - interval '89 days' WHERE base_amount = 100",
		"UPDATE payment_requests SET paid_at = now() - interval '91 days' WHERE base_amount = 200")
	f.sweepAfter(time.Hour)

	f.WaitUntil("the recent refund is recorded", func() bool { return f.reloadRequest(recent).Status == model.PaymentRefunded })
	assert.Equal(t, model.PaymentPaid, f.reloadRequest(old).Status)
}
