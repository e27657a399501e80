package assistant

import (
	"regexp"
	"strings"

	"github.com/shopspring/decimal"

	"chalkline/server/internal/model"
	"chalkline/server/internal/money"
)

const quantityDecimalPlaces = 3

// Measurement is a value that a line's quantity can be derived from.
type Measurement struct {
	// ID is "<roomScanId>:floor", ":wall" or ":perimeter", or the id of a manual measurement's capture.
	ID    string          `json:"id"`
	Label string          `json:"label"`
	Value decimal.Decimal `json:"value"`
	Unit  model.Unit      `json:"unit"`
}

// quantity is a line's quantity and how it was derived.
type quantity struct {
	value  decimal.Decimal
	source string
}

func listRoomMeasurements(room model.RoomScan) []Measurement {
	id := room.ID.String()
	perimeter := room.GetPerimeterFt().Round(2)
	return []Measurement{
		{id + ":floor", room.Name, room.FloorAreaSqft, model.UnitSquareFoot},
		{id + ":wall", room.Name + " walls", room.WallAreaSqft, model.UnitSquareFoot},
		{id + ":perimeter", room.Name + " perimeter", perimeter, model.UnitLinearFoot},
	}
}

// getBaseUnit returns the unit in which unit is summed, and how many of it make one unit.
func getBaseUnit(unit model.Unit) (model.Unit, decimal.Decimal) {
	if unit == model.UnitSquareYard {
		return model.UnitSquareFoot, decimal.NewFromInt(9)
	}
	return unit, decimal.NewFromInt(1)
}

func isConvertible(from, to model.Unit) bool {
	fromBase, _ := getBaseUnit(from)
	toBase, _ := getBaseUnit(to)
	return fromBase == toBase
}

var trailingDigitPattern = regexp.MustCompile(`\d$`)

// formatTerm puts a colon after a label that ends in a digit, since "Room 1 120" reads as one number.
func formatTerm(measurement Measurement) string {
	return trailingDigitPattern.ReplaceAllString(measurement.Label, "$0:") + " " + measurement.Value.String()
}

// sumMeasurements returns the sum of measurements in unit, plus waste. It reports false if there
// is no measurement, or if one does not convert to unit. The app has the same rule, and
// testdata/measured_quantities.json holds the two together.
func sumMeasurements(measurements []Measurement, unit model.Unit, wastePct decimal.Decimal) (quantity, bool) {
	if len(measurements) == 0 {
		return quantity{}, false
	}
	var baseSum decimal.Decimal
	terms := make([]string, len(measurements))
	for index, measurement := range measurements {
		if !isConvertible(measurement.Unit, unit) {
			return quantity{}, false
		}
		_, factor := getBaseUnit(measurement.Unit)
		baseSum = baseSum.Add(measurement.Value.Mul(factor))
		terms[index] = formatTerm(measurement)
		if measurement.Unit != unit {
			terms[index] += " " + measurement.Unit.GetLabel()
		}
	}
	source := strings.Join(terms, " + ")
	if wastePct.IsPositive() {
		source += ", plus " + wastePct.String() + "% waste"
	}
	withWaste := baseSum.Add(money.ApplyPercent(baseSum, wastePct))
	_, divisor := getBaseUnit(unit)
	return quantity{withWaste.DivRound(divisor, quantityDecimalPlaces), source}, true
}
