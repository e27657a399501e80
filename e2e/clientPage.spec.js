import { acceptProposal, payByCreditCard } from './support/estimateSteps';
import { expect, test } from './support/fixtures';
import { getButton } from './support/navigation';

test.use({ businessFields: { feePayer: 'client' } });

async function requestFullTotal(business) {
  await business.enablePayouts();
  return business.requestPayment(await business.createAcceptedEstimate());
}

test('opening the proposal in a browser marks it viewed', async ({
  page,
  business,
}) => {
  const { id, proposalUrl } = await business.createSentEstimate();

  await page.goto(proposalUrl);

  await expect
    .poll(() => business.getEstimate(id))
    .toMatchObject({ status: 'viewed' });
});

test('the accept sheet focuses the name and closes with Escape', async ({
  page,
  business,
}) => {
  await page.goto((await business.createSentEstimate()).proposalUrl);
  await page.getByRole('link', { name: 'Accept proposal' }).click();
  await expect(page.getByLabel('Type your full name')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the total follows the chosen method', async ({ page, business }) => {
  await page.goto((await requestFullTotal(business)).linkUrl);
  await expect(page.getByText('Total by credit card')).toBeVisible();

  await page.getByRole('radio', { name: 'Bank account' }).check();

  await expect(page.getByText('Total by bank')).toBeVisible();
  await expect(page.getByText('Total by credit card')).toBeHidden();
});

test('a second tab shows the receipt and does not pay again', async ({
  page,
  clientPage,
  business,
}) => {
  const { linkUrl } = await requestFullTotal(business);
  await Promise.all([page.goto(linkUrl), clientPage.goto(linkUrl)]);
  await payByCreditCard(page);

  await getButton(clientPage, 'Continue to payment').click();

  await expect(clientPage.getByText('Payment received')).toBeVisible();
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the client accepts', async ({ page, business }) => {
    const { id, proposalUrl } = await business.createSentEstimate();
    await page.goto(proposalUrl);

    await acceptProposal(page, 'Dana Whitfield');

    expect(await business.getEstimate(id)).toMatchObject({
      status: 'accepted',
    });
  });

  test('the client declines', async ({ page, business }) => {
    await page.goto((await business.createSentEstimate()).proposalUrl);

    await page.getByRole('link', { name: 'Decline' }).click();
    await getButton(page, 'Decline proposal').click();

    await expect(page.getByText('You declined this proposal')).toBeVisible();
  });

  test('the client pays', async ({ page, business }) => {
    await page.goto((await requestFullTotal(business)).linkUrl);

    await payByCreditCard(page);

    await expect(page.getByText('Paid in full')).toBeVisible();
  });
});
