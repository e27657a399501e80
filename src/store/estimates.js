import { CodedError } from '../api/CodedError';
import { getDefaultValidUntil } from '../domain/dates';
import { copyEstimate } from '../sync/copies';
import { selectBusiness } from './business';
import {
  compareTimestamps,
  createGroupSelector,
  createListSelector,
  createRecordSelector,
} from './selectorHelpers';
import {
  changeOnServer,
  createRecords,
  deleteRecord,
  editRecords,
  updateRecord,
} from './thunkHelpers';

const compareCreation = compareTimestamps('createdAt');
const getRank = ({ number }) => number ?? Number.MAX_SAFE_INTEGER;
const compareNewestFirst = (left, right) =>
  getRank(right) - getRank(left) || compareCreation(right, left);

/** Newest first. An estimate's `number` is null until the server has received it. */
export const selectEstimates = createListSelector(
  'estimate',
  compareNewestFirst,
);

/** `(state, id)`. The totals are the phone's own while changes to the estimate wait. */
export const selectEstimate = createRecordSelector('estimate');

/** `(state, clientId)`, newest first. */
export const selectClientEstimates = createGroupSelector(
  'estimate',
  'clientId',
  compareNewestFirst,
);

/** `(state, estimateId)`, oldest first. Requires `useEstimateDetails`. */
export const selectTimelineEvents = createGroupSelector(
  'timelineEvent',
  'estimateId',
  compareTimestamps('occurredAt'),
);

/** Resolves the new id. @param {{clientId: string, title: string}} fields */
export const createEstimate = fields => async (dispatch, getState) => {
  const { taxRatePct, timeZone } = selectBusiness(getState());
  const defaults = { taxRatePct, validUntil: getDefaultValidUntil(timeZone) };
  const [id] = await dispatch(
    createRecords('estimate', [{ ...defaults, ...fields }]),
  );
  return id;
};

/** @param {import('./thunkHelpers').Update} update */
export const updateEstimate = update => updateRecord('estimate', update);

export const deleteEstimate = id => deleteRecord('estimate', id);

/** Creates a draft with the scope, line items, discount and tax rate. Resolves its id. */
export const duplicateEstimate = id => async (dispatch, getState) => {
  const { timeZone } = selectBusiness(getState());
  let edits;
  await dispatch(
    editRecords(view => {
      const estimate = view.getRecord('estimate', id);
      if (!estimate) {
        throw new CodedError('record_deleted', `estimate ${id} does not exist`);
      }
      edits = copyEstimate(
        { ...estimate, validUntil: getDefaultValidUntil(timeZone) },
        view.listChildren('lineItem', id),
        timeZone,
      );
      return edits;
    }, id),
  );
  return edits[0].id;
};

/** Rejects with `estimate_changed` if the status or version on screen is out of date. */
export const reviseEstimate = id => (dispatch, getState) => {
  const { status, version } = selectEstimate(getState(), id);
  const body = { expectedStatus: status, expectedVersion: version };
  return dispatch(
    changeOnServer(api => api.reviseEstimate(id, body), 'estimate'),
  );
};
