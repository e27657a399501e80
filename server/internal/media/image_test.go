package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/media"
)

const locationText = "45.5152N 122.6784W"

// encodeJPEG returns a black image of 400 × 300 whose left half is white.
func encodeJPEG(t *testing.T) []byte {
	t.Helper()
	picture := image.NewGray(image.Rect(0, 0, 400, 300))
	draw.Draw(picture, image.Rect(0, 0, 200, 300), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, picture, nil))
	return encoded.Bytes()
}

func encodeTransparentPNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}

// addExif inserts an EXIF segment with orientation 6 (rotate clockwise) and locationText.
func addExif(encodedJPEG []byte) []byte {
	payload := "Exif\x00\x00" +
		"MM\x00\x2a\x00\x00\x00\x08" + // big-endian TIFF header
		"\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + // one tag: Orientation = 6
		"\x00\x00\x00\x00" + locationText
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(payload)+2))
	return slices.Concat(encodedJPEG[:2], segmentHeader, []byte(payload), encodedJPEG[2:])
}

func saveImage(t *testing.T, store media.Store, content []byte) string {
	t.Helper()
	key, err := media.SaveImage(t.Context(), store, uuid.New(), bytes.NewReader(content))
	require.NoError(t, err)
	return key
}

func getBrightness(pixel color.Color) uint8 {
	return color.GrayModel.Convert(pixel).(color.Gray).Y
}

func TestSaveImageTurnsARotatedJPEGUpright(t *testing.T) {
	store := newDirectoryStore(t)

	key := saveImage(t, store, addExif(encodeJPEG(t)))

	stored, err := jpeg.Decode(openObject(t, store, key))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(300, 400), stored.Bounds().Size())
	assert.Greater(t, getBrightness(stored.At(290, 10)), uint8(240), "the left half is now on top")
}

func TestSaveImageRemovesMetadata(t *testing.T) {
	store := newDirectoryStore(t)

	key := saveImage(t, store, addExif(encodeJPEG(t)))

	stored := string(readFile(t, store, key))
	assert.NotContains(t, stored, "Exif")
	assert.NotContains(t, stored, locationText)
}

func TestSaveImageKeepsATransparentPNG(t *testing.T) {
	store := newDirectoryStore(t)

	key := saveImage(t, store, encodeTransparentPNG(t, 2000, 200))

	stored, err := png.Decode(openObject(t, store, key))
	require.NoError(t, err)
	_, _, _, alpha := stored.At(0, 0).RGBA()
	assert.Zero(t, alpha)
	assert.Equal(t, image.Pt(2000, 200), stored.Bounds().Size())
}

func TestSaveImageRejectsInvalidFiles(t *testing.T) {
	photo := encodeJPEG(t)
	// The frame header holds its marker, length and precision, then the height and the width.
	oversized := slices.Clone(photo)
	copy(oversized[bytes.Index(oversized, []byte{0xff, 0xc0})+5:], []byte{0x20, 0x00, 0x20, 0x00})

	for name, test := range map[string]struct {
		content  []byte
		expected apperror.Code
	}{
		"SVG":            {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), apperror.UnsupportedFileType},
		"truncated JPEG": {photo[:len(photo)/2], apperror.UnsupportedFileType},
		"67 megapixels":  {oversized, apperror.ImageTooLarge},
		"over 15 MB":     {slices.Concat(photo, make([]byte, media.MaxImageBytes)), apperror.FileTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := media.SaveImage(t.Context(), newDirectoryStore(t), uuid.New(), bytes.NewReader(test.content))

			assert.True(t, apperror.HasCode(err, test.expected), "error: %v", err)
		})
	}
}

func TestReadJPEGResizesInProportion(t *testing.T) {
	store := newDirectoryStore(t)
	key := saveImage(t, store, encodeJPEG(t))

	resized, err := media.ReadJPEG(t.Context(), store, key, 200)

	require.NoError(t, err)
	size, err := jpeg.DecodeConfig(bytes.NewReader(resized))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(200, 150), image.Pt(size.Width, size.Height))
}

func TestReadJPEGRendersTransparencyAsWhite(t *testing.T) {
	store := newDirectoryStore(t)
	key := saveImage(t, store, encodeTransparentPNG(t, 40, 40))

	converted, err := media.ReadJPEG(t.Context(), store, key, 200)

	require.NoError(t, err)
	picture, err := jpeg.Decode(bytes.NewReader(converted))
	require.NoError(t, err)
	assert.Greater(t, getBrightness(picture.At(0, 0)), uint8(240))
}
