// Steps that the contractor and the client take on an estimate, through what they see.
import { expect } from '@playwright/test';

import { getButton } from './navigation';

/** The row that reads `name`, such as `You get $1,000.00`. */
export function getAmountRow(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export function getTimelineEntry(page, text) {
  return page
    .getByRole('list', { name: 'Timeline' })
    .getByRole('listitem')
    .filter({ hasText: text });
}

/** Opens an estimate from Home. */
export async function openEstimate(page, { title }) {
  await getButton(page, 'Estimates').click();
  await page.getByRole('button', { name: title }).click();
}

/** Opens the preview of a draft from Home. */
export async function openPreview(page, estimate) {
  await openEstimate(page, estimate);
  await getButton(page, 'Preview PDF').click();
  await expect(
    getPreview(page).getByRole('heading', { name: estimate.title }),
  ).toBeVisible();
}

export function getPreview(page) {
  return page.getByTitle('Proposal preview').contentFrame();
}

/** Opens Request Payment for an accepted estimate from Home. */
export async function openPaymentForm(page, estimate) {
  await openEstimate(page, estimate);
  await getButton(page, /^(Request payment|Request the balance)$/).click();
  await expect(getButton(page, 'Send request')).toBeVisible();
}

/** Chooses an action from the estimate's menu. */
export async function chooseAction(page, label) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

/** Sends the proposal that the preview shows. */
export async function sendByEmail(page) {
  await getButton(page, 'Send').click();
  await getButton(page, /Send by e-mail/).click();
  await expect(getButton(page, 'Send again')).toBeVisible();
}

/** Opens the link of the newest message to `email` that matches `pattern`. */
export async function openMailedLink(clientPage, inbox, email, pattern) {
  const { text } = await inbox.waitForMessage(email, pattern);
  await clientPage.goto(text.match(/http\S+\/p\/\S+/)[0]);
}

export async function acceptProposal(clientPage, name) {
  await clientPage.getByRole('link', { name: 'Accept proposal' }).click();
  await clientPage.getByLabel('Type your full name').fill(name);
  await getButton(clientPage, 'Accept proposal').click();
  await expect(clientPage.getByText(`Accepted by ${name}`)).toBeVisible();
}

/** Pays the request whose page is open. */
export async function payByCreditCard(clientPage) {
  await getButton(clientPage, 'Continue to payment').click();
  await getButton(clientPage, 'Pay').click();
  await expect(clientPage.getByText('Payment received')).toBeVisible();
}

/** Pays `request` through the API, and returns the checkout's URL for further scenarios. */
export async function payRequest(business, request, scenario = 'credit_card') {
  const method = scenario === 'bank_debit' ? 'bank_debit' : 'card';
  const checkoutUrl = await business.openCheckout(request, method);
  await business.runCheckoutScenario(checkoutUrl, scenario);
  return checkoutUrl;
}
