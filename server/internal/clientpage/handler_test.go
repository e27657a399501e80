package clientpage_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/app"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

const maxPageBytes = 50_000

func TestPagesSetPrivacyHeaders(t *testing.T) {
	f := newFixture(t)
	accepted, request := f.requestDeposit()

	for _, target := range []string{*accepted.ProposalURL, request.LinkURL, "/p/unknown"} {
		header := f.browser.Get(target).Header
		assert.Contains(t, header.Get("Content-Security-Policy"), "default-src 'none'")
		assert.NotContains(t, header.Get("Content-Security-Policy"), "unsafe")
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
		assert.Contains(t, header.Get("X-Robots-Tag"), "noindex")
		assert.Equal(t, "no-store", header.Get("Cache-Control"))
	}
}

type externalProcessor struct{ payment.Processor }

func (externalProcessor) CheckoutOrigin() string { return "https://checkout.processor.example" }

func TestFormActionAllowsRedirectToProcessor(t *testing.T) {
	t.Parallel()
	kit := testkit.New(t, func(options *app.Options) { options.Processor = externalProcessor{options.Processor} })

	header := kit.NewClient("").Get(*kit.CreateOwner().CreateSentEstimate("1000").ProposalURL).Header

	assert.Contains(t, header.Get("Content-Security-Policy"), "form-action 'self' https://checkout.processor.example")
}

func TestHTMLInNamesStaysText(t *testing.T) {
	f := newFixture(t)
	const markup = `"><img src=x onerror=alert(1)> & <b>`
	sent := f.sendDraft(t,
		fmt.Sprintf("UPDATE businesses SET name = '%[1]s', phone = '%[1]s', license_no = '%[1]s', terms_text = '%[1]s'", markup),
		fmt.Sprintf("UPDATE clients SET name = '%[1]s', job_address = '%[1]s'", markup),
		fmt.Sprintf("UPDATE estimates SET title = '%[1]s', scope_text = '%[1]s'", markup),
		fmt.Sprintf("UPDATE line_items SET description = '%s'", markup))
	pages := []*testkit.Response{f.browser.Get(*sent.ProposalURL), f.submitAcceptance(sent, markup+strings.Repeat("x", 200))}
	f.submitAcceptance(sent, markup)
	request := f.owner.EnablePayouts().RequestPayment(sent.ID)
	checkoutURL := f.SubmitPaymentForm(request, model.MethodCard).Header.Get("Location")
	pages = append(pages, f.browser.Get(*sent.ProposalURL), f.browser.Get(request.LinkURL), f.browser.Get(checkoutURL))

	for _, page := range pages {
		assert.NotRegexp(t, `<img|<b>`, string(page.Body))
		assert.Contains(t, extractText(page), markup)
	}
}

func TestPagesRunAtMostFourStatements(t *testing.T) {
	f := newFixture(t)
	accepted, request := f.requestDeposit()

	for _, target := range []string{*f.sendDraft(t).ProposalURL, *accepted.ProposalURL, request.LinkURL} {
		assert.LessOrEqual(t, f.browser.Get(target).GetStatementCount(), 4, target)
	}
}

func TestPageOfSixtyItemsWithStyleAndScriptIsUnder50KB(t *testing.T) {
	f := newFixture(t)
	sent := f.owner.CreateSentEstimate(slices.Repeat([]string{"1234.56"}, 60)...)
	page := f.browser.Get(*sent.ProposalURL).Body

	assetURLs := regexp.MustCompile(`/p/assets/[^"]+\.(?:css|js)`).FindAllString(string(page), -1)
	byteCount := len(page)
	for _, assetURL := range assetURLs {
		byteCount += len(f.browser.Get(assetURL).RequireStatus(http.StatusOK).Body)
	}

	assert.Len(t, assetURLs, 2)
	assert.Less(t, byteCount, maxPageBytes)
}

func TestPDFIsServedAsSent(t *testing.T) {
	f := newFixture(t)

	response := f.browser.Get(*f.sendDraft(t).ProposalURL + "/pdf")

	assert.Equal(t, testkit.SamplePDF, response.Body)
	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
}

func TestLogoAtSendOutlivesItsRemoval(t *testing.T) {
	f := newFixture(t)
	f.owner.SendFile(http.MethodPut, "/business/logo", "file", f.CreatePNG(40, 40), nil).RequireStatus(http.StatusOK)
	sent := f.sendDraft(t)

	f.owner.Delete("/business/logo").RequireStatus(http.StatusOK)
	f.WaitForJobs()

	assert.Equal(t, "image/png", f.browser.Get(*sent.ProposalURL+"/logo").Header.Get("Content-Type"))
}

func TestLogHoldsNoToken(t *testing.T) {
	f := newFixture(t)
	accepted, request := f.requestDeposit()

	f.readPage(*accepted.ProposalURL)
	f.PayRequest(request, fakeprocessor.ScenarioCreditCard)

	assert.NotContains(t, f.GetLog(), accepted.PublicToken)
}
