import { sumAmounts } from './money';
import {
  calculateBalance,
  findUnresolvedFailure,
  isOpenRequest,
} from './payments';

/** @typedef {{label: string, tone: 'neutral' | 'primary' | 'success' | 'warning' | 'danger', icon?: string}} Badge */

/** @type {Record<string, Badge>} */
export const ESTIMATE_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'primary' },
  viewed: { label: 'Viewed', tone: 'primary', icon: 'eye-outline' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'check' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
};

/** @type {Record<string, Badge>} */
export const PAYMENT_BADGES = {
  requested: { label: 'Requested', tone: 'warning' },
  processing: { label: 'Processing', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  canceled: { label: 'Canceled', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

/** Whether the proposal is with the client and undecided. */
export function isAwaitingDecision({ status }) {
  return status === 'sent' || status === 'viewed';
}

/**
 * The badge of a list row. An accepted estimate shows where its payments stand.
 *
 * @param {object} estimate
 * @param {object[]} [paymentRequests] The estimate's requests.
 * @returns {Badge}
 */
export function getEstimateBadge(estimate, paymentRequests = []) {
  if (estimate.status !== 'accepted' || paymentRequests.length === 0) {
    return ESTIMATE_BADGES[estimate.status];
  }
  if (calculateBalance(estimate.total, paymentRequests).isPaidInFull) {
    return { label: 'Paid', tone: 'success', icon: 'check' };
  }
  if (findUnresolvedFailure(estimate, paymentRequests)) {
    return { label: 'Payment failed', tone: 'danger' };
  }
  if (paymentRequests.some(({ status }) => status === 'requested')) {
    return { label: 'Payment due', tone: 'warning' };
  }
  if (paymentRequests.some(isOpenRequest)) {
    return PAYMENT_BADGES.processing;
  }
  const paidRequests = paymentRequests.filter(
    ({ status }) => status === 'paid',
  );
  if (paidRequests.length === 0) {
    return ESTIMATE_BADGES.accepted;
  }
  const isDeposit = paidRequests.every(
    ({ amountKind }) => amountKind === 'deposit',
  );
  return { label: isDeposit ? 'Deposit paid' : 'Partly paid', tone: 'success' };
}

/** The filters of the estimate list, in order. Home's four counts use the same keys. */
export const ESTIMATE_FILTERS = {
  all: { label: 'All', matches: () => true },
  drafts: { label: 'Drafts', matches: ({ status }) => status === 'draft' },
  sent: { label: 'Sent', matches: isAwaitingDecision },
  accepted: {
    label: 'Accepted',
    matches: ({ status, total }, paymentRequests) =>
      status === 'accepted' &&
      !calculateBalance(total, paymentRequests).isPaidInFull,
  },
  awaitingPayment: {
    label: 'Awaiting payment',
    matches: (_, paymentRequests) => paymentRequests.some(isOpenRequest),
  },
  paid: {
    label: 'Paid',
    matches: ({ status, total }, paymentRequests) =>
      status === 'accepted' &&
      calculateBalance(total, paymentRequests).isPaidInFull,
  },
  declined: {
    label: 'Declined',
    matches: ({ status }) => status === 'declined',
  },
  expired: { label: 'Expired', matches: ({ status }) => status === 'expired' },
};

const HOME_AMOUNT_GETTERS = {
  drafts: ({ total }) => total,
  sent: ({ total }) => total,
  accepted: ({ total }, paymentRequests) =>
    calculateBalance(total, paymentRequests).remainingAmount,
  awaitingPayment: ({ total }, paymentRequests) =>
    calculateBalance(total, paymentRequests).requestedAmount,
};

/**
 * Home's counts. The `amount` of `accepted` is left to request; that of `awaitingPayment` is open.
 *
 * @param {object[]} estimates
 * @param {Record<string, object[]>} paymentRequestsByEstimateId
 * @returns {Record<'drafts' | 'sent' | 'accepted' | 'awaitingPayment', {count: number, amount: number}>}
 */
export function summarizeEstimates(estimates, paymentRequestsByEstimateId) {
  const getRequests = ({ id }) => paymentRequestsByEstimateId[id] ?? [];
  return Object.fromEntries(
    Object.entries(HOME_AMOUNT_GETTERS).map(([filter, getAmount]) => {
      const amounts = estimates
        .filter(estimate =>
          ESTIMATE_FILTERS[filter].matches(estimate, getRequests(estimate)),
        )
        .map(estimate => getAmount(estimate, getRequests(estimate)));
      return [filter, { count: amounts.length, amount: sumAmounts(amounts) }];
    }),
  );
}
