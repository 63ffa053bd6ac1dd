import type {KeyValueStorage} from '../../src/platform/keyValueStorage';
import type {WebStorage} from '../memoryStorage';

export function createKeyValueStorage(
  storage: WebStorage,
  namespace: string,
): KeyValueStorage {
  return {
    getItem: async key => storage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) =>
      storage.setItem(`${namespace}:${key}`, value),
    removeItem: async key => storage.removeItem(`${namespace}:${key}`),
  };
}
