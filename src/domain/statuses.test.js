import { getEstimateBadge, summarizeEstimates } from './statuses';

function createRequest(status, baseAmount, amountKind = 'fixed') {
  return { status, baseAmount, amountKind, createdAt: '2027-01-10T12:00:00Z' };
}

test.each([
  ['Accepted', []],
  ['Accepted', [createRequest('canceled', 500)]],
  [
    'Payment due',
    [createRequest('paid', 500), createRequest('requested', 500)],
  ],
  ['Processing', [createRequest('processing', 1000)]],
  ['Payment failed', [createRequest('failed', 1000)]],
  ['Deposit paid', [createRequest('paid', 500, 'deposit')]],
  ['Partly paid', [createRequest('paid', 500)]],
  ['Paid', [createRequest('paid', 400), createRequest('paid', 600)]],
])('an accepted estimate is labeled %s', (expected, requests) => {
  expect(
    getEstimateBadge({ status: 'accepted', total: 1000 }, requests).label,
  ).toBe(expected);
});

test.each(['requested', 'processing', 'paid'])(
  'a deposit that fails after a balance is %s is labeled Payment failed',
  balanceStatus => {
    const requests = [
      {
        ...createRequest('failed', 400, 'deposit'),
        createdAt: '2027-01-04T12:00:00Z',
        failedAt: '2027-01-12T12:00:00Z',
      },
      createRequest(balanceStatus, 600, 'full'),
    ];

    const badge = getEstimateBadge(
      { status: 'accepted', total: 1000 },
      requests,
    );

    expect(badge.label).toBe('Payment failed');
  },
);

test('Home counts viewed as sent, and leaves out estimates paid in full', () => {
  const estimates = [
    { id: 'draft', status: 'draft', total: 10.1 },
    { id: 'sent', status: 'sent', total: 20.1 },
    { id: 'viewed', status: 'viewed', total: 30.2 },
    { id: 'declined', status: 'declined', total: 40 },
    { id: 'open', status: 'accepted', total: 1000 },
    { id: 'paid', status: 'accepted', total: 500 },
  ];

  const summary = summarizeEstimates(estimates, {
    open: [createRequest('paid', 100), createRequest('requested', 300)],
    paid: [createRequest('paid', 500)],
  });

  expect(summary).toEqual({
    drafts: { count: 1, amount: 10.1 },
    sent: { count: 2, amount: 50.3 },
    accepted: { count: 1, amount: 600 },
    awaitingPayment: { count: 1, amount: 300 },
  });
});
