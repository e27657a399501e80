import { getItemId, isFailed, isWithinRecord, requiresDraft } from './changes';

/**
 * Rejected changes that the user resolves together.
 *
 * @typedef {object} Failure
 * @property {string} id
 * @property {'rejected' | 'deleted' | 'estimateSent' | 'estimateDeleted' | 'clientDeleted'} reason
 *   Only `rejected` can be retried. The others can be saved as a new record.
 * @property {string} entity
 * @property {string} recordId
 * @property {object} [record] As the user last left it.
 * @property {object} [estimate] The estimate that the record is, or belongs to.
 * @property {(import('./changes').Change & {record?: object})[]} changes
 */

function findEstimateConflict(view, change) {
  const { estimateId } = change;
  if (view.isDeleted('estimate', estimateId)) {
    return 'estimateDeleted';
  }
  if (requiresDraft(change) && view.isLocked(estimateId)) {
    return 'estimateSent';
  }
  const clientId = view.getLocalVersion('estimate', estimateId)?.clientId;
  return view.isDeleted('client', clientId) ? 'clientDeleted' : null;
}

function findFailedCreation(view, id) {
  return view
    .getChanges(id)
    .find(change => change.operation === 'create' && isFailed(change));
}

/** The children of a record that the server refused to create share that record's failure. */
function findRootCause(view, change) {
  const estimateCreation = findFailedCreation(view, change.estimateId);
  const { clientId } = (estimateCreation ?? change).fields;
  return findFailedCreation(view, clientId) ?? estimateCreation ?? change;
}

/** Whether the change, or the creation of its capture, reached an estimate that had been sent. */
function isLateEdit(view, change) {
  return [change, findFailedCreation(view, change.captureId)].some(
    candidate => candidate?.error.code === 'estimate_not_draft',
  );
}

function classifyChange(view, change) {
  const conflict = change.estimateId && findEstimateConflict(view, change);
  if (conflict) {
    return {
      reason: conflict,
      entity: 'estimate',
      recordId: change.estimateId,
    };
  }
  // The estimate has been revised since, so one Retry applies all of its late edits.
  if (isLateEdit(view, change)) {
    return {
      reason: 'rejected',
      entity: 'estimate',
      recordId: change.estimateId,
    };
  }
  const cause = findRootCause(view, change);
  const entity = cause.captureId ? 'capture' : cause.entity;
  const recordId = getItemId(cause);
  const reason = view.isDeleted(entity, recordId) ? 'deleted' : 'rejected';
  return { reason, entity, recordId };
}

/** @param {import('./View').View} view @returns {Failure[]} */
export function listFailures(view) {
  const getRecord = (entity, id) =>
    view.getLocalVersion(entity, id) ?? view.cache.get(entity, id)?.record;
  const failures = new Map();
  view.changes.filter(isFailed).forEach(change => {
    const { reason, entity, recordId } = classifyChange(view, change);
    const id = `${reason}:${recordId}`;
    if (!failures.has(id)) {
      failures.set(id, {
        id,
        reason,
        entity,
        recordId,
        record: getRecord(entity, recordId),
        estimate: getRecord('estimate', change.estimateId),
        changes: [],
      });
    }
    failures
      .get(id)
      .changes.push({ ...change, record: getRecord(change.entity, change.id) });
  });
  return [...failures.values()];
}

/** Whether `change` is one of the changes of `failure`. */
export function isPartOfFailure(change, failure) {
  return failure.changes.some(({ changeId }) => changeId === change.changeId);
}

/** @returns The queue without `failure`, nor the changes to records that only it created. */
export function removeFailure(changes, failure) {
  const createdIds = failure.changes
    .filter(({ operation }) => operation === 'create')
    .map(({ id }) => id);
  return changes.filter(
    change =>
      !isPartOfFailure(change, failure) &&
      !createdIds.some(id => isWithinRecord(change, id)),
  );
}
