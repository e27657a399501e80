import { sendRequest } from '../support/account';
import { payRequest } from '../support/estimateSteps';
import { test as base, expect } from '../support/fixtures';
import { getButton } from '../support/navigation';
import { KITCHEN_JOB } from './kitchenJob';

const LOGO_STYLE =
  'conic-gradient(#5B3A22 25%, #C99A66 0 50%, #5B3A22 0 75%, #C99A66 0)';
const PHOTO_STYLES = ['#A9784A', '#8B929B', '#C2A57B'].map(
  color => `repeating-linear-gradient(100deg, ${color} 0 60px, #4A3B2C 0 63px)`,
);

const test = base.extend({
  /** Waits for `heading`, then captures the page as `client-<name>`. */
  capturePage: ({ page, captureScreen }, provide) =>
    provide(async (name, heading) => {
      await expect(
        page.getByRole('heading', { name: heading }).first(),
      ).toBeVisible();
      await captureScreen(`client-${name}`);
    }),

  /** Captures the newest e-mail to `email` that matches `pattern` as `mail-<name>`. */
  captureMail: ({ clientPage, inbox, captureScreen }, provide) =>
    provide(async (name, email, pattern) => {
      const { id } = await inbox.waitForMessage(email, pattern);
      await clientPage.goto(`/dev/inbox/${id}`);
      await captureScreen(`mail-${name}`, clientPage);
    }),

  /** A requested 50% deposit on the accepted kitchen job. */
  deposit: async ({ business }, provide) => {
    await business.enablePayouts();
    const estimate = await business.createAcceptedEstimate(KITCHEN_JOB);
    const request = await business.requestPayment(estimate, {
      amountKind: 'deposit',
      depositPct: 50,
    });
    await provide({ ...request, estimate, clientEmail: estimate.client.email });
  },
});

test.use({
  businessFields: {
    feePayer: 'client',
    licenseNo: '884120',
    termsText: 'Half is due before work starts and the rest on completion.',
  },
});

async function uploadPicture(page, business, path, background) {
  await page.setContent(
    `<html style="height: 100%; background: ${background}">`,
  );
  await page.setViewportSize({ width: 480, height: 480 });
  const file = {
    name: 'picture.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  };
  await business.owner.callApi('PUT', path, { multipart: { file } });
}

async function removeRefreshHeader(route) {
  const response = await route.fetch();
  const headers = response.headers();
  delete headers.refresh;
  await route.fulfill({ response, headers });
}

test('a proposal with a logo and photos is accepted', async ({
  page,
  clientPage,
  business,
  capturePage,
  captureMail,
}) => {
  const draft = await business.createDraft(KITCHEN_JOB);
  await uploadPicture(clientPage, business, '/business/logo', LOGO_STYLE);
  for (const style of PHOTO_STYLES) {
    const [photo] = await business.createRecords('capture', [
      { estimateId: draft.id, kind: 'photo' },
    ]);
    await uploadPicture(clientPage, business, `/media/${photo.id}`, style);
  }
  const { proposalUrl, client } = await business.sendDraft(draft);
  await captureMail('proposal', client.email, /proposal/i);

  await page.goto(`${proposalUrl}?preview=1`);
  await capturePage('preview', 'Scope of work');
  await page.goto(proposalUrl);
  await capturePage('proposal', 'Scope of work');

  await page.getByRole('link', { name: 'Accept proposal' }).click();
  await page.getByLabel('Type your full name').fill(' ');
  await getButton(page, 'Accept proposal').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage('accept-error', 'Accept for $2,376.00');

  await page.getByLabel('Type your full name').fill(client.name);
  await getButton(page, 'Accept proposal').click();
  await capturePage('accepted', 'Accepted by');
  await captureMail('accepted', business.owner.email, /accepted/);
});

test('a proposal is declined, then replaced', async ({
  page,
  business,
  capturePage,
}) => {
  const { id, proposalUrl } = await business.createSentEstimate(KITCHEN_JOB);
  await page.goto(proposalUrl);
  await page.getByRole('link', { name: 'Decline' }).click();
  await page.getByLabel('Reason').fill('We’re waiting until spring.');
  await capturePage('decline', 'Decline this proposal?');
  await getButton(page, 'Decline proposal').click();
  await capturePage('declined', 'You declined');

  await business.owner.callApi('POST', `/estimates/${id}/revise`, {
    data: { expectedStatus: 'declined', expectedVersion: 1 },
  });
  await page.reload();
  await capturePage('replaced', 'This proposal was replaced');
  await page.goto(`${proposalUrl}X`);
  await capturePage('unknown', 'We can’t find that link');
});

test('an expired proposal with long text', async ({
  page,
  business,
  capturePage,
}) => {
  await business.updateRecord('business', business.id, {
    name: 'Wolfeschlegelsteinhausen-Bergerdorff Hardwood, Tile & Stone LLC',
  });
  const estimate = await business.createSentEstimate({
    title: 'Replace every floor in all three towers, including the lobbies',
    lineItems: [
      {
        description: 'Đặng Łódź Иван 王 porcelain, 12″ × 24″, ⅜″ <b>',
        qty: 1,
        unit: 'ea',
        unitPrice: 1234567.89,
      },
    ],
  });
  business.expireProposal(estimate);

  await page.goto(estimate.proposalUrl);
  await capturePage('expired', 'This proposal has expired');
});

test('a deposit is paid by card and refunded', async ({
  page,
  business,
  deposit,
  capturePage,
  captureMail,
}) => {
  await captureMail('request', deposit.clientEmail, /Deposit of/);
  await page.goto(deposit.linkUrl);
  await capturePage('payment-form', 'Deposit for');
  await getButton(page, 'Continue to payment').click();
  await page.getByLabel('Declined card').check();
  await getButton(page, 'Pay').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage('checkout-card', 'Pay Alder');

  const checkoutUrl = page.url();
  await page.route('**?confirming=19', removeRefreshHeader);
  await page.goto(`${deposit.linkUrl}?confirming=19`);
  await capturePage('confirming', 'Confirming your payment');
  await page.goto(`${deposit.linkUrl}?confirming=20`);
  await capturePage('unconfirmed', 'Still waiting');
  await page.goto(checkoutUrl);
  await getButton(page, 'Pay').click();
  await capturePage('receipt', 'Payment received');
  await captureMail('receipt', deposit.clientEmail, /Receipt/);
  await captureMail('payout', business.owner.email, /paid/);

  await business.requestPayment(deposit.estimate);
  await page.goto(deposit.estimate.proposalUrl);
  await capturePage('balance-due', 'Balance due');

  await page.goto(checkoutUrl);
  await capturePage('checkout-paid', 'Payment complete');
  await getButton(page, 'Refund').click();
  await captureMail('refund', deposit.clientEmail, /refunded/);
  await page.goto(deposit.linkUrl);
  await capturePage('refunded', 'Payment refunded');
});

test('a bank debit is processing, then fails', async ({
  page,
  business,
  deposit,
  capturePage,
  captureMail,
}) => {
  await page.goto(deposit.linkUrl);
  await page.getByRole('radio', { name: 'Bank account' }).check();
  await capturePage('payment-form-bank', 'Deposit for');
  await getButton(page, 'Continue to payment').click();
  await capturePage('checkout-bank', 'Pay Alder');

  const checkoutUrl = await payRequest(business, deposit, 'bank_debit');
  await page.goto(`${deposit.linkUrl}?confirming=1`);
  await capturePage('processing', 'Your payment is processing');

  await business.runCheckoutScenario(checkoutUrl, 'fail');
  await captureMail('failed', deposit.clientEmail, /didn’t go through/);
  await page.reload();
  await capturePage('failed', 'didn’t go through');
});

test('payouts are restricted, and a request is canceled', async ({
  page,
  request,
  business,
  deposit,
  capturePage,
}) => {
  const { payoutAccountId } = (await business.pullRecords()).business;
  await sendRequest(
    request,
    'POST',
    `/dev/processor/accounts/${payoutAccountId}`,
  );
  await business.owner.callApi('POST', '/business/payout-status');
  await page.goto(deposit.linkUrl);
  await capturePage('payments-paused', 'Deposit for');

  await business.owner.callApi(
    'POST',
    `/payment-requests/${deposit.id}/cancel`,
  );
  await page.reload();
  await capturePage('canceled', 'This request was canceled');
});

test('payout onboarding', async ({ page, business, capturePage }) => {
  const { url } = await business.owner.callApi(
    'POST',
    '/business/payout-onboarding',
  );
  await page.goto(url);
  await capturePage('onboarding', 'Set up payouts');
  await getButton(page, 'Finish setup').click();
  await capturePage('onboarding-return', 'Head back');
  await page.goto('/dev/processor/');
  await capturePage('processor-dashboard', 'Dashboard');
});
