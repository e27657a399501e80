import { turnPaymentsOff } from '../support/account';
import { openEstimate, openPaymentForm } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';

const KITCHEN_JOB = { lineItems: [{ qty: 475.2 }] };

const getRadio = (page, name) => page.getByRole('radio', { name });
const waitForPreview = page =>
  expect(getButton(page, 'Send request')).toBeEnabled();

async function launchPaymentForm({ page, phone, business }) {
  await business.enablePayouts();
  const estimate = await business.createAcceptedEstimate(KITCHEN_JOB);
  await phone.launchApp(business.owner);
  await openPaymentForm(page, estimate);
  return estimate;
}

async function openFeePolicy(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /Fee policy/).click();
}

test.describe('when the client covers the fee', () => {
  test.use({ businessFields: { feePayer: 'client' } });

  test('request payment', async ({ page, phone, business, captureScreen }) => {
    await launchPaymentForm({ page, phone, business });
    await waitForPreview(page);
    await captureScreen('request-payment-full');

    await getRadio(page, 'Deposit').click();
    await waitForPreview(page);
    await captureScreen('request-payment-deposit');

    await getButton(page, /^Card fee/).click();
    await captureScreen('request-payment-fee-explanation');
    await getButton(page, 'Got it').click();

    await getRadio(page, 'Other').click();
    await page.getByLabel('Deposit percentage').fill('5');
    await captureScreen('request-payment-deposit-too-small');

    await getRadio(page, 'Fixed amount').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('2,500');
    await captureScreen('request-payment-over-balance');

    await page.getByRole('textbox', { name: 'Amount' }).fill('500');
    await page.getByRole('checkbox', { name: 'card' }).click();
    await waitForPreview(page);
    await captureScreen('request-payment-bank-only');

    await page.getByRole('checkbox', { name: 'Bank debit' }).click();
    await captureScreen('request-payment-no-method');
  });

  test('request payment faults', async ({
    page,
    phone,
    business,
    captureScreen,
  }) => {
    const estimate = await launchPaymentForm({ page, phone, business });

    await page.route('**/payment-requests', route => route.abort());
    await getButton(page, 'Send request').click();
    await expect(page.getByText(/didn’t hear back/)).toBeVisible();
    await captureScreen('request-payment-no-response');

    await page.route('**/payment-requests/preview', route => route.abort());
    await getRadio(page, 'I do').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen('request-payment-preview-failed');

    await phone.setOnline(false);
    await captureScreen('request-payment-offline');
    await phone.setOnline(true);

    await business.requestPayment(estimate);
    await expect(page.getByText('Nothing left to request')).toBeVisible();
    await captureScreen('request-payment-nothing-left');

    await business.owner.callApi('POST', `/estimates/${estimate.id}/revise`, {
      data: { expectedStatus: 'accepted', expectedVersion: 1 },
    });
    await expect(page.getByText('Not accepted yet')).toBeVisible();
    await captureScreen('request-payment-not-accepted');
  });

  test('fee policy', async ({ page, phone, business, captureScreen }) => {
    await phone.launchApp(business.owner);
    await openFeePolicy(page);
    await captureScreen('fee-policy');
  });
});

test('request payment without payouts', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const estimate = await business.createAcceptedEstimate({
    lineItems: [{ qty: 1, unitPrice: 934567.89 }],
  });
  await phone.launchApp(business.owner);
  await openPaymentForm(page, estimate);
  await captureScreen('request-payment-no-payouts');
});

test('request payment with payments off', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const estimate = await business.createAcceptedEstimate();
  await turnPaymentsOff(page, business.owner);
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await getButton(page, 'Request payment').click();
  await expect(page.getByText('Payments are off')).toBeVisible();
  await captureScreen('request-payment-payments-off');
});

test('an undisclosed fee, as the owner', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await launchPaymentForm({ page, phone, business });
  await getRadio(page, 'My client').click();
  await getButton(page, 'Send request').click();
  await captureScreen('request-payment-undisclosed-fee');
});

test('request payment as a member', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await business.enablePayouts();
  const estimate = await business.createAcceptedEstimate(KITCHEN_JOB);
  await phone.launchApp(await business.addMember());
  await openPaymentForm(page, estimate);
  await waitForPreview(page);
  await captureScreen('request-payment-member');

  await business.setFeePayer('client');
  await expect(page.getByText('The fee policy just changed.')).toBeVisible();
  await captureScreen('request-payment-policy-changed');
});

test('fee policy as a member', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await phone.launchApp(await business.addMember());
  await openFeePolicy(page);
  await captureScreen('fee-policy-member');
});
