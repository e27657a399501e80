import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import { startOfflinePhone } from '../../dev/testKit/syncSteps';
import { selectEstimates, updateEstimate } from './estimates';
import { selectHomeSummary } from './home';
import { selectAreListsLoaded } from './syncStatus';

function createServer(draftCount) {
  const server = new MemoryApi();
  const clientId = server.records.create('client').id;
  Array.from({ length: draftCount }, () =>
    server.records.create('estimate', { clientId, total: 0.1 }),
  );
  return server;
}

test('a cold start has Home’s counts before any estimate is read', async () => {
  const phone = await startOfflinePhone(createServer(3));

  await phone.restart();

  expect(phone.select(selectEstimates)).toEqual([]);
  expect(phone.select(selectHomeSummary).drafts).toEqual({
    count: 3,
    amount: 0.3,
  });
});

test('the lists load whole across pages', async () => {
  const phone = await startOfflinePhone(createServer(501));

  await phone.restart();
  await phone.waitUntil(selectAreListsLoaded);

  expect(phone.select(selectEstimates)).toHaveLength(501);
});

test('a follow-up can be marked done before the lists have loaded', async () => {
  const server = new MemoryApi();
  const nextFollowUpAt = '2027-01-05T17:00:00Z';
  const { id } = server.addEstimate({ status: 'sent', nextFollowUpAt });
  const phone = await startOfflinePhone(server);
  await phone.restart();

  await phone.dispatch(
    updateEstimate({ id, fields: { nextFollowUpAt: null } }),
  );
  await phone.waitUntil(selectAreListsLoaded);

  expect(phone.select(selectHomeSummary).followUps).toEqual([]);
});
