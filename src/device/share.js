import Share from 'react-native-share';

async function openSheet(content) {
  await Share.open({ ...content, failOnCancel: false });
}

/** @type {import('./types').Share} */
export const share = {
  shareText: message => openSheet({ message }),
  shareFile: ({ uri, mimeType }) => openSheet({ url: uri, type: mimeType }),
};
