package httpapi

import (
	"context"

	"chalkline/server/api"
)

// GenerateEstimate implements generateEstimate.
func (s *Server) GenerateEstimate(ctx context.Context, request api.GenerateEstimateRequestObject) (api.GenerateEstimateResponseObject, error) {
	generated, err := s.Assistant.Generate(ctx, getActor(ctx).BusinessID, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.GenerateEstimate200JSONResponse(*generated), nil
}

// CancelGeneration implements cancelGeneration.
func (s *Server) CancelGeneration(ctx context.Context, request api.CancelGenerationRequestObject) (api.CancelGenerationResponseObject, error) {
	return api.CancelGeneration204Response{}, s.Assistant.CancelGeneration(ctx, getActor(ctx).BusinessID, request.ID)
}

// RetryTranscription implements retryTranscription.
func (s *Server) RetryTranscription(ctx context.Context, request api.RetryTranscriptionRequestObject) (api.RetryTranscriptionResponseObject, error) {
	return api.RetryTranscription204Response{}, s.Assistant.RetryTranscription(ctx, getActor(ctx).BusinessID, request.ID)
}
