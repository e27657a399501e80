import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';
import { seedSampleJobs } from './sampleJobs';

// Runs in the page before the app. Leaves each query for a page of estimates unanswered.
function holdListQueries({ hasCachedSummary }) {
  let phone;
  Object.defineProperty(window, 'phone', {
    get: () => phone,
    set(startedPhone) {
      phone = startedPhone;
      const { sqlite } = phone.device;
      const { openDatabase } = sqlite;
      sqlite.openDatabase = async name => {
        const database = await openDatabase(name);
        const query = async (sql, params) => {
          if (sql.includes('LIMIT') && params[0] === 'estimate') {
            return new Promise(() => {});
          }
          return !hasCachedSummary && params?.[0] === 'homeSummary'
            ? []
            : database.query(sql, params);
        };
        return { ...database, query };
      };
    },
  });
}

// Runs in the page. Opening the database again reads what a restart would find.
async function readCachedSummary(databaseName) {
  const database = await window.phone.device.sqlite.openDatabase(databaseName);
  const [row] = await database.query(
    "SELECT json FROM properties WHERE name = 'homeSummary'",
  );
  return row?.json ?? '';
}

test('screens that wait for the phone’s database', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });
  await seedSampleJobs(business);
  await phone.launchApp(business.owner);
  await expect(page.getByText('2 due')).toBeVisible();
  const { userId } = await business.owner.callApi('GET', '/me');
  const databaseName = `${userId}_${business.id}.db`;
  await expect
    .poll(() => page.evaluate(readCachedSummary, databaseName))
    .toContain('Marcus Oyelaran');
  await page.addInitScript(holdListQueries, { hasCachedSummary: true });
  await phone.restartApp();

  await getButton(page, /^Marcus Oyelaran/).click();
  await getButton(page, 'Open estimate').click();
  await expect(skeleton).toBeInViewport();
  await captureScreen('estimate-loading');

  await getButton(page, 'Back').click();
  await getButton(page, 'Estimates').click();
  await expect(skeleton).toBeInViewport();
  await captureScreen('estimates-loading');
});

test('Home before its summary has been cached', async ({
  page,
  phone,
  business,
  captureScreen,
}) => {
  await seedSampleJobs(business);
  await phone.launchApp(business.owner);
  await expect(page.getByText('2 due')).toBeVisible();
  const lastCard = getButton(page, /^Awaiting payment/);
  const loadedBounds = await lastCard.boundingBox();
  await page.addInitScript(holdListQueries, { hasCachedSummary: false });

  await phone.restartApp();

  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  expect(await lastCard.boundingBox()).toEqual(loadedBounds);
  await captureScreen('home-loading');
});
