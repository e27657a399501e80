import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

// The picker never rejects: it reports cancellation and failure in its response.
function readResponse({ didCancel, errorCode, errorMessage, assets = [] }) {
  if (errorCode) {
    throw new Error(`image picker failed with ${errorCode}: ${errorMessage}`);
  }
  if (didCancel || assets.length === 0) {
    return null;
  }
  return assets.map(({ uri, type }) => ({ uri, mimeType: type }));
}

/** @type {import('./types').ImagePicker} */
export const imagePicker = {
  async pickImages({ limit }) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
    });
    // Android's picker before version 13 ignores selectionLimit.
    return readResponse(response)?.slice(0, limit) ?? null;
  },

  async takePhoto() {
    return (
      readResponse(await launchCamera({ mediaType: 'photo' }))?.[0] ?? null
    );
  },
};
