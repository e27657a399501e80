import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { TextField } from '../../components/TextField';
import { updateEstimate } from '../../store/estimates';
import { showErrorToast } from '../forms/showErrorToast';
import { parseEntryText, useNumberEntry } from './numberEntry';
import { useDeferredSave } from './useDeferredSave';

/**
 * Edits a number of the estimate without a Save button. Other props go to the TextField.
 *
 * @param {{estimateId: string, adjustment: import('./useAdjustments').Adjustment}} props
 */
export function AdjustmentField({ estimateId, adjustment, ...fieldProps }) {
  const dispatch = useDispatch();
  const { field, entryStore, storedValue, format } = adjustment;
  const { entry, text, error, unsavedValue } = useNumberEntry(adjustment);
  const [isFocused, setIsFocused] = useState(false);
  const valueAtFocus = useRef(storedValue);

  async function saveValue(value) {
    const fields = { [field]: value };
    try {
      await dispatch(updateEstimate({ id: estimateId, fields }));
      if (entryStore.getValue() === entry) {
        entryStore.setValue({ ...entry, savedValue: value });
      }
    } catch (saveError) {
      showErrorToast(saveError);
    }
  }
  useDeferredSave(unsavedValue, saveValue, isFocused);

  const isFinished = entry && !isFocused && !error && unsavedValue === null;
  useEffect(() => {
    if (isFinished) {
      entryStore.setValue(null);
    }
  }, [entryStore, isFinished]);

  // Refused text such as "200" must not leave its valid prefix "20" saved.
  function changeText(nextText) {
    const { value = valueAtFocus.current } = parseEntryText(nextText, format);
    entryStore.setValue({ text: nextText, fallbackValue: value });
  }

  function startTyping() {
    valueAtFocus.current = storedValue;
    setIsFocused(true);
  }

  return (
    <TextField
      inputMode="decimal"
      enterKeyHint="done"
      value={text}
      error={error}
      onChangeText={changeText}
      onFocus={startTyping}
      onBlur={() => setIsFocused(false)}
      {...fieldProps}
    />
  );
}
