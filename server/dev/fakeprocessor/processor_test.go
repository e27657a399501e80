package fakeprocessor_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
	"chalkline/server/internal/payment/processortest"
)

// pageDriver implements processortest.Driver by submitting the fake's forms.
type pageDriver struct {
	processor     *fakeprocessor.Processor
	options       fakeprocessor.Options
	now           time.Time
	webhookHeader http.Header
	webhookBody   []byte
}

func newPageDriver(t *testing.T) *pageDriver {
	t.Helper()
	driver := &pageDriver{now: time.Now()}
	endpoint := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		driver.webhookHeader = r.Header
		driver.webhookBody, _ = io.ReadAll(r.Body)
	}))
	t.Cleanup(endpoint.Close)
	driver.options = fakeprocessor.Options{
		PublicURL:  "https://processor.example",
		WebhookURL: endpoint.URL,
		StatePath:  filepath.Join(t.TempDir(), "processor.json"),
		Rates:      model.FeeRates{CardFeePct: decimal.RequireFromString("2.9")},
		Now:        func() time.Time { return driver.now },
	}
	driver.restartProcessor(t)
	return driver
}

func (d *pageDriver) restartProcessor(t *testing.T) {
	t.Helper()
	var err error
	d.processor, err = fakeprocessor.New(d.options)
	require.NoError(t, err)
}

func (d *pageDriver) createOnboardingLink(t *testing.T) payment.OnboardingLink {
	t.Helper()
	link, err := d.processor.CreateOnboardingLink(t.Context(), payment.OnboardingParams{BusinessID: uuid.New()})
	require.NoError(t, err)
	return link
}

// submitForm reports whether the page accepted the form.
func (d *pageDriver) submitForm(t *testing.T, pageURL string, form url.Values) bool {
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, pageURL, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	recorder := httptest.NewRecorder()
	d.processor.ServeHTTP(recorder, request)
	return recorder.Code == http.StatusSeeOther
}

func (d *pageDriver) CompleteOnboarding(t *testing.T, link payment.OnboardingLink) {
	require.True(t, d.submitForm(t, link.URL, nil))
}

func (d *pageDriver) SubmitPayment(t *testing.T, checkout payment.HostedCheckout, method model.FundingMethod) bool {
	return d.submitForm(t, checkout.URL, url.Values{"scenario": {string(method)}})
}

func (d *pageDriver) SubmitDeclinedCard(t *testing.T, checkout payment.HostedCheckout) {
	require.True(t, d.submitForm(t, checkout.URL, url.Values{"scenario": {"declined"}}))
}

func (d *pageDriver) SettleBankDebit(t *testing.T, checkout payment.HostedCheckout) {
	require.True(t, d.submitForm(t, checkout.URL, url.Values{"scenario": {"settle"}}))
}

func (d *pageDriver) FailBankDebit(t *testing.T, checkout payment.HostedCheckout) {
	require.True(t, d.submitForm(t, checkout.URL, url.Values{"scenario": {"fail"}}))
}

func (d *pageDriver) RefundPayment(t *testing.T, checkout payment.HostedCheckout, amount decimal.Decimal) {
	require.True(t, d.submitForm(t, checkout.URL, url.Values{"scenario": {"refund"}, "amount": {amount.String()}}))
}

func (d *pageDriver) ReceiveWebhook(t *testing.T) (http.Header, []byte) {
	require.NoError(t, d.processor.DeliverWebhooks(t.Context()))
	return d.webhookHeader, d.webhookBody
}

func TestProcessorContract(t *testing.T) {
	processortest.Run(t, func(t *testing.T) (payment.Processor, processortest.Driver) {
		driver := newPageDriver(t)
		return driver.processor, driver
	})
}

func TestOnboardingLinkWorksOnce(t *testing.T) {
	driver := newPageDriver(t)
	link := driver.createOnboardingLink(t)
	driver.CompleteOnboarding(t, link)

	assert.False(t, driver.submitForm(t, link.URL, nil))
}

func TestOnboardingLinkExpires(t *testing.T) {
	driver := newPageDriver(t)
	link := driver.createOnboardingLink(t)

	driver.now = driver.now.Add(16 * time.Minute)

	assert.False(t, driver.submitForm(t, link.URL, nil))
}

func TestAccountSurvivesRestart(t *testing.T) {
	driver := newPageDriver(t)
	link := driver.createOnboardingLink(t)
	driver.CompleteOnboarding(t, link)

	driver.restartProcessor(t)

	isReady, err := driver.processor.IsPayoutReady(t.Context(), link.AccountRef)
	require.NoError(t, err)
	assert.True(t, isReady)
}

func TestUndeliveredEventSurvivesRestart(t *testing.T) {
	driver := newPageDriver(t)
	link := driver.createOnboardingLink(t)
	driver.CompleteOnboarding(t, link)

	driver.restartProcessor(t)

	events, err := driver.processor.ParseWebhook(driver.ReceiveWebhook(t))
	require.NoError(t, err)
	assert.Contains(t, events, payment.Event{Subject: payment.SubjectAccount, Ref: link.AccountRef})
}
