import { SIGN_IN_CODE } from '../../dev/memoryApi/accountHandlers';
import { USER_EMAIL } from '../../dev/memoryApi/defaults';
import { MemoryApi } from '../../dev/memoryApi/MemoryApi';
import { startPhone } from '../../dev/testKit/startPhone';
import { startOfflinePhone } from '../../dev/testKit/syncSteps';
import { selectBusiness } from './business';
import { createClient, selectClients } from './clients';
import { createId } from './ids';
import {
  createBusiness,
  selectSessionNotice,
  selectSessionStatus,
  signOut,
  verifySignInCode,
} from './session';
import { synchronize } from './syncStatus';

const TOM = { name: 'Tom', phone: '555-0100' };
const CREDENTIALS = { email: USER_EMAIL, code: SIGN_IN_CODE };

const waitForStatus = (phone, status) =>
  phone.waitUntil(state => selectSessionStatus(state) === status);

async function signIn(phone) {
  await phone.dispatch(verifySignInCode(CREDENTIALS));
  await phone.dispatch(synchronize());
}

/** A phone with one unsent client, whose next push gets the given refusal. */
async function startWithRefusedPush(statusCode, code) {
  const phone = await startOfflinePhone();
  await phone.dispatch(createClient(TOM));
  phone.server.refuseNext('pushChanges', statusCode, code);
  phone.controls.setOnline(true);
  return phone;
}

test('the session is restored without a connection', async () => {
  const phone = await startOfflinePhone();

  await phone.restart();

  expect(phone.select(selectSessionStatus)).toBe('ready');
  expect(phone.select(selectBusiness).name).toBe('Alder Floor & Tile');
});

test('an expired session keeps its queue for the next sign-in', async () => {
  const phone = await startWithRefusedPush(401, 'unauthorized');
  await waitForStatus(phone, 'signedOut');
  await phone.restart();

  await signIn(phone);

  expect(phone.server.records.list('client')).toMatchObject([TOM]);
});

test('another user who signs in does not get that queue', async () => {
  const phone = await startWithRefusedPush(401, 'unauthorized');
  await waitForStatus(phone, 'signedOut');
  phone.server.account.userId = createId();

  await signIn(phone);

  expect(phone.select(selectClients)).toEqual([]);
  expect(phone.server.records.list('client')).toEqual([]);
});

test('a removed member’s copy is erased', async () => {
  const phone = await startOfflinePhone();
  const deleteDatabase = jest.spyOn(phone.device.sqlite, 'deleteDatabase');
  phone.server.refuseNext('pullChanges', 403, 'membership_revoked');

  phone.controls.setOnline(true);
  await waitForStatus(phone, 'needsBusiness');

  expect(deleteDatabase).toHaveBeenCalledTimes(1);
  expect(phone.select(selectSessionNotice)).toBe('membership_revoked');
});

test('nothing is pushed once the user has left the business', async () => {
  const phone = await startOfflinePhone();
  await phone.dispatch(createClient(TOM));
  Object.assign(phone.server.account, { businessId: null, role: null });

  phone.controls.setOnline(true);
  await waitForStatus(phone, 'needsBusiness');

  expect(phone.server.getRequestBodies('pushChanges')).toEqual([]);
});

test('signing out erases the token and the unsent changes', async () => {
  const phone = await startOfflinePhone();
  await phone.dispatch(createClient(TOM));

  await phone.dispatch(signOut());
  expect(await phone.device.keychain.getToken()).toBeNull();
  phone.controls.setOnline(true);
  await signIn(phone);

  expect(phone.select(selectClients)).toEqual([]);
});

test('retrying a sign-in whose code was accepted does not use the code again', async () => {
  const phone = await startPhone({ isSignedIn: false });
  phone.server.dropNextResponse('getAccount');
  await expect(signIn(phone)).rejects.toMatchObject({ code: 'network_error' });

  await signIn(phone);

  expect(phone.server.getRequestBodies('verifySignInCode')).toHaveLength(1);
  expect(phone.select(selectSessionStatus)).toBe('ready');
});

test('retrying Business Setup after a lost response enters the business', async () => {
  const phone = await startPhone({ server: new MemoryApi({ business: null }) });
  const fields = { name: 'Birch', phone: '555-0100', timeZone: 'UTC' };
  phone.server.dropNextResponse('createBusiness');
  await phone.dispatch(createBusiness({ fields })).catch(() => {});

  await phone.dispatch(createBusiness({ fields }));

  expect(phone.select(selectSessionStatus)).toBe('ready');
});
