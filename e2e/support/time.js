import { TIME_ZONE } from './baseConfig';

/** A timestamp's time of day in the test business's time zone, such as `9:12 AM`. */
export function formatBusinessTime(timestamp) {
  return new Date(timestamp)
    .toLocaleTimeString('en-US', { timeZone: TIME_ZONE, timeStyle: 'short' })
    .replace(/\s/, ' ');
}
