// The steps with which every journey from an empty account starts.
import { createEmail, test } from '../support/fixtures';
import {
  getButton,
  getField,
  signInWithCode,
  submitBusinessSetup,
} from '../support/navigation';

/** Signs in with a new address and finishes Business Setup, with the client covering card fees. */
export function signUp({ page, phone, inbox }, { hasPayouts = true } = {}) {
  return test.step('sign in and set up the business', async () => {
    await phone.launchApp();
    await signInWithCode(page, inbox, createEmail('sam'));
    await page.getByRole('radio', { name: 'My client covers it' }).click();
    await submitBusinessSetup(page);
    if (hasPayouts) {
      await getButton(page, 'Set up payouts').click();
      const onboardingPage = page.getByTitle('Payout setup').contentFrame();
      await getButton(onboardingPage, 'Finish setup').click();
    } else {
      await getButton(page, 'Do this later').click();
    }
  });
}

/** Goes from Home to the Capture screen of an estimate for the business's first client. */
export async function startFirstEstimate(page, { clientName, email, title }) {
  await getButton(page, 'New estimate').click();
  await getField(page, 'Client name').fill(clientName);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Job title').fill(title);
  await getButton(page, 'Continue').click();
}
