// Usage: node scripts/launch/launchBundle.mjs <bundle>
// Runs a release bundle without any browser or Node global. Exits with 0 once the sign-in screen
// renders, and with 1 on an error or a timeout.
import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { createNativeGlobals } from './nativeGlobals.mjs';

const EXPECTED_TEXT = 'E-mail me a code';
const TIMEOUT_MS = 60000;

const [bundlePath] = process.argv.slice(2);
const { name: appName } = JSON.parse(readFileSync('app.json', 'utf8'));

function exitWithError(message) {
  console.error(`${bundlePath} failed to launch: ${message}`);
  process.exit(1);
}

function exitIfLaunched(text) {
  if (text === EXPECTED_TEXT) {
    process.exit(0);
  }
}

const globals = createNativeGlobals({
  onText: exitIfLaunched,
  onError: exitWithError,
});
runInNewContext(readFileSync(bundlePath, 'utf8'), globals, bundlePath);
globals.RN$AppRegistry.runApplication(appName, {
  rootTag: 1,
  initialProps: {},
  fabric: true,
});
setTimeout(
  exitWithError,
  TIMEOUT_MS,
  `"${EXPECTED_TEXT}" did not render within ${TIMEOUT_MS} ms`,
);
