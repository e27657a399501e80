import { calculateCardFee } from './fees';
import {
  calculateBalance,
  calculateBaseAmount,
  findDeletionBlocker,
  findRevisionBlocker,
  findUnresolvedFailure,
  getRequestTitle,
} from './payments';

const RATES = { cardFeePct: 2.9, cardFeeFixed: 0.3 };

test('only requested, processing and paid requests count toward the total', () => {
  const requests = [
    'requested',
    'processing',
    'paid',
    'failed',
    'canceled',
    'refunded',
  ].map(status => ({ status, baseAmount: 100.1 }));

  expect(calculateBalance(1000, requests)).toEqual({
    paidAmount: 100.1,
    requestedAmount: 200.2,
    remainingAmount: 699.7,
    isPaidInFull: false,
  });
});

test('the fee on a deposit does not change the balance', () => {
  const total = 4000;
  const deposit = calculateBaseAmount(
    { amountKind: 'deposit', depositPct: 30 },
    { total },
  );
  const balance = calculateBalance(total, [
    { status: 'paid', baseAmount: deposit },
  ]);
  const finalAmount = calculateBaseAmount({ amountKind: 'full' }, balance);

  expect(calculateCardFee(deposit, 'client', RATES).clientCharge).toBe(1236.15);
  expect(finalAmount).toBe(2800);
  expect(calculateCardFee(finalAmount, 'client', RATES).clientCharge).toBe(
    2883.93,
  );
});

test.each([
  [{ amountKind: 'deposit', depositPct: 33.5 }, '33.5% deposit'],
  [{ amountKind: 'full', isBalance: false }, 'Full total'],
  [{ amountKind: 'full', isBalance: true }, 'Balance'],
  [{ amountKind: 'fixed' }, 'Payment'],
])('%j is titled %s', (request, expected) => {
  expect(getRequestTitle(request)).toBe(expected);
});

test.each([
  ['requested', false, false],
  ['processing', true, true],
  ['paid', true, true],
  ['failed', false, false],
  ['refunded', false, true],
])(
  'a %s request blocks revision: %s, deletion: %s',
  (status, blocksRevision, blocksDeletion) => {
    expect(Boolean(findRevisionBlocker([{ status }]))).toBe(blocksRevision);
    expect(Boolean(findDeletionBlocker([{ status }]))).toBe(blocksDeletion);
  },
);

describe('the unresolved failure', () => {
  const getTime = day => `2027-01-0${day}T12:00:00Z`;

  /** @param {[baseAmount: number, createdDay: number, failedDay?: number][]} rows */
  function findFailureIndex(rows) {
    const requests = rows.map(([baseAmount, createdDay, failedDay], id) => ({
      id,
      baseAmount,
      createdAt: getTime(createdDay),
      status: failedDay ? 'failed' : 'requested',
      failedAt: failedDay ? getTime(failedDay) : null,
    }));
    const estimate = { status: 'accepted', total: 1000 };
    return findUnresolvedFailure(estimate, requests)?.id;
  }

  test('is a request that failed after a newer one was made', () => {
    expect(
      findFailureIndex([
        [500, 1, 3],
        [500, 2],
      ]),
    ).toBe(0);
  });

  test('is resolved by a later request of any amount', () => {
    expect(
      findFailureIndex([
        [500, 1, 2],
        [400, 3],
      ]),
    ).toBeUndefined();
  });

  test('is none once other requests cover the total', () => {
    expect(
      findFailureIndex([
        [500, 1, 3],
        [1000, 2],
      ]),
    ).toBeUndefined();
  });

  test('is the other of two once one is sent again', () => {
    expect(
      findFailureIndex([
        [500, 1, 3],
        [500, 2, 4],
        [500, 5],
      ]),
    ).toBe(0);
  });
});
