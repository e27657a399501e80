package business

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
)

// FindOwner returns the member who owns the business.
func FindOwner(query *gorm.DB, businessID uuid.UUID) (*model.Member, error) {
	var owner model.Member
	if err := query.Where("business_id = ? AND role = ?", businessID, model.RoleOwner).Take(&owner).Error; err != nil {
		return nil, fmt.Errorf("find the owner of business %s: %w", businessID, err)
	}
	return &owner, nil
}

// RemoveMember ends the membership with the given id.
func (s *Service) RemoveMember(ctx context.Context, actor model.Actor, memberID uuid.UUID) error {
	return s.DB.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) error {
		member, err := database.FindRecord[model.Member](tx.DB, actor.BusinessID, memberID)
		if err != nil {
			return err
		}
		if member.Role == model.RoleOwner {
			return apperror.New(apperror.OwnerNotRemovable, "member %s owns the business", memberID)
		}
		return s.RevokeMemberships(tx, member.AuthUserID)
	})
}

// RevokeMemberships removes the given users from tx.Business and closes their live updates.
func (s *Service) RevokeMemberships(tx *database.Tx, userIDs ...uuid.UUID) error {
	var memberIDs []uuid.UUID
	err := tx.Raw("DELETE FROM members WHERE business_id = ? AND auth_user_id IN ? RETURNING id", tx.Business.ID, userIDs).
		Scan(&memberIDs).Error
	if err != nil {
		return err
	}
	if err := tx.AddTombstones(model.EntityMember, memberIDs...); err != nil {
		return err
	}
	tx.AfterCommit(func(ctx context.Context) { s.Hub.PublishMembershipChange(ctx, tx.Business.ID) })
	return tx.Model(&model.User{}).Where("id IN ?", userIDs).Update("membership_revoked", true).Error
}

func addMember(tx *database.Tx, actor model.Actor, role model.Role) error {
	err := tx.InsertRecord(&model.Member{
		ID: uuid.New(), BusinessID: tx.Business.ID, AuthUserID: actor.UserID, Email: actor.Email, Role: role,
	})
	if database.IsUniqueViolation(err) {
		return apperror.New(apperror.AlreadyInBusiness, "user %s already belongs to a business", actor.UserID)
	}
	if err != nil {
		return err
	}
	return tx.Model(&model.User{}).Where("id = ?", actor.UserID).Update("membership_revoked", false).Error
}
