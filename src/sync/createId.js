import uuid from 'react-native-uuid';

/** @returns {string} A UUID for a record or a request. Not suitable as a secret. */
export function createId() {
  return uuid.v4();
}
