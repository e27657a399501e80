import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testKit/estimateScreens';
import {
  CLIENT_PAYS,
  getSendButton,
  renderForm,
  typeFixedAmount,
} from '../../../dev/testKit/paymentForm';
import { pressButton } from '../../../dev/testKit/userActions';

const KEY_INTERVAL_MS = 200;

describe('the preview', () => {
  test('shows the net payout of each payer', async () => {
    await renderForm();

    const [contractor, client] = await screen.findAllByRole('radio', {
      name: /You get/,
    });

    expect(contractor).toHaveTextContent(/I do.*\$970\.70/);
    expect(client).toHaveTextContent(/My client.*\$1,000\.00/);
  });

  test('follows the typed amount before the server answers', async () => {
    const { server } = await renderForm(CLIENT_PAYS);
    await screen.findByText('By e-mail to dana@example.com');
    const release = server.holdNext('previewPaymentRequest');

    await typeFixedAmount('$100');

    expect(
      screen.getByLabelText('Client is charged $103.30'),
    ).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
    release();
    await waitFor(() => expect(getSendButton()).toBeEnabled());
  });

  test('is requested once for an amount that is typed without a pause', async () => {
    const { server } = await renderForm();
    await screen.findByText(/By e-mail/);
    await pressControl('radio', 'Fixed amount');

    jest.useFakeTimers();
    for (const text of ['2', '25', '250', '250.', '250.5']) {
      fireEvent.changeText(screen.getByLabelText('Amount'), text);
      await act(() => jest.advanceTimersByTimeAsync(KEY_INTERVAL_MS));
    }
    await act(() => jest.advanceTimersByTimeAsync(KEY_INTERVAL_MS));
    jest.useRealTimers();

    await waitFor(() => expect(getSendButton()).toBeEnabled());
    expect(server.getRequestBodies('previewPaymentRequest')).toMatchObject([
      { amountKind: 'full' },
      { fixedAmount: 250.5 },
    ]);
  });

  test('stays confirmed when a keystroke changes no figure', async () => {
    await renderForm();
    await typeFixedAmount('250');
    await waitFor(() => expect(getSendButton()).toBeEnabled());

    fireEvent.changeText(screen.getByLabelText('Amount'), '250.');

    expect(getSendButton()).toBeEnabled();
  });

  test('shows the bank figures when card is not allowed', async () => {
    await renderForm(CLIENT_PAYS);

    await pressControl('checkbox', /Credit card/);

    expect(screen.getByLabelText('Bank fee you pay −$5.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('You get $995.00')).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const { server } = await renderForm();
    await screen.findByText(/By e-mail/);
    server.refuseNext('previewPaymentRequest', 503, 'service_unavailable');
    await pressControl('radio', 'Deposit');

    await pressButton('Retry');

    await waitFor(() => expect(getSendButton()).toBeEnabled());
  });

  test('explains that a small fee exceeds the 3% limit', async () => {
    await renderForm(CLIENT_PAYS);

    await pressButton(/^Card fee/);

    expect(
      await screen.findByText(/more than the 3% that Visa/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('2.9% of $1,030.18 $29.88')).toBeOnTheScreen();
  });
});
