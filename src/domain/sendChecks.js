import { hasDatePassed } from './dates';
import { calculateTotals } from './totals';

/**
 * The error code with which the server would refuse to send this draft, if any.
 *
 * @param {{business: object, client: object, estimate: object, lineItems: object[]}} proposal
 * @returns {'no_line_items' | 'client_contact_missing' | 'discount_exceeds_subtotal' | 'valid_until_passed' | undefined}
 */
export function findSendRefusal(
  { business, client, estimate, lineItems },
  now = Date.now(),
) {
  if (lineItems.length === 0) {
    return 'no_line_items';
  }
  if (!client.email && !client.phone) {
    return 'client_contact_missing';
  }
  if (estimate.discountAmt > calculateTotals(lineItems, estimate).subtotal) {
    return 'discount_exceeds_subtotal';
  }
  if (hasDatePassed(estimate.validUntil, business.timeZone, now)) {
    return 'valid_until_passed';
  }
  return undefined;
}
