import { formatTimestamp } from '../../domain/dates';
import { formatMoney } from '../../domain/format';
import { FUNDING_METHOD_LABELS, getAmountLabel } from '../../domain/payments';

const GENERIC_LABEL = 'Payment';
const CHANNEL_LABELS = { email: 'e-mail', sms: 'text' };

function describeDelivery(verb, { deliveryChannel, detail }) {
  return {
    title: `${verb} by ${CHANNEL_LABELS[deliveryChannel]}`,
    detail,
    icon: deliveryChannel === 'sms' ? 'message-text-outline' : 'email-outline',
    tone: 'primary',
  };
}

/** `Deposit`, `Balance` or `Payment`. */
export function getEventLabel(request) {
  const isNamed = request?.amountKind === 'deposit' || request?.isBalance;
  return isNamed ? getAmountLabel(request) : GENERIC_LABEL;
}

function describePayment(request, label) {
  const subject = label === GENERIC_LABEL ? 'Paid' : `${label} paid`;
  return request?.paidMethod
    ? `${subject} by ${FUNDING_METHOD_LABELS[request.paidMethod]}`
    : subject;
}

/**
 * Each function takes the event, and for a payment event its request and that request's label.
 * A `note` follows the time; a `detail` gets its own line.
 */
const EVENT_DESCRIBERS = {
  created: () => ({ title: 'Created', icon: 'plus' }),
  sent: event =>
    describeDelivery(
      event.estimateVersion > 1
        ? `Version ${event.estimateVersion} sent`
        : 'Sent',
      event,
    ),
  resent: event => describeDelivery('Sent again', event),
  delivery_failed: ({ detail }) => ({
    title: 'E-mail couldn’t be delivered',
    detail,
    icon: 'email-alert-outline',
    tone: 'danger',
  }),
  viewed: () => ({ title: 'Viewed', icon: 'eye-outline', tone: 'primary' }),
  accepted: ({ detail }) => ({
    title: `Accepted by ${detail}`,
    icon: 'draw',
    tone: 'success',
  }),
  declined: ({ detail }) => ({
    title: 'Declined',
    detail: detail && `“${detail}”`,
    icon: 'close',
    tone: 'danger',
  }),
  expired: () => ({ title: 'Expired', icon: 'calendar-remove-outline' }),
  revised: ({ estimateVersion }) => ({
    title: `Revised to version ${estimateVersion}`,
    icon: 'pencil-outline',
  }),
  payment_requested: (_, request, label) => ({
    title: `${label} requested`,
    note: request && formatMoney(request.baseAmount),
    icon: 'send',
    tone: 'primary',
  }),
  payment_processing: () => ({
    title: 'Bank payment on its way',
    detail: 'It takes a few business days to clear.',
    icon: 'bank-outline',
    tone: 'warning',
  }),
  payment_paid: ({ amount }, request, label) => ({
    title: describePayment(request, label),
    note: `you get ${formatMoney(amount)}`,
    icon: 'currency-usd',
    tone: 'success',
  }),
  payment_failed: ({ detail }, _, label) => ({
    title: `${label} failed`,
    detail,
    icon: 'alert-outline',
    tone: 'danger',
  }),
  payment_canceled: (_, __, label) => ({
    title: `${label} request canceled`,
    icon: 'cancel',
  }),
  payment_partially_refunded: ({ amount }, _, label) => ({
    title: `${label} partly refunded`,
    note: formatMoney(amount),
    icon: 'cash-refund',
    tone: 'warning',
  }),
  payment_refunded: ({ amount }, _, label) => ({
    title: `${label} refunded`,
    note: formatMoney(amount),
    icon: 'cash-refund',
  }),
};

/**
 * @param {object[]} events Oldest first. Kinds that this release does not know are skipped.
 * @param {object[]} paymentRequests
 * @param {string} timeZone
 * @returns {import('../../components/StepList').Step[]} Newest first.
 */
export function createTimelineSteps(events, paymentRequests, timeZone) {
  return events
    .filter(event => EVENT_DESCRIBERS[event.kind])
    .map(event => {
      const request = paymentRequests.find(
        ({ id }) => id === event.paymentRequestId,
      );
      const label = getEventLabel(request);
      const { note, detail, ...step } = EVENT_DESCRIBERS[event.kind](
        event,
        request,
        label,
      );
      const time = formatTimestamp(event.occurredAt, timeZone);
      const summary = note ? `${time} · ${note}` : time;
      return {
        ...step,
        key: event.id,
        subtitle: detail ? `${summary}\n${detail}` : summary,
      };
    })
    .reverse();
}
