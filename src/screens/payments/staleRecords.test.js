// Request Payment when the phone's records and the server's differ.
import { screen, waitFor } from '@testing-library/react-native';
import { BUSINESS_ID } from '../../../dev/memoryApi/defaults';
import { Refusal } from '../../../dev/memoryApi/Refusal';
import { pressControl } from '../../../dev/testKit/estimateScreens';
import {
  CLIENT_PAYS,
  getSendButton,
  listRequests,
  pressSend,
  renderForm,
  typeFixedAmount,
} from '../../../dev/testKit/paymentForm';
import { pressButton } from '../../../dev/testKit/userActions';
import { updateClient } from '../../store/clients';

async function renderWithoutLiveUpdates(options) {
  const phone = await renderForm(options);
  await screen.findByText(/By e-mail/);
  phone.server.sockets.clear();
  return phone;
}

function addTeammateDeposit({ server, estimate }) {
  server.records.create('paymentRequest', {
    estimateId: estimate.id,
    amountKind: 'deposit',
    depositPct: 50,
    baseAmount: 500,
  });
}

async function sendDepositWithoutResponse(server) {
  await pressControl('radio', 'Deposit');
  server.dropNextResponse('createPaymentRequest');
  await pressSend();
  await screen.findByText(/We didn’t hear back/);
}

test('a teammate’s deposit is announced before a second one can be sent', async () => {
  const phone = await renderWithoutLiveUpdates();
  addTeammateDeposit(phone);

  await pressControl('radio', 'Deposit');

  await waitFor(() => expect(getSendButton()).toBeEnabled());
  expect(screen.getByText('Another request was just sent.')).toBeOnTheScreen();
});

test('a policy change is announced when the preview reveals it', async () => {
  const { server } = await renderWithoutLiveUpdates(CLIENT_PAYS);
  server.records.update('business', BUSINESS_ID, { feePayer: 'contractor' });

  await pressControl('radio', 'Deposit');

  await waitFor(() => expect(getSendButton()).toBeEnabled());
  expect(screen.getByText('The fee policy just changed.')).toBeOnTheScreen();
});

test('a preview refused for restricted payouts leads to their setup', async () => {
  const { server } = await renderWithoutLiveUpdates();
  server.records.update('business', BUSINESS_ID, { payoutReady: false });

  await pressControl('radio', 'Deposit');

  expect(
    await screen.findByRole('button', { name: 'Set up payouts' }),
  ).toBeOnTheScreen();
});

test('a change made after a lost response is reported as not applied', async () => {
  const { server } = await renderWithoutLiveUpdates(CLIENT_PAYS);
  await sendDepositWithoutResponse(server);

  await pressControl('radio', /I do/);

  expect(
    await screen.findByText(/\$500\.00 had already gone through/),
  ).toBeOnTheScreen();
  expect(listRequests(server)).toMatchObject([{ feePayer: 'client' }]);
});

test('a deposit whose response was lost is not prefilled after a restart', async () => {
  const phone = await renderWithoutLiveUpdates();
  await sendDepositWithoutResponse(phone.server);
  await phone.restartApp({
    route: 'EstimateDetail',
    params: { estimateId: phone.estimate.id },
  });

  await pressButton('Request the balance');

  expect(await screen.findByRole('radio', { name: 'Balance' })).toBeChecked();
});

test('a request waits for a corrected e-mail address to reach the server', async () => {
  const phone = await renderWithoutLiveUpdates();
  const { server, estimate } = phone;
  server.checkChange = () => {
    throw new Refusal(422, 'validation_failed');
  };
  await phone.dispatch(
    updateClient({
      id: estimate.clientId,
      fields: { email: 'dana@new.example' },
    }),
  );
  await typeFixedAmount('250');

  await pressSend();

  expect(await screen.findByText(/haven’t synced/)).toBeOnTheScreen();
  expect(listRequests(server)).toEqual([]);
});
