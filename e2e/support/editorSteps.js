// Steps in the estimate editor.
import { expect } from '@playwright/test';

import { openEstimate } from './estimateSteps';
import { getButton, getField } from './navigation';

const SCROLL_STEP_TIMEOUT_MS = 200;
const SCROLL_TIMEOUT_MS = 60000;

/** Seeds a draft with `options`, launches the app and opens the draft in the editor. */
export async function launchEditor({ page, phone, business }, options) {
  const draft = await business.createDraft({
    scopeText: 'Replace the kitchen floor.',
    ...options,
  });
  await phone.launchApp(business.owner);
  await openEstimate(page, draft);
  await expect(getButton(page, 'Preview PDF')).toBeVisible();
  return draft;
}

/** The button of the line item whose description starts with `description`. */
export function getLine(page, description) {
  return getButton(page, new RegExp(`^${description}`));
}

/** Scrolls the editor by `stepY` points at a time until `locator` is in the viewport. */
export async function scrollUntilInViewport(locator, stepY) {
  const page = locator.page();
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, stepY);
    await expect(locator).toBeInViewport({ timeout: SCROLL_STEP_TIMEOUT_MS });
  }).toPass({ intervals: [0], timeout: SCROLL_TIMEOUT_MS });
}

export async function fillLineItem(
  page,
  { description, unit, qty, unitPrice },
) {
  await getField(page, 'Description').fill(description);
  await page.getByRole('radio', { name: unit, exact: true }).click();
  await getField(page, 'Quantity').fill(qty);
  await getField(page, 'Unit price').fill(unitPrice);
}

export async function addLineItem(page, values) {
  await getButton(page, 'Add item').click();
  await fillLineItem(page, values);
  await getButton(page, 'Save item').click();
  await expect(getLine(page, values.description)).toBeVisible();
}

/** Drags the center of `locator` by `offset`, in points. */
export async function dragBy(locator, offset) {
  await locator.hover();
  const { mouse } = locator.page();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(
    box.x + box.width / 2 + offset.x,
    box.y + box.height / 2 + offset.y,
    { steps: 30 },
  );
  await mouse.up();
}

/** Seeds a room of `lengthFt` × `widthFt` with an 8-foot ceiling. */
export async function createRoom(business, estimate, room) {
  const [capture] = await business.createRecords('capture', [
    { estimateId: estimate.id, kind: 'room' },
  ]);
  await business.createRecords('roomScan', [
    { captureId: capture.id, heightFt: 8, openings: 1, ...room },
  ]);
}

/** The descriptions of the business's line items on the server, in order. */
export async function listServerDescriptions(business) {
  const { lineItems } = await business.pullRecords();
  return lineItems
    .sort((left, right) => left.position - right.position)
    .map(lineItem => lineItem.description);
}
