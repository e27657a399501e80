import { getProposalFileName, renderProposalHtml } from './renderProposal';

const PROPOSAL = {
  business: {
    name: 'Alder Floor & Tile',
    phone: '(503) 555-0142',
    termsText: '',
    feePayer: 'contractor',
  },
  client: { name: 'Dana Whitfield', notes: 'Gate code 4411' },
  estimate: {
    number: 1042,
    version: 1,
    title: 'Kitchen floor',
    scopeText: '',
    discountAmt: 0,
    taxRatePct: 0,
    validUntil: '2027-02-06',
  },
  lineItems: [
    {
      description: 'Level subfloor',
      qty: 3,
      unit: 'hr',
      unitPrice: 85,
      aiUnsure: true,
      unsureReason: 'A guess',
    },
  ],
  date: '2027-01-07',
  logoDataUri: null,
  photoDataUris: [],
};

test.each([
  ['client', true],
  ['contractor', false],
])(
  'with the %s covering the fee, a fee is disclosed: %s',
  (feePayer, expected) => {
    const html = renderProposalHtml({
      ...PROPOSAL,
      business: { ...PROPOSAL.business, feePayer },
    });

    expect(html.includes('A fee applies if you pay by credit card.')).toBe(
      expected,
    );
  },
);

test('client notes and flags are left out', () => {
  expect(renderProposalHtml(PROPOSAL)).not.toMatch(/Gate code|A guess/);
});

test('an empty section has no heading', () => {
  expect(renderProposalHtml(PROPOSAL)).not.toContain('<h2>');
});

test('markup in any typed field is escaped', () => {
  const text = '"><u>';
  const html = renderProposalHtml({
    ...PROPOSAL,
    business: { name: text, phone: text, licenseNo: text, termsText: text },
    client: { name: text, jobAddress: text, phone: text, email: text },
    estimate: { ...PROPOSAL.estimate, title: text, scopeText: text },
    lineItems: [{ ...PROPOSAL.lineItems[0], description: text }],
    logoDataUri: 'data:image/png;base64,',
  });

  expect(html).not.toContain('<u>');
});

test.each([
  ['José ../O’Neil', 'Proposal-1042-Jose-O-Neil'],
  ['王', 'Proposal-1042'],
])('the file for client %s is named %s', (name, expected) => {
  expect(getProposalFileName(PROPOSAL.estimate, { name })).toBe(expected);
});
