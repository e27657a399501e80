// The text being typed into a number field that has no Save button. Blank text means 0.
import { useMemo, useSyncExternalStore } from 'react';

/**
 * @typedef {{rules: object, parseText: Function, formatValue: Function}} NumberFormat
 *
 * @typedef {object} NumberEntry
 * @property {string} text
 * @property {number} fallbackValue Applies while `text` is refused.
 * @property {number} [savedValue]
 */

/**
 * Holds one NumberEntry, or null, for a field and for the totals. State in their common parent
 * would render the whole screen on each keystroke, and a context would search every line item.
 */
export function createEntryStore() {
  const listeners = new Set();
  let entry = null;
  return {
    getEntry: () => entry,
    setEntry(nextEntry) {
      entry = nextEntry;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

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
  const entry = useSyncExternalStore(entryStore.subscribe, entryStore.getEntry);
  return useMemo(
    () => resolveEntry(entry, storedValue, format),
    [entry, format, storedValue],
  );
}
