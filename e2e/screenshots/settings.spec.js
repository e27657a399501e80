import { createEmail, expect, test } from '../support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  pressInSheet,
} from '../support/navigation';

test('Settings and the profile', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await phone.launchApp(business.owner);
  await getButton(page, 'Settings').click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await captureScreen('settings');

  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Delete everything')).toBeInViewport();
  await captureScreen('settings-delete-account');
  await pressInSheet(page, 'Cancel');

  await getButton(page, /^Business profile/).click();
  await phone.setOnline(false);
  await getField(page, 'License number').fill('CCB 884120');
  await captureScreen('profile-offline');

  await getButton(page, 'Save profile').click();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign out and lose changes')).toBeInViewport();
  await captureScreen('settings-sign-out-warning');
});

test.describe('a phone in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the profile', async ({ page, phone, business, captureScreen }) => {
    await phone.launchApp(business.owner);
    await getButton(page, 'Settings').click();
    await getButton(page, /^Business profile/).click();
    await getButton(page, 'Use Eastern time').scrollIntoViewIfNeeded();
    await captureScreen('profile-time-zone-differs');

    await getButton(page, 'Use Eastern time').click();
    await expect(getField(page, 'Time zone')).toHaveValue('Eastern time');
    await captureScreen('profile-time-zone-changed');
  });
});

test('the team', async ({ page, phone, business, captureScreen }) => {
  await business.addMember();
  await business.owner.callApi('POST', '/invitations', {
    data: { email: createEmail('jo') },
  });
  await phone.launchApp(business.owner);
  await getButton(page, 'Settings').click();
  await getButton(page, /^Team/).click();
  await expect(getHeading(page, 'Invited')).toBeVisible();
  await captureScreen('team');

  await getButton(page, 'Invite someone').click();
  await expect(getButton(page, 'Send invitation')).toBeInViewport();
  await captureScreen('team-invite');
});

test('a member’s settings', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await business.enablePayouts();
  await phone.launchApp(await business.addMember());
  await getButton(page, 'Settings').click();
  await getButton(page, /^Business profile/).click();
  await expect(page.getByText(/Only the owner/)).toBeVisible();
  await captureScreen('profile-read-only');

  await getButton(page, 'Back').click();
  await getButton(page, /^Payouts/).click();
  await expect(getHeading(page, 'Payouts are ready')).toBeVisible();
  await captureScreen('payouts-ready');
});
