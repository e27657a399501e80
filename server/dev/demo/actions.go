package demo

import (
	"bytes"
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/dev/fakeprocessor"
	"chalkline/server/internal/database"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// jobState is a job while its history is replayed.
type jobState struct {
	*seeder
	job        job
	actor      model.Actor
	estimateID uuid.UUID
	// estimate is reloaded before each action.
	estimate *model.Estimate
	// requestID is the latest payment request.
	requestID uuid.UUID
}

// action is something that the contractor, the client or the processor did.
type action func(ctx context.Context, j *jobState) error

func send(ctx context.Context, j *jobState) error {
	pdf, err := j.renderPDF(ctx)
	if err != nil {
		return err
	}
	_, err = j.server.Estimates.Send(ctx, j.actor, j.estimateID, estimate.SendInput{
		DeliveryChannel: model.DeliveryEmail, Cursor: math.MaxInt64, PDF: bytes.NewReader(pdf),
	})
	return err
}

func view(ctx context.Context, j *jobState) error {
	return j.server.Estimates.MarkViewed(ctx, j.estimate.PublicToken)
}

func accept(ctx context.Context, j *jobState) error {
	return j.server.Estimates.Accept(ctx, j.estimate.PublicToken, j.job.client)
}

func decline(reason string) action {
	return func(ctx context.Context, j *jobState) error {
		return j.server.Estimates.Decline(ctx, j.estimate.PublicToken, reason)
	}
}

func expire(ctx context.Context, j *jobState) error { return j.server.Estimates.ExpireOverdue(ctx) }

func revise(ctx context.Context, j *jobState) error {
	_, err := j.server.Estimates.Revise(ctx, j.actor.BusinessID, j.estimateID, j.estimate.Status, j.estimate.Version)
	return err
}

func requestDeposit(depositPct int64) action {
	return func(ctx context.Context, j *jobState) error {
		return j.requestPayment(ctx, payment.PreviewInput{AmountKind: model.AmountDeposit, DepositPct: new(decimal.NewFromInt(depositPct))})
	}
}

func requestBalance(ctx context.Context, j *jobState) error {
	return j.requestPayment(ctx, payment.PreviewInput{AmountKind: model.AmountFull})
}

func (j *jobState) requestPayment(ctx context.Context, input payment.PreviewInput) error {
	input.EstimateID, input.Methods = j.estimateID, []model.PaymentMethod{model.MethodCard, model.MethodBankDebit}
	preview, err := j.server.Payments.PreviewRequest(ctx, j.actor, input)
	if err != nil {
		return err
	}
	j.requestID = uuid.New()
	_, err = j.server.Payments.CreateRequest(ctx, j.actor, payment.RequestInput{
		PreviewInput: input, ID: j.requestID,
		ExpectedClientCharge: preview.ClientCharge, ExpectedRemainingAmount: preview.RemainingAmount,
	})
	return err
}

func cancelRequest(ctx context.Context, j *jobState) error {
	_, err := j.server.Payments.CancelRequest(ctx, j.actor.BusinessID, j.requestID)
	return err
}

// pay opens a checkout for the latest request and completes it with scenario.
func pay(scenario fakeprocessor.Scenario) action {
	return func(ctx context.Context, j *jobState) error {
		view, err := j.server.Estimates.GetProposal(ctx, j.estimate.PublicToken)
		if err != nil {
			return err
		}
		input := payment.CheckoutInput{Business: &view.Business, Proposal: &view.Proposal, RequestID: j.requestID, Method: model.MethodCard}
		if scenario == fakeprocessor.ScenarioBankDebit {
			input.Method = model.MethodBankDebit
		}
		if _, err := j.server.Payments.StartCheckout(ctx, input); err != nil {
			return err
		}
		return advancePayment(scenario)(ctx, j)
	}
}

// advancePayment runs scenario on the latest request's checkout and applies its event.
func advancePayment(scenario fakeprocessor.Scenario) action {
	return func(ctx context.Context, j *jobState) error {
		request, err := database.FindRecord[model.PaymentRequest](j.server.DB.Query(ctx), j.actor.BusinessID, j.requestID)
		if err != nil {
			return err
		}
		if err := j.processor.RunScenario(request.ProviderRef, scenario); err != nil {
			return err
		}
		return j.server.Payments.ApplyEvent(ctx, payment.Event{Subject: payment.SubjectCheckout, Ref: request.ProviderRef})
	}
}
