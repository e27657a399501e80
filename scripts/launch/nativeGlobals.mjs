// What React Native's native side provides to a bundle, with just enough behavior to launch.
import { readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Returns an object with `members`, on which any other method returns another such object. */
function createStub(members = {}) {
  return new Proxy(members, {
    get(target, name) {
      const isMethodName = typeof name === 'string' && name !== 'then';
      return name in target || !isMethodName
        ? target[name]
        : () => createStub();
    },
  });
}

function createConstantsModule(constants) {
  return { ...constants, getConstants: () => constants };
}

/** Returns an object on which every method returns `result`. */
function createFixedResultStub(result) {
  return new Proxy({}, { has: () => true, get: () => () => result });
}

function createNativeModules(onError) {
  const pendingPromise = new Promise(() => {});
  return {
    Appearance: { getColorScheme: () => 'light' },
    AppState: createConstantsModule({ initialAppState: 'active' }),
    BlobModule: createConstantsModule({ BLOB_URI_SCHEME: 'blob' }),
    DeviceInfo: createConstantsModule({
      Dimensions: { window: WINDOW, screen: WINDOW },
    }),
    ExceptionsManager: { reportException: ({ message }) => onError(message) },
    I18nManager: createConstantsModule({ isRTL: false }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    NativeReactNativeFeatureFlagsCxx: createFixedResultStub(undefined),
    NotifeeApiModule: createFixedResultStub(pendingPromise),
    PlatformConstants: createConstantsModule({
      reactNativeVersion: {},
      Version: 35,
      osVersion: '18.0',
    }),
    RNAsyncStorage: createFixedResultStub(Promise.resolve([])),
    RNCNetInfo: { getCurrentState: () => pendingPromise },
    RNCSafeAreaContext: createConstantsModule({
      initialWindowMetrics: {
        insets: { top: 0, right: 0, bottom: 0, left: 0 },
        frame: { x: 0, y: 0, ...WINDOW },
      },
    }),
    RNKeychainManager: { getGenericPasswordForOptions: async () => false },
    SourceCode: createConstantsModule({ scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: createConstantsModule({ HEIGHT: 0 }),
  };
}

/**
 * @param {object} listeners
 * @param {(text: string) => void} listeners.onText Called for each string that the app renders.
 * @param {(message: string) => void} listeners.onError Called for an exception or a `console.error`.
 */
export function createNativeGlobals({ onText, onError }) {
  const nativeModules = createNativeModules(onError);
  return {
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    requestAnimationFrame: callback => setTimeout(callback, 0, Date.now()),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: createStub({ hasPromise: () => true }),
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub(),
    NitroModulesProxy: createStub({
      version: dependencies['react-native-nitro-modules'],
      createHybridObject: () => createFixedResultStub(new Promise(() => {})),
    }),
    nativeLoggingHook: () => {},
    nativeModuleProxy: new Proxy(nativeModules, {
      get: (modules, name) =>
        modules[name] === null ? null : createStub(modules[name]),
    }),
    nativeFabricUIManager: createStub({
      createNode(tag, viewName, rootTag, props) {
        if (props?.text) {
          onText(props.text);
        }
        return { viewName };
      },
      appendChild(parent, child) {
        if (child.viewName === 'RCTRawText' && parent.viewName === 'RCTView') {
          onError('a string is rendered outside a <Text>');
        }
      },
    }),
  };
}
