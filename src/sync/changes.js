/**
 * One entry of the queue. It moves from `queued` to `sent`, then to `applied` or `failed`. A `sent`
 * change is never altered, because the server may already have applied it under its `changeId`.
 * An `upload` goes to PUT /media instead of POST /sync, and is never `sent`.
 *
 * @typedef {object} Change
 * @property {number} sequence
 * @property {string} changeId
 * @property {'create' | 'update' | 'delete' | 'upload'} operation
 * @property {string} entity
 * @property {string} id The record's id.
 * @property {string | null} estimateId The estimate that the record is, or belongs to.
 * @property {string | null} captureId The capture that the record is, or belongs to.
 * @property {object} fields For an upload, the file's `path` and `mimeType`.
 * @property {object} baseFields The values that the user saw before the change.
 * @property {number} [baseCursor] For a deletion, the cursor of the records that the user saw.
 * @property {string[]} [baseChangeIds] For a deletion, the queue's edits within the record.
 * @property {string} createdAt
 * @property {'queued' | 'sent' | 'applied' | 'failed'} state
 * @property {number} [appliedCursor] A pull that reaches this cursor includes the change.
 * @property {{code: string, message: string, fields?: object}} [error]
 */
import { createId } from './createId';

export const isUpload = ({ operation }) => operation === 'upload';
export const isDeletion = ({ operation }) => operation === 'delete';
export const isFailed = ({ state }) => state === 'failed';
export const isWaiting = ({ state }) => state === 'queued' || state === 'sent';
export const isPushable = change => isWaiting(change) && !isUpload(change);

/** Whether the server certainly has not applied `change`. */
export const isUnsent = ({ state }) => state === 'queued' || state === 'failed';

/** Whether `change` is to the record `id` or to one of its children. */
export function isWithinRecord(change, id) {
  return [change.id, change.estimateId, change.captureId].includes(id);
}

/** Whether the server accepts `change` only while its estimate is a draft. */
export function requiresDraft({ entity, operation, estimateId, fields }) {
  if (entity !== 'estimate') {
    return estimateId !== null;
  }
  return (
    operation === 'update' &&
    Object.keys(fields).some(name => name !== 'nextFollowUpAt')
  );
}

/**
 * A rejected change is retried under a new `changeId`, so that the server evaluates it again. A
 * deletion gets a new base, since its user has seen the record again.
 */
export function requeueChange(change) {
  return {
    ...change,
    changeId: createId(),
    state: 'queued',
    error: undefined,
    baseCursor: undefined,
  };
}

export function failChange(change, { code, message, fields }) {
  return { ...change, state: 'failed', error: { code, message, fields } };
}

/** A room and its capture, or a photo and its file, count as one change to the user. */
export function getItemId(change) {
  return change.captureId ?? change.id;
}
