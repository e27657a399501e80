package cleanup_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/dev/testkit"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// prepareUploads returns functions that each upload one kind of file.
func prepareUploads(kit *testkit.Kit, owner *testkit.User) []func() *testkit.Response {
	draft := owner.CreateDraft("100")
	captureID := owner.CreateCapture(draft.ID, model.CaptureDocument, nil)
	return []func() *testkit.Response{
		func() *testkit.Response { return owner.UploadLogo(kit.CreatePNG(4, 4)) },
		func() *testkit.Response { return owner.UploadFile(captureID, kit.CreatePNG(4, 4)) },
		func() *testkit.Response { return owner.SendEstimate(draft.ID, model.DeliverySMS) },
	}
}

func TestFileWhoseRowWasNeverWrittenIsDeleted(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	uploads := prepareUploads(kit, owner)
	// Like a crash, this fault ends each upload between its file and its row.
	require.NoError(t, kit.Query().Exec("ALTER TABLE businesses ADD CHECK (sync_counter < 0) NOT VALID").Error)
	for _, upload := range uploads {
		upload().RequireStatus(http.StatusInternalServerError)
	}
	require.Len(t, kit.ListStoredFiles(), len(uploads))

	kit.Clock.Advance(24 * time.Hour)
	kit.RunSweeps()

	assert.Empty(t, kit.ListStoredFiles())
}

func TestFileCannotBeKeptAfterItsDeletion(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	key := owner.BusinessID.String() + "/note.m4a"
	require.NoError(t, kit.App.Cleaner.Put(t.Context(), key, bytes.NewReader(testkit.SampleAudio)))
	kit.Clock.Advance(24 * time.Hour)
	kit.RunSweeps()

	err := kit.App.DB.Write(t.Context(), func(tx *database.Tx) error { return kit.App.Cleaner.KeepFile(tx, key) })

	assert.ErrorContains(t, err, "already started")
}

func TestFileWhoseRowWasWrittenIsKept(t *testing.T) {
	kit, owner := testkit.StartBusiness(t)
	uploads := prepareUploads(kit, owner)
	for _, upload := range uploads {
		upload().RequireStatus(http.StatusOK)
	}

	kit.Clock.Advance(24 * time.Hour)
	kit.RunSweeps()

	assert.Len(t, kit.ListStoredFiles(), len(uploads))
}
