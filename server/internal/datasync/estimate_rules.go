package datasync

import (
	"database/sql"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"chalkline/server/internal/apperror"
	"chalkline/server/internal/estimate"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

var estimateRules = entityRules[model.Estimate]{
	schemaName:     "Estimate",
	requiredFields: []string{"clientId", "title"},
	newRecord: func(b *batch, id uuid.UUID) model.Estimate {
		return *estimate.NewDraft(b.tx, id, uuid.Nil, b.actor.UserID)
	},
	onWrite: writeEstimate,
}

var lineItemRules = entityRules[model.LineItem]{
	schemaName:      "LineItem",
	requiredFields:  []string{"estimateId", "description", "qty", "unit", "unitPrice"},
	immutableFields: []string{"estimateId"},
	newRecord: func(b *batch, id uuid.UUID) model.LineItem {
		return model.LineItem{ID: id, BusinessID: b.tx.Business.ID}
	},
	onWrite: writeLineItem,
	onDelete: func(b *batch, lineItem *model.LineItem) error {
		return b.updateDraft(lineItem.EstimateID, lineItem.LineTotal.Neg(), childCounts{LineItems: -1})
	},
}

func writeEstimate(b *batch, write *recordWrite[model.Estimate]) error {
	if _, hasFollowUp := write.fields["nextFollowUpAt"]; hasFollowUp && len(write.fields) == 1 {
		return nil
	}
	next := &write.next
	if err := estimate.CheckEditable(next); err != nil {
		return err
	}
	if write.previous == nil || write.previous.ClientID != next.ClientID {
		if _, err := b.clients.find(next.ClientID, apperror.ParentNotFound); err != nil {
			return err
		}
	}
	if err := estimate.ApplyTotals(next, next.Subtotal); err != nil {
		return err
	}
	if write.previous == nil {
		b.countsByEstimateID[next.ID] = &childCounts{}
	}
	next.UpdatedAt = b.tx.Now
	return nil
}

func writeLineItem(b *batch, write *recordWrite[model.LineItem]) error {
	lineItem := &write.next
	lineItem.LineTotal = money.CalculateLineTotal(lineItem.Qty, lineItem.UnitPrice)
	if write.previous == nil {
		return b.updateDraft(lineItem.EstimateID, lineItem.LineTotal, childCounts{LineItems: 1})
	}
	return b.updateDraft(lineItem.EstimateID, lineItem.LineTotal.Sub(write.previous.LineTotal), childCounts{})
}

// updateDraft stamps the parent of a changed child, and adds the child's effect on its subtotal
// and counts. It alters nothing if the estimate is not a draft or would pass a limit.
func (b *batch) updateDraft(id uuid.UUID, subtotalDelta decimal.Decimal, countDeltas childCounts) error {
	stored, err := b.estimates.find(id, apperror.ParentNotFound)
	if err != nil {
		return err
	}
	draft := *stored
	if err := estimate.CheckEditable(&draft); err != nil {
		return err
	}
	if err := estimate.ApplyTotals(&draft, draft.Subtotal.Add(subtotalDelta)); err != nil {
		return err
	}
	if countDeltas != (childCounts{}) {
		if err := b.addChildCounts(id, countDeltas); err != nil {
			return err
		}
	}
	draft.UpdatedAt = b.tx.Now
	b.estimates.put(draft)
	return nil
}

// childCounts are the numbers of an estimate's records that have a limit.
type childCounts struct {
	LineItems int
	Captures  int
	Photos    int
	RoomScans int
}

const childCountsSQL = `
SELECT (SELECT count(*) FROM line_items WHERE estimate_id = @id) AS line_items,
       (SELECT count(*) FROM room_scans WHERE estimate_id = @id) AS room_scans,
       count(*) AS captures, count(*) FILTER (WHERE kind = 'photo') AS photos
FROM captures WHERE estimate_id = @id`

func (b *batch) addChildCounts(estimateID uuid.UUID, deltas childCounts) error {
	counts := b.countsByEstimateID[estimateID]
	if counts == nil {
		counts = &childCounts{}
		if err := b.tx.Raw(childCountsSQL, sql.Named("id", estimateID)).Scan(counts).Error; err != nil {
			return err
		}
		b.countsByEstimateID[estimateID] = counts
	}
	sums := childCounts{
		LineItems: counts.LineItems + deltas.LineItems,
		Captures:  counts.Captures + deltas.Captures,
		Photos:    counts.Photos + deltas.Photos,
		RoomScans: counts.RoomScans + deltas.RoomScans,
	}
	const message = "estimate %s has reached its limit of %d %s"
	switch {
	case sums.LineItems > model.MaxLineItems:
		return apperror.New(apperror.LineItemLimitExceeded, message, estimateID, model.MaxLineItems, "line items")
	case sums.Photos > model.MaxPhotos:
		return apperror.New(apperror.PhotoLimitExceeded, message, estimateID, model.MaxPhotos, "photos")
	case max(sums.Captures, sums.RoomScans) > model.MaxCaptures:
		return apperror.New(apperror.CaptureLimitExceeded, message, estimateID, model.MaxCaptures, "captures")
	}
	*counts = sums
	return nil
}
