import { addLineItem } from '../support/editorSteps';
import {
  acceptProposal,
  getPreview,
  getTimelineEntry,
  openMailedLink,
  sendByEmail,
} from '../support/estimateSteps';
import { createEmail, expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';
import { signUp, startFirstEstimate } from './newAccountSteps';

test('a declined proposal is revised, sent again and accepted', async ({
  page,
  phone,
  inbox,
  clientPage,
}) => {
  const email = createEmail('dana');
  await signUp({ page, phone, inbox }, { hasPayouts: false });

  const firstProposalUrl =
    await test.step('send the first version', async () => {
      await startFirstEstimate(page, {
        clientName: 'Dana Whitfield',
        email,
        title: 'Oak floor refinish',
      });
      await getButton(page, 'Start blank').click();
      await addLineItem(page, {
        description: 'Sand and finish oak',
        unit: 'sq ft',
        qty: '250',
        unitPrice: '4',
      });
      await getButton(page, 'Preview PDF').click();
      await sendByEmail(page);
      await openMailedLink(clientPage, inbox, email, /proposal/i);
      return clientPage.url();
    });

  await test.step('the client declines', async () => {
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
    await clientPage.goto(firstProposalUrl);
    await expect(
      clientPage.getByText('This proposal was replaced'),
    ).toBeVisible();
  });

  await test.step('the client accepts the new version', async () => {
    await openMailedLink(clientPage, inbox, email, /\$900\.00/);
    await acceptProposal(clientPage, 'Dana Whitfield');
    await expect(
      getTimelineEntry(page, 'Accepted by Dana Whitfield'),
    ).toBeVisible();
    await expect(page.getByText('$900.00 left to request')).toBeVisible();
  });
});
