import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const CONNECT_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 200;

export async function isListening(host, port) {
  const socket = connect({ host, port });
  try {
    await once(socket, 'connect', {
      signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Resolves once `url` answers with a 2xx status, and rejects when `signal` aborts. */
export async function waitForUrl(url, signal) {
  const isReady = () =>
    fetch(url, { signal }).then(
      response => response.ok,
      () => false,
    );
  while (!(await isReady())) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
