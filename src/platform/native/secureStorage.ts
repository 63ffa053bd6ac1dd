import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyValueStorage} from '../keyValueStorage';

/** The library keeps one item per service, so each key is a service. */
function getServiceName(key: string): string {
  return `app.dhakir.${key}`;
}

export const secureStorage: KeyValueStorage = {
  getItem: async key => {
    const item = await getGenericPassword({service: getServiceName(key)});
    return item === false ? null : item.password;
  },
  setItem: async (key, value) => {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (result === false) {
      throw new Error(`The keychain did not store key ${key}.`);
    }
  },
  removeItem: async key => {
    await resetGenericPassword({service: getServiceName(key)});
  },
};
