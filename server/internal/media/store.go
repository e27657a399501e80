// Package media checks uploaded files and keeps them in a directory or an S3-compatible store.
package media

import (
	"context"
	"errors"
	"io"
	"path"
)

// ErrNotFound is returned by Store.Open for a key that holds no file.
var ErrNotFound = errors.New("media file not found")

// Writer stores new files.
type Writer interface {
	// Put streams content to key. If reading content fails, Put returns that error and stores nothing.
	Put(ctx context.Context, key string, content io.Reader) error
}

// Store keeps files under slash-separated keys of the form "<businessID>/<name>.<extension>".
type Store interface {
	Writer
	// Open returns the file at key, or ErrNotFound. The caller closes it.
	Open(ctx context.Context, key string) (*Object, error)
	// Delete removes the file at key. A missing file is not an error.
	Delete(ctx context.Context, key string) error
	// DeleteDirectory removes every file whose key starts with directory and a slash.
	DeleteDirectory(ctx context.Context, directory string) error
}

// Object is an open file.
type Object struct {
	io.ReadSeekCloser
	Size        int64
	ContentType string
}

// contentTypes covers every extension that the Save functions assign. The mime package is not
// used, because its table depends on the host.
var contentTypes = map[string]string{
	".jpg":  "image/jpeg",
	".png":  "image/png",
	".pdf":  "application/pdf",
	".m4a":  "audio/mp4",
	".mp3":  "audio/mpeg",
	".ogg":  "audio/ogg",
	".wav":  "audio/wav",
	".webm": "audio/webm",
}

func getContentType(key string) string {
	if contentType, ok := contentTypes[path.Ext(key)]; ok {
		return contentType
	}
	return "application/octet-stream"
}
