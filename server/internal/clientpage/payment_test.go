package clientpage_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/model"
)

// requestDeposit returns a request for half of an accepted estimate of 2,000.00.
func (f *fixture) requestDeposit(overrides ...testkit.JSON) (*model.Estimate, *model.PaymentRequest) {
	accepted := f.owner.EnablePayouts().CreateAcceptedEstimate("2000")
	return accepted, f.owner.RequestPayment(accepted.ID, append(overrides, testkit.JSON{"amountKind": "deposit", "depositPct": 50})...)
}

func TestFormShowsFeeAsItsOwnLine(t *testing.T) {
	f := newFixture(t)
	_, request := f.requestDeposit()

	assert.Contains(t, f.readPage(request.LinkURL), "Deposit $1,000.00 Credit card fee $30.18 Total by credit card $1,030.18")
}

func TestFormOffersOnlyAllowedMethods(t *testing.T) {
	f := newFixture(t)
	_, request := f.requestDeposit(testkit.JSON{"methods": []string{"bank_debit"}})

	text := f.readPage(request.LinkURL)

	assert.Contains(t, text, "Bank account $1,000.00")
	assert.NotContains(t, text, "Card")
}

func TestAcceptedProposalShowsPaymentForm(t *testing.T) {
	f := newFixture(t)
	accepted, _ := f.requestDeposit()

	assert.Contains(t, f.readPage(*accepted.ProposalURL), "Deposit due $1,000.00 How would you like to pay?")
}

func TestPagesNeverShowContractorsFeeOrNetPayout(t *testing.T) {
	f := newFixture(t)
	accepted, request := f.requestDeposit(testkit.JSON{"feePayer": "contractor"})
	form := f.browser.Get(request.LinkURL)

	f.PayRequest(request, fakeprocessor.ScenarioCreditCard)

	for _, page := range []*testkit.Response{form, f.browser.Get(request.LinkURL), f.browser.Get(*accepted.ProposalURL)} {
		assert.NotRegexp(t, `970\.7|29\.3`, string(page.Body))
	}
}

func TestPageFollowsPaymentStatus(t *testing.T) {
	for expected, scenarios := range map[string][]fakeprocessor.Scenario{
		"Credit card fee $30.18 Total paid $1,030.18": {fakeprocessor.ScenarioCreditCard},
		"Deposit $1,000.00 Total paid $1,000.00":      {fakeprocessor.ScenarioDebitCard},
		"Remaining balance $1,000.00":                 {fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioSettle},
		"Your payment is processing":                  {fakeprocessor.ScenarioBankDebit},
		"Reason Insufficient funds":                   {fakeprocessor.ScenarioBankDebit, fakeprocessor.ScenarioFail},
		"Payment refunded $1,030.18":                  {fakeprocessor.ScenarioCreditCard, fakeprocessor.ScenarioRefund},
	} {
		t.Run(expected, func(t *testing.T) {
			f := newFixture(t)
			_, request := f.requestDeposit()

			f.PayRequest(request, scenarios...)

			text := f.readPage(request.LinkURL)
			assert.Contains(t, text, expected)
			assert.NotContains(t, text, "Continue to payment")
		})
	}
}

func TestCanceledRequestSaysSo(t *testing.T) {
	f := newFixture(t)
	_, request := f.requestDeposit()

	f.owner.CancelPayment(request)

	assert.Contains(t, f.readPage(request.LinkURL), "This request was canceled")
}

func TestConfirmingPageReloadsUntilLimit(t *testing.T) {
	f := newFixture(t)
	_, request := f.requestDeposit()
	f.OpenCheckout(request, model.MethodCard)

	assert.Regexp(t, `confirming=2$`, f.browser.Get(request.LinkURL+"?confirming=1").Header.Get("Refresh"))
	assert.Empty(t, f.browser.Get(request.LinkURL+"?confirming=20").Header.Get("Refresh"))
}

func TestPreviewOpensNoCheckout(t *testing.T) {
	f := newFixture(t)
	_, request := f.requestDeposit()

	f.browser.PostForm(request.LinkURL+"/checkout?preview=1", url.Values{"method": {"card"}})

	assert.Zero(t, testkit.CountRecords[model.Checkout](f.Kit))
}

func TestRequestIsUnknownUnderAnotherProposalsToken(t *testing.T) {
	f := newFixture(t)
	_, request := f.requestDeposit()
	target := *f.owner.CreateAcceptedEstimate("50").ProposalURL + "/payments/" + request.ID.String()

	f.browser.Get(target).RequireStatus(http.StatusNotFound)
	f.browser.PostForm(target+"/checkout", url.Values{"method": {"card"}}).RequireStatus(http.StatusNotFound)
}

func TestUnpaidLinkOfReplacedProposalIsGone(t *testing.T) {
	f := newFixture(t)
	accepted, request := f.requestDeposit()

	f.reviseEstimate(accepted)

	f.browser.Get(request.LinkURL).RequireStatus(http.StatusGone)
}

func TestReceiptOutlivesReplacedProposal(t *testing.T) {
	f := newFixture(t)
	accepted, request := f.requestDeposit()
	f.PayRequest(request, fakeprocessor.ScenarioCreditCard, fakeprocessor.ScenarioRefund)

	f.reviseEstimate(accepted)

	assert.Contains(t, f.readPage(request.LinkURL), "Payment refunded")
}
