import { useSelector } from 'react-redux';
import { selectBusiness } from '../../store/business';
import { selectAccount } from '../../store/session';

export const PAYOUT_BADGES = {
  disabled: { label: 'Off', tone: 'neutral' },
  notStarted: { label: 'Not set up', tone: 'warning' },
  incomplete: { label: 'Not finished', tone: 'warning' },
  ready: { label: 'Ready', tone: 'success', icon: 'check' },
};

/** @returns {keyof typeof PAYOUT_BADGES} */
export function usePayoutStatus() {
  const { paymentsEnabled } = useSelector(selectAccount);
  const { payoutReady, payoutAccountId } = useSelector(selectBusiness);
  if (!paymentsEnabled) {
    return 'disabled';
  }
  if (payoutReady) {
    return 'ready';
  }
  return payoutAccountId ? 'incomplete' : 'notStarted';
}
