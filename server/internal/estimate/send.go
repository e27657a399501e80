package estimate

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
)

// SendInput is the input of Send.
type SendInput struct {
	DeliveryChannel model.DeliveryChannel
	// Cursor is the sync cursor of the records that PDF was rendered from.
	Cursor int64
	PDF    io.Reader
}

// Send stores an immutable copy of the draft and, for the e-mail channel, mails its link.
func (s *Service) Send(ctx context.Context, actor model.Actor, id uuid.UUID, input SendInput) (*model.Estimate, error) {
	pdfPath, err := media.SavePDF(ctx, s.Cleaner, actor.BusinessID, input.PDF)
	if err != nil {
		return nil, err
	}
	estimate, err := s.writeEstimate(ctx, actor.BusinessID, id, func(tx *database.Tx, estimate *model.Estimate) error {
		source, err := loadProposalSource(tx, estimate)
		if err != nil {
			return err
		}
		if err := source.checkSendable(input, getToday(tx)); err != nil {
			return err
		}
		if err := s.Cleaner.KeepFile(tx, pdfPath); err != nil {
			return err
		}
		proposal := source.newProposal(pdfPath, actor.Email, tx.Now)
		if err := tx.Create(proposal).Error; err != nil {
			return err
		}

		estimate.Status, estimate.SentAt, estimate.PDFPath = model.EstimateSent, &tx.Now, &pdfPath
		estimate.ProposalURL = new(s.PublicURL + "/p/" + estimate.PublicToken)
		estimate.FeeDisclosed, estimate.ExpiryTimeZone = proposal.Content.FeeDisclosed, tx.Business.TimeZone
		event := newDeliveryEvent(model.EventSent, input.DeliveryChannel, source.client)
		if err := saveTransition(tx, estimate, event, "sent_at", "pdf_path", "proposal_url", "fee_disclosed", "expiry_time_zone"); err != nil {
			return err
		}
		return s.deliverLink(tx, actor, estimate, source.client, event)
	})
	// Only a refusal is a certain rollback. After any other error the commit may have succeeded.
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return nil, errors.Join(err, s.Store.Delete(ctx, pdfPath))
	}
	return estimate, err
}

// Resend delivers the link again, to the client's current address, and restarts the follow-up.
func (s *Service) Resend(ctx context.Context, actor model.Actor, id uuid.UUID, channel model.DeliveryChannel) (*model.Estimate, error) {
	return s.writeEstimate(ctx, actor.BusinessID, id, func(tx *database.Tx, estimate *model.Estimate) error {
		if estimate.GetStatusAt(tx.Now, tx.Business.TimeZone) == model.EstimateExpired {
			return newExpiredError(estimate)
		}
		if !estimate.IsAwaitingDecision() {
			return apperror.New(apperror.EstimateNotSent, "estimate %s is %s, not sent or viewed", id, estimate.Status)
		}
		client, err := database.FindRecord[model.Client](tx.DB, actor.BusinessID, estimate.ClientID)
		if err != nil {
			return err
		}
		if err := checkReachable(client, channel); err != nil {
			return err
		}
		event := newDeliveryEvent(model.EventResent, channel, client)
		if err := saveTransition(tx, estimate, event); err != nil {
			return err
		}
		return s.deliverLink(tx, actor, estimate, client, event)
	})
}

// deliverLink mails the link. For SMS it does nothing, since the phone opens its composer.
func (s *Service) deliverLink(tx *database.Tx, actor model.Actor, estimate *model.Estimate, client *model.Client, event model.TimelineEvent) error {
	if *event.DeliveryChannel != model.DeliveryEmail {
		return nil
	}
	message := newProposalMessage(tx.Business, estimate, client)
	message.ReplyTo = actor.Email
	return s.Outbox.EnqueueWithinLimit(tx, message)
}

func newDeliveryEvent(kind model.TimelineEventKind, channel model.DeliveryChannel, client *model.Client) model.TimelineEvent {
	event := model.TimelineEvent{Kind: kind, DeliveryChannel: &channel}
	if channel == model.DeliveryEmail {
		event.Detail = client.Email
	}
	return event
}

func checkReachable(client *model.Client, channel model.DeliveryChannel) error {
	field, contact := "phone", client.Phone
	if channel == model.DeliveryEmail {
		field, contact = "email", client.Email
	}
	if contact == nil || *contact == "" {
		return apperror.New(apperror.ClientContactMissing, "client %s has no %s for deliveryChannel %s", client.ID, field, channel).
			WithField(field, apperror.RuleRequired)
	}
	return nil
}
