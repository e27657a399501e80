import { createRoom, getLine, launchEditor } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  openSection,
} from '../support/navigation';

const PRICES = [
  ['Remove existing tile', 'sqft', 2.75, 'Removal'],
  ['Vinyl plank, 20 mil', 'sqft', 4.29, 'Materials'],
  ['Install plank', 'sqft', 3.5, 'Labor'],
  ['Quarter round', 'lf', 3.5, 'Trim'],
  ['Transition strip', 'ea', 38, 'Trim'],
].map(([name, unit, unitPrice, category]) => ({
  name,
  unit,
  unitPrice,
  category,
}));
const BOTH_ROOMS = 'Kitchen 120 + Hall 48';
const GENERATED_DRAFT = {
  scopeText:
    'Remove the tile in the kitchen and hall, level the subfloor and install vinyl plank with new trim.',
  discountAmt: 79.79,
  taxRatePct: 8,
  lineItems: [
    {
      description: 'Remove existing tile',
      qty: 168,
      unitPrice: 2.75,
      quantitySource: BOTH_ROOMS,
    },
    {
      description: 'Vinyl plank, 20 mil',
      qty: 184.8,
      unitPrice: 4.29,
      quantitySource: `${BOTH_ROOMS}, plus 10% waste`,
    },
    {
      description: 'Level subfloor',
      qty: 3,
      unit: 'hr',
      unitPrice: 85,
      aiUnsure: true,
      unsureReason: 'Not in your price list',
    },
    {
      description: 'Install plank',
      qty: 168,
      unitPrice: 3.25,
      quantitySource: BOTH_ROOMS,
    },
    { description: 'Quarter round', qty: 64, unit: 'lf', unitPrice: 3.5 },
  ],
};

test('editor', async ({ page, phone, business, captureScreen }) => {
  await business.createPrices(PRICES);
  const draft = await launchEditor({ page, phone, business }, GENERATED_DRAFT);
  await createRoom(business, draft, {
    name: 'Kitchen',
    lengthFt: 12,
    widthFt: 10,
  });
  await expect(page.getByText('1 capture')).toBeVisible();
  await captureScreen('editor');

  await getLine(page, 'Install plank').click();
  await expect(getButton(page, 'Use list price')).toBeVisible();
  await captureScreen('line-item');

  await getButton(page, 'Use measurements').click();
  await page.getByRole('checkbox', { name: /^Kitchen 120/ }).click();
  await captureScreen('line-item-measurements');
  await getButton(page, 'Use 120 sq ft').click();
  await getButton(page, 'Save item').click();

  await getButton(page, 'Confirm Level subfloor').click();
  await expect(getButton(page, 'Save to price list')).toBeVisible();
  await captureScreen('editor-confirmed');
});

test('refused discount', async ({ page, phone, business, captureScreen }) => {
  await launchEditor({ page, phone, business }, GENERATED_DRAFT);
  await phone.setOnline(false);
  await getField(page, 'Discount').fill('9,000');
  await expect(page.getByText('Fix the discount first')).toBeVisible();
  await page.getByText('Valid until').scrollIntoViewIfNeeded();
  await captureScreen('editor-discount-error');
});

test('blank editor', async ({ page, phone, business, captureScreen }) => {
  await launchEditor({ page, phone, business }, { lineItems: [] });
  await captureScreen('editor-empty');

  await getButton(page, /^Scope of work/).click();
  await expect(getButton(page, 'Save scope')).toBeVisible();
  await captureScreen('scope-form');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add item').click();
  await getButton(page, 'Save item').click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await captureScreen('line-item-errors');

  await getButton(page, 'Use measurements').click();
  await expect(getButton(page, 'Add a measurement')).toBeVisible();
  await captureScreen('line-item-no-measurements');
});

test('long content', async ({ page, phone, business, captureScreen }) => {
  await launchEditor(
    { page, phone, business },
    {
      title: 'Replace every floor in all three towers, including the lobbies',
      scopeText: 'Remove, level and install. '.repeat(40),
      lineItems: [
        {
          description: 'Calacatta marble, book-matched and honed. '.repeat(9),
          qty: 1,
          unit: 'ea',
          unitPrice: 1234567.89,
          aiUnsure: true,
          unsureReason:
            'Your price list has this per sq ft, and the notes count slabs.',
        },
      ],
    },
  );
  await captureScreen('editor-long');
});

test('price list', async ({ page, phone, business, captureScreen }) => {
  await phone.launchApp(business.owner);
  await openSection(page, 'Price list');
  await expect(getHeading(page, 'Price it once')).toBeVisible();
  await captureScreen('prices-empty');

  await getButton(page, 'Start with common items').click();
  await getField(page, 'Porcelain tile price').fill('6.25');
  await captureScreen('prices-common-items');
  await getButton(page, 'Add 1 price').click();

  await business.createPrices(PRICES);
  await expect(getButton(page, /^Quarter round/)).toBeVisible();
  await captureScreen('prices');

  await getButton(page, /^Quarter round/).click();
  await expect(getButton(page, 'Save price')).toBeVisible();
  await captureScreen('price-form');

  await getButton(page, 'Delete price').click();
  await expect(getButton(page, 'Delete')).toBeInViewport();
  await captureScreen('price-deletion');
});
