package estimate

import (
	"context"

	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// Revise returns the estimate to draft as its next version, with a new link. It returns
// estimate_changed unless the status and version are the ones that the user saw.
func (s *Service) Revise(
	ctx context.Context, businessID, id uuid.UUID, expectedStatus model.EstimateStatus, expectedVersion int,
) (*model.Estimate, error) {
	return s.closeVersion(ctx, businessID, id, expectedStatus, expectedVersion, func(tx *database.Tx, estimate *model.Estimate) error {
		if err := payment.CloseRequestsForRevision(tx, estimate); err != nil {
			return err
		}
		estimate.Status, estimate.Version, estimate.PublicToken = model.EstimateDraft, estimate.Version+1, model.NewPublicToken()
		estimate.SentAt, estimate.ViewedAt, estimate.DecidedAt = nil, nil, nil
		estimate.AcceptedByName, estimate.DeclineReason = nil, nil
		estimate.ProposalURL, estimate.PDFPath, estimate.FeeDisclosed = nil, nil, false
		if today := getToday(tx); estimate.ValidUntil < today {
			estimate.ValidUntil = today.AddDays(defaultValidDayCount)
		}
		return saveTransition(tx, estimate, model.TimelineEvent{Kind: model.EventRevised},
			"version", "public_token", "sent_at", "viewed_at", "decided_at", "accepted_by_name", "decline_reason",
			"proposal_url", "pdf_path", "fee_disclosed", "valid_until")
	})
}

// closeVersion expires the estimate's open checkouts at the processor, then runs write.
func (s *Service) closeVersion(
	ctx context.Context, businessID, id uuid.UUID, expectedStatus model.EstimateStatus, expectedVersion int,
	write func(tx *database.Tx, estimate *model.Estimate) error,
) (*model.Estimate, error) {
	checkUnchanged := func(estimate *model.Estimate) error {
		// A phone shows expired by its own clock, possibly before the sweep has stored it.
		isExpiryPending := expectedStatus == model.EstimateExpired && estimate.IsAwaitingDecision()
		if estimate.Version == expectedVersion && (estimate.Status == expectedStatus || isExpiryPending) {
			return nil
		}
		return apperror.New(apperror.EstimateChanged, "estimate %s is %s at version %d, expected %s at version %d",
			id, estimate.Status, estimate.Version, expectedStatus, expectedVersion)
	}

	// The first check keeps a stale request from expiring a checkout that the client has open.
	unlocked, err := database.FindRecord[model.Estimate](s.DB.Query(ctx), businessID, id)
	if err != nil {
		return nil, err
	}
	if err := checkUnchanged(unlocked); err != nil {
		return nil, err
	}
	if err := s.Payments.ExpireOpenCheckouts(ctx, businessID, id); err != nil {
		return nil, err
	}
	return s.writeEstimate(ctx, businessID, id, func(tx *database.Tx, estimate *model.Estimate) error {
		if err := checkUnchanged(estimate); err != nil {
			return err
		}
		return write(tx, estimate)
	})
}
