import { screen, waitFor } from '@testing-library/react-native';
import { BUSINESS_ID } from '../../../dev/memoryApi/defaults';
import {
  pressControl,
  renderEstimateScreen,
} from '../../../dev/testKit/estimateScreens';
import {
  CLIENT_PAYS,
  getSendButton,
  listRequests,
  pressSend,
  renderForm,
  typeFixedAmount,
} from '../../../dev/testKit/paymentForm';
import { pressButton } from '../../../dev/testKit/userActions';

describe('the amount has a warning', () => {
  test('when it leaves less than the smallest request', async () => {
    await renderForm();

    await typeFixedAmount('999.52');

    expect(screen.getByText(/leaves \$0\.48, too little/)).toBeOnTheScreen();
  });

  test('when a deposit follows another request', async () => {
    await renderForm({ estimate: { paymentRequests: [{ baseAmount: 400 }] } });

    await pressControl('radio', 'Deposit');

    expect(screen.getByText(/on top of \$400\.00/)).toBeOnTheScreen();
  });
});

describe('Send request is unavailable', () => {
  test('over the remaining balance', async () => {
    await renderForm({ estimate: { paymentRequests: [{ baseAmount: 400 }] } });

    await typeFixedAmount('600.01');

    expect(
      screen.getByText('Only $600.00 is left to request.'),
    ).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('without a method', async () => {
    await renderForm();

    await pressControl('checkbox', /Card/);
    await pressControl('checkbox', /Bank debit/);

    expect(
      screen.getByText('Choose at least one way to pay'),
    ).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('offline', async () => {
    const phone = await renderForm();
    await screen.findByText(/By e-mail/);

    await phone.setOnline(false);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('until payouts are set up', async () => {
    await renderForm({ business: { payoutReady: false } });

    expect(
      await screen.findByRole('button', { name: 'Set up payouts' }),
    ).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test('to a member who would pass on an undisclosed fee', async () => {
    await renderForm({
      business: { feePayer: 'client' },
      account: { role: 'member' },
    });

    expect(
      await screen.findByText('Ask the owner to send this request'),
    ).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
  });

  test.each([
    ['Not accepted yet', { estimate: { status: 'viewed' } }],
    ['Payments are off', { account: { paymentsEnabled: false } }],
    ['Nothing left to request', { estimate: { paymentRequests: [{}] } }],
  ])('with the message "%s"', async (message, options) => {
    await renderForm(options);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Send request')).toBeNull();
  });
});

test('a member sees the payer choice locked, with the reason', async () => {
  await renderForm({ account: { role: 'member' } });

  expect(
    await screen.findByRole('radio', { name: /My client/ }),
  ).toBeDisabled();
  expect(
    screen.getByText('Only the owner can change who covers the fee.'),
  ).toBeOnTheScreen();
});

test('a typed amount survives a restart', async () => {
  const phone = await renderForm();
  await typeFixedAmount('250');

  await phone.restartApp({
    route: 'RequestPayment',
    params: { estimateId: phone.estimate.id },
  });

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('250');
});

describe('sending', () => {
  test('requests the full total in two taps', async () => {
    const { server } = await renderEstimateScreen(null, CLIENT_PAYS);

    await pressButton('Request payment');
    await pressSend();

    await screen.findByText('Request for $1,000.00 sent to dana@example.com');
    expect(listRequests(server)).toMatchObject([
      { baseAmount: 1000, clientCharge: 1030.18 },
    ]);
  });

  test('has the server check each previewed figure', async () => {
    const { server } = await renderForm();

    await pressSend();

    await screen.findByText(/Request for \$1,000\.00 sent/);
    expect(server.getRequestBodies('createPaymentRequest')).toMatchObject([
      {
        expectedClientCharge: 1000,
        expectedNetPayout: 970.7,
        expectedRemainingAmount: 1000,
      },
    ]);
  });

  test('asks the owner before passing on an undisclosed fee', async () => {
    const { server } = await renderForm();
    await pressControl('radio', /My client/);

    await pressSend();
    await screen.findByText('The proposal didn’t mention a fee');
    expect(listRequests(server)).toEqual([]);
    await pressButton('Send with the fee');

    await waitFor(() =>
      expect(listRequests(server)).toMatchObject([{ feePayer: 'client' }]),
    );
  });

  test('retries a lost response under the same id', async () => {
    const { server } = await renderForm();
    await screen.findByText(/By e-mail/);
    server.sockets.clear();
    server.dropNextResponse('createPaymentRequest');
    await pressSend();
    await screen.findByText(/We didn’t hear back/);

    await pressSend();

    await screen.findByText(/Request for \$1,000\.00 sent/);
    const [first, second] = server.getRequestBodies('createPaymentRequest');
    expect(second.id).toBe(first.id);
    expect(listRequests(server)).toHaveLength(1);
  });

  test('shows the new figures when the policy changed after the preview', async () => {
    const { server } = await renderForm(CLIENT_PAYS);
    await screen.findByText(/By e-mail/);
    server.sockets.clear();
    server.records.update('business', BUSINESS_ID, { feePayer: 'contractor' });

    await pressSend();

    expect(await screen.findByText(/The amounts changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('You get $970.70')).toBeOnTheScreen();
    expect(listRequests(server)).toEqual([]);
  });

  test('stays on the screen until the server answers', async () => {
    const { server } = await renderForm();
    const release = server.holdNext('createPaymentRequest');
    await pressSend();

    await pressButton('Back');
    release();

    expect(
      await screen.findByText(/Request for \$1,000\.00 sent/),
    ).toBeOnTheScreen();
  });

  test('opens a prefilled text for a client with only a phone', async () => {
    const phone = '(503) 555-0187';
    const { server, controls } = await renderForm({
      estimate: { client: { phone } },
    });

    await pressSend();

    await waitFor(() =>
      expect(controls.getActivity('composeSms')).toHaveLength(1),
    );
    expect(controls.getActivity('composeSms')).toMatchObject([
      { phone, body: expect.stringContaining(listRequests(server)[0].linkUrl) },
    ]);
  });
});
