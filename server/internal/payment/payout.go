package payment

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// Onboarding is a visit to the processor's payout onboarding.
type Onboarding struct {
	URL       string
	ReturnURL string
}

// StartOnboarding returns a single-use link to the onboarding of the business's payout account.
func (s *Service) StartOnboarding(ctx context.Context, businessID uuid.UUID) (*Onboarding, error) {
	business, err := s.findBusiness(ctx, businessID)
	if err != nil {
		return nil, err
	}
	params := OnboardingParams{BusinessID: businessID, BusinessName: business.Name, ReturnURL: s.publicURL + OnboardingReturnPath}
	link, err := callProcessor(ctx, s, Processor.CreateOnboardingLink, params)
	if err != nil {
		return nil, err
	}

	if business.PayoutAccountID == nil || *business.PayoutAccountID != link.AccountRef {
		err := s.db.WriteBusiness(ctx, businessID, func(tx *database.Tx) error {
			tx.Business.PayoutAccountID, tx.Business.PayoutReady = &link.AccountRef, false
			return tx.UpdateRecord(tx.Business, "payout_account_id", "payout_ready")
		})
		if err != nil {
			return nil, err
		}
	}
	return &Onboarding{URL: link.URL, ReturnURL: params.ReturnURL}, nil
}

// RefreshPayoutStatus stores the processor's current answer as PayoutReady, and returns the business.
func (s *Service) RefreshPayoutStatus(ctx context.Context, businessID uuid.UUID) (*model.Business, error) {
	// Every write is followed by another read, so a stale answer never has the last word.
	for {
		business, err := s.findBusiness(ctx, businessID)
		if err != nil || business.PayoutAccountID == nil {
			return business, err
		}
		isReady, err := callProcessor(ctx, s, Processor.IsPayoutReady, *business.PayoutAccountID)
		if err != nil {
			return nil, err
		}
		if isReady == business.PayoutReady {
			return business, nil
		}
		err = s.db.WriteBusiness(ctx, businessID, func(tx *database.Tx) error {
			tx.Business.PayoutReady = isReady
			return tx.UpdateRecord(tx.Business, "payout_ready")
		})
		if err != nil {
			return nil, err
		}
	}
}

// reconcileAccount ignores an account whose business has been deleted.
func (s *Service) reconcileAccount(ctx context.Context, accountRef string) error {
	var business model.Business
	err := s.db.Query(ctx).Select("id").Where("payout_account_id = ?", accountRef).Take(&business).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	_, err = s.RefreshPayoutStatus(ctx, business.ID)
	return err
}

func (s *Service) checkPayoutReady(isPayoutReady bool) error {
	if err := s.checkPaymentsEnabled(); err != nil {
		return err
	}
	if !isPayoutReady {
		return apperror.New(apperror.PayoutNotReady, "payoutReady of the business is false")
	}
	return nil
}

func (s *Service) findBusiness(ctx context.Context, businessID uuid.UUID) (*model.Business, error) {
	var business model.Business
	err := s.db.Query(ctx).Where("id = ?", businessID).Take(&business).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(apperror.NotFound, "business %s does not exist", businessID)
	}
	return &business, err
}
