package estimate

import (
	"context"
	"time"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// maxZoneOffset is how far the earliest time zone is ahead of UTC.
const maxZoneOffset = 14 * time.Hour

// ExpireOverdue stores the status expired on undecided estimates whose last valid day has
// ended in the time zone that they were sent in.
func (s *Service) ExpireOverdue(ctx context.Context) error {
	now := s.DB.Now()
	var candidates []struct {
		model.Estimate
		BusinessTimeZone string
	}
	err := s.DB.Query(ctx).Table("estimates").
		Select("estimates.id, business_id, status, valid_until, expiry_time_zone, time_zone AS business_time_zone").
		Joins("JOIN businesses ON businesses.id = business_id").
		Where("status IN ('sent', 'viewed') AND valid_until < ?", model.NewDate(now.Add(maxZoneOffset))).
		Scan(&candidates).Error
	if err != nil {
		return err
	}

	for _, candidate := range candidates {
		if candidate.GetStatusAt(now, candidate.BusinessTimeZone) != model.EstimateExpired {
			continue
		}
		_, err := s.writeEstimate(ctx, candidate.BusinessID, candidate.ID, expireIfOverdue)
		if err != nil && !apperror.HasCode(err, apperror.NotFound) {
			return err
		}
	}
	return nil
}

func expireIfOverdue(tx *database.Tx, estimate *model.Estimate) error {
	status := estimate.GetStatusAt(tx.Now, tx.Business.TimeZone)
	if status == estimate.Status {
		return nil
	}
	estimate.Status = status
	return saveTransition(tx, estimate, model.TimelineEvent{Kind: model.EventExpired})
}

func newExpiredError(estimate *model.Estimate) error {
	return apperror.New(apperror.ProposalExpired, "estimate %s was valid until %s", estimate.ID, estimate.ValidUntil)
}
