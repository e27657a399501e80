import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { findDeletionBlocker, isOpenRequest } from '../../domain/payments';
import { describeError } from '../../store/errors';
import { deleteEstimate } from '../../store/estimates';
import { selectPaymentRequests } from '../../store/paymentRequests';
import { useAsyncAction } from '../../store/useAsyncAction';
import { replaceEstimateScreens } from './estimateNavigation';
import { useEstimateRecords } from './useEstimateRecords';

function describeDeletion(estimate, paymentRequests) {
  return [
    `“${estimate.title}” is removed for good, with its items, notes and photos.`,
    estimate.status !== 'draft' && 'The link you sent stops working.',
    paymentRequests.some(isOpenRequest) &&
      'Unpaid payment requests are canceled.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Confirms a deletion, or explains why a payment rules it out. */
export function DeleteSheet({ estimateId, isVisible, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { estimate } = useEstimateRecords(estimateId);
  const paymentRequests = useSelector(state =>
    selectPaymentRequests(state, estimateId),
  );

  const deletion = useAsyncAction(async () => {
    await dispatch(deleteEstimate(estimateId));
    showToast({ message: 'Estimate deleted' });
    replaceEstimateScreens(navigation, estimateId);
  });

  if (findDeletionBlocker(paymentRequests)) {
    return (
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        title="This estimate can’t be deleted"
        message="Money has moved on it, so it stays in your records."
        footer={<Button title="OK" variant="tinted" onPress={onClose} />}
      />
    );
  }
  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Delete this estimate?"
      message={describeDeletion(estimate, paymentRequests)}
      confirmLabel="Delete estimate"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={deletion.run}
    />
  );
}
