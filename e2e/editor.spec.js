import {
  addLineItem,
  createRoom,
  dragBy,
  fillLineItem,
  getLine,
  launchEditor,
  listServerDescriptions,
} from './support/editorSteps';
import { getAmountRow, openEstimate } from './support/estimateSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField, pressInSheet } from './support/navigation';

const THREE_LINES = ['Remove tile', 'Level subfloor', 'Install plank'].map(
  description => ({ description, qty: 1, unit: 'ea', unitPrice: 100 }),
);

test('half a cent rounds up on the phone and the server', async ({
  page,
  phone,
  business,
}) => {
  const draft = await launchEditor(
    { page, phone, business },
    { lineItems: [] },
  );

  await addLineItem(page, {
    description: 'Trim',
    unit: 'lin ft',
    qty: '12 1/2',
    unitPrice: '$2.01',
  });
  await getField(page, 'Tax rate').fill('9.975%');

  await expect(getAmountRow(page, 'Total $27.64')).toBeVisible();
  await expect
    .poll(() => business.getEstimate(draft.id))
    .toMatchObject({ subtotal: 25.13, taxAmt: 2.51, total: 27.64 });
});

test('dragging a line by its handle reorders the estimate', async ({
  page,
  phone,
  business,
}) => {
  await launchEditor({ page, phone, business }, { lineItems: THREE_LINES });

  await dragBy(page.getByTestId('drag-handle').first(), { x: 0, y: 80 });

  await expect
    .poll(() => listServerDescriptions(business))
    .toEqual(['Level subfloor', 'Remove tile', 'Install plank']);
});

test('Undo puts a swiped line back in its position', async ({
  page,
  phone,
  business,
}) => {
  await launchEditor({ page, phone, business }, { lineItems: THREE_LINES });
  await dragBy(getLine(page, 'Level subfloor'), { x: -180, y: 0 });
  await expect
    .poll(() => listServerDescriptions(business))
    .toEqual(['Remove tile', 'Install plank']);

  await getButton(page, 'Undo').click();

  await expect(getAmountRow(page, 'Total $300.00')).toBeVisible();
  await expect
    .poll(() => listServerDescriptions(business))
    .toEqual(['Remove tile', 'Level subfloor', 'Install plank']);
});

test('ticked rooms and waste give the quantity while offline', async ({
  page,
  phone,
  business,
}) => {
  const draft = await business.createDraft();
  await createRoom(business, draft, {
    name: 'Kitchen',
    lengthFt: 12,
    widthFt: 10,
  });
  await createRoom(business, draft, { name: 'Hall', lengthFt: 12, widthFt: 4 });
  await phone.launchApp(business.owner);
  await openEstimate(page, draft);
  await phone.setOnline(false);

  await getLine(page, 'Install vinyl plank').click();
  await getButton(page, 'Use measurements').click();
  await page.getByRole('checkbox', { name: /^Kitchen 120/ }).click();
  await page.getByRole('checkbox', { name: /^Hall 48/ }).click();
  await page.getByRole('radio', { name: '10%' }).click();
  await pressInSheet(page, 'Use 184.8 sq ft');
  await getButton(page, 'Save item').click();

  await expect(getLine(page, 'Install vinyl plank')).toContainText(
    'Kitchen 120 + Hall 48, plus 10% waste',
  );
  await expect(getAmountRow(page, 'Total $924.00')).toBeVisible();
});

test('an unsaved line survives a restart', async ({
  page,
  phone,
  business,
}) => {
  const draft = await launchEditor({ page, phone, business });
  await getButton(page, 'Add item').click();
  await fillLineItem(page, {
    description: 'Schluter edge',
    unit: 'lin ft',
    qty: '14',
    unitPrice: '6.50',
  });
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Preview PDF')).toBeVisible();

  await phone.restartApp();
  await openEstimate(page, draft);
  await getButton(page, 'Add item').click();

  await expect(getField(page, 'Description')).toHaveValue('Schluter edge');
  await expect(getAmountRow(page, 'Line total $91.00')).toBeVisible();
});

test('a picked valid-until date reaches the server', async ({
  page,
  phone,
  business,
}) => {
  const draft = await launchEditor({ page, phone, business });

  await getButton(page, /^Valid until/).click();
  await page.getByLabel('Valid-until date').fill('2099-03-31');
  await getButton(page, 'OK').click();

  await expect(page.getByText('March 31, 2099')).toBeVisible();
  await expect
    .poll(() => business.getEstimate(draft.id))
    .toMatchObject({ validUntil: '2099-03-31' });
});
