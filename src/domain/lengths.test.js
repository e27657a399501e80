import fc from 'fast-check';
import { formatLength, formatLengthInput, parseLength } from './lengths';

describe('parseLength', () => {
  test.each([
    [`12'6"`, 12.5],
    [`12' 6`, 12.5],
    [`12'-6"`, 12.5],
    [`12’6”`, 12.5],
    [`12'6''`, 12.5],
    ['12′ 6½″', 12.5417],
    [`12' 6 1/2"`, 12.5417],
    [`12' 6-1/2"`, 12.5417],
    [`12' 1/2"`, 12.0417],
    ['12 ft 6 in', 12.5],
    ['12ft. 6in.', 12.5],
    ['12 Feet, 6 inches', 12.5],
    ['1 foot', 1],
    ['150"', 12.5],
    ['6 1/2"', 0.5417],
    ['150 in', 12.5],
    ['12.5', 12.5],
    [' 12 ', 12],
    ['12 1/2', 12.5],
    ['12 11/16', 12.688],
    ['12½', 12.5],
    ['12 6', 12.5],
    ['12 10', 12.8333],
    ['12-6', 12.5],
    ['12 6"', 12.5],
    ['12 6 1/2', 12.5417],
    ['1,000′', 1000],
  ])('reads %s as %d ft', (text, expected) => {
    expect(parseLength(text)).toEqual({ value: expected });
  });

  test.each([
    ['', /feet and inches/],
    ['twelve', /feet and inches/],
    ['12 x 10', /feet and inches/],
    [`6" 12'`, /feet and inches/],
    [`12'6'`, /feet and inches/],
    [`'`, /feet and inches/],
    ['3.5 m', /not metric/],
    ['350cm', /not metric/],
    ['1,25', /comma/],
    ['-12', /negative/],
    [`12' 14"`, /under 12/],
    [`12' 61/2"`, /fraction is unclear/],
  ])('names the cause for "%s"', (text, expected) => {
    expect(parseLength(text).error).toMatch(expected);
  });
});

test.each([
  [8, '8′'],
  [12.5, '12′ 6″'],
  [12.5417, '12′ 6½″'],
  [12.0417, '12′ ½″'],
  [0.5, '6″'],
  [11.999, '12′'],
  [0, '0′'],
])('formatLength writes %d ft as %s', (lengthFt, expected) => {
  expect(formatLength(lengthFt)).toBe(expected);
});

test('formatLengthInput never changes a stored length', () => {
  const lengths = fc.integer({ min: 100, max: 1e7 }).map(count => count / 1e4);

  fc.assert(
    fc.property(lengths, lengthFt => {
      expect(parseLength(formatLengthInput(lengthFt)).value).toBe(lengthFt);
    }),
    { seed: 1 },
  );
});
