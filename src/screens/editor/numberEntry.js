// The text being typed into a number field that has no Save button. Blank text means 0.
import { useMemo } from 'react';
import { useStoreValue } from '../../store/valueStore';

/**
 * @typedef {{rules: object, parseText: Function, formatValue: Function}} NumberFormat
 *
 * @typedef {object} NumberEntry
 * @property {string} text
 * @property {number} fallbackValue Applies while `text` is refused.
 * @property {number} [savedValue]
 */

/** @param {string} text @param {NumberFormat} format @returns {{value?: number, error?: string}} */
export function parseEntryText(text, { rules, parseText }) {
  const validation = rules.validate(text.trim() || '0');
  return validation === true
    ? { value: parseText(text).value ?? 0 }
    : { error: validation };
}

function resolveEntry(entry, storedValue, format) {
  const text =
    entry?.text ?? (storedValue ? format.formatValue(storedValue) : '');
  // Refused text also becomes valid without a keystroke, when the line items change.
  const { value, error } = parseEntryText(text, format);
  const typedValue = entry && (error ? entry.fallbackValue : value);
  const unsavedValue = typedValue === entry?.savedValue ? null : typedValue;
  return {
    entry,
    text,
    error,
    unsavedValue,
    value: unsavedValue ?? storedValue,
  };
}

/**
 * @param {import('./useAdjustments').Adjustment} adjustment
 * @returns {{entry: NumberEntry | null, text: string, error?: string, unsavedValue: number | null, value: number}}
 *   `value` includes typing that is not saved yet.
 */
export function useNumberEntry({ entryStore, storedValue, format }) {
  const entry = useStoreValue(entryStore);
  return useMemo(
    () => resolveEntry(entry, storedValue, format),
    [entry, format, storedValue],
  );
}
