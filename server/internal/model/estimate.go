package model

import (
	"cmp"
	"crypto/rand"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// EstimateStatus is the state of the current version of an estimate.
type EstimateStatus string

// Values of EstimateStatus.
const (
	EstimateDraft    EstimateStatus = "draft"
	EstimateSent     EstimateStatus = "sent"
	EstimateViewed   EstimateStatus = "viewed"
	EstimateAccepted EstimateStatus = "accepted"
	EstimateDeclined EstimateStatus = "declined"
	EstimateExpired  EstimateStatus = "expired"
)

// Unit is the unit of a quantity.
type Unit string

// Values of Unit.
const (
	UnitEach       Unit = "ea"
	UnitSquareFoot Unit = "sqft"
	UnitLinearFoot Unit = "lf"
	UnitHour       Unit = "hr"
	UnitSquareYard Unit = "sqyd"
)

// DeliveryChannel is how a link reaches the client. The phone delivers SMS.
type DeliveryChannel string

// Values of DeliveryChannel.
const (
	DeliveryEmail DeliveryChannel = "email"
	DeliverySMS   DeliveryChannel = "sms"
)

// Estimate is a priced job for a client.
type Estimate struct {
	ID             uuid.UUID       `json:"id"`
	BusinessID     uuid.UUID       `json:"businessId"`
	ClientID       uuid.UUID       `json:"clientId"`
	Number         int             `json:"number"`
	Version        int             `json:"version"`
	Title          string          `json:"title"`
	ScopeText      string          `json:"scopeText"`
	Status         EstimateStatus  `json:"status"`
	DiscountAmt    decimal.Decimal `json:"discountAmt"`
	TaxRatePct     decimal.Decimal `json:"taxRatePct"`
	Subtotal       decimal.Decimal `json:"subtotal"`
	TaxAmt         decimal.Decimal `json:"taxAmt"`
	Total          decimal.Decimal `json:"total"`
	ValidUntil     Date            `json:"validUntil"`
	SentAt         *time.Time      `json:"sentAt"`
	ViewedAt       *time.Time      `json:"viewedAt"`
	DecidedAt      *time.Time      `json:"decidedAt"`
	AcceptedByName *string         `json:"acceptedByName"`
	DeclineReason  *string         `json:"declineReason"`
	PublicToken    string          `json:"publicToken"`
	ProposalURL    *string         `json:"proposalUrl"`
	PDFPath        *string         `json:"pdfPath"`
	FeeDisclosed   bool            `json:"feeDisclosed"`
	NextFollowUpAt *time.Time      `json:"nextFollowUpAt"`
	CreatedBy      uuid.UUID       `json:"createdBy"`
	CreatedAt      time.Time       `json:"createdAt"`
	UpdatedAt      time.Time       `json:"updatedAt"`
	// ExpiryTimeZone is the business's time zone at the last Send, in which ValidUntil ends.
	ExpiryTimeZone string `json:"-"`
	SyncStamp
}

// IsAwaitingDecision reports whether the stored status is sent or viewed.
func (e *Estimate) IsAwaitingDecision() bool {
	return e.Status == EstimateSent || e.Status == EstimateViewed
}

// GetStatusAt returns the status at instant, which is expired as soon as ValidUntil has passed,
// even before the expiry sweep has stored that. businessTimeZone stands in for a missing
// ExpiryTimeZone, which an instance of release 1.0 that runs during an upgrade does not set.
func (e *Estimate) GetStatusAt(instant time.Time, businessTimeZone string) EstimateStatus {
	location := LoadLocation(cmp.Or(e.ExpiryTimeZone, businessTimeZone))
	if e.IsAwaitingDecision() && e.ValidUntil < NewDate(instant.In(location)) {
		return EstimateExpired
	}
	return e.Status
}

// NewPublicToken returns an unguessable token for the client's link.
func NewPublicToken() string { return rand.Text() }

// LineItem is one priced line of an estimate.
type LineItem struct {
	ID             uuid.UUID       `json:"id"`
	BusinessID     uuid.UUID       `json:"-"`
	EstimateID     uuid.UUID       `json:"estimateId"`
	Position       int             `json:"position"`
	Description    string          `json:"description"`
	Qty            decimal.Decimal `json:"qty"`
	Unit           Unit            `json:"unit"`
	UnitPrice      decimal.Decimal `json:"unitPrice"`
	Category       string          `json:"category"`
	LineTotal      decimal.Decimal `json:"lineTotal"`
	AIUnsure       bool            `json:"aiUnsure" gorm:"column:ai_unsure"`
	UnsureReason   *string         `json:"unsureReason"`
	QuantitySource *string         `json:"quantitySource"`
	PriceItemID    *uuid.UUID      `json:"priceItemId"`
	SyncStamp
}

var unitLabels = map[Unit]string{
	UnitEach: "each", UnitSquareFoot: "sq ft", UnitLinearFoot: "lin ft", UnitHour: "hr", UnitSquareYard: "sq yd",
}

// GetLabel returns the unit as users read it, such as "sq ft".
func (u Unit) GetLabel() string { return unitLabels[u] }
