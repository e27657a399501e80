import { addLineItem, getLine, launchEditor } from './support/editorSteps';
import { openEstimate } from './support/estimateSteps';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  openSection,
  pressInSheet,
} from './support/navigation';
import { launchOfflineClientForm } from './support/syncSteps';

const TRIM = { description: 'Trim', unit: 'each', qty: '2', unitPrice: '40' };

test('a line added offline survives a restart and then syncs', async ({
  page,
  phone,
  business,
}) => {
  const draft = await launchEditor({ page, phone, business });
  await phone.setOnline(false);
  await addLineItem(page, TRIM);

  await phone.restartApp();
  await expect(page.getByText('1 change saved on this phone.')).toBeVisible();
  await openEstimate(page, draft);
  await expect(getLine(page, 'Trim')).toBeVisible();
  await phone.setOnline(true);

  await expect
    .poll(() => business.getEstimate(draft.id))
    .toMatchObject({ total: 1080 });
});

test('a value overwritten from offline can be restored', async ({
  page,
  phone,
  business,
}) => {
  const client = await launchOfflineClientForm({ page, phone, business });
  await getField(page, 'Client name').fill('Dana W.');
  await getButton(page, 'Save client').click();
  await expect(getButton(page, 'Save client')).toBeHidden();
  await business.updateRecord('client', client.id, { name: 'Dana Reyes' });

  await phone.restartApp();
  await phone.setOnline(true);
  await getButton(page, /You replaced 1 edit/).click();
  await expect(page.getByRole('dialog').getByText('Dana Reyes')).toBeVisible();
  await pressInSheet(page, 'Restore theirs');

  await expect(getButton(page, /You replaced/)).toBeHidden();
  await expect
    .poll(async () => (await business.pullRecords()).clients)
    .toMatchObject([{ name: 'Dana Reyes' }]);
});

test('offline edits to an estimate deleted meanwhile become a new draft', async ({
  page,
  phone,
  business,
}) => {
  const draft = await launchEditor({ page, phone, business });
  await phone.setOnline(false);
  await addLineItem(page, TRIM);
  await business.deleteEstimate(draft);

  await phone.setOnline(true);
  await expect(getHeading(page, 'This estimate was deleted')).toBeVisible();
  await getButton(page, /1 change didn’t sync/).click();
  await pressInSheet(page, 'Save as a new draft');

  await expect(getLine(page, 'Trim')).toBeVisible();
  await expect
    .poll(async () => (await business.pullRecords()).estimates)
    .toMatchObject([{ title: draft.title, total: 1080 }]);
});

test('a client deleted offline stays if a teammate started a draft for them', async ({
  page,
  phone,
  business,
}) => {
  const client = await business.createClient();
  await phone.launchApp(business.owner);
  await openSection(page, 'Clients');
  await getButton(page, /Dana Whitfield/).click();
  await phone.setOnline(false);
  await getButton(page, 'Client actions').click();
  await pressInSheet(page, 'Delete client');
  await expect(page.getByText('Delete Dana Whitfield?')).toBeVisible();
  await pressInSheet(page, 'Delete client');
  await expect(getHeading(page, 'No clients yet')).toBeVisible();
  const { id } = await business.createDraft({ client });

  await phone.setOnline(true);
  await getButton(page, /didn’t sync/).click();
  await pressInSheet(page, 'Keep it');

  await expect(getButton(page, /Dana Whitfield/)).toBeVisible();
  expect(await business.getEstimate(id)).toBeDefined();
});
