import { calculateTotals, MAX_ESTIMATE_TOTAL } from './totals';

export const MAX_LINE_ITEM_COUNT = 500;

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
  const { subtotal, total } = calculateTotals(lineItems, estimate);
  return Math.max(subtotal, total) > MAX_ESTIMATE_TOTAL
    ? 'total_limit_exceeded'
    : undefined;
}
