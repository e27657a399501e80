// Package money holds the decimal arithmetic and formatting of US dollar amounts.
package money

import (
	"strings"

	"github.com/dustin/go-humanize"
	"github.com/shopspring/decimal"
)

// Round2 rounds to cents, half up.
func Round2(amount decimal.Decimal) decimal.Decimal { return amount.Round(2) }

// ApplyPercent returns pct percent of amount, unrounded.
func ApplyPercent(amount, pct decimal.Decimal) decimal.Decimal { return amount.Mul(pct).Shift(-2) }

// Format formats amount as "$1,234.50", or "−$79.79" when it is negative.
func Format(amount decimal.Decimal) string {
	rounded := Round2(amount)
	if rounded.IsNegative() {
		return "−" + Format(rounded.Neg())
	}
	_, cents, _ := strings.Cut(rounded.StringFixed(2), ".")
	return "$" + humanize.BigComma(rounded.BigInt()) + "." + cents
}
