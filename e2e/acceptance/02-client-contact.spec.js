import { expect, test } from '../support/fixtures';
import { getButton, getField, getHeading } from '../support/navigation';

test('a client with a name but no e-mail or phone is blocked with a field error', async ({
  page,
  phone,
  business,
}) => {
  await phone.launchApp(business.owner);
  await getButton(page, 'Add your first client').click();

  await getField(page, 'Client name').fill('Dana Whitfield');
  await getButton(page, 'Save client').click();

  await expect(page.getByRole('alert')).toHaveText(
    /Add a phone number or an e-mail/,
  );
  await expect(getField(page, 'Phone')).toHaveAttribute('aria-invalid', 'true');
  await expect(getHeading(page, 'New client')).toBeVisible();
  expect((await business.pullRecords()).clients).toEqual([]);
});
