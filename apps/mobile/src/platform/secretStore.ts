import type {SecretKey, SecretStore} from '@counterfoil/client/platform';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

function getServiceName(key: SecretKey): string {
  return `com.counterfoil.${key}`;
}

export const keychainSecretStore: SecretStore = {
  async get(key) {
    const credentials = await getGenericPassword({
      service: getServiceName(key),
    });
    return credentials ? credentials.password : null;
  },
  async set(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // The background task reads it while the phone is locked, and a backup must not move it to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for key "${key}"`);
    }
  },
  async remove(key) {
    await resetGenericPassword({service: getServiceName(key)});
  },
};
