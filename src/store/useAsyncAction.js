import { useCallback, useRef, useState } from 'react';

/**
 * Tracks an action that the user starts. `run` never rejects, and ignores a call made while
 * the previous one is pending, so a double tap acts once.
 *
 * @param {(...args: any[]) => Promise<void>} action
 * @returns {{run: (...args: any[]) => Promise<void>, isPending: boolean, error: Error | null, clearError: () => void}}
 */
export function useAsyncAction(action) {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  const clearError = useCallback(() => setError(null), []);

  async function run(...args) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError };
}
