import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../dev/testKit/renderApp';
import {
  findButton,
  pressButton,
  typeInto,
} from '../../../dev/testKit/userActions';
import { signOut } from '../../store/session';

const createServer = account => new MemoryApi({ business: null, account });

async function submitSetup() {
  await typeInto('Business name', 'Alder Floor & Tile');
  await typeInto('Business phone', '503 555 0142');
  await pressButton('Continue');
}

async function pickLogo() {
  await pressButton(/^Add your logo/);
  await pressButton('Take a photo');
  await screen.findByText('Change logo');
}

test('only a name and a phone are required', async () => {
  await renderApp({ server: createServer() });

  await pressButton('Continue');

  const errors = await screen.findAllByRole('alert');
  expect(errors.map(error => error.props.children)).toEqual([
    'Enter your business’s name.',
    'Enter the number clients should call.',
  ]);
});

test('a tax rate over 25% is a field error', async () => {
  await renderApp({ server: createServer() });

  await typeInto('Default tax rate', '26');
  await submitSetup();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter 25% or less.',
  );
});

test('a failed setup keeps what was typed', async () => {
  const { server } = await renderApp({ server: createServer() });
  server.refuseNext('createBusiness', 503, 'service_unavailable');

  await submitSetup();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Try again/);
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue(
    'Alder Floor & Tile',
  );
});

test('the fee policy chosen before a restart is shown as chosen', async () => {
  const { restartApp } = await renderApp({ server: createServer() });
  const findOption = () =>
    screen.findByRole('radio', { name: /My client covers it/ });
  await userEvent.press(await findOption());

  await restartApp();

  expect(await findOption()).toBeChecked();
});

test('a logo picked before a restart is uploaded', async () => {
  const { server, restartApp } = await renderApp({ server: createServer() });
  await pickLogo();
  await restartApp();

  await submitSetup();

  await findButton('Set up payouts');
  expect(server.records.list('business')).toMatchObject([
    { logoPath: expect.any(String) },
  ]);
});

test('a removed logo stays removed after a restart', async () => {
  const { restartApp } = await renderApp({ server: createServer() });
  await pickLogo();
  await pressButton(/^Change logo/);
  await pressButton('Remove logo');
  await findButton(/^Add your logo/);

  await restartApp();

  expect(await findButton(/^Add your logo/)).toBeOnTheScreen();
});

test.each([
  ['finishing the setup', submitSetup],
  ['signing out', ({ dispatch }) => dispatch(signOut())],
])('%s erases the picked logo’s file', async (_, leaveSetup) => {
  const phone = await renderApp({ server: createServer() });
  const { files } = phone.device;
  jest.spyOn(files, 'save');
  await pickLogo();
  const [, path] = files.save.mock.lastCall;

  await leaveSetup(phone);

  await waitFor(async () => expect(await files.exists(path)).toBe(false));
});

test('a logo that fails to upload does not stop the setup', async () => {
  const { server } = await renderApp({ server: createServer() });
  server.refuseNext('uploadLogo', 503, 'service_unavailable');
  await pickLogo();

  await submitSetup();

  expect(await screen.findByText(/Your logo didn’t upload/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Set up payouts' }),
  ).toBeOnTheScreen();
});

test('denied photo access offers the system settings', async () => {
  const { controls } = await renderApp({ server: createServer() });
  controls.setPermission('photos', 'denied');

  await pressButton(/^Add your logo/);
  await pressButton('Choose from library');
  await pressButton('Open settings');

  expect(controls.getActivity('openSettings')).toHaveLength(1);
});

test('a server without payments says so in place of payout onboarding', async () => {
  await renderApp({ server: createServer({ paymentsEnabled: false }) });

  await submitSetup();

  expect(await screen.findByText('Payments are off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set up payouts' })).toBeNull();
});

test('a failed check for invitations can be retried', async () => {
  const server = createServer();
  server.refuseNext('listInvitations', 503, 'service_unavailable');
  await renderApp({ server });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Business name')).toBeOnTheScreen();
});
