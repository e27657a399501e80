import { readFileSync } from 'node:fs';

import { createDevice } from '../../src/device/createDevice';
import { createBrowserDevice } from '../preview/device/createBrowserDevice';
import { createTestDevice } from '../testDevice/createTestDevice';

// No function of a native library or of the browser runs here: only the objects' shapes matter.
jest.mock('../../specs/NativeRoomScanner', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage() {},
}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-document-scanner-plugin', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-nitro-sound', () => ({ createSound() {} }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('idb-keyval', () => ({ createStore() {}, entries: async () => [] }));
jest.mock('sql.js/dist/sql-wasm-browser.wasm?url', () => '', { virtual: true });

const CONTRACT = readFileSync(
  require.resolve('../../src/device/types'),
  'utf8',
);

/** Returns `[type, name]` for each `@property` of a `@typedef` in the contract. */
function listProperties(typeName) {
  const typedef = CONTRACT.split('@typedef').find(text =>
    new RegExp(`^ {object} ${typeName}\\s`).test(text),
  );
  const properties = typedef?.matchAll(/@property {([^@]+?)} (\w+)\s/g) ?? [];
  return [...properties].map(([, type, name]) => [type, name]);
}

function listContractFunctions() {
  return listProperties('Device').flatMap(([type, name]) =>
    type.includes('ComponentType')
      ? name
      : listProperties(type).map(([, member]) => `${name}.${member}`),
  );
}

function listFunctions(device) {
  return Object.entries(device).flatMap(([name, part]) =>
    typeof part === 'function'
      ? name
      : Object.keys(part)
          .filter(member => typeof part[member] === 'function')
          .map(member => `${name}.${member}`),
  );
}

beforeAll(() => {
  global.localStorage = { getItem: () => null };
  global.document = { addEventListener() {} };
});

test.each([
  ['phone', async () => createDevice()],
  ['Jest', async () => createTestDevice().device],
  ['browser', async () => (await createBrowserDevice()).device],
])(
  'the %s device has exactly the functions of the contract',
  async (name, create) => {
    expect(listFunctions(await create()).sort()).toEqual(
      listContractFunctions().sort(),
    );
  },
);
