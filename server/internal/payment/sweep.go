package payment

import (
	"cmp"
	"context"
	"time"

	"gorm.io/gorm/clause"

	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// An unsettled checkout is read again after a tenth of its age, within these bounds.
const (
	minCheckInterval = time.Minute
	maxCheckInterval = time.Hour
)

// A paid checkout is read again after half the time since its payment, within these bounds, and
// for the last time at the end of paidCheckPeriod.
const (
	minPaidCheckInterval = time.Hour
	maxPaidCheckInterval = 7 * 24 * time.Hour
	paidCheckPeriod      = 90 * 24 * time.Hour
)

// Each condition matches a partial index on next_check_at. The batches are separate, so that a
// backlog of paid checkouts never delays a payment that a client is waiting for.
var sweepBatches = []struct {
	condition string
	size      int
}{
	{"state IN ('open', 'processing')", 500},
	{"state = 'paid'", 100},
}

// SweepCheckouts queues an event for each checkout that is due a check, in case the webhook of
// its payment, refund or returned debit was lost.
func (s *Service) SweepCheckouts(ctx context.Context) error {
	if s.processor == nil {
		return nil
	}
	return s.db.Write(ctx, func(tx *database.Tx) error {
		for _, batch := range sweepBatches {
			if err := s.enqueueDueChecks(tx, batch.condition, batch.size); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) enqueueDueChecks(tx *database.Tx, condition string, maxCount int) error {
	var dueCheckouts []*model.Checkout
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Where(condition).Where("next_check_at <= ?", tx.Now).Order("next_check_at").Limit(maxCount).Find(&dueCheckouts).Error
	if err != nil {
		return err
	}
	for _, checkout := range dueCheckouts {
		if err := tx.Model(checkout).Update("next_check_at", calculateNextCheck(checkout, tx.Now)).Error; err != nil {
			return err
		}
		if err := s.enqueueCheckoutEvent(tx, checkout.ProviderRef); err != nil {
			return err
		}
	}
	return nil
}

// calculateNextCheck returns the NextCheckAt of a checkout that is read at now.
func calculateNextCheck(checkout *model.Checkout, now time.Time) *time.Time {
	if checkout.State != model.CheckoutPaid {
		return new(now.Add(min(max(now.Sub(checkout.CreatedAt)/10, minCheckInterval), maxCheckInterval)))
	}
	// An instance of release 1.0 that runs during an upgrade does not set PaidAt.
	age := now.Sub(*cmp.Or(checkout.PaidAt, &checkout.CreatedAt))
	if age >= paidCheckPeriod {
		return nil
	}
	return new(now.Add(min(max(age/2, minPaidCheckInterval), maxPaidCheckInterval, paidCheckPeriod-age)))
}
