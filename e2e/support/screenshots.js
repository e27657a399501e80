import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { BUILD_DIRECTORY } from './baseConfig';
import { renderPages, savePdf } from './pdf';

const OUTPUT_DIRECTORY = join(BUILD_DIRECTORY, 'screenshots');
const STABLE_FRAME_COUNT = 10;
const MAX_HEIGHT = 4000;
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const NO_INSETS = { top: 0, bottom: 0 };
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const STANDARD_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
};
// A phone draws no focus ring, and the preview's notices are not part of the app.
const APP_CAPTURE_STYLE =
  '.activity-notice { display: none } :focus-visible { outline: none !important }';

const isAppPage = page => page.url().includes('/app/');

// Runs in the page. Resolves once sheets, drawers and screens have stopped sliding.
async function waitForStableLayout(stableFrameCount) {
  const readPositions = () =>
    [...document.querySelectorAll('h1, h2, [role=heading], button')]
      .map(element => element.getBoundingClientRect())
      .map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`)
      .join(' ');
  let previousPositions;
  let frameCount = 0;
  while (frameCount < stableFrameCount) {
    await new Promise(resolve => window.requestAnimationFrame(resolve));
    const positions = readPositions();
    frameCount = positions === previousPositions ? frameCount + 1 : 0;
    previousPositions = positions;
  }
}

async function saveStillFrame(page, fileName) {
  await page.evaluate(waitForStableLayout, STABLE_FRAME_COUNT);
  await page.screenshot({
    path: join(OUTPUT_DIRECTORY, `${fileName}.png`),
    // A client page's content security policy refuses injected styles.
    style: isAppPage(page) ? APP_CAPTURE_STYLE : undefined,
  });
}

function measureScrollOverflow() {
  const scrollViews = [...document.querySelectorAll('div')]
    .filter(element => window.getComputedStyle(element).overflowY === 'auto')
    .filter(element => !element.closest('[aria-hidden=true]'));
  return Math.max(
    ...[document.documentElement, ...scrollViews].map(
      element => element.scrollHeight - element.clientHeight,
    ),
  );
}

// Enlarges the viewport, because `fullPage` leaves sheets and pinned bars in the middle of the page.
async function saveScrolledContent(page, name) {
  const overflow = await page.evaluate(measureScrollOverflow);
  if (overflow > 0) {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
      width,
      height: Math.min(height + overflow, MAX_HEIGHT),
    });
    await saveStillFrame(page, `${name}-full`);
    await page.setViewportSize({ width, height });
  }
}

async function saveLargeText(page, name) {
  const setFontScale = fontScale =>
    page.evaluate(
      scale => window.phone.controls.setFontScale(scale),
      fontScale,
    );
  await setFontScale(2);
  await saveStillFrame(page, `${name}-large-text`);
  await saveScrolledContent(page, `${name}-large-text`);
  await setFontScale(1);
}

async function checkAccessibility(page, label) {
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] });
  if (isAppPage(page)) {
    // A phone scrolls by touch or by screen reader gesture, not by keyboard focus.
    axe.disableRules('scrollable-region-focusable');
  }
  const { violations } = await axe.analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
  expect.soft(seriousViolations, `accessibility of ${label}`).toEqual([]);
}

/**
 * Writes `build/screenshots/<name>-<light|dark>-<320|390>.png` and `<name>-light-430.png` with a
 * phone's safe areas. The app also gets `<name>-large-text.png` at 200%, and a web page
 * `<name>-desktop.png`. Content that scrolls gets a `-full.png` copy.
 * A serious axe violation fails the test.
 */
export async function captureScreen(page, name) {
  const initialViewport = page.viewportSize();
  const session = await page.context().newCDPSession(page);

  async function saveOnPhone({ viewport, insets }, colorScheme) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: isAppPage(page) ? insets : NO_INSETS,
    });
    await page.emulateMedia({ colorScheme });
    await saveStillFrame(page, `${name}-${colorScheme}-${viewport.width}`);
  }

  await saveOnPhone(LARGE_PHONE, 'light');
  for (const colorScheme of ['light', 'dark']) {
    await saveOnPhone(SMALL_PHONE, colorScheme);
  }
  for (const colorScheme of ['dark', 'light']) {
    await saveOnPhone(STANDARD_PHONE, colorScheme);
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
  await saveScrolledContent(page, name);
  if (isAppPage(page)) {
    await saveLargeText(page, name);
  } else {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await saveStillFrame(page, `${name}-desktop`);
  }
  await page.setViewportSize(initialViewport);
}

/** Saves the PDF that the preview shows, and writes `build/screenshots/<name>-<page number>.png`. */
export async function capturePdf(page, name) {
  renderPages(await savePdf(page), join(OUTPUT_DIRECTORY, name));
}
