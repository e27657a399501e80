import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import { reconnect, startOfflinePhone } from '../../dev/testKit/syncSteps';
import { changesTable } from '../database/orderedTables';
import { deleteClient } from '../store/clients';
import { deleteEstimate, selectEstimate } from '../store/estimates';
import {
  deleteLineItem,
  selectLineItems,
  updateLineItem,
} from '../store/lineItems';
import {
  retryFailedChanges,
  selectFailures,
  selectSyncErrorCode,
  synchronize,
} from '../store/syncStatus';
import { runInWorkspace } from '../store/thunkHelpers';
import { createId } from './createId';

/** An offline phone with a draft of two lines. */
async function startWithDraft() {
  const server = new MemoryApi();
  const { records } = server;
  const { id, clientId } = server.addEstimate({ lineItems: [{}, {}] });
  const phone = await startOfflinePhone(server);
  const lineIds = phone.select(selectLineItems, id).map(line => line.id);
  return { records, phone, id, clientId, lineIds };
}

test('a draft that a teammate added a note to is not deleted', async () => {
  const { records, phone, id } = await startWithDraft();
  await phone.dispatch(deleteEstimate(id));
  records.create('capture', { estimateId: id, kind: 'text', text: 'Rot' });

  await reconnect(phone);

  expect(records.get('estimate', id)).toBeDefined();
  expect(phone.select(selectEstimate, id)).toBeDefined();
  expect(phone.select(selectFailures)).toMatchObject([
    { recordId: id, changes: [{ error: { code: 'record_changed' } }] },
  ]);
});

test('an edit that reaches the server just before the push holds the deletion', async () => {
  const { records, phone, lineIds } = await startWithDraft();
  await phone.dispatch(deleteLineItem(lineIds[0]));
  phone.server.checkChange = () =>
    records.update('lineItem', lineIds[0], { qty: 7 });

  await reconnect(phone);

  expect(records.get('lineItem', lineIds[0])).toMatchObject({ qty: 7 });
  expect(phone.select(selectFailures)).toMatchObject([
    { changes: [{ error: { code: 'record_changed' } }] },
  ]);
});

test('a client is not deleted with a draft that the confirmation did not count', async () => {
  const { records, phone, clientId } = await startWithDraft();
  await phone.dispatch(deleteClient(clientId));
  const { id } = records.create('estimate', { clientId, title: 'Hall' });

  await reconnect(phone);

  expect(records.get('estimate', id)).toBeDefined();
  expect(phone.select(selectFailures)).toMatchObject([{ recordId: clientId }]);
});

test('a client is not deleted with a draft whose line a teammate edited', async () => {
  const { records, phone, clientId, lineIds } = await startWithDraft();
  await phone.dispatch(deleteClient(clientId));
  records.update('lineItem', lineIds[0], { qty: 7 });

  await reconnect(phone);

  expect(records.get('lineItem', lineIds[0]).qty).toBe(7);
  expect(records.get('client', clientId)).toBeDefined();
});

test('retrying a held deletion deletes the record', async () => {
  const { records, phone, lineIds } = await startWithDraft();
  await phone.dispatch(deleteLineItem(lineIds[0]));
  records.update('lineItem', lineIds[0], { qty: 7 });
  await reconnect(phone);

  await phone.dispatch(retryFailedChanges(phone.select(selectFailures)[0].id));
  await phone.dispatch(synchronize());

  expect(records.get('lineItem', lineIds[0])).toBeUndefined();
});

test('working on a draft withdraws its held deletion and its client’s', async () => {
  const { records, phone, clientId, lineIds } = await startWithDraft();
  await phone.dispatch(deleteClient(clientId));
  records.update('lineItem', lineIds[0], { qty: 7 });
  await reconnect(phone);

  await phone.dispatch(updateLineItem({ id: lineIds[1], fields: { qty: 3 } }));

  expect(phone.select(selectFailures)).toEqual([]);
});

test('a held deletion is dropped once a teammate deletes the record', async () => {
  const { records, phone, lineIds } = await startWithDraft();
  await phone.dispatch(deleteLineItem(lineIds[0]));
  records.update('lineItem', lineIds[0], { qty: 7 });
  await reconnect(phone);

  records.remove('lineItem', lineIds[0]);
  await phone.dispatch(synchronize());

  expect(phone.select(selectFailures)).toEqual([]);
});

test('a line is deleted although a teammate edited another', async () => {
  const { records, phone, lineIds } = await startWithDraft();
  await phone.dispatch(deleteLineItem(lineIds[0]));
  records.update('lineItem', lineIds[1], { qty: 7 });

  await reconnect(phone);

  expect(records.get('lineItem', lineIds[0])).toBeUndefined();
});

test('a pull between a deletion and its push does not count as seeing an edit', async () => {
  const { records, phone, lineIds } = await startWithDraft();
  phone.server.interceptNext('pullChanges', async handle => {
    await phone.dispatch(deleteLineItem(lineIds[0]));
    records.update('lineItem', lineIds[0], { qty: 7 });
    return handle();
  });

  await reconnect(phone);
  await phone.dispatch(synchronize());

  expect(records.get('lineItem', lineIds[0]).qty).toBe(7);
});

describe.each(['queued', 'sent'])('a %s deletion of release 1.0', state => {
  async function restartWithStoredDeletion() {
    const { records, phone, id, lineIds } = await startWithDraft();
    const deletion = {
      sequence: 1,
      changeId: createId(),
      operation: 'delete',
      entity: 'lineItem',
      id: lineIds[0],
      estimateId: id,
      captureId: null,
      fields: {},
      baseFields: {},
      createdAt: '2027-01-10T17:12:00.000Z',
      state,
    };
    await phone.dispatch(
      runInWorkspace(({ replica }) =>
        replica.database.executeBatch(
          changesTable.buildWrites({ removed: [], added: [deletion] }),
        ),
      ),
    );
    await phone.restart();
    return { records, phone, lineId: deletion.id };
  }

  test('is applied', async () => {
    const { records, phone, lineId } = await restartWithStoredDeletion();

    await reconnect(phone);

    expect(records.get('lineItem', lineId)).toBeUndefined();
  });

  test('is held by a teammate’s edit', async () => {
    const { records, phone, lineId } = await restartWithStoredDeletion();
    records.update('lineItem', lineId, { qty: 7 });

    await reconnect(phone);

    expect(phone.select(selectFailures)).toMatchObject([{ recordId: lineId }]);
  });
});

test('the phone’s own edit, whose response was lost, holds no deletion back', async () => {
  const { records, phone, id, lineIds } = await startWithDraft();
  await phone.dispatch(updateLineItem({ id: lineIds[0], fields: { qty: 3 } }));
  phone.server.dropNextResponse('pushChanges');
  phone.controls.setOnline(true);
  await phone.waitUntil(selectSyncErrorCode);
  phone.controls.setOnline(false);
  await phone.dispatch(deleteEstimate(id));

  await reconnect(phone);

  expect(records.get('estimate', id)).toBeUndefined();
});
