// Edits that create copies of records, under new ids.
import { getDefaultValidUntil, hasDatePassed } from '../domain/dates';
import { isDeletion, isUpload } from './changes';
import { createId } from './createId';

/** @returns {import('./edits').Edit} */
export function copyRecord(entity, record, overrides) {
  return {
    operation: 'create',
    entity,
    id: createId(),
    fields: { ...record, ...overrides },
  };
}

/** The children as the user last left them, with those that they edited and someone else deleted. */
export function listLocalChildren(view, entity, estimateId) {
  return view
    .listChildIds(entity, estimateId)
    .filter(id => !view.isDeleted(entity, id) || view.getChanges(id).length > 0)
    .filter(id => !view.getChanges(id).some(isDeletion))
    .map(id => view.getLocalVersion(entity, id))
    .filter(Boolean);
}

/** @returns {import('./edits').Edit[]} The new draft first, then its line items. */
export function copyEstimate(estimate, lineItems, timeZone) {
  const draft = copyRecord('estimate', estimate, {
    nextFollowUpAt: undefined,
    validUntil:
      estimate.validUntil && !hasDatePassed(estimate.validUntil, timeZone)
        ? estimate.validUntil
        : getDefaultValidUntil(timeZone),
  });
  return [
    draft,
    ...lineItems.map(lineItem =>
      copyRecord('lineItem', lineItem, { estimateId: draft.id }),
    ),
  ];
}

/**
 * @param {import('./View').View} view
 * @param {import('./MediaFiles').MediaFiles} mediaFiles
 * @returns {Promise<import('./edits').Edit[]>} The capture with its room or file. Empty if the
 *   file is not on this phone, where nothing of it can then be lost but its transcript.
 */
export async function copyCapture(view, mediaFiles, capture, estimateId) {
  const copy = copyRecord('capture', capture, { estimateId });
  if (capture.kind === 'room') {
    const roomScans = listLocalChildren(view, 'roomScan', capture.estimateId)
      .filter(({ captureId }) => captureId === capture.id)
      .map(roomScan =>
        copyRecord('roomScan', roomScan, { captureId: copy.id, estimateId }),
      );
    return [copy, ...roomScans];
  }
  if (capture.kind === 'text' || capture.kind === 'measure') {
    return [copy];
  }
  const file = await mediaFiles.findCaptureFile(
    capture,
    view.getChanges(capture.id).find(isUpload),
  );
  if (file) {
    return [
      copy,
      { operation: 'upload', entity: 'capture', id: copy.id, fields: file },
    ];
  }
  const note = { kind: 'text', text: capture.transcript, estimateId };
  return capture.transcript ? [copyRecord('capture', note)] : [];
}
