import DocumentScanner, {
  ScanDocumentResponseStatus,
} from 'react-native-document-scanner-plugin';

import { createCachePath, toAbsolutePath, toUri } from './filePaths';
import { replaceFile } from './files';

// On iOS the scanner writes to the documents directory, which the system never purges.
async function moveToCache(uri) {
  const cachePath = createCachePath('jpg');
  await replaceFile(toAbsolutePath(uri), cachePath);
  return { uri: toUri(cachePath), mimeType: 'image/jpeg' };
}

/** @type {import('./types').DocumentScanner} */
export const documentScanner = {
  async scanPages() {
    const { status, scannedImages = [] } = await DocumentScanner.scanDocument();
    if (
      status === ScanDocumentResponseStatus.Cancel ||
      scannedImages.length === 0
    ) {
      return null;
    }
    return Promise.all(scannedImages.map(moveToCache));
  },
};
