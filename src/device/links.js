import { Linking, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';

// A comma makes the dialer pause, then dial the extension.
function toDialString(phone) {
  return phone.replace(/(ext|x|#)[.\s]*(?=\d)/i, ',').replace(/[^\d+,]/g, '');
}

// URLSearchParams writes a space as `+`, which mail and message apps show literally.
function formatQuery(separator, params) {
  const pairs = Object.entries(params)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? separator + pairs.join('&') : '';
}

async function openUrl(url) {
  await Linking.openURL(url);
}

/** @type {import('./types').Links} */
export const links = {
  callPhone: phone => openUrl(`tel:${toDialString(phone)}`),

  composeSms({ phone, body }) {
    const [number] = toDialString(phone).split(',');
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${number}${formatQuery(separator, { body })}`);
  },

  composeEmail({ email, subject, body }) {
    const recipient = email.split('@').map(encodeURIComponent).join('@');
    return openUrl(`mailto:${recipient}${formatQuery('?', { subject, body })}`);
  },

  openMap(address) {
    const baseUrl =
      Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
    return openUrl(baseUrl + formatQuery('?', { q: address }));
  },

  openBrowser: openUrl,
  openSettings: () => openSettings(),
};
