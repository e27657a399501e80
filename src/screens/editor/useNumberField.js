import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { updateEstimate } from '../../store/estimates';
import { showErrorToast } from '../forms/showErrorToast';
import { useDeferredSave } from './useDeferredSave';

/**
 * Edits `estimate[field]` without a Save button. Blank text means 0.
 *
 * @param {object} estimate
 * @param {string} field
 * @param {{rules: object, parseText: Function, formatValue: Function}} format
 * @returns {{value: number, inputProps: object}} `value` includes typing that is not saved yet.
 *   `inputProps` are for a TextField.
 */
export function useNumberField(
  estimate,
  field,
  { rules, parseText, formatValue },
) {
  const dispatch = useDispatch();
  const storedValue = estimate[field];
  // `{text, fallbackValue, savedValue}`; `fallbackValue` applies while `text` is refused.
  const [entry, setEntry] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const valueAtFocus = useRef(storedValue);

  function getError(text) {
    const validation = rules.validate(text.trim() || '0');
    return validation === true ? undefined : validation;
  }

  const parseValue = text => parseText(text).value ?? 0;

  async function saveValue(value) {
    const fields = { [field]: value };
    try {
      await dispatch(updateEstimate({ id: estimate.id, fields }));
      setEntry(current =>
        current === entry ? { ...entry, savedValue: value } : current,
      );
    } catch (saveError) {
      showErrorToast(saveError);
    }
  }

  const text = entry?.text ?? (storedValue ? formatValue(storedValue) : '');
  // Refused text also becomes valid without a keystroke, when the line items change.
  const error = getError(text);
  const typedValue = entry && (error ? entry.fallbackValue : parseValue(text));
  const unsavedValue = typedValue === entry?.savedValue ? null : typedValue;
  useDeferredSave(unsavedValue, saveValue, isFocused);

  if (entry && !isFocused && !error && unsavedValue === null) {
    setEntry(null);
  }

  // Refused text such as "200" must not leave its valid prefix "20" saved.
  function onChangeText(nextText) {
    setEntry({
      text: nextText,
      fallbackValue: getError(nextText)
        ? valueAtFocus.current
        : parseValue(nextText),
    });
  }

  function onFocus() {
    valueAtFocus.current = storedValue;
    setIsFocused(true);
  }

  const onBlur = () => setIsFocused(false);

  return {
    value: unsavedValue ?? storedValue,
    inputProps: { value: text, error, onChangeText, onFocus, onBlur },
  };
}
