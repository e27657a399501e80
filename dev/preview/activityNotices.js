const NOTICE_DURATION_MS = 4000;

const DESCRIPTIONS = {
  callPhone: ({ phone }) => `Calls ${phone}`,
  composeSms: ({ phone, body = '' }) => `Opens a text to ${phone}. ${body}`,
  composeEmail: ({ email, body = '' }) =>
    `Opens an e-mail to ${email}. ${body}`,
  openMap: ({ address }) => `Opens the map at ${address}`,
  openBrowser: ({ url }) => `Opens ${url}`,
  openSettings: () => 'Opens the system settings',
  shareText: ({ message }) => `Shares: ${message}`,
  shareFile: ({ fileName }) => `Shares ${fileName}`,
};

/** Describes a request that leaves the app, or returns undefined for any other activity. */
export function describeActivity(entry) {
  return DESCRIPTIONS[entry.type]?.(entry);
}

function showNotice(text) {
  const notice = document.createElement('div');
  notice.className = 'activity-notice';
  notice.ariaHidden = 'true';
  // CSS draws the text, so a test's text locator cannot match it.
  notice.dataset.text = `Simulated phone · ${text}`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}

/** Shows a notice where a phone would open another app. */
export function showActivityNotices(controls) {
  let shownCount = controls.getState().activity.length;
  controls.subscribe(({ activity }) => {
    activity
      .slice(shownCount)
      .map(describeActivity)
      .filter(Boolean)
      .forEach(showNotice);
    shownCount = activity.length;
  });
}
