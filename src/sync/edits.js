/**
 * What a user does to one record.
 *
 * @typedef {object} Edit
 * @property {import('./changes').Change['operation']} operation
 * @property {string} entity
 * @property {string} id
 * @property {object} [fields]
 * @property {object} [original] For an update, the record that the user was looking at.
 */
import { CodedError } from '../api/CodedError';
import { getEstimateId } from '../database/records';
import { isFailed } from './changes';
import { createId } from './createId';
import { enqueueChange } from './enqueue';
import { filterFields, pickChangedFields, pickWritableFields } from './fields';
import { withdrawFailedDeletions } from './staleDeletions';

function describeUpdate(view, { entity, id, fields, original }, record) {
  const changedFields = pickChangedFields(
    pickWritableFields(entity, fields),
    original ?? record,
  );
  // The server never held the value of a failed change, so that value cannot be the base.
  const failedBases = view
    .getChanges(id)
    .filter(isFailed)
    .map(change => change.baseFields)
    .reverse();
  const baseRecord = Object.assign({}, original ?? record, ...failedBases);
  return {
    fields: changedFields,
    baseFields: filterFields(baseRecord, name => name in changedFields),
  };
}

function describeValues(view, edit, record) {
  const { operation, entity, fields } = edit;
  switch (operation) {
    case 'create':
      return { fields: pickWritableFields(entity, fields) };
    case 'update':
      return describeUpdate(view, edit, record);
    case 'delete':
      return entity === 'estimate'
        ? { baseFields: { status: record.status, version: record.version } }
        : {};
    default:
      return { fields };
  }
}

function createChange(view, edit) {
  const { operation, entity, id } = edit;
  const record =
    operation === 'create'
      ? { ...edit.fields, id }
      : view.getLocalVersion(entity, id);
  if (!record) {
    throw new CodedError('record_deleted', `${entity} ${id} does not exist`);
  }
  return {
    changeId: createId(),
    operation,
    entity,
    id,
    estimateId: getEstimateId(entity, record),
    captureId: entity === 'capture' ? id : (record.captureId ?? null),
    fields: {},
    baseFields: {},
    ...describeValues(view, edit, record),
    createdAt: new Date().toISOString(),
    state: 'queued',
  };
}

/**
 * @param {import('./View').View} initialView
 * @param {Edit[]} edits
 * @returns {import('./changes').Change[]} The queue after `edits`.
 */
export function applyEdits(initialView, edits) {
  return edits.reduce((view, edit) => {
    const change = createChange(view, edit);
    const isEmpty =
      change.operation === 'update' && Object.keys(change.fields).length === 0;
    return isEmpty
      ? view
      : view.withChanges(
          enqueueChange(withdrawFailedDeletions(view, change), change),
        );
  }, initialView).changes;
}
