import { text } from 'node:stream/consumers';

import { chromium } from '@playwright/test';

import { findChromium } from '../../runner/executables.mjs';

const MARGIN = '0.5in';

async function renderPdf(html) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      format: 'Letter',
      margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

async function handleRequest(request, response, next) {
  try {
    const pdf = await renderPdf(await text(request));
    response.setHeader('Content-Type', 'application/pdf').end(pdf);
  } catch (error) {
    next(error);
  }
}

/** Answers a POST of HTML to `path` with its PDF, in place of the phone's renderer. */
export function createPdfPlugin(path) {
  function addRoute(server) {
    server.middlewares.use(path, handleRequest);
  }
  return {
    name: 'pdf-renderer',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}
