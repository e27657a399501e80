import { useDispatch, useStore } from 'react-redux';
import { showToast } from '../../components/Toast';
import { createProposalMessage } from '../../domain/messages';
import { useDevice } from '../../store/deviceContext';
import { CodedError } from '../../store/errors';
import { prepareProposal, sendEstimate } from '../../store/proposals';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useLinkActions } from '../estimateDetail/useLinkActions';
import {
  createProposalPdf,
  haveSameContent,
  selectProposal,
} from './proposalContent';

/**
 * Syncs, renders the PDF and sends it. `run` takes the delivery channel.
 *
 * @param {object} previewedProposal From `selectProposal`. Nothing else is ever sent: if the sync
 *   brings a teammate's edit, the action fails with `proposal_outdated`.
 * @param {() => Promise<object>} loadImages From `useProposalImages`.
 */
export function useSendProposal(previewedProposal, loadImages) {
  const estimateId = previewedProposal.estimate.id;
  const dispatch = useDispatch();
  const store = useStore();
  const device = useDevice();
  const { textLink } = useLinkActions();

  return useAsyncAction(async deliveryChannel => {
    // Asked first, so that the follow-up reminder can be scheduled as soon as it exists.
    await device.permissions.request('notifications');

    const cursor = await dispatch(prepareProposal(estimateId));
    const proposal = selectProposal(store.getState(), estimateId);
    if (!proposal.estimate || !haveSameContent(previewedProposal, proposal)) {
      throw new CodedError(
        'proposal_outdated',
        `estimate ${estimateId} changed after its preview`,
      );
    }

    const images = await loadImages();
    if (images.error) {
      throw images.error;
    }
    const pdf = await createProposalPdf(device, proposal, images);
    const estimate = await dispatch(
      sendEstimate({ estimateId, deliveryChannel, cursor, pdfUri: pdf.uri }),
    );

    const { client } = proposal;
    if (deliveryChannel === 'sms') {
      await textLink(
        estimate.proposalUrl,
        createProposalMessage({ ...proposal, estimate }),
        client.phone,
      );
    } else {
      showToast({
        tone: 'success',
        message: `Proposal sent to ${client.email}`,
      });
    }
  });
}
