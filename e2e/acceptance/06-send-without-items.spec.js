import { openPreview } from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';

test('sending a draft with no line items is blocked with a message', async ({
  page,
  phone,
  business,
}) => {
  const draft = await business.createDraft({
    lineItems: [],
    scopeText: 'Replace the hall floor.',
  });
  await phone.launchApp(business.owner);
  await openPreview(page, draft);

  await getButton(page, 'Send').click();

  await expect(
    page.getByRole('dialog', { name: 'Not ready to send' }),
  ).toContainText(/at least one line item/);
  expect((await business.getEstimate(draft.id)).status).toBe('draft');
});
