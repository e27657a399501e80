package money

import "github.com/shopspring/decimal"

// MaxTotal is the largest total that an estimate may have.
var MaxTotal = decimal.RequireFromString("99999999.99")

// Totals are the derived amounts of an estimate.
type Totals struct {
	Subtotal decimal.Decimal
	TaxAmt   decimal.Decimal
	Total    decimal.Decimal
}

// CalculateLineTotal returns qty × unitPrice, rounded to cents.
func CalculateLineTotal(qty, unitPrice decimal.Decimal) decimal.Decimal {
	return Round2(qty.Mul(unitPrice))
}

// CalculateTotals applies the discount, capped at subtotal, and then the tax.
func CalculateTotals(subtotal, discountAmt, taxRatePct decimal.Decimal) Totals {
	taxableAmount := subtotal.Sub(decimal.Min(discountAmt, subtotal))
	taxAmt := Round2(ApplyPercent(taxableAmount, taxRatePct))
	return Totals{Subtotal: subtotal, TaxAmt: taxAmt, Total: taxableAmount.Add(taxAmt)}
}
