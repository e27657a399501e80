package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// Proposal is the immutable copy of one sent version of an estimate. It has been replaced
// when its Version is below the estimate's.
type Proposal struct {
	PublicToken string `gorm:"primaryKey"`
	BusinessID  uuid.UUID
	EstimateID  uuid.UUID
	Version     int
	Content     ProposalContent `gorm:"serializer:json"`
	LogoPath    *string
	PDFPath     string
	SenderEmail string
	SentAt      time.Time
}

// ProposalContent is all that the client may see of an estimate.
type ProposalContent struct {
	BusinessName  string             `json:"businessName"`
	BusinessPhone string             `json:"businessPhone"`
	LicenseNo     *string            `json:"licenseNo"`
	TermsText     string             `json:"termsText"`
	ClientName    string             `json:"clientName"`
	JobAddress    *string            `json:"jobAddress"`
	Number        int                `json:"number"`
	Title         string             `json:"title"`
	ScopeText     string             `json:"scopeText"`
	LineItems     []ProposalLineItem `json:"lineItems"`
	Subtotal      decimal.Decimal    `json:"subtotal"`
	DiscountAmt   decimal.Decimal    `json:"discountAmt"`
	TaxRatePct    decimal.Decimal    `json:"taxRatePct"`
	TaxAmt        decimal.Decimal    `json:"taxAmt"`
	Total         decimal.Decimal    `json:"total"`
	ValidUntil    Date               `json:"validUntil"`
	FeeDisclosed  bool               `json:"feeDisclosed"`
	Photos        []ProposalPhoto    `json:"photos"`
}

// ProposalLineItem is a line item without its flags and sources.
type ProposalLineItem struct {
	Description string          `json:"description"`
	Qty         decimal.Decimal `json:"qty"`
	Unit        Unit            `json:"unit"`
	UnitPrice   decimal.Decimal `json:"unitPrice"`
	Category    string          `json:"category"`
	LineTotal   decimal.Decimal `json:"lineTotal"`
}

// ProposalPhoto is a photo that was marked to be shown on the proposal.
type ProposalPhoto struct {
	CaptureID uuid.UUID `json:"captureId"`
	MediaPath string    `json:"mediaPath"`
	Label     *string   `json:"label"`
}
