import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../store/deviceContext';
import { CodedError } from '../../store/errors';
import { getCaptureUri, getLogoUri } from '../../store/media';

// About 300 dpi at their printed sizes.
const LOGO_OPTIONS = { maxSize: 700, mimeType: 'image/png' };
const PHOTO_OPTIONS = { maxSize: 900, quality: 70 };

/**
 * The proposal's logo and photos as data URIs. Each is resized once while the screen is open.
 *
 * @param {object} proposal From `selectProposal`.
 * @returns {{images: object | null, loadImages: () => Promise<object>, reload: () => void}}
 *   `images` is null until the first load. An image that fails to load is left out and sets
 *   `images.error`. `loadImages` tries those again.
 */
export function useProposalImages({ business: { logoPath }, photoIds }) {
  const dispatch = useDispatch();
  const device = useDevice();
  const [dataUriCache] = useState(() => new Map());
  const [images, setImages] = useState(null);
  const [attempt, setAttempt] = useState(0);

  const loadImages = useCallback(async () => {
    let error;
    async function loadDataUri(key, uriThunk, resizeOptions) {
      try {
        if (!dataUriCache.has(key)) {
          const uri = await dispatch(uriThunk);
          if (!uri) {
            throw new CodedError(
              'upload_pending',
              `image ${key} has no file yet`,
            );
          }
          const file = await device.images.resize(uri, resizeOptions);
          dataUriCache.set(key, await device.files.readDataUri(file));
        }
      } catch (loadError) {
        error = loadError;
      }
      return dataUriCache.get(key) ?? null;
    }

    const logoDataUri =
      logoPath && (await loadDataUri(logoPath, getLogoUri(), LOGO_OPTIONS));
    const photoDataUris = [];
    // One at a time, because each resize holds a decoded photo in memory.
    for (const photoId of photoIds) {
      photoDataUris.push(
        await loadDataUri(photoId, getCaptureUri(photoId), PHOTO_OPTIONS),
      );
    }
    return { logoDataUri, photoDataUris: photoDataUris.filter(Boolean), error };
  }, [dataUriCache, device, dispatch, logoPath, photoIds]);

  useEffect(() => {
    let isCurrent = true;
    loadImages().then(loadedImages => isCurrent && setImages(loadedImages));
    return () => {
      isCurrent = false;
    };
  }, [loadImages, attempt]);

  return { images, loadImages, reload: () => setAttempt(attempt + 1) };
}
