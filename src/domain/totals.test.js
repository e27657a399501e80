import vectors from '../../testdata/estimate_totals.json';
import { calculateLineTotal, calculateTotals } from './totals';

test.each(vectors)('$name', ({ lineItems, expected, ...estimate }) => {
  const { subtotal, taxAmt, total } = calculateTotals(lineItems, estimate);
  const lineTotals = lineItems.map(calculateLineTotal);

  expect({ lineTotals, subtotal, taxAmt, total }).toEqual(expected);
});

test('a discount above the subtotal is capped at the subtotal', () => {
  const totals = calculateTotals([{ qty: 1, unitPrice: 40 }], {
    discountAmt: 50,
    taxRatePct: 8,
  });

  expect(totals).toEqual({
    subtotal: 40,
    appliedDiscount: 40,
    taxAmt: 0,
    total: 0,
  });
});
