import { screen } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../dev/testKit/renderApp';
import { typeInto, pressButton } from '../../../dev/testKit/userActions';
import { createClient } from '../../store/clients';

const WITHOUT_PAYOUTS = { payoutReady: false, payoutAccountId: null };

test('sign-out warns about unsent changes', async () => {
  const phone = await renderApp({ route: 'Settings' });
  await phone.setOnline(false);
  await phone.dispatch(createClient({ name: 'Tom', phone: '555-0100' }));

  await pressButton('Sign out');

  expect(
    await screen.findByText('1 change is only on this phone.'),
  ).toBeOnTheScreen();
});

test('a processing payment refuses the owner’s account deletion', async () => {
  const { server } = await renderApp({ route: 'Settings' });
  server.refuseNext('deleteAccount', 409, 'payment_in_progress');
  await pressButton('Delete account');

  await typeInto(/to confirm/, 'Alder Floor & Tile');
  await pressButton('Delete everything');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /still processing/,
  );
});

test('payout onboarding that fails to start can be retried', async () => {
  const server = new MemoryApi({ business: WITHOUT_PAYOUTS });
  server.refuseNext('startPayoutOnboarding', 503, 'processor_unavailable');
  await renderApp({ server, route: 'PayoutOnboarding' });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Payout setup')).toBeOnTheScreen();
});

test('inviting a current member shows the refusal', async () => {
  await renderApp({ route: 'Team' });
  await pressButton('Invite someone');

  await typeInto('Their e-mail', 'sam@alderfloor.example');
  await pressButton('Send invitation');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /already on your team/,
  );
});

describe('a team member', () => {
  const renderAsMember = route =>
    renderApp({
      server: new MemoryApi({
        business: WITHOUT_PAYOUTS,
        account: { role: 'member' },
      }),
      route,
    });

  test.each([
    ['BusinessProfile', 'Save profile'],
    ['Payouts', 'Set up payouts'],
    ['Team', 'Invite someone'],
  ])('sees why %s has no "%s"', async (route, name) => {
    await renderAsMember(route);

    expect(await screen.findByText(/Only the owner/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  test('is warned that deleting their account erases unsent changes', async () => {
    const phone = await renderAsMember('Settings');
    await phone.setOnline(false);
    await phone.dispatch(createClient({ name: 'Tom', phone: '555-0100' }));

    await pressButton('Delete account');

    expect(
      await screen.findByText('1 change is only on this phone.'),
    ).toBeOnTheScreen();
  });

  test('deletes their account without typing the business’s name', async () => {
    await renderAsMember('Settings');

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  });
});
