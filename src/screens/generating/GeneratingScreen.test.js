import { screen, waitFor } from '@testing-library/react-native';
import { GENERATED_DRAFT } from '../../../dev/memoryApi/estimateHandlers';
import { renderCapture } from '../../../dev/testKit/renderCapture';
import { findButton, pressButton } from '../../../dev/testKit/userActions';
import { addLineItems } from '../../store/lineItems';

const NOTE = { kind: 'text', text: 'Tile the bathroom' };
const LINE_COUNT = GENERATED_DRAFT.lineItems.length;

/** Taps Generate while a document's upload is held. */
async function generateDuringUpload() {
  const phone = await renderCapture();
  const releaseUpload = phone.server.holdNext('uploadMedia');
  await pressButton('Document');
  await screen.findByText('Uploading');
  await pressButton('Generate estimate');
  await screen.findByText('Uploading captures');
  return { phone, releaseUpload };
}

function addLineByHand({ dispatch, estimate }) {
  const item = {
    description: 'Typed by hand',
    qty: 1,
    unit: 'ea',
    unitPrice: 5,
  };
  return dispatch(addLineItems({ estimateId: estimate.id, items: [item] }));
}

describe('Generate is disabled', () => {
  test.each([
    ['without captures', {}, /Add a note, photo or measurement first/],
    [
      'without an assistant',
      { captures: [NOTE], account: { assistantEnabled: false } },
      /assistant isn’t set up/,
    ],
  ])('%s', async (_, options, expectedReason) => {
    await renderCapture(options);

    expect(await findButton('Generate estimate')).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('offline', async () => {
    const phone = await renderCapture({ captures: [NOTE] });

    await phone.setOnline(false);

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(await findButton('Generate estimate')).toBeDisabled();
  });
});

test('Start blank opens the editor', async () => {
  await renderCapture();

  await pressButton('Start blank');

  expect(await findButton('Preview PDF')).toBeOnTheScreen();
});

test('names the upload that it waits for, then opens the editor', async () => {
  const { releaseUpload } = await generateDuringUpload();
  expect(screen.getByText('Waiting for the document page')).toBeOnTheScreen();

  releaseUpload();

  expect(await findButton(/^Porcelain tile/)).toBeOnTheScreen();
});

test('warns against editing after Back', async () => {
  const { releaseUpload } = await generateDuringUpload();

  await pressButton('Back');

  expect(await screen.findByText(/need to generate again/)).toBeOnTheScreen();
  releaseUpload();
});

test('resumes after a restart that came before the uploads finished', async () => {
  const { phone } = await generateDuringUpload();

  await phone.restartApp();

  await waitFor(() =>
    expect(phone.listRecords('lineItem')).toHaveLength(LINE_COUNT),
  );
});

test('resumes when the connection returns', async () => {
  const { phone, releaseUpload } = await generateDuringUpload();
  await phone.setOnline(false);
  releaseUpload();
  await screen.findByRole('heading', { name: 'Needs a connection' });

  await phone.setOnline(true);

  expect(await findButton(/^Porcelain tile/)).toBeOnTheScreen();
});

test('never replaces a draft that was edited while the uploads ran', async () => {
  const { phone, releaseUpload } = await generateDuringUpload();
  await addLineByHand(phone);

  releaseUpload();

  expect(await screen.findByText(/was edited while/)).toBeOnTheScreen();
  expect(phone.server.getRequestBodies('generateEstimate')).toEqual([]);
});

test('Retry asks before it touches lines that were typed since', async () => {
  const { phone, releaseUpload } = await generateDuringUpload();
  await addLineByHand(phone);
  releaseUpload();

  await pressButton('Retry');
  await pressButton(/^Add/);

  await findButton(/^Porcelain tile/);
  expect(await findButton(/^Typed by hand/)).toBeOnTheScreen();
});

test('Retry after a refusal uses a new id', async () => {
  const { server } = await renderCapture({ captures: [NOTE] });
  server.refuseNext('generateEstimate', 422, 'assistant_output_invalid');
  await pressButton('Generate estimate');

  await pressButton('Retry');

  await findButton(/^Porcelain tile/);
  const [first, second] = server.getRequestBodies('generateEstimate');
  expect(second.generationId).not.toBe(first.generationId);
});

test('Retry after a lost request keeps its id, so that the job cannot run twice', async () => {
  const { server } = await renderCapture({ captures: [NOTE] });
  server.interceptNext('generateEstimate', () => Response.error());
  await pressButton('Generate estimate');

  await pressButton('Retry');

  await findButton(/^Porcelain tile/);
  const [first, second] = server.getRequestBodies('generateEstimate');
  expect(second.generationId).toBe(first.generationId);
});

test('opens the editor when only the response was lost', async () => {
  const { server } = await renderCapture({ captures: [NOTE] });
  server.dropNextResponse('generateEstimate');

  await pressButton('Generate estimate');

  expect(await findButton(/^Porcelain tile/)).toBeOnTheScreen();
});

test('names the voice note that has no transcript', async () => {
  const voiceNote = { kind: 'voice', durationSec: 5, uploadState: 'done' };
  const { server } = await renderCapture({
    captures: [{ ...voiceNote, transcriptStatus: 'unavailable' }],
  });
  server.refuseNext('generateEstimate', 422, 'transcription_failed');
  await pressButton('Generate estimate');

  await pressButton('Open the voice note');

  expect(await screen.findByLabelText('Transcript')).toBeOnTheScreen();
});

test('follows the step of a teammate’s generation', async () => {
  const { server, estimate } = await renderCapture({ captures: [NOTE] });
  server.records.create('generation', {
    estimateId: estimate.id,
    status: 'running',
    step: 'checking',
  });

  await pressButton('Writing your estimate…');

  expect(
    await screen.findByText('Scope and line items drafted'),
  ).toBeOnTheScreen();
});
