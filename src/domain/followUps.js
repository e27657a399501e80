// The server sets `nextFollowUpAt` on sending and on viewing; the app clears or postpones it.
import { addDays, set } from 'date-fns';
import { countCalendarDays, formatLongDate, getCalendarDate } from './dates';
import { formatCount, formatMoney, getFirstName } from './format';

const SNOOZE_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

export const SNOOZE_OPTIONS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

/** @typedef {{estimate: object, client: object}} FollowUp */

/** Whether the follow-up falls on or before the calendar date `today` in `timeZone`. */
export function isFollowUpDue({ nextFollowUpAt }, today, timeZone) {
  return (
    Boolean(nextFollowUpAt) &&
    getCalendarDate(nextFollowUpAt, timeZone) <= today
  );
}

/** Such as `not opened in 3 days` or `viewed 2 days ago`. */
export function describeFollowUp(
  { status, sentAt, viewedAt },
  today,
  timeZone,
) {
  const isViewed = status === 'viewed';
  const eventDate = getCalendarDate(isViewed ? viewedAt : sentAt, timeZone);
  const dayCount = countCalendarDays(eventDate, today);
  if (dayCount < 2) {
    return `${status} ${dayCount === 1 ? 'yesterday' : 'today'}`;
  }
  const duration = formatCount(dayCount, 'day');
  return isViewed ? `viewed ${duration} ago` : `not opened in ${duration}`;
}

/** @returns {string} The timestamp of 9 AM on the phone's clock, `dayCount` days after `now`. */
export function getSnoozeTimestamp(dayCount, now = Date.now()) {
  return set(addDays(now, dayCount), SNOOZE_TIME).toISOString();
}

/**
 * The prefilled text or e-mail. It never tells the client that their view was recorded.
 *
 * @param {FollowUp} followUp
 * @param {{name: string}} business
 * @returns {{subject: string, body: string}}
 */
export function createFollowUpMessage({ estimate, client }, business) {
  const question =
    estimate.status === 'viewed'
      ? `Do you have any questions about our proposal for “${estimate.title}”?`
      : `Just making sure you got our proposal for “${estimate.title}”.`;
  return {
    subject: `Your proposal from ${business.name}: ${estimate.title}`,
    body: `Hi ${getFirstName(client.name)}, this is ${business.name}. ${question} It’s good through ${formatLongDate(estimate.validUntil)}, and you can review and accept it here: ${estimate.proposalUrl}`,
  };
}

/**
 * @param {FollowUp} followUp
 * @returns {import('../device/types').Reminder}
 */
export function createReminder({ estimate, client }) {
  const state =
    estimate.status === 'viewed'
      ? 'was viewed but has no answer yet'
      : 'hasn’t been opened yet';
  return {
    id: estimate.id,
    title: `Follow up with ${client.name}`,
    body: `${estimate.title} (${formatMoney(estimate.total)}) ${state}.`,
    timestamp: Date.parse(estimate.nextFollowUpAt),
    data: { estimateId: estimate.id },
  };
}
