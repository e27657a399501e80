import {
  DEFAULT_PAYMENT_FORM,
  createPaymentQuote,
  createResendForm,
} from './paymentQuote';

const CONTEXT = {
  estimate: { id: 'estimate-1', total: 2376 },
  business: {
    feePayer: 'contractor',
    cardFeePct: 2.9,
    cardFeeFixed: 0.3,
    bankFeePct: 0.8,
    bankFeeCap: 5,
  },
  remainingAmount: 2000,
  isOwner: true,
};

function createQuote(form, context) {
  return createPaymentQuote(
    { ...DEFAULT_PAYMENT_FORM, ...form },
    { ...CONTEXT, ...context },
  );
}

test('the full amount is all that is left to request', () => {
  expect(createQuote({}).baseAmount).toBe(2000);
});

test('a deposit is a share of the total, not of what is left', () => {
  expect(createQuote({ amountKind: 'deposit' }).baseAmount).toBe(1188);
});

test('a typed amount reaches the input as a number', () => {
  expect(
    createQuote({ amountKind: 'fixed', fixedAmount: '$1,250.5' }).input,
  ).toEqual({
    estimateId: 'estimate-1',
    amountKind: 'fixed',
    fixedAmount: 1250.5,
    methods: ['card', 'bank_debit'],
  });
});

test.each([
  [
    { amountKind: 'fixed', fixedAmount: '2000.01' },
    'Only $2,000.00 is left to request.',
  ],
  [
    { amountKind: 'fixed', fixedAmount: '0.99' },
    'A request must be at least $1.00.',
  ],
  [
    { amountKind: 'fixed', fixedAmount: '10.005' },
    'Use at most 2 decimal places.',
  ],
  [
    { amountKind: 'deposit', depositPreset: 'other', depositPct: '9' },
    'Enter at least 10%.',
  ],
  [
    { amountKind: 'deposit', depositPreset: 'other', depositPct: '101' },
    'Enter 100% or less.',
  ],
])('%j is refused', (form, amountError) => {
  expect(createQuote(form)).toMatchObject({ amountError, input: null });
});

test('an amount above the processor’s limit is refused', () => {
  const quote = createQuote(
    {},
    { estimate: { total: 1e6 }, remainingAmount: 1e6 },
  );

  expect(quote.amountError).toBe('One request can be $950,000.00 at most.');
});

test('a member’s quote follows the policy whatever the form holds', () => {
  const quote = createQuote({ feePayer: 'client' }, { isOwner: false });

  expect(quote.feePayer).toBe('contractor');
  expect(quote.input.feePayer).toBeUndefined();
});

test.each([
  [{ amountKind: 'deposit', depositPct: 25, baseAmount: 594 }],
  [{ amountKind: 'deposit', depositPct: 12.5, baseAmount: 297 }],
  [{ amountKind: 'fixed', baseAmount: 1250.5 }],
  [{ amountKind: 'full', baseAmount: 2000 }],
  [{ amountKind: 'full', baseAmount: 1500 }],
])('re-sending %j asks for the same payment', amount => {
  const terms = { methods: ['card', 'bank_debit'], feePayer: 'client' };
  const form = createResendForm(
    { ...amount, ...terms },
    CONTEXT.remainingAmount,
  );

  expect(createQuote(form)).toMatchObject({
    baseAmount: amount.baseAmount,
    ...terms,
  });
});

test('re-sending a bank-only request leaves the card fee to the policy', () => {
  const form = createResendForm(
    {
      amountKind: 'full',
      baseAmount: 2000,
      methods: ['bank_debit'],
      feePayer: 'contractor',
    },
    CONTEXT.remainingAmount,
  );

  expect(form).toMatchObject({ isCardAllowed: false, feePayer: 'policy' });
});
