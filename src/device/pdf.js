import { CachesDirectoryPath } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';

import { toUri } from './filePaths';
import { replaceFile } from './files';
import { createSerialQueue } from './serialQueue';

const MARGIN_POINTS = 36;
// A file name holds 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 60;

// The library has one web view and one pending promise.
const enqueue = createSerialQueue();

function toSafeName(fileName) {
  const characters = [...fileName.replace(/[\s/\\:*?"<>|#%]+/g, ' ')];
  return characters.slice(0, MAX_NAME_LENGTH).join('').trim();
}

async function renderPdf({ html, fileName }) {
  // These options are for iOS. Android takes the margins from the document's @page rule.
  const { filePath } = await generatePDF({
    html,
    padding: MARGIN_POINTS,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  // Android appends random digits to the library's `fileName`, and shares only from the cache.
  const path = `${CachesDirectoryPath}/${toSafeName(fileName)}.pdf`;
  await replaceFile(filePath, path);
  return { uri: toUri(path), mimeType: 'application/pdf' };
}

/** @type {import('./types').Pdf} */
export const pdf = {
  render: options => enqueue(() => renderPdf(options)),
};
