import { formatMoney, formatPercentage } from './format';
import {
  calculatePercentage,
  multiplyAmount,
  subtractAmount,
  sumAmounts,
} from './money';

export const MAX_ESTIMATE_TOTAL = 99999999.99;

/** @param {{qty: number, unitPrice: number}} lineItem @returns {number} */
export function calculateLineTotal({ qty, unitPrice }) {
  return multiplyAmount(unitPrice, qty);
}

/** @param {{qty: number, unitPrice: number}[]} lineItems @param {{discountAmt: number, taxRatePct: number}} estimate */
export function calculateTotals(lineItems, estimate) {
  return applyDiscountAndTax(
    sumAmounts(lineItems.map(calculateLineTotal)),
    estimate,
  );
}

/**
 * A `discountAmt` above the subtotal is capped, so the total is never negative.
 *
 * @param {number} subtotal
 * @param {{discountAmt: number, taxRatePct: number}} estimate
 * @returns {{subtotal: number, appliedDiscount: number, taxAmt: number, total: number}}
 */
export function applyDiscountAndTax(subtotal, { discountAmt, taxRatePct }) {
  const appliedDiscount = Math.min(discountAmt, subtotal);
  const taxableAmount = subtractAmount(subtotal, appliedDiscount);
  const taxAmt = calculatePercentage(taxableAmount, taxRatePct);
  const total = sumAmounts([taxableAmount, taxAmt]);
  return { subtotal, appliedDiscount, taxAmt, total };
}

/**
 * The rows under a proposal's line items. A discount or tax rate of 0 has no row.
 *
 * @param {ReturnType<typeof calculateTotals>} totals
 * @param {number} taxRatePct
 * @returns {{label: string, amount: string}[]}
 */
export function listTotalRows(totals, taxRatePct) {
  return [
    ['Subtotal', totals.subtotal],
    totals.appliedDiscount > 0 && ['Discount', -totals.appliedDiscount],
    taxRatePct > 0 && [`Tax (${formatPercentage(taxRatePct)})`, totals.taxAmt],
    ['Total', totals.total],
  ]
    .filter(Boolean)
    .map(([label, amount]) => ({ label, amount: formatMoney(amount) }));
}
