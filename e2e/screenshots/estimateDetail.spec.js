import { randomUUID } from 'node:crypto';

import {
  chooseAction,
  getTimelineEntry,
  openEstimate,
  payRequest,
} from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';
import { KITCHEN_JOB } from './kitchenJob';

const HALF_DEPOSIT = { amountKind: 'deposit', depositPct: 50 };

test.use({ businessFields: { feePayer: 'client' } });
test.beforeEach(({ business }) => business.enablePayouts());

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

const waitForEvent = (page, text) =>
  expect(getTimelineEntry(page, text)).toBeVisible();

/** Produces the states that only the passing of days or a mail server can cause. */
function rewriteFirstPull(page, editRecords) {
  return page.route('**/sync?since=0', async route => {
    const records = await (await route.fetch()).json();
    editRecords(records);
    await route.fulfill({ json: records });
  });
}

function appendEvent(events, kind) {
  const occurredAt = new Date().toISOString();
  events.push({ ...events.at(-1), id: randomUUID(), kind, occurredAt });
}

test('awaiting a decision', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const estimate = await business.createSentEstimate(KITCHEN_JOB);
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await waitForEvent(page, 'Sent by e-mail');
  await captureScreen('estimate-sent');

  for (const [button, name] of [
    ['Send again', 'estimate-send-again'],
    [/Scope and items/, 'estimate-scope'],
    ['More actions', 'estimate-actions'],
  ]) {
    await getButton(page, button).click();
    await captureScreen(name);
    await closeSheet(page);
  }

  await chooseAction(page, 'Delete');
  await expect(getButton(page, 'Delete estimate')).toBeVisible();
  await captureScreen('estimate-delete');
  await closeSheet(page);

  await business.respondToProposal(estimate, 'decline', {
    reason: 'We’re holding off until spring.',
  });
  await waitForEvent(page, 'Declined');
  await captureScreen('estimate-declined');

  await getButton(page, 'Revise').click();
  await captureScreen('estimate-revise');
});

test('a deposit by card', async ({ page, phone, business, captureScreen }) => {
  const estimate = await business.createAcceptedEstimate(KITCHEN_JOB);
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await waitForEvent(page, 'Accepted');
  await captureScreen('estimate-accepted');

  const request = await business.requestPayment(estimate, HALF_DEPOSIT);
  await getButton(page, /50% deposit/).click();
  await captureScreen('payment-requested');
  await getButton(page, 'Cancel request').click();
  await expect(getButton(page, 'Keep it')).toBeVisible();
  await captureScreen('payment-cancel');
  await closeSheet(page);

  const checkoutUrl = await payRequest(business, request);
  await waitForEvent(page, 'paid by credit card');
  await captureScreen('estimate-deposit-paid');

  await chooseAction(page, 'Revise');
  await expect(getButton(page, 'New estimate for extra work')).toBeVisible();
  await captureScreen('estimate-revise-refused');
  await closeSheet(page);

  await page.request.post(checkoutUrl, {
    form: { scenario: 'refund', amount: '200' },
  });
  await waitForEvent(page, 'partly refunded');
  await getButton(page, /50% deposit/).click();
  await captureScreen('payment-partly-refunded');
});

test('a bank debit', async ({ page, phone, business, captureScreen }) => {
  const estimate = await business.createAcceptedEstimate(KITCHEN_JOB);
  const checkoutUrl = await payRequest(
    business,
    await business.requestPayment(estimate),
    'bank_debit',
  );
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await waitForEvent(page, 'on its way');
  await captureScreen('estimate-processing');

  await business.runCheckoutScenario(checkoutUrl, 'fail');
  await waitForEvent(page, 'failed');
  await captureScreen('estimate-payment-failed');

  await payRequest(business, await business.requestPayment(estimate));
  await waitForEvent(page, 'paid by credit card');
  await captureScreen('estimate-paid');
});

test('an older debit fails', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const estimate = await business.createAcceptedEstimate(KITCHEN_JOB);
  const deposit = await business.requestPayment(estimate, HALF_DEPOSIT);
  const checkoutUrl = await payRequest(business, deposit, 'bank_debit');
  await business.requestPayment(estimate);
  await business.runCheckoutScenario(checkoutUrl, 'fail');
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await expect(getButton(page, 'Re-send request')).toBeVisible();
  await captureScreen('estimate-older-payment-failed');
});

test('expired', async ({ page, phone, business, captureScreen }) => {
  const estimate = await business.createSentEstimate(KITCHEN_JOB);
  await rewriteFirstPull(page, ({ estimates, timelineEvents }) => {
    estimates[0].status = 'expired';
    appendEvent(timelineEvents, 'expired');
  });
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await waitForEvent(page, 'Expired');
  await captureScreen('estimate-expired');
});

test('undelivered, then deleted by a teammate', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const estimate = await business.createSentEstimate(KITCHEN_JOB);
  await rewriteFirstPull(page, ({ timelineEvents }) =>
    appendEvent(timelineEvents, 'delivery_failed'),
  );
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await waitForEvent(page, 'couldn’t be delivered');
  await captureScreen('estimate-undelivered');

  await business.deleteEstimate(estimate);
  await expect(page.getByText('This estimate was deleted')).toBeVisible();
  await captureScreen('estimate-deleted');
});

test('long names and amounts, offline', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const client = await business.createClient({
    name: 'Northwest Cascade Property Management & Development Partners',
  });
  const estimate = await business.createAcceptedEstimate({
    client,
    title: 'Replace all common-area flooring in buildings A through F',
    lineItems: [{ qty: 1, unit: 'ea', unitPrice: 1234567.89 }],
  });
  await payRequest(
    business,
    await business.requestPayment(estimate, HALF_DEPOSIT),
  );
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await waitForEvent(page, 'paid by credit card');
  await phone.setOnline(false);
  await captureScreen('estimate-long-offline');
});
