package assistant

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/model"
)

var (
	plankPrice    = ListedPrice{uuid.New(), "Vinyl plank, 20 mil", model.UnitSquareFoot, decimal.RequireFromString("4.29"), "Materials"}
	carpetPrice   = ListedPrice{uuid.New(), "Carpet", model.UnitSquareYard, decimal.NewFromInt(27), "Materials"}
	levelingPrice = ListedPrice{uuid.New(), "Level subfloor", model.UnitHour, decimal.NewFromInt(85), "Prep"}
	testPricer    = newPricer([]Measurement{
		{"kitchen", "Kitchen", decimal.NewFromInt(120), model.UnitSquareFoot},
		{"hall", "Hall", decimal.NewFromInt(48), model.UnitSquareFoot},
		{"bedroom", "Bedroom", decimal.NewFromInt(180), model.UnitSquareFoot},
	}, []ListedPrice{plankPrice, carpetPrice, levelingPrice})
)

func priceTestLine(t *testing.T, line OutputLine) model.LineItem {
	t.Helper()
	lineItem, err := testPricer.priceLine(line)
	require.NoError(t, err)
	return lineItem
}

func TestSumMeasurementsMatchesTheSharedVectors(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/measured_quantities.json")
	require.NoError(t, err)
	var vectors []struct {
		Name         string
		Measurements []Measurement
		Unit         model.Unit
		WastePct     decimal.Decimal
		Expected     *struct {
			Qty            json.Number
			QuantitySource string
		}
	}
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			actual, ok := sumMeasurements(vector.Measurements, vector.Unit, vector.WastePct)

			require.Equal(t, vector.Expected != nil, ok)
			if ok {
				assert.Equal(t, vector.Expected.Qty.String(), actual.value.String())
				assert.Equal(t, vector.Expected.QuantitySource, actual.source)
			}
		})
	}
}

func TestMeasurementsOverrideTheModelsQuantity(t *testing.T) {
	for _, modelQty := range []float64{0, 168, 1e15} {
		lineItem := priceTestLine(t, OutputLine{
			Description: plankPrice.Name, Unit: model.UnitSquareFoot, Qty: modelQty, MeasurementIDs: []string{"kitchen", "hall"}, WastePct: 10,
		})

		assert.Equal(t, "184.8", lineItem.Qty.String())
		assert.Equal(t, new("Kitchen 120 + Hall 48, plus 10% waste"), lineItem.QuantitySource)
	}
}

func TestARepeatedMeasurementCountsOnce(t *testing.T) {
	lineItem := priceTestLine(t, OutputLine{Description: "Tile", Unit: model.UnitSquareFoot, MeasurementIDs: []string{"hall", "hall"}})

	assert.Equal(t, "48", lineItem.Qty.String())
}

func TestWasteIsAddedToAnEstimatedQuantity(t *testing.T) {
	lineItem := priceTestLine(t, OutputLine{Description: "Tile", Unit: model.UnitSquareFoot, Qty: 200, WastePct: 15})

	assert.Equal(t, "230", lineItem.Qty.String())
	assert.Equal(t, new("Estimated 200, plus 15% waste"), lineItem.QuantitySource)
}

func TestAQuantityWithoutMeasurementsSaysThatItIsEstimated(t *testing.T) {
	lineItem := priceTestLine(t, OutputLine{Description: plankPrice.Name, Unit: model.UnitSquareFoot, Qty: 200})

	assert.Equal(t, new("Estimated, not measured"), lineItem.QuantitySource)
}

func TestAPriceItemOverridesTheModelsPrice(t *testing.T) {
	for name, line := range map[string]OutputLine{
		"by id":                      {Description: "New floor", PriceItemID: plankPrice.ID.String()},
		"by name":                    {Description: "  vinyl  PLANK,20mil "},
		"by name with an unknown id": {Description: plankPrice.Name, PriceItemID: "plank"},
	} {
		t.Run(name, func(t *testing.T) {
			line.Unit, line.Qty, line.UnitPrice, line.Category = model.UnitSquareFoot, 100, 9.99, "Other"

			lineItem := priceTestLine(t, line)

			assert.Equal(t, "429", lineItem.LineTotal.String())
			assert.Equal(t, "Materials", lineItem.Category)
			assert.Equal(t, &plankPrice.ID, lineItem.PriceItemID)
			assert.False(t, lineItem.AIUnsure)
		})
	}
}

func TestSquareFeetConvertToAPricePerSquareYard(t *testing.T) {
	for name, line := range map[string]OutputLine{
		"measured":  {Description: "Carpet", Unit: model.UnitSquareFoot, MeasurementIDs: []string{"bedroom"}},
		"estimated": {Description: "Carpet", Unit: model.UnitSquareFoot, Qty: 180},
	} {
		t.Run(name, func(t *testing.T) {
			lineItem := priceTestLine(t, line)

			assert.Equal(t, "20", lineItem.Qty.String())
			assert.Equal(t, model.UnitSquareYard, lineItem.Unit)
			assert.Equal(t, "540", lineItem.LineTotal.String())
		})
	}
}

func TestAPricePerHourIsNotMultipliedByAnArea(t *testing.T) {
	lineItem := priceTestLine(t, OutputLine{Description: levelingPrice.Name, Unit: model.UnitSquareFoot, Qty: 168, UnitPrice: 85})

	assert.Equal(t, "0", lineItem.LineTotal.String())
	assert.Equal(t, new("Needs a price: your list has $85.00 / hr, not / sq ft"), lineItem.UnsureReason)
}

func TestAnAreaIsNotTakenAsHours(t *testing.T) {
	lineItem := priceTestLine(t, OutputLine{Description: levelingPrice.Name, Unit: model.UnitHour, Qty: 3, MeasurementIDs: []string{"kitchen"}})

	assert.Equal(t, "3", lineItem.Qty.String())
	assert.Equal(t, new("Check the quantity: the measurements are in a different unit"), lineItem.UnsureReason)
}

func TestEveryFlagHasAReason(t *testing.T) {
	for expected, line := range map[string]OutputLine{
		"Not in your price list":                    {Description: "Haul-away"},
		"Not in your price list. Not in your notes": {Description: "Haul-away", AIUnsure: true, UnsureReason: "Not in your notes"},
		"The assistant wasn’t sure about this line": {Description: levelingPrice.Name, AIUnsure: true},
	} {
		t.Run(expected, func(t *testing.T) {
			line.Unit, line.Qty = model.UnitHour, 1

			lineItem := priceTestLine(t, line)

			assert.True(t, lineItem.AIUnsure)
			assert.Equal(t, &expected, lineItem.UnsureReason)
		})
	}
}

const validOutput = `{"scopeParagraphs": ["Remove the tile. ", "Install plank."], "lineItems": [{"description": "Haul-away",
	"category": "Removal", "unit": "ea", "qty": 1, "unitPrice": 150, "priceItemId": null, "measurementIds": [],
	"wastePct": 0, "aiUnsure": false, "unsureReason": null}]}`

func TestCheckDraftIgnoresTextAroundTheJSON(t *testing.T) {
	draft, err := testPricer.checkDraft("Here is the estimate:\n```json\n" + validOutput + "\n```")

	require.NoError(t, err)
	assert.Equal(t, "Remove the tile.\n\nInstall plank.", draft.scopeText)
	assert.Len(t, draft.lineItems, 1)
}

func TestCheckDraftNamesWhatIsInvalid(t *testing.T) {
	replace := func(from, to string) string { return strings.Replace(validOutput, from, to, 1) }
	for name, test := range map[string]struct{ output, expected string }{
		"prose":               {"I cannot see the room.", "no JSON object"},
		"truncated":           {validOutput[:90], "unexpected EOF"},
		"quantity as text":    {replace(`"qty": 1`, `"qty": "one"`), "qty"},
		"no items":            {`{"scopeParagraphs": ["Tile."], "lineItems": []}`, `lineItems breaks the rule "min 1"`},
		"blank paragraph":     {replace("Install plank.", " "), `scopeParagraphs[1] breaks the rule "notblank"`},
		"long scope":          {replace("Install plank.", strings.Repeat("x", 20000)), "more than 20000"},
		"unknown unit":        {replace(`"ea"`, `"m2"`), `lineItems[0].unit breaks the rule "oneof ea sqft lf hr sqyd"`},
		"negative quantity":   {replace(`"qty": 1`, `"qty": -1`), `lineItems[0].qty breaks the rule "gte 0"`},
		"zero quantity":       {replace(`"qty": 1`, `"qty": 0`), "qty comes to 0"},
		"huge quantity":       {replace(`"qty": 1`, `"qty": 1e9`), "qty comes to 1000000000"},
		"negative price":      {replace("150", "-150"), "lineItems[0].unitPrice"},
		"NUL":                 {replace("Haul-away", `Haul\u0000away`), "lineItems[0].description"},
		"unknown measurement": {replace(`"measurementIds": []`, `"measurementIds": ["attic"]`), "measurementIds[0]"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := testPricer.checkDraft(test.output)

			assert.ErrorContains(t, err, test.expected)
		})
	}
}
