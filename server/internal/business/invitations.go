package business

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
	"chalkline/server/internal/validation"
)

// ReceivedInvitation is an invitation as the invited user sees it.
type ReceivedInvitation struct {
	ID           uuid.UUID
	BusinessName string
}

// CreateInvitation invites an e-mail address. Inviting it again mails the same invitation again.
func (s *Service) CreateInvitation(ctx context.Context, actor model.Actor, typedEmail string) (*model.Invitation, error) {
	email, err := validation.NormalizeEmail("email", typedEmail)
	if err != nil {
		return nil, err
	}
	var invitation model.Invitation
	err = s.DB.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) error {
		const sameAddress = "business_id = ? AND email = ?"
		var memberCount int64
		if err := tx.Model(&model.Member{}).Where(sameAddress, actor.BusinessID, email).Count(&memberCount).Error; err != nil {
			return err
		}
		if memberCount > 0 {
			return apperror.New(apperror.AlreadyMember, "email %q already belongs to a member", email)
		}

		err := tx.Where(sameAddress, actor.BusinessID, email).Take(&invitation).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			invitation = model.Invitation{ID: uuid.New(), BusinessID: actor.BusinessID, Email: email}
			err = tx.InsertRecord(&invitation)
		}
		if err != nil {
			return err
		}
		return s.Outbox.EnqueueWithinLimit(tx, newInvitationMessage(tx.Business, actor.Email, email))
	})
	return &invitation, err
}

// DeleteInvitation withdraws an invitation of the actor's business.
func (s *Service) DeleteInvitation(ctx context.Context, actor model.Actor, invitationID uuid.UUID) error {
	return s.DB.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) error {
		return deleteInvitation(tx, invitationID)
	})
}

// ListReceivedInvitations returns the invitations addressed to actor, oldest first.
func (s *Service) ListReceivedInvitations(ctx context.Context, actor model.Actor) ([]ReceivedInvitation, error) {
	var invitations []ReceivedInvitation
	err := s.DB.Query(ctx).Table("invitations").
		Select("invitations.id, businesses.name AS business_name").
		Joins("JOIN businesses ON businesses.id = invitations.business_id").
		Where("invitations.email = ?", actor.Email).Order("invitations.created_at").Scan(&invitations).Error
	return invitations, err
}

// AcceptInvitation makes actor a member of the inviting business.
func (s *Service) AcceptInvitation(ctx context.Context, actor model.Actor, invitationID uuid.UUID) (*model.Business, error) {
	var invitation model.Invitation
	err := s.DB.Query(ctx).Where("id = ? AND email = ?", invitationID, actor.Email).Take(&invitation).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.New(apperror.NotFound, "invitation %s does not exist", invitationID)
	}
	if err != nil {
		return nil, err
	}

	var business *model.Business
	err = s.DB.WriteBusiness(ctx, invitation.BusinessID, func(tx *database.Tx) error {
		business = tx.Business
		if err := deleteInvitation(tx, invitationID); err != nil {
			return err
		}
		return addMember(tx, actor, model.RoleMember)
	})
	return business, err
}

func deleteInvitation(tx *database.Tx, invitationID uuid.UUID) error {
	invitation, err := database.FindRecord[model.Invitation](tx.DB, tx.Business.ID, invitationID)
	if err != nil {
		return err
	}
	if err := tx.Delete(invitation).Error; err != nil {
		return err
	}
	return tx.AddTombstones(model.EntityInvitation, invitationID)
}

func newInvitationMessage(business *model.Business, inviterEmail, email string) mail.Message {
	return mail.Message{
		To:      email,
		ReplyTo: inviterEmail,
		Subject: fmt.Sprintf("Join %s on Chalkline", business.Name),
		Brand:   mail.NewBrand(business),
		Heading: "Join the team",
		Paragraphs: []string{
			fmt.Sprintf("%s invited you to write estimates, send proposals and request payments for %s.", inviterEmail, business.Name),
			fmt.Sprintf("Open the Chalkline app on your phone, sign in as %s and choose to join.", email),
		},
		Footnote: "Not expecting this? Ignore it. Nobody joins without agreeing.",
	}
}
