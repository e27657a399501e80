package model

import (
	"time"

	"github.com/google/uuid"
)

// CheckoutState is the state of a checkout at the payment processor.
type CheckoutState string

// Values of CheckoutState.
const (
	CheckoutOpen       CheckoutState = "open"
	CheckoutExpired    CheckoutState = "expired"
	CheckoutProcessing CheckoutState = "processing"
	CheckoutPaid       CheckoutState = "paid"
	CheckoutFailed     CheckoutState = "failed"
)

// Checkout is one hosted checkout of a payment request. The request's current checkout is
// the one that its ProviderRef names.
type Checkout struct {
	ProviderRef      string `gorm:"primaryKey"`
	BusinessID       uuid.UUID
	PaymentRequestID uuid.UUID
	Method           PaymentMethod
	// Description names the job. It outlives the estimate.
	Description string
	URL         string
	// State is the last state that the processor confirmed.
	State CheckoutState
	// IsLate marks money that moved after the request was canceled, had failed or was paid.
	IsLate    bool
	CreatedAt time.Time
	PaidAt    *time.Time
	// NextCheckAt is when the sweep next reads an open, processing or paid checkout. It is nil
	// after the last read of a paid one.
	NextCheckAt *time.Time
}
