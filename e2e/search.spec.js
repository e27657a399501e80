import { expect, test } from './support/fixtures';
import { getButton } from './support/navigation';

const ESTIMATE_COUNT = 14;

const getRows = page => page.getByRole('button', { name: /Tile job/ });

test.beforeEach(async ({ page, phone, business }) => {
  for (let index = 0; index < ESTIMATE_COUNT; index++) {
    await business.createDraft({ title: `Tile job ${index}` });
  }
  await phone.launchApp(business.owner);
  await getButton(page, 'Estimates').click();
  // Unlike `fill`, a click waits for the end of the screen's transition.
  await page.getByRole('searchbox').click();
  await page.getByRole('searchbox').fill('tile');
  await expect(getRows(page)).toHaveCount(4);
});

test('"Show all" lists every match', async ({ page }) => {
  await getButton(page, `Show all ${ESTIMATE_COUNT}`).click();

  await expect(getRows(page)).toHaveCount(ESTIMATE_COUNT);
});

test('scrolling without a drag lists every match', async ({ page }) => {
  await getRows(page).first().hover();

  await page.mouse.wheel(0, 200);

  await expect(getRows(page)).toHaveCount(ESTIMATE_COUNT);
});

test('a match opens while the search is being typed', async ({ page }) => {
  await getRows(page).first().click();

  await expect(getButton(page, 'Preview PDF')).toBeVisible();
});

test('focusing the search of a scrolled list returns to its top', async ({
  page,
}) => {
  await getRows(page).first().hover();
  await page.mouse.wheel(0, 400);
  await expect(getButton(page, /Tile job 13/)).not.toBeInViewport();

  await page.getByRole('searchbox').click();

  await expect(getButton(page, /Tile job 13/)).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeFocused();
});
