package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// FeePayer is the party that covers the credit card fee.
type FeePayer string

// Values of FeePayer.
const (
	FeePayerContractor FeePayer = "contractor"
	FeePayerClient     FeePayer = "client"
)

// Role is the role of a member in a business.
type Role string

// Values of Role.
const (
	RoleOwner  Role = "owner"
	RoleMember Role = "member"
)

// FeeRates are the payment processor's rates.
type FeeRates struct {
	CardFeePct   decimal.Decimal `json:"cardFeePct"`
	CardFeeFixed decimal.Decimal `json:"cardFeeFixed"`
	BankFeePct   decimal.Decimal `json:"bankFeePct"`
	BankFeeCap   decimal.Decimal `json:"bankFeeCap"`
}

// Business is the tenant that owns every other synced record.
type Business struct {
	ID                 uuid.UUID       `json:"id"`
	Name               string          `json:"name"`
	LogoPath           *string         `json:"logoPath"`
	Phone              string          `json:"phone"`
	LicenseNo          *string         `json:"licenseNo"`
	TaxRatePct         decimal.Decimal `json:"taxRatePct"`
	Currency           string          `json:"currency"`
	TimeZone           string          `json:"timeZone"`
	TermsText          string          `json:"termsText"`
	FeePayer           FeePayer        `json:"feePayer"`
	PayoutAccountID    *string         `json:"payoutAccountId"`
	PayoutReady        bool            `json:"payoutReady"`
	CreatedAt          time.Time       `json:"createdAt"`
	LastEstimateNumber int             `json:"-"`
	// SyncCounter is the sequence of the latest write to any record of the business.
	SyncCounter int64 `json:"-"`
	FeeRates
	SyncStamp
}

// GetLocalDate returns the calendar date of instant in the business's time zone.
func (b *Business) GetLocalDate(instant time.Time) Date {
	return NewDate(instant.In(LoadLocation(b.TimeZone)))
}

// Member links a user to a business.
type Member struct {
	ID         uuid.UUID `json:"id"`
	BusinessID uuid.UUID `json:"businessId"`
	AuthUserID uuid.UUID `json:"authUserId"`
	Email      string    `json:"email"`
	Role       Role      `json:"role"`
	CreatedAt  time.Time `json:"createdAt"`
	SyncStamp
}

// Invitation is a pending offer of membership to an e-mail address.
type Invitation struct {
	ID         uuid.UUID `json:"id"`
	BusinessID uuid.UUID `json:"businessId"`
	Email      string    `json:"email"`
	CreatedAt  time.Time `json:"createdAt"`
	SyncStamp
}

// Client is a customer of a business.
type Client struct {
	ID         uuid.UUID `json:"id"`
	BusinessID uuid.UUID `json:"businessId"`
	Name       string    `json:"name"`
	Email      *string   `json:"email"`
	Phone      *string   `json:"phone"`
	JobAddress *string   `json:"jobAddress"`
	Notes      *string   `json:"notes"`
	CreatedAt  time.Time `json:"createdAt"`
	UpdatedAt  time.Time `json:"updatedAt"`
	SyncStamp
}

// PriceItem is an entry of a business's price list.
type PriceItem struct {
	ID         uuid.UUID       `json:"id"`
	BusinessID uuid.UUID       `json:"businessId"`
	Name       string          `json:"name"`
	Unit       Unit            `json:"unit"`
	UnitPrice  decimal.Decimal `json:"unitPrice"`
	Category   string          `json:"category"`
	SyncStamp
}
