import { addLineItem } from '../support/editorSteps';
import {
  acceptProposal,
  getAmountRow,
  getPreview,
  getTimelineEntry,
  openMailedLink,
  payByCreditCard,
  sendByEmail,
} from '../support/estimateSteps';
import { createEmail, expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';
import { signUp, startFirstEstimate } from './newAccountSteps';

test('a new contractor is paid to the cent, from sign-in to net payout', async ({
  page,
  phone,
  inbox,
  clientPage,
}) => {
  const clientEmail = createEmail('dana');
  await signUp({ page, phone, inbox });

  await test.step('write the estimate', async () => {
    await startFirstEstimate(page, {
      clientName: 'Dana Whitfield',
      email: clientEmail,
      title: 'Kitchen and hall floor',
    });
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
