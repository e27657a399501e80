import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import {
  listPushedChanges,
  reconnect,
  startOfflinePhone,
} from '../../dev/testKit/syncSteps';
import { duplicateEstimate, selectEstimate } from './estimates';
import {
  deleteLineItem,
  moveLineItem,
  restoreLineItem,
  selectLineItemIds,
  selectLineItems,
  updateLineItem,
} from './lineItems';

async function startWithLines(positions = [1024, 2048, 3072]) {
  const server = new MemoryApi();
  const { id } = server.addEstimate({
    lineItems: positions.map((position, index) => ({
      position,
      description: 'ABC'[index],
    })),
  });
  const phone = await startOfflinePhone(server);
  const getLines = () => phone.select(selectLineItems, id);
  const getOrder = () =>
    getLines()
      .map(line => line.description)
      .join('');
  return { phone, id, getLines, getOrder };
}

test('editing a line keeps the identity of the other lines and of the id list', async () => {
  const { phone, id, getLines } = await startWithLines();
  const [first, second] = getLines();
  const ids = phone.select(selectLineItemIds, id);

  await phone.dispatch(updateLineItem({ id: first.id, fields: { qty: 2 } }));

  expect(getLines()[1]).toBe(second);
  expect(phone.select(selectLineItemIds, id)).toBe(ids);
});

test('syncing an edit keeps the identity of every line', async () => {
  const { phone, getLines } = await startWithLines();
  const { id } = getLines()[0];
  await phone.dispatch(updateLineItem({ id, fields: { qty: 2 } }));
  const lines = getLines();

  await reconnect(phone);

  expect(getLines()).toBe(lines);
});

test.each([
  [0, 2, 'BCA'],
  [2, 0, 'CAB'],
  [0, 1, 'BAC'],
])('moving index %i to %i changes one line', async (from, toIndex, order) => {
  const { phone, getLines, getOrder } = await startWithLines();

  await phone.dispatch(moveLineItem({ id: getLines()[from].id, toIndex }));
  await reconnect(phone);

  expect(getOrder()).toBe(order);
  expect(listPushedChanges(phone)).toHaveLength(1);
});

test('a move between adjacent positions renumbers the lines', async () => {
  const { phone, getLines, getOrder } = await startWithLines([0, 1, 2]);

  await phone.dispatch(moveLineItem({ id: getLines()[2].id, toIndex: 1 }));

  expect(getOrder()).toBe('ACB');
});

test('Undo restores a line at its index after the deletion has synced', async () => {
  const { phone, getLines, getOrder } = await startWithLines();
  const line = getLines()[1];
  await phone.dispatch(deleteLineItem(line.id));
  await reconnect(phone);

  await phone.dispatch(restoreLineItem(line));

  expect(getOrder()).toBe('ABC');
});

test('Duplicate copies the lines into a new draft while offline', async () => {
  const { phone, id } = await startWithLines();

  const newId = await phone.dispatch(duplicateEstimate(id));

  expect(phone.select(selectEstimate, newId)).toMatchObject({
    number: null,
    status: 'draft',
    total: 300,
  });
});
