import {
  addMeasurement,
  addVoiceNote,
  FLOORING_PRICES,
  scanRoom,
} from '../support/captureSteps';
import { getLine } from '../support/editorSteps';
import {
  acceptProposal,
  getAmountRow,
  openMailedLink,
  payByCreditCard,
  sendByEmail,
} from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton, getField, pressInSheet } from '../support/navigation';

test('a voice note, a photo and a room become a generated, edited, sent and paid estimate', async ({
  page,
  phone,
  business,
  inbox,
  clientPage,
}) => {
  await business.enablePayouts();
  await business.createPrices(FLOORING_PRICES);
  const client = await business.createClient();
  await phone.launchApp(business.owner);

  await test.step('capture the job', async () => {
    await getButton(page, 'New estimate').click();
    await getButton(page, /^Dana Whitfield/).click();
    await getField(page, 'Job title').fill('Kitchen and hall floor');
    await getButton(page, 'Continue').click();
    await addVoiceNote(page);
    await getButton(page, 'Photos').click();
    await pressInSheet(page, 'Take photos');
    await getButton(page, 'Take photo').click();
    await expect(page.getByText('1 of 30 photos')).toBeVisible();
    await getButton(page, 'Done').click();
    await scanRoom(page, 'Kitchen');
    await addMeasurement(page, { label: 'Hall', value: '48', unit: 'sq ft' });
    await addMeasurement(page, {
      label: 'Baseboard run',
      value: '64',
      unit: 'lin ft',
    });
    await expect(page.getByText('Pull the old tile')).toBeVisible();
  });

  await test.step('generate and edit the estimate', async () => {
    await getButton(page, 'Generate estimate').click();
    await expect(getLine(page, 'Vinyl plank')).toContainText('184.8 sq ft');
    await expect(
      page.getByText('Kitchen 120 + Hall 48, plus 10% waste'),
    ).toBeVisible();
    await getLine(page, 'Level subfloor').click();
    await getField(page, 'Quantity').fill('4');
    await getButton(page, 'Save item').click();
    await expect(getAmountRow(page, 'Total $2,364.79')).toBeVisible();
  });

  await test.step('send it and get paid', async () => {
    await getButton(page, 'Preview PDF').click();
    await sendByEmail(page);
    await openMailedLink(clientPage, inbox, client.email, /proposal/i);
    await acceptProposal(clientPage, client.name);
    await getButton(page, 'Request payment').click();
    await getButton(page, 'Send request').click();
    await openMailedLink(clientPage, inbox, client.email, /\/payments\//);
    await payByCreditCard(clientPage);
  });

  await expect(getButton(page, /Full total.*Paid/)).toBeVisible();
});
