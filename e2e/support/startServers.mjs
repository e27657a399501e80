// Playwright's global setup. Each run has its own ports, database and build, so several can
// run at once. With PREVIEW_URL set, the tests use that running `npm run dev` instead.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build, preview } from 'vite';

import { findChromium, findExecutable } from '../../dev/runner/executables.mjs';
import { startIsolatedServer } from '../../dev/runner/isolatedServer.mjs';
import { findFreePort } from '../../dev/runner/ports.mjs';
import { listMissingPrerequisites } from '../../dev/runner/prerequisites.mjs';
import { readSettings } from '../../dev/runner/settings.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Builds and serves the preview, or the entry point in the directory `root`. */
export async function startPreview(root) {
  const outDir = mkdtempSync(join(tmpdir(), 'chalkline-preview-'));
  const config = {
    configFile: join(ROOT_DIRECTORY, 'vite.config.mjs'),
    root,
    logLevel: 'warn',
    build: { outDir },
    preview: { host: '127.0.0.1', port: await findFreePort() },
  };
  await build(config);
  const server = await preview(config);
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return {
    async stop() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}

export async function assertPrerequisites() {
  const messages = await listMissingPrerequisites(readSettings());
  if (!findExecutable('psql')) {
    messages.push("psql is not on PATH: install PostgreSQL's client.");
  }
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}

export default async function startServers() {
  await assertPrerequisites();
  process.env.CHROMIUM_PATH = findChromium();
  if (process.env.PREVIEW_URL) {
    process.env.SERVER_DATABASE_URL = readSettings().databaseUrl;
    return undefined;
  }

  const port = await findFreePort();
  // The preview's proxy reads its target from here.
  process.env.PUBLIC_URL = `http://localhost:${port}`;
  const results = await Promise.allSettled([
    startPreview(),
    startIsolatedServer({
      port,
      logPath: join(ROOT_DIRECTORY, 'build/e2e-server.log'),
    }),
  ]);

  async function stopServers() {
    for (const { value } of results) {
      await value?.stop();
    }
  }

  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) {
    await stopServers();
    throw failure.reason;
  }
  const [, { value: server }] = results;
  process.env.SERVER_DATABASE_URL = server.databaseUrl;
  return stopServers;
}
