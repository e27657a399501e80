package estimate_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

const day = 24 * time.Hour

func updateColumn[Record any](t *testing.T, kit *testkit.Kit, id uuid.UUID, column string, value any) {
	t.Helper()
	require.NoError(t, kit.Query().Model(new(Record)).Where("id = ?", id).Update(column, value).Error)
}

func addCapture(owner *testkit.User, estimateID uuid.UUID, capture model.Capture) uuid.UUID {
	capture.ID, capture.BusinessID, capture.EstimateID = uuid.New(), owner.BusinessID, estimateID
	owner.Write(func(tx *database.Tx) error { return tx.InsertRecord(&capture) })
	return capture.ID
}

func TestSendMarksTheDraftSentWithAFollowUpInThreeDays(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	draft := owner.CreateDraft("1000")

	sent := testkit.Decode[model.Estimate](owner.SendEstimate(draft.ID, model.DeliveryEmail))

	assert.Equal(t, model.EstimateSent, sent.Status)
	assert.Equal(t, kit.URL+"/p/"+draft.PublicToken, *sent.ProposalURL)
	assert.Equal(t, testkit.StartTime.Add(3*day), sent.NextFollowUpAt.UTC())
	assert.Equal(t, []model.TimelineEventKind{model.EventCreated, model.EventSent}, kit.ListTimelineKinds(draft.ID))
}

func TestSendMailsTheLinkInTheBusinessNameWithReplyToTheSender(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	member := kit.CreateMember(owner)

	sent := member.CreateSentEstimate("2376")

	messages := kit.ListMail(testkit.ClientEmail)
	require.Len(t, messages, 1)
	assert.Equal(t, "Alder Floor & Tile", messages[0].FromName)
	assert.Equal(t, member.Email, messages[0].ReplyTo)
	assert.Contains(t, messages[0].Text, *sent.ProposalURL)
	assert.Contains(t, messages[0].HTML, "$2,376.00")
}

func TestSendBySMSSendsNoMail(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)

	owner.SendEstimate(owner.CreateDraft("100").ID, model.DeliverySMS).RequireStatus(http.StatusOK)

	assert.Empty(t, kit.ListMail(""))
}

func TestProposalIgnoresLaterEdits(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")

	updateColumn[model.Business](t, kit, owner.BusinessID, "name", "Renamed")
	updateColumn[model.Client](t, kit, sent.ClientID, "name", "Renamed")

	view, err := kit.App.Estimates.GetProposal(t.Context(), sent.PublicToken)
	require.NoError(t, err)
	assert.Equal(t, "Alder Floor & Tile", view.Proposal.Content.BusinessName)
	assert.Equal(t, "Dana Whitfield", view.Proposal.Content.ClientName)
}

func TestProposalHoldsOnlyThePhotosMarkedToBeShown(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	draft := owner.CreateDraft("100")
	shownID := addCapture(owner, draft.ID, model.Capture{Kind: model.CapturePhoto, MediaPath: new("shown.jpg"), ShowOnProposal: true})
	addCapture(owner, draft.ID, model.Capture{Kind: model.CapturePhoto, MediaPath: new("hidden.jpg")})
	addCapture(owner, draft.ID, model.Capture{Kind: model.CaptureDocument, MediaPath: new("scan.jpg"), ShowOnProposal: true})

	owner.SendEstimate(draft.ID, model.DeliverySMS).RequireStatus(http.StatusOK)

	view, err := kit.App.Estimates.GetProposal(t.Context(), draft.PublicToken)
	require.NoError(t, err)
	assert.Equal(t, []model.ProposalPhoto{{CaptureID: shownID, MediaPath: "shown.jpg"}}, view.Proposal.Content.Photos)
}

func TestSendDisclosesTheFeeUnderTheClientPolicy(t *testing.T) {
	kit, owner := testkit.StartBusiness(t, testkit.JSON{"feePayer": "client"})

	sent := owner.CreateSentEstimate("100")

	assert.True(t, sent.FeeDisclosed)
	assert.Contains(t, kit.ListMail(testkit.ClientEmail)[0].Text, "A fee applies if you pay by credit card.")
}

func TestSendRefusesAnIncompleteDraftAndKeepsNoPDF(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	breakDraftByCode := map[apperror.Code]func(draft *model.Estimate){
		apperror.NoLineItems: func(draft *model.Estimate) {
			require.NoError(t, kit.Query().Where("estimate_id = ?", draft.ID).Delete(&model.LineItem{}).Error)
		},
		apperror.ClientContactMissing: func(draft *model.Estimate) { updateColumn[model.Client](t, kit, draft.ClientID, "email", nil) },
		apperror.DiscountExceedsSubtotal: func(draft *model.Estimate) {
			updateColumn[model.Estimate](t, kit, draft.ID, "discount_amt", decimal.RequireFromString("100.01"))
		},
		apperror.ValidUntilPassed: func(draft *model.Estimate) {
			updateColumn[model.Estimate](t, kit, draft.ID, "valid_until", "2027-02-28")
		},
		apperror.UploadPending: func(draft *model.Estimate) {
			addCapture(owner, draft.ID, model.Capture{Kind: model.CapturePhoto, ShowOnProposal: true})
		},
		apperror.EstimateNotDraft: func(draft *model.Estimate) { updateColumn[model.Estimate](t, kit, draft.ID, "status", "declined") },
	}

	for code, breakDraft := range breakDraftByCode {
		draft := owner.CreateDraft("100")
		breakDraft(draft)
		owner.SendEstimate(draft.ID, model.DeliveryEmail).RequireError(code)
	}

	assert.Empty(t, kit.ListStoredFiles())
}

func TestSendRefusesAPDFRenderedBeforeAChange(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	changes := []func(draft *model.Estimate) model.Synced{
		func(draft *model.Estimate) model.Synced { return draft },
		func(draft *model.Estimate) model.Synced { return testkit.Reload[model.Client](kit, draft.ClientID) },
		func(draft *model.Estimate) model.Synced { return testkit.Reload[model.Business](kit, draft.BusinessID) },
	}

	for _, selectRecord := range changes {
		draft := owner.CreateDraft("100")
		cursor, record := draft.SyncSequence, selectRecord(draft)
		owner.Write(func(tx *database.Tx) error { return tx.UpdateRecord(record) })

		owner.SendEstimateAtCursor(draft.ID, model.DeliveryEmail, cursor).RequireError(apperror.ProposalOutdated)
	}
}

func TestSendIgnoresAChangeToAnotherEstimate(t *testing.T) {
	_, owner := testkit.StartBusiness(t)
	draft := owner.CreateDraft("100")
	owner.CreateDraft("200")

	owner.SendEstimateAtCursor(draft.ID, model.DeliveryEmail, draft.SyncSequence).RequireStatus(http.StatusOK)
}

func TestResendMailsTheClientsCurrentAddress(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")
	updateColumn[model.Client](t, kit, sent.ClientID, "email", "dana@corrected.example")
	kit.Clock.Advance(4 * day)

	resent := testkit.Decode[model.Estimate](owner.Post("/estimates/"+sent.ID.String()+"/resend", testkit.JSON{"deliveryChannel": "email"}))

	assert.Len(t, kit.ListMail("dana@corrected.example"), 1)
	assert.Equal(t, testkit.StartTime.Add(7*day), resent.NextFollowUpAt.UTC())
}

func TestResendRefusesADraft(t *testing.T) {
	_, owner := testkit.StartBusiness(t)

	owner.Post("/estimates/"+owner.CreateDraft("100").ID.String()+"/resend", testkit.JSON{"deliveryChannel": "email"}).
		RequireError(apperror.EstimateNotSent)
}
