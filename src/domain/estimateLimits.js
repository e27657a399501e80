import {
  applyDiscountAndTax,
  calculateTotals,
  MAX_ESTIMATE_TOTAL,
} from './totals';

export const MAX_LINE_ITEM_COUNT = 500;

/** @param {number} subtotal @param {{discountAmt: number, taxRatePct: number}} estimate */
export function exceedsTotalLimit(subtotal, estimate) {
  const { total } = applyDiscountAndTax(subtotal, estimate);
  return Math.max(subtotal, total) > MAX_ESTIMATE_TOTAL;
}

/**
 * The error code with which the server would refuse an estimate with these lines, if any.
 *
 * @param {{qty: number, unitPrice: number}[]} lineItems
 * @param {{discountAmt: number, taxRatePct: number}} estimate
 * @returns {'line_item_limit_exceeded' | 'total_limit_exceeded' | undefined}
 */
export function findExceededLimit(lineItems, estimate) {
  if (lineItems.length > MAX_LINE_ITEM_COUNT) {
    return 'line_item_limit_exceeded';
  }
  const { subtotal } = calculateTotals(lineItems, estimate);
  return exceedsTotalLimit(subtotal, estimate)
    ? 'total_limit_exceeded'
    : undefined;
}
