import {
  dragBy,
  getLine,
  launchEditor,
  listServerDescriptions,
  scrollUntilInViewport,
} from './support/editorSteps';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/navigation';

const SCROLL_STEP = 400;

// Every third line is taller, so that no single height fits them all.
const LINE_ITEMS = Array.from({ length: 60 }, (_, index) => ({
  description:
    `Room ${index + 1}: ${'tile and grout '.repeat(index % 3 ? 1 : 5)}`.trim(),
  qty: 1,
  unit: 'ea',
  unitPrice: 100,
}));
const DESCRIPTIONS = LINE_ITEMS.map(({ description }) => description);

const getRoomLine = (page, number) => getLine(page, `Room ${number}:`);

/** Passes the last line, which shows that every line has been measured. */
async function scrollToEnd(page) {
  await scrollUntilInViewport(getRoomLine(page, 60), SCROLL_STEP);
  await scrollUntilInViewport(getField(page, 'Discount'), SCROLL_STEP);
}

const getScrollHeight = page =>
  getButton(page, 'Add item').evaluate(element => {
    let scroller = element;
    while (window.getComputedStyle(scroller).overflowY !== 'auto') {
      scroller = scroller.parentElement;
    }
    return scroller.scrollHeight;
  });

test.beforeEach(({ page, phone, business }) =>
  launchEditor({ page, phone, business }, { lineItems: LINE_ITEMS }),
);

test('a line far from the viewport is unmounted', async ({ page }) => {
  await expect(getRoomLine(page, 1)).toBeVisible();

  await scrollToEnd(page);

  await expect(getRoomLine(page, 1)).not.toBeAttached();
});

test('scrolling does not change the height of the list', async ({ page }) => {
  await scrollToEnd(page);
  const expectedHeight = await getScrollHeight(page);

  await scrollUntilInViewport(getRoomLine(page, 1), -SCROLL_STEP);

  expect(await getScrollHeight(page)).toBe(expectedHeight);
});

test('a larger text size also resizes the unmounted lines', async ({
  page,
  phone,
}) => {
  await scrollToEnd(page);
  await phone.setFontScale(1.3);
  await scrollToEnd(page);
  const expectedHeight = await getScrollHeight(page);

  await scrollUntilInViewport(getRoomLine(page, 1), -SCROLL_STEP);

  expect(await getScrollHeight(page)).toBe(expectedHeight);
});

test('a line that was unmounted can be swiped away', async ({
  page,
  business,
}) => {
  await scrollToEnd(page);
  await scrollUntilInViewport(getRoomLine(page, 2), -SCROLL_STEP);

  await dragBy(getRoomLine(page, 2), { x: -180, y: 0 });

  await expect
    .poll(() => listServerDescriptions(business))
    .toEqual(DESCRIPTIONS.toSpliced(1, 1));
});

test('the last line can be dragged to the top', async ({ page, business }) => {
  await scrollToEnd(page);
  await page.getByTestId('drag-handle').last().hover();

  await page.mouse.down();
  await page.mouse.move(40, 70, { steps: 30 });
  await expect(page.getByText('Line items')).toBeInViewport({ timeout: 60000 });
  await page.mouse.up();

  await expect
    .poll(() => listServerDescriptions(business))
    .toEqual([DESCRIPTIONS.at(-1), ...DESCRIPTIONS.slice(0, -1)]);
});
