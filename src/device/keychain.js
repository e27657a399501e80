import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.chalkline.app.session';

/** @type {import('./types').Keychain} */
export const keychain = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (
      !(await setGenericPassword('session', token, { service, accessible }))
    ) {
      throw new Error(
        `keychain refused to store the token of service ${service}`,
      );
    }
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
