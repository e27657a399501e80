// The server refuses a deletion, with `record_changed`, if its user has not seen all that it would
// erase. The phone only reports what the user had seen.
import {
  isDeletion,
  isFailed,
  isUpload,
  isWaiting,
  isWithinRecord,
} from './changes';

/** True of a new deletion, a retried one, and one that release 1.0 stored. */
export const isDeletionWithoutBase = change =>
  isDeletion(change) && isWaiting(change) && change.baseCursor === undefined;

/**
 * @param {import('./changes').Change[]} changes
 * @param {number} cursor That of the records that the user sees.
 * @returns {import('./changes').Change[]} The queue, in which each waiting deletion has a base.
 */
export function addDeletionBases(changes, cursor) {
  const listOwnEditIds = id =>
    changes
      .filter(change => isWithinRecord(change, id))
      .filter(change => !isDeletion(change) && !isUpload(change))
      .map(change => change.changeId);
  return changes.map(change =>
    isDeletionWithoutBase(change)
      ? {
          ...change,
          baseCursor: cursor,
          baseChangeIds: listOwnEditIds(change.id),
        }
      : change,
  );
}

/**
 * Working on a record whose deletion failed is a decision to keep it.
 *
 * @param {import('./View').View} view
 * @param {import('./changes').Change} edit About to be queued.
 * @returns {import('./changes').Change[]} The queue without the failed deletions that include `edit`.
 */
export function withdrawFailedDeletions(view, edit) {
  const clientId =
    edit.fields.clientId ??
    view.getLocalVersion('estimate', edit.estimateId)?.clientId;
  const isWithdrawn = change =>
    isDeletion(change) &&
    isFailed(change) &&
    (isWithinRecord(edit, change.id) || change.id === clientId);
  return view.changes.filter(change => !isWithdrawn(change));
}
