import { act, screen, waitFor } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../dev/testKit/renderApp';
import { pressButton } from '../../../dev/testKit/userActions';
import { getSnoozeTimestamp } from '../../domain/followUps';

const DAY_MS = 24 * 60 * 60 * 1000;

async function renderFollowUp({
  dueInDays = -1,
  client = { phone: '555-0187' },
} = {}) {
  const server = new MemoryApi();
  const nextFollowUpAt = new Date(
    Date.now() + dueInDays * DAY_MS,
  ).toISOString();
  const estimate = server.addEstimate({
    status: 'sent',
    nextFollowUpAt,
    client,
    lineItems: [{}],
  });
  const { controls } = await renderApp({ server });
  const getSavedTime = () =>
    server.records.get('estimate', estimate.id).nextFollowUpAt;
  return { controls, estimate, getSavedTime };
}

test('the prefilled text holds the proposal link', async () => {
  const { controls, estimate } = await renderFollowUp();

  await pressButton('Text Dana Whitfield');

  expect(controls.getActivity('composeSms')).toMatchObject([
    { phone: '555-0187', body: expect.stringContaining(estimate.proposalUrl) },
  ]);
});

test('a client without a phone gets a prefilled e-mail', async () => {
  const { controls, estimate } = await renderFollowUp({
    client: { email: 'dana@example.com' },
  });

  await pressButton('E-mail Dana Whitfield');

  expect(controls.getActivity('composeEmail')).toMatchObject([
    {
      email: 'dana@example.com',
      body: expect.stringContaining(estimate.proposalUrl),
    },
  ]);
});

test('a later follow-up is named but not due', async () => {
  await renderFollowUp({ dueInDays: 2 });

  expect(await screen.findByText(/^Next: Dana Whitfield/)).toBeOnTheScreen();
  expect(screen.queryByText('1 due')).toBeNull();
});

test('snoozing schedules a notification for the new time', async () => {
  const { controls } = await renderFollowUp();

  await pressButton(/^Dana Whitfield/);
  await pressButton('In 3 days');

  await waitFor(() =>
    expect(controls.getReminders()).toMatchObject([
      { timestamp: Date.parse(getSnoozeTimestamp(3)) },
    ]),
  );
});

test('Undo restores a follow-up that was marked done', async () => {
  const { estimate, getSavedTime } = await renderFollowUp();
  await pressButton(/^Dana Whitfield/);
  await pressButton('Mark as done');
  await waitFor(() => expect(getSavedTime()).toBeNull());

  await pressButton('Undo');

  await waitFor(() => expect(getSavedTime()).toBe(estimate.nextFollowUpAt));
});

test('tapping a notification in the running app opens Estimate Detail', async () => {
  const { controls, estimate } = await renderFollowUp({ dueInDays: 2 });
  await waitFor(() => expect(controls.getReminders()).toHaveLength(1));

  await act(async () => controls.tapReminder(estimate.id));

  expect(
    await screen.findByRole('heading', {
      name: `Estimate #${estimate.number}`,
    }),
  ).toBeOnTheScreen();
});

test('signing out cancels every notification', async () => {
  const { controls } = await renderFollowUp({ dueInDays: 2 });
  await waitFor(() => expect(controls.getReminders()).toHaveLength(1));

  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  await waitFor(() => expect(controls.getReminders()).toEqual([]));
});
