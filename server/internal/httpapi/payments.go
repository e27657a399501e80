package httpapi

import (
	"context"
	"errors"

	"chalkline/server/api"
)

// StartPayoutOnboarding implements startPayoutOnboarding.
func (s *Server) StartPayoutOnboarding(_ context.Context, _ api.StartPayoutOnboardingRequestObject) (api.StartPayoutOnboardingResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// RefreshPayoutStatus implements refreshPayoutStatus.
func (s *Server) RefreshPayoutStatus(_ context.Context, _ api.RefreshPayoutStatusRequestObject) (api.RefreshPayoutStatusResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// PreviewPaymentRequest implements previewPaymentRequest.
func (s *Server) PreviewPaymentRequest(_ context.Context, _ api.PreviewPaymentRequestRequestObject) (api.PreviewPaymentRequestResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// CreatePaymentRequest implements createPaymentRequest.
func (s *Server) CreatePaymentRequest(_ context.Context, _ api.CreatePaymentRequestRequestObject) (api.CreatePaymentRequestResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// CancelPaymentRequest implements cancelPaymentRequest.
func (s *Server) CancelPaymentRequest(_ context.Context, _ api.CancelPaymentRequestRequestObject) (api.CancelPaymentRequestResponseObject, error) {
	return nil, errors.ErrUnsupported
}
