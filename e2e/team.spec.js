import { createEmail, createPhone, expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  pressInSheet,
} from './support/navigation';

async function openTeam(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Team/).click();
}

function inviteAccount(business, { email }) {
  return business.owner.callApi('POST', '/invitations', { data: { email } });
}

test('an invitation is e-mailed and listed', async ({
  page,
  phone,
  business,
  inbox,
}) => {
  const email = createEmail('alex');
  await phone.launchApp(business.owner);
  await openTeam(page);

  await getButton(page, 'Invite someone').click();
  await getField(page, 'Their e-mail').fill(` ${email.toUpperCase()} `);
  await pressInSheet(page, 'Send invitation');

  await expect(
    getButton(page, `Withdraw invitation to ${email}`),
  ).toBeVisible();
  await inbox.waitForMessage(email, /Alder Floor & Tile/);
});

test('a withdrawn invitation can no longer be accepted', async ({
  page,
  phone,
  business,
  newAccount,
}) => {
  await inviteAccount(business, newAccount);
  await phone.launchApp(business.owner);
  await openTeam(page);

  await getButton(page, /^Withdraw invitation/).click();
  await pressInSheet(page, 'Withdraw');

  await expect(page.getByRole('status')).toHaveText('Invitation withdrawn');
  expect(await newAccount.callApi('GET', '/invitations')).toEqual([]);
});

test.describe('an invited user', () => {
  test.beforeEach(async ({ phone, business, newAccount }) => {
    await inviteAccount(business, newAccount);
    await phone.launchApp(newAccount);
  });

  test('joins and reaches the business’s Home', async ({ page, business }) => {
    await getButton(page, `Join ${business.name}`).click();

    await expect(getHeading(page, business.name)).toBeVisible();
  });

  test('can set up their own business instead', async ({ page }) => {
    await getButton(page, 'Set up my own business').click();

    await expect(getField(page, 'Business name')).toBeVisible();
  });
});

test('a removed member’s phone leaves the business at once', async ({
  page,
  phone,
  business,
  openPage,
}) => {
  const member = await business.addMember();
  const memberPage = await openPage();
  await createPhone(memberPage).launchApp(member);
  await expect(getHeading(memberPage, business.name)).toBeVisible();
  await phone.launchApp(business.owner);
  await openTeam(page);

  await getButton(page, `Remove ${member.email}`).click();
  await pressInSheet(page, 'Remove');

  await expect(getButton(memberPage, 'Set up my own business')).toBeVisible();
});
