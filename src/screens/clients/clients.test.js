import { screen, waitFor } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../dev/testKit/renderApp';
import { typeInto, pressButton } from '../../../dev/testKit/userActions';

const CLIENT = {
  phone: '(503) 555-0187',
  email: 'dana@example.com',
  jobAddress: '18 Juniper Lane',
};

function renderClient(route, estimateFields) {
  const server = new MemoryApi();
  const { clientId } = server.addEstimate({
    client: CLIENT,
    ...estimateFields,
  });
  return renderApp({ server, route, params: { clientId } });
}

test('typing an e-mail clears the missing-contact error', async () => {
  await renderApp({ route: 'ClientForm' });
  await typeInto('Client name', 'Dana');
  await pressButton('Save client');
  await screen.findByRole('alert');

  await typeInto('E-mail', 'dana@example.com');

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});

test('typed text survives Back', async () => {
  await renderApp({ route: 'ClientForm' });
  await typeInto('Client name', 'Dana');

  await pressButton('Back');
  await pressButton('Add your first client');

  expect(await screen.findByLabelText('Client name')).toHaveDisplayValue(
    'Dana',
  );
});

test('an edit keeps a teammate’s change to another field', async () => {
  const { server } = await renderClient('ClientForm');
  const [{ id }] = server.records.list('client');
  await typeInto('Notes', 'Gate code 4417');
  server.records.update('client', id, { phone: '555-0199' });

  await pressButton('Save client');

  await waitFor(() =>
    expect(server.records.get('client', id)).toMatchObject({
      notes: 'Gate code 4417',
      phone: '555-0199',
    }),
  );
});

test.each([
  ['Call', 'callPhone', { phone: CLIENT.phone }],
  ['Text', 'composeSms', { phone: CLIENT.phone }],
  ['E-mail', 'composeEmail', { email: CLIENT.email }],
  ['Map', 'openMap', { address: CLIENT.jobAddress }],
])('%s opens the phone’s own app', async (label, activityType, expected) => {
  const { controls } = await renderClient('ClientDetail');

  await pressButton(label);

  expect(controls.getActivity(activityType)).toMatchObject([expected]);
});

test('a device that cannot call says so', async () => {
  const { device } = await renderClient('ClientDetail');
  jest
    .spyOn(device.links, 'callPhone')
    .mockRejectedValue(new Error('no handler for tel:'));

  await pressButton('Call');

  expect(
    await screen.findByText('This device can’t make calls.'),
  ).toBeOnTheScreen();
});

test('a client with a sent estimate cannot be deleted', async () => {
  await renderClient('ClientDetail', { status: 'sent' });

  await pressButton('Client actions');

  expect(
    await screen.findByRole('button', { name: /1 estimate that you sent/ }),
  ).toBeDisabled();
});
