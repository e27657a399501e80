import { changeOnServer } from './thunkHelpers';
import {
  synchronizeEstimate,
  synchronizeRecipient,
} from './synchronizeEstimate';

/**
 * Brings the estimate, its client and the business level with the server, and resolves the cursor
 * for `sendEstimate`. Read the records for the PDF right after it.
 */
export const prepareProposal = synchronizeEstimate;

/**
 * Resolves the sent estimate. Rejects with `proposal_outdated` if the records changed after `cursor`.
 *
 * @param {{estimateId: string, deliveryChannel: 'email' | 'sms', cursor: number, pdfUri: string}} input
 */
export const sendEstimate = ({ estimateId, deliveryChannel, cursor, pdfUri }) =>
  changeOnServer(
    api =>
      api.sendEstimate(estimateId, {
        deliveryChannel,
        cursor,
        pdf: { uri: pdfUri, mimeType: 'application/pdf' },
      }),
    'estimate',
  );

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
