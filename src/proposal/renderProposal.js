import Mustache from 'mustache';
import { formatLongDate } from '../domain/dates';
import { FEE_DISCLOSURE } from '../domain/fees';
import { formatMoney, formatQuantity, getInitials } from '../domain/format';
import {
  calculateLineTotal,
  calculateTotals,
  listTotalRows,
} from '../domain/totals';
import { PAGINATION_SCRIPT } from './paginationScript';
import { PROPOSAL_STYLES } from './proposalStyles';
import { PROPOSAL_TEMPLATE } from './proposalTemplate';

const PHOTOS_PER_ROW = 3;
const MAX_FILE_NAME_LENGTH = 60;

function splitParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(Boolean);
}

function groupPhotoRows(dataUris) {
  const rowCount = Math.ceil(dataUris.length / PHOTOS_PER_ROW);
  return Array.from({ length: rowCount }, (_, index) =>
    dataUris.slice(index * PHOTOS_PER_ROW, (index + 1) * PHOTOS_PER_ROW),
  );
}

/** The first block of a section holds its heading, so that the two share a page. */
function createSectionBlocks(values) {
  return values.map((value, index) => ({ value, isFirst: index === 0 }));
}

function createLineItemView(lineItem) {
  return {
    description: lineItem.description,
    quantity: formatQuantity(lineItem.qty, lineItem.unit),
    unitPrice: formatMoney(lineItem.unitPrice),
    lineTotal: formatMoney(calculateLineTotal(lineItem)),
  };
}

/**
 * The proposal as a self-contained HTML document, for both the preview and the PDF.
 *
 * @param {object} proposal
 * @param {object} proposal.business
 * @param {object} proposal.client
 * @param {object} proposal.estimate
 * @param {object[]} proposal.lineItems In display order.
 * @param {string} proposal.date The calendar date of issue.
 * @param {string | null} proposal.logoDataUri
 * @param {string[]} proposal.photoDataUris
 * @param {{isPaginated?: boolean}} [options] True for the PDF; the preview runs no script.
 * @returns {string}
 */
export function renderProposalHtml(
  { business, client, estimate, lineItems, date, logoDataUri, photoDataUris },
  { isPaginated = false } = {},
) {
  const totals = calculateTotals(lineItems, estimate);
  return Mustache.render(PROPOSAL_TEMPLATE, {
    styles: PROPOSAL_STYLES,
    paginationScript: isPaginated && PAGINATION_SCRIPT,
    documentTitle: `Proposal from ${business.name}`,
    logoDataUri,
    businessName: business.name,
    businessInitials: getInitials(business.name),
    businessPhone: business.phone,
    licenseNo: business.licenseNo,
    reference: estimate.number
      ? `#${estimate.number} · version ${estimate.version}`
      : 'Draft',
    clientName: client.name,
    clientDetails: [client.jobAddress, client.phone, client.email].filter(
      Boolean,
    ),
    date: formatLongDate(date),
    validUntil: formatLongDate(estimate.validUntil),
    title: estimate.title,
    scopeParagraphs: createSectionBlocks(splitParagraphs(estimate.scopeText)),
    lineItems: lineItems.map(createLineItemView),
    totalRows: listTotalRows(totals, estimate.taxRatePct),
    photoRows: createSectionBlocks(groupPhotoRows(photoDataUris)),
    termsParagraphs: createSectionBlocks([
      ...splitParagraphs(business.termsText),
      ...(business.feePayer === 'client' ? [FEE_DISCLOSURE] : []),
    ]),
  });
}

/** Such as `Proposal-1042-Dana-Whitfield`: safe in a path and a URI, without an extension. */
export function getProposalFileName(estimate, client) {
  const clientWords = client.name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[A-Za-z0-9]+/g);
  return ['Proposal', estimate.number, ...(clientWords ?? [])]
    .filter(Boolean)
    .join('-')
    .slice(0, MAX_FILE_NAME_LENGTH);
}
