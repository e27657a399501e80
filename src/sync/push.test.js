import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import { Refusal } from '../../dev/memoryApi/Refusal';
import { startPhone } from '../../dev/testKit/startPhone';
import {
  listPushedChanges,
  reconnect,
  startOfflinePhone,
} from '../../dev/testKit/syncSteps';
import { createClient, selectClient, updateClient } from '../store/clients';
import { createEstimate } from '../store/estimates';
import { createPriceItems } from '../store/priceItems';
import {
  discardFailedChanges,
  selectFailures,
  selectOverwrites,
  selectWaitingChangeCount,
  synchronize,
} from '../store/syncStatus';

const TOM = { name: 'Tom', phone: '555-0100' };
const PRICE = { name: 'Tile', unit: 'sqft', unitPrice: 4 };

function refuseName(server, name) {
  server.checkChange = ({ fields }) => {
    if (fields.name === name) {
      throw new Refusal(422, 'validation_failed', { name: 'invalid' });
    }
  };
}

async function startWithClient() {
  const server = new MemoryApi();
  const { id } = server.records.create('client', TOM);
  const phone = await startPhone({ server });
  const rename = name => phone.dispatch(updateClient({ id, fields: { name } }));
  return { server, phone, id, rename };
}

const synchronizeOrFail = phone =>
  phone.dispatch(synchronize()).catch(() => {});

test.each([
  [500, 'internal_error'],
  [408, 'invalid_request'],
  [429, 'too_many_attempts'],
])('status %i leaves the change queued', async (statusCode, code) => {
  const { server, phone, rename } = await startWithClient();
  server.refuseNext('pushChanges', statusCode, code);

  await rename('Thomas');
  await synchronizeOrFail(phone);

  expect(phone.select(selectWaitingChangeCount)).toBe(1);
  expect(phone.select(selectFailures)).toEqual([]);
});

test('a 4xx page from a captive portal leaves the change queued', async () => {
  const { server, phone, rename } = await startWithClient();
  server.interceptNext(
    'pushChanges',
    () => new Response('<h1>Log in</h1>', { status: 403 }),
  );

  await rename('Thomas');
  await synchronizeOrFail(phone);

  expect(phone.select(selectWaitingChangeCount)).toBe(1);
});

test('a change whose response was lost is resent unaltered', async () => {
  const { server, phone, rename } = await startWithClient();
  server.dropNextResponse('pushChanges');
  await rename('Thomas');
  await synchronizeOrFail(phone);

  await rename('Thomas B.');
  await phone.dispatch(synchronize());

  const [first, second, third] = listPushedChanges(phone);
  expect(second).toEqual(first);
  expect(third.fields).toEqual({ name: 'Thomas B.' });
});

test('an applied change stays on screen until a pull includes it', async () => {
  const { server, phone, id, rename } = await startWithClient();
  await phone.dispatch(synchronize());
  server.sockets.clear();
  server.refuseNext('pullChanges', 500, 'internal_error');

  await rename('Thomas');
  await synchronizeOrFail(phone);

  expect(phone.select(selectWaitingChangeCount)).toBe(0);
  expect(phone.select(selectClient, id).name).toBe('Thomas');
});

test('a rejected change does not block the next one', async () => {
  const phone = await startOfflinePhone();
  refuseName(phone.server, 'Bad');
  await phone.dispatch(createClient({ ...TOM, name: 'Bad' }));
  await phone.dispatch(createClient(TOM));

  await reconnect(phone);

  expect(phone.server.records.list('client')).toMatchObject([TOM]);
  expect(phone.select(selectFailures)).toMatchObject([
    { reason: 'rejected', record: { name: 'Bad' } },
  ]);
});

test('a 5xx for one change keeps it queued and lets the rest sync', async () => {
  const phone = await startOfflinePhone();
  phone.server.checkChange = ({ entity }) => {
    if (entity === 'priceItem') {
      throw new Refusal(503, 'service_unavailable');
    }
  };
  await phone.dispatch(createPriceItems([PRICE]));
  await phone.dispatch(createClient(TOM));

  await reconnect(phone);

  expect(phone.server.records.list('client')).toHaveLength(1);
  expect(phone.select(selectWaitingChangeCount)).toBe(1);
});

test('a request refused as a whole fails only the change that causes it', async () => {
  const phone = await startOfflinePhone();
  phone.server.refuseNext('pushChanges', 413, 'body_too_large');
  phone.server.refuseNext('pushChanges', 413, 'body_too_large');
  await phone.dispatch(createClient({ ...TOM, name: 'Huge' }));
  await phone.dispatch(createClient(TOM));

  await reconnect(phone);

  expect(phone.server.records.list('client')).toMatchObject([TOM]);
  expect(phone.select(selectFailures)).toHaveLength(1);
});

test('a long queue is pushed in batches of 500', async () => {
  const phone = await startOfflinePhone();
  await phone.dispatch(createPriceItems(Array(501).fill(PRICE)));

  await reconnect(phone);

  const bodies = phone.server.getRequestBodies('pushChanges');
  expect(bodies.map(({ changes }) => changes.length)).toEqual([500, 1]);
});

test('a batch of long notes stays under 2 MB', async () => {
  const phone = await startOfflinePhone();
  for (let count = 0; count < 40; count++) {
    await phone.dispatch(createClient({ ...TOM, notes: '王'.repeat(20000) }));
  }

  await reconnect(phone);

  const byteCounts = phone.server
    .getRequestBodies('pushChanges')
    .map(body => new Blob([JSON.stringify(body)]).size);
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  expect(phone.server.records.list('client')).toHaveLength(40);
});

test('correcting a refused client also sends the estimate that needs it', async () => {
  const phone = await startOfflinePhone();
  refuseName(phone.server, 'Bad');
  const id = await phone.dispatch(createClient({ ...TOM, name: 'Bad' }));
  await phone.dispatch(createEstimate({ clientId: id, title: 'Hall' }));
  await reconnect(phone);

  await phone.dispatch(updateClient({ id, fields: { name: 'Tom' } }));
  await phone.waitUntil(state => selectWaitingChangeCount(state) === 0);

  expect(phone.server.records.list('estimate')).toHaveLength(1);
  expect(phone.select(selectFailures)).toEqual([]);
});

test('correcting a refused value clears its failure without an overwrite warning', async () => {
  const { server, phone, rename } = await startWithClient();
  refuseName(server, 'Bad');
  await rename('Bad');
  await phone.dispatch(synchronize());

  await rename('Thomas');
  await phone.dispatch(synchronize());

  expect(phone.select(selectFailures)).toEqual([]);
  expect(phone.select(selectOverwrites)).toEqual([]);
});

test('discarding a refused edit shows the server’s value again', async () => {
  const { server, phone, id, rename } = await startWithClient();
  refuseName(server, 'Bad');
  await rename('Bad');
  await phone.dispatch(synchronize());

  const [failure] = phone.select(selectFailures);
  await phone.dispatch(discardFailedChanges(failure.id));

  expect(phone.select(selectClient, id).name).toBe('Tom');
});
