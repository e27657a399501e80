package media_test

import (
	"io"
	"path"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/media"
)

const (
	iosAudioHeader     = "\x00\x00\x00\x1cftypM4A \x00\x00\x00\x00M4A mp42isom"
	androidAudioHeader = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42"
	pdfHeader          = "%PDF-1.7\n"
)

func padToLength(header string, length int) io.Reader {
	return strings.NewReader(header + strings.Repeat("\x00", length-len(header)))
}

func TestSaveAudioStoresPhoneRecordingsAsM4A(t *testing.T) {
	for name, header := range map[string]string{"iOS": iosAudioHeader, "Android": androidAudioHeader} {
		t.Run(name, func(t *testing.T) {
			store := newDirectoryStore(t)

			key, err := media.SaveAudio(t.Context(), store, uuid.New(), strings.NewReader(header))

			require.NoError(t, err)
			assert.Equal(t, ".m4a", path.Ext(key))
			assert.Equal(t, header, string(readFile(t, store, key)))
		})
	}
}

func TestSavePDFStoresTheFileInTheBusinessDirectory(t *testing.T) {
	businessID := uuid.New()

	key, err := media.SavePDF(t.Context(), newDirectoryStore(t), businessID, strings.NewReader(pdfHeader))

	require.NoError(t, err)
	assert.Equal(t, businessID.String(), path.Dir(key))
}

func TestSavePDFRejectsOtherContent(t *testing.T) {
	for name, content := range map[string]string{"HTML": "<html><script></script>", "empty": "", "audio": iosAudioHeader} {
		t.Run(name, func(t *testing.T) {
			_, err := media.SavePDF(t.Context(), newDirectoryStore(t), uuid.New(), strings.NewReader(content))

			assert.True(t, apperror.HasCode(err, apperror.UnsupportedFileType), "error: %v", err)
		})
	}
}

func TestSavePDFAcceptsAFileAtTheSizeLimit(t *testing.T) {
	_, err := media.SavePDF(t.Context(), newDirectoryStore(t), uuid.New(), padToLength(pdfHeader, media.MaxPDFBytes))

	assert.NoError(t, err)
}

func TestSaveAudioRejectsAFileOverTheSizeLimit(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		_, err := media.SaveAudio(t.Context(), store, uuid.New(), padToLength(iosAudioHeader, media.MaxAudioBytes+1))

		assert.True(t, apperror.HasCode(err, apperror.FileTooLarge), "error: %v", err)
	})
}

func TestSaveAudioRejectsATruncatedUpload(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store media.Store) {
		truncated := io.MultiReader(padToLength(iosAudioHeader, 10_000), iotest.ErrReader(io.ErrUnexpectedEOF))

		_, err := media.SaveAudio(t.Context(), store, uuid.New(), truncated)

		assert.True(t, apperror.HasCode(err, apperror.InvalidRequest), "error: %v", err)
	})
}
