import {
  acceptProposal,
  getPreview,
  getTimelineEntry,
  openEstimate,
  openMailedLink,
  sendByEmail,
} from './support/estimateSteps';
import { expect, test } from './support/fixtures';
import { getButton } from './support/navigation';

test('a declined proposal is revised, sent again and accepted', async ({
  page,
  phone,
  business,
  inbox,
  clientPage,
}) => {
  const estimate = await business.createSentEstimate();
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);

  await test.step('the client declines', async () => {
    await clientPage.goto(estimate.proposalUrl);
    await clientPage.getByRole('link', { name: 'Decline' }).click();
    await clientPage.getByLabel('Reason').fill('A little over our budget');
    await getButton(clientPage, 'Decline proposal').click();
    await expect(getTimelineEntry(page, 'Declined')).toContainText(
      'A little over our budget',
    );
  });

  await test.step('the contractor sends a discounted version', async () => {
    await getButton(page, 'Revise').click();
    await getButton(page, 'Start new version').click();
    await page.getByRole('textbox', { name: 'Discount' }).fill('100');
    await getButton(page, 'Preview PDF').click();
    await expect(getPreview(page).getByText('version 2')).toBeVisible();
    await sendByEmail(page);
  });

  await test.step('the old link is replaced', async () => {
    await clientPage.goto(estimate.proposalUrl);
    await expect(
      clientPage.getByText('This proposal was replaced'),
    ).toBeVisible();
  });

  await test.step('the client accepts the new version', async () => {
    await openMailedLink(clientPage, inbox, estimate.client.email, /\$900\.00/);
    await acceptProposal(clientPage, 'Dana Whitfield');
    await expect(
      getTimelineEntry(page, 'Accepted by Dana Whitfield'),
    ).toBeVisible();
    await expect(page.getByText('$900.00 left to request')).toBeVisible();
  });
});
