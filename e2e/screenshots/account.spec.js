import { createEmail, expect, test } from '../support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  getWrongCode,
  pressInSheet,
  requestCode,
  submitBusinessSetup,
} from '../support/navigation';

test('sign-in', async ({ page, phone, inbox, captureScreen }) => {
  await phone.launchApp();
  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await captureScreen('sign-in');

  await phone.setOnline(false);
  await getField(page, 'Work e-mail').fill('sam@alderfloor.example');
  await getButton(page, 'E-mail me a code').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-offline');

  await phone.setOnline(true);
  const code = await requestCode(page, inbox, createEmail('sam'));
  await getField(page, 'Six-digit code').fill(getWrongCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-wrong-code');
});

test('Business Setup', async ({ page, phone, newAccount, captureScreen }) => {
  await phone.launchApp(newAccount);
  await expect(getField(page, 'Business name')).toBeVisible();
  await captureScreen('setup');

  await getButton(page, 'Continue').click();
  await phone.setPermission('camera', 'denied');
  await getButton(page, /^Add your logo/).click();
  await pressInSheet(page, 'Take a photo');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen('setup-errors');

  await submitBusinessSetup(page);
  await expect(getButton(page, 'Do this later')).toBeVisible();
  await captureScreen('setup-payouts');

  await getButton(page, 'Set up payouts').click();
  await expect(page.getByTitle('Payout setup')).toBeVisible();
  await captureScreen('setup-payout-onboarding');
});

test('Business Setup after a restart', async ({
  page,
  phone,
  newAccount,
  captureScreen,
}) => {
  await phone.launchApp(newAccount);
  await getField(page, 'Business name').fill('Alder Floor & Tile');
  await page.getByRole('radio', { name: /My client covers it/ }).click();
  await getButton(page, /^Add your logo/).click();
  await pressInSheet(page, 'Take a photo');
  await expect(getButton(page, /^Change logo/)).toBeVisible();

  await phone.restartApp();
  await expect(getButton(page, /^Change logo/)).toBeVisible();
  await captureScreen('setup-restored');
});

test('joining a business', async ({
  page,
  phone,
  business,
  newAccount,
  captureScreen,
}) => {
  await business.owner.callApi('POST', '/invitations', {
    data: { email: newAccount.email },
  });
  await phone.launchApp(newAccount);
  await expect(getHeading(page, 'You’re invited')).toBeVisible();
  await captureScreen('join');
});
