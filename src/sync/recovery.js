// What the user can do about a failure or an overwritten field.
import { isFileCapture } from '../domain/captures';
import { isUpload, requeueChange } from './changes';
import {
  copyCapture,
  copyEstimate,
  copyRecord,
  listLocalChildren,
} from './copies';
import { applyEdits } from './edits';
import { isPartOfFailure, listFailures, removeFailure } from './failures';

function findFailure(view, failureId) {
  return listFailures(view).find(({ id }) => id === failureId);
}

/** Does nothing if the failure is already resolved, as after a second tap. */
function resolveFailure(replica, failureId, buildChanges) {
  return replica.commit(async view => {
    const failure = findFailure(view, failureId);
    return failure ? { changes: await buildChanges(view, failure) } : {};
  });
}

export function retryFailure(replica, failureId) {
  return resolveFailure(replica, failureId, (view, failure) =>
    view.changes.map(change =>
      isPartOfFailure(change, failure) ? requeueChange(change) : change,
    ),
  );
}

export function discardFailure(replica, failureId) {
  return resolveFailure(replica, failureId, (view, failure) => {
    const { entity, recordId: id, changes } = failure;
    const nextView = view.withChanges(removeFailure(view.changes, failure));
    // A capture is empty without its file or its room, and would keep the estimate from being sent.
    const isEmptyCapture =
      entity === 'capture' &&
      nextView.getRecord(entity, id) &&
      changes.some(change => isUpload(change) || change.operation === 'create');
    return applyEdits(
      nextView,
      isEmptyCapture ? [{ operation: 'delete', entity, id }] : [],
    );
  });
}

async function copyWholeEstimate(view, mediaFiles, estimate) {
  const { timeZone } = view.getRecord('business', view.businessId);
  const clientCopies = view.isDeleted('client', estimate.clientId)
    ? [copyRecord('client', view.getLocalVersion('client', estimate.clientId))]
    : [];
  const [draft, ...lineItems] = copyEstimate(
    { ...estimate, clientId: clientCopies[0]?.id ?? estimate.clientId },
    listLocalChildren(view, 'lineItem', estimate.id),
    timeZone,
  );
  const captures = await Promise.all(
    listLocalChildren(view, 'capture', estimate.id).map(capture =>
      copyCapture(view, mediaFiles, capture, draft.id),
    ),
  );
  return [...clientCopies, draft, ...lineItems, ...captures.flat()];
}

async function copyFailedRecord(view, mediaFiles, { entity, record }) {
  switch (entity) {
    case 'estimate':
      return copyWholeEstimate(view, mediaFiles, record);
    case 'capture':
      return copyCapture(view, mediaFiles, record, record.estimateId);
    default:
      return [copyRecord(entity, record)];
  }
}

function listFailedCaptures(view, { entity, record, recordId }) {
  if (entity === 'estimate') {
    return listLocalChildren(view, 'capture', recordId);
  }
  return entity === 'capture' ? [record] : [];
}

/**
 * Downloads the files that `saveFailureAsNew` would copy, and that are not on this phone.
 *
 * @returns {Promise<object[]>} The captures whose file is still unavailable.
 */
export async function downloadFailureFiles({ view }, mediaFiles, failureId) {
  const failure = findFailure(view, failureId);
  const captures = failure
    ? listFailedCaptures(view, failure).filter(isFileCapture)
    : [];
  const uris = await Promise.all(
    captures.map(capture =>
      mediaFiles
        .getCaptureUri(capture, view.getChanges(capture.id).find(isUpload))
        .catch(() => null),
    ),
  );
  return captures.filter((_, index) => !uris[index]);
}

/**
 * Keeps the user's version of a record that was sent or deleted meanwhile, as a new record. Of a
 * capture that `downloadFailureFiles` reports, only the transcript is kept: ask the user first.
 *
 * @returns {Promise<string | undefined>} The new record's id.
 */
export async function saveFailureAsNew(replica, mediaFiles, failureId) {
  await downloadFailureFiles(replica, mediaFiles, failureId);
  let newId;
  await resolveFailure(replica, failureId, async (view, failure) => {
    const edits = await copyFailedRecord(view, mediaFiles, failure);
    newId = edits.find(({ entity }) => entity === failure.entity)?.id;
    const remainingChanges = removeFailure(view.changes, failure);
    return applyEdits(view.withChanges(remainingChanges), edits);
  });
  return newId;
}

/** @param {number[]} sequences Those of the overwrites to remove. */
export function dismissOverwrites(replica, sequences) {
  return replica.commit(() => ({
    overwrites: replica.overwrites.filter(
      ({ sequence }) => !sequences.includes(sequence),
    ),
  }));
}

/** Puts the overwritten value back, as a new change. */
export function restoreOverwrite(replica, sequence) {
  return replica.commit(view => {
    const overwrite = replica.overwrites.find(
      item => item.sequence === sequence,
    );
    if (!overwrite) {
      return {};
    }
    const { entity, id, field, previousValue } = overwrite;
    const fields = { [field]: previousValue };
    return {
      changes: applyEdits(view, [{ operation: 'update', entity, id, fields }]),
      overwrites: replica.overwrites.filter(item => item !== overwrite),
    };
  });
}
