import { Images } from 'react-native-nitro-image';

import { toAbsolutePath, toUri } from './filePaths';
import { createSerialQueue } from './serialQueue';

const FORMATS = { 'image/jpeg': 'jpg', 'image/png': 'png' };

// A decoded 50-megapixel photo takes 200 MB, so only one is in memory at a time.
const enqueue = createSerialQueue();

async function resizeImage(
  uri,
  { maxSize, mimeType = 'image/jpeg', quality = 80 },
) {
  const original = await Images.loadFromFileAsync(toAbsolutePath(uri));
  const scale = Math.min(
    1,
    maxSize / Math.max(original.width, original.height),
  );
  const width = Math.max(1, Math.round(original.width * scale));
  const height = Math.max(1, Math.round(original.height * scale));
  // Redrawing is what turns the pixels upright on iOS, so it happens at scale 1 too.
  const resized = await original.resizeAsync(width, height);
  const path = await resized.saveToTemporaryFileAsync(
    FORMATS[mimeType],
    quality,
  );
  original.dispose();
  return { uri: toUri(path), mimeType, width, height };
}

/** @type {import('./types').Images} */
export const images = {
  resize: (uri, options) => enqueue(() => resizeImage(uri, options)),
};
