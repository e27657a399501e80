// A `date` is a calendar date (`2027-03-31`), the same in every time zone. A `timestamp` is an
// ISO 8601 string, a Date or epoch milliseconds, and is shown in the business's `timeZone`.
import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

const DEFAULT_VALIDITY_DAYS = 30;

const wallClockFormats = new Map();

// Hermes implements the numeric fields of Intl.DateTimeFormat on both platforms.
function getWallClockFormat(timeZone) {
  if (!wallClockFormats.has(timeZone)) {
    wallClockFormats.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        minute: '2-digit',
        hour12: false,
      }),
    );
  }
  return wallClockFormats.get(timeZone);
}

function getWallClock(timestamp, timeZone) {
  const [month, day, year, hour, minute] = getWallClockFormat(timeZone)
    .format(new Date(timestamp))
    .match(/\d+/g);
  return { date: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute };
}

/** @returns {string} The calendar date of `timestamp` in `timeZone`. */
export function getCalendarDate(timestamp, timeZone) {
  return getWallClock(timestamp, timeZone).date;
}

/** @returns {string} Today's calendar date in `timeZone`. */
export function getToday(timeZone, now = Date.now()) {
  return getCalendarDate(now, timeZone);
}

/** @returns {string} The phone's IANA time zone name. */
export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** @returns {Date} Midnight of `date` on the phone's clock. */
function toLocalDate(date) {
  return parseISO(date);
}

/** @param {Date} localDate @returns {string} */
function fromLocalDate(localDate) {
  return format(localDate, 'yyyy-MM-dd');
}

/** @returns {string} The calendar date `dayCount` days after `date`. */
function addCalendarDays(date, dayCount) {
  return fromLocalDate(addDays(toLocalDate(date), dayCount));
}

/** @returns {number} The days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countCalendarDays(startDate, endDate) {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** @returns {string} The `validUntil` of a new estimate. */
export function getDefaultValidUntil(timeZone, now = Date.now()) {
  return addCalendarDays(getToday(timeZone, now), DEFAULT_VALIDITY_DAYS);
}

/** `date` lasts through 23:59:59 in `timeZone`. */
export function hasDatePassed(date, timeZone, now = Date.now()) {
  return date < getToday(timeZone, now);
}

/** `2027-03-31` gives `March 31, 2027`. */
export function formatLongDate(date) {
  return format(toLocalDate(date), 'MMMM d, yyyy');
}

/** `2027-03-31` gives `Mar 31`, or `Mar 31, 2027` if `today` is in another year. */
export function formatShortDate(date, today = date) {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return format(toLocalDate(date), isSameYear ? 'MMM d' : 'MMM d, yyyy');
}

/** `Today`, `Yesterday`, `Tomorrow` or a short date. */
function formatRelativeDate(date, today) {
  const names = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
  return names[countCalendarDays(today, date)] ?? formatShortDate(date, today);
}

/** Such as `9:12 AM`. */
export function formatTime(timestamp, timeZone) {
  const { hour, minute } = getWallClock(timestamp, timeZone);
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Such as `Today, 9:12 AM` or `Jan 7, 2:20 PM`. */
export function formatTimestamp(timestamp, timeZone, now = Date.now()) {
  const day = formatRelativeDate(
    getCalendarDate(timestamp, timeZone),
    getToday(timeZone, now),
  );
  return `${day}, ${formatTime(timestamp, timeZone)}`;
}
