import { addLineItem, launchEditor } from '../support/editorSteps';
import { getAmountRow } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getField } from '../support/navigation';

test('the editor recalculates the subtotal, tax and total', async ({
  page,
  phone,
  business,
}) => {
  await launchEditor({ page, phone, business }, { lineItems: [] });

  await addLineItem(page, {
    description: 'Transition strip',
    unit: 'each',
    qty: '2',
    unitPrice: '50.00',
  });
  await addLineItem(page, {
    description: 'Grout',
    unit: 'each',
    qty: '3',
    unitPrice: '10.00',
  });
  await getField(page, 'Discount').fill('10.00');
  await getField(page, 'Tax rate').fill('8');

  await expect(page.getByText('Subtotal $130.00')).toBeVisible();
  await expect(page.getByText('Tax $9.60')).toBeVisible();
  await expect(getAmountRow(page, 'Total $129.60')).toBeVisible();
});
