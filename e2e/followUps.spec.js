import { expect, test } from './support/fixtures';
import { getButton, getHeading, pressInSheet } from './support/navigation';

const DAY_MS = 24 * 60 * 60 * 1000;

async function getReminderTimes(phone) {
  return (await phone.getReminders()).map(({ timestamp }) => timestamp);
}

test('the reminder moves from 3 days after sending to 2 days after viewing', async ({
  phone,
  business,
}) => {
  const estimate = await business.createSentEstimate();
  await phone.launchApp(business.owner);
  await expect
    .poll(() => getReminderTimes(phone))
    .toEqual([Date.parse(estimate.sentAt) + 3 * DAY_MS]);

  const { viewedAt } = await business.respondToProposal(estimate, 'view');

  await expect
    .poll(() => getReminderTimes(phone))
    .toEqual([Date.parse(viewedAt) + 2 * DAY_MS]);
});

test('a decision cancels the reminder', async ({ phone, business }) => {
  const estimate = await business.createSentEstimate();
  await phone.launchApp(business.owner);
  await expect.poll(phone.getReminders).toHaveLength(1);

  await business.respondToProposal(estimate, 'accept', { name: 'Dana' });

  await expect.poll(phone.getReminders).toEqual([]);
});

test('tapping a reminder opens Estimate Detail from a cold start', async ({
  page,
  phone,
  business,
}) => {
  const estimate = await business.createSentEstimate();
  await phone.launchApp(business.owner);
  await expect.poll(phone.getReminders).toHaveLength(1);
  await phone.quitApp();

  await phone.tapReminder(estimate.id);
  await phone.launchApp();

  await expect(getHeading(page, `Estimate #${estimate.number}`)).toBeVisible();
});

test('a follow-up marked done is cleared on the server', async ({
  page,
  phone,
  business,
}) => {
  const { id } = await business.createSentEstimate();
  await business.updateRecord('estimate', id, {
    nextFollowUpAt: new Date().toISOString(),
  });
  await phone.launchApp(business.owner);

  await getButton(page, /^Dana Whitfield/).click();
  await pressInSheet(page, 'Mark as done');

  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await expect
    .poll(() => business.getEstimate(id))
    .toMatchObject({ nextFollowUpAt: null });
});
