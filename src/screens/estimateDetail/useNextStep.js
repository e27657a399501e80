import { useNavigation } from '@react-navigation/native';
import { sortNewestFirst } from '../../domain/payments';
import { useOfflineReason } from '../../store/useOfflineReason';
import { replaceEstimateScreens } from './estimateNavigation';

/**
 * The main action for the estimate's status.
 *
 * @param {object} options
 * @param {object} options.estimate
 * @param {object[]} options.paymentRequests
 * @param {object} [options.failedRequest] The request to send again.
 * @param {number} options.remainingAmount
 * @param {(sheet: 'resend' | 'revise') => void} options.onOpenSheet
 * @param {(requestId: string) => void} options.onOpenRequest
 * @returns {object | undefined} The props of a Button, or undefined when nothing is left to do.
 */
export function useNextStep({
  estimate,
  paymentRequests,
  failedRequest,
  remainingAmount,
  onOpenSheet,
  onOpenRequest,
}) {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const estimateId = estimate.id;

  function getPaymentStep() {
    if (remainingAmount === 0) {
      const openRequest = sortNewestFirst(paymentRequests).find(
        ({ status }) => status === 'requested',
      );
      return (
        openRequest && {
          title: 'Share payment link',
          icon: 'share-variant-outline',
          onPress: () => onOpenRequest(openRequest.id),
        }
      );
    }
    const requestTitle =
      remainingAmount < estimate.total
        ? 'Request the balance'
        : 'Request payment';
    return {
      title: failedRequest ? 'Re-send request' : requestTitle,
      disabledReason: offlineReason,
      onPress: () =>
        navigation.navigate('RequestPayment', {
          estimateId,
          resendRequestId: failedRequest?.id,
        }),
    };
  }

  switch (estimate.status) {
    case 'draft':
      return {
        title: 'Edit draft',
        onPress: () => replaceEstimateScreens(navigation, estimateId, 'Editor'),
      };
    case 'accepted':
      return getPaymentStep();
    case 'declined':
    case 'expired':
      return {
        title: 'Revise',
        icon: 'pencil-outline',
        onPress: () => onOpenSheet('revise'),
      };
    default:
      return {
        title: 'Send again',
        icon: 'send',
        disabledReason: offlineReason,
        onPress: () => onOpenSheet('resend'),
      };
  }
}
