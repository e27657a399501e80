export const CLOSE_ANIMATION_MS = 200;

// iOS refuses to present a modal, a picker or a share sheet while another modal is being dismissed.
const DISMISSAL_MS = CLOSE_ANIMATION_MS + 100;

let dismissalEndTime = 0;

/** Records that a sheet has started to close. */
export function markSheetClosing() {
  dismissalEndTime = Date.now() + DISMISSAL_MS;
}

/**
 * Calls `callback` once no sheet is closing: synchronously if none is.
 * @param {() => void} callback
 * @returns {() => void} cancels the call
 */
export function runAfterSheetCloses(callback) {
  const delayMs = Math.min(dismissalEndTime - Date.now(), DISMISSAL_MS);
  if (delayMs <= 0) {
    callback();
    return () => {};
  }
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
