package clientpage_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
)

func (f *fixture) submitAcceptance(sent *model.Estimate, name string) *testkit.Response {
	return f.browser.PostForm(*sent.ProposalURL+"/accept", url.Values{"name": {name}})
}

func (f *fixture) submitDecline(sent *model.Estimate, reason string) *testkit.Response {
	return f.browser.PostForm(*sent.ProposalURL+"/decline", url.Values{"reason": {reason}})
}

func TestAcceptLeadsToAcceptedPage(t *testing.T) {
	f := newFixture(t)

	response := f.submitAcceptance(f.sendDraft(t), "Dana Whitfield").RequireStatus(http.StatusSeeOther)

	assert.Contains(t, f.readPage(response.Header.Get("Location")), "Accepted by Dana Whitfield March 1, 2027")
}

func TestDeclineLeadsToDeclinedPage(t *testing.T) {
	f := newFixture(t)

	response := f.submitDecline(f.sendDraft(t), "Over budget").RequireStatus(http.StatusSeeOther)

	assert.Contains(t, f.readPage(response.Header.Get("Location")), "You declined this proposal March 1, 2027 “Over budget”")
}

func TestBlankNameGetsFieldError(t *testing.T) {
	f := newFixture(t)

	response := f.submitAcceptance(f.sendDraft(t), "  ").RequireStatus(http.StatusUnprocessableEntity)

	assert.Contains(t, extractText(response), "Type your name to accept.")
}

func TestOverlongReasonIsKeptInForm(t *testing.T) {
	f := newFixture(t)
	reason := strings.Repeat("x", estimate.MaxReasonLength+1)

	response := f.submitDecline(f.sendDraft(t), reason).RequireStatus(http.StatusUnprocessableEntity)

	assert.Contains(t, extractText(response), reason+" That’s too long.")
}

func TestSecondDecisionShowsFirst(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t)
	f.submitAcceptance(sent, "Dana Whitfield")

	response := f.submitDecline(sent, "").RequireStatus(http.StatusConflict)

	assert.Contains(t, extractText(response), "Accepted by Dana Whitfield")
}

func TestAcceptFromPageLeftOpenPastValidUntilShowsExpiry(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t, "UPDATE estimates SET valid_until = '2027-03-10'")
	f.Clock.Set(time.Date(2027, time.March, 11, 0, 1, 0, 0, model.LoadLocation("America/Los_Angeles")))

	response := f.submitAcceptance(sent, "Dana Whitfield").RequireStatus(http.StatusConflict)

	assert.Contains(t, extractText(response), "This proposal has expired")
}

func TestAcceptFromReplacedPageShowsReplacement(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t)
	f.reviseEstimate(sent)

	response := f.submitAcceptance(sent, "Dana Whitfield").RequireStatus(http.StatusGone)

	assert.Contains(t, extractText(response), "This proposal was replaced")
}

func TestOversizedFormIsRefused(t *testing.T) {
	f := newFixture(t)

	f.submitDecline(f.sendDraft(t), strings.Repeat("x", 300_000)).RequireStatus(http.StatusRequestEntityTooLarge)
}
