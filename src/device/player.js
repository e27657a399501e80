import { createSound } from 'react-native-nitro-sound';

import { toAbsolutePath } from './filePaths';
import { createSerialQueue } from './serialQueue';

const PROGRESS_INTERVAL_SEC = 0.1;

/** @returns {import('./types').Player} */
export function createPlayer() {
  const sound = createSound();
  const enqueue = createSerialQueue();
  let playback = null;

  async function endPlayback() {
    if (playback) {
      const { onEnd } = playback;
      playback = null;
      await sound.stopPlayer();
      onEnd();
    }
  }

  async function startPlayback(uri, options) {
    await endPlayback();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    sound.addPlayBackListener(({ currentPosition }) =>
      playback?.onProgress(currentPosition / 1000),
    );
    sound.addPlaybackEndListener(() => enqueue(endPlayback));
    await sound.startPlayer(toAbsolutePath(uri));
    playback = options;
  }

  return {
    play: (uri, options) => enqueue(() => startPlayback(uri, options)),
    pause: () => enqueue(() => playback && sound.pausePlayer()),
    resume: () => enqueue(() => playback && sound.resumePlayer()),
    stop: () => enqueue(endPlayback),
  };
}
