import { screen, waitFor } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../dev/testKit/renderApp';
import { pressButton } from '../../../dev/testKit/userActions';
import { getDeviceTimeZone } from '../../domain/dates';

const ADOPT_LABEL = /^Use .* time$/;

async function renderProfile({ timeZone = 'Pacific/Pago_Pago', role } = {}) {
  const server = new MemoryApi({ business: { timeZone }, account: { role } });
  await renderApp({ server, route: 'BusinessProfile' });
  await screen.findByLabelText('Time zone');
  return server;
}

test('the owner adopts the phone’s time zone', async () => {
  const { records } = await renderProfile();

  await pressButton(ADOPT_LABEL);
  await pressButton('Save profile');

  await waitFor(() =>
    expect(records.list('business')[0].timeZone).toBe(getDeviceTimeZone()),
  );
});

test('the owner returns to the saved time zone before saving', async () => {
  await renderProfile();
  await pressButton(ADOPT_LABEL);

  await pressButton('Keep Pago Pago time');

  expect(screen.getByDisplayValue('Pago Pago time')).toBeOnTheScreen();
});

test.each([
  ['an owner in the same zone', { timeZone: getDeviceTimeZone() }],
  ['a team member', { role: 'member' }],
])('%s is offered no other time zone', async (_, options) => {
  await renderProfile(options);

  expect(screen.queryByRole('button', { name: ADOPT_LABEL })).toBeNull();
});
