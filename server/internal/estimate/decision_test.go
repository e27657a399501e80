package estimate_test

import (
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
)

func getProposalStatus(t *testing.T, kit *testkit.Kit, token string) model.EstimateStatus {
	t.Helper()
	view, err := kit.App.Estimates.GetProposal(t.Context(), token)
	require.NoError(t, err)
	return view.Status
}

func requireCode(t *testing.T, expected apperror.Code, err error) {
	t.Helper()
	require.True(t, apperror.HasCode(err, expected), "expected %s, got %v", expected, err)
}

func TestFirstViewSetsAFollowUpInTwoDaysAndLaterViewsChangeNothing(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")

	require.NoError(t, kit.App.Estimates.MarkViewed(t.Context(), sent.PublicToken))
	kit.Clock.Advance(day)
	require.NoError(t, kit.App.Estimates.MarkViewed(t.Context(), sent.PublicToken))

	viewed := testkit.Reload[model.Estimate](kit, sent.ID)
	assert.Equal(t, model.EstimateViewed, viewed.Status)
	assert.Equal(t, testkit.StartTime.Add(2*day), viewed.NextFollowUpAt.UTC())
	assert.Equal(t, []model.TimelineEventKind{model.EventCreated, model.EventSent, model.EventViewed}, kit.ListTimelineKinds(sent.ID))
}

func TestAcceptStoresTheNameAndTimeAndEndsTheFollowUp(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")
	kit.Clock.Advance(time.Hour)

	require.NoError(t, kit.App.Estimates.Accept(t.Context(), sent.PublicToken, "  Dana \n Whitfield "))

	accepted := testkit.Reload[model.Estimate](kit, sent.ID)
	assert.Equal(t, model.EstimateAccepted, accepted.Status)
	assert.Equal(t, "Dana Whitfield", *accepted.AcceptedByName)
	assert.Equal(t, kit.Clock.Now(), accepted.DecidedAt.UTC())
	assert.Nil(t, accepted.NextFollowUpAt)
}

func TestAcceptRefusesABlankOrOverlongName(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")

	for _, name := range []string{" ", strings.Repeat("王", estimate.MaxNameLength+1), "Dana\x00"} {
		requireCode(t, apperror.ValidationFailed, kit.App.Estimates.Accept(t.Context(), sent.PublicToken, name))
	}
}

func TestDecisionIsMailedToTheOwnerAndTheSender(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	member := kit.CreateMember(owner)
	sent := member.CreateSentEstimate("100")
	kit.WaitForJobs()

	require.NoError(t, kit.App.Estimates.Decline(t.Context(), sent.PublicToken, "Over our budget"))

	assert.Contains(t, kit.ListMail(owner.Email)[0].Text, "Over our budget")
	assert.Contains(t, kit.ListMail(member.Email)[0].Text, "Over our budget")
}

func TestDecisionIsNotMailedToARemovedSender(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	member := kit.CreateMember(owner)
	sent := member.CreateSentEstimate("100")
	owner.RemoveMember(member).RequireStatus(http.StatusNoContent)
	messageCount := len(kit.ListMail(member.Email))

	require.NoError(t, kit.App.Estimates.Accept(t.Context(), sent.PublicToken, "Dana"))

	assert.Len(t, kit.ListMail(member.Email), messageCount)
}

func TestSimultaneousDecisionsRecordOne(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")

	var acceptError, declineError error
	var decisions sync.WaitGroup
	decisions.Go(func() { acceptError = kit.App.Estimates.Accept(t.Context(), sent.PublicToken, "Dana") })
	decisions.Go(func() { declineError = kit.App.Estimates.Decline(t.Context(), sent.PublicToken, "") })
	decisions.Wait()

	requireCode(t, apperror.ProposalDecided, errors.Join(acceptError, declineError))
	assert.Len(t, kit.ListTimeline(sent.ID), 3)
}

func TestMalformedAndUnsentTokensAreNotFound(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)

	for _, token := range []string{"", "unknown", "\x00", "\xff", owner.CreateDraft("100").PublicToken} {
		_, err := kit.App.Estimates.GetProposal(t.Context(), token)
		requireCode(t, apperror.NotFound, err)
	}
}
