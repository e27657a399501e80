import { CodedError } from '../api/CodedError';
import { openDatabase } from '../database/openDatabase';
import { readProperty, writeProperty } from '../database/properties';
import { MediaFiles } from '../sync/MediaFiles';
import { Replica } from '../sync/Replica';
import { RetryingTask } from '../sync/RetryingTask';
import { SyncEngine } from '../sync/SyncEngine';
import { FormDrafts } from './FormDrafts';
import { selectCurrentHomeSummary } from './home';
import { replicaChanged, workspaceClosed } from './slices/actions';
import { syncStatusChanged } from './slices/sync';

/**
 * Everything that is open for one user in one business.
 *
 * @typedef {object} Workspace
 * @property {import('../device/types').Database} database
 * @property {Replica} replica
 * @property {SyncEngine} engine
 * @property {MediaFiles} mediaFiles
 * @property {FormDrafts} formDrafts
 * @property {RetryingTask} listTask Loads the lists, once.
 * @property {RetryingTask} summaryTask Caches Home's summary for the next cold start.
 */

/** Lets Home render before the lists begin to load. */
const LIST_DELAY_MS = 50;
const SUMMARY_DELAY_MS = 1000;

const getStorageName = ({ userId, businessId }) => `${userId}_${businessId}`;
const getDatabaseName = account => `${getStorageName(account)}.db`;
const getMediaDirectory = account => `media/${getStorageName(account)}`;

function createSummaryTask(database, getState) {
  let savedSummary;
  return new RetryingTask(async () => {
    const summary = selectCurrentHomeSummary(getState());
    if (getState().sync.areListsLoaded && summary !== savedSummary) {
      await writeProperty(database, 'homeSummary', summary);
      savedSummary = summary;
    }
  });
}

async function createWorkspace(database, options, dispatch, getState) {
  const { account, api, files, verifyMembership } = options;
  const summaryTask = createSummaryTask(database, getState);
  const replica = new Replica({
    database,
    files,
    businessId: account.businessId,
    onReport: report => {
      dispatch(replicaChanged(report));
      if (!getState().sync.areListsLoaded) {
        // Computes the summary as each page arrives, rather than all of it after the last.
        selectCurrentHomeSummary(getState());
      }
      summaryTask.schedule(SUMMARY_DELAY_MS);
      engine.scheduleWork();
    },
  });
  const engine = new SyncEngine({
    replica,
    api,
    verifyMembership,
    onStatus: status => dispatch(syncStatusChanged(status)),
  });
  const directory = getMediaDirectory(account);
  const mediaFiles = new MediaFiles({ files, api, directory });
  const listTask = new RetryingTask(async () => {
    if (!getState().sync.areListsLoaded) {
      await replica.loadLists();
      dispatch(syncStatusChanged({ areListsLoaded: true }));
      summaryTask.schedule(SUMMARY_DELAY_MS);
    }
  });

  const [drafts = {}, cachedHomeSummary = null] = await Promise.all([
    readProperty(database, 'formDrafts'),
    readProperty(database, 'homeSummary'),
  ]);
  await replica.open();
  // A purge that fails is repeated at the next start.
  await mediaFiles.purgeDeletedRecords(replica).catch(() => {});
  const { cursor, isFirstSyncDone } = replica.checkpoint;
  dispatch(
    syncStatusChanged({
      isFirstSyncDone,
      cachedHomeSummary,
      areListsLoaded: cursor === 0,
    }),
  );
  const formDrafts = new FormDrafts(drafts, value =>
    writeProperty(database, 'formDrafts', value),
  );
  return {
    database,
    replica,
    engine,
    mediaFiles,
    formDrafts,
    listTask,
    summaryTask,
  };
}

/** Opens the copy of the account's business and starts syncing it. */
export const openWorkspace =
  (account, verifyMembership) => async (dispatch, getState, services) => {
    const { device, api } = services;
    const database = await openDatabase(
      device.sqlite,
      getDatabaseName(account),
    );
    const options = { account, api, files: device.files, verifyMembership };
    const workspace = await createWorkspace(
      database,
      options,
      dispatch,
      getState,
    ).catch(async error => {
      await database.close();
      throw error;
    });
    services.workspace = workspace;
    workspace.engine.setConditions(getState().sync);
    workspace.listTask.schedule(LIST_DELAY_MS);
  };

/** Stops syncing and empties the store. The files stay on the phone. */
export const closeWorkspace = () => async (dispatch, getState, services) => {
  const { workspace, http } = services;
  if (!workspace) {
    return;
  }
  services.workspace = null;
  const { database, replica, engine, formDrafts, listTask, summaryTask } =
    workspace;
  const stoppedTasks = [engine.stop(), listTask.stop(), summaryTask.stop()];
  http.abortRequests();
  await Promise.all([...stoppedTasks, replica.close(), formDrafts.flush()]);
  await Promise.allSettled([summaryTask.run()]);
  await database.close();
  dispatch(workspaceClosed());
};

/** Closes the workspace, and erases the phone's copy of the account's business. */
export const deleteWorkspace =
  account =>
  async (dispatch, getState, { device }) => {
    await dispatch(closeWorkspace());
    if (account?.businessId) {
      await device.sqlite.deleteDatabase(getDatabaseName(account));
      await device.files.remove(getMediaDirectory(account));
    }
  };

/** @param {import('./createStore').Services} services @returns {Workspace} */
export function requireWorkspace({ workspace }) {
  if (!workspace) {
    throw new CodedError('unauthorized', 'no workspace is open');
  }
  return workspace;
}
