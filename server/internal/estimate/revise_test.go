package estimate_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func postRevision(owner *testkit.User, id uuid.UUID, status model.EstimateStatus, version int) *testkit.Response {
	return owner.Post("/estimates/"+id.String()+"/revise", testkit.JSON{"expectedStatus": status, "expectedVersion": version})
}

func TestReviseStartsTheNextDraftWithoutTheDecision(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	accepted := owner.CreateAcceptedEstimate("100")

	postRevision(owner, accepted.ID, model.EstimateAccepted, 1).RequireStatus(http.StatusOK)

	revised := testkit.Reload[model.Estimate](kit, accepted.ID)
	assert.Equal(t, model.EstimateDraft, revised.Status)
	assert.Equal(t, 2, revised.Version)
	assert.NotEqual(t, accepted.PublicToken, revised.PublicToken)
	assert.Nil(t, revised.AcceptedByName)
	assert.Nil(t, revised.ProposalURL)
}

func TestReplacedLinkCannotDecideTheNextVersion(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	first := owner.CreateSentEstimate("100")
	postRevision(owner, first.ID, model.EstimateSent, 1).RequireStatus(http.StatusOK)
	owner.SendEstimate(first.ID, model.DeliveryEmail).RequireStatus(http.StatusOK)

	require.NoError(t, kit.App.Estimates.MarkViewed(t.Context(), first.PublicToken))
	requireCode(t, apperror.ProposalOutdated, kit.App.Estimates.Accept(t.Context(), first.PublicToken, "Dana"))

	assert.Equal(t, model.EstimateSent, testkit.Reload[model.Estimate](kit, first.ID).Status)
}

func TestReviseRefusesAStatusOrVersionThatTheUserDidNotSee(t *testing.T) {
	_, owner := testkit.StartBusiness(t)
	accepted := owner.CreateAcceptedEstimate("100")

	postRevision(owner, accepted.ID, model.EstimateSent, 1).RequireError(apperror.EstimateChanged)
	postRevision(owner, accepted.ID, model.EstimateExpired, 1).RequireError(apperror.EstimateChanged)
	postRevision(owner, accepted.ID, model.EstimateAccepted, 2).RequireError(apperror.EstimateChanged)
}

func TestRevisingAnExpiredEstimateRenewsItsDate(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")
	kit.Clock.Advance(31 * day)

	revised := testkit.Decode[model.Estimate](postRevision(owner, sent.ID, model.EstimateExpired, 1))

	assert.Equal(t, model.Date("2027-05-01"), revised.ValidUntil)
}
