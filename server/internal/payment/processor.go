package payment

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/model"
)

// ErrInvalidSignature is returned by ParseWebhook for a body that the processor did not sign.
var ErrInvalidSignature = errors.New("webhook signature is missing or does not match the body")

// Processor is the payment service. It hosts onboarding and checkout, so card and bank numbers
// never reach this server. Package processortest checks an implementation against this contract.
type Processor interface {
	// CreateOnboardingLink returns a single-use link to the payout account's onboarding. It
	// creates the account on first use; the same BusinessID always yields the same account.
	CreateOnboardingLink(ctx context.Context, params OnboardingParams) (OnboardingLink, error)

	// IsPayoutReady reports whether the account can take payments and receive payouts now.
	IsPayoutReady(ctx context.Context, accountRef string) (bool, error)

	// CreateCheckout opens a hosted checkout that can be paid at most once.
	CreateCheckout(ctx context.Context, params CheckoutParams) (HostedCheckout, error)

	// ExpireCheckout closes the checkout if it is still open, and returns its payment
	// afterwards. A checkout that is already expired or paid is not an error.
	ExpireCheckout(ctx context.Context, checkoutRef string) (Payment, error)

	// GetPayment returns the current state of the checkout's payment.
	GetPayment(ctx context.Context, checkoutRef string) (Payment, error)

	// ParseWebhook verifies the signature over the raw body and returns the batch's events.
	ParseWebhook(header http.Header, body []byte) ([]Event, error)

	// CheckoutOrigin is the scheme and host of checkout URLs. The client pages allow it in
	// form-action, which browsers also apply to the redirect that follows a form's POST.
	CheckoutOrigin() string
}

// OnboardingParams identifies the business that sets up payouts.
type OnboardingParams struct {
	BusinessID   uuid.UUID
	BusinessName string
	// ReturnURL is opened when the user finishes or leaves onboarding.
	ReturnURL string
}

// OnboardingLink is the result of Processor.CreateOnboardingLink.
type OnboardingLink struct {
	AccountRef string
	URL        string
}

// CheckoutParams describes one checkout, for one method.
type CheckoutParams struct {
	AccountRef  string
	Method      model.PaymentMethod
	Description string
	// BaseAmount is charged to a debit card, a prepaid card, a card of unknown type or a bank account.
	BaseAmount decimal.Decimal
	// CreditCardAmount is charged to a credit card. It is at least BaseAmount.
	CreditCardAmount decimal.Decimal
	// SuccessURL is opened after the client submits a payment, and CancelURL if they leave.
	SuccessURL string
	CancelURL  string
}

// HostedCheckout is the result of Processor.CreateCheckout.
type HostedCheckout struct {
	// Ref is opaque. It must be enough to find the checkout, and is what events name.
	Ref string
	URL string
}

// Payment is the processor's view of a checkout.
type Payment struct {
	// State stays model.CheckoutOpen after a declined card, and model.CheckoutPaid after a refund.
	State model.CheckoutState

	// Method, ChargedAmount, FeeAmount, RefundedAmount and PaidAt are set in model.CheckoutPaid.
	Method         model.FundingMethod
	ChargedAmount  decimal.Decimal
	FeeAmount      decimal.Decimal
	RefundedAmount decimal.Decimal
	PaidAt         time.Time

	// FailureReason is set in model.CheckoutFailed. The contractor and the client both read it.
	FailureReason string
}

// EventSubject is the kind of object that an Event is about.
type EventSubject string

// The values of EventSubject.
const (
	SubjectAccount  EventSubject = "account"
	SubjectCheckout EventSubject = "checkout"
)

// Event says that an object changed, and not how: events arrive twice and out of order, so
// the current state is always read from the processor.
type Event struct {
	Subject EventSubject `json:"subject"`
	Ref     string       `json:"ref"`
}
