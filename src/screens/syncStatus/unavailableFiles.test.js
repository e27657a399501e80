import { screen, waitFor } from '@testing-library/react-native';
import { MemoryApi } from '../../../dev/memoryApi/MemoryApi';
import { renderApp } from '../../../dev/testKit/renderApp';
import { findButton, pressButton } from '../../../dev/testKit/userActions';
import { updateCapture } from '../../store/captures';
import { updateEstimate } from '../../store/estimates';
import { loadEstimate } from '../../store/useEstimateDetails';

const CREATED_AT = '2020-01-07T23:04:00.000Z';
const PHOTO = { kind: 'photo', mediaPath: 'captures/1', createdAt: CREATED_AT };
const VOICE_NOTE = { ...PHOTO, kind: 'voice', transcript: 'Two closets' };

/** Opens the review sheet after `createConflict` has run offline on a draft with `captures`. */
async function renderConflict(captures, createConflict) {
  const server = new MemoryApi();
  const { id } = server.addEstimate({ lineItems: [{}], captures });
  server.records.create('client', { name: 'Tom Becker' });
  const phone = await renderApp({ server });
  await phone.dispatch(loadEstimate(id));
  await phone.setOnline(false);
  await createConflict(phone, id);
  await phone.setOnline(true);
  await pressButton(/1 change didn’t sync/);
  return phone;
}

async function editSentEstimate({ dispatch, server }, id) {
  await dispatch(updateEstimate({ id, fields: { scopeText: 'Trim' } }));
  server.records.update('estimate', id, { status: 'sent' });
}

async function editDeletedCapture({ dispatch, server }) {
  const [{ id }] = server.records.list('capture');
  await dispatch(updateCapture({ id, fields: { showOnProposal: false } }));
  server.records.remove('capture', id);
}

function failDownloads({ device }) {
  return jest
    .spyOn(device.files, 'download')
    .mockRejectedValue(new Error('connection lost'));
}

function listDraftCaptures({ server: { records } }) {
  const draft = records.list('estimate', { status: 'draft' }).at(-1);
  return draft ? records.list('capture', { estimateId: draft.id }) : [];
}

test('the files that a new draft would omit are listed before it is saved', async () => {
  const phone = await renderConflict(
    [
      PHOTO,
      { ...PHOTO, kind: 'document', createdAt: '2020-01-08T23:04:00.000Z' },
      { kind: 'text', text: 'Pets' },
    ],
    editSentEstimate,
  );
  failDownloads(phone);

  await pressButton('Save as a new draft');

  expect(await screen.findByText('2 files can’t be copied.')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Photo · Jan 7.* Document · Jan 8/),
  ).toBeOnTheScreen();
  expect(phone.server.records.list('estimate')).toHaveLength(1);
});

test('a voice note without its recording is kept as its transcript', async () => {
  const phone = await renderConflict([VOICE_NOTE], editSentEstimate);
  failDownloads(phone);

  await pressButton('Save as a new draft');
  await screen.findByText('Transcript kept as a note, without the audio');
  await pressButton('Save without it');

  await waitFor(() =>
    expect(listDraftCaptures(phone)).toMatchObject([
      { kind: 'text', text: 'Two closets' },
    ]),
  );
});

test('a later attempt copies a file whose download had failed', async () => {
  const phone = await renderConflict([PHOTO], editSentEstimate);
  const download = failDownloads(phone);
  await pressButton('Save as a new draft');
  await pressButton('Not now');
  download.mockRestore();

  await pressButton('Save as a new draft');

  await waitFor(() =>
    expect(listDraftCaptures(phone)).toMatchObject([{ uploadState: 'done' }]),
  );
});

test('the photo of an estimate that was moved to a deleted client is downloaded', async () => {
  const phone = await renderConflict([PHOTO], async (offlinePhone, id) => {
    const { records } = offlinePhone.server;
    const [{ id: clientId }] = records.list('client', { name: 'Tom Becker' });
    await offlinePhone.dispatch(updateEstimate({ id, fields: { clientId } }));
    records.remove('client', clientId);
  });

  await pressButton('Save as a new draft');

  await findButton('Preview PDF');
  await waitFor(() =>
    expect(phone.server.records.list('capture')).toHaveLength(2),
  );
});

test('a deleted photo without its file can only be discarded', async () => {
  const phone = await renderConflict([PHOTO], editDeletedCapture);
  failDownloads(phone);

  await pressButton('Add it back');

  expect(await screen.findByText('1 file can’t be copied.')).toBeOnTheScreen();
  expect(await findButton('Discard change')).toBeOnTheScreen();
});
