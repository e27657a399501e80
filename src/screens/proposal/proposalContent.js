import { createSelector } from '@reduxjs/toolkit';
import { getToday } from '../../domain/dates';
import {
  getProposalFileName,
  renderProposalHtml,
} from '../../proposal/renderProposal';
import { selectBusiness } from '../../store/business';
import { selectCaptures } from '../../store/captures';
import { selectClient } from '../../store/clients';
import { selectEstimate } from '../../store/estimates';
import { selectLineItems } from '../../store/lineItems';

/** @typedef {{logoDataUri: string | null, photoDataUris: string[]}} ProposalImages */

/** The estimate's photos, shown on the proposal or not. */
export const selectPhotos = createSelector([selectCaptures], captures =>
  captures.filter(({ kind }) => kind === 'photo'),
);

/** Everything that a proposal is rendered from, with `photoIds` in place of its images. */
export const selectProposal = createSelector(
  [
    selectBusiness,
    selectEstimate,
    (state, estimateId) =>
      selectClient(state, selectEstimate(state, estimateId)?.clientId),
    selectLineItems,
    selectPhotos,
  ],
  (business, estimate, client, lineItems, photos) => ({
    business,
    estimate,
    client,
    lineItems,
    photoIds: photos.filter(photo => photo.showOnProposal).map(({ id }) => id),
  }),
);

/** @param {object} proposal From `selectProposal`. @param {ProposalImages} images @returns {string} */
export function createProposalHtml(proposal, images, options) {
  const date = getToday(proposal.business.timeZone);
  return renderProposalHtml({ ...proposal, ...images, date }, options);
}

/** @returns {Promise<import('../../device/types').LocalFile>} */
export function createProposalPdf(device, proposal, images) {
  return device.pdf.render({
    html: createProposalHtml(proposal, images, { isPaginated: true }),
    fileName: getProposalFileName(proposal.estimate, proposal.client),
  });
}

/** Whether two proposals read the same, apart from the number that the first sync assigns. */
export function haveSameContent(firstProposal, secondProposal) {
  const [firstHtml, secondHtml] = [firstProposal, secondProposal].map(
    proposal =>
      createProposalHtml(
        { ...proposal, estimate: { ...proposal.estimate, number: null } },
        {
          logoDataUri: proposal.business.logoPath,
          photoDataUris: proposal.photoIds,
        },
      ),
  );
  return firstHtml === secondHtml;
}
