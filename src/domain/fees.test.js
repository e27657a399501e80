import fc from 'fast-check';
import bankVectors from '../../testdata/bank_fees.json';
import cardVectors from '../../testdata/card_fees.json';
import {
  calculateBankFee,
  calculateCardFee,
  calculateFeeBreakdowns,
  exceedsSurchargeLimit,
} from './fees';

const RATES = {
  cardFeePct: 2.9,
  cardFeeFixed: 0.3,
  bankFeePct: 0.8,
  bankFeeCap: 5,
};

test.each(cardVectors)('card: $name', vector => {
  const fee = calculateCardFee(vector.baseAmount, vector.feePayer, vector);

  expect(fee).toEqual({ ...vector.expected, feePayer: vector.feePayer });
});

test.each(bankVectors)('bank debit: $name', vector => {
  const fee = calculateBankFee(vector.baseAmount, vector);

  expect(fee).toEqual({ ...vector.expected, feePayer: 'contractor' });
});

test('only a credit card passes the fee to the client', () => {
  const breakdowns = calculateFeeBreakdowns(
    { baseAmount: 1000, feePayer: 'client', methods: ['bank_debit', 'card'] },
    RATES,
  );

  expect(breakdowns).toMatchObject([
    { method: 'credit_card', clientCharge: 1030.18, netPayout: 1000 },
    { method: 'debit_card', clientCharge: 1000, netPayout: 970.7 },
    { method: 'bank_debit', clientCharge: 1000, netPayout: 995 },
  ]);
});

test.each([
  [1000, true],
  [2200, true],
  [2400, false],
])(
  'a fee passed on for %d exceeds the surcharge limit: %s',
  (base, expected) => {
    const { feeAmount } = calculateCardFee(base, 'client', RATES);

    expect(exceedsSurchargeLimit(feeAmount, base)).toBe(expected);
  },
);

describe('for rates up to 4% + 0.50', () => {
  const toCents = amount => Math.round(amount * 100);
  const paymentArbitrary = fc.record({
    baseCents: fc.integer({ min: 100, max: 95000000 }),
    basisPoints: fc.integer({ min: 0, max: 400 }),
    fixedCents: fc.integer({ min: 0, max: 50 }),
  });

  function calculateFee({ baseCents, basisPoints, fixedCents }, feePayer) {
    return calculateCardFee(baseCents / 100, feePayer, {
      cardFeePct: basisPoints / 100,
      cardFeeFixed: fixedCents / 100,
    });
  }

  function assertProperty(predicate) {
    fc.assert(fc.property(paymentArbitrary, predicate), {
      seed: 1042,
      numRuns: 2000,
    });
  }

  test.each(['contractor', 'client'])(
    'the charge less the fee is the net payout when the %s pays',
    feePayer => {
      assertProperty(payment => {
        const fee = calculateFee(payment, feePayer);

        expect(toCents(fee.clientCharge) - toCents(fee.feeAmount)).toBe(
          toCents(fee.netPayout),
        );
      });
    },
  );

  test('the net payout is the base when the client pays', () => {
    assertProperty(payment => {
      expect(calculateFee(payment, 'client').netPayout).toBe(
        payment.baseCents / 100,
      );
    });
  });

  test('the fee passed on is what the processor takes from the whole charge', () => {
    assertProperty(payment => {
      const fee = calculateFee(payment, 'client');
      const processorCents =
        Math.floor(
          (toCents(fee.clientCharge) * payment.basisPoints + 5000) / 10000,
        ) + payment.fixedCents;

      expect(toCents(fee.feeAmount)).toBe(processorCents);
    });
  });
});
