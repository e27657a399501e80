import {
  compareTimestamps,
  createGroupSelector,
  createRecordSelector,
} from './selectorHelpers';
import { synchronizeEstimate } from './synchronizeEstimate';
import { changeOnServer } from './thunkHelpers';

const selectGenerations = createGroupSelector(
  'generation',
  'estimateId',
  compareTimestamps('createdAt'),
);

/** Requires `useEstimateDetails`. */
export const selectLatestGeneration = (state, estimateId) =>
  selectGenerations(state, estimateId).at(-1);

/** `(state, id)` */
export const selectGeneration = createRecordSelector('generation');

/**
 * Syncs and uploads the estimate's captures, then waits for the result and pulls it. The same
 * `generationId` again waits for the same job.
 *
 * @param {object} input
 * @param {string} input.estimateId
 * @param {string} input.generationId
 * @param {'replace' | 'append'} input.mergeMode
 * @param {() => boolean} [input.isCanceled] Checked after the uploads, before the request.
 */
export const generateEstimate =
  ({ estimateId, generationId, mergeMode, isCanceled }) =>
  async dispatch => {
    await dispatch(synchronizeEstimate(estimateId));
    if (isCanceled?.()) {
      return null;
    }
    return dispatch(
      changeOnServer(api =>
        api.generateEstimate(estimateId, { generationId, mergeMode }),
      ),
    );
  };

export const cancelGeneration = generationId =>
  changeOnServer(api => api.cancelGeneration(generationId));
