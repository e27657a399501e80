import { getTimelineEntry, openEstimate } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';

test('Request payment is unavailable on a viewed estimate', async ({
  page,
  phone,
  business,
}) => {
  await business.enablePayouts();
  const estimate = await business.respondToProposal(
    await business.createSentEstimate(),
    'view',
  );
  await phone.launchApp(business.owner);

  await openEstimate(page, estimate);

  await expect(getTimelineEntry(page, 'Viewed')).toBeVisible();
  await expect(getButton(page, 'Request payment')).toBeDisabled();
  await expect(
    page.getByText('Available once the client accepts'),
  ).toBeVisible();
});
