package httpapi

import (
	"context"
	"io"
	"net/http"

	"github.com/labstack/echo/v4"

	"chalkline/server/api"
	"chalkline/server/internal/payment"
)

// StartPayoutOnboarding implements startPayoutOnboarding.
func (s *Server) StartPayoutOnboarding(
	ctx context.Context, _ api.StartPayoutOnboardingRequestObject,
) (api.StartPayoutOnboardingResponseObject, error) {
	onboarding, err := s.Payments.StartOnboarding(ctx, getActor(ctx).BusinessID)
	if err != nil {
		return nil, err
	}
	return api.StartPayoutOnboarding200JSONResponse{URL: onboarding.URL, ReturnURL: onboarding.ReturnURL}, nil
}

// RefreshPayoutStatus implements refreshPayoutStatus.
func (s *Server) RefreshPayoutStatus(
	ctx context.Context, _ api.RefreshPayoutStatusRequestObject,
) (api.RefreshPayoutStatusResponseObject, error) {
	business, err := s.Payments.RefreshPayoutStatus(ctx, getActor(ctx).BusinessID)
	if err != nil {
		return nil, err
	}
	return api.RefreshPayoutStatus200JSONResponse{BusinessResultJSONResponse: api.BusinessResultJSONResponse(*business)}, nil
}

// PreviewPaymentRequest implements previewPaymentRequest.
func (s *Server) PreviewPaymentRequest(
	ctx context.Context, request api.PreviewPaymentRequestRequestObject,
) (api.PreviewPaymentRequestResponseObject, error) {
	body := request.Body
	preview, err := s.Payments.PreviewRequest(ctx, getActor(ctx), payment.PreviewInput{
		EstimateID: body.EstimateID, AmountKind: body.AmountKind, DepositPct: body.DepositPct,
		FixedAmount: body.FixedAmount, Methods: body.Methods, FeePayer: body.FeePayer,
	})
	if err != nil {
		return nil, err
	}
	return api.PreviewPaymentRequest200JSONResponse{
		BaseAmount:      preview.BaseAmount,
		FeePayer:        preview.FeePayer,
		FeeAmount:       preview.FeeAmount,
		ClientCharge:    preview.ClientCharge,
		NetPayout:       preview.NetPayout,
		RemainingAmount: preview.RemainingAmount,
		FeeBreakdowns:   preview.FeeBreakdowns,
	}, nil
}

// CreatePaymentRequest implements createPaymentRequest.
func (s *Server) CreatePaymentRequest(
	ctx context.Context, request api.CreatePaymentRequestRequestObject,
) (api.CreatePaymentRequestResponseObject, error) {
	body := request.Body
	created, err := s.Payments.CreateRequest(ctx, getActor(ctx), payment.RequestInput{
		ID: body.ID,
		PreviewInput: payment.PreviewInput{
			EstimateID: body.EstimateID, AmountKind: body.AmountKind, DepositPct: body.DepositPct,
			FixedAmount: body.FixedAmount, Methods: body.Methods, FeePayer: body.FeePayer,
		},
		ExpectedClientCharge:    body.ExpectedClientCharge,
		ExpectedRemainingAmount: body.ExpectedRemainingAmount,
		ExpectedNetPayout:       body.ExpectedNetPayout,
	})
	if err != nil {
		return nil, err
	}
	return api.CreatePaymentRequest201JSONResponse{PaymentRequestResultJSONResponse: api.PaymentRequestResultJSONResponse(*created)}, nil
}

// CancelPaymentRequest implements cancelPaymentRequest.
func (s *Server) CancelPaymentRequest(
	ctx context.Context, request api.CancelPaymentRequestRequestObject,
) (api.CancelPaymentRequestResponseObject, error) {
	canceled, err := s.Payments.CancelRequest(ctx, getActor(ctx).BusinessID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelPaymentRequest200JSONResponse{PaymentRequestResultJSONResponse: api.PaymentRequestResultJSONResponse(*canceled)}, nil
}

// ReceivePaymentWebhook is outside openapi.yaml, because the body is the processor's and its
// signature covers the raw bytes.
func (s *Server) ReceivePaymentWebhook(c echo.Context) error {
	request := c.Request()
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return err
	}
	if err := s.Payments.ReceiveWebhook(request.Context(), request.Header, body); err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}
