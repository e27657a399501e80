package estimate_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

func TestDeleteRemovesTheRecordsAndFilesAndLeavesATombstone(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	draft := owner.CreateDraft("100")
	photoPath := owner.BusinessID.String() + "/photo.png"
	require.NoError(t, kit.App.Store.Put(t.Context(), photoPath, bytes.NewReader(kit.CreatePNG(4, 4))))
	addCapture(owner, draft.ID, model.Capture{Kind: model.CapturePhoto, MediaPath: &photoPath})
	owner.SendEstimate(draft.ID, model.DeliverySMS).RequireStatus(http.StatusOK)
	require.Len(t, kit.ListStoredFiles(), 2)

	require.NoError(t, kit.App.Estimates.Delete(t.Context(), owner.BusinessID, draft.ID, model.EstimateSent, 1, nil))

	assert.Empty(t, kit.ListStoredFiles())
	assert.Zero(t, testkit.CountRecords[model.Capture](kit))
	assert.Zero(t, testkit.CountRecords[model.Proposal](kit))
	assert.Equal(t, model.EntityEstimate, testkit.Reload[model.Deletion](kit, draft.ID).Entity)
}

func TestDeleteRefusesAnEstimateThatWasAcceptedMeanwhile(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	accepted := owner.CreateAcceptedEstimate("100")

	requireCode(t, apperror.EstimateChanged, kit.App.Estimates.Delete(t.Context(), owner.BusinessID, accepted.ID, model.EstimateSent, 1, nil))
}

func TestNumberOfADeletedEstimateIsNotReused(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	first := owner.CreateDraft()
	require.NoError(t, kit.App.Estimates.Delete(t.Context(), owner.BusinessID, first.ID, model.EstimateDraft, 1, nil))

	assert.Equal(t, first.Number+1, owner.CreateDraft().Number)
}

func TestDeleteDraftsRefusesAClientWithASentEstimate(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	sent := owner.CreateSentEstimate("100")

	owner.Write(func(tx *database.Tx) error {
		requireCode(t, apperror.ClientHasEstimates, kit.App.Estimates.DeleteDrafts(tx, sent.ClientID))
		return nil
	})
}
