import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { StepList } from '../../components/StepList';
import { formatEstimateName } from '../../domain/format';
import {
  calculateBalance,
  canRequestPayment,
  findUnresolvedFailure,
} from '../../domain/payments';
import { selectTimelineEvents } from '../../store/estimates';
import { selectPaymentRequests } from '../../store/paymentRequests';
import { FollowUpCard } from '../followUps/FollowUpCard';
import { DeliverySheet } from '../proposal/DeliverySheet';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { EstimateActionsSheet } from './EstimateActionsSheet';
import { EstimateGate } from './EstimateGate';
import { EstimateSummary } from './EstimateSummary';
import { JobCard } from './JobCard';
import { PaymentRequestSheet } from './PaymentRequestSheet';
import { PaymentsCard } from './PaymentsCard';
import { ReviseSheet } from './ReviseSheet';
import { StatusNotice } from './StatusNotice';
import { createTimelineSteps } from './timelineSteps';
import { useEstimateRecords } from './useEstimateRecords';
import { useNextStep } from './useNextStep';
import { useProposalActions } from './useProposalActions';

function EstimateDetail({ estimateId }) {
  const navigation = useNavigation();
  const records = useEstimateRecords(estimateId);
  const { business, client, estimate } = records;
  const events = useSelector(state => selectTimelineEvents(state, estimateId));
  const paymentRequests = useSelector(state =>
    selectPaymentRequests(state, estimateId),
  );
  const { resend, menuActions } = useProposalActions(records);

  const [openSheet, setOpenSheet] = useState(null);
  const [selectedRequestId, setSelectedRequestId] = useState(null);
  const selectedRequest = paymentRequests.find(
    ({ id }) => id === selectedRequestId,
  );
  const getSheetProps = name => ({
    isVisible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  function openRequest(requestId) {
    setSelectedRequestId(requestId);
    setOpenSheet('request');
  }

  function resendSelectedRequest() {
    setOpenSheet(null);
    navigation.navigate('RequestPayment', {
      estimateId,
      resendRequestId: selectedRequestId,
    });
  }

  const isAccepted = estimate.status === 'accepted';
  const { remainingAmount, isPaidInFull } = calculateBalance(
    estimate.total,
    paymentRequests,
  );
  const failedRequest = findUnresolvedFailure(estimate, paymentRequests);
  const nextStep = useNextStep({
    estimate,
    paymentRequests,
    failedRequest,
    remainingAmount,
    onOpenSheet: setOpenSheet,
    onOpenRequest: openRequest,
  });

  return (
    <Screen
      title={formatEstimateName(estimate)}
      action={{
        icon: 'dots-horizontal',
        label: 'More actions',
        onPress: () => setOpenSheet('actions'),
      }}
      extension={
        <EstimateSummary
          estimate={estimate}
          client={client}
          isPaidInFull={isAccepted && isPaidInFull}
        />
      }
      footer={nextStep && <Button {...nextStep} />}
    >
      <SyncBanner />
      <StatusNotice
        records={records}
        events={events}
        failedRequest={failedRequest}
      />
      <FollowUpCard estimate={estimate} client={client} />
      <PaymentsCard
        estimate={estimate}
        paymentRequests={paymentRequests}
        onSelect={openRequest}
      />
      <Card>
        <SectionHeading title="Timeline" />
        <StepList
          label="Timeline"
          steps={createTimelineSteps(
            events,
            paymentRequests,
            business.timeZone,
          )}
        />
      </Card>
      <JobCard records={records} />

      <EstimateActionsSheet
        estimateId={estimateId}
        extraActions={menuActions}
        {...getSheetProps('actions')}
      />
      <ReviseSheet estimateId={estimateId} {...getSheetProps('revise')} />
      <DeliverySheet
        title="Send the proposal again"
        client={client}
        onSend={resend}
        {...getSheetProps('resend')}
      />
      {selectedRequest && (
        <PaymentRequestSheet
          request={selectedRequest}
          records={records}
          onResend={
            selectedRequest.status === 'failed' &&
            canRequestPayment(estimate, paymentRequests) &&
            resendSelectedRequest
          }
          {...getSheetProps('request')}
        />
      )}
    </Screen>
  );
}

export function EstimateDetailScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <EstimateGate estimateId={estimateId} title="Estimate">
      <EstimateDetail estimateId={estimateId} />
    </EstimateGate>
  );
}
