import { addCapture } from '../../../store/captures';

// The longer side, in pixels. Small print on a page needs more than a photo of a room.
const MAX_SIZES = { photo: 2048, document: 2560 };

/**
 * A thunk that resizes a full-size image and adds it to an estimate.
 *
 * @param {import('../../../device/types').Images} images
 * @param {{estimateId: string, kind: 'photo' | 'document', uri: string}} image
 */
export function addImage(images, { estimateId, kind, uri }) {
  return async dispatch => {
    const file = await images.resize(uri, { maxSize: MAX_SIZES[kind] });
    await dispatch(
      addCapture({ estimateId, fields: { kind }, fileUri: file.uri }),
    );
  };
}
