package clientpage_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/model"
)

func TestPageShowsRoundedTotals(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t,
		"UPDATE line_items SET qty = 12.5, unit = 'sqft', unit_price = 2.01, line_total = 25.13",
		"UPDATE estimates SET tax_rate_pct = 9.975")

	assert.Contains(t, f.readPage(*sent.ProposalURL), "12.5 sq ft × $2.01 $25.13 Subtotal $25.13 Tax (9.975%) $2.51 Total $27.64")
}

func TestPageShowsValidUntilAsCalendarDate(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t, "UPDATE businesses SET time_zone = 'Pacific/Honolulu'", "UPDATE estimates SET valid_until = '2027-03-31'")

	assert.Contains(t, f.readPage(*sent.ProposalURL), "Valid until March 31, 2027")
}

func TestPageShowsSentCopyAndNotLaterEdits(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t)

	require.NoError(t, f.Query().Exec("UPDATE businesses SET name = 'Renamed Floors', terms_text = 'New terms'").Error)

	text := f.readPage(*sent.ProposalURL)
	assert.Contains(t, text, "Alder Floor & Tile")
	assert.NotContains(t, text, "Renamed Floors")
	assert.NotContains(t, text, "New terms")
}

func TestPageHidesContractorsOwnNotes(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t,
		"UPDATE clients SET notes = 'confidential'",
		"UPDATE line_items SET ai_unsure = true, unsure_reason = 'confidential', quantity_source = 'confidential'")

	assert.NotContains(t, f.readPage(*sent.ProposalURL), "confidential")
}

func TestPageMentionsCardFeeOnlyUnderClientPolicy(t *testing.T) {
	f := newFixture(t)
	withFee := f.sendDraft(t)
	withoutFee := f.sendDraft(t, "UPDATE businesses SET fee_payer = 'contractor'")

	assert.Contains(t, f.readPage(*withFee.ProposalURL), "A fee applies to credit card payments")
	assert.NotContains(t, f.readPage(*withoutFee.ProposalURL), "fee")
}

func TestReadingPageWithoutScriptIsNoView(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t)

	f.browser.Send(http.MethodHead, *sent.ProposalURL, "", nil).RequireStatus(http.StatusOK)
	f.browser.Get(*sent.ProposalURL).RequireStatus(http.StatusOK)
	f.browser.Get(*sent.ProposalURL + "/pdf").RequireStatus(http.StatusOK)

	assert.Equal(t, sent, f.reloadEstimate(sent))
}

func TestScriptReportsView(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t)
	viewURL := regexp.MustCompile(`data-view-url="(.*?)"`).FindSubmatch(f.browser.Get(*sent.ProposalURL).Body)[1]

	f.browser.Post(string(viewURL), nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, model.EstimateViewed, f.reloadEstimate(sent).Status)
}

func TestPreviewRecordsNothing(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t)

	assert.NotContains(t, string(f.browser.Get(*sent.ProposalURL+"?preview=1").Body), "data-view-url")
	for _, action := range []string{"/view", "/accept", "/decline"} {
		f.browser.PostForm(*sent.ProposalURL+action+"?preview=1", url.Values{"name": {"Sam Alder"}})
	}

	assert.Equal(t, sent, f.reloadEstimate(sent))
}

func TestReplacedLinkShowsNothingOfProposal(t *testing.T) {
	f := newFixture(t)
	sent := f.sendDraft(t)

	f.reviseEstimate(sent)

	for _, suffix := range []string{"", "/pdf", "/logo", "/photos/0"} {
		text := extractText(f.browser.Get(*sent.ProposalURL + suffix).RequireStatus(http.StatusGone))
		assert.Contains(t, text, "This proposal was replaced")
		assert.NotContains(t, text, "Alder")
		assert.NotContains(t, text, "$")
	}
}

func TestUnknownLinkGetsPage(t *testing.T) {
	f := newFixture(t)
	sent, draft := f.sendDraft(t), f.owner.CreateDraft("1000")

	for _, target := range []string{
		"/p/unknown", "/p/%00", "/p/" + draft.PublicToken,
		*sent.ProposalURL + "/payments/unknown", *sent.ProposalURL + "/photos/0", *sent.ProposalURL + "/truncat",
	} {
		assert.Contains(t, extractText(f.browser.Get(target).RequireStatus(http.StatusNotFound)), "We can’t find that link", target)
	}
}
