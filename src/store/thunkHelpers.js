// Building blocks of the thunks. Each thunk returns a promise, which rejects with a `CodedError`.
import { CodedError } from '../api/CodedError';
import { createId } from '../sync/createId';
import { requireWorkspace } from './workspace';

/** @param {(workspace: import('./workspace').Workspace) => any} task */
export const runInWorkspace = task => async (dispatch, getState, services) =>
  task(requireWorkspace(services));

/** Takes the arguments of `Replica.edit`. Resolves after the SQLite commit. */
export const editRecords = (buildEdits, estimateId) =>
  runInWorkspace(({ replica }) => replica.edit(buildEdits, estimateId));

/** Resolves the new ids. */
export const createRecords = (entity, fieldsList) => async dispatch => {
  const edits = fieldsList.map(fields => ({
    operation: 'create',
    entity,
    id: createId(),
    fields,
  }));
  await dispatch(editRecords(() => edits));
  return edits.map(({ id }) => id);
};

/**
 * @typedef {object} Update
 * @property {string} id
 * @property {object} fields Those that equal `original`, or else the current record, are dropped.
 * @property {object} [original] The record as it was when the form opened. Passing it keeps a form
 *   that saves all of its fields from undoing a teammate's edit.
 */

/** @param {string} entity @param {Update} update */
export const updateRecord = (entity, update) =>
  editRecords(
    () => [{ ...update, operation: 'update', entity }],
    entity === 'estimate' ? update.id : undefined,
  );

/** Does nothing if the record is already gone. */
export const deleteRecord = (entity, id) =>
  editRecords(
    view =>
      view.getRecord(entity, id) ? [{ operation: 'delete', entity, id }] : [],
    entity === 'estimate' ? id : undefined,
  );

/** @param {(api: import('../api/createApi').Api) => Promise<any>} sendRequest */
export const runOnline =
  sendRequest =>
  async (dispatch, getState, { api }) => {
    if (!getState().sync.isOnline) {
      throw new CodedError('offline', 'the phone has no connection');
    }
    return sendRequest(api);
  };

/** As `runOnline`. A 409 pulls before it rejects, since it means that the phone was behind. */
export const runWithPullOnConflict =
  sendRequest => async (dispatch, getState, services) => {
    const { engine } = requireWorkspace(services);
    try {
      return await dispatch(runOnline(sendRequest));
    } catch (error) {
      if (error.statusCode === 409) {
        await Promise.allSettled([engine.synchronize()]);
      }
      throw error;
    }
  };

/**
 * Sends a request that changes records on the server, and resolves its response once the store
 * shows the change. A 409 also pulls.
 *
 * @param {(api: import('../api/createApi').Api) => Promise<any>} sendRequest
 * @param {string} [entity] That of the record in the response.
 */
export const changeOnServer =
  (sendRequest, entity) => async (dispatch, getState, services) => {
    const { replica, engine } = requireWorkspace(services);
    const { cursor } = replica.checkpoint;
    const record = await dispatch(runWithPullOnConflict(sendRequest));
    // The request has succeeded, whatever becomes of the pull. The response may stand in for it
    // only if no pull since the request could have brought a newer copy.
    const saveResponse = () =>
      replica.commit(() =>
        entity && replica.checkpoint.cursor === cursor
          ? { storedRecords: [{ entity, record, isDeleted: false }] }
          : {},
      );
    await Promise.allSettled([engine.synchronize().catch(saveResponse)]);
    return record;
  };
