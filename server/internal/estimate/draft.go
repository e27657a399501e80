package estimate

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

// NewDraft returns an unsaved draft with the defaults of tx.Business.
func NewDraft(tx *database.Tx, id, clientID, createdBy uuid.UUID) *model.Estimate {
	return &model.Estimate{
		ID:          id,
		BusinessID:  tx.Business.ID,
		ClientID:    clientID,
		Version:     1,
		Status:      model.EstimateDraft,
		TaxRatePct:  tx.Business.TaxRatePct,
		ValidUntil:  getToday(tx).AddDays(defaultValidDayCount),
		PublicToken: model.NewPublicToken(),
		CreatedBy:   createdBy,
		CreatedAt:   tx.Now,
		UpdatedAt:   tx.Now,
	}
}

// InsertDraft gives draft the business's next number and stores it with its created event.
func InsertDraft(tx *database.Tx, draft *model.Estimate) error {
	tx.Business.LastEstimateNumber++
	draft.Number = tx.Business.LastEstimateNumber
	// The business is not stamped: phones do not see this column.
	if err := tx.Model(tx.Business).Update("last_estimate_number", draft.Number).Error; err != nil {
		return err
	}
	if err := tx.InsertRecord(draft); err != nil {
		return err
	}
	return tx.AddTimelineEvent(draft, model.TimelineEvent{Kind: model.EventCreated})
}

// CheckEditable returns estimate_not_draft for any other status.
func CheckEditable(estimate *model.Estimate) error {
	if estimate.Status != model.EstimateDraft {
		return apperror.New(apperror.EstimateNotDraft, "estimate %s is %s, not draft", estimate.ID, estimate.Status)
	}
	return nil
}

// ApplyTotals sets the totals that follow from subtotal, or returns total_limit_exceeded.
func ApplyTotals(estimate *model.Estimate, subtotal decimal.Decimal) error {
	totals := money.CalculateTotals(subtotal, estimate.DiscountAmt, estimate.TaxRatePct)
	if totals.Total.GreaterThan(money.MaxTotal) {
		return apperror.New(apperror.TotalLimitExceeded, "total %s is more than %s", totals.Total, money.MaxTotal)
	}
	estimate.Subtotal, estimate.TaxAmt, estimate.Total = totals.Subtotal, totals.TaxAmt, totals.Total
	return nil
}

// RecalculateTotals derives the totals from the stored line items, then stores and stamps them.
func RecalculateTotals(tx *database.Tx, estimate *model.Estimate) error {
	var sum struct{ Subtotal decimal.Decimal }
	err := tx.Raw("SELECT COALESCE(SUM(line_total), 0) AS subtotal FROM line_items WHERE estimate_id = ?", estimate.ID).
		Scan(&sum).Error
	if err != nil {
		return err
	}
	if err := ApplyTotals(estimate, sum.Subtotal); err != nil {
		return err
	}
	return tx.UpdateRecord(estimate, "subtotal", "tax_amt", "total")
}
