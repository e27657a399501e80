import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('settings');

/** @type {import('./types').Settings} */
export const settings = {
  getItem: key => storage.getItem(key),
  setItem: (key, value) => storage.setItem(key, value),
  removeItem: key => storage.removeItem(key),
};
