import { CodedError } from '../api/CodedError';
import { selectClientEstimates } from './estimates';
import {
  compareNames,
  createListSelector,
  createRecordSelector,
} from './selectorHelpers';
import {
  createRecords,
  editRecords,
  runInWorkspace,
  updateRecord,
} from './thunkHelpers';

/** By name. */
export const selectClients = createListSelector('client', compareNames);

/** `(state, id)` */
export const selectClient = createRecordSelector('client');

/** Resolves the new id. */
export const createClient = fields => async dispatch =>
  (await dispatch(createRecords('client', [fields])))[0];

/** @param {import('./thunkHelpers').Update} update */
export const updateClient = update => updateRecord('client', update);

/** Also deletes the client's drafts. Rejects with `client_has_estimates` if it has any other. */
export const deleteClient = id => async (dispatch, getState) => {
  await dispatch(runInWorkspace(({ listTask }) => listTask.run()));
  await dispatch(
    editRecords(view => {
      const estimates = selectClientEstimates(getState(), id);
      if (estimates.some(({ status }) => status !== 'draft')) {
        throw new CodedError(
          'client_has_estimates',
          `client ${id} has an estimate that is not a draft`,
        );
      }
      return [
        ...estimates.map(estimate => ({ entity: 'estimate', id: estimate.id })),
        ...(view.getRecord('client', id) ? [{ entity: 'client', id }] : []),
      ].map(key => ({ ...key, operation: 'delete' }));
    }),
  );
};
