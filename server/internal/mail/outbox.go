package mail

import (
	"context"
	"time"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/queue"
)

// Twelve attempts span about half an hour.
var deliveryJob = queue.Kind[Message]{Name: "mail.deliver", Queue: queue.Mail, MaxAttempts: 12, Timeout: time.Minute}

var businessMailLimit = database.RateLimit{
	Name: "e-mails per business", MaxCount: 200, Window: time.Hour, Code: apperror.EmailLimitExceeded,
}

// Outbox stores messages for delivery after their transaction commits.
type Outbox struct {
	db    *database.DB
	queue *queue.Queue
}

// NewOutbox returns an Outbox.
func NewOutbox(db *database.DB, jobQueue *queue.Queue) *Outbox {
	return &Outbox{db: db, queue: jobQueue}
}

// Enqueue stores a message that must not be refused, such as a receipt.
func (o *Outbox) Enqueue(tx *database.Tx, message Message) error {
	return deliveryJob.Enqueue(o.queue, tx, message)
}

// EnqueueWithinLimit stores a message that a member of tx.Business asked for, or returns
// email_limit_exceeded.
func (o *Outbox) EnqueueWithinLimit(tx *database.Tx, message Message) error {
	if err := tx.ConsumeRateLimit(businessMailLimit, tx.Business.ID.String()); err != nil {
		return err
	}
	return o.Enqueue(tx, message)
}

// NewDeliveryHandler returns the job handler that delivers stored messages through sender.
func (o *Outbox) NewDeliveryHandler(sender *Sender) queue.Handler {
	return deliveryJob.NewHandler(sender.Send, o.recordDeliveryFailure)
}

func (o *Outbox) recordDeliveryFailure(ctx context.Context, message Message, _ error) error {
	target := message.Timeline
	if target == nil {
		return nil
	}
	err := o.db.WriteBusiness(ctx, target.BusinessID, func(tx *database.Tx) error {
		estimate, err := database.FindRecord[model.Estimate](tx.DB, target.BusinessID, target.EstimateID)
		if err != nil {
			return err
		}
		return tx.AddTimelineEvent(estimate, model.TimelineEvent{
			Kind:             model.EventDeliveryFailed,
			EstimateVersion:  target.EstimateVersion,
			PaymentRequestID: target.PaymentRequestID,
			DeliveryChannel:  new(model.DeliveryEmail),
			Detail:           &message.To,
		})
	})
	if apperror.HasCode(err, apperror.NotFound) {
		return nil // The estimate or its business was deleted meanwhile.
	}
	return err
}
