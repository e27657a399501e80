import { CodedError } from '../api/CodedError';
import { isFailed, isUpload } from '../sync/changes';
import { runInWorkspace } from './thunkHelpers';

function listUnsyncedChanges(view, estimateId) {
  const clientId = view.getLocalVersion('estimate', estimateId)?.clientId;
  return [
    ...view.getChanges(estimateId, 'estimateId'),
    ...view.getChanges(clientId),
    ...view.getChanges(view.businessId),
  ].filter(({ state }) => state !== 'applied');
}

/**
 * Pushes, uploads and pulls, and resolves the cursor at which the phone and the server agree on the
 * estimate, its client and the business. Rejects with `changes_not_synced` or `upload_pending`.
 */
export const synchronizeEstimate = estimateId =>
  runInWorkspace(async ({ replica, engine }) => {
    await replica.loadEstimate(estimateId);
    await engine.synchronize();
    const { changes } = replica.view;
    if (changes.some(change => change.estimateId === estimateId)) {
      // The check below reports a failed upload of this estimate; another's is no obstacle.
      if (listUnsyncedChanges(replica.view, estimateId).some(isUpload)) {
        await Promise.allSettled([engine.upload()]);
      }
      await engine.synchronize();
    }
    const unsyncedChanges = listUnsyncedChanges(replica.view, estimateId);
    if (unsyncedChanges.length > 0) {
      const isUploading = unsyncedChanges.every(
        change => isUpload(change) && !isFailed(change),
      );
      throw new CodedError(
        isUploading ? 'upload_pending' : 'changes_not_synced',
        `estimate ${estimateId} has ${unsyncedChanges.length} unsynced changes`,
      );
    }
    return replica.checkpoint.cursor;
  });

/**
 * Runs `synchronizeEstimate` if the estimate's client has unsynced changes. The server mails the
 * address that it has, which must be the one that the user sees.
 */
export const synchronizeRecipient = estimateId => async dispatch => {
  const hasUnsyncedChanges = await dispatch(
    runInWorkspace(({ replica: { view } }) => {
      const clientId = view.getLocalVersion('estimate', estimateId)?.clientId;
      return view.getChanges(clientId).length > 0;
    }),
  );
  if (hasUnsyncedChanges) {
    await dispatch(synchronizeEstimate(estimateId));
  }
};
