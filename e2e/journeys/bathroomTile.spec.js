import { fillRoom, waitForCaptureScreen } from '../support/captureSteps';
import { addLineItem, getLine } from '../support/editorSteps';
import {
  acceptProposal,
  getAmountRow,
  openMailedLink,
  payByCreditCard,
  sendByEmail,
} from '../support/estimateSteps';
import { createEmail, expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/navigation';
import { signUp, startFirstEstimate } from './newAccountSteps';

test('a bathroom tile job is paid with a deposit and a balance', async ({
  page,
  phone,
  inbox,
  clientPage,
}) => {
  const email = createEmail('priya');
  await signUp({ page, phone, inbox });

  await test.step('measure the bathroom', async () => {
    await startFirstEstimate(page, {
      clientName: 'Priya Raman',
      email,
      title: 'Guest bath tile',
    });
    await getButton(page, 'Measure').click();
    await fillRoom(page, { name: 'Bathroom', length: '10', width: '8' });
    await getButton(page, 'Save').click();
    await waitForCaptureScreen(page);
  });

  await test.step('price the tile from the measurement, and the labor', async () => {
    await getButton(page, 'Start blank').click();
    await getButton(page, 'Add item').click();
    await getField(page, 'Description').fill('Porcelain tile');
    await getButton(page, 'Use measurements').click();
    await page.getByRole('checkbox', { name: /^Bathroom,? 80/ }).click();
    await page.getByRole('radio', { name: '10%' }).click();
    await getButton(page, 'Use 88 sq ft').click();
    await getField(page, 'Unit price').fill('6.25');
    await getButton(page, 'Save item').click();
    await expect(getLine(page, 'Porcelain tile')).toContainText('$550.00');
    await addLineItem(page, {
      description: 'Set and grout tile',
      unit: 'hr',
      qty: '20',
      unitPrice: '72.50',
    });
    await expect(getAmountRow(page, 'Total $2,000.00')).toBeVisible();
  });

  await test.step('the client accepts', async () => {
    await getButton(page, 'Preview PDF').click();
    await sendByEmail(page);
    await openMailedLink(clientPage, inbox, email, /proposal/i);
    await acceptProposal(clientPage, 'Priya Raman');
  });

  await test.step('the client pays a 30% deposit', async () => {
    await getButton(page, 'Request payment').click();
    await page.getByRole('radio', { name: 'Deposit' }).click();
    await page.getByRole('radio', { name: '30%' }).click();
    await getButton(page, 'Send request').click();
    await openMailedLink(clientPage, inbox, email, /\$600\.00/);
    await payByCreditCard(clientPage);
    await expect(getAmountRow(page, 'You get so far $600.00')).toBeVisible();
  });

  await test.step('the client pays the balance', async () => {
    await getButton(page, 'Request the balance').click();
    await getButton(page, 'Send request').click();
    await openMailedLink(clientPage, inbox, email, /balance.*\$1,400\.00/is);
    await payByCreditCard(clientPage);
  });

  await expect(page.getByText('Paid in full')).toBeVisible();
  await expect(getAmountRow(page, 'You get $2,000.00')).toBeVisible();
});
