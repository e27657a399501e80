import { copyRecord } from '../sync/copies';
import { isFailed, requeueChange } from '../sync/changes';
import {
  compareNames,
  compareTimestamps,
  createGroupSelector,
  createRecordSelector,
} from './selectorHelpers';
import {
  changeOnServer,
  deleteRecord,
  editRecords,
  runInWorkspace,
  updateRecord,
} from './thunkHelpers';

/**
 * `(state, estimateId)`, oldest first. Requires `useEstimateDetails`. For every kind, `uploadState`
 * covers the capture's fields, its room and its file.
 */
export const selectCaptures = createGroupSelector(
  'capture',
  'estimateId',
  compareTimestamps('createdAt'),
);

/** `(state, id)` */
export const selectCapture = createRecordSelector('capture');

/** `(state, estimateId)`, by name. */
export const selectRoomScans = createGroupSelector(
  'roomScan',
  'estimateId',
  compareNames,
);

const selectCaptureRoomScans = createGroupSelector(
  'roomScan',
  'captureId',
  compareNames,
);

export const selectCaptureRoomScan = (state, captureId) =>
  selectCaptureRoomScans(state, captureId)[0];

/** Captures sort by `createdAt`, so those added within one millisecond must not share it. */
function getNextTimestamp(view, estimateId) {
  const timestamps = view
    .listChildren('capture', estimateId)
    .map(({ createdAt }) => Date.parse(createdAt) + 1);
  return new Date(Math.max(Date.now(), ...timestamps)).toISOString();
}

function stampCapture(view, capture) {
  const createdAt = getNextTimestamp(view, capture.fields.estimateId);
  return { ...capture, fields: { createdAt, ...capture.fields } };
}

/**
 * Resolves the new id.
 *
 * @param {{estimateId: string, fields: object, fileUri?: string}} input `fileUri` is a JPEG or a
 *   recording, and is moved out of the system's cache.
 */
export const addCapture = ({ estimateId, fields, fileUri }) =>
  runInWorkspace(async ({ replica, mediaFiles }) => {
    const capture = copyRecord('capture', fields, { estimateId });
    const { id } = capture;
    const uploads = [];
    if (fileUri) {
      uploads.push({
        operation: 'upload',
        entity: 'capture',
        id,
        fields: await mediaFiles.saveCaptureFile(
          { ...capture.fields, id },
          fileUri,
        ),
      });
    }
    await replica.edit(
      view => [stampCapture(view, capture), ...uploads],
      estimateId,
    );
    return id;
  });

/** Creates a `room` capture and its room scan together, and resolves the capture's id. */
export const addRoom =
  ({ estimateId, fields }) =>
  async dispatch => {
    const capture = copyRecord('capture', { kind: 'room', estimateId });
    const roomScan = copyRecord('roomScan', fields, {
      captureId: capture.id,
      estimateId,
    });
    await dispatch(
      editRecords(view => [stampCapture(view, capture), roomScan], estimateId),
    );
    return capture.id;
  };

/** @param {import('./thunkHelpers').Update} update */
export const updateCapture = update => updateRecord('capture', update);

/** @param {import('./thunkHelpers').Update} update */
export const updateRoomScan = update => updateRecord('roomScan', update);

export const deleteCapture = id => deleteRecord('capture', id);

/** Attempts the capture's failed changes again at once. Its `uploadState` shows the outcome. */
export const retryCaptureUpload = id =>
  runInWorkspace(async ({ replica, engine }) => {
    await replica.commit(({ changes }) => ({
      changes: changes.map(change =>
        change.captureId === id && isFailed(change)
          ? requeueChange(change)
          : change,
      ),
    }));
    await Promise.allSettled([
      engine.synchronize().then(() => engine.upload()),
    ]);
  });

export const retryTranscription = id =>
  changeOnServer(api => api.retryTranscription(id));
