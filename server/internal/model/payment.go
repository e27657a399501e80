package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// AmountKind is how the base amount of a payment request is chosen.
type AmountKind string

// Values of AmountKind.
const (
	AmountFull    AmountKind = "full"
	AmountDeposit AmountKind = "deposit"
	AmountFixed   AmountKind = "fixed"
)

// PaymentMethod is a method that a payment request allows.
type PaymentMethod string

// Values of PaymentMethod.
const (
	MethodCard      PaymentMethod = "card"
	MethodBankDebit PaymentMethod = "bank_debit"
)

// FundingMethod is the source of funds, which determines the fee.
type FundingMethod string

// Values of FundingMethod.
const (
	FundingCreditCard FundingMethod = "credit_card"
	FundingDebitCard  FundingMethod = "debit_card"
	FundingBankDebit  FundingMethod = "bank_debit"
)

// GetLabel returns the method's name for use inside a sentence.
func (m FundingMethod) GetLabel() string {
	switch m {
	case FundingCreditCard:
		return "credit card"
	case FundingDebitCard:
		return "debit card"
	default:
		return "bank debit"
	}
}

// PaymentStatus is the state of a payment request.
type PaymentStatus string

// Values of PaymentStatus.
const (
	PaymentRequested  PaymentStatus = "requested"
	PaymentProcessing PaymentStatus = "processing"
	PaymentPaid       PaymentStatus = "paid"
	PaymentFailed     PaymentStatus = "failed"
	PaymentCanceled   PaymentStatus = "canceled"
	PaymentRefunded   PaymentStatus = "refunded"
)

// FeeBreakdown holds the amounts of a payment by one funding method.
type FeeBreakdown struct {
	Method       FundingMethod   `json:"method"`
	FeePayer     FeePayer        `json:"feePayer"`
	FeeAmount    decimal.Decimal `json:"feeAmount"`
	ClientCharge decimal.Decimal `json:"clientCharge"`
	NetPayout    decimal.Decimal `json:"netPayout"`
}

// PaymentRequest asks the client for all or part of an accepted estimate.
type PaymentRequest struct {
	ID              uuid.UUID        `json:"id"`
	BusinessID      uuid.UUID        `json:"-"`
	EstimateID      uuid.UUID        `json:"estimateId"`
	EstimateVersion int              `json:"estimateVersion"`
	AmountKind      AmountKind       `json:"amountKind"`
	DepositPct      *decimal.Decimal `json:"depositPct"`
	IsBalance       bool             `json:"isBalance"`
	BaseAmount      decimal.Decimal  `json:"baseAmount"`
	FeePayer        FeePayer         `json:"feePayer"`
	FeeAmount       decimal.Decimal  `json:"feeAmount"`
	ClientCharge    decimal.Decimal  `json:"clientCharge"`
	NetPayout       decimal.Decimal  `json:"netPayout"`
	FeeBreakdowns   []FeeBreakdown   `json:"feeBreakdowns" gorm:"serializer:json"`
	Methods         []PaymentMethod  `json:"methods" gorm:"serializer:json"`
	Status          PaymentStatus    `json:"status"`
	PaidMethod      *FundingMethod   `json:"paidMethod"`
	RefundedAmount  decimal.Decimal  `json:"refundedAmount"`
	FailureReason   *string          `json:"failureReason"`
	DeliveryChannel DeliveryChannel  `json:"deliveryChannel"`
	ProviderRef     string           `json:"providerRef"`
	LinkURL         string           `json:"linkUrl"`
	CreatedAt       time.Time        `json:"createdAt"`
	PaidAt          *time.Time       `json:"paidAt"`
	FailedAt        *time.Time       `json:"failedAt"`
	// EstimateDeleted marks a request that outlived its estimate. Sync omits it.
	EstimateDeleted bool `json:"-"`
	FeeRates
	SyncStamp
}

// AllowsMethod reports whether the client may pay by method.
func (r *PaymentRequest) AllowsMethod(method PaymentMethod) bool {
	return slices.Contains(r.Methods, method)
}

// GetLabel returns the client's name for the request: "Deposit", "Balance" or "Payment".
func (r *PaymentRequest) GetLabel() string {
	switch {
	case r.AmountKind == AmountDeposit:
		return "Deposit"
	case r.IsBalance:
		return "Balance"
	default:
		return "Payment"
	}
}

// GetClientFee returns the part of ClientCharge above BaseAmount: before payment, what a
// credit card would add, and afterwards what was added.
func (r *PaymentRequest) GetClientFee() decimal.Decimal { return r.ClientCharge.Sub(r.BaseAmount) }
