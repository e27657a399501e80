import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  openSection,
  pressInSheet,
} from './support/navigation';

test.beforeEach(async ({ page, phone, business }) => {
  await phone.launchApp(business.owner);
  await openSection(page, 'Settings');
});

test('a profile edit reaches the server', async ({ page, business }) => {
  await getButton(page, /^Business profile/).click();

  await getField(page, 'Business name').fill('Alder Floors');
  await getButton(page, 'Save profile').click();

  await expect
    .poll(async () => (await business.pullRecords()).business.name)
    .toBe('Alder Floors');
});

test('a logo from the camera is uploaded', async ({ page, business }) => {
  await getButton(page, /^Business profile/).click();

  await getButton(page, /^Add your logo/).click();
  await pressInSheet(page, 'Take a photo');

  await expect(getButton(page, /^Change logo/)).toBeVisible();
  expect((await business.pullRecords()).business.logoPath).not.toBeNull();
});

test('signing out lasts across a restart', async ({ page, phone }) => {
  await getButton(page, 'Sign out').click();
  await pressInSheet(page, 'Sign out of this phone');
  await expect(getHeading(page, 'Sign in')).toBeVisible();

  await phone.restartApp();

  await expect(getHeading(page, 'Sign in')).toBeVisible();
});

test('the owner deletes the account after typing the business’s name', async ({
  page,
  business,
}) => {
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete everything')).toBeDisabled();

  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .fill('alder floor & tile ');
  await pressInSheet(page, 'Delete everything');

  await expect(getHeading(page, 'Sign in')).toBeVisible();
  await expect(business.pullRecords()).rejects.toThrow('401');
});
