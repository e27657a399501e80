import { screen, waitFor } from '@testing-library/react-native';
import { renderEstimateScreen } from '../../../dev/testKit/estimateScreens';
import { pressButton } from '../../../dev/testKit/userActions';

const renderDetail = estimate => renderEstimateScreen(null, { estimate });
const renderWithRequest = request =>
  renderDetail({ paymentRequests: [request] });

async function chooseAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('payments', () => {
  test('are not promised on a declined estimate', async () => {
    await renderDetail({ status: 'declined' });

    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
    expect(screen.queryByText('Request payment')).toBeNull();
  });

  test('shows what is paid, requested and left to request', async () => {
    await renderDetail({
      paymentRequests: [
        { baseAmount: 300, status: 'paid' },
        { baseAmount: 200 },
      ],
    });

    expect(
      await screen.findByText('$300.00 paid · $200.00 requested'),
    ).toBeOnTheScreen();
    expect(screen.getByText('$500.00 left to request')).toBeOnTheScreen();
    expect(screen.getByLabelText('You get so far $291.00')).toBeOnTheScreen();
  });

  test('shows both fees when the confirmed one differs from the preview', async () => {
    await renderWithRequest({
      status: 'paid',
      feeAmount: 44.3,
      netPayout: 955.7,
    });

    await pressButton(/Full total/);

    expect(
      await screen.findByText(/preview showed \$29\.30.*confirmed \$44\.30/),
    ).toBeOnTheScreen();
  });

  test('takes a partial refund off the payout', async () => {
    await renderWithRequest({ status: 'paid', refundedAmount: 200 });

    expect(await screen.findByText('$200.00 refunded')).toBeOnTheScreen();
    expect(screen.getByLabelText('You get $770.70')).toBeOnTheScreen();
  });

  test('shows that a full refund still costs the fee', async () => {
    await renderWithRequest({
      status: 'refunded',
      refundedAmount: 1000,
      paidMethod: 'credit_card',
      paidAt: '2027-01-10T17:12:00Z',
    });

    await pressButton(/you paid the \$29\.30 fee/);

    expect(
      await screen.findByLabelText('Cost to you $29.30'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/keeps its \$29\.30 fee/)).toBeOnTheScreen();
  });

  test('copies a request’s link', async () => {
    const { server, controls } = await renderWithRequest({});

    await pressButton('Share payment link');
    await pressButton('Copy link');

    const [{ linkUrl }] = server.records.list('paymentRequest');
    expect(controls.getActivity('copyText')).toMatchObject([{ text: linkUrl }]);
  });

  test('a payment that arrives replaces the question whether to cancel', async () => {
    const { server } = await renderWithRequest({});
    await pressButton(/Full total/);
    await pressButton('Cancel request');
    await screen.findByText('Cancel this request?');

    const [{ id }] = server.records.list('paymentRequest');
    server.records.update('paymentRequest', id, {
      status: 'paid',
      paidMethod: 'credit_card',
      paidAt: '2027-01-10T17:12:00Z',
    });

    expect(await screen.findByText(/^Paid by credit card/)).toBeOnTheScreen();
    expect(screen.queryByText('Cancel this request?')).toBeNull();
  });

  test('shows why a cancellation was refused', async () => {
    const { server } = await renderWithRequest({});
    server.refuseNext('cancelPaymentRequest', 409, 'payment_in_progress');

    await pressButton(/Full total/);
    await pressButton('Cancel request');
    await pressButton('Yes, cancel it');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
  });
});

describe('an older bank debit that fails', () => {
  async function renderFailedDeposit() {
    const phone = await renderDetail({
      paymentRequests: [
        {
          amountKind: 'deposit',
          depositPct: 40,
          baseAmount: 400,
          status: 'processing',
          createdAt: '2027-01-04T17:00:00Z',
        },
        { isBalance: true, baseAmount: 600, createdAt: '2027-01-05T17:00:00Z' },
      ],
    });
    const { records } = phone.server;
    const [{ id }] = records.list('paymentRequest');
    records.update('paymentRequest', id, {
      status: 'failed',
      failedAt: '2027-01-08T17:00:00Z',
    });
    return screen.findByRole('alert');
  }

  test('is named in a banner', async () => {
    expect(await renderFailedDeposit()).toHaveTextContent(
      /The \$400\.00 deposit failed/,
    );
  });

  test('is re-sent with its own amount', async () => {
    await renderFailedDeposit();

    await pressButton('Re-send request');

    expect(await screen.findByDisplayValue('40')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Send again delivers by the chosen channel', async () => {
    const { server } = await renderDetail({ status: 'sent' });

    await pressButton('Send again');
    await pressButton(/Send by e-mail/);

    expect(await screen.findByText('Sent again by e-mail')).toBeOnTheScreen();
    expect(server.getRequestBodies('resendEstimate')).toEqual([
      { deliveryChannel: 'email' },
    ]);
  });

  test('View as client opens the page that records no view', async () => {
    const { controls, estimate } = await renderDetail({ status: 'sent' });

    await chooseAction(/View as client/);

    await waitFor(() =>
      expect(controls.getActivity('openBrowser')).toMatchObject([
        { url: `${estimate.proposalUrl}?preview=1` },
      ]),
    );
  });

  test('Duplicate opens a new draft, offline too', async () => {
    const phone = await renderDetail();
    await phone.setOnline(false);

    await chooseAction(/Duplicate/);

    expect(
      await screen.findByRole('button', { name: 'Preview PDF' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Install tile')).toBeOnTheScreen();
  });

  test('Revise opens the next version in the editor', async () => {
    const { server } = await renderDetail({ status: 'expired' });

    await pressButton('Revise');
    await pressButton('Start new version');

    expect(
      await screen.findByRole('button', { name: 'Preview PDF' }),
    ).toBeOnTheScreen();
    expect(server.records.list('estimate')).toMatchObject([
      { status: 'draft', version: 2 },
    ]);
  });

  test.each(['paid', 'processing'])(
    'Revise with a %s request offers a new estimate',
    async status => {
      await renderWithRequest({ status });

      await chooseAction(/Revise/);
      await pressButton('New estimate for extra work');

      expect(await screen.findByLabelText('Job title')).toBeOnTheScreen();
    },
  );

  test('Delete removes the estimate after a confirmation', async () => {
    const { server, estimate } = await renderDetail();

    await chooseAction(/Delete/);
    await pressButton('Delete estimate');

    await waitFor(() =>
      expect(server.records.isDeleted(estimate.id)).toBe(true),
    );
    expect(screen.queryByText('This estimate was deleted')).toBeNull();
  });

  test('Delete is refused once a payment is made', async () => {
    await renderWithRequest({ status: 'paid' });

    await chooseAction(/Delete/);

    expect(
      await screen.findByText('This estimate can’t be deleted'),
    ).toBeOnTheScreen();
  });
});

test('a delivery failure is shown with the way to fix it', async () => {
  const { server, estimate } = await renderDetail({ status: 'sent' });

  server.records.create('timelineEvent', {
    estimateId: estimate.id,
    kind: 'delivery_failed',
  });

  expect(
    await screen.findByRole('button', { name: 'Edit client' }),
  ).toBeOnTheScreen();
});

test('an estimate that a teammate deletes says so', async () => {
  const { server, estimate } = await renderDetail();
  await screen.findByText('Timeline');

  server.records.remove('estimate', estimate.id);

  expect(
    await screen.findByText('This estimate was deleted'),
  ).toBeOnTheScreen();
});
