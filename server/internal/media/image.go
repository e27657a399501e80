package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"chalkline/server/internal/apperror"
)

const (
	maxImagePixels = 50_000_000
	jpegQuality    = 88
)

// pixelBudget bounds the pixels that the process holds decoded at one time, and so its memory.
var pixelBudget = semaphore.NewWeighted(maxImagePixels)

// SaveImage checks the type and size of a JPEG or PNG, stores it and returns its key. The image is
// turned upright and encoded again in its own format, which keeps transparency and drops all
// metadata, location included.
func SaveImage(ctx context.Context, store Writer, businessID uuid.UUID, content io.Reader) (string, error) {
	checked, extension, err := checkUpload(content, imageKind)
	if err != nil {
		return "", err
	}
	original, err := io.ReadAll(checked)
	if err != nil {
		return "", fmt.Errorf("read upload: %w", err)
	}
	format, err := imaging.FormatFromExtension(extension)
	if err != nil {
		return "", err
	}
	normalized, err := transcodeImage(ctx, original, format, func(upright image.Image) image.Image { return upright })
	if err != nil {
		return "", err
	}
	return putWithNewKey(ctx, store, businessID, extension, bytes.NewReader(normalized))
}

// ReadJPEG returns the stored image at key as a JPEG whose sides are at most maxSidePixels.
func ReadJPEG(ctx context.Context, store Store, key string, maxSidePixels int) ([]byte, error) {
	object, err := store.Open(ctx, key)
	if err != nil {
		return nil, err
	}
	stored, err := io.ReadAll(object)
	if err = errors.Join(err, object.Close()); err != nil {
		return nil, fmt.Errorf("read %q: %w", key, err)
	}
	if size, err := jpeg.DecodeConfig(bytes.NewReader(stored)); err == nil && max(size.Width, size.Height) <= maxSidePixels {
		return stored, nil
	}
	return transcodeImage(ctx, stored, imaging.JPEG, func(upright image.Image) image.Image {
		resized := imaging.Fit(upright, maxSidePixels, maxSidePixels, imaging.Linear)
		return imaging.PasteOntoBackground(resized, color.White)
	})
}

func transcodeImage(ctx context.Context, source []byte, format imaging.Format, transform func(image.Image) image.Image) ([]byte, error) {
	size, _, err := image.DecodeConfig(bytes.NewReader(source))
	if err != nil {
		return nil, newUndecodableError(err)
	}
	pixelCount := int64(size.Width) * int64(size.Height)
	if pixelCount > maxImagePixels {
		return nil, apperror.New(apperror.ImageTooLarge, "image of %d × %d exceeds %d pixels", size.Width, size.Height, maxImagePixels)
	}
	if err := pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer pixelBudget.Release(pixelCount)

	upright, err := imaging.Decode(bytes.NewReader(source), imaging.Backends(imaging.GO_IMAGE), imaging.MaxPixels(maxImagePixels))
	if err != nil {
		return nil, newUndecodableError(err)
	}
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, transform(upright), format, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode image as %s: %w", format, err)
	}
	return encoded.Bytes(), nil
}

func newUndecodableError(cause error) error {
	return apperror.New(apperror.UnsupportedFileType, "file is not a decodable image: %v", cause)
}
