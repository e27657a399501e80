import { showActivityNotices } from './activityNotices';
import { createBrowserDevice } from './device/createBrowserDevice';

// A phone has its fonts before the first frame; text measured without them would be wrong.
function loadFonts() {
  return Promise.all([...document.fonts].map(font => font.load()));
}

/**
 * Creates the simulated phone and launches the app on it. The dev panel and the end-to-end
 * tests operate it through `window.phone`. With `?closed`, the app is not launched.
 */
export async function startPhone() {
  const { device, controls } = await createBrowserDevice();
  showActivityNotices(controls);
  window.phone = { device, controls };
  window.parent.dispatchEvent(
    new CustomEvent('phonestart', { detail: controls }),
  );

  if (!new URLSearchParams(window.location.search).has('closed')) {
    const [{ mountApp }] = await Promise.all([
      import('./mountApp'),
      loadFonts(),
    ]);
    mountApp(device, controls);
  }
}
