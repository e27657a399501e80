import { useDispatch } from 'react-redux';
import { showToast } from '../../components/Toast';
import { createProposalMessage } from '../../domain/messages';
import { resendEstimate } from '../../store/proposals';
import { useOfflineReason } from '../../store/useOfflineReason';
import { showErrorToast } from '../forms/showErrorToast';
import { useLinkActions } from './useLinkActions';

/**
 * What can be done with a proposal that has been sent.
 *
 * @param {{business: object, client: object, estimate: object}} records
 * @returns {{resend: (deliveryChannel: 'email' | 'sms') => Promise<void>, menuActions: object[]}}
 */
export function useProposalActions(records) {
  const { client, estimate } = records;
  const { proposalUrl } = estimate;
  const dispatch = useDispatch();
  const offlineReason = useOfflineReason();
  const { openLink, shareLink, textLink } = useLinkActions();

  async function resend(deliveryChannel) {
    try {
      await dispatch(
        resendEstimate({ estimateId: estimate.id, deliveryChannel }),
      );
    } catch (error) {
      showErrorToast(error);
      return;
    }
    if (deliveryChannel === 'sms') {
      await textLink(proposalUrl, createProposalMessage(records), client.phone);
    } else {
      showToast({ tone: 'success', message: `Sent again to ${client.email}` });
    }
  }

  const menuActions = [
    {
      label: 'View as client',
      description: 'Doesn’t count as a view',
      icon: 'eye-outline',
      disabledReason: offlineReason,
      onPress: () => openLink(`${proposalUrl}?preview=1`),
    },
    {
      label: 'Open the PDF',
      icon: 'file-pdf-box',
      disabledReason: offlineReason,
      onPress: () => openLink(`${proposalUrl}/pdf`),
    },
    {
      label: 'Share proposal link',
      icon: 'share-variant-outline',
      onPress: () => shareLink(proposalUrl, createProposalMessage(records)),
    },
  ];

  return { resend, menuActions: proposalUrl ? menuActions : [] };
}
