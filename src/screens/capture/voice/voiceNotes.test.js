import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderCapture } from '../../../../dev/testKit/renderCapture';
import {
  findButton,
  pressButton,
  typeInto,
} from '../../../../dev/testKit/userActions';

const VOICE_NOTE = {
  kind: 'voice',
  durationSec: 84,
  uploadState: 'done',
  transcriptStatus: 'pending',
};

async function startRecording() {
  const phone = await renderCapture();
  await pressButton('Voice');
  await pressButton('Record hands-free');
  await screen.findByText('Recording');
  return phone;
}

function waitForUploadedNote(phone) {
  return waitFor(() =>
    expect(phone.listRecords('capture')).toMatchObject([
      { kind: 'voice', uploadState: 'done' },
    ]),
  );
}

describe('recording', () => {
  test('saves the note with its waveform', async () => {
    const phone = await startRecording();
    await screen.findByText('0:01');

    await pressButton('Stop and save');

    await waitForUploadedNote(phone);
    expect(phone.listRecords('capture')[0].waveform).toEqual(
      Array(64).fill(50),
    );
  });

  test('starts hands-free from a screen reader', async () => {
    await renderCapture();
    await pressButton('Voice');

    fireEvent(await findButton('Hold to record'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(await findButton('Stop and save')).toBeOnTheScreen();
  });

  test('keeps the note when a call interrupts it', async () => {
    const phone = await startRecording();

    phone.controls.interruptRecording();

    expect(await screen.findByText(/was interrupted/)).toBeOnTheScreen();
    await waitForUploadedNote(phone);
  });

  test('keeps the note when the user goes back', async () => {
    const phone = await startRecording();

    await pressButton('Back');

    await waitForUploadedNote(phone);
  });

  test('saves and explains at the time limit', async () => {
    const phone = await startRecording();
    const getTime = Date.now;

    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getTime() + 600_000);
    const message = await screen
      .findByText(/10-minute limit/)
      .finally(() => clock.mockRestore());

    expect(message).toBeOnTheScreen();
    await waitForUploadedNote(phone);
  });

  test('saves nothing after Discard', async () => {
    const { device } = await startRecording();
    jest.spyOn(device.files, 'save');

    await pressButton('Discard');
    await pressButton('Discard recording');

    expect(await screen.findByText('Ready')).toBeOnTheScreen();
    expect(device.files.save).not.toHaveBeenCalled();
  });

  test('offers Retry when the note cannot be stored', async () => {
    const phone = await startRecording();
    jest
      .spyOn(phone.device.files, 'save')
      .mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Stop and save');

    await pressButton('Retry');

    await waitForUploadedNote(phone);
  });

  test('explains a microphone that does not start', async () => {
    const { device } = await renderCapture();
    jest
      .spyOn(device.recorder, 'start')
      .mockRejectedValue(new Error('audio session busy'));
    await pressButton('Voice');

    await pressButton('Record hands-free');

    expect(
      await screen.findByText(/microphone isn’t available/),
    ).toBeOnTheScreen();
  });
});

test('stops playback when another screen opens', async () => {
  await startRecording();
  await pressButton('Stop and save');
  await pressButton(/^Play voice note/);
  await findButton(/^Pause voice note/);

  await pressButton('Note');
  await screen.findByRole('heading', { name: 'New note' });
  await pressButton('Back');

  expect(await findButton(/^Play voice note/)).toBeOnTheScreen();
});

describe('the transcript', () => {
  test('can be corrected', async () => {
    const phone = await renderCapture({
      captures: [
        {
          ...VOICE_NOTE,
          transcript: 'Pull the old tire',
          transcriptStatus: 'done',
        },
      ],
    });

    await pressButton(/old tire/);
    await typeInto('Transcript', 'Tile');
    await pressButton('Save transcript');

    await waitFor(() =>
      expect(phone.listRecords('capture')).toMatchObject([
        { transcript: 'Tile' },
      ]),
    );
  });

  test('does not replace what the user has typed when it arrives', async () => {
    const phone = await renderCapture({ captures: [VOICE_NOTE] });
    await pressButton('Transcribing…');
    await typeInto('Transcript', 'Mine');

    const [{ id }] = phone.listRecords('capture');
    phone.server.records.update('capture', id, {
      transcript: 'Heard',
      transcriptStatus: 'done',
    });

    await waitFor(() => expect(screen.queryByText('Transcribing…')).toBeNull());
    expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('Mine');
  });
});
