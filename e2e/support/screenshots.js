import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { BUILD_DIRECTORY } from './baseConfig';

const OUTPUT_DIRECTORY = join(BUILD_DIRECTORY, 'screenshots');
const MAX_FRAME_COUNT = 4;
const MAX_HEIGHT = 4000;
const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
const NO_INSETS = { top: 0, bottom: 0 };
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

const isAppPage = page => page.url().includes('/app/');

// Waits for two identical frames. A spinner never gives them, so the number of tries is limited.
async function saveStillFrame(page, fileName) {
  const takeFrame = () =>
    page.screenshot(
      isAppPage(page)
        ? { style: '.activity-notice { display: none }' }
        : { fullPage: true },
    );
  let previousFrame;
  let frame = await takeFrame();
  for (
    let count = 1;
    count < MAX_FRAME_COUNT && !previousFrame?.equals(frame);
    count++
  ) {
    previousFrame = frame;
    frame = await takeFrame();
  }
  await writeFile(join(OUTPUT_DIRECTORY, `${fileName}.png`), frame);
}

function measureScrollOverflow() {
  const overflows = [...document.querySelectorAll('div')]
    .filter(element => window.getComputedStyle(element).overflowY === 'auto')
    .filter(element => !element.closest('[aria-hidden=true]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function saveScrolledContent(page, name) {
  const overflow = await page.evaluate(measureScrollOverflow);
  if (overflow > 0) {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
      width,
      height: Math.min(height + overflow, MAX_HEIGHT),
    });
    await saveStillFrame(page, `${name}-full`);
  }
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
 * Writes `build/screenshots/<name>-<light|dark>-<320|390>.png` with a phone's safe areas, and
 * `<name>-full.png` when the screen scrolls, or `<name>-desktop.png` for a web page.
 * A serious axe violation fails the test.
 */
export async function captureScreen(page, name) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const initialViewport = page.viewportSize();
  const session = await page.context().newCDPSession(page);
  const setInsets = insets =>
    session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await page.setViewportSize(phone.viewport);
    await setInsets(isAppPage(page) ? phone.insets : NO_INSETS);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await saveStillFrame(
        page,
        `${name}-${colorScheme}-${phone.viewport.width}`,
      );
      if (phone === LARGE_PHONE) {
        await checkAccessibility(page, `${name} (${colorScheme})`);
      }
    }
  }
  if (isAppPage(page)) {
    await saveScrolledContent(page, name);
  } else {
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await saveStillFrame(page, `${name}-desktop`);
  }
  await page.setViewportSize(initialViewport);
}
