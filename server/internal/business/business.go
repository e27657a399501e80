// Package business manages a business's profile, fee policy, logo and team. The router has
// already checked the actor's role.
package business

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/cleanup"
	"chalkline/server/internal/database"
	"chalkline/server/internal/mail"
	"chalkline/server/internal/media"
	"chalkline/server/internal/model"
	"chalkline/server/internal/realtime"
	"chalkline/server/internal/validation"
)

const (
	maxNameLength  = 200
	maxPhoneLength = 40
	maxTermsLength = 20000
)

var maxTaxRatePct = decimal.NewFromInt(25)

// Service changes businesses.
type Service struct {
	DB      *database.DB
	Outbox  *mail.Outbox
	Hub     *realtime.Hub
	Store   media.Store
	Cleaner *cleanup.Cleaner
	// FeeRates are the configured rates, which every business carries.
	FeeRates model.FeeRates
}

// Profile is the input of Create. Name, Phone and TimeZone are required.
type Profile struct {
	Name       string
	Phone      string
	LicenseNo  string
	TaxRatePct decimal.Decimal
	FeePayer   model.FeePayer
	TermsText  string
	TimeZone   string
}

// Create creates a business owned by actor.
func (s *Service) Create(ctx context.Context, actor model.Actor, profile Profile) (*model.Business, error) {
	business, err := s.newBusiness(profile)
	if err != nil {
		return nil, err
	}
	err = s.DB.Write(ctx, func(tx *database.Tx) error {
		tx.Business, tx.Sequence = business, business.SyncCounter
		if err := tx.InsertRecord(business); err != nil {
			return err
		}
		return addMember(tx, actor, model.RoleOwner)
	})
	return business, err
}

func (s *Service) newBusiness(profile Profile) (*model.Business, error) {
	name, nameError := validation.NormalizeRequiredText("name", profile.Name, maxNameLength)
	phone, phoneError := validation.NormalizeRequiredText("phone", profile.Phone, maxPhoneLength)
	licenseNo, licenseError := validation.NormalizeOptionalText("licenseNo", profile.LicenseNo, maxNameLength)
	_, termsError := validation.NormalizeOptionalText("termsText", profile.TermsText, maxTermsLength)
	err := cmp.Or(nameError, phoneError, licenseError, termsError,
		validation.CheckDecimal("taxRatePct", profile.TaxRatePct, decimal.Zero, maxTaxRatePct, 3),
		validation.CheckTimeZone("timeZone", profile.TimeZone))
	if err != nil {
		return nil, err
	}
	return &model.Business{
		ID:          uuid.New(),
		Name:        name,
		Phone:       phone,
		LicenseNo:   licenseNo,
		TaxRatePct:  profile.TaxRatePct,
		Currency:    "USD",
		TimeZone:    profile.TimeZone,
		TermsText:   profile.TermsText,
		FeePayer:    cmp.Or(profile.FeePayer, model.FeePayerContractor),
		FeeRates:    s.FeeRates,
		SyncCounter: 1,
	}, nil
}

// UpdateFeePolicy sets who covers the credit card fee of future payment requests.
func (s *Service) UpdateFeePolicy(ctx context.Context, actor model.Actor, feePayer model.FeePayer) (*model.Business, error) {
	var business *model.Business
	err := s.DB.WriteBusiness(ctx, actor.BusinessID, func(tx *database.Tx) error {
		business = tx.Business
		business.FeePayer = feePayer
		return tx.UpdateRecord(business, "fee_payer")
	})
	return business, err
}

const applyFeeRatesSQL = `
UPDATE businesses SET
    card_fee_pct = @CardFeePct, card_fee_fixed = @CardFeeFixed,
    bank_fee_pct = @BankFeePct, bank_fee_cap = @BankFeeCap,
    sync_counter = sync_counter + 1, sync_sequence = sync_counter + 1
WHERE card_fee_pct <> @CardFeePct OR card_fee_fixed <> @CardFeeFixed
    OR bank_fee_pct <> @BankFeePct OR bank_fee_cap <> @BankFeeCap`

// ApplyFeeRates copies the configured rates to every business that has other ones.
func (s *Service) ApplyFeeRates(ctx context.Context) error {
	return s.DB.Query(ctx).Exec(applyFeeRatesSQL, s.FeeRates).Error
}
