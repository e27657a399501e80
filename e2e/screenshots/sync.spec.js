import { addLineItem, launchEditor } from '../support/editorSteps';
import { openEstimate } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getField,
  getHeading,
  pressInSheet,
} from '../support/navigation';
import { launchOfflineClientForm } from '../support/syncSteps';

const TRIM = {
  description: 'Quarter-round trim, painted to match',
  unit: 'each',
  qty: '2',
  unitPrice: '40',
};

test('first sync', async ({ page, phone, business, captureScreen }) => {
  await business.createDraft();
  await page.route('**/sync?since=0', async route => {
    const firstPage = await (await route.fetch()).json();
    const latestCursor = Math.round(firstPage.cursor * 1.6);
    await route.fulfill({
      json: { ...firstPage, latestCursor, hasMore: true },
    });
  });
  const laterPages = /sync\?since=[1-9]/;
  await page.route(laterPages, () => {});
  await phone.launchApp(business.owner);
  await expect(page.getByText(/^[5-7]\d%$/)).toBeVisible();
  await captureScreen('first-sync');

  await phone.setOnline(false);
  await expect(getHeading(page, 'Needs a connection')).toBeVisible();
  await captureScreen('first-sync-offline');

  await page.route(laterPages, route => route.fulfill({ status: 503 }));
  await phone.setOnline(true);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('first-sync-error');
});

test('failed changes', async ({ page, phone, business, captureScreen }) => {
  const draft = await launchEditor({ page, phone, business });
  await phone.setOnline(false);
  await addLineItem(page, TRIM);
  await phone.restartApp();
  await expect(page.getByText('1 change saved on this phone.')).toBeVisible();
  await captureScreen('sync-offline');

  await page.route('**/sync', route => route.fulfill({ status: 503 }));
  await phone.setOnline(true);
  await expect(page.getByText('Can’t sync yet.')).toBeVisible();
  await captureScreen('sync-server-down');

  await business.deleteEstimate(draft);
  await page.unroute('**/sync');
  await phone.restartApp();
  await expect(getButton(page, /didn’t sync/)).toBeVisible();
  await captureScreen('sync-failed-banner');

  await getButton(page, /didn’t sync/).click();
  await expect(getButton(page, 'Save as a new draft')).toBeVisible();
  await captureScreen('sync-failed-sheet');

  await pressInSheet(page, 'Discard');
  await expect(getButton(page, 'Discard change')).toBeVisible();
  await captureScreen('sync-discard');
});

test('files that a new draft cannot take', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const draft = await business.createDraft();
  const estimateId = draft.id;
  await business.createRecords('capture', [
    { estimateId, kind: 'photo' },
    { estimateId, kind: 'document' },
    { estimateId, kind: 'voice', durationSec: 9, transcript: 'Two closets.' },
  ]);
  await phone.launchApp(business.owner);
  await openEstimate(page, draft);
  await phone.setOnline(false);
  await addLineItem(page, TRIM);
  await business.deleteEstimate(draft);

  await phone.restartApp();
  await phone.setOnline(true);
  await getButton(page, /didn’t sync/).click();
  await pressInSheet(page, 'Save as a new draft');
  await expect(page.getByText('3 files can’t be copied.')).toBeVisible();
  await captureScreen('sync-unavailable-files');
});

test('held deletion', async ({ page, phone, business, captureScreen }) => {
  const draft = await launchEditor({ page, phone, business });
  await phone.setOnline(false);
  await getButton(page, 'More actions').click();
  await pressInSheet(page, 'Delete');
  await pressInSheet(page, 'Delete estimate');
  await expect(page.getByText('Estimate deleted')).toBeVisible();
  await business.updateRecord('estimate', draft.id, { title: 'Whole house' });

  await phone.restartApp();
  await phone.setOnline(true);
  await getButton(page, /didn’t sync/).click();
  await expect(getButton(page, 'Delete anyway')).toBeVisible();
  await captureScreen('sync-held-deletion');
});

test('overwritten values', async ({ page, phone, business, captureScreen }) => {
  const client = await launchOfflineClientForm({ page, phone, business });
  await getField(page, 'Phone').fill('(503) 555-0111');
  await getField(page, /Job address/).fill('77 Burnside Ave, Portland, OR');
  await getButton(page, 'Save client').click();
  await expect(getButton(page, 'Save client')).toBeHidden();
  await business.updateRecord('client', client.id, {
    phone: '(971) 555-0164',
    jobAddress: '2210 NE Tillamook St, Unit 4, Portland, OR',
  });

  await phone.restartApp();
  await phone.setOnline(true);
  await getButton(page, /You replaced 2 edits/).click();
  await expect(getButton(page, 'Keep all of mine')).toBeVisible();
  await captureScreen('sync-overwritten-sheet');
});
