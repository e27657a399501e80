import {
  acceptProposal,
  getTimelineEntry,
  openEstimate,
} from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { formatBusinessTime } from '../support/time';

test('the app shows an acceptance with its name and time', async ({
  page,
  phone,
  business,
  clientPage,
}) => {
  const estimate = await business.createSentEstimate();
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);

  await clientPage.goto(estimate.proposalUrl);
  await acceptProposal(clientPage, 'Dana J. Whitfield');

  const { decidedAt } = await business.getEstimate(estimate.id);
  await expect(
    getTimelineEntry(page, 'Accepted by Dana J. Whitfield'),
  ).toContainText(formatBusinessTime(decidedAt));
  await expect(
    page.getByText('Accepted', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});
