const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Exponential backoff. The jitter keeps phones from returning together after an outage.
 *
 * @param {number} failureCount Consecutive failures, from 1.
 * @param {number} [jitter] From 0 to 1.
 * @returns {number} From half of the full delay to all of it, in milliseconds.
 */
export function getBackoffDelay(failureCount, jitter = Math.random()) {
  const fullDelay = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return (fullDelay * (1 + jitter)) / 2;
}
