import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../../dev/testKit/renderApp';
import { renderCapture } from '../../../../dev/testKit/renderCapture';
import { pressButton, typeInto } from '../../../../dev/testKit/userActions';

const MANY_NAMES = ['Ana', 'Ben', 'Cy', 'Dana', 'Eli', 'Flo', 'Gus'];

async function renderNewEstimate(clientNames, getParams) {
  const server = new MemoryApi();
  const clients = clientNames.map(name =>
    server.records.create('client', { name }),
  );
  await renderApp({
    server,
    route: 'NewEstimate',
    params: getParams?.(clients),
  });
  return { records: server.records, clients };
}

async function submitTitle(title) {
  await typeInto('Job title', title);
  await pressButton('Continue');
}

test('starts a draft for the picked client and opens Capture', async () => {
  const { records, clients } = await renderNewEstimate(['Ana', 'Ben']);

  await pressButton(/^Ben/);
  await submitTitle('Hall');

  await screen.findByRole('heading', { name: 'Capture the job' });
  await waitFor(() =>
    expect(records.list('estimate')).toMatchObject([
      { clientId: clients[1].id, title: 'Hall' },
    ]),
  );
});

test('asks only for a title when opened for a client', async () => {
  const { records, clients } = await renderNewEstimate(['Ana'], ([ana]) => ({
    clientId: ana.id,
  }));

  await submitTitle('Hall');

  await waitFor(() =>
    expect(records.list('estimate')).toMatchObject([
      { clientId: clients[0].id },
    ]),
  );
});

test('fills the title from a common job', async () => {
  await renderNewEstimate(['Ana']);

  await userEvent.press(
    await screen.findByRole('radio', { name: 'Backsplash' }),
  );

  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Backsplash');
});

test('creates the first client together with the estimate', async () => {
  const { records } = await renderNewEstimate([]);

  await typeInto('Client name', 'Nora');
  await typeInto('Phone', '5035550142');
  await submitTitle('Hall');

  await waitFor(() => expect(records.list('estimate')).toHaveLength(1));
  expect(records.list('client')).toMatchObject([
    { id: records.list('estimate')[0].clientId, name: 'Nora' },
  ]);
});

test('ignores an abandoned new client once an existing one is picked', async () => {
  const { records } = await renderNewEstimate(['Ana']);
  await pressButton('New client');
  await typeInto('Phone', '5');

  await pressButton('Choose existing');
  await pressButton(/^Ana/);
  await submitTitle('Hall');

  await waitFor(() => expect(records.list('estimate')).toHaveLength(1));
  expect(records.list('client')).toHaveLength(1);
});

test('carries a search without matches into the new client’s name', async () => {
  await renderNewEstimate(MANY_NAMES);
  await typeInto('Search clients', 'Nora');

  await pressButton(/No match for “Nora”/);

  expect(await screen.findByLabelText('Client name')).toHaveDisplayValue(
    'Nora',
  );
});

test('names the missing client and title', async () => {
  await renderNewEstimate(['Ana']);

  await pressButton('Continue');

  expect(await screen.findByText(/Choose a client/)).toBeOnTheScreen();
  expect(screen.getByText('Give the job a title.')).toBeOnTheScreen();
});

test('changes the title and the client of a draft', async () => {
  const { server, estimate } = await renderCapture({ title: 'Hall' });
  const ben = server.records.create('client', { name: 'Ben' });

  await pressButton(/^Hall/);
  await pressButton('Change client');
  await pressButton(/^Ben/);
  await typeInto('Job title', 'Den');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.records.get('estimate', estimate.id)).toMatchObject({
      clientId: ben.id,
      title: 'Den',
    }),
  );
});
