// The prefilled texts that carry a link to the client.
import { FEE_DISCLOSURE, isFeePassedOn } from './fees';
import { formatMoney } from './format';
import { getAmountLabel } from './payments';

/** @param {{business: object, client: object, estimate: object}} records @returns {string} */
export function createProposalMessage({ business, client, estimate }) {
  return `Hi ${client.name}, here is your proposal from ${business.name} for ${estimate.title}: ${estimate.proposalUrl}`;
}

/** @param {{business: object, client: object, estimate: object, request: object}} records @returns {string} */
export function createPaymentMessage({ business, client, estimate, request }) {
  const amountLabel = getAmountLabel(request).toLowerCase();
  const feeNote = isFeePassedOn(request.feeBreakdowns)
    ? ` ${FEE_DISCLOSURE}`
    : '';
  return `Hi ${client.name}, ${business.name} requests the ${amountLabel} of ${formatMoney(request.baseAmount)} for ${estimate.title}.${feeNote} Pay here: ${request.linkUrl}`;
}
