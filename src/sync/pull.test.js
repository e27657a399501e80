import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import { startPhone } from '../../dev/testKit/startPhone';
import {
  reconnect,
  startLoadedPhone,
  startOfflinePhone,
} from '../../dev/testKit/syncSteps';
import { createClient, selectClient, selectClients } from '../store/clients';
import { selectEstimate, selectEstimates } from '../store/estimates';
import { selectLineItems } from '../store/lineItems';
import { selectSessionStatus } from '../store/session';
import {
  selectFirstSyncProgress,
  selectSyncErrorCode,
  synchronize,
} from '../store/syncStatus';
import { loadEstimate } from '../store/useEstimateDetails';

/** Ten records in two pages; the second page is left to `interceptSecondPage`. */
function startPagedSync(interceptSecondPage) {
  const server = new MemoryApi();
  Array.from({ length: 8 }, () => server.records.create('client'));
  server.records.pageSize = 5;
  server.openSocket = () => ({ close() {} });
  server.interceptNext('pullChanges', handle => handle());
  interceptSecondPage(server);
  return startPhone({ server, waitsForSync: false });
}

test('the first sync reports its progress', async () => {
  const phone = await startPagedSync(server => server.holdNext('pullChanges'));

  await phone.waitUntil(selectFirstSyncProgress);

  expect(phone.select(selectFirstSyncProgress)).toBe(0.5);
  expect(phone.select(selectSessionStatus)).toBe('firstSync');
});

test('an interrupted first sync resumes after its last page', async () => {
  const phone = await startPagedSync(server =>
    server.refuseNext('pullChanges', 500, 'internal_error'),
  );
  await phone.waitUntil(selectSyncErrorCode);
  const readPage = jest.spyOn(phone.server.records, 'readPage');

  await phone.restart();
  await phone.waitUntil(state => selectClients(state).length === 8);

  expect(readPage).not.toHaveBeenCalledWith(0);
});

test('a change on the server arrives without a refresh', async () => {
  const server = new MemoryApi();
  const { id } = server.addEstimate({ status: 'sent' });
  const phone = await startPhone({ server });

  server.records.update('estimate', id, { status: 'accepted' });
  await phone.waitUntil(state => selectEstimate(state, id).status !== 'sent');

  expect(phone.select(selectEstimate, id).status).toBe('accepted');
});

test('live updates resume after the socket closes', async () => {
  const phone = await startPhone();
  const { server } = phone;
  const reopened = new Promise(resolve => {
    const add = server.sockets.add.bind(server.sockets);
    server.sockets.add = socket => resolve(add(socket));
  });

  server.closeSockets();
  await reopened;
  server.records.create('client', { name: 'Ana' });
  await phone.waitUntil(state => selectClients(state).length > 0);

  expect(phone.select(selectClients)).toMatchObject([{ name: 'Ana' }]);
});

test('line items stay on disk until their estimate is opened', async () => {
  const server = new MemoryApi();
  const { id } = server.addEstimate({ lineItems: [{}, {}] });
  const phone = await startPhone({ server });
  expect(phone.select(selectLineItems, id)).toEqual([]);

  await phone.dispatch(loadEstimate(id));

  expect(phone.select(selectLineItems, id)).toHaveLength(2);
});

test('a deleted estimate stays gone after a restart', async () => {
  const server = new MemoryApi();
  const { id } = server.addEstimate({ lineItems: [{}] });
  const phone = await startLoadedPhone(server);
  server.records.remove('estimate', id);
  await phone.dispatch(synchronize());

  await phone.restart();
  await phone.dispatch(loadEstimate(id));

  expect(phone.select(selectEstimates)).toEqual([]);
  expect(phone.select(selectLineItems, id)).toEqual([]);
});

test('a server restored from a backup replaces the records but not the queue', async () => {
  const phone = await startOfflinePhone();
  const { records } = phone.server;
  const backup = { rows: new Map(records.rows), cursor: records.cursor };
  const lostIds = [1, 2, 3].map(() => records.create('client').id);
  await reconnect(phone);
  phone.controls.setOnline(false);
  Object.assign(records, backup);
  const id = await phone.dispatch(createClient({ name: 'Tom', phone: '555' }));

  await reconnect(phone);
  await phone.dispatch(synchronize());

  expect(phone.select(selectClient, lostIds[0])).toBeUndefined();
  expect(phone.select(selectClients)).toEqual([records.get('client', id)]);
});
