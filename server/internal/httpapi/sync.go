package httpapi

import (
	"context"
	"errors"

	"chalkline/server/api"
)

// SyncServices are the services behind sync, media and the assistant.
type SyncServices struct{}

// PullChanges implements pullChanges.
func (s *Server) PullChanges(_ context.Context, _ api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// PushChanges implements pushChanges.
func (s *Server) PushChanges(_ context.Context, _ api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// GetMedia implements getMedia.
func (s *Server) GetMedia(_ context.Context, _ api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// UploadMedia implements uploadMedia.
func (s *Server) UploadMedia(_ context.Context, _ api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	return nil, errors.ErrUnsupported
}
