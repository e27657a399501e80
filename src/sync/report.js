import { isAwaitingDecision } from '../domain/statuses';
import { getItemId, isFailed, isWaiting } from './changes';
import { listFailures } from './failures';

/**
 * What the store is told after each write or load.
 *
 * @typedef {object} Report
 * @property {{entity: string, id: string, record?: object}[]} records A record that is no longer
 *   visible has no `record`.
 * @property {object} status
 * @property {string[]} status.loadedEstimateIds
 * @property {string[]} status.unsyncedEstimateIds
 * @property {number} status.waitingCount
 * @property {import('./failures').Failure[]} status.failures
 * @property {object[]} status.overwrites Each `Overwrite`, with its `record` and `estimate`.
 */

/** Adds the records whose derived fields or visibility depend on those in `keys`. */
function expandKeys(view, keys) {
  const expandedKeys = new Map();
  const addKey = (entity, id) =>
    id && expandedKeys.set(`${entity}:${id}`, { entity, id });
  keys.forEach(({ entity, id, estimateId, captureId }) => {
    addKey(entity, id);
    addKey('estimate', estimateId);
    addKey('capture', captureId);
  });
  if (keys.some(({ entity }) => entity === 'capture')) {
    view.cache
      .list('roomScan')
      .forEach(({ record }) => addKey('roomScan', record.id));
    view.changes
      .filter(({ entity }) => entity === 'roomScan')
      .forEach(({ id }) => addKey('roomScan', id));
  }
  return [...expandedKeys.values()];
}

function countWaitingItems(changes) {
  const failedIds = new Set(changes.filter(isFailed).map(getItemId));
  const waitingIds = changes.filter(isWaiting).map(getItemId);
  return new Set(waitingIds.filter(id => !failedIds.has(id))).size;
}

/** A decision clears the follow-up, and no reminder is scheduled whatever its value. */
function isObsoleteFollowUp({ field, record }) {
  return field === 'nextFollowUpAt' && !isAwaitingDecision(record);
}

function describeOverwrites(view, overwrites) {
  return overwrites
    .map(overwrite => ({
      ...overwrite,
      record: view.getRecord(overwrite.entity, overwrite.id),
      estimate: view.getRecord('estimate', overwrite.estimateId),
    }))
    .filter(
      ({ record, estimateId, estimate }) => record && (!estimateId || estimate),
    )
    .filter(overwrite => !isObsoleteFollowUp(overwrite));
}

/**
 * @param {import('./View').View} view
 * @param {import('./pushResults').Overwrite[]} overwrites
 * @param {{entity: string, id: string, estimateId?: string, captureId?: string}[]} keys The records
 *   that may have changed.
 * @returns {Report}
 */
export function createReport(view, overwrites, keys) {
  const unsyncedEstimateIds = view.changes
    .filter(change => change.estimateId && change.state !== 'applied')
    .map(change => change.estimateId);
  return {
    records: expandKeys(view, keys).map(({ entity, id }) => ({
      entity,
      id,
      record: view.getRecord(entity, id),
    })),
    status: {
      loadedEstimateIds: [...view.cache.loadedEstimateIds],
      unsyncedEstimateIds: [...new Set(unsyncedEstimateIds)],
      waitingCount: countWaitingItems(view.changes),
      failures: listFailures(view),
      overwrites: describeOverwrites(view, overwrites),
    },
  };
}
