package demo

import (
	"bytes"
	"context"
	"fmt"

	"codeberg.org/go-pdf/fpdf"

	"chalkline/server/internal/mail"
	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

// Lengths are in points, on US Letter.
const (
	pageMargin   = 48
	contentWidth = 612 - 2*pageMargin
	amountWidth  = 86
)

// pdfPage writes rows of text from the top of a page down.
type pdfPage struct {
	*fpdf.Fpdf
	encode func(string) string
}

// renderPDF returns a plain proposal. It stands in for the PDF that a phone renders at Send.
func (j *jobState) renderPDF(ctx context.Context) ([]byte, error) {
	var business model.Business
	if err := j.server.DB.Query(ctx).Take(&business, "id = ?", j.actor.BusinessID).Error; err != nil {
		return nil, err
	}
	var lineItems []model.LineItem
	if err := j.server.DB.Query(ctx).Order("position").Find(&lineItems, "estimate_id = ?", j.estimateID).Error; err != nil {
		return nil, err
	}
	draft := j.estimate

	page := pdfPage{Fpdf: fpdf.New("P", "pt", "Letter", "")}
	page.encode = page.UnicodeTranslatorFromDescriptor("")
	page.SetMargins(pageMargin, pageMargin, pageMargin)
	page.SetDrawColor(224, 227, 235)
	page.AddPage()
	page.writeRow("B", 18, "", business.Name, "Proposal")
	page.writeRow("", 10, "B", mail.NewBrand(&business).Details, fmt.Sprintf("#%d · version %d", draft.Number, draft.Version))
	page.writeSection("Prepared for "+j.job.client, "Valid until "+draft.ValidUntil.FormatLong())
	page.writeSection(draft.Title, draft.ScopeText)

	page.Ln(12)
	page.writeRow("B", 10, "B", "Item", "Quantity", "Price", "Amount")
	for _, item := range lineItems {
		page.writeRow("", 10, "B", item.Description, item.Qty.String()+" "+item.Unit.GetLabel(), money.Format(item.UnitPrice), money.Format(item.LineTotal))
	}
	page.writeRow("", 10, "", "", "Subtotal", money.Format(draft.Subtotal))
	if draft.DiscountAmt.IsPositive() {
		page.writeRow("", 10, "", "", "Discount", "-"+money.Format(draft.DiscountAmt))
	}
	page.writeRow("", 10, "", "", fmt.Sprintf("Tax (%s%%)", draft.TaxRatePct), money.Format(draft.TaxAmt))
	page.writeRow("B", 13, "", "", "Total", money.Format(draft.Total))
	page.writeSection("Terms", business.TermsText+" A fee applies to credit card payments.")

	var encoded bytes.Buffer
	err := page.Output(&encoded)
	return encoded.Bytes(), err
}

// writeRow writes label on the left and each of values in a right-aligned column.
func (p pdfPage) writeRow(fontStyle string, fontSize float64, border, label string, values ...string) {
	const height = 24
	p.SetFont("Helvetica", fontStyle, fontSize)
	p.CellFormat(float64(contentWidth-amountWidth*len(values)), height, p.encode(label), border, 0, "L", false, 0, "")
	for _, value := range values {
		p.CellFormat(amountWidth, height, p.encode(value), border, 0, "R", false, 0, "")
	}
	p.Ln(height)
}

func (p pdfPage) writeSection(heading, text string) {
	p.Ln(12)
	p.writeRow("B", 13, "", heading)
	p.SetFont("Helvetica", "", 10)
	p.MultiCell(contentWidth, 14, p.encode(text), "", "L", false)
}
