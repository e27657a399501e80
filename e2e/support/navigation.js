/** Returns the button whose accessible name is `name`, or matches it if it is a RegExp. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}

/** Opens one of the drawer's sections. */
export async function openSection(page, name) {
  await getButton(page, 'Open menu').click();
  await page.getByRole('link', { name }).click();
}

/** Presses a button of the open sheet. */
export function pressInSheet(page, name) {
  return getButton(page.getByRole('dialog'), name).click();
}

/** Asks for a sign-in code on the sign-in screen, and returns the code that was e-mailed. */
export async function requestCode(page, inbox, email) {
  await getField(page, 'Work e-mail').fill(email);
  return inbox.readCode(email, () =>
    getButton(page, 'E-mail me a code').click(),
  );
}

export async function signInWithCode(page, inbox, email) {
  const code = await requestCode(page, inbox, email);
  await getField(page, 'Six-digit code').fill(code);
}

/** Fills in the required fields of Business Setup and continues. */
export async function submitBusinessSetup(page) {
  await getField(page, 'Business name').fill('Alder Floor & Tile');
  await getField(page, 'Business phone').fill('(503) 555-0142');
  await getButton(page, 'Continue').click();
}

/** Returns a six-digit code that differs from `code`. */
export function getWrongCode(code) {
  return code === '111111' ? '222222' : '111111';
}
