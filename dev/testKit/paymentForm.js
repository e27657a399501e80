// Steps on the Request Payment screen, for an estimate of 1,000.00.
import { screen } from '@testing-library/react-native';
import { pressControl, renderEstimateScreen } from './estimateScreens';
import { typeInto } from './userActions';

/** Options of `renderForm` under which the client covers a fee that the proposal disclosed. */
export const CLIENT_PAYS = {
  business: { feePayer: 'client' },
  estimate: { feeDisclosed: true },
};

export const renderForm = options =>
  renderEstimateScreen('RequestPayment', options);

export const getSendButton = () =>
  screen.getByRole('button', { name: 'Send request' });

export const pressSend = () => pressControl('button', 'Send request');

export const listRequests = server => server.records.list('paymentRequest');

export async function typeFixedAmount(text) {
  await pressControl('radio', 'Fixed amount');
  await typeInto('Amount', text);
}
