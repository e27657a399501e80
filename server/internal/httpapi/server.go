// Package httpapi serves the operations of openapi.yaml.
package httpapi

import (
	"context"
	"log/slog"

	"chalkline/server/api"
	"chalkline/server/internal/account"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/auth"
	"chalkline/server/internal/business"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/payment"
	"chalkline/server/internal/realtime"
)

// Capabilities are the optional features that this server has been given.
type Capabilities struct {
	PaymentsEnabled      bool
	AssistantEnabled     bool
	TranscriptionEnabled bool
}

// Server implements the generated interface. Its handlers run after the access and schema checks.
type Server struct {
	Logger       *slog.Logger
	Capabilities Capabilities
	// CheckHealth returns an error unless PostgreSQL and Redis answer.
	CheckHealth func(ctx context.Context) error
	// Stopping is closed when the instance begins to shut down.
	Stopping <-chan struct{}

	Hub        *realtime.Hub
	Auth       *auth.Service
	Accounts   *account.Service
	Businesses *business.Service
	Estimates  *estimate.Service
	Payments   *payment.Service
	SyncServices
}

var _ api.StrictServerInterface = (*Server)(nil)

// GetHealth implements getHealth.
func (s *Server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := s.CheckHealth(ctx); err != nil {
		s.Logger.ErrorContext(ctx, "health check failed", "error", err)
		return nil, apperror.New(apperror.ServiceUnavailable, "PostgreSQL or Redis does not answer")
	}
	return api.GetHealth200Response{}, nil
}
