import {
  formatLongDate,
  formatTime,
  formatTimestamp,
  getDefaultValidUntil,
  getToday,
  hasDatePassed,
} from './dates';

const LOS_ANGELES = 'America/Los_Angeles';

test.each([
  ['Pacific/Honolulu', '2027-03-31'],
  ['America/New_York', '2027-04-01'],
])('at 05:00 UTC on April 1, the date in %s is %s', (timeZone, expected) => {
  expect(getToday(timeZone, '2027-04-01T05:00:00Z')).toBe(expected);
});

test.each([
  ['2027-03-10T23:59:59-08:00', false],
  ['2027-03-11T00:00:00-08:00', true],
])('at %s, March 10 has passed in Los Angeles: %s', (now, expected) => {
  expect(hasDatePassed('2027-03-10', LOS_ANGELES, now)).toBe(expected);
});

test('an estimate is valid for 30 calendar days across a clock change', () => {
  expect(getDefaultValidUntil(LOS_ANGELES, '2027-03-01T23:30:00-08:00')).toBe(
    '2027-03-31',
  );
});

test('a calendar date is written in full', () => {
  expect(formatLongDate('2027-03-31')).toBe('March 31, 2027');
});

test.each([
  ['2027-01-10T00:05:00-08:00', '12:05 AM'],
  ['2027-01-10T12:05:00-08:00', '12:05 PM'],
])('%s is %s in Los Angeles', (timestamp, expected) => {
  expect(formatTime(timestamp, LOS_ANGELES)).toBe(expected);
});

test.each([
  ['2027-01-10T17:12:00Z', 'Today, 9:12 AM'],
  ['2027-01-10T02:05:00Z', 'Yesterday, 6:05 PM'],
  ['2027-01-07T22:20:00Z', 'Jan 7, 2:20 PM'],
  ['2026-12-07T22:20:00Z', 'Dec 7, 2026, 2:20 PM'],
])('%s reads %s in the business’s time zone', (timestamp, expected) => {
  expect(formatTimestamp(timestamp, LOS_ANGELES, '2027-01-10T20:00:00Z')).toBe(
    expected,
  );
});
