import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the executable `name` on PATH, or undefined. */
export function findExecutable(name) {
  return process.env.PATH.split(delimiter)
    .map(directory => join(directory, name))
    .find(existsSync);
}

/** Returns CHROMIUM_PATH or the path of an installed Chromium, or undefined. */
export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...CHROMIUM_NAMES.map(findExecutable), ...MACOS_CHROMIUM_PATHS];
  return candidates.filter(Boolean).find(existsSync);
}
