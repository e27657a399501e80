import { formatDuration, formatTimer } from './durations';

test.each([
  [0, '0:00'],
  [9.9, '0:09'],
  [84, '1:24'],
  [600, '10:00'],
])('formatTimer writes %d seconds as %s', (durationSec, expected) => {
  expect(formatTimer(durationSec)).toBe(expected);
});

test.each([
  [0, '0 sec'],
  [45, '45 sec'],
  [84, '1 min 24 sec'],
  [120, '2 min'],
])('formatDuration writes %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
