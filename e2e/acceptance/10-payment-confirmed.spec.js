import {
  getTimelineEntry,
  openEstimate,
  payByCreditCard,
} from '../support/estimateSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/navigation';
import { formatBusinessTime } from '../support/time';

test('a confirmed payment shows as paid, with its time on the timeline', async ({
  page,
  phone,
  business,
  clientPage,
}) => {
  await business.enablePayouts();
  const estimate = await business.createAcceptedEstimate();
  const request = await business.requestPayment(estimate);
  await phone.launchApp(business.owner);
  await openEstimate(page, estimate);
  await expect(getButton(page, /Full total.*Requested/)).toBeVisible();

  await clientPage.goto(request.linkUrl);
  await payByCreditCard(clientPage);

  await expect(getButton(page, /Full total.*Paid/)).toBeVisible();
  const [{ paidAt }] = (await business.pullRecords()).paymentRequests;
  await expect(getTimelineEntry(page, 'paid by credit card')).toContainText(
    formatBusinessTime(paidAt),
  );
});
