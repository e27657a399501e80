package assistant

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

// The limits of LineItemFields and EstimateFields in openapi.yaml that derived values could pass.
const (
	maxScopeRunes          = 20000
	maxQuantitySourceRunes = 6000
)

var maxQuantity = decimal.RequireFromString("9999999.999")

// checkedDraft is an Output whose quantities and prices are the server's. Its lines have no id or position yet.
type checkedDraft struct {
	scopeText string
	lineItems []model.LineItem
}

// pricer turns output lines into line items, for one job and its business's whole price list.
type pricer struct {
	measurementsByID map[string]Measurement
	pricesByID       map[string]ListedPrice
	pricesByName     map[string]ListedPrice
}

func newPricer(measurements []Measurement, prices []ListedPrice) pricer {
	p := pricer{map[string]Measurement{}, map[string]ListedPrice{}, map[string]ListedPrice{}}
	for _, measurement := range measurements {
		p.measurementsByID[measurement.ID] = measurement
	}
	for _, price := range prices {
		p.pricesByID[price.ID.String()] = price
		p.pricesByName[normalizeName(price.Name)] = price
	}
	return p
}

func normalizeName(name string) string {
	return strings.ToLower(strings.Join(strings.Fields(name), ""))
}

// checkDraft validates and prices the text of a Drafter. Its error is written for the model to correct.
func (p pricer) checkDraft(text string) (checkedDraft, error) {
	output, err := parseOutput(text)
	if err != nil {
		return checkedDraft{}, err
	}
	var problems []error
	draft := checkedDraft{scopeText: joinParagraphs(output.ScopeParagraphs...)}
	if length := utf8.RuneCountInString(draft.scopeText); length > maxScopeRunes {
		problems = append(problems, fmt.Errorf("scopeParagraphs have %d characters, more than %d", length, maxScopeRunes))
	}
	for index, line := range output.LineItems {
		lineItem, err := p.priceLine(line)
		if err != nil {
			problems = append(problems, fmt.Errorf("lineItems[%d]: %w", index, err))
		}
		draft.lineItems = append(draft.lineItems, lineItem)
	}
	return draft, errors.Join(problems...)
}

func joinParagraphs(paragraphs ...string) string {
	var trimmed []string
	for _, paragraph := range paragraphs {
		if text := strings.TrimSpace(paragraph); text != "" {
			trimmed = append(trimmed, text)
		}
	}
	return strings.Join(trimmed, "\n\n")
}

func (p pricer) priceLine(line OutputLine) (model.LineItem, error) {
	lineItem := model.LineItem{
		Description: strings.TrimSpace(line.Description),
		Category:    strings.TrimSpace(line.Category),
		Unit:        line.Unit,
		UnitPrice:   money.Round2(decimal.NewFromFloat(line.UnitPrice)),
	}
	priceReason := p.applyPriceList(&lineItem, line.PriceItemID)
	quantityReason, err := p.applyQuantity(&lineItem, line)
	if err != nil {
		return lineItem, err
	}
	lineItem.LineTotal = money.CalculateLineTotal(lineItem.Qty, lineItem.UnitPrice)

	reasons := []string{priceReason, quantityReason}
	if line.AIUnsure {
		reasons = append(reasons, cmp.Or(strings.TrimSpace(line.UnsureReason), "The assistant wasn’t sure about this line"))
	}
	if reasons = slices.DeleteFunc(reasons, func(reason string) bool { return reason == "" }); len(reasons) > 0 {
		lineItem.AIUnsure = true
		lineItem.UnsureReason = new(strings.Join(reasons, ". "))
	}
	return lineItem, nil
}

// applyPriceList gives lineItem the price, unit and category of its price item. It returns the
// reason to flag the line, or "".
func (p pricer) applyPriceList(lineItem *model.LineItem, priceItemID string) string {
	price, isListed := p.pricesByID[priceItemID]
	if !isListed {
		price, isListed = p.pricesByName[normalizeName(lineItem.Description)]
	}
	if !isListed {
		return "Not in your price list"
	}
	lineItem.Category = price.Category
	if !isConvertible(lineItem.Unit, price.Unit) {
		// The model has probably copied the listed price, which must not multiply another unit.
		lineItem.UnitPrice = decimal.Zero
		return fmt.Sprintf("Needs a price: your list has %s / %s, not / %s",
			money.Format(price.UnitPrice), price.Unit.GetLabel(), lineItem.Unit.GetLabel())
	}
	lineItem.PriceItemID, lineItem.Unit, lineItem.UnitPrice = &price.ID, price.Unit, price.UnitPrice
	return ""
}

// applyQuantity sets the quantity of lineItem in its final unit: from the measurements that line
// refers to, or else from the model's own figure. It returns the reason to flag the line, or "".
func (p pricer) applyQuantity(lineItem *model.LineItem, line OutputLine) (string, error) {
	measurements, err := p.findMeasurements(line.MeasurementIDs)
	if err != nil {
		return "", err
	}
	wastePct := decimal.NewFromFloat(line.WastePct).Round(2)
	derived, isMeasured := sumMeasurements(measurements, lineItem.Unit, wastePct)
	if !isMeasured {
		estimated := Measurement{Label: "Estimated", Value: decimal.NewFromFloat(line.Qty).Round(quantityDecimalPlaces), Unit: line.Unit}
		derived, _ = sumMeasurements([]Measurement{estimated}, lineItem.Unit, wastePct)
	}
	if !derived.value.IsPositive() || derived.value.GreaterThan(maxQuantity) {
		return "", fmt.Errorf("qty comes to %s, but must be above 0 and at most %s", derived.value, maxQuantity)
	}
	lineItem.Qty = derived.value
	lineItem.QuantitySource = new(fmt.Sprintf("%.*s", maxQuantitySourceRunes, derived.source))
	if !isMeasured && wastePct.IsZero() && lineItem.Unit == line.Unit {
		// The derived source would only repeat the quantity.
		lineItem.QuantitySource = new("Estimated, not measured")
	}
	if !isMeasured && len(measurements) > 0 {
		return "Check the quantity: the measurements are in a different unit", nil
	}
	return "", nil
}

func (p pricer) findMeasurements(ids []string) ([]Measurement, error) {
	var measurements []Measurement
	for index, id := range ids {
		measurement, ok := p.measurementsByID[id]
		if !ok {
			return nil, fmt.Errorf("measurementIds[%d] is not the id of a listed measurement", index)
		}
		if !slices.Contains(ids[:index], id) {
			measurements = append(measurements, measurement)
		}
	}
	return measurements, nil
}
