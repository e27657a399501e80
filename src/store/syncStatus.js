import {
  discardFailure,
  dismissOverwrites,
  downloadFailureFiles,
  restoreOverwrite,
  retryFailure,
  saveFailureAsNew,
} from '../sync/recovery';
import { restoreSession } from './sessionLifecycle';
import { runInWorkspace } from './thunkHelpers';

export const selectIsOnline = state => state.sync.isOnline;

export const selectIsForeground = state => state.sync.isForeground;

/** Clients, estimates, payment requests and price items load after Home is shown. */
export const selectAreListsLoaded = state => state.sync.areListsLoaded;

/** From 0 to 1. */
export const selectFirstSyncProgress = state => state.sync.progress;

/** Why the last push or pull failed, or null. */
export const selectSyncErrorCode = state => state.sync.errorCode;

/** The number of records with changes that the server has yet to receive. */
export const selectWaitingChangeCount = state => state.sync.waitingCount;

/** @returns {import('../sync/failures').Failure[]} */
export const selectFailures = state => state.sync.failures;

/** @returns {(import('../sync/pushResults').Overwrite & {record: object, estimate?: object})[]} */
export const selectOverwrites = state => state.sync.overwrites;

/** The number of changes that signing out would discard. */
export const selectUnsentChangeCount = state =>
  selectWaitingChangeCount(state) + selectFailures(state).length;

export const selectHasUnsyncedChanges = (state, estimateId) =>
  state.sync.unsyncedEstimateIds.includes(estimateId);

/** Pushes and pulls now, without waiting for the next retry. */
export const synchronize = () =>
  runInWorkspace(async ({ engine }) => {
    await engine.synchronize();
    engine.upload();
  });

/** As `synchronize`, after opening the database again if that is what failed. */
export const retryFirstSync = () => async (dispatch, getState, services) => {
  if (!services.workspace) {
    await dispatch(restoreSession());
  }
  await dispatch(synchronize());
};

export const retryFailedChanges = failureId =>
  runInWorkspace(({ replica }) => retryFailure(replica, failureId));

export const discardFailedChanges = failureId =>
  runInWorkspace(({ replica }) => discardFailure(replica, failureId));

/** Resolves the captures whose file `saveFailedChangesAsNew` would omit. */
export const downloadFailedChangeFiles = failureId =>
  runInWorkspace(({ replica, mediaFiles }) =>
    downloadFailureFiles(replica, mediaFiles, failureId),
  );

/** Resolves the id of the new draft or record. */
export const saveFailedChangesAsNew = failureId =>
  runInWorkspace(({ replica, mediaFiles }) =>
    saveFailureAsNew(replica, mediaFiles, failureId),
  );

export const restoreOverwrittenValue = sequence =>
  runInWorkspace(({ replica }) => restoreOverwrite(replica, sequence));

/** @param {number[]} sequences */
export const keepOwnValues = sequences =>
  runInWorkspace(({ replica }) => dismissOverwrites(replica, sequences));
