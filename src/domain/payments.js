// Balances count `baseAmount`: fees never change what an estimate is owed.
import { formatPercentage } from './format';
import { calculatePercentage, subtractAmount, sumAmounts } from './money';

export const PAYMENT_LIMITS = {
  baseAmount: { minimum: 1, maximum: 950000, decimalPlaces: 2 },
  depositPct: { minimum: 10, maximum: 100, decimalPlaces: 2 },
};

export const FUNDING_METHOD_LABELS = {
  credit_card: 'credit card',
  debit_card: 'debit card',
  bank_debit: 'bank debit',
};

/** Whether the request still awaits its money. */
export function isOpenRequest({ status }) {
  return status === 'requested' || status === 'processing';
}

function sumBaseAmounts(paymentRequests) {
  return sumAmounts(paymentRequests.map(request => request.baseAmount));
}

/**
 * @param {number} total The estimate's total.
 * @param {object[]} paymentRequests The estimate's requests.
 * @returns {{paidAmount: number, requestedAmount: number, remainingAmount: number, isPaidInFull: boolean}}
 *   `requestedAmount` is open; `remainingAmount` is neither paid nor open.
 */
export function calculateBalance(total, paymentRequests) {
  const paidAmount = sumBaseAmounts(
    paymentRequests.filter(request => request.status === 'paid'),
  );
  const requestedAmount = sumBaseAmounts(paymentRequests.filter(isOpenRequest));
  const committedAmount = sumAmounts([paidAmount, requestedAmount]);
  return {
    paidAmount,
    requestedAmount,
    remainingAmount: Math.max(subtractAmount(total, committedAmount), 0),
    isPaidInFull: paidAmount >= total,
  };
}

/**
 * @param {{amountKind: 'full' | 'deposit' | 'fixed', depositPct?: number, fixedAmount?: number}} input
 * @param {{total: number, remainingAmount: number}} balance
 * @returns {number}
 */
export function calculateBaseAmount(input, { total, remainingAmount }) {
  switch (input.amountKind) {
    case 'deposit':
      return calculatePercentage(total, input.depositPct);
    case 'fixed':
      return input.fixedAmount;
    default:
      return remainingAmount;
  }
}

/**
 * The figures that the processor confirmed for a paid or refunded request. `feePayer` is who
 * covered the fee in fact, and `netPayout` is less refunds: the processor keeps its fee.
 *
 * @returns {import('./fees').Fee}
 */
export function getConfirmedFee(request) {
  return {
    feePayer:
      request.clientCharge > request.baseAmount ? 'client' : 'contractor',
    feeAmount: request.feeAmount,
    clientCharge: request.clientCharge,
    netPayout: subtractAmount(request.netPayout, request.refundedAmount),
  };
}

/** Whether the processor confirmed a payment, refunded since or not. */
export function isSettledRequest({ status }) {
  return status === 'paid' || status === 'refunded';
}

/** What the contractor keeps of an estimate's payments, after fees and refunds. */
export function calculateTotalPayout(paymentRequests) {
  return sumAmounts(
    paymentRequests
      .filter(isSettledRequest)
      .map(request => getConfirmedFee(request).netPayout),
  );
}

/** `Deposit`, `Balance`, `Full total` or `Payment`. */
export function getAmountLabel({ amountKind, isBalance }) {
  if (amountKind === 'full') {
    return isBalance ? 'Balance' : 'Full total';
  }
  return amountKind === 'deposit' ? 'Deposit' : 'Payment';
}

/** As `getAmountLabel`, with a deposit's percentage: `50% deposit`. */
export function getRequestTitle(request) {
  return request.amountKind === 'deposit'
    ? `${formatPercentage(request.depositPct)} deposit`
    : getAmountLabel(request);
}

function findRequestWithStatus(paymentRequests, statuses) {
  return paymentRequests.find(({ status }) => statuses.includes(status));
}

/** The request that rules out revising its estimate, if any. */
export function findRevisionBlocker(paymentRequests) {
  return findRequestWithStatus(paymentRequests, ['paid', 'processing']);
}

/** The request that rules out deleting its estimate, if any. */
export function findDeletionBlocker(paymentRequests) {
  return findRequestWithStatus(paymentRequests, [
    'paid',
    'processing',
    'refunded',
  ]);
}

/** Whether the estimate is accepted, and some of its total is neither paid nor requested. */
export function canRequestPayment({ status, total }, paymentRequests) {
  return (
    status === 'accepted' &&
    calculateBalance(total, paymentRequests).remainingAmount > 0
  );
}

/** Each request's creation and failure, oldest first. Release 1.0 recorded no `failedAt`. */
function listRequestSteps(paymentRequests) {
  return paymentRequests
    .flatMap(request => {
      const { status, createdAt, failedAt } = request;
      const creation = { request, time: createdAt, isFailure: false };
      const failure = { request, time: failedAt ?? createdAt, isFailure: true };
      return status === 'failed' ? [creation, failure] : [creation];
    })
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

/**
 * The latest failed request that has not been sent again, while some of the total is left to
 * request. A request made after failures resolves the one with its amount or, if none has it, all
 * of them.
 *
 * @param {{status: string, total: number}} estimate
 * @param {object[]} paymentRequests The estimate's requests.
 */
export function findUnresolvedFailure(estimate, paymentRequests) {
  const [latestFailure] = listRequestSteps(paymentRequests).reduce(
    (failures, { request, isFailure }) => {
      if (isFailure) {
        return [request, ...failures];
      }
      const resent = failures.find(
        ({ baseAmount }) => baseAmount === request.baseAmount,
      );
      return resent ? failures.filter(failure => failure !== resent) : [];
    },
    [],
  );
  return latestFailure && canRequestPayment(estimate, paymentRequests)
    ? latestFailure
    : undefined;
}

/** @returns {object[]} A sorted copy of `paymentRequests`. */
export function sortNewestFirst(paymentRequests) {
  return [...paymentRequests].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
