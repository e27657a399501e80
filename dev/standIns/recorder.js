const PROGRESS_INTERVAL_MS = 100;
const LIMIT_MARGIN_SEC = 1;

/**
 * @param {() => Promise<{getLevel: () => number, finish: () => Promise<object>}>} startCapture
 *   Starts an audio source, whose `finish` returns the LocalFile.
 * @returns {import('../../src/device/types').Recorder}
 */
export function createRecorder(simulator, startCapture) {
  let finishActive = null;

  async function stop() {
    const finish = finishActive;
    finishActive = null;
    return finish ? finish() : null;
  }

  async function start({ maxDurationSec, onProgress, onEnd }) {
    const capturePromise = startCapture();
    const startTime = Date.now();
    const limitSec = maxDurationSec - LIMIT_MARGIN_SEC;
    const getDurationSec = () =>
      Math.min((Date.now() - startTime) / 1000, limitSec);
    const endRecording = async reason => onEnd(await stop(), reason);

    const subscriptions = [
      simulator.interruptions.subscribe(() => endRecording('interruption')),
      simulator.subscribeToField('isForeground', () =>
        endRecording('interruption'),
      ),
    ];
    let capture;
    const timer = setInterval(() => {
      const durationSec = getDurationSec();
      onProgress({ durationSec, level: capture?.getLevel() ?? 0 });
      if (durationSec === limitSec) {
        endRecording('timeLimit');
      }
    }, PROGRESS_INTERVAL_MS);

    function stopListening() {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    }

    finishActive = async () => {
      stopListening();
      const durationSec = Math.max(1, Math.round(getDurationSec()));
      const { finish } = await capturePromise;
      return { ...(await finish()), durationSec };
    };

    try {
      capture = await capturePromise;
    } catch (error) {
      finishActive = null;
      stopListening();
      throw error;
    }
  }

  async function cancel() {
    await stop();
  }

  return { start, stop, cancel };
}
