// What the user entered before belonging to a business: form values, and the logo's file.
import { CodedError } from '../api/CodedError';
import { createId } from '../sync/createId';

const SETUP_DIRECTORY = 'setup';

/**
 * Moves a PNG out of the system's cache, and resolves its path for the form's draft. Each call
 * gives a new path, because `<Image>` caches by URI.
 *
 * @param {import('../device/types').LocalFile} logo
 */
export const saveSetupLogo =
  ({ uri }) =>
  async (dispatch, getState, { device }) => {
    const path = `${SETUP_DIRECTORY}/${createId()}.png`;
    await device.files.save(uri, path).catch(cause => {
      throw new CodedError('storage_failed', `saving ${path} failed`, {
        cause,
      });
    });
    return path;
  };

/** @returns {import('../device/types').LocalFile | null} The file at a `path` from `saveSetupLogo`. */
export function getSetupLogo(files, path) {
  return path ? { uri: files.getUri(path), mimeType: 'image/png' } : null;
}

export const clearSetupDrafts =
  () =>
  async (dispatch, getState, { device, setupDrafts }) => {
    await setupDrafts.clear();
    // No draft refers to the files now, and a failed removal is repeated at the next sign-out.
    await device.files.remove(SETUP_DIRECTORY).catch(() => {});
  };
