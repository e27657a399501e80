import { useRef, useState } from 'react';

/**
 * Tracks an async function for a button. `run` never rejects, and ignores calls while one is
 * in progress, so a double tap performs the action once.
 *
 * @param {(...args: any[]) => Promise<void>} action
 * @returns {{run: (...args: any[]) => Promise<void>, isRunning: boolean, error: Error | null, clearError: () => void}}
 */
export function useAsyncAction(action) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  const isLocked = useRef(false);

  async function run(...args) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
