import { findExceededLimit } from './estimateLimits';

const ESTIMATE = { discountAmt: 0, taxRatePct: 0 };

test.each([
  [500, undefined],
  [501, 'line_item_limit_exceeded'],
])('%d line items give the code %s', (lineCount, expected) => {
  const lineItems = Array(lineCount).fill({ qty: 1, unitPrice: 1 });

  expect(findExceededLimit(lineItems, ESTIMATE)).toBe(expected);
});

test.each([
  [99999999.99, undefined],
  [100000000, 'total_limit_exceeded'],
])('a total of %d gives the code %s', (unitPrice, expected) => {
  expect(findExceededLimit([{ qty: 1, unitPrice }], ESTIMATE)).toBe(expected);
});
