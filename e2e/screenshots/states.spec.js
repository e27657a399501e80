// Loading and error states, reached by holding or rewriting one response.
import { turnPaymentsOff } from '../support/account';
import { expect, test } from '../support/fixtures';
import { getButton, getHeading } from '../support/navigation';

/** Leaves requests to `url` unanswered. The returned function fails them. */
async function holdRequests(page, url) {
  const heldRoutes = [];
  await page.route(url, route => heldRoutes.push(route));
  return () => Promise.all(heldRoutes.map(route => route.abort()));
}

async function openPayouts(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Payouts/).click();
}

test('a screen that loads, then fails', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, '**/payout-onboarding');
  await phone.launchApp(business.owner);
  await openPayouts(page);
  await getButton(page, 'Set up payouts').click();
  await expect(page.getByRole('progressbar')).toBeInViewport();
  await captureScreen('payout-onboarding-loading');

  await failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('payout-onboarding-error');
});

test('invitations that cannot be checked', async ({
  page,
  phone,
  newAccount,
  captureScreen,
}) => {
  const failRequests = await holdRequests(page, '**/invitations');
  await phone.launchApp(newAccount);
  await expect(getHeading(page, 'Welcome')).toBeVisible();
  await captureScreen('join-loading');

  await failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('join-error');
});

test('unfinished payouts', async ({ page, phone, business, captureScreen }) => {
  await business.owner.callApi('POST', '/business/payout-onboarding');
  await phone.launchApp(business.owner);
  await openPayouts(page);
  await expect(getButton(page, 'Finish payout setup')).toBeVisible();
  await captureScreen('payouts-unfinished');
});

test('payouts with payments off', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await turnPaymentsOff(page, business.owner);
  await phone.launchApp(business.owner);
  await openPayouts(page);
  await expect(getHeading(page, 'Payments are off')).toBeVisible();
  await captureScreen('payouts-off');
});

test.describe('a screen that throws', () => {
  // React logs the error that the boundary catches, so page errors are not watched.
  test.use({ watchErrors: ({ context }, provide) => provide(() => context) });

  test('shows the error boundary', async ({
    page,
    phone,
    business,
    captureScreen,
  }) => {
    await phone.launchApp(business.owner);
    await expect(getButton(page, 'Add your first client')).toBeVisible();
    await page.evaluate(() => {
      window.phone.device.WebView = () => {
        throw new Error('WebView failed to render');
      };
    });
    await openPayouts(page);
    await getButton(page, 'Set up payouts').click();
    await expect(page.getByText('That screen couldn’t open.')).toBeVisible();
    await captureScreen('error-boundary');
  });
});
