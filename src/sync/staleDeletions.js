// Holds back a deletion whose user has not seen all that it would erase.
import { getEstimateId } from '../database/records';
import writableFields from '../domain/limits.gen.json';
import {
  failChange,
  isDeletion,
  isFailed,
  isWaiting,
  isWithinRecord,
} from './changes';
import { isEqualValue } from './fields';

/** The server also writes these, or they hold nothing that a user entered. */
const IGNORED_FIELDS = [
  'createdAt',
  'nextFollowUpAt',
  'position',
  'showOnProposal',
];

export const isWaitingDeletion = change =>
  isDeletion(change) && isWaiting(change);

/** The record as last pulled, and as it will be once this phone's other changes are applied. */
function listKnownVersions(view, entity, id) {
  const ownChanges = view.getChanges(id).filter(change => !isDeletion(change));
  return [
    view.cache.get(entity, id)?.record,
    view.applyChanges(entity, id, ownChanges),
  ].filter(Boolean);
}

function hasUnseenValue(view, { entity, record }) {
  const versions = listKnownVersions(view, entity, record.id);
  const isKnown = (version, name) =>
    isEqualValue(version[name], record[name]) ||
    // The first transcript is the server's work.
    (name === 'transcript' && version.transcript === null);
  return Object.keys(writableFields[entity] ?? {})
    .filter(name => !IGNORED_FIELDS.includes(name))
    .some(name => !versions.some(version => isKnown(version, name)));
}

/** The ids of the record and of each record whose deletion includes it. */
function listLineageIds(view, pulledRecords, { entity, record }) {
  const estimateId = getEstimateId(entity, record);
  const estimate =
    estimateId &&
    (pulledRecords.find(pulled => pulled.record.id === estimateId) ??
      view.cache.get('estimate', estimateId));
  return [record.id, record.captureId, estimateId, estimate?.record.clientId];
}

/**
 * @param {import('./View').View} view Before `pulledRecords` are stored.
 * @param {import('../database/records').StoredRecord[]} pulledRecords
 * @returns {import('./changes').Change[]} The queue, in which each waiting deletion has failed with
 *   `record_changed` if someone else has edited or added a record that it includes.
 */
export function failStaleDeletions(view, pulledRecords) {
  if (!view.changes.some(isWaitingDeletion)) {
    return view.changes;
  }
  const changedIds = new Set(
    pulledRecords
      .filter(pulled => hasUnseenValue(view, pulled))
      .flatMap(pulled => listLineageIds(view, pulledRecords, pulled)),
  );
  return view.changes.map(change =>
    isWaitingDeletion(change) && changedIds.has(change.id)
      ? failChange(change, {
          code: 'record_changed',
          message: `${change.entity} ${change.id} changed before its deletion was pushed`,
        })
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
