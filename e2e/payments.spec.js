import {
  getAmountRow,
  getTimelineEntry,
  openEstimate,
  openPaymentForm,
  payRequest,
} from './support/estimateSteps';
import { expect, test } from './support/fixtures';
import { getButton } from './support/navigation';

const CREATE_REQUEST_URL = '**/payment-requests';

test.use({ businessFields: { feePayer: 'client' } });
test.beforeEach(({ business }) => business.enablePayouts());

async function listRequests(business) {
  return (await business.pullRecords()).paymentRequests;
}

test('a deposit and then the balance pay the total to the cent', async ({
  page,
  phone,
  business,
}) => {
  const estimate = await business.createAcceptedEstimate({
    lineItems: [{ qty: 800 }],
  });
  await phone.launchApp(business.owner);
  await openPaymentForm(page, estimate);

  await page.getByRole('radio', { name: 'Deposit' }).click();
  await page.getByRole('radio', { name: '30%' }).click();
  await expect(getAmountRow(page, 'Client is charged $1,236.15')).toBeVisible();
  await getButton(page, 'Send request').click();
  await expect(page.getByText('$2,800.00 left to request')).toBeVisible();
  await payRequest(business, (await listRequests(business))[0]);

  await getButton(page, 'Request the balance').click();
  await expect(getAmountRow(page, 'Client is charged $2,883.93')).toBeVisible();
  await getButton(page, 'Send request').click();
  await expect(page.getByText('All requested')).toBeVisible();
  await payRequest(
    business,
    (await listRequests(business)).find(({ isBalance }) => isBalance),
  );

  await expect(page.getByText('Paid in full')).toBeVisible();
  await expect(getAmountRow(page, 'You get $4,000.00')).toBeVisible();
});

test('a request whose response is lost is created once, and the app carries on', async ({
  page,
  phone,
  business,
}) => {
  const estimate = await business.createAcceptedEstimate();
  await phone.launchApp(business.owner);
  await openPaymentForm(page, estimate);
  await page.route(CREATE_REQUEST_URL, async route => {
    await route.fetch();
    await route.abort();
  });

  await getButton(page, 'Send request').click();

  await expect(getButton(page, /Full total.*Requested/)).toBeVisible();
  expect(await listRequests(business)).toHaveLength(1);
});

test('a member’s figures follow a policy that the owner changes meanwhile', async ({
  page,
  phone,
  business,
}) => {
  const estimate = await business.createAcceptedEstimate();
  await phone.launchApp(await business.addMember());
  await openPaymentForm(page, estimate);
  await expect(getAmountRow(page, 'You get $1,000.00')).toBeVisible();

  await business.setFeePayer('contractor');

  await expect(page.getByText('The fee policy just changed.')).toBeVisible();
  await expect(getAmountRow(page, 'You get $970.70')).toBeVisible();
});

test('a failed bank debit is re-sent prefilled, and stays in the history', async ({
  page,
  phone,
  business,
}) => {
  const estimate = await business.createAcceptedEstimate();
  const request = await business.requestPayment(estimate, {
    amountKind: 'deposit',
    depositPct: 40,
  });
  await business.runCheckoutScenario(
    await payRequest(business, request, 'bank_debit'),
    'fail',
  );
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);

  await getButton(page, 'Re-send request').click();
  await expect(page.getByLabel('Deposit percentage')).toHaveValue('40');
  await getButton(page, 'Send request').click();

  await expect(getButton(page, /40% deposit.*Requested/)).toBeVisible();
  await expect(getButton(page, /40% deposit.*Failed/)).toBeVisible();
});

test('a debit card payment shows that the contractor covered the fee', async ({
  page,
  phone,
  business,
}) => {
  const estimate = await business.createAcceptedEstimate();
  await payRequest(
    business,
    await business.requestPayment(estimate),
    'debit_card',
  );
  await phone.launchApp(business.owner);

  await openEstimate(page, estimate);

  await expect(page.getByText('You covered the $29.30 fee')).toBeVisible();
  await expect(getTimelineEntry(page, 'paid by debit card')).toContainText(
    'you get $970.70',
  );
});

test('canceling a request frees its amount', async ({
  page,
  phone,
  business,
}) => {
  const estimate = await business.createAcceptedEstimate();
  await business.requestPayment(estimate);
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);

  await getButton(page, /Full total.*Requested/).click();
  await getButton(page, 'Cancel request').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(page.getByText('$1,000.00 left to request')).toBeVisible();
  await expect(getTimelineEntry(page, 'request canceled')).toBeVisible();
});
