import { MARK_ALL_DELETED } from '../database/records';
import { isDeletion, isFailed, isUpload } from './changes';
import { ENTITIES } from './entities';

const COLLECTION_ENTITIES = ENTITIES.filter(entity => entity !== 'business');

function listPulledRecords(page) {
  const toStoredRecord = entity => record => ({
    entity,
    record,
    isDeleted: false,
  });
  return [
    ...(page.business ? [toStoredRecord('business')(page.business)] : []),
    ...COLLECTION_ENTITIES.flatMap(entity =>
      page[`${entity}s`].map(toStoredRecord(entity)),
    ),
  ];
}

/** Whether the pulled records now include the effect of `change`. */
function isConfirmed(view, change, cursor) {
  if (isDeletion(change) && isFailed(change)) {
    return view.isDeleted(change.entity, change.id);
  }
  if (change.state !== 'applied') {
    return false;
  }
  if (!isUpload(change)) {
    return change.appliedCursor <= cursor;
  }
  return (
    Boolean(view.cache.get('capture', change.id)?.record.mediaPath) ||
    view.isDeleted('capture', change.id) ||
    view.isDeleted('estimate', change.estimateId)
  );
}

/**
 * Removes confirmed changes from the queue. A record that someone deleted before this phone pulled
 * its own change is kept with that change, since later changes in the queue may build on it.
 */
function removeConfirmedChanges(view, cursor) {
  const confirmedChanges = view.changes.filter(change =>
    isConfirmed(view, change, cursor),
  );
  const confirmedView = view.withChanges(confirmedChanges);
  const storedRecords = confirmedChanges
    .map(({ entity, id, estimateId }) => {
      const isInDeletedEstimate =
        entity !== 'estimate' &&
        estimateId !== null &&
        (view.cache.get('estimate', estimateId)?.isDeleted ?? true);
      const isDeleted = view.cache.get(entity, id)?.isDeleted;
      if (isDeleted === false && !isInDeletedEstimate) {
        return null;
      }
      const record = confirmedView.getLocalVersion(entity, id);
      return (
        record && {
          entity,
          record,
          isDeleted: isDeleted ?? !isInDeletedEstimate,
        }
      );
    })
    .filter(Boolean);
  const confirmedSet = new Set(confirmedChanges);
  return {
    changes: view.changes.filter(change => !confirmedSet.has(change)),
    storedRecords,
    // The child of a deleted estimate gets no tombstone of its own.
    deletions: confirmedChanges.filter(isDeletion),
  };
}

function savePage(replica, page) {
  return replica.commit(() => {
    const { cursor, isFirstSyncDone } = replica.checkpoint;
    if (page.cursor === cursor && isFirstSyncDone) {
      return {};
    }
    return {
      storedRecords: listPulledRecords(page),
      deletions: page.deletions,
      checkpoint: {
        cursor: page.cursor,
        isFirstSyncDone: isFirstSyncDone || !page.hasMore,
      },
    };
  });
}

/** The server was restored from a backup: start again from its state, keeping the queue. */
function resetRecords(replica) {
  return replica.commit(({ cache, changes }) => ({
    statements: [MARK_ALL_DELETED],
    deletions: COLLECTION_ENTITIES.flatMap(entity =>
      cache.list(entity).map(({ record }) => ({ entity, id: record.id })),
    ),
    checkpoint: { cursor: 0, isFirstSyncDone: false },
    changes: changes.map(change =>
      change.state === 'applied'
        ? { ...change, state: isUpload(change) ? 'queued' : 'sent' }
        : change,
    ),
  }));
}

async function fetchPage(replica, api) {
  try {
    return await api.pullChanges(replica.checkpoint.cursor);
  } catch (error) {
    if (error.code !== 'cursor_ahead') {
      throw error;
    }
    await resetRecords(replica);
    return api.pullChanges(0);
  }
}

/**
 * Pulls every page after the replica's cursor, committing each with its cursor.
 *
 * @param {import('./Replica').Replica} replica
 * @param {import('../api/createApi').Api} api
 * @param {(progress: number) => void} onProgress Called after each page but the last, from 0 to 1.
 */
export async function pullChanges(replica, api, onProgress) {
  let page;
  do {
    page = await fetchPage(replica, api);
    await savePage(replica, page);
    if (page.hasMore) {
      onProgress(page.cursor / page.latestCursor);
    }
  } while (page.hasMore);
  // A record that changed again is only in a later page, so nothing is confirmed before the last.
  await replica.commit(view => removeConfirmedChanges(view, page.cursor));
}
