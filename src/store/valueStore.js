import { useSyncExternalStore } from 'react';

/**
 * Holds typed input for the few components that show it. State in their common parent would render
 * the whole screen on each keystroke, and a context or Redux would visit every row of a list.
 *
 * @template T
 * @param {T} initialValue
 * @returns {ValueStore<T>}
 */
export function createValueStore(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** @template T @param {ValueStore<T>} valueStore @returns {T} */
export function useStoreValue({ subscribe, getValue }) {
  return useSyncExternalStore(subscribe, getValue);
}

/**
 * @template T
 * @typedef {object} ValueStore
 * @property {() => T} getValue
 * @property {(value: T) => void} setValue
 * @property {(listener: () => void) => () => void} subscribe
 */
