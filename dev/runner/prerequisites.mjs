import { findChromium, findExecutable } from './executables.mjs';
import { isListening } from './ports.mjs';

async function checkService({ name, variable, url, defaultPort }) {
  const { hostname, port } = new URL(url);
  // A URL without a host names a Unix socket, which the server checks itself.
  if (!hostname || (await isListening(hostname, Number(port || defaultPort)))) {
    return null;
  }
  return `${name} is not running at ${hostname}:${port || defaultPort}: start it, or set ${variable}.`;
}

async function checkPort([variable, port]) {
  const isInUse = await isListening('localhost', port);
  return isInUse
    ? `Port ${port} is in use: free it, or set ${variable}.`
    : null;
}

/**
 * Returns one line for each missing prerequisite.
 *
 * @param {{databaseUrl: string, redisUrl: string}} settings
 * @param {Record<string, number>} [ports] Ports that must be free, by environment variable.
 */
export async function listMissingPrerequisites(
  { databaseUrl, redisUrl },
  ports = {},
) {
  const messages = await Promise.all([
    !findExecutable('go') && 'Go is not on PATH: install Go 1.26 or later.',
    checkService({
      name: 'PostgreSQL',
      variable: 'DATABASE_URL',
      url: databaseUrl,
      defaultPort: 5432,
    }),
    checkService({
      name: 'Redis',
      variable: 'REDIS_URL',
      url: redisUrl,
      defaultPort: 6379,
    }),
    !findChromium() &&
      'Chromium was not found: install it, or set CHROMIUM_PATH.',
    ...Object.entries(ports).map(checkPort),
  ]);
  return messages.filter(Boolean);
}
