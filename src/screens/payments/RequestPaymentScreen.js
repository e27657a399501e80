import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import {
  DEFAULT_PAYMENT_FORM,
  createResendForm,
} from '../../domain/paymentQuote';
import { calculateBalance } from '../../domain/payments';
import { createId } from '../../store/ids';
import { selectPaymentRequests } from '../../store/paymentRequests';
import { selectAccount } from '../../store/session';
import { EstimateGate } from '../estimateDetail/EstimateGate';
import { useEstimateRecords } from '../estimateDetail/useEstimateRecords';
import { PaymentFields } from './PaymentFields';
import { PaymentFormProvider } from './PaymentFormProvider';
import { SendRequestFooter } from './SendRequestFooter';

const TITLE = 'Request payment';

function getUnavailableState(
  { estimate, client },
  paymentsEnabled,
  remainingAmount,
) {
  if (estimate.status !== 'accepted') {
    return {
      icon: 'file-clock-outline',
      title: 'Not accepted yet',
      message: `You can request payment once ${client.name} accepts the proposal.`,
    };
  }
  if (!paymentsEnabled) {
    return {
      icon: 'credit-card-off-outline',
      title: 'Payments are off',
      message:
        'This server isn’t set up to take payments. Ask whoever runs it to turn them on.',
    };
  }
  if (remainingAmount === 0) {
    return {
      icon: 'check-decagram-outline',
      tone: 'success',
      title: 'Nothing left to request',
      message: 'The whole total has been requested or paid.',
    };
  }
  return null;
}

function RequestPayment({ estimateId, resendRequestId }) {
  const navigation = useNavigation();
  const records = useEstimateRecords(estimateId);
  const { paymentsEnabled } = useSelector(selectAccount);
  const paymentRequests = useSelector(state =>
    selectPaymentRequests(state, estimateId),
  );
  const [requestId] = useState(createId);
  // The count retires a draft once any request is created, even one whose response was lost.
  const [draftKey] = useState(
    `paymentRequest:${resendRequestId ?? estimateId}:${paymentRequests.length}`,
  );

  // Leaving out this screen's own request keeps its figures still while it closes.
  const otherRequests = paymentRequests.filter(({ id }) => id !== requestId);
  const { remainingAmount } = calculateBalance(
    records.estimate.total,
    otherRequests,
  );
  const unavailableState = getUnavailableState(
    records,
    paymentsEnabled,
    remainingAmount,
  );
  if (unavailableState) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          tone="neutral"
          action={{
            label: 'Back to the estimate',
            onPress: () => navigation.goBack(),
          }}
          {...unavailableState}
        />
      </Screen>
    );
  }

  const failedRequest = paymentRequests.find(
    ({ id }) => id === resendRequestId,
  );
  return (
    <PaymentFormProvider
      requestId={requestId}
      records={records}
      remainingAmount={remainingAmount}
      defaultValues={
        failedRequest
          ? createResendForm(failedRequest, remainingAmount)
          : DEFAULT_PAYMENT_FORM
      }
      draftKey={draftKey}
    >
      <Screen title={TITLE} footer={<SendRequestFooter />}>
        <PaymentFields />
      </Screen>
    </PaymentFormProvider>
  );
}

export function RequestPaymentScreen({ route }) {
  return (
    <EstimateGate estimateId={route.params.estimateId} title={TITLE}>
      <RequestPayment {...route.params} />
    </EstimateGate>
  );
}
