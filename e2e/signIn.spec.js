import { createEmail, expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  getWrongCode,
  requestCode,
  signInWithCode,
} from './support/navigation';

test('a returning owner goes from the code to Home', async ({
  page,
  phone,
  inbox,
  business,
}) => {
  await phone.launchApp();

  await signInWithCode(page, inbox, business.owner.email);

  await expect(getHeading(page, business.name)).toBeVisible();
});

test('a pasted code may contain spaces', async ({ page, phone, inbox }) => {
  await phone.launchApp();
  const code = await requestCode(page, inbox, createEmail('sam'));

  await getField(page, 'Six-digit code').fill(
    ` ${code.slice(0, 3)} ${code.slice(3)} `,
  );

  await expect(getHeading(page, 'Set up your business')).toBeVisible();
});

test('a wrong code is a field error, and the right one still works', async ({
  page,
  phone,
  inbox,
}) => {
  await phone.launchApp();
  const code = await requestCode(page, inbox, createEmail('sam'));
  const codeField = getField(page, 'Six-digit code');

  await codeField.fill(getWrongCode(code));
  await expect(codeField).toHaveAttribute('aria-invalid', 'true');
  await codeField.fill(code);

  await expect(getHeading(page, 'Set up your business')).toBeVisible();
});

test('after five wrong codes the app asks the user to wait', async ({
  page,
  phone,
  inbox,
  request,
}) => {
  const email = createEmail('sam');
  await phone.launchApp();
  const code = await requestCode(page, inbox, email);
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await request.post('/auth/verify', {
      data: { email, code: getWrongCode(code) },
    });
  }

  await getField(page, 'Six-digit code').fill(code);

  await expect(page.getByRole('alert')).toHaveText(/wait/i);
});

test('an unreachable server shows a retry message and keeps the typed e-mail', async ({
  page,
  phone,
}) => {
  await phone.launchApp();
  await page.route('**/auth/code', route => route.abort());

  await getField(page, 'Work e-mail').fill('sam@example.com');
  await getButton(page, 'E-mail me a code').click();

  await expect(page.getByRole('alert')).toHaveText(/try again/i);
  await expect(getField(page, 'Work e-mail')).toHaveValue('sam@example.com');
});
