import { useEffect, useRef, useState } from 'react';
import { LIMITS } from '../../../domain/validation';
import { useDevice } from '../../../store/deviceContext';
import { resampleLevels, toWaveformLevel } from './waveformLevels';

export const MAX_DURATION_SEC = LIMITS.capture.durationSec.maximum;
const METER_BAR_COUNT = 44;
const INITIAL_PROGRESS = {
  durationSec: 0,
  recentLevels: Array(METER_BAR_COUNT).fill(0),
};

/**
 * Runs the microphone. A recording is reported however it ends, unmounting included, unless
 * it is canceled.
 *
 * @param {object} callbacks
 * @param {(recording: {uri: string, durationSec: number, waveform: number[]} | null,
 *   reason: 'stop' | 'timeLimit' | 'interruption') => void} callbacks.onFinish
 *   `recording` is null if no audio was written.
 * @param {(error: Error) => void} callbacks.onError
 */
export function useRecording({ onFinish, onError }) {
  const { recorder } = useDevice();
  const [isRecording, setIsRecording] = useState(false);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  // The levels of the recording in progress, and otherwise null.
  const levels = useRef(null);

  function takeLevels() {
    const recordedLevels = levels.current;
    levels.current = null;
    setIsRecording(false);
    return recordedLevels;
  }

  function reportRecording(recording, recordedLevels, reason) {
    const waveform = resampleLevels(
      recordedLevels ?? [],
      LIMITS.capture.waveform.maxItems,
    );
    onFinish(recording && { ...recording, waveform }, reason);
  }

  function handleProgress({ durationSec, level }) {
    const waveformLevel = toWaveformLevel(level);
    levels.current?.push(waveformLevel);
    setProgress(({ recentLevels }) => ({
      durationSec,
      recentLevels: [...recentLevels.slice(1), waveformLevel],
    }));
  }

  async function startRecording() {
    if (levels.current) {
      return;
    }
    levels.current = [];
    setProgress(INITIAL_PROGRESS);
    setIsRecording(true);
    try {
      await recorder.start({
        maxDurationSec: MAX_DURATION_SEC,
        onProgress: handleProgress,
        onEnd: (recording, reason) =>
          reportRecording(recording, takeLevels(), reason),
      });
    } catch (error) {
      takeLevels();
      onError(error);
    }
  }

  async function stopRecording() {
    const recordedLevels = takeLevels();
    if (recordedLevels) {
      await recorder
        .stop()
        .then(
          recording => reportRecording(recording, recordedLevels, 'stop'),
          onError,
        );
    }
  }

  async function cancelRecording() {
    takeLevels();
    setProgress(INITIAL_PROGRESS);
    await recorder.cancel().catch(onError);
  }

  const stopOnUnmount = useRef(null);
  stopOnUnmount.current = stopRecording;
  useEffect(
    () => () => {
      stopOnUnmount.current();
    },
    [],
  );

  return {
    isRecording,
    ...progress,
    startRecording,
    stopRecording,
    cancelRecording,
  };
}
