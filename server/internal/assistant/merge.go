package assistant

import (
	"unicode/utf8"

	"github.com/google/uuid"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/database"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
)

// positionStep leaves room between lines, so that a move changes one position.
const positionStep = 1024

// mergeDraft writes the generated scope and lines to draft, and recalculates its totals.
func mergeDraft(tx *database.Tx, draft *model.Estimate, generated checkedDraft, mode model.MergeMode) error {
	keptLines, err := listLineItems(tx.DB, draft.ID)
	if err != nil {
		return err
	}
	if mode == model.MergeReplace {
		if err := deleteLineItems(tx, draft.ID, keptLines); err != nil {
			return err
		}
		draft.ScopeText, keptLines = "", nil
	}
	draft.ScopeText = joinParagraphs(draft.ScopeText, generated.scopeText)
	if utf8.RuneCountInString(draft.ScopeText) > maxScopeRunes {
		return apperror.NewFieldError("scopeText", apperror.RuleTooLong, "scopeText would exceed %d characters", maxScopeRunes)
	}
	if len(keptLines)+len(generated.lineItems) > model.MaxLineItems {
		return apperror.New(apperror.LineItemLimitExceeded, "estimate %s would exceed %d line items", draft.ID, model.MaxLineItems)
	}

	position := 0
	if len(keptLines) > 0 {
		position = keptLines[len(keptLines)-1].Position
	}
	for index := range generated.lineItems {
		position += positionStep
		lineItem := &generated.lineItems[index]
		lineItem.ID, lineItem.BusinessID, lineItem.EstimateID = uuid.New(), draft.BusinessID, draft.ID
		lineItem.Position, lineItem.SyncSequence = position, tx.Sequence
	}
	if err := tx.Create(generated.lineItems).Error; err != nil {
		return err
	}
	if err := tx.UpdateRecord(draft, "scope_text"); err != nil {
		return err
	}
	return estimate.RecalculateTotals(tx, draft)
}

func deleteLineItems(tx *database.Tx, estimateID uuid.UUID, lineItems []model.LineItem) error {
	ids := make([]uuid.UUID, len(lineItems))
	for index, lineItem := range lineItems {
		ids[index] = lineItem.ID
	}
	if err := tx.Where("estimate_id = ?", estimateID).Delete(&model.LineItem{}).Error; err != nil {
		return err
	}
	return tx.AddTombstones(model.EntityLineItem, ids...)
}
