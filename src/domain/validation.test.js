import {
  LIMITS,
  createAmountRules,
  createEmailRules,
  createPercentageRules,
  createPhoneRules,
  createQuantityRules,
  createTextRules,
} from './validation';

test('blank text gets the required message', () => {
  const rules = createTextRules(LIMITS.client.name, {
    required: 'Enter a name.',
  });

  expect(rules.validate('   ')).toBe('Enter a name.');
});

test('blank text is valid in an optional field', () => {
  expect(createEmailRules().validate('')).toBe(true);
});

test('text over the limit is told by how much', () => {
  expect(createTextRules(LIMITS.client.name).validate('a'.repeat(203))).toBe(
    'Too long by 3 characters. The limit is 200.',
  );
});

test('length counts code points', () => {
  expect(createTextRules(LIMITS.client.name).validate('🔨'.repeat(200))).toBe(
    true,
  );
});

test.each([' Dana@Example.com ', 'o’neil+jobs@mail.example.co.uk'])(
  '%j is a valid e-mail address',
  text => {
    expect(createEmailRules().validate(text)).toBe(true);
  },
);

test.each([
  'dana',
  'dana@example',
  'dana@example..com',
  'dana.@example.com',
  'dana..w@example.com',
  'a@b.com, c@d.com',
])('%j is not a valid e-mail address', text => {
  expect(createEmailRules().validate(text)).toMatch(/name@example.com/);
});

test.each([
  '(555) 010-0142',
  '+1 555.010.0142',
  '555-010-0142 ext. 12',
  '555/010-0142',
  '\u202d+1\u00a0(555)\u00a0010\u20110142\u202c',
])('%j is a valid phone number', text => {
  expect(createPhoneRules().validate(text)).toBe(true);
});

test.each([
  ['555-01', /missing some digits/],
  ['call the office', /digits only/],
  ['5'.repeat(16), /too many digits/],
])('%j is not a valid phone number', (text, cause) => {
  expect(createPhoneRules().validate(text)).toMatch(cause);
});

test('a quantity of 0 is refused', () => {
  expect(createQuantityRules(LIMITS.lineItem.qty).validate('0')).toBe(
    'Enter more than 0.',
  );
});

test('a count refuses decimals', () => {
  expect(createQuantityRules(LIMITS.roomScan.openings).validate('1.5')).toBe(
    'Use a whole number.',
  );
});

test('a price refuses fractions of a cent', () => {
  expect(createAmountRules(LIMITS.lineItem.unitPrice).validate('4.295')).toBe(
    'Use at most 2 decimal places.',
  );
});

test('a tax rate above the maximum names it', () => {
  expect(
    createPercentageRules(LIMITS.estimate.taxRatePct).validate('26%'),
  ).toBe('Enter 25% or less.');
});

test('a further check receives the parsed number', () => {
  const rules = createAmountRules(LIMITS.estimate.discountAmt, {
    validate: discount => (discount > 1000 ? 'Too much.' : undefined),
  });

  expect(rules.validate('$1,000.01')).toBe('Too much.');
});
