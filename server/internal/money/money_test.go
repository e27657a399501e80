package money_test

import (
	"encoding/json"
	"fmt"
	"os"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chalkline/server/internal/money"
)

func TestTotalsVectors(t *testing.T) {
	encoded, err := os.ReadFile("../../../testdata/estimate_totals.json")
	require.NoError(t, err)
	var vectors []struct {
		Name                    string
		LineItems               []struct{ Qty, UnitPrice decimal.Decimal }
		DiscountAmt, TaxRatePct decimal.Decimal
		Expected                struct {
			money.Totals
			LineTotals []decimal.Decimal
		}
	}
	require.NoError(t, json.Unmarshal(encoded, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			subtotal := decimal.Zero
			for index, item := range vector.LineItems {
				lineTotal := money.CalculateLineTotal(item.Qty, item.UnitPrice)
				assert.Equal(t, vector.Expected.LineTotals[index].String(), lineTotal.String())
				subtotal = subtotal.Add(lineTotal)
			}
			assert.Equal(t, fmt.Sprint(vector.Expected.Totals), fmt.Sprint(money.CalculateTotals(subtotal, vector.DiscountAmt, vector.TaxRatePct)))
		})
	}
}

func TestDiscountAboveTheSubtotalGivesATotalOfZero(t *testing.T) {
	totals := money.CalculateTotals(decimal.NewFromInt(50), decimal.NewFromInt(80), decimal.NewFromInt(8))

	assert.True(t, totals.Total.IsZero())
}

func TestFormat(t *testing.T) {
	for amount, expected := range map[string]string{
		"0": "$0.00", "0.5": "$0.50", "999.995": "$1,000.00", "1234567.89": "$1,234,567.89", "-79.79": "−$79.79", "-0.001": "$0.00",
	} {
		assert.Equal(t, expected, money.Format(decimal.RequireFromString(amount)))
	}
}
