/** @returns {import('../../../src/device/types').Images} */
export function createImages({ readBlob, writeTemporaryFile }) {
  return {
    async resize(uri, { maxSize, mimeType = 'image/jpeg', quality = 80 }) {
      const bitmap = await createImageBitmap(readBlob(uri));
      const scale = Math.min(
        1,
        maxSize / Math.max(bitmap.width, bitmap.height),
      );
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const blob = await canvas.convertToBlob({
        type: mimeType,
        quality: quality / 100,
      });
      return { ...writeTemporaryFile(blob), width, height };
    },
  };
}

function chooseFiles(multiple) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple });
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** @returns {import('../../../src/device/types').ImagePicker} */
export function createImagePicker({ writeTemporaryFile }, takePhoto) {
  return {
    async pickImages({ limit }) {
      const files = await chooseFiles(limit > 1);
      return files.length > 0
        ? files.slice(0, limit).map(writeTemporaryFile)
        : null;
    },
    takePhoto,
  };
}
