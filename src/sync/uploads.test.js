import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import { reconnect, startOfflinePhone } from '../../dev/testKit/syncSteps';
import { addCapture, deleteCapture, selectCapture } from '../store/captures';
import { selectClients } from '../store/clients';
import { getCaptureUri } from '../store/media';
import { prepareProposal } from '../store/proposals';
import {
  discardFailedChanges,
  selectFailures,
  synchronize,
} from '../store/syncStatus';

async function startWithDraft(fields) {
  const server = new MemoryApi();
  const { id: estimateId } = server.addEstimate(fields);
  const phone = await startOfflinePhone(server);
  const getState = id => phone.select(selectCapture, id).uploadState;
  return {
    server,
    phone,
    estimateId,
    getState,
    waitForState: (id, state) => phone.waitUntil(() => getState(id) === state),
    async addPhoto() {
      const { uri: fileUri } = await phone.device.imagePicker.takePhoto();
      return phone.dispatch(
        addCapture({ estimateId, fields: { kind: 'photo' }, fileUri }),
      );
    },
  };
}

test('a photo taken offline uploads after a restart', async () => {
  const { server, phone, addPhoto, waitForState } = await startWithDraft();
  const id = await addPhoto();
  await phone.restart();

  phone.controls.setOnline(true);
  await waitForState(id, 'done');

  expect(await server.files.get(id).text()).toBe('photo');
});

test('a note is local until it is pushed', async () => {
  const { phone, estimateId, getState } = await startWithDraft();
  const fields = { kind: 'text', text: 'Subfloor is soft' };
  const id = await phone.dispatch(addCapture({ estimateId, fields }));
  expect(getState(id)).toBe('local');

  await reconnect(phone);

  expect(getState(id)).toBe('done');
});

test('a slow upload does not hold up a pull', async () => {
  const { server, phone, addPhoto, getState } = await startWithDraft();
  server.holdNext('uploadMedia');
  const id = await addPhoto();
  await reconnect(phone);

  server.records.create('client');
  await phone.dispatch(synchronize());

  expect(phone.select(selectClients)).toHaveLength(2);
  expect(getState(id)).toBe('uploading');
});

test('an upload that hits a server fault shows as failed, then retries by itself', async () => {
  const { server, phone, addPhoto, waitForState } = await startWithDraft();
  server.refuseNext('uploadMedia', 503, 'service_unavailable');
  const id = await addPhoto();

  phone.controls.setOnline(true);
  await waitForState(id, 'failed');
  await waitForState(id, 'done');

  expect(server.getRequestBodies('uploadMedia')).toHaveLength(2);
});

test('a refused upload is listed as a failure and keeps its file', async () => {
  const { server, phone, addPhoto, waitForState } = await startWithDraft();
  server.refuseNext('uploadMedia', 422, 'image_too_large');
  const id = await addPhoto();

  phone.controls.setOnline(true);
  await waitForState(id, 'failed');

  expect(phone.select(selectFailures)).toMatchObject([{ recordId: id }]);
  expect(await phone.dispatch(getCaptureUri(id))).not.toBeNull();
});

test('discarding a refused upload deletes its capture', async () => {
  const { server, phone, addPhoto, waitForState } = await startWithDraft();
  server.refuseNext('uploadMedia', 422, 'image_too_large');
  phone.controls.setOnline(true);
  await waitForState(await addPhoto(), 'failed');

  const [failure] = phone.select(selectFailures);
  await phone.dispatch(discardFailedChanges(failure.id));
  await phone.dispatch(synchronize());

  expect(server.records.list('capture')).toEqual([]);
});

test('deleting an unsent photo removes its file', async () => {
  const { phone, addPhoto } = await startWithDraft();

  await phone.dispatch(deleteCapture(await addPhoto()));

  expect(await phone.device.files.exists('media')).toBe(false);
});

test('a deleted estimate’s files are removed at the next start', async () => {
  const { server, phone, estimateId, addPhoto, waitForState } =
    await startWithDraft();
  const id = await addPhoto();
  await reconnect(phone);
  await waitForState(id, 'done');
  server.records.remove('estimate', estimateId);
  await phone.dispatch(synchronize());

  await phone.restart();

  expect(await phone.device.files.exists('media')).toBe(false);
});

test('another phone’s photo is downloaded once', async () => {
  const { server, phone } = await startWithDraft({
    captures: [{ kind: 'photo', mediaPath: 'captures/1' }],
  });
  const [{ id }] = server.records.list('capture');
  await reconnect(phone);

  await Promise.all([1, 2].map(() => phone.dispatch(getCaptureUri(id))));
  await phone.dispatch(getCaptureUri(id));

  expect(server.getRequestBodies('getMedia')).toHaveLength(1);
});

test('preparing a proposal uploads its photos and returns the cursor after them', async () => {
  const { server, phone, estimateId, addPhoto } = await startWithDraft();
  const id = await addPhoto();
  phone.controls.setOnline(true);

  const cursor = await phone.dispatch(prepareProposal(estimateId));

  expect(server.files.has(id)).toBe(true);
  expect(cursor).toBe(server.records.cursor);
});

test('a proposal cannot be prepared while a photo is refused', async () => {
  const { server, phone, estimateId, addPhoto } = await startWithDraft();
  server.refuseNext('uploadMedia', 422, 'image_too_large');
  await addPhoto();
  phone.controls.setOnline(true);

  await expect(
    phone.dispatch(prepareProposal(estimateId)),
  ).rejects.toMatchObject({ code: 'changes_not_synced' });
});
