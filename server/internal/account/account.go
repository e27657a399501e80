// Package account deletes a user's account.
package account

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/business"
	"chalkline/server/internal/cleanup"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/payment"
)

// Service deletes accounts.
type Service struct {
	DB         *database.DB
	Businesses *business.Service
	Payments   *payment.Service
	Cleaner    *cleanup.Cleaner
}

// Delete removes the actor's sign-in and membership. For an owner it removes the business and
// all its data too, and typedBusinessName must match the business's name.
func (s *Service) Delete(ctx context.Context, actor model.Actor, typedBusinessName string) error {
	switch {
	case actor.IsOwner():
		return s.deleteOwner(ctx, actor, typedBusinessName)
	case actor.HasBusiness():
		return s.DB.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) error {
			if err := s.Businesses.RevokeMemberships(tx, actor.UserID); err != nil {
				return err
			}
			return tx.Delete(&model.User{ID: actor.UserID}).Error
		})
	default:
		return s.DB.Query(ctx).Delete(&model.User{ID: actor.UserID}).Error
	}
}

func (s *Service) deleteOwner(ctx context.Context, actor model.Actor, typedBusinessName string) error {
	var stored model.Business
	if err := s.DB.Query(ctx).Select("name").Where("id = ?", actor.BusinessID).Take(&stored).Error; err != nil {
		return err
	}
	if !strings.EqualFold(normalizeName(typedBusinessName), normalizeName(stored.Name)) {
		return apperror.New(apperror.BusinessNameMismatch, "businessName %q is not the name of the business", typedBusinessName).
			WithField("businessName", apperror.RuleInvalid)
	}
	if err := s.Payments.PrepareBusinessDeletion(ctx, actor.BusinessID); err != nil {
		return err
	}

	return s.DB.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) error {
		if err := payment.CheckNoPaymentInProgress(tx); err != nil {
			return err
		}
		var userIDs []uuid.UUID
		if err := tx.Model(&model.Member{}).Where("business_id = ?", actor.BusinessID).Pluck("auth_user_id", &userIDs).Error; err != nil {
			return err
		}
		if err := s.Businesses.RevokeMemberships(tx, userIDs...); err != nil {
			return err
		}
		if err := s.Cleaner.DeleteBusinessFiles(tx); err != nil {
			return err
		}
		if err := tx.Delete(tx.Business).Error; err != nil {
			return err
		}
		return tx.Delete(&model.User{ID: actor.UserID}).Error
	})
}

// normalizeName collapses spaces and undoes the curly apostrophes that a phone's keyboard types.
func normalizeName(name string) string {
	return strings.ReplaceAll(strings.Join(strings.Fields(name), " "), "’", "'")
}
