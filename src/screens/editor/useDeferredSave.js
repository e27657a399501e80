import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../../store/syncStatus';

const TYPING_PAUSE_MS = 500;

/**
 * Calls `saveValue(unsavedValue)` when typing pauses, and at once when the user leaves the field,
 * the screen or the app. So a number costs one commit and one push, and teammates see no prefix of it.
 *
 * @param {number | null} unsavedValue Null while there is nothing to save.
 * @param {(value: number) => void} saveValue
 * @param {boolean} isFieldFocused
 */
export function useDeferredSave(unsavedValue, saveValue, isFieldFocused) {
  const isScreenFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isTyping = isFieldFocused && isScreenFocused && isForeground;
  const flushValue = useEffectEvent(() => {
    if (unsavedValue !== null) {
      saveValue(unsavedValue);
    }
  });

  useEffect(() => {
    if (!isTyping) {
      flushValue();
      return undefined;
    }
    const timer = setTimeout(() => flushValue(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isTyping, unsavedValue]);

  useEffect(() => () => flushValue(), []);
}
