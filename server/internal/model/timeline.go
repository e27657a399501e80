package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// TimelineEventKind is the type of a timeline event.
type TimelineEventKind string

// Values of TimelineEventKind.
const (
	EventCreated                  TimelineEventKind = "created"
	EventSent                     TimelineEventKind = "sent"
	EventResent                   TimelineEventKind = "resent"
	EventDeliveryFailed           TimelineEventKind = "delivery_failed"
	EventViewed                   TimelineEventKind = "viewed"
	EventAccepted                 TimelineEventKind = "accepted"
	EventDeclined                 TimelineEventKind = "declined"
	EventExpired                  TimelineEventKind = "expired"
	EventRevised                  TimelineEventKind = "revised"
	EventPaymentRequested         TimelineEventKind = "payment_requested"
	EventPaymentProcessing        TimelineEventKind = "payment_processing"
	EventPaymentPaid              TimelineEventKind = "payment_paid"
	EventPaymentFailed            TimelineEventKind = "payment_failed"
	EventPaymentCanceled          TimelineEventKind = "payment_canceled"
	EventPaymentPartiallyRefunded TimelineEventKind = "payment_partially_refunded"
	EventPaymentRefunded          TimelineEventKind = "payment_refunded"
)

// TimelineEvent is an entry of an estimate's history.
type TimelineEvent struct {
	ID               uuid.UUID         `json:"id"`
	BusinessID       uuid.UUID         `json:"-"`
	EstimateID       uuid.UUID         `json:"estimateId"`
	EstimateVersion  int               `json:"estimateVersion"`
	Kind             TimelineEventKind `json:"kind"`
	OccurredAt       time.Time         `json:"occurredAt"`
	PaymentRequestID *uuid.UUID        `json:"paymentRequestId"`
	DeliveryChannel  *DeliveryChannel  `json:"deliveryChannel"`
	Amount           *decimal.Decimal  `json:"amount"`
	Detail           *string           `json:"detail"`
	SyncStamp
}
