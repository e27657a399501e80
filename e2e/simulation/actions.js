// What a user can do in one step of the simulation. An action without a target does nothing.
import {
  addCapture,
  addRoom,
  deleteCapture,
  selectCaptures,
  updateCapture,
} from '../../src/store/captures';
import {
  createClient,
  deleteClient,
  selectClients,
  updateClient,
} from '../../src/store/clients';
import {
  createEstimate,
  deleteEstimate,
  duplicateEstimate,
  reviseEstimate,
  selectEstimates,
  updateEstimate,
} from '../../src/store/estimates';
import {
  addLineItems,
  deleteLineItem,
  moveLineItem,
  selectLineItems,
  updateLineItem,
} from '../../src/store/lineItems';
import { prepareProposal, sendEstimate } from '../../src/store/proposals';
import {
  discardFailedChanges,
  restoreOverwrittenValue,
  retryFailedChanges,
  saveFailedChangesAsNew,
  selectFailures,
  selectIsOnline,
  selectOverwrites,
  synchronize,
} from '../../src/store/syncStatus';
import { loadEstimate } from '../../src/store/useEstimateDetails';
import { isDeletion } from '../../src/sync/changes';

const ROOM = { lengthFt: 12, widthFt: 10, heightFt: 8, openings: 2 };

const pickClient = ({ phone, random }) =>
  random.pickItem(phone.select(selectClients));

/** Prefers old estimates, which every phone knows, so that edits collide. */
async function pickEstimate({ phone, random }, isDraft = true) {
  const estimates = phone
    .select(selectEstimates)
    .filter(({ status }) => (status === 'draft') === isDraft);
  const estimate = random.pickItem(estimates.slice(-3));
  await phone.dispatch(loadEstimate(estimate?.id));
  return estimate;
}

const pickChild = selectChildren => async context => {
  const estimate = await pickEstimate(context);
  const children = context.phone.select(selectChildren, estimate?.id);
  return context.random.pickItem(children.slice(0, 3));
};

const pickLineItem = pickChild(selectLineItems);
const pickCapture = pickChild(selectCaptures);

function listAncestorIds({ phone }, record) {
  const estimateId = record.estimateId ?? record.id;
  const { clientId } =
    phone.store.getState().records.estimate.get(estimateId) ?? {};
  return [record.id, estimateId, clientId];
}

/** Runs `act(context, target)` if `pickTarget` finds one. */
const withTarget = (pickTarget, act) => async context => {
  const target = await pickTarget(context);
  return target && act(context, target);
};

const createRecord = (pickParent, createThunk) =>
  withTarget(pickParent, async (context, parent) => {
    const { phone, log } = context;
    const text = log.createText();
    const ancestorIds = listAncestorIds(context, parent);
    const [id] = [await phone.dispatch(createThunk(text, parent.id))].flat();
    log.recordEdit(phone, { id, ancestorIds, text });
  });

const editRecord = (pickRecord, updateThunk, textFields) =>
  withTarget(pickRecord, async (context, record) => {
    const { phone, log, random } = context;
    const { id } = record;
    const field = random.pickItem(textFields);
    const text = log.createText();
    const ancestorIds = listAncestorIds(context, record);
    await phone.dispatch(
      updateThunk({ id, fields: { [field]: text }, original: record }),
    );
    log.recordEdit(phone, {
      id,
      ancestorIds,
      text,
      replacedText: record[field],
    });
  });

const deleteRecord = (pickRecord, deleteThunk) =>
  withTarget(pickRecord, async ({ phone, log }, { id }) => {
    await phone.dispatch(deleteThunk(id));
    await log.recordDeletion(phone, id);
  });

const dispatchOn = (pickTarget, createThunk) =>
  withTarget(pickTarget, ({ phone, random }, target) =>
    phone.dispatch(createThunk(target, random)),
  );

async function sendProposal({ phone }, { id: estimateId }) {
  const cursor = await phone.dispatch(prepareProposal(estimateId));
  const pdf = await phone.device.pdf.render({ html: '', fileName: 'proposal' });
  const deliveryChannel = 'sms';
  await phone.dispatch(
    sendEstimate({ estimateId, deliveryChannel, cursor, pdfUri: pdf.uri }),
  );
}

/** Takes one of the choices that the sync sheet offers for `failure`. */
export async function resolveFailure({ phone, log, random }, failure) {
  log.recordWarnings(phone.store.getState().sync);
  const recover =
    failure.reason === 'rejected' ? retryFailedChanges : saveFailedChangesAsNew;
  const resolve = random.pickItem([recover, recover, discardFailedChanges]);
  await phone.dispatch(resolve(failure.id));
  if (resolve !== retryFailedChanges || failure.changes.some(isDeletion)) {
    await log.recordDeletion(phone, failure.recordId);
  }
}

function restoreOverwrite({ phone, log }, overwrite) {
  log.recordWarnings(phone.store.getState().sync);
  log.settledTexts.add(overwrite.record[overwrite.field]);
  return phone.dispatch(restoreOverwrittenValue(overwrite.sequence));
}

const pickFrom =
  selectItems =>
  ({ phone, random }) =>
    random.pickItem(phone.select(selectItems));

/** `[weight, action]` by name. */
export const ACTIONS = {
  createClient: [
    2,
    createRecord(
      () => ({}),
      name => createClient({ name, phone: '555-0100' }),
    ),
  ],
  editClient: [5, editRecord(pickClient, updateClient, ['name', 'notes'])],
  deleteClient: [1, deleteRecord(pickClient, deleteClient)],
  createEstimate: [
    4,
    createRecord(pickClient, (title, clientId) =>
      createEstimate({ clientId, title }),
    ),
  ],
  editEstimate: [
    7,
    editRecord(pickEstimate, updateEstimate, ['title', 'scopeText']),
  ],
  duplicateEstimate: [
    1,
    dispatchOn(pickEstimate, ({ id }) => duplicateEstimate(id)),
  ],
  deleteEstimate: [1, deleteRecord(pickEstimate, deleteEstimate)],
  sendEstimate: [3, withTarget(pickEstimate, sendProposal)],
  reviseEstimate: [
    1,
    dispatchOn(
      context => pickEstimate(context, false),
      ({ id }) => reviseEstimate(id),
    ),
  ],
  addLineItem: [
    7,
    createRecord(pickEstimate, (description, estimateId) =>
      addLineItems({
        estimateId,
        items: [{ description, qty: 12.5, unit: 'sqft', unitPrice: 2.01 }],
      }),
    ),
  ],
  editLineItem: [
    7,
    editRecord(pickLineItem, updateLineItem, ['description', 'category']),
  ],
  changeQuantity: [
    3,
    dispatchOn(pickLineItem, ({ id }, random) =>
      updateLineItem({ id, fields: { qty: 1 + random.drawIndex(99) } }),
    ),
  ],
  moveLineItem: [
    2,
    dispatchOn(pickLineItem, ({ id }, random) =>
      moveLineItem({ id, toIndex: random.drawIndex(4) }),
    ),
  ],
  deleteLineItem: [2, deleteRecord(pickLineItem, deleteLineItem)],
  addNote: [
    2,
    createRecord(pickEstimate, (text, estimateId) =>
      addCapture({ estimateId, fields: { kind: 'text', text } }),
    ),
  ],
  addRoom: [
    2,
    createRecord(pickEstimate, (name, estimateId) =>
      addRoom({ estimateId, fields: { ...ROOM, name } }),
    ),
  ],
  editCapture: [2, editRecord(pickCapture, updateCapture, ['label'])],
  deleteCapture: [1, deleteRecord(pickCapture, deleteCapture)],
  resolveFailure: [3, withTarget(pickFrom(selectFailures), resolveFailure)],
  restoreOverwrite: [
    1,
    withTarget(pickFrom(selectOverwrites), restoreOverwrite),
  ],
  toggleConnection: [
    7,
    ({ phone }) => phone.controls.setOnline(!phone.select(selectIsOnline)),
  ],
  synchronize: [10, ({ phone }) => phone.dispatch(synchronize())],
  startSyncing: [
    5,
    ({ phone }) => {
      phone.dispatch(synchronize()).catch(() => {});
    },
  ],
  restart: [
    3,
    async ({ phone }) => {
      await phone.restart();
      await phone.waitUntil(state => state.sync.areListsLoaded);
    },
  ],
};
