import { launchCapture } from '../support/captureSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';

test('tapping Voice without microphone access explains why and opens the settings', async ({
  page,
  phone,
  business,
}) => {
  await launchCapture({ page, phone, business });
  await phone.setPermission('microphone', 'denied');

  await getButton(page, 'Voice').click();

  await expect(page.getByText('Microphone access is off.')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await phone.getActivity('openSettings')).toHaveLength(1);
});
