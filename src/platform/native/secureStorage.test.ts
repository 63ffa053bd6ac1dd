import {NativeModules} from 'react-native';
import {createNativeError} from '../../../test/native/nativeError';

const LOCKED_ERROR = createNativeError(
  '-25308',
  'User interaction is not allowed.',
);

// The replies of RNKeychainManager. The library's JavaScript runs unchanged.
const items = new Map();
const keychain = {
  getGenericPasswordForOptions: jest.fn(
    async ({service}) => items.get(service) ?? false,
  ),
  setGenericPasswordForOptions: jest.fn(
    async ({service}, username, password) => {
      items.set(service, {service, username, password, storage: 'keychain'});
      return {service, storage: 'keychain'};
    },
  ),
  resetGenericPasswordForOptions: jest.fn(async ({service}) => {
    items.delete(service);
    return true;
  }),
};
NativeModules.RNKeychainManager = keychain;
const {secureStorage} = require('./secureStorage');

beforeEach(() => items.clear());

describe('secureStorage', () => {
  it('returns null for a missing key', async () => {
    expect(await secureStorage.getItem('tokens')).toBeNull();
  });

  it('removes one key and keeps the other', async () => {
    await secureStorage.setItem('tokens', 'first');
    await secureStorage.setItem('installationId', 'second');

    await secureStorage.removeItem('tokens');

    expect(await secureStorage.getItem('tokens')).toBeNull();
    expect(await secureStorage.getItem('installationId')).toBe('second');
  });

  it('stores an item that does not migrate to another device', async () => {
    await secureStorage.setItem('tokens', 'value');

    expect(
      keychain.setGenericPasswordForOptions.mock.lastCall[0].accessible,
    ).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });

  it.each([
    ['getItem', keychain.getGenericPasswordForOptions],
    ['setItem', keychain.setGenericPasswordForOptions],
    ['removeItem', keychain.resetGenericPasswordForOptions],
  ])(
    'rejects %s while the keychain is locked',
    async (method, nativeMethod) => {
      nativeMethod.mockRejectedValueOnce(LOCKED_ERROR);

      await expect(secureStorage[method]('tokens', 'value')).rejects.toBe(
        LOCKED_ERROR,
      );
    },
  );

  it('rejects a write that the library reports as false', async () => {
    keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

    await expect(secureStorage.setItem('tokens', 'value')).rejects.toThrow(
      'did not store key tokens',
    );
  });
});
