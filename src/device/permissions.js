import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

function createHandler(permission) {
  return { check: () => check(permission), request: () => request(permission) };
}

const NOTIFICATIONS_HANDLER = {
  check: async () => (await checkNotifications()).status,
  request: async () => (await requestNotifications(['alert', 'sound'])).status,
};

// Android's photo picker needs no permission.
const ALWAYS_GRANTED_HANDLER = {
  check: async () => RESULTS.GRANTED,
  request: async () => RESULTS.GRANTED,
};

const HANDLERS = Platform.select({
  ios: {
    camera: createHandler(PERMISSIONS.IOS.CAMERA),
    microphone: createHandler(PERMISSIONS.IOS.MICROPHONE),
    photos: createHandler(PERMISSIONS.IOS.PHOTO_LIBRARY),
    notifications: NOTIFICATIONS_HANDLER,
  },
  android: {
    camera: createHandler(PERMISSIONS.ANDROID.CAMERA),
    microphone: createHandler(PERMISSIONS.ANDROID.RECORD_AUDIO),
    photos: ALWAYS_GRANTED_HANDLER,
    notifications: NOTIFICATIONS_HANDLER,
  },
});

const isAllowed = status =>
  status === RESULTS.GRANTED || status === RESULTS.LIMITED;

/** @type {import('./types').Permissions} */
export const permissions = {
  request: async name =>
    isAllowed(await HANDLERS[name].request()) ? 'granted' : 'denied',
  isGranted: async name => isAllowed(await HANDLERS[name].check()),
};
