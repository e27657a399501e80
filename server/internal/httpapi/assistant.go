package httpapi

import (
	"context"
	"errors"

	"chalkline/server/api"
)

// GenerateEstimate implements generateEstimate.
func (s *Server) GenerateEstimate(_ context.Context, _ api.GenerateEstimateRequestObject) (api.GenerateEstimateResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// CancelGeneration implements cancelGeneration.
func (s *Server) CancelGeneration(_ context.Context, _ api.CancelGenerationRequestObject) (api.CancelGenerationResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// RetryTranscription implements retryTranscription.
func (s *Server) RetryTranscription(_ context.Context, _ api.RetryTranscriptionRequestObject) (api.RetryTranscriptionResponseObject, error) {
	return nil, errors.ErrUnsupported
}
