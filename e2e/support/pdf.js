// Reads PDFs with Poppler's command-line tools.
import { execFileSync } from 'node:child_process';

import { getButton } from './navigation';

const WORD_PATTERN =
  /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

function runTool(command, args) {
  return execFileSync(command, args, { encoding: 'utf8' });
}

/** Presses "Save PDF" on the preview, and returns the file's path. */
export async function savePdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60000 }),
    getButton(page, 'Save PDF').click(),
  ]);
  return download.path();
}

/** Writes each page to `<outputPrefix>-<page number>.png`. */
export function renderPages(path, outputPrefix) {
  runTool('pdftoppm', ['-png', '-r', '100', path, outputPrefix]);
}

/** The text of each page, with each run of white space as one space. */
export function readPages(path) {
  return runTool('pdftotext', ['-layout', path, '-'])
    .split('\f')
    .slice(0, -1)
    .map(text => text.replace(/\s+/g, ' '));
}

/** The words of each page, with their bounds in points. */
export function readWordBounds(path) {
  return runTool('pdftotext', ['-bbox', path, '-'])
    .split('<page ')
    .slice(1)
    .map(page =>
      [...page.matchAll(WORD_PATTERN)].map(
        ([, left, top, right, bottom, text]) => ({
          text,
          left: Number(left),
          top: Number(top),
          right: Number(right),
          bottom: Number(bottom),
        }),
      ),
    );
}

/** The printed size of each image, in points. */
export function readImageSizes(path) {
  return runTool('pdfimages', ['-list', path])
    .split('\n')
    .map(line => line.trim().split(/\s+/))
    .filter(columns => columns[2] === 'image')
    .map(columns => ({
      width: (72 * columns[3]) / columns[12],
      height: (72 * columns[4]) / columns[13],
    }));
}
