/* global afterEach */
import { SESSION_TOKEN } from '../memoryApi/accountHandlers';
import { API_URL, MemoryApi } from '../memoryApi/MemoryApi';
import { createTestDevice } from '../testDevice/createTestDevice';
import { TestPhone } from './TestPhone';

const startedPhones = [];

afterEach(async () => {
  const phones = startedPhones.splice(0);
  await Promise.all(phones.map(phone => phone.stop()));
  const [fault] = phones.flatMap(phone => phone.server.faults);
  if (fault) {
    throw fault;
  }
});

/** Whether start-up has finished: signed out, without a business, or synced and loaded. */
export function isStarted({ session, sync }) {
  return (
    session.phase === 'signedOut' ||
    session.account?.businessId === null ||
    (sync.isFirstSyncDone && sync.areListsLoaded)
  );
}

/**
 * Starts a phone against the in-memory API, and stops it after the test.
 *
 * @param {object} [options]
 * @param {MemoryApi} [options.server]
 * @param {boolean} [options.isSignedIn]
 * @param {(phone: TestPhone) => void | Promise<void>} [options.prepare] Runs before the app starts.
 * @param {boolean} [options.waitsForSync] False resolves as soon as the first screen would show.
 * @returns {Promise<TestPhone & {server: MemoryApi}>}
 */
export async function startPhone({
  server = new MemoryApi(),
  isSignedIn = true,
  prepare,
  waitsForSync = true,
} = {}) {
  const phone = new TestPhone(createTestDevice(server), API_URL);
  phone.server = server;
  startedPhones.push(phone);
  if (isSignedIn) {
    await phone.device.keychain.setToken(SESSION_TOKEN);
  }
  await prepare?.(phone);
  await phone.start();
  if (waitsForSync) {
    await phone.waitUntil(
      state => isStarted(state) || server.faults.length > 0,
    );
  }
  return phone;
}
