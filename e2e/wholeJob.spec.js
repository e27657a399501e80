import { addLineItem } from './support/editorSteps';
import {
  acceptProposal,
  getAmountRow,
  getPreview,
  getTimelineEntry,
  openMailedLink,
  payByCreditCard,
  sendByEmail,
} from './support/estimateSteps';
import { createEmail, expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  signInWithCode,
  submitBusinessSetup,
} from './support/navigation';

test('a new contractor is paid to the cent, from sign-in to net payout', async ({
  page,
  phone,
  inbox,
  clientPage,
}) => {
  const clientEmail = createEmail('dana');
  await phone.launchApp();

  await test.step('sign in', () =>
    signInWithCode(page, inbox, createEmail('sam')));

  await test.step('set up the business and its payouts', async () => {
    await page.getByRole('radio', { name: 'My client covers it' }).click();
    await submitBusinessSetup(page);
    await getButton(page, 'Set up payouts').click();
    await getButton(
      page.locator('iframe').contentFrame(),
      'Finish setup',
    ).click();
  });

  await test.step('write the estimate', async () => {
    await getButton(page, 'New estimate').click();
    await getField(page, 'Client name').fill('Dana Whitfield');
    await getField(page, 'E-mail').fill(clientEmail);
    await getField(page, 'Job title').fill('Kitchen and hall floor');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Start blank').click();
    await addLineItem(page, {
      description: 'Install vinyl plank',
      unit: 'sq ft',
      qty: '200',
      unitPrice: '$5',
    });
  });

  await test.step('send the proposal', async () => {
    await getButton(page, 'Preview PDF').click();
    await expect(
      getPreview(page).getByText('A fee applies if you pay by credit card.'),
    ).toBeVisible();
    await sendByEmail(page);
  });

  await test.step('the client accepts', async () => {
    await openMailedLink(clientPage, inbox, clientEmail, /proposal/i);
    await expect(getTimelineEntry(page, 'Viewed')).toBeVisible();
    await acceptProposal(clientPage, 'Dana Whitfield');
    await expect(
      getTimelineEntry(page, 'Accepted by Dana Whitfield'),
    ).toBeVisible();
  });

  await test.step('request the full total in two taps', async () => {
    await getButton(page, 'Request payment').click();
    await expect(
      getAmountRow(page, 'Client is charged $1,030.18'),
    ).toBeVisible();
    await getButton(page, 'Send request').click();
    await expect(getButton(page, /Full total.*Requested/)).toBeVisible();
  });

  await test.step('the client pays, and the app shows it without a refresh', async () => {
    await openMailedLink(clientPage, inbox, clientEmail, /\/payments\//);
    await payByCreditCard(clientPage);
    await expect(getButton(page, /Full total.*Paid/)).toBeVisible();
    await expect(getAmountRow(page, 'You get $1,000.00')).toBeVisible();
  });
});
