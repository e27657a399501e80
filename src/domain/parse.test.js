import {
  normalizeEmail,
  normalizePhone,
  parseAmount,
  parsePercentage,
  parseQuantity,
} from './parse';

test.each([
  ['$1,250.5', 1250.5],
  ['$ 1,234,567.89', 1234567.89],
  [' 12 ', 12],
  ['12.', 12],
  ['.5', 0.5],
  ['40$', 40],
  ['１２', 12],
])('parseAmount reads %j as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ value });
});

test.each([
  ['1,25', /comma/],
  ['0,125', /comma/],
  ['1.250,50', /comma/],
  ['1.2.3', /one decimal point/],
  ['-5', /negative/],
  ['$-5', /negative/],
  ['1e3', /numbers only/],
  ['12 50', /numbers only/],
  ['$', /Enter a number/],
  ['9'.repeat(400), /too many digits/],
])('parseAmount refuses %j and names the cause', (text, cause) => {
  expect(parseAmount(text)).toEqual({ error: expect.stringMatching(cause) });
});

test.each([
  ['8.25%', 8.25],
  ['8.25 %', 8.25],
  ['8 1/4', 8.25],
])('parsePercentage reads %j as %d', (text, value) => {
  expect(parsePercentage(text)).toEqual({ value });
});

test.each([
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['1½', 1.5],
  ['⅜', 0.375],
  ['2/3', 0.667],
  ['1,200.125', 1200.125],
])('parseQuantity reads %j as %d', (text, value) => {
  expect(parseQuantity(text)).toEqual({ value });
});

test.each([
  ['1/0', /0 on the bottom/],
  ['11/2', /fraction is unclear/],
  ['12²', /numbers only/],
])('parseQuantity refuses %j and names the cause', (text, cause) => {
  expect(parseQuantity(text)).toEqual({ error: expect.stringMatching(cause) });
});

test('an e-mail address ignores letter case and outer spaces', () => {
  expect(normalizeEmail(' Sam@AlderFloor.example ')).toBe(
    'sam@alderfloor.example',
  );
});

test('a phone number copied from the contacts equals the typed one', () => {
  expect(normalizePhone('\u202d+1\u00a0(555)\u00a0010\u20110142\u202c')).toBe(
    '+1 (555) 010-0142',
  );
});
