package httpapi

import (
	"context"
	"net/url"
	"strconv"

	"chalkline/server/api"
	"chalkline/server/internal/apperror"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
)

// maxFormMemoryBytes is how much of a form stays in memory. The rest goes to a temporary file.
const maxFormMemoryBytes = 1 << 20

// SendEstimate implements sendEstimate.
func (s *Server) SendEstimate(ctx context.Context, request api.SendEstimateRequestObject) (api.SendEstimateResponseObject, error) {
	form, err := request.Body.ReadForm(maxFormMemoryBytes)
	if err != nil {
		return nil, wrapBodyError(err)
	}
	defer func() { _ = form.RemoveAll() }()

	input, err := parseSendFields(form.Value)
	if err != nil {
		return nil, err
	}
	if len(form.File["pdf"]) == 0 {
		return nil, apperror.NewFieldError("pdf", apperror.RuleRequired, "the form has no file named pdf")
	}
	pdf, err := form.File["pdf"][0].Open()
	if err != nil {
		return nil, err
	}
	defer pdf.Close()
	input.PDF = pdf

	updated, err := s.Estimates.Send(ctx, getActor(ctx), request.ID, input)
	if err != nil {
		return nil, err
	}
	return api.SendEstimate200JSONResponse{EstimateResultJSONResponse: api.EstimateResultJSONResponse(*updated)}, nil
}

func parseSendFields(fields url.Values) (estimate.SendInput, error) {
	channel := model.DeliveryChannel(fields.Get("deliveryChannel"))
	if channel != model.DeliveryEmail && channel != model.DeliverySMS {
		return estimate.SendInput{}, apperror.NewFieldError("deliveryChannel", apperror.RuleInvalid,
			"deliveryChannel is %q, expected email or sms", channel)
	}
	cursor, err := strconv.ParseInt(fields.Get("cursor"), 10, 64)
	if err != nil {
		return estimate.SendInput{}, apperror.NewFieldError("cursor", apperror.RuleInvalid,
			"cursor is %q, expected an integer", fields.Get("cursor"))
	}
	return estimate.SendInput{DeliveryChannel: channel, Cursor: cursor}, nil
}

// ResendEstimate implements resendEstimate.
func (s *Server) ResendEstimate(ctx context.Context, request api.ResendEstimateRequestObject) (api.ResendEstimateResponseObject, error) {
	updated, err := s.Estimates.Resend(ctx, getActor(ctx), request.ID, request.Body.DeliveryChannel)
	if err != nil {
		return nil, err
	}
	return api.ResendEstimate200JSONResponse{EstimateResultJSONResponse: api.EstimateResultJSONResponse(*updated)}, nil
}

// ReviseEstimate implements reviseEstimate.
func (s *Server) ReviseEstimate(ctx context.Context, request api.ReviseEstimateRequestObject) (api.ReviseEstimateResponseObject, error) {
	updated, err := s.Estimates.Revise(ctx, getActor(ctx).BusinessID, request.ID, request.Body.ExpectedStatus, request.Body.ExpectedVersion)
	if err != nil {
		return nil, err
	}
	return api.ReviseEstimate200JSONResponse{EstimateResultJSONResponse: api.EstimateResultJSONResponse(*updated)}, nil
}
