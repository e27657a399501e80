import {
  compareTimestamps,
  createGroupsSelector,
  createRecordSelector,
  NO_RECORDS,
} from './selectorHelpers';
import { synchronizeRecipient } from './synchronizeEstimate';
import { changeOnServer, runWithPullOnConflict } from './thunkHelpers';

/** `{[estimateId]: requests}`, each oldest first. An estimate without requests has no entry. */
export const selectPaymentRequestsByEstimateId = createGroupsSelector(
  'paymentRequest',
  'estimateId',
  compareTimestamps('createdAt'),
);

/** Oldest first. */
export const selectPaymentRequests = (state, estimateId) =>
  selectPaymentRequestsByEstimateId(state)[estimateId] ?? NO_RECORDS;

/** `(state, id)` */
export const selectPaymentRequest = createRecordSelector('paymentRequest');

/** Takes a `PaymentPreviewInput` and resolves a `PaymentPreview`. */
export const previewPaymentRequest = input =>
  runWithPullOnConflict(api => api.previewPaymentRequest(input));

/** Takes a `PaymentRequestInput`. A retry with the same `id` creates no second request. */
export const createPaymentRequest = input => async dispatch => {
  await dispatch(synchronizeRecipient(input.estimateId));
  return dispatch(
    changeOnServer(api => api.createPaymentRequest(input), 'paymentRequest'),
  );
};

export const cancelPaymentRequest = id =>
  changeOnServer(api => api.cancelPaymentRequest(id), 'paymentRequest');
