import { isRejection } from '../api/CodedError';
import { appendItem } from '../database/orderedTables';
import {
  failChange,
  isFailed,
  isUnsent,
  isWithinRecord,
  requeueChange,
} from './changes';
import { filterFields } from './fields';

/**
 * A value that someone else had saved, and that a change from this phone replaced.
 *
 * @typedef {object} Overwrite
 * @property {number} sequence
 * @property {string} entity
 * @property {string} id The record's id.
 * @property {string | null} estimateId
 * @property {string} field
 * @property {any} previousValue
 */

const MISSING_RECORD_CODES = [
  'not_found',
  'record_deleted',
  'parent_not_found',
];

function isApplied(change, { statusCode, error }) {
  return (
    statusCode === 200 ||
    (change.operation === 'delete' && MISSING_RECORD_CODES.includes(error.code))
  );
}

/** Whether the result leaves its change to be sent again. */
function isRetryableResult({ statusCode, error }) {
  return statusCode !== 200 && !isRejection({ statusCode, code: error?.code });
}

/** Retrying a failed change must not undo a later one that has been applied. */
function removeSupersededValues(changes, appliedChange) {
  const { id, operation, sequence, fields } = appliedChange;
  if (operation === 'delete') {
    return changes.filter(
      change => !(isUnsent(change) && isWithinRecord(change, id)),
    );
  }
  return changes.flatMap(change => {
    if (
      !isFailed(change) ||
      change.id !== id ||
      change.operation !== 'update' ||
      change.sequence > sequence
    ) {
      return change;
    }
    const keepField = name => !(name in fields);
    const remainingFields = filterFields(change.fields, keepField);
    const baseFields = filterFields(change.baseFields, keepField);
    return Object.keys(remainingFields).length > 0
      ? { ...change, fields: remainingFields, baseFields }
      : [];
  });
}

/** A change that failed for lack of a record can succeed once that record is created. */
function requeueDependents(changes, createdIds) {
  return changes.map(change =>
    isFailed(change) &&
    MISSING_RECORD_CODES.includes(change.error.code) &&
    createdIds.some(
      id => isWithinRecord(change, id) || change.fields.clientId === id,
    )
      ? requeueChange(change)
      : change,
  );
}

function appendOverwrites(overwrites, change, { overwrittenFields }) {
  const { entity, id, estimateId } = change;
  return overwrittenFields.reduce(
    (items, { field, previousValue }) =>
      appendItem(items, { entity, id, estimateId, field, previousValue }),
    overwrites,
  );
}

/**
 * @param {{changes: import('./changes').Change[], overwrites: Overwrite[]}} state
 * @param {import('../api/schema.gen').components['schemas']['PushResult']} pushResult
 * @returns {{changes: import('./changes').Change[], overwrites: Overwrite[]}}
 */
export function applyPushResult(state, { results, cursor }) {
  const resultsById = new Map(results.map(result => [result.changeId, result]));
  const appliedChanges = [];
  let { overwrites } = state;

  const changes = state.changes.map(change => {
    const result = resultsById.get(change.changeId);
    if (!result || isRetryableResult(result)) {
      return change;
    }
    if (!isApplied(change, result)) {
      return failChange(change, result.error);
    }
    appliedChanges.push(change);
    overwrites = appendOverwrites(overwrites, change, result);
    return { ...change, state: 'applied', appliedCursor: cursor };
  });

  const isCreation = ({ operation }) => operation === 'create';
  return {
    changes: requeueDependents(
      appliedChanges
        .filter(change => !isCreation(change))
        .reduce(removeSupersededValues, changes),
      appliedChanges.filter(isCreation).map(({ id }) => id),
    ),
    overwrites,
  };
}
