import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  openSection,
  pressInSheet,
} from './support/navigation';

test('a client added offline reaches the server after a restart', async ({
  page,
  phone,
  business,
}) => {
  await phone.launchApp(business.owner);
  await getButton(page, 'Add your first client').click();
  await phone.setOnline(false);

  await getField(page, 'Client name').fill(' Dana Whitfield ');
  await getField(page, 'E-mail').fill('Dana@Example.com');
  await getButton(page, 'Save client').click();
  await expect(getHeading(page, 'Dana Whitfield')).toBeVisible();
  await phone.restartApp();
  await phone.setOnline(true);

  await expect
    .poll(async () => (await business.pullRecords()).clients)
    .toMatchObject([
      { name: 'Dana Whitfield', email: 'dana@example.com', phone: null },
    ]);
});

test('deleting a client also deletes the drafts that the confirmation counts', async ({
  page,
  phone,
  business,
}) => {
  const { client } = await business.createDraft();
  await business.createDraft({ client });
  await phone.launchApp(business.owner);
  await openSection(page, 'Clients');
  await getButton(page, /Dana Whitfield/).click();

  await getButton(page, 'Client actions').click();
  await pressInSheet(page, 'Delete client');
  await expect(
    page.getByText(/also deletes their 2 draft estimates/),
  ).toBeVisible();
  await pressInSheet(page, 'Delete client');

  await expect(getHeading(page, 'No clients yet')).toBeVisible();
  await expect
    .poll(() => business.pullRecords())
    .toMatchObject({ clients: [], estimates: [] });
});
