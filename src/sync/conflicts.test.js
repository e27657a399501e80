import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import { reconnect, startOfflinePhone } from '../../dev/testKit/syncSteps';
import { addCapture, addRoom } from '../store/captures';
import { selectClient, updateClient } from '../store/clients';
import {
  createEstimate,
  deleteEstimate,
  selectEstimate,
  updateEstimate,
} from '../store/estimates';
import {
  deleteLineItem,
  selectLineItems,
  updateLineItem,
} from '../store/lineItems';
import {
  retryFailedChanges,
  saveFailedChangesAsNew,
  selectFailures,
  selectOverwrites,
  selectWaitingChangeCount,
  synchronize,
} from '../store/syncStatus';

const ROOM = { lengthFt: 12, widthFt: 10, heightFt: 8, openings: 2 };

/** An offline phone with a draft of two lines at 100.00 each. */
async function startWithDraft() {
  const server = new MemoryApi();
  const { id, clientId } = server.addEstimate({ lineItems: [{}, {}] });
  const phone = await startOfflinePhone(server);
  const lineId = phone.select(selectLineItems, id)[0].id;
  const changeQuantity = () =>
    phone.dispatch(updateLineItem({ id: lineId, fields: { qty: 3 } }));
  const { records } = server;
  return { records, phone, id, clientId, lineId, changeQuantity };
}

async function saveAsNew(phone) {
  const [failure] = phone.select(selectFailures);
  const newId = await phone.dispatch(saveFailedChangesAsNew(failure.id));
  await phone.waitUntil(state => selectWaitingChangeCount(state) === 0);
  return newId;
}

test('edits to different fields of one record both hold', async () => {
  const { records, phone, clientId: id } = await startWithDraft();
  await phone.dispatch(updateClient({ id, fields: { name: 'Dana R.' } }));
  records.update('client', id, { notes: 'Gate code 12' });

  await reconnect(phone);

  expect(phone.select(selectClient, id)).toMatchObject({
    name: 'Dana R.',
    notes: 'Gate code 12',
  });
  expect(phone.select(selectOverwrites)).toEqual([]);
});

test('an overwrite warning survives a lost response and a restart', async () => {
  const { records, phone, clientId: id } = await startWithDraft();
  await phone.dispatch(updateClient({ id, fields: { name: 'Mine' } }));
  records.update('client', id, { name: 'Theirs' });
  phone.server.dropNextResponse('pushChanges');
  phone.controls.setOnline(true);
  await phone.waitUntil(state => selectOverwrites(state).length > 0);

  await phone.restart();

  expect(phone.select(selectOverwrites)).toMatchObject([
    { field: 'name', previousValue: 'Theirs', record: { name: 'Mine' } },
  ]);
});

test('a form that was open during a teammate’s edit does not undo it', async () => {
  const { records, phone, clientId: id } = await startWithDraft();
  const original = phone.select(selectClient, id);
  records.update('client', id, { notes: 'Gate code 12' });
  await reconnect(phone);

  const fields = { name: 'Dana R.', notes: original.notes };
  await phone.dispatch(updateClient({ id, fields, original }));
  await phone.dispatch(synchronize());

  expect(records.get('client', id).notes).toBe('Gate code 12');
});

test('an estimate that was sent meanwhile shows what the client received', async () => {
  const { records, phone, id, changeQuantity } = await startWithDraft();
  await changeQuantity();
  records.update('estimate', id, { status: 'sent' });

  await reconnect(phone);

  expect(phone.select(selectEstimate, id).total).toBe(200);
  expect(phone.select(selectLineItems, id)[0].qty).toBe(1);
  expect(phone.select(selectFailures)).toMatchObject([
    { reason: 'estimateSent' },
  ]);
});

test('one Retry applies every late edit to the revised estimate', async () => {
  const { records, phone, id, changeQuantity } = await startWithDraft();
  await changeQuantity();
  await phone.dispatch(
    addRoom({ estimateId: id, fields: { ...ROOM, name: 'Den' } }),
  );
  records.update('estimate', id, { status: 'sent' });
  await reconnect(phone);
  records.update('estimate', id, { status: 'draft', version: 2 });
  await phone.dispatch(synchronize());

  await phone.dispatch(retryFailedChanges(phone.select(selectFailures)[0].id));
  await phone.dispatch(synchronize());

  expect(records.get('estimate', id).total).toBe(400);
  expect(records.list('roomScan')).toMatchObject([{ name: 'Den' }]);
});

test('a follow-up on a sent estimate is not held up by a failed edit', async () => {
  const { records, phone, id } = await startWithDraft();
  const nextFollowUpAt = '2027-03-01T17:00:00.000Z';
  await phone.dispatch(updateEstimate({ id, fields: { title: 'Hall' } }));
  records.update('estimate', id, { status: 'sent' });
  await reconnect(phone);

  await phone.dispatch(updateEstimate({ id, fields: { nextFollowUpAt } }));
  await phone.dispatch(synchronize());

  expect(records.get('estimate', id).nextFollowUpAt).toBe(nextFollowUpAt);
});

test('a snooze that arrives after the client’s decision gives no warning', async () => {
  const server = new MemoryApi();
  const { id } = server.addEstimate({
    status: 'sent',
    nextFollowUpAt: '2027-02-22T17:00:00.000Z',
  });
  const phone = await startOfflinePhone(server);
  const nextFollowUpAt = '2027-03-01T17:00:00.000Z';
  await phone.dispatch(updateEstimate({ id, fields: { nextFollowUpAt } }));
  server.records.update('estimate', id, {
    status: 'accepted',
    nextFollowUpAt: null,
  });

  await reconnect(phone);

  expect(phone.select(selectOverwrites)).toEqual([]);
});

test('edits to a deleted estimate can be saved as a new draft after a restart', async () => {
  const { records, phone, id, changeQuantity } = await startWithDraft();
  await changeQuantity();
  records.remove('estimate', id);
  await reconnect(phone);
  await phone.restart();

  const newId = await saveAsNew(phone);

  expect(records.get('estimate', newId).total).toBe(400);
  expect(phone.select(selectFailures)).toEqual([]);
});

test('the new draft keeps the photos and rooms that never reached the server', async () => {
  const { records, phone, id: estimateId } = await startWithDraft();
  const { uri: fileUri } = await phone.device.imagePicker.takePhoto();
  await phone.dispatch(
    addCapture({ estimateId, fields: { kind: 'photo' }, fileUri }),
  );
  await phone.dispatch(
    addRoom({ estimateId, fields: { ...ROOM, name: 'Den' } }),
  );
  records.update('estimate', estimateId, { status: 'sent' });
  await reconnect(phone);

  const filter = { estimateId: await saveAsNew(phone) };

  const [photo] = records.list('capture', { ...filter, kind: 'photo' });
  expect(await phone.server.files.get(photo.id).text()).toBe('photo');
  expect(records.list('roomScan', filter)).toMatchObject([{ name: 'Den' }]);
});

test('the new draft takes a teammate’s photo that this phone never opened', async () => {
  const { records, phone, id, changeQuantity } = await startWithDraft();
  await changeQuantity();
  records.create('capture', {
    estimateId: id,
    kind: 'photo',
    mediaPath: 'captures/den',
  });
  records.update('estimate', id, { status: 'sent' });
  await reconnect(phone);

  const estimateId = await saveAsNew(phone);

  expect(records.list('capture', { estimateId })).toMatchObject([
    { kind: 'photo', uploadState: 'done' },
  ]);
});

test.each([
  ['sent', (records, id) => records.update('estimate', id, { status: 'sent' })],
  ['deleted', (records, id) => records.remove('estimate', id)],
])(
  'the new draft of an estimate that was %s omits a removed line',
  async (_, changeOnServer) => {
    const { records, phone, id, changeQuantity } = await startWithDraft();
    await changeQuantity();
    await phone.dispatch(
      deleteLineItem(phone.select(selectLineItems, id)[1].id),
    );
    changeOnServer(records, id);
    await reconnect(phone);

    const estimateId = await saveAsNew(phone);

    expect(records.list('lineItem', { estimateId })).toMatchObject([
      { qty: 3 },
    ]);
  },
);

test('a new estimate for a deleted client is saved with the client', async () => {
  const { records, phone, clientId } = await startWithDraft();
  await phone.dispatch(createEstimate({ clientId, title: 'Hall' }));
  records.remove('client', clientId);
  await reconnect(phone);

  const estimate = records.get('estimate', await saveAsNew(phone));

  expect(estimate.title).toBe('Hall');
  expect(records.get('client', estimate.clientId).name).toBe('Dana Whitfield');
});

test('an edited line that was deleted meanwhile can be added back', async () => {
  const { records, phone, id, lineId, changeQuantity } = await startWithDraft();
  await changeQuantity();
  records.remove('lineItem', lineId);
  await reconnect(phone);

  await saveAsNew(phone);

  expect(records.get('estimate', id).total).toBe(400);
});

test('deleting an estimate that was sent meanwhile brings it back', async () => {
  const { records, phone, id } = await startWithDraft();
  await phone.dispatch(deleteEstimate(id));
  records.update('estimate', id, { status: 'sent' });

  await reconnect(phone);

  expect(phone.select(selectEstimate, id).status).toBe('sent');
  expect(phone.select(selectFailures)).toMatchObject([{ reason: 'rejected' }]);
});
