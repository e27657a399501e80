import { getAmountRow, openPaymentForm } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';

test.use({ businessFields: { feePayer: 'client' } });

test('a client who covers the fee on 1,000.00 is charged 1,030.18', async ({
  page,
  phone,
  business,
}) => {
  await business.enablePayouts();
  const estimate = await business.createAcceptedEstimate();
  await phone.launchApp(business.owner);

  await openPaymentForm(page, estimate);

  await expect(getButton(page, 'Send request')).toBeEnabled();
  await expect(getAmountRow(page, 'Client is charged $1,030.18')).toBeVisible();
  await expect(getButton(page, 'Card fee client pays +$30.18')).toBeVisible();
  await expect(getAmountRow(page, 'You get $1,000.00')).toBeVisible();
});
