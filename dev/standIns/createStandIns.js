import { createFiles } from './files';
import { createNetwork } from './network';
import { createNotifications } from './notifications';

const TOKEN_KEY = 'keychain:token';

function createKeychain(textStorage) {
  return {
    getToken: async () => textStorage.getItem(TOKEN_KEY),
    setToken: async token => textStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => textStorage.removeItem(TOKEN_KEY),
  };
}

function createSettings(textStorage) {
  return {
    getItem: async key => textStorage.getItem(`settings:${key}`),
    setItem: async (key, value) =>
      textStorage.setItem(`settings:${key}`, value),
    removeItem: async key => textStorage.removeItem(`settings:${key}`),
  };
}

function createPermissions({ getState, recordActivity, setPermission }) {
  return {
    async request(name) {
      recordActivity('requestPermission', { name });
      if (getState().permissions[name] === 'undetermined') {
        setPermission(name, 'granted');
      }
      return getState().permissions[name];
    },
    isGranted: async name => getState().permissions[name] === 'granted',
  };
}

function createLinks({ recordActivity }) {
  return {
    callPhone: async phone => recordActivity('callPhone', { phone }),
    composeSms: async message => recordActivity('composeSms', message),
    composeEmail: async message => recordActivity('composeEmail', message),
    openMap: async address => recordActivity('openMap', { address }),
    openBrowser: async url => recordActivity('openBrowser', { url }),
    openSettings: async () => recordActivity('openSettings'),
  };
}

/** Creates the parts of the `device` object that Jest and the browser preview have in common. */
export function createStandIns({
  simulator,
  textStorage,
  fileSystem,
  transport,
}) {
  const { getState, recordActivity } = simulator;
  const network = createNetwork(simulator, transport);
  return {
    network,
    lifecycle: {
      subscribe: listener =>
        simulator.subscribeToField('isForeground', listener),
    },
    keychain: createKeychain(textStorage),
    settings: createSettings(textStorage),
    files: createFiles(fileSystem, network),
    roomScanner: {
      isSupported: async () => getState().hasDepthSensor,
      scanRoom: async () => getState().roomGeometry,
    },
    share: {
      shareText: async message => recordActivity('shareText', { message }),
      shareFile: async file =>
        recordActivity('shareFile', {
          ...file,
          fileName: fileSystem.readBlob(file.uri).name,
        }),
    },
    clipboard: { copyText: async text => recordActivity('copyText', { text }) },
    links: createLinks(simulator),
    notifications: createNotifications(simulator),
    permissions: createPermissions(simulator),
  };
}
