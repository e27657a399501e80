import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createSound } from 'react-native-nitro-sound';

import { createCachePath, toUri } from './filePaths';
import { lifecycle } from './lifecycle';
import { createSerialQueue } from './serialQueue';

// AAC in an MP4 container: under 5 MB for ten minutes.
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44100,
  AudioEncodingBitRate: 64000,
};
const PROGRESS_INTERVAL_SEC = 0.1;
const LIMIT_MARGIN_SEC = 1;
const MIN_DURATION_SEC = 0.5;
const SILENCE_DECIBELS = -50;

// iOS has no interruption event here: a phone call just stops the progress events.
const STALL_TIMEOUT_MS = 2000;

function toLevel(decibels = SILENCE_DECIBELS) {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** @returns {import('./types').Recorder} */
export function createRecorder() {
  const sound = createSound();
  const enqueue = createSerialQueue();
  let session = null;

  async function finishSession() {
    if (!session) {
      return null;
    }
    const { path, durationSec, stallTimer, unsubscribe } = session;
    session = null;
    clearTimeout(stallTimer);
    unsubscribe();
    sound.removeRecordBackListener();
    deactivateKeepAwake();

    if (durationSec < MIN_DURATION_SEC) {
      // Android rejects a stop that comes before any audio was written.
      await sound.stopRecorder().catch(() => {});
      return null;
    }
    await sound.stopRecorder();
    return {
      uri: toUri(path),
      mimeType: 'audio/mp4',
      durationSec: Math.round(durationSec),
    };
  }

  async function startSession({ maxDurationSec, onProgress, onEnd }) {
    await finishSession();
    const current = { path: createCachePath('m4a'), durationSec: 0 };
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    await sound.startRecorder(current.path, AUDIO_SETTINGS, true);
    session = current;
    // Auto-lock would send the app to the background in the middle of a walkthrough.
    activateKeepAwake();

    const endSession = reason =>
      enqueue(async () => {
        if (session === current) {
          onEnd(await finishSession().catch(() => null), reason);
        }
      });

    function restartStallTimer() {
      clearTimeout(current.stallTimer);
      current.stallTimer = setTimeout(
        () => endSession('interruption'),
        STALL_TIMEOUT_MS,
      );
    }

    restartStallTimer();
    current.unsubscribe = lifecycle.subscribe(() => endSession('interruption'));
    sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
      if (session !== current) {
        return;
      }
      restartStallTimer();
      current.durationSec = currentPosition / 1000;
      onProgress({
        durationSec: current.durationSec,
        level: toLevel(currentMetering),
      });
      if (current.durationSec >= maxDurationSec - LIMIT_MARGIN_SEC) {
        endSession('timeLimit');
      }
    });
  }

  return {
    start: options => enqueue(() => startSession(options)),
    stop: () => enqueue(finishSession),
    async cancel() {
      await enqueue(finishSession);
    },
  };
}
