import {
  formatCardRate,
  formatLineFactors,
  formatMoney,
  formatUnitPrice,
  formatWholeDollars,
  getInitials,
} from './format';

test.each([
  [0, '$0.00'],
  [1234567.89, '$1,234,567.89'],
  [-34.75, '−$34.75'],
  [-0, '$0.00'],
])('formatMoney writes %d as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test('whole dollars round half up', () => {
  expect(formatWholeDollars(9139.5)).toBe('$9,140');
});

test('a quantity groups only its integer digits', () => {
  expect(
    formatLineFactors({ qty: 1184.125, unit: 'sqft', unitPrice: 4.2 }),
  ).toBe('1,184.125 sq ft × $4.20');
});

test.each([
  ['lf', '$3.50 / lin ft'],
  ['ea', '$3.50 each'],
])('a price per %s is %s', (unit, expected) => {
  expect(formatUnitPrice(3.5, unit)).toBe(expected);
});

test('a fixed fee under a dollar is written in cents', () => {
  expect(formatCardRate({ cardFeePct: 2.9, cardFeeFixed: 0.29 })).toBe(
    '2.9% + 29¢',
  );
});

test.each([
  ['Alder Floor & Tile', 'AF'],
  ['A & B Tile', 'AB'],
  ['đặng', 'Đ'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
