package datasync_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/api"
	"chalkline/server/dev/testkit"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/model"
)

func TestAnUploadReachesOtherPhonesBySync(t *testing.T) {
	kit, owner := startWithOwner(t)
	captureID := owner.CreateCapture(owner.CreateDraft().ID, model.CapturePhoto, nil)
	before := owner.Pull(0)

	stored := testkit.Decode[api.StoredMedia](owner.UploadFile(captureID, kit.CreatePNG(4, 3)))

	after := owner.Pull(before.Cursor)
	require.Len(t, after.Captures, 1)
	assert.Equal(t, model.UploadLocal, before.Captures[0].UploadState)
	assert.Equal(t, model.UploadDone, after.Captures[0].UploadState)
	assert.Equal(t, &stored.MediaPath, after.Captures[0].MediaPath)
}

func TestAMemberCanDownloadAFile(t *testing.T) {
	kit, owner := startWithOwner(t)
	captureID := owner.CreateCaptureWithFile(owner.CreateDraft().ID, model.CaptureVoice, testkit.SampleAudio)

	response := kit.CreateMember(owner).Get("/media/" + captureID.String()).RequireStatus(http.StatusOK)

	assert.Equal(t, testkit.SampleAudio, response.Body)
	assert.Equal(t, "audio/mp4", response.Header.Get("Content-Type"))
}

func TestAnotherBusinessCannotReadOrReplaceAFile(t *testing.T) {
	kit, owner := startWithOwner(t)
	captureID := owner.CreateCaptureWithFile(owner.CreateDraft().ID, model.CapturePhoto, kit.CreatePNG(4, 3))
	stranger := kit.CreateOwner()

	stranger.Get("/media/" + captureID.String()).RequireError(apperror.NotFound)
	stranger.UploadFile(captureID, kit.CreatePNG(4, 3)).RequireError(apperror.NotFound)
}

func TestRepeatedUploadsKeepOneFile(t *testing.T) {
	kit, owner := startWithOwner(t)
	captureID := owner.CreateCapture(owner.CreateDraft().ID, model.CapturePhoto, nil)

	keys := make([]string, 6)
	var uploads sync.WaitGroup
	for index := range keys {
		uploads.Go(func() {
			keys[index] = testkit.Decode[api.StoredMedia](owner.UploadFile(captureID, kit.CreatePNG(400, 300))).MediaPath
		})
	}
	uploads.Wait()

	for _, key := range keys {
		assert.Equal(t, []string{key}, kit.ListStoredFiles())
	}
}

func TestAFileMustMatchTheKindOfItsCapture(t *testing.T) {
	kit, owner := startWithOwner(t)
	estimateID := owner.CreateDraft().ID

	for kind, content := range map[model.CaptureKind][]byte{
		model.CapturePhoto: testkit.SampleAudio,
		model.CaptureVoice: kit.CreatePNG(4, 3),
		model.CaptureText:  kit.CreatePNG(4, 3),
	} {
		owner.UploadFile(owner.CreateCapture(estimateID, kind, nil), content).RequireError(apperror.UnsupportedFileType)
	}

	assert.Empty(t, kit.ListStoredFiles())
}

func TestDeletingARecordDeletesItsFiles(t *testing.T) {
	kit, owner := startWithOwner(t)

	for _, entity := range []model.Entity{model.EntityCapture, model.EntityEstimate, model.EntityClient} {
		draft := owner.CreateDraft()
		captureID := owner.CreateCaptureWithFile(draft.ID, model.CapturePhoto, kit.CreatePNG(4, 3))
		idsByEntity := map[model.Entity]api.ID{model.EntityCapture: captureID, model.EntityEstimate: draft.ID, model.EntityClient: draft.ClientID}

		owner.Apply(testkit.NewDeletion(entity, idsByEntity[entity]))

		assert.Empty(t, kit.ListStoredFiles(), entity)
	}
}

func TestThePhotoOfASentProposalCannotBeDeleted(t *testing.T) {
	kit, owner := startWithOwner(t)
	draft := owner.CreateDraft("100")
	captureID := owner.CreateCaptureWithFile(draft.ID, model.CapturePhoto, kit.CreatePNG(4, 3))
	owner.SendEstimate(draft.ID, model.DeliverySMS).RequireStatus(http.StatusOK)

	requireRefusal(t, owner, testkit.NewDeletion(model.EntityCapture, captureID), apperror.EstimateNotDraft)

	assert.Contains(t, kit.ListStoredFiles(), *testkit.Reload[model.Capture](kit, captureID).MediaPath)
}
