import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { findRevisionBlocker, isOpenRequest } from '../../domain/payments';
import { describeError } from '../../store/errors';
import { reviseEstimate } from '../../store/estimates';
import { selectPaymentRequests } from '../../store/paymentRequests';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useOfflineReason } from '../../store/useOfflineReason';
import { replaceEstimateScreens } from './estimateNavigation';
import { useEstimateRecords } from './useEstimateRecords';

const REFUSAL_MESSAGES = {
  paid: 'A payment has been made on it, so the agreed price stays as it is. Put any extra work on a new estimate.',
  processing:
    'A bank payment for it is on its way, so the agreed price stays as it is. Put any extra work on a new estimate.',
};

function describeRevision({ estimate, client }, paymentRequests) {
  return [
    `It goes back to draft as version ${estimate.version + 1}, and the link you sent stops working.`,
    estimate.status === 'accepted' &&
      `${client.name} will need to accept it again.`,
    paymentRequests.some(isOpenRequest) &&
      'Unpaid payment requests are canceled.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Confirms a revision, or explains why a payment rules it out. */
export function ReviseSheet({ estimateId, isVisible, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const records = useEstimateRecords(estimateId);
  const paymentRequests = useSelector(state =>
    selectPaymentRequests(state, estimateId),
  );
  const offlineReason = useOfflineReason();
  const blocker = findRevisionBlocker(paymentRequests);

  const revise = useAsyncAction(async () => {
    await dispatch(reviseEstimate(estimateId));
    onClose();
    replaceEstimateScreens(navigation, estimateId, 'Editor');
  });

  function close() {
    revise.clearError();
    onClose();
  }

  function startNewEstimate() {
    close();
    navigation.navigate('NewEstimate', { clientId: records.client.id });
  }

  if (blocker) {
    return (
      <ConfirmSheet
        isVisible={isVisible}
        onClose={close}
        title="This estimate can’t be revised"
        message={REFUSAL_MESSAGES[blocker.status]}
        confirmLabel="New estimate for extra work"
        cancelLabel="Not now"
        onConfirm={startNewEstimate}
      />
    );
  }
  return (
    <ConfirmSheet
      isVisible={isVisible && records.estimate.status !== 'draft'}
      onClose={close}
      title="Revise this estimate?"
      message={describeRevision(records, paymentRequests)}
      confirmLabel="Start new version"
      isLoading={revise.isPending}
      disabledReason={offlineReason}
      error={revise.error && describeError(revise.error)}
      onConfirm={revise.run}
    />
  );
}
