import {
  acceptProposal,
  getAmountRow,
  getButton,
  getPreview,
  getTimelineEntry,
  openMailedLink,
  payByCreditCard,
  sendByEmail,
} from './support/estimateSteps';
import { createEmail, expect, test } from './support/fixtures';

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

test('a new contractor is paid to the cent, from sign-in to net payout', async ({
  page,
  phone,
  inbox,
  clientPage,
}) => {
  const ownerEmail = createEmail('sam');
  const clientEmail = createEmail('dana');
  await phone.launchApp();

  await test.step('sign in', async () => {
    await fillField(page, 'Work e-mail', ownerEmail);
    const code = await inbox.readCode(ownerEmail, () =>
      getButton(page, 'E-mail me a code').click(),
    );
    await fillField(page, 'Six-digit code', code);
  });

  await test.step('set up the business and its payouts', async () => {
    await fillField(page, 'Business name', 'Alder Floor & Tile');
    await fillField(page, 'Business phone', '(503) 555-0142');
    await page.getByRole('radio', { name: 'My client covers it' }).click();
    await getButton(page, 'Continue').click();
    await getButton(page, 'Set up payouts').click();
    await getButton(
      page.locator('iframe').contentFrame(),
      'Finish setup',
    ).click();
    await getButton(page, 'Continue').click();
  });

  await test.step('write the estimate', async () => {
    await getButton(page, 'New estimate').click();
    await fillField(page, 'Client name', 'Dana Whitfield');
    await fillField(page, 'E-mail', clientEmail);
    await fillField(page, 'Job title', 'Kitchen and hall floor');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Start blank').click();
    await getButton(page, 'Add item').click();
    await fillField(page, 'Description', 'Install vinyl plank');
    await fillField(page, 'Quantity', '200');
    await fillField(page, 'Unit price', '$5');
    await getButton(page, 'Save item').click();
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
