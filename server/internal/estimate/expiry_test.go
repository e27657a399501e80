package estimate_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func sendValidUntil(t *testing.T, kit *testkit.Kit, owner *testkit.User, validUntil model.Date) *model.Estimate {
	t.Helper()
	draft := owner.CreateDraft("100")
	updateColumn[model.Estimate](t, kit, draft.ID, "valid_until", validUntil)
	return new(testkit.Decode[model.Estimate](owner.SendEstimate(draft.ID, model.DeliveryEmail)))
}

func setLocalTime(t *testing.T, kit *testkit.Kit, timeZone, localTime string) {
	t.Helper()
	instant, err := time.ParseInLocation("2006-01-02 15:04", localTime, model.LoadLocation(timeZone))
	require.NoError(t, err)
	kit.Clock.Set(instant)
}

func TestDraftIsValidForThirtyDaysFromTheLocalDate(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	setLocalTime(t, kit, "America/Los_Angeles", "2027-03-01 23:30")

	assert.Equal(t, model.Date("2027-03-31"), owner.CreateDraft().ValidUntil)
}

func TestAcceptWorksInTheLastMinuteOfTheLastValidDay(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := sendValidUntil(t, kit, owner, "2027-03-10")
	setLocalTime(t, kit, "America/Los_Angeles", "2027-03-10 23:59")
	kit.RunSweeps()

	assert.NoError(t, kit.App.Estimates.Accept(t.Context(), sent.PublicToken, "Dana"))
}

func TestAcceptIsRefusedAfterMidnightBeforeAnySweep(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := sendValidUntil(t, kit, owner, "2027-03-10")
	setLocalTime(t, kit, "America/Los_Angeles", "2027-03-11 00:01")

	requireCode(t, apperror.ProposalExpired, kit.App.Estimates.Accept(t.Context(), sent.PublicToken, "Dana"))
	assert.Equal(t, model.EstimateExpired, getProposalStatus(t, kit, sent.PublicToken))
}

func TestValidUntilIsTheSameDateInEveryTimeZone(t *testing.T) {
	kit, _ := testkit.StartBusiness(t)

	for _, timeZone := range []string{"Pacific/Honolulu", "America/New_York"} {
		sent := sendValidUntil(t, kit, kit.CreateOwner(testkit.JSON{"timeZone": timeZone}), "2027-03-31")

		assert.Equal(t, model.Date("2027-03-31"), sent.ValidUntil)
		assert.Contains(t, kit.ListMail(testkit.ClientEmail)[0].Text, "Valid until: March 31, 2027")
		assert.Contains(t, string(kit.NewClient("").Get(*sent.ProposalURL).Body), "March 31, 2027")
	}
}

func TestSweepExpiresEachEstimateAtItsBusinessMidnight(t *testing.T) {
	kit, westernOwner := testkit.StartBusiness(t)
	western := sendValidUntil(t, kit, westernOwner, "2027-03-10")
	eastern := sendValidUntil(t, kit, kit.CreateOwner(testkit.JSON{"timeZone": "Pacific/Guam"}), "2027-03-10")
	setLocalTime(t, kit, "Pacific/Guam", "2027-03-11 00:01")

	kit.RunSweeps()
	kit.RunSweeps()

	assert.Equal(t, model.EstimateSent, testkit.Reload[model.Estimate](kit, western.ID).Status)
	assert.Nil(t, testkit.Reload[model.Estimate](kit, eastern.ID).NextFollowUpAt)
	assert.Equal(t, []model.TimelineEventKind{model.EventCreated, model.EventSent, model.EventExpired}, kit.ListTimelineKinds(eastern.ID))
}

func changeTimeZone(owner *testkit.User, timeZone string) {
	owner.Apply(testkit.NewUpdate(model.EntityBusiness, owner.BusinessID, testkit.JSON{"timeZone": timeZone}, nil))
}

func TestTimeZoneChangeDoesNotShortenSentProposal(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := sendValidUntil(t, kit, owner, "2027-03-10")
	changeTimeZone(owner, "America/New_York")
	setLocalTime(t, kit, "America/Los_Angeles", "2027-03-10 23:59")

	kit.RunSweeps()

	assert.Equal(t, model.EstimateSent, getProposalStatus(t, kit, sent.PublicToken))
	assert.NoError(t, kit.App.Estimates.Accept(t.Context(), sent.PublicToken, "Dana"))
}

func TestTimeZoneChangeDoesNotExtendSentProposal(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := sendValidUntil(t, kit, owner, "2027-03-10")
	changeTimeZone(owner, "Pacific/Honolulu")
	setLocalTime(t, kit, "America/Los_Angeles", "2027-03-11 00:01")

	kit.RunSweeps()

	assert.Equal(t, model.EstimateExpired, testkit.Reload[model.Estimate](kit, sent.ID).Status)
}

func TestNextVersionExpiresInTheNewTimeZone(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	first := sendValidUntil(t, kit, owner, "2027-03-10")
	changeTimeZone(owner, "America/New_York")
	_, err := kit.App.Estimates.Revise(t.Context(), owner.BusinessID, first.ID, model.EstimateSent, 1)
	require.NoError(t, err)
	second := testkit.Decode[model.Estimate](owner.SendEstimate(first.ID, model.DeliveryEmail))

	setLocalTime(t, kit, "America/New_York", "2027-03-11 00:01")

	assert.Equal(t, model.EstimateExpired, getProposalStatus(t, kit, second.PublicToken))
}

func TestProposalSentBeforeUpgradeKeepsItsExpiry(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := sendValidUntil(t, kit, owner, "2027-03-10")

	kit.UpgradeFrom(5)
	changeTimeZone(owner, "America/New_York")
	setLocalTime(t, kit, "America/Los_Angeles", "2027-03-10 23:59")

	assert.Equal(t, model.EstimateSent, getProposalStatus(t, kit, sent.PublicToken))
}

func TestAcceptedEstimateNeverExpires(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	accepted := owner.CreateAcceptedEstimate("100")
	kit.Clock.Advance(60 * day)

	kit.RunSweeps()

	assert.Equal(t, model.EstimateAccepted, getProposalStatus(t, kit, accepted.PublicToken))
}

func TestResendRefusesAnExpiredProposal(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")
	kit.Clock.Advance(31 * day)

	owner.Post("/estimates/"+sent.ID.String()+"/resend", testkit.JSON{"deliveryChannel": "email"}).RequireError(apperror.ProposalExpired)
}
