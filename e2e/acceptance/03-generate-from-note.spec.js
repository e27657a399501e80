import {
  FLOORING_PRICES,
  launchCapture,
  TEXT_CAPTURE,
} from '../support/captureSteps';
import { getLine } from '../support/editorSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';

test('generating from one text note gives a scope and line items, and flags the unsure one', async ({
  page,
  phone,
  business,
}) => {
  await business.createPrices(FLOORING_PRICES);
  await launchCapture({ page, phone, business }, { captures: [TEXT_CAPTURE] });

  await getButton(page, 'Generate estimate').click();

  await expect(getButton(page, /scope of work/i)).toBeVisible();
  await expect(page.getByText(/^Remove the .*tile/)).toBeVisible();
  await expect(getLine(page, 'Install plank')).toBeVisible();
  await expect(page.getByText('Not in your price list')).toBeVisible();
  await expect(getButton(page, 'Confirm Level subfloor')).toBeVisible();
});
