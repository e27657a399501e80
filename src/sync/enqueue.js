// Adds a user's edit to the queue, coalescing it with unsent changes to the same record.
import { appendItem } from '../database/orderedTables';
import {
  isFailed,
  isUnsent,
  isUpload,
  isWithinRecord,
  requeueChange,
} from './changes';

// Merging a reference into an earlier change could send it before its target is created, and a
// follow-up is accepted in statuses where the fields merged with it are not.
const UNMERGEABLE_FIELDS = ['clientId', 'priceItemId', 'nextFollowUpAt'];

function replaceChange(changes, previousChange, nextChange) {
  return changes.map(change =>
    change === previousChange ? nextChange : change,
  );
}

function enqueueUpdate(changes, update) {
  const recordChanges = changes.filter(
    change => change.id === update.id && !isUpload(change),
  );
  const [firstChange, ...laterChanges] = recordChanges;
  const lastChange = recordChanges.at(-1);

  // Editing a record that the server refused to create is how the user corrects it.
  if (
    firstChange?.operation === 'create' &&
    isFailed(firstChange) &&
    laterChanges.every(isUnsent)
  ) {
    const fields = Object.assign(
      {},
      ...[...recordChanges, update].map(change => change.fields),
    );
    return replaceChange(
      changes.filter(change => !laterChanges.includes(change)),
      firstChange,
      requeueChange({ ...firstChange, fields }),
    );
  }

  if (
    lastChange?.state === 'queued' &&
    lastChange.operation !== 'delete' &&
    !UNMERGEABLE_FIELDS.some(name => name in update.fields)
  ) {
    return replaceChange(changes, lastChange, {
      ...lastChange,
      fields: { ...lastChange.fields, ...update.fields },
      baseFields: { ...update.baseFields, ...lastChange.baseFields },
    });
  }
  return appendItem(changes, update);
}

function enqueueDeletion(changes, deletion) {
  const isSuperseded = change =>
    isWithinRecord(change, deletion.id) && isUnsent(change);
  const remainingChanges = changes.filter(change => !isSuperseded(change));
  const isLocalOnly = changes.some(
    change =>
      change.id === deletion.id &&
      change.operation === 'create' &&
      isUnsent(change),
  );
  const isReferenced = remainingChanges.some(
    ({ fields }) => fields.clientId === deletion.id,
  );
  if (isLocalOnly && isReferenced) {
    return appendItem(changes, deletion);
  }
  return isLocalOnly
    ? remainingChanges
    : appendItem(remainingChanges, deletion);
}

/**
 * @param {import('./changes').Change[]} changes
 * @param {Omit<import('./changes').Change, 'sequence'>} change
 * @returns {import('./changes').Change[]}
 */
export function enqueueChange(changes, change) {
  switch (change.operation) {
    case 'update':
      return enqueueUpdate(changes, change);
    case 'delete':
      return enqueueDeletion(changes, change);
    default:
      return appendItem(changes, change);
  }
}
