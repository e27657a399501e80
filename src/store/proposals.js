import { CodedError, isRejection } from '../api/CodedError';
import { selectEstimate } from './estimates';
import { synchronize } from './syncStatus';
import { changeOnServer } from './thunkHelpers';
import {
  synchronizeEstimate,
  synchronizeRecipient,
} from './synchronizeEstimate';

const MAX_PDF_BYTES = 25 * 1024 * 1024;

/**
 * Brings the estimate, its client and the business level with the server, and resolves the cursor
 * for `sendEstimate`. Read the records for the PDF right after it.
 */
export const prepareProposal = synchronizeEstimate;

/** Resolves the estimate if a pull shows that it has been sent. */
const findSentEstimate = estimateId => async (dispatch, getState) => {
  await Promise.allSettled([dispatch(synchronize())]);
  const estimate = selectEstimate(getState(), estimateId);
  return estimate?.status === 'draft' ? undefined : estimate;
};

/**
 * Resolves the sent estimate, also if only the response was lost. Rejects with `proposal_outdated`
 * if the records changed after `cursor`, and with `pdf_too_large` before any upload.
 *
 * @param {{estimateId: string, deliveryChannel: 'email' | 'sms', cursor: number, pdfUri: string}} input
 */
export const sendEstimate =
  ({ estimateId, deliveryChannel, cursor, pdfUri }) =>
  async (dispatch, getState, { device }) => {
    const pdf = { uri: pdfUri, mimeType: 'application/pdf' };
    const byteCount = await device.files.getSize(pdf);
    if (byteCount > MAX_PDF_BYTES) {
      throw new CodedError(
        'pdf_too_large',
        `the PDF has ${byteCount} bytes, and the limit is ${MAX_PDF_BYTES}`,
      );
    }
    const body = { deliveryChannel, cursor, pdf };
    try {
      return await dispatch(
        changeOnServer(api => api.sendEstimate(estimateId, body), 'estimate'),
      );
    } catch (error) {
      const estimate =
        !isRejection(error) && (await dispatch(findSentEstimate(estimateId)));
      if (!estimate) {
        throw error;
      }
      return estimate;
    }
  };

/** @param {{estimateId: string, deliveryChannel: 'email' | 'sms'}} input */
export const resendEstimate =
  ({ estimateId, deliveryChannel }) =>
  async dispatch => {
    await dispatch(synchronizeRecipient(estimateId));
    return dispatch(
      changeOnServer(
        api => api.resendEstimate(estimateId, { deliveryChannel }),
        'estimate',
      ),
    );
  };
