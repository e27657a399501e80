import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import {
  listPushedChanges,
  reconnect,
  startOfflinePhone,
} from '../../dev/testKit/syncSteps';
import { createClient, selectClient, updateClient } from '../store/clients';
import {
  createEstimate,
  deleteEstimate,
  selectEstimate,
} from '../store/estimates';
import { addLineItems, updateLineItem } from '../store/lineItems';
import { selectWaitingChangeCount } from '../store/syncStatus';
import { runInWorkspace } from '../store/thunkHelpers';

const TOM = { name: 'Tom Becker', phone: '555-0100' };
const TILE = { description: 'Tile', qty: 2, unit: 'ea', unitPrice: 50 };

async function writeEstimate({ dispatch }) {
  const clientId = await dispatch(createClient(TOM));
  const estimateId = await dispatch(
    createEstimate({ clientId, title: 'Hall' }),
  );
  const [lineId] = await dispatch(addLineItems({ estimateId, items: [TILE] }));
  return { estimateId, lineId };
}

test('an offline estimate has local totals and no number', async () => {
  const phone = await startOfflinePhone();

  const { estimateId } = await writeEstimate(phone);

  expect(phone.select(selectEstimate, estimateId)).toMatchObject({
    number: null,
    total: 100,
  });
});

test('offline work survives a restart', async () => {
  const phone = await startOfflinePhone();
  const { estimateId } = await writeEstimate(phone);

  await phone.restart();

  expect(phone.select(selectEstimate, estimateId).total).toBe(100);
  expect(phone.select(selectWaitingChangeCount)).toBe(3);
});

test('the queue is pushed by itself when the connection returns', async () => {
  const phone = await startOfflinePhone();
  const { estimateId } = await writeEstimate(phone);

  phone.controls.setOnline(true);
  await phone.waitUntil(state => selectEstimate(state, estimateId).number);

  expect(phone.server.records.get('estimate', estimateId).total).toBe(100);
  expect(phone.select(selectWaitingChangeCount)).toBe(0);
});

test('typing into an unsent record is coalesced into its creation', async () => {
  const phone = await startOfflinePhone();
  const { lineId: id } = await writeEstimate(phone);

  await phone.dispatch(updateLineItem({ id, fields: { qty: 3 } }));
  await phone.dispatch(updateLineItem({ id, fields: { qty: 34 } }));
  await reconnect(phone);

  expect(listPushedChanges(phone).filter(c => c.id === id)).toMatchObject([
    { operation: 'create', fields: { qty: 34 } },
  ]);
});

test('coalesced updates keep the first base value', async () => {
  const server = new MemoryApi();
  const { id } = server.records.create('client', TOM);
  const phone = await startOfflinePhone(server);

  await phone.dispatch(updateClient({ id, fields: { name: 'Thomas' } }));
  await phone.dispatch(updateClient({ id, fields: { name: 'Thomas B.' } }));
  await reconnect(phone);

  expect(listPushedChanges(phone)).toMatchObject([
    { fields: { name: 'Thomas B.' }, baseFields: { name: 'Tom Becker' } },
  ]);
});

test('an estimate created and deleted offline is never sent', async () => {
  const phone = await startOfflinePhone();
  const { estimateId } = await writeEstimate(phone);

  await phone.dispatch(deleteEstimate(estimateId));
  await reconnect(phone);

  expect(listPushedChanges(phone)).toMatchObject([{ entity: 'client' }]);
});

test('a write that SQLite refuses is reported and never shown', async () => {
  const server = new MemoryApi();
  const { id } = server.records.create('client', TOM);
  const phone = await startOfflinePhone(server);
  const database = await phone.dispatch(
    runInWorkspace(workspace => workspace.database),
  );
  jest.spyOn(database, 'executeBatch').mockRejectedValueOnce(new Error('full'));

  await expect(
    phone.dispatch(updateClient({ id, fields: { name: 'Thomas' } })),
  ).rejects.toMatchObject({ code: 'storage_failed' });

  expect(phone.select(selectClient, id).name).toBe('Tom Becker');
});
