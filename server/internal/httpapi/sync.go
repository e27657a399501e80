package httpapi

import (
	"context"

	"chalkline/server/api"
	"chalkline/server/internal/assistant"
	"chalkline/server/internal/datasync"
)

// SyncServices are the services behind sync, media and the assistant.
type SyncServices struct {
	Sync      *datasync.Service
	Assistant *assistant.Service
}

// PullChanges implements pullChanges.
func (s *Server) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	page, err := s.Sync.Pull(ctx, getActor(ctx), request.Params.Since)
	if err != nil {
		return nil, err
	}
	return api.PullChanges200JSONResponse(*page), nil
}

// PushChanges implements pushChanges.
func (s *Server) PushChanges(ctx context.Context, request api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	result, err := s.Sync.Push(ctx, getActor(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.PushChanges200JSONResponse(*result), nil
}

// GetMedia implements getMedia.
func (s *Server) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	file, err := s.Sync.OpenCaptureFile(ctx, getActor(ctx).BusinessID, request.CaptureID)
	if err != nil {
		return nil, err
	}
	// The generated response closes Body.
	return api.GetMedia200AsteriskResponse{FileResultAsteriskResponse: api.FileResultAsteriskResponse{
		Body: file, ContentType: file.ContentType, ContentLength: file.Size,
	}}, nil
}

// UploadMedia implements uploadMedia.
func (s *Server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	key, err := s.Sync.UploadCaptureFile(ctx, getActor(ctx).BusinessID, request.CaptureID, content)
	if err != nil {
		return nil, err
	}
	return api.UploadMedia200JSONResponse{MediaPath: key}, nil
}
