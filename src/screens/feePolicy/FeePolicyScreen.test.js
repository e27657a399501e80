import { screen } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { pressControl } from '../../../dev/testKit/estimateScreens';
import { pressButton } from '../../../dev/testKit/userActions';
import { renderApp } from '../../../dev/testKit/renderApp';

const renderPolicy = options =>
  renderApp({ server: new MemoryApi(options), route: 'FeePolicy' });

test('both choices are worked through on 1,000.00', async () => {
  await renderPolicy();

  const [contractor, client] = await screen.findAllByRole('radio');

  expect(contractor).toHaveTextContent(/I cover it.*\$1,000\.00.*\$970\.70/);
  expect(client).toHaveTextContent(/My client.*\$1,030\.18.*\$1,000\.00/);
});

test('the owner saves the other payer', async () => {
  const { server } = await renderPolicy();

  await pressControl('radio', /My client covers it/);
  await pressButton('Save fee policy');

  await screen.findByText('Fee policy saved');
  expect(server.records.list('business')).toMatchObject([
    { feePayer: 'client' },
  ]);
});

test('a failed save is shown and keeps the choice', async () => {
  const { server } = await renderPolicy();
  server.refuseNext('updateFeePolicy', 503, 'service_unavailable');

  await pressControl('radio', /My client covers it/);
  await pressButton('Save fee policy');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: /My client covers it/ }),
  ).toBeChecked();
});

test('a member cannot change it', async () => {
  await renderPolicy({ account: { role: 'member' } });

  expect(
    await screen.findByRole('radio', { name: /My client covers it/ }),
  ).toBeDisabled();
  expect(screen.queryByText('Save fee policy')).toBeNull();
});
