import { expect, test } from '../support/fixtures';
import { getButton, pressInSheet } from '../support/navigation';
import { seedLongJobs, seedSampleJobs } from './sampleJobs';

test('Home without records', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await phone.launchApp(business.owner);
  await expect(getButton(page, 'Add your first client')).toBeVisible();
  await captureScreen('home-empty');

  await getButton(page, 'Open menu').click();
  await expect(page.getByRole('link', { name: 'Settings' })).toBeInViewport();
  await captureScreen('drawer');
});

test('Home with follow-ups', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await seedSampleJobs(business);
  await phone.launchApp(business.owner);
  await expect(page.getByText('2 due')).toBeVisible();
  await captureScreen('home');

  await getButton(page, /^Marcus Oyelaran/).click();
  await expect(getButton(page, 'Mark as done')).toBeInViewport();
  await captureScreen('follow-up-sheet');

  await pressInSheet(page, 'Tomorrow');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen('follow-up-snoozed');
});

test.describe('with long content', () => {
  test.use({
    businessFields: {
      name: 'Alder, Birch & Cedar Commercial Flooring Contractors of Oregon',
    },
  });

  test('Home', async ({ page, phone, business, captureScreen }) => {
    await seedLongJobs(business);
    await phone.launchApp(business.owner);
    await expect(page.getByText('1 due')).toBeVisible();
    await captureScreen('home-long');
  });
});
