import { findSendRefusal } from './sendChecks';

const NOW = '2027-03-10T23:59:00-08:00';
const PROPOSAL = {
  business: { timeZone: 'America/Los_Angeles' },
  client: { email: null, phone: '(555) 010-0177' },
  estimate: { discountAmt: 100, taxRatePct: 0, validUntil: '2027-03-10' },
  lineItems: [{ qty: 2, unitPrice: 50 }],
};

test('a draft can be sent until the last minute of its validity', () => {
  expect(findSendRefusal(PROPOSAL, NOW)).toBeUndefined();
});

test.each([
  ['no_line_items', { lineItems: [] }],
  ['client_contact_missing', { client: { email: null, phone: null } }],
  ['discount_exceeds_subtotal', { lineItems: [{ qty: 1, unitPrice: 99.99 }] }],
  [
    'valid_until_passed',
    { estimate: { ...PROPOSAL.estimate, validUntil: '2027-03-09' } },
  ],
])('refuses with %s', (expected, overrides) => {
  expect(findSendRefusal({ ...PROPOSAL, ...overrides }, NOW)).toBe(expected);
});
