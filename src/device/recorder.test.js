import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { createSound } from 'react-native-nitro-sound';

import { createRecorder } from './recorder';

jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/cache' }));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function setUpRecorder() {
  const sound = {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn().mockResolvedValue(),
    stopRecorder: jest.fn().mockResolvedValue(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  };
  createSound.mockReturnValue(sound);
  const options = {
    maxDurationSec: 600,
    onProgress: jest.fn(),
    onEnd: jest.fn(),
  };
  async function reportProgress(currentPosition, currentMetering) {
    sound.addRecordBackListener.mock.lastCall[0]({
      currentPosition,
      currentMetering,
    });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { recorder: createRecorder(), sound, options, reportProgress };
}

const expectRecording = durationSec => ({
  uri: expect.stringMatching(/^file:\/\/\/cache\/.+\.m4a$/),
  mimeType: 'audio/mp4',
  durationSec,
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('stop returns the file and its duration', async () => {
  const { recorder, options, reportProgress } = setUpRecorder();
  await recorder.start(options);
  await reportProgress(4200);

  expect(await recorder.stop()).toEqual(expectRecording(4));
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [0, 1],
])('%d dB is reported as level %d', async (decibels, level) => {
  const { recorder, options, reportProgress } = setUpRecorder();
  await recorder.start(options);

  await reportProgress(1500, decibels);

  expect(options.onProgress).toHaveBeenCalledWith({ durationSec: 1.5, level });
});

test('the recording ends once, just short of the limit', async () => {
  const { recorder, options, reportProgress } = setUpRecorder();
  await recorder.start(options);

  await reportProgress(599000);
  await reportProgress(599100);

  expect(options.onEnd.mock.calls).toEqual([
    [expectRecording(599), 'timeLimit'],
  ]);
});

test('a call that stops the progress events keeps the recording', async () => {
  const { recorder, options, reportProgress } = setUpRecorder();
  await recorder.start(options);
  await reportProgress(8000);

  await jest.advanceTimersByTimeAsync(2000);

  expect(options.onEnd).toHaveBeenCalledWith(
    expectRecording(8),
    'interruption',
  );
});

test('leaving the app keeps the recording', async () => {
  const { recorder, options, reportProgress } = setUpRecorder();
  await recorder.start(options);
  await reportProgress(8000);

  AppState.addEventListener.mock.lastCall[1]('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(options.onEnd).toHaveBeenCalledWith(
    expectRecording(8),
    'interruption',
  );
});

test('a stop before start has resolved releases the microphone and returns null', async () => {
  const { recorder, sound, options } = setUpRecorder();
  sound.stopRecorder.mockRejectedValue(new Error('stop failed.'));
  recorder.start(options);

  expect(await recorder.stop()).toBeNull();
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

test('the screen stays on only while recording', async () => {
  const { recorder, options } = setUpRecorder();
  await recorder.start(options);
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await recorder.cancel();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
