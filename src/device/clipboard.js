import Clipboard from '@react-native-clipboard/clipboard';

/** @type {import('./types').Clipboard} */
export const clipboard = {
  copyText: async text => Clipboard.setString(text),
};
