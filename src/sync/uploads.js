import { CodedError, isRejection } from '../api/CodedError';
import { failChange, isUpload } from './changes';

/** The queued uploads whose capture the server already has. */
export function listReadyUploads(view) {
  const isUncreated = id =>
    view
      .getChanges(id)
      .some(
        ({ operation, state }) => operation === 'create' && state !== 'applied',
      );
  return view.changes.filter(
    change =>
      isUpload(change) && change.state === 'queued' && !isUncreated(change.id),
  );
}

function replaceUpload(replica, upload, nextUpload) {
  return replica.commit(({ changes }) => ({
    changes: changes.map(change =>
      change.changeId === upload.changeId ? nextUpload : change,
    ),
  }));
}

async function uploadFile(replica, api, upload) {
  const { path, mimeType } = upload.fields;
  if (!(await replica.files.exists(path))) {
    const error = new CodedError('file_missing', `${path} does not exist`);
    return replaceUpload(replica, upload, failChange(upload, error));
  }
  try {
    const uri = replica.files.getUri(path);
    await api.uploadMedia(upload.id, { uri, mimeType });
  } catch (error) {
    const failedUpload = failChange(upload, error);
    if (isRejection(error)) {
      return replaceUpload(replica, upload, failedUpload);
    }
    // The error shows the capture as failed until the next attempt.
    await replaceUpload(replica, upload, { ...failedUpload, state: 'queued' });
    throw error;
  }
  return replaceUpload(replica, upload, {
    ...upload,
    state: 'applied',
    error: undefined,
  });
}

/**
 * Attempts each ready upload once, one at a time. One file's failure does not hold up the others;
 * the first failure that may pass is thrown at the end.
 *
 * @param {import('./Replica').Replica} replica
 * @param {import('../api/createApi').Api} api
 * @param {() => boolean} canContinue
 */
export async function uploadFiles(replica, api, canContinue) {
  const errors = [];
  for (const upload of listReadyUploads(replica.view)) {
    if (canContinue() && replica.view.changes.includes(upload)) {
      await replica
        .trackRequest([upload], () => uploadFile(replica, api, upload))
        .catch(error => errors.push(error));
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
