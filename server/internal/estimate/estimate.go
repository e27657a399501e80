// Package estimate implements the life cycle of an estimate, from draft to decision.
package estimate

import (
	"context"
	"time"

	"github.com/google/uuid"

	"chalkline/server/internal/cleanup"
	"chalkline/server/internal/database"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

const (
	defaultValidDayCount      = 30
	followUpDelayAfterSending = 3 * 24 * time.Hour
	followUpDelayAfterViewing = 2 * 24 * time.Hour
)

// Service changes the status of estimates.
type Service struct {
	DB       *database.DB
	Outbox   *mail.Outbox
	Store    media.Store
	Cleaner  *cleanup.Cleaner
	Payments *payment.Service
	// PublicURL is the origin of the client's pages.
	PublicURL string
}

// writeEstimate runs write on the estimate as it is under the business's lock.
func (s *Service) writeEstimate(
	ctx context.Context, businessID, id uuid.UUID, write func(tx *database.Tx, estimate *model.Estimate) error,
) (*model.Estimate, error) {
	var estimate *model.Estimate
	err := s.DB.WriteBusiness(ctx, businessID, func(tx *database.Tx) (err error) {
		if estimate, err = database.FindRecord[model.Estimate](tx.DB, businessID, id); err != nil {
			return err
		}
		return write(tx, estimate)
	})
	if err != nil {
		return nil, err
	}
	return estimate, nil
}

// saveTransition writes the status, the follow-up time that it implies, the other named
// columns and the timeline event.
func saveTransition(tx *database.Tx, estimate *model.Estimate, event model.TimelineEvent, columns ...string) error {
	switch estimate.Status {
	case model.EstimateSent:
		estimate.NextFollowUpAt = new(tx.Now.Add(followUpDelayAfterSending))
	case model.EstimateViewed:
		estimate.NextFollowUpAt = new(tx.Now.Add(followUpDelayAfterViewing))
	default:
		estimate.NextFollowUpAt = nil
	}
	if err := tx.UpdateRecord(estimate, append([]string{"status", "next_follow_up_at"}, columns...)...); err != nil {
		return err
	}
	return tx.AddTimelineEvent(estimate, event)
}

func getToday(tx *database.Tx) model.Date { return tx.Business.GetLocalDate(tx.Now) }
