import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  pressInSheet,
  submitBusinessSetup,
} from './support/navigation';

async function pickLogo(page, phone) {
  await getButton(page, /^Add your logo/).click();
  await phone.pickPhotos(() => pressInSheet(page, 'Choose from library'));
  await expect(getButton(page, /^Change logo/)).toBeVisible();
}

test('Business Setup stores every field and the logo', async ({
  page,
  phone,
  newAccount,
}) => {
  await phone.launchApp(newAccount);
  await pickLogo(page, phone);
  await getField(page, 'License number').fill(' CCB 884120 ');
  await getField(page, 'Default tax rate').fill('8.25%');
  await getField(page, 'Terms').fill('Half is due up front.');
  await page.getByRole('radio', { name: /My client covers it/ }).click();

  await submitBusinessSetup(page);

  await expect(getHeading(page, 'Payouts')).toBeVisible();
  const { business } = await newAccount.callApi('GET', '/sync?since=0');
  expect(business).toMatchObject({
    name: 'Alder Floor & Tile',
    licenseNo: 'CCB 884120',
    taxRatePct: 8.25,
    termsText: 'Half is due up front.',
    feePayer: 'client',
    logoPath: expect.any(String),
  });
});

test('text typed in Business Setup survives a restart', async ({
  page,
  phone,
  newAccount,
}) => {
  await phone.launchApp(newAccount);
  await getField(page, 'Business name').fill('Alder Floor');
  await phone.setForeground(false);

  await phone.restartApp();

  await expect(getField(page, 'Business name')).toHaveValue('Alder Floor');
});

test('a logo picked in Business Setup survives a restart', async ({
  page,
  phone,
  newAccount,
}) => {
  await phone.launchApp(newAccount);
  await pickLogo(page, phone);

  await phone.restartApp();
  await submitBusinessSetup(page);

  await expect(getHeading(page, 'Payouts')).toBeVisible();
  const { business } = await newAccount.callApi('GET', '/sync?since=0');
  expect(business.logoPath).toEqual(expect.any(String));
});

test('finishing payout onboarding in the web view leads to Home', async ({
  page,
  phone,
  newAccount,
}) => {
  await phone.launchApp(newAccount);
  await submitBusinessSetup(page);

  await getButton(page, 'Set up payouts').click();
  await page
    .frameLocator('iframe[title="Payout setup"]')
    .getByRole('button')
    .first()
    .click();

  await expect(page.getByRole('status')).toHaveText('Payouts are ready');
  await expect(getButton(page, 'Add your first client')).toBeVisible();
});

test('finishing payout onboarding in the browser closes the web view', async ({
  page,
  phone,
  business,
  request,
}) => {
  await phone.launchApp(business.owner);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Payouts/).click();
  await getButton(page, 'Set up payouts').click();

  await getButton(page, 'Open in browser').click();
  await expect.poll(() => phone.getActivity('openBrowser')).toHaveLength(1);
  const [{ url }] = await phone.getActivity('openBrowser');
  await request.post(url);

  await expect(getHeading(page, 'Payouts are ready')).toBeVisible();
});
