package estimate

import (
	"context"
	"errors"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/validation"
)

// The limits of what the client types, in characters.
const (
	MaxNameLength   = 200
	MaxReasonLength = 2000
)

// The columns that GetProposal loads. Everything else that a client sees is in the proposal.
var (
	viewEstimateColumns = []string{"id", "version", "status", "valid_until", "expiry_time_zone", "decided_at", "accepted_by_name", "decline_reason"}
	viewBusinessColumns = []string{"id", "time_zone", "payout_ready", "payout_account_id"}
)

// ProposalView is a proposal with the current state of its estimate and business. Those two
// hold only viewEstimateColumns and viewBusinessColumns.
type ProposalView struct {
	Proposal model.Proposal `gorm:"embedded"`
	Estimate model.Estimate
	Business model.Business
	// Status is the estimate's status by the clock, so it is expired as soon as the date has passed.
	Status model.EstimateStatus `gorm:"-"`
	// IsReplaced is true once the estimate has been revised. Nothing else may be shown then.
	IsReplaced bool `gorm:"-"`
}

// TableName implements GORM's schema.Tabler.
func (ProposalView) TableName() string { return "proposals" }

// GetProposal returns the proposal with the given token, in one statement.
func (s *Service) GetProposal(ctx context.Context, token string) (*ProposalView, error) {
	var view ProposalView
	err := gorm.ErrRecordNotFound
	if utf8.ValidString(token) && !strings.ContainsRune(token, 0) {
		query := s.DB.Query(ctx)
		err = query.Joins("Estimate", query.Select(viewEstimateColumns)).Joins("Business", query.Select(viewBusinessColumns)).
			Where("proposals.public_token = ?", token).Take(&view).Error
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(apperror.NotFound, "no proposal has this token")
	}
	if err != nil {
		return nil, err
	}
	view.Status = view.Estimate.GetStatusAt(s.DB.Now(), view.Business.TimeZone)
	view.IsReplaced = view.Proposal.Version != view.Estimate.Version
	return &view, nil
}

// MarkViewed records the first view of a sent proposal. Any later view changes nothing.
func (s *Service) MarkViewed(ctx context.Context, token string) error {
	view, err := s.GetProposal(ctx, token)
	if err != nil || view.IsReplaced || view.Status != model.EstimateSent {
		return err
	}
	_, err = s.writeEstimate(ctx, view.Business.ID, view.Estimate.ID, func(tx *database.Tx, estimate *model.Estimate) error {
		if estimate.PublicToken != token || estimate.Status != model.EstimateSent {
			return nil
		}
		estimate.Status, estimate.ViewedAt = model.EstimateViewed, &tx.Now
		return saveTransition(tx, estimate, model.TimelineEvent{Kind: model.EventViewed}, "viewed_at")
	})
	return err
}

// Accept records the client's acceptance under the name that they typed.
func (s *Service) Accept(ctx context.Context, token, typedName string) error {
	name, err := validation.NormalizeRequiredText("name", strings.Join(strings.Fields(typedName), " "), MaxNameLength)
	if err != nil {
		return err
	}
	return s.saveDecision(ctx, token, model.TimelineEvent{Kind: model.EventAccepted, Detail: &name}, func(estimate *model.Estimate) {
		estimate.Status, estimate.AcceptedByName = model.EstimateAccepted, &name
	})
}

// Decline records the client's refusal, with an optional reason.
func (s *Service) Decline(ctx context.Context, token, typedReason string) error {
	// A browser submits each line break as CRLF, but counts it as one character.
	reason, err := validation.NormalizeOptionalText("reason", strings.ReplaceAll(typedReason, "\r\n", "\n"), MaxReasonLength)
	if err != nil {
		return err
	}
	return s.saveDecision(ctx, token, model.TimelineEvent{Kind: model.EventDeclined, Detail: reason}, func(estimate *model.Estimate) {
		estimate.Status, estimate.DeclineReason = model.EstimateDeclined, reason
	})
}

func (s *Service) saveDecision(ctx context.Context, token string, event model.TimelineEvent, applyDecision func(*model.Estimate)) error {
	view, err := s.GetProposal(ctx, token)
	if err != nil {
		return err
	}
	_, err = s.writeEstimate(ctx, view.Business.ID, view.Estimate.ID, func(tx *database.Tx, estimate *model.Estimate) error {
		switch {
		case estimate.PublicToken != token:
			return apperror.New(apperror.ProposalOutdated, "version %d was replaced by version %d", view.Proposal.Version, estimate.Version)
		case estimate.GetStatusAt(tx.Now, tx.Business.TimeZone) == model.EstimateExpired:
			return newExpiredError(estimate)
		case !estimate.IsAwaitingDecision():
			return apperror.New(apperror.ProposalDecided, "estimate %s is already %s", estimate.ID, estimate.Status)
		}

		applyDecision(estimate)
		estimate.DecidedAt = &tx.Now
		if err := saveTransition(tx, estimate, event, "decided_at", "accepted_by_name", "decline_reason"); err != nil {
			return err
		}
		return s.notifyContractors(tx, estimate, &view.Proposal)
	})
	return err
}

// notifyContractors mails the decision to the owner, and to the sender while they are a member.
func (s *Service) notifyContractors(tx *database.Tx, estimate *model.Estimate, proposal *model.Proposal) error {
	var recipients []string
	err := tx.Model(&model.Member{}).
		Where("business_id = ? AND (role = ? OR email = ?)", estimate.BusinessID, model.RoleOwner, proposal.SenderEmail).
		Pluck("email", &recipients).Error
	if err != nil {
		return err
	}
	message := newDecisionMessage(estimate, proposal.Content.ClientName)
	for _, message.To = range recipients {
		if err := s.Outbox.Enqueue(tx, message); err != nil {
			return err
		}
	}
	return nil
}
