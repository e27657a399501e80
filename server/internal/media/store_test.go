package media_test

import (
	"bytes"
	"errors"
	"io"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/media"
)

func newDirectoryStore(t *testing.T) media.Store {
	t.Helper()
	store, err := media.NewDirectoryStore(t.TempDir())
	require.NoError(t, err)
	return store
}

func newS3Store(t *testing.T) media.Store {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("media"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	store, err := media.NewS3Store(media.S3Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: "media", AccessKeyID: "key", SecretAccessKey: "secret",
	})
	require.NoError(t, err)
	return store
}

// runOnEachStore runs one case of the Store contract against both implementations.
func runOnEachStore(t *testing.T, test func(t *testing.T, store media.Store)) {
	t.Helper()
	t.Run("directory", func(t *testing.T) { test(t, newDirectoryStore(t)) })
	t.Run("S3", func(t *testing.T) { test(t, newS3Store(t)) })
}

func putText(t *testing.T, store media.Store, key, text string) {
	t.Helper()
	require.NoError(t, store.Put(t.Context(), key, strings.NewReader(text)))
}

func openObject(t *testing.T, store media.Store, key string) *media.Object {
	t.Helper()
	object, err := store.Open(t.Context(), key)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, object.Close()) })
	return object
}

func readFile(t *testing.T, store media.Store, key string) []byte {
	t.Helper()
	content, err := io.ReadAll(openObject(t, store, key))
	require.NoError(t, err)
	return content
}

func assertMissing(t *testing.T, store media.Store, key string) {
	t.Helper()
	_, err := store.Open(t.Context(), key)
	assert.ErrorIs(t, err, media.ErrNotFound)
}

func TestStoreReturnsAFileOfSeveralPartsUnchanged(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		content := bytes.Repeat([]byte("0123456789"), 600_000)

		require.NoError(t, store.Put(t.Context(), "a/note.m4a", bytes.NewReader(content)))

		assert.True(t, bytes.Equal(content, readFile(t, store, "a/note.m4a")))
	})
}

func TestStoreReportsSizeAndContentType(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		putText(t, store, "a/note.m4a", "audio")

		object := openObject(t, store, "a/note.m4a")

		assert.EqualValues(t, 5, object.Size)
		assert.Equal(t, "audio/mp4", object.ContentType)
	})
}

func TestStoreReadsFromAnOffset(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		putText(t, store, "a/note.m4a", "0123456789")
		object := openObject(t, store, "a/note.m4a")

		_, err := object.Seek(7, io.SeekStart)
		require.NoError(t, err)
		content, err := io.ReadAll(object)

		require.NoError(t, err)
		assert.Equal(t, "789", string(content))
	})
}

func TestStoreKeepsNothingWhenTheContentFails(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		readErr := errors.New("connection reset")

		err := store.Put(t.Context(), "a/note.m4a", io.MultiReader(strings.NewReader("start"), iotest.ErrReader(readErr)))

		require.ErrorIs(t, err, readErr)
		assertMissing(t, store, "a/note.m4a")
	})
}

func TestStoreDeletesIdempotently(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		putText(t, store, "a/photo.jpg", "image")

		require.NoError(t, store.Delete(t.Context(), "a/photo.jpg"))
		require.NoError(t, store.Delete(t.Context(), "a/photo.jpg"))

		assertMissing(t, store, "a/photo.jpg")
	})
}

func TestDirectoryStoreDeletesThePartialFileOfAnInterruptedPut(t *testing.T) {
	directory := t.TempDir()
	store, err := media.NewDirectoryStore(directory)
	require.NoError(t, err)
	partialPath := filepath.Join(directory, "note.m4a.tmp")
	require.NoError(t, os.WriteFile(partialPath, []byte("aud"), 0o600))

	require.NoError(t, store.Delete(t.Context(), "note.m4a"))

	assert.NoFileExists(t, partialPath)
}

func TestStoreDeletesOneDirectoryOnly(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		putText(t, store, "a/photo.jpg", "deleted")
		putText(t, store, "ab/photo.jpg", "kept")

		require.NoError(t, store.DeleteDirectory(t.Context(), "a"))

		assertMissing(t, store, "a/photo.jpg")
		assert.Equal(t, "kept", string(readFile(t, store, "ab/photo.jpg")))
	})
}
