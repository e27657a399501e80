// Playwright's global setup. Each run has its own ports, database and build, so several can
// run at once. With PREVIEW_URL set, the tests use that running `npm run dev` instead.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { build, preview } from 'vite';

import { findChromium } from '../../dev/runner/executables.mjs';
import { findFreePort, waitForUrl } from '../../dev/runner/ports.mjs';
import { listMissingPrerequisites } from '../../dev/runner/prerequisites.mjs';
import { readSettings } from '../../dev/runner/settings.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');
const LOG_PATH = join(ROOT_DIRECTORY, 'build/e2e-server.log');
const STARTUP_TIMEOUT_MS = 120000;

const runCommand = promisify(execFile);

function getDatabaseUrl(databaseName) {
  const url = new URL(readSettings().databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function startServer(directory, port, cleanups) {
  const executable = join(directory, 'server');
  await runCommand('go', ['build', '-o', executable, './dev'], {
    cwd: SERVER_DIRECTORY,
  });

  const databaseName = `chalkline_e2e_${process.pid}_${port}`;
  cleanups.push(() =>
    runCommand('psql', [
      getDatabaseUrl('postgres'),
      '-c',
      `DROP DATABASE IF EXISTS ${databaseName}`,
    ]),
  );

  mkdirSync(join(ROOT_DIRECTORY, 'build'), { recursive: true });
  const log = openSync(LOG_PATH, 'w');
  // The server keeps its media and the fake processor's state under its working directory.
  const server = spawn(executable, {
    cwd: directory,
    stdio: ['ignore', log, log],
    env: {
      ...process.env,
      PORT: port,
      DATABASE_URL: getDatabaseUrl(databaseName),
      DEMO_DATA: 'false',
      ASSISTANT_URL: undefined,
      TRANSCRIPTION_URL: undefined,
    },
  });
  const exit = once(server, 'exit');
  cleanups.push(async () => {
    server.kill();
    await exit;
  });

  const startup = new AbortController();
  exit.then(() => startup.abort());
  const timer = setTimeout(() => startup.abort(), STARTUP_TIMEOUT_MS);
  try {
    await waitForUrl(`${process.env.PUBLIC_URL}/healthz`, startup.signal);
  } catch {
    throw new Error(`the server did not start: see ${LOG_PATH}`);
  } finally {
    clearTimeout(timer);
  }
}

async function startPreview(directory, cleanups) {
  const config = {
    configFile: join(ROOT_DIRECTORY, 'vite.config.mjs'),
    logLevel: 'warn',
    build: { outDir: join(directory, 'preview') },
    preview: { host: '127.0.0.1', port: await findFreePort() },
  };
  await build(config);
  const server = await preview(config);
  cleanups.push(() => server.close());
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
}

export default async function startServers() {
  const missingPrerequisites = await listMissingPrerequisites(readSettings());
  if (missingPrerequisites.length > 0) {
    throw new Error(missingPrerequisites.join('\n'));
  }
  process.env.CHROMIUM_PATH = findChromium();
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  const directory = mkdtempSync(join(tmpdir(), 'chalkline-e2e-'));
  const cleanups = [() => rmSync(directory, { recursive: true })];
  async function stopServers() {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }

  const port = await findFreePort();
  process.env.PUBLIC_URL = `http://localhost:${port}`;
  const results = await Promise.allSettled([
    startServer(directory, port, cleanups),
    startPreview(directory, cleanups),
  ]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    await stopServers();
    throw failure.reason;
  }
  return stopServers;
}
