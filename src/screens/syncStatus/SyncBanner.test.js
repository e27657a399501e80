import { screen, waitFor } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { Refusal } from '../../../dev/memoryApi/Refusal';
import { renderApp } from '../../../dev/testKit/renderApp';
import { pressButton } from '../../../dev/testKit/userActions';
import {
  createClient,
  deleteClient,
  selectClients,
  updateClient,
} from '../../store/clients';
import { updateEstimate } from '../../store/estimates';

async function renderRejectedClient() {
  const phone = await renderApp();
  phone.server.checkChange = () => {
    throw new Refusal(422, 'validation_failed', { email: 'invalid' });
  };
  await phone.dispatch(createClient({ name: 'Tom Becker', email: 'tom@' }));
  await pressButton(/1 change didn’t sync/);
  return phone;
}

async function renderOverwrittenPhoneNumber() {
  const server = new MemoryApi();
  const { id } = server.records.create('client', { phone: '555-0100' });
  const phone = await renderApp({ server });
  await phone.setOnline(false);
  await phone.dispatch(updateClient({ id, fields: { phone: '555-0111' } }));
  server.records.update('client', id, { phone: '555-0122' });
  await phone.setOnline(true);
  await pressButton(/You replaced 1 edit/);
  return () => server.records.get('client', id).phone;
}

async function renderHeldDeletion() {
  const server = new MemoryApi();
  const { id } = server.records.create('client', { name: 'Tom Becker' });
  const phone = await renderApp({ server });
  await phone.setOnline(false);
  await phone.dispatch(deleteClient(id));
  server.records.update('client', id, { notes: 'Gate code 12' });
  await phone.setOnline(true);
  await pressButton(/1 change didn’t sync/);
  return phone;
}

test('counts the changes that wait while offline', async () => {
  const phone = await renderApp();
  await phone.setOnline(false);

  await phone.dispatch(createClient({ name: 'Tom', phone: '555-0100' }));
  await phone.dispatch(createClient({ name: 'Ana', phone: '555-0101' }));

  expect(
    await screen.findByText('Offline. 2 changes saved on this phone.'),
  ).toBeOnTheScreen();
});

test('shows why a change was refused, with the value', async () => {
  await renderRejectedClient();

  expect(
    await screen.findByText('E-mail doesn’t look right.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('tom@')).toBeOnTheScreen();
});

test('Retry sends a refused change again', async () => {
  const { server } = await renderRejectedClient();
  server.checkChange = () => {};

  await pressButton('Retry');

  await waitFor(() => expect(server.records.list('client')).toHaveLength(1));
});

test('Discard removes a refused record after a confirmation', async () => {
  const phone = await renderRejectedClient();

  await pressButton('Discard');
  await pressButton('Discard change');

  await waitFor(() => expect(phone.select(selectClients)).toEqual([]));
});

test('shows an overwritten value beside the current one', async () => {
  await renderOverwrittenPhoneNumber();

  expect(await screen.findByText('555-0122')).toBeOnTheScreen();
  expect(screen.getByText('555-0111')).toBeOnTheScreen();
});

test('Restore puts the overwritten value back on the server', async () => {
  const getServerValue = await renderOverwrittenPhoneNumber();

  await pressButton('Restore theirs');

  await waitFor(() => expect(getServerValue()).toBe('555-0122'));
});

test('edits to an estimate that was sent meanwhile open as a new draft', async () => {
  const server = new MemoryApi();
  const { id } = server.addEstimate({ lineItems: [{}] });
  const phone = await renderApp({ server });
  await phone.setOnline(false);
  await phone.dispatch(updateEstimate({ id, fields: { scopeText: 'Trim' } }));
  server.records.update('estimate', id, { status: 'sent' });
  await phone.setOnline(true);

  await pressButton(/1 change didn’t sync/);
  await pressButton('Save as a new draft');

  expect(
    await screen.findByRole('button', { name: 'Preview PDF' }),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.records.list('estimate', { status: 'draft' })).toMatchObject([
      { scopeText: 'Trim', total: 100 },
    ]),
  );
});

test('Keep it keeps a client that a teammate edited before its deletion', async () => {
  const phone = await renderHeldDeletion();

  await pressButton('Keep it');

  await waitFor(() => expect(screen.queryByText(/didn’t sync/)).toBeNull());
  expect(phone.select(selectClients)).toMatchObject([
    { notes: 'Gate code 12' },
  ]);
});

test('Delete anyway deletes a client that a teammate edited', async () => {
  const { server } = await renderHeldDeletion();

  await pressButton('Delete anyway');

  await waitFor(() => expect(server.records.list('client')).toEqual([]));
});
