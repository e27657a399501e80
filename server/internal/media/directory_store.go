package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
)

const temporarySuffix = ".tmp"

// DirectoryStore keeps files under one directory. No key can reach outside it.
type DirectoryStore struct {
	root *os.Root
}

// NewDirectoryStore opens directory, and creates it if it is missing.
func NewDirectoryStore(directory string) (*DirectoryStore, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open media directory: %w", err)
	}
	return &DirectoryStore{root: root}, nil
}

// Put writes a temporary file and renames it, so that a reader never sees part of a file.
func (s *DirectoryStore) Put(_ context.Context, key string, content io.Reader) error {
	if err := s.root.MkdirAll(path.Dir(key), 0o750); err != nil {
		return fmt.Errorf("create directory of %q: %w", key, err)
	}
	temporaryKey := key + temporarySuffix
	if err := s.writeFile(temporaryKey, content); err != nil {
		_ = s.root.Remove(temporaryKey)
		return fmt.Errorf("write %q: %w", key, err)
	}
	return s.root.Rename(temporaryKey, key)
}

func (s *DirectoryStore) writeFile(key string, content io.Reader) error {
	file, err := s.root.OpenFile(key, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	_, copyErr := io.Copy(file, content)
	return errors.Join(copyErr, file.Sync(), file.Close())
}

// Open implements Store.
func (s *DirectoryStore) Open(_ context.Context, key string) (*Object, error) {
	file, err := s.root.Open(key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return &Object{ReadSeekCloser: file, Size: info.Size(), ContentType: getContentType(key)}, nil
}

// Delete also removes the temporary file of a Put that a crash interrupted.
func (s *DirectoryStore) Delete(_ context.Context, key string) error {
	for _, name := range []string{key + temporarySuffix, key} {
		if err := s.root.Remove(name); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// DeleteDirectory implements Store.
func (s *DirectoryStore) DeleteDirectory(_ context.Context, directory string) error {
	return s.root.RemoveAll(directory)
}
