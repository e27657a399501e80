import {
  addMeasurement,
  addVoiceNote,
  fillRoom,
  FLOORING_PRICES,
  getUploadedMarks,
  scanRoom,
  waitForCaptureScreen,
  waitForEditor,
} from './support/captureSteps';
import { getLine } from './support/editorSteps';
import {
  acceptProposal,
  getAmountRow,
  openEstimate,
  openMailedLink,
  payByCreditCard,
  sendByEmail,
} from './support/estimateSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, pressInSheet } from './support/navigation';

const HOUSE_ROOMS = [
  { name: 'Living room', length: `18'6"`, width: '14' },
  { name: 'Kitchen', length: '12 ft', width: '120"' },
  { name: 'Hall', length: '16', width: `3' 6` },
  { name: 'Bedroom', length: '13 6', width: '12' },
];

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

test('a whole-house floor measured offline for a new client is generated once back online', async ({
  page,
  phone,
  business,
}) => {
  await business.createClient();
  await phone.launchApp(business.owner);
  await getButton(page, 'New estimate').click();
  await phone.setOnline(false);

  await test.step('start the job and measure every room', async () => {
    await getButton(page, 'New client').click();
    await getField(page, 'Client name').fill('Marcus Oyelaran');
    await getField(page, 'Phone').fill('(503) 555-0163');
    await getField(page, 'Job title').fill('Whole-house floor');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Measure').click();
    for (const room of HOUSE_ROOMS) {
      await fillRoom(page, room);
      await getButton(page, 'Save and add next room').click();
      await expect(getField(page, 'Room name')).toBeEmpty();
    }
    await expect(
      page.getByRole('status', { name: 'Floor total, 4 rooms, 597 sq ft' }),
    ).toBeVisible();
    await getButton(page, 'Done').click();
    await waitForCaptureScreen(page);
    await addVoiceNote(page);
  });

  await test.step('restart while still offline', async () => {
    await phone.restartApp();
    await openEstimate(page, { title: 'Whole-house floor' });
    await expect(getButton(page, 'Generate estimate')).toBeDisabled();
    await expect(page.getByText('Needs a connection')).toBeVisible();
  });

  await phone.setOnline(true);
  await expect(getUploadedMarks(page)).toHaveCount(5);
  await getButton(page, 'Generate estimate').click();

  await waitForEditor(page);
  await expect(getLine(page, 'Vinyl plank')).toContainText('656.7 sq ft');
});
