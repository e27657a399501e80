import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../../components/Toast';
import { useDevice } from '../../../store/deviceContext';
import { describeError } from '../../../store/errors';
import { getCaptureUri } from '../../../store/media';

/**
 * Plays a voice note, downloading it first if needed. Leaving the screen stops it.
 *
 * @param {string} captureId
 * @returns {{status: 'stopped' | 'loading' | 'playing' | 'paused', positionSec: number, togglePlayback: () => Promise<void>}}
 */
export function usePlayback(captureId) {
  const dispatch = useDispatch();
  const { player } = useDevice();
  const [status, setStatus] = useState('stopped');
  const [positionSec, setPositionSec] = useState(0);
  const isFocused = useRef(false);
  const ownsPlayer = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
        if (ownsPlayer.current) {
          player.stop();
        }
      };
    }, [player]),
  );

  function resetPlayback() {
    ownsPlayer.current = false;
    setStatus('stopped');
    setPositionSec(0);
  }

  async function startPlayback() {
    setStatus('loading');
    const uri = await dispatch(getCaptureUri(captureId));
    if (!isFocused.current) {
      resetPlayback();
      return;
    }
    ownsPlayer.current = true;
    setStatus('playing');
    await player.play(uri, {
      onProgress: setPositionSec,
      onEnd: resetPlayback,
    });
  }

  async function togglePlayback() {
    try {
      if (status === 'playing') {
        setStatus('paused');
        await player.pause();
      } else if (status === 'paused') {
        setStatus('playing');
        await player.resume();
      } else {
        await startPlayback();
      }
    } catch (error) {
      resetPlayback();
      showToast({
        tone: 'danger',
        message: `Couldn’t play this note. ${describeError(error)}`,
      });
    }
  }

  return { status, positionSec, togglePlayback };
}
