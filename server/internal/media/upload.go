package media

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
)

// The size limits of uploaded files.
const (
	MaxImageBytes = 15 << 20
	MaxAudioBytes = 25 << 20
	MaxPDFBytes   = 25 << 20
)

// sniffBytes is how much of a file mimetype reads to detect its type.
const sniffBytes = 3072

// fileKind is what an upload may contain.
type fileKind struct {
	description string
	maxBytes    int64
	// extensions maps each accepted MIME type to the extension that it is stored with.
	extensions map[string]string
}

var (
	imageKind = fileKind{"a JPEG or PNG image", MaxImageBytes, map[string]string{
		"image/jpeg": ".jpg",
		"image/png":  ".png",
	}}
	pdfKind = fileKind{"a PDF", MaxPDFBytes, map[string]string{"application/pdf": ".pdf"}}
	// An audio-only MP4 or WebM container is detected as video.
	audioKind = fileKind{"M4A, MP3, Ogg, WAV or WebM audio", MaxAudioBytes, map[string]string{
		"audio/x-m4a": ".m4a",
		"audio/mp4":   ".m4a",
		"video/mp4":   ".m4a",
		"audio/mpeg":  ".mp3",
		"audio/ogg":   ".ogg",
		"audio/wav":   ".wav",
		"video/webm":  ".webm",
	}}
)

// SaveAudio checks the type and size of a voice note, streams it to store and returns its key.
func SaveAudio(ctx context.Context, store Writer, businessID uuid.UUID, content io.Reader) (string, error) {
	return saveUnchanged(ctx, store, businessID, content, audioKind)
}

// SavePDF checks the type and size of a PDF, streams it to store and returns its key.
func SavePDF(ctx context.Context, store Writer, businessID uuid.UUID, content io.Reader) (string, error) {
	return saveUnchanged(ctx, store, businessID, content, pdfKind)
}

func saveUnchanged(ctx context.Context, store Writer, businessID uuid.UUID, content io.Reader, kind fileKind) (string, error) {
	checked, extension, err := checkUpload(content, kind)
	if err != nil {
		return "", err
	}
	return putWithNewKey(ctx, store, businessID, extension, checked)
}

// putWithNewKey never reuses a key, so a stored file is immutable and safe to cache.
func putWithNewKey(ctx context.Context, store Writer, businessID uuid.UUID, extension string, content io.Reader) (string, error) {
	key := businessID.String() + "/" + uuid.NewString() + extension
	if err := store.Put(ctx, key, content); err != nil {
		return "", err
	}
	return key, nil
}

// checkUpload detects the type of content from its first bytes. It returns the extension to store
// it with, and a reader of the whole content that fails once it passes kind.maxBytes.
func checkUpload(content io.Reader, kind fileKind) (io.Reader, string, error) {
	buffered := bufio.NewReader(&sizeLimitedReader{source: content, maxBytes: kind.maxBytes})
	header, err := buffered.Peek(sniffBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, "", fmt.Errorf("read upload: %w", err)
	}
	detectedType := mimetype.Detect(header).String()
	extension, ok := kind.extensions[detectedType]
	if !ok {
		return nil, "", apperror.New(apperror.UnsupportedFileType, "file has type %s, expected %s", detectedType, kind.description)
	}
	return buffered, extension, nil
}

type sizeLimitedReader struct {
	source    io.Reader
	maxBytes  int64
	readBytes int64
}

func (r *sizeLimitedReader) Read(buffer []byte) (int, error) {
	count, err := r.source.Read(buffer)
	r.readBytes += int64(count)
	if r.readBytes > r.maxBytes {
		return 0, apperror.New(apperror.FileTooLarge, "file exceeds %d bytes", r.maxBytes)
	}
	// minio-go takes io.ErrUnexpectedEOF for the end of the content, and would store part of a file.
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return 0, apperror.New(apperror.InvalidRequest, "file is truncated after %d bytes", r.readBytes)
	}
	return count, err
}
