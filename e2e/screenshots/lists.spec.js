import { expect, test } from '../support/fixtures';
import { getButton, getHeading, openSection } from '../support/navigation';
import { seedLongJobs, seedSampleJobs } from './sampleJobs';

test('empty lists and the client form', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await phone.launchApp(business.owner);
  await openSection(page, 'Estimates');
  await expect(getHeading(page, 'No estimates yet')).toBeVisible();
  await captureScreen('estimates-empty');

  await openSection(page, 'Clients');
  await expect(getHeading(page, 'No clients yet')).toBeVisible();
  await captureScreen('clients-empty');

  await getButton(page, 'Add your first client').click();
  await getButton(page, 'Save client').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen('client-form-errors');
});

test('estimates', async ({ page, phone, business, captureScreen }) => {
  await seedSampleJobs(business);
  await phone.launchApp(business.owner);
  await openSection(page, 'Estimates');
  await expect(getButton(page, /^Tom Becker/)).toBeVisible();
  await captureScreen('estimates');

  await page.getByRole('searchbox').fill('a');
  await expect(getButton(page, /^Show all \d/)).toBeVisible();
  await captureScreen('estimates-searching');

  await phone.setOnline(false);
  await page.getByRole('searchbox').fill('terrazzo');
  await expect(getHeading(page, 'No matches')).toBeVisible();
  await captureScreen('estimates-offline-no-results');
});

test('clients', async ({ page, phone, business, captureScreen }) => {
  await seedSampleJobs(business);
  await phone.launchApp(business.owner);
  await openSection(page, 'Clients');
  await expect(getButton(page, /^Dana Whitfield/)).toBeVisible();
  await captureScreen('clients');

  await getButton(page, /^Dana Whitfield/).click();
  await expect(getButton(page, 'Map')).toBeVisible();
  await captureScreen('client');

  await getButton(page, 'Client actions').click();
  await expect(getButton(page, 'Edit client')).toBeInViewport();
  await captureScreen('client-deletion-blocked');
});

test('lists with long content', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await seedLongJobs(business);
  await phone.launchApp(business.owner);
  await getButton(page, /^Accepted/).click();
  await expect(getButton(page, /\$1,234,567\.89/)).toBeVisible();
  await captureScreen('estimates-long');

  await openSection(page, 'Clients');
  await getButton(page, /^Maximiliana.*Portland/).click();
  await expect(getButton(page, 'Map')).toBeVisible();
  await captureScreen('client-long');
});
