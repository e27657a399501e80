// Starts the development server, Metro and the browser preview. Pass --no-metro to skip Metro.
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { waitForUrl } from './ports.mjs';
import { listMissingPrerequisites } from './prerequisites.mjs';
import { readSettings } from './settings.mjs';

const { values: flags } = parseArgs({
  options: { 'no-metro': { type: 'boolean' } },
});
const usesMetro = !flags['no-metro'];
const settings = readSettings();
const { serverPort, metroPort, previewPort, serverUrl } = settings;
const previewUrl = `http://localhost:${previewPort}/app/`;

const missingPrerequisites = await listMissingPrerequisites(settings, {
  PORT: serverPort,
  PREVIEW_PORT: previewPort,
  ...(usesMetro && { METRO_PORT: metroPort }),
});
if (missingPrerequisites.length > 0) {
  console.error(missingPrerequisites.join('\n'));
  process.exit(1);
}

const commands = [
  { name: 'server', command: 'go run ./dev', cwd: 'server' },
  { name: 'preview', command: 'vite --logLevel warn --clearScreen false' },
  usesMetro && {
    name: 'metro',
    command: `react-native start --port ${metroPort} --no-interactive`,
    env: { API_URL: process.env.API_URL ?? serverUrl },
  },
].filter(Boolean);

async function printUrls(signal) {
  await waitForUrl(`http://localhost:${serverPort}/healthz`, signal);
  await waitForUrl(previewUrl, signal);
  console.log(`
  Chalkline is running. Ctrl-C stops it.

  App preview  ${previewUrl}
  Inbox        ${serverUrl}/dev/inbox
  Server       ${serverUrl}
  Metro        ${usesMetro ? `http://localhost:${metroPort}` : 'off'}

  Sign in as sam@alderfloor.example, or with a new address. The code arrives in the inbox.
`);
}

const { result } = concurrently(commands, {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
});
const startup = new AbortController();
printUrls(startup.signal).catch(error => {
  if (!startup.signal.aborted) {
    throw error;
  }
});

// Each failing command has already printed its own error.
process.exitCode = await result.then(
  () => 0,
  () => 1,
);
startup.abort();
