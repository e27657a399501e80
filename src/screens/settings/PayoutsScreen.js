import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { StepList } from '../../components/StepList';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../store/useAsyncAction';
import { refreshPayoutStatus } from '../../store/business';
import { describeError } from '../../store/errors';
import { selectIsOwner } from '../../store/session';
import { usePayoutStatus } from './payoutStatus';
import { useOfflineReason } from '../../store/useOfflineReason';

const STATUS_SUMMARIES = {
  disabled: {
    icon: 'credit-card-off-outline',
    tone: 'neutral',
    title: 'Payments are off',
    message:
      'This Chalkline server isn’t connected to a payment processor. You can still send proposals and get them accepted.',
  },
  notStarted: {
    icon: 'bank-outline',
    title: 'Get paid by card or bank',
    message:
      'Tell the payment processor where your money goes. You’ll need your bank details.',
  },
  incomplete: {
    icon: 'bank-outline',
    tone: 'warning',
    title: 'Payout setup isn’t finished',
    message:
      'The payment processor needs more details, or is still checking them.',
  },
  ready: {
    icon: 'bank-check',
    tone: 'success',
    title: 'Payouts are ready',
    message: 'You can request payment on any accepted estimate.',
  },
};

const PAYMENT_STEPS = [
  {
    key: 'request',
    icon: 'send',
    tone: 'primary',
    title: 'You request payment',
    subtitle: 'You see the fee and what you get first.',
  },
  {
    key: 'payment',
    icon: 'credit-card-outline',
    tone: 'primary',
    title: 'Your client pays from a link',
    subtitle: 'By card or bank, with no account.',
  },
  {
    key: 'payout',
    icon: 'currency-usd',
    tone: 'success',
    title: 'The money goes to your bank',
    subtitle: 'The estimate shows it as paid.',
  },
];

/** With the `isSetupStep` param, it is the last step of Business Setup and leads on to Home. */
export function PayoutsScreen({ navigation, route }) {
  const isSetupStep = route.params?.isSetupStep ?? false;
  const dispatch = useDispatch();
  const status = usePayoutStatus();
  const isOwner = useSelector(selectIsOwner);
  const offlineReason = useOfflineReason();
  const needsSetup = status === 'notStarted' || status === 'incomplete';
  const canSetUp = needsSetup && isOwner;

  const statusCheck = useAsyncAction(async () => {
    const { payoutReady } = await dispatch(refreshPayoutStatus());
    if (!payoutReady) {
      showToast({ tone: 'warning', message: 'Payouts aren’t ready yet' });
    }
  });

  const openOnboarding = () =>
    navigation[isSetupStep ? 'replace' : 'navigate']('PayoutOnboarding');

  return (
    <Screen
      title="Payouts"
      leading={isSetupStep ? 'none' : 'back'}
      footer={
        (canSetUp || isSetupStep) && (
          <>
            {canSetUp && (
              <Button
                title={
                  status === 'incomplete'
                    ? 'Finish payout setup'
                    : 'Set up payouts'
                }
                disabledReason={offlineReason}
                onPress={openOnboarding}
              />
            )}
            {isSetupStep && (
              <Button
                title={canSetUp ? 'Do this later' : 'Continue'}
                variant={canSetUp ? 'text' : 'primary'}
                onPress={() => navigation.goBack()}
              />
            )}
          </>
        )
      }
    >
      <EmptyState
        {...STATUS_SUMMARIES[status]}
        action={
          status === 'incomplete' && isOwner
            ? {
                label: 'Check again',
                isLoading: statusCheck.isPending,
                isDisabled: Boolean(offlineReason),
                onPress: statusCheck.run,
              }
            : undefined
        }
      />
      {statusCheck.error && (
        <Notice tone="danger" message={describeError(statusCheck.error)} />
      )}
      {needsSetup && !isOwner && (
        <Notice
          icon="lock-outline"
          message="Only the owner can set up payouts."
        />
      )}
      {status !== 'disabled' && (
        <Card>
          <SectionHeading title="How you get paid" />
          <StepList steps={PAYMENT_STEPS} />
        </Card>
      )}
    </Screen>
  );
}
