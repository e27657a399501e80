import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { findFreePort, waitForUrl } from './ports.mjs';
import { readSettings } from './settings.mjs';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../server', import.meta.url),
);
const STARTUP_TIMEOUT_MS = 120000;

const runCommand = promisify(execFile);

function getDatabaseUrl(databaseName) {
  const url = new URL(readSettings().databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function waitForStartup(url, exit) {
  const startup = new AbortController();
  const timer = setTimeout(() => startup.abort(), STARTUP_TIMEOUT_MS);
  exit.then(() => startup.abort());
  try {
    await waitForUrl(`${url}/healthz`, startup.signal);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Builds and starts the development server on a port, database and directory of its own, without
 * demo data. `stop` removes all three; `restart` keeps them and replaces the process.
 *
 * @param {{logPath: string, port?: number}} options
 * @returns {Promise<{url: string, databaseUrl: string, getProcessId: () => number,
 *   restart: () => Promise<void>, stop: () => Promise<void>}>}
 */
export async function startIsolatedServer({ logPath, port }) {
  port ??= await findFreePort();
  const url = `http://localhost:${port}`;
  const databaseName = `chalkline_run_${process.pid}_${port}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const directory = mkdtempSync(join(tmpdir(), 'chalkline-server-'));
  const executable = join(directory, 'server');
  await runCommand('go', ['build', '-o', executable, './dev'], {
    cwd: SERVER_DIRECTORY,
  });

  mkdirSync(dirname(logPath), { recursive: true });
  const log = openSync(logPath, 'w');
  const env = {
    ...process.env,
    PORT: port,
    PUBLIC_URL: url,
    DATABASE_URL: databaseUrl,
    DEMO_DATA: 'false',
    // A developer's own settings must not send test data to real services.
    ASSISTANT_URL: undefined,
    S3_ENDPOINT: undefined,
    SMTP_HOST: undefined,
    TRANSCRIPTION_URL: undefined,
  };
  let server, exit;

  function startProcess() {
    // The server keeps its media and the fake processor's state under its working directory.
    server = spawn(executable, {
      cwd: directory,
      stdio: ['ignore', log, log],
      env,
    });
    exit = once(server, 'exit');
    return waitForStartup(url, exit);
  }

  async function stopProcess() {
    server.kill();
    await exit;
  }

  async function restart() {
    await stopProcess();
    await startProcess();
  }

  async function stop() {
    await stopProcess();
    rmSync(directory, { recursive: true });
    await runCommand('psql', [
      '-c',
      `DROP DATABASE IF EXISTS ${databaseName}`,
      getDatabaseUrl('postgres'),
    ]);
  }

  try {
    await startProcess();
  } catch (cause) {
    await stop();
    throw new Error(`the server did not start: see ${logPath}`, { cause });
  }
  return { url, databaseUrl, getProcessId: () => server.pid, restart, stop };
}
