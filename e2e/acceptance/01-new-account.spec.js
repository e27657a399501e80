import { createEmail, expect, test } from '../support/fixtures';
import {
  getButton,
  signInWithCode,
  submitBusinessSetup,
} from '../support/navigation';

test('after sign-in and Business Setup, Home shows the empty state and zero counts', async ({
  page,
  phone,
  inbox,
}) => {
  await phone.launchApp();

  await signInWithCode(page, inbox, createEmail('sam'));
  await submitBusinessSetup(page);
  await getButton(page, 'Do this later').click();

  await expect(getButton(page, 'Add your first client')).toBeVisible();
  for (const label of ['Drafts', 'Sent', 'Accepted', 'Awaiting payment']) {
    await expect(getButton(page, `${label}: 0, $0`)).toBeVisible();
  }
});
