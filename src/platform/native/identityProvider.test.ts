import {createNativeError} from '../../../test/native/nativeError';

const nativeModule = {
  isSupported: true,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  performRequest: jest.fn(),
  getCredentialStateForUser: jest.fn(),
};

// The library's JavaScript runs unchanged, and reads its module when it loads.
function loadProvider(module: object | undefined) {
  jest.resetModules();
  require('react-native').NativeModules.RNAppleAuthModule = module;
  return require('./identityProvider').identityProvider;
}

describe('identityProvider', () => {
  it('returns the credential with the raw nonce', async () => {
    const tokens = {
      identityToken: 'jwt',
      authorizationCode: 'code',
      nonce: 'raw',
    };
    nativeModule.performRequest.mockResolvedValue({...tokens, user: '001'});

    expect(await loadProvider(nativeModule).signIn()).toEqual({
      ...tokens,
      subject: '001',
    });
  });

  it('requests a nonce, and neither name nor email address', async () => {
    nativeModule.performRequest.mockRejectedValue(createNativeError('1001'));

    await loadProvider(nativeModule).signIn();

    expect(nativeModule.performRequest.mock.lastCall[0]).toMatchObject({
      nonceEnabled: true,
      requestedScopes: [],
    });
  });

  it('rejects a reply without an identity token', async () => {
    nativeModule.performRequest.mockResolvedValue({
      identityToken: null,
      authorizationCode: 'code',
      user: '001',
    });

    await expect(loadProvider(nativeModule).signIn()).rejects.toThrow(
      'no identityToken',
    );
  });

  it('resolves to null when the user cancels', async () => {
    nativeModule.performRequest.mockRejectedValue({code: '1001'});

    expect(await loadProvider(nativeModule).signIn()).toBeNull();
  });

  it('rejects on any other error', async () => {
    nativeModule.performRequest.mockRejectedValue({code: '1004'});

    await expect(loadProvider(nativeModule).signIn()).rejects.toEqual({
      code: '1004',
    });
  });

  it.each([
    ['revoked', 0, true],
    ['authorized', 1, false],
    ['not found', 2, true],
  ])(
    'maps the %s state (%i) to revoked: %s',
    async (_name, state, expected) => {
      nativeModule.getCredentialStateForUser.mockResolvedValue(state);

      expect(await loadProvider(nativeModule).isCredentialRevoked('001')).toBe(
        expected,
      );
    },
  );

  it('does not take the UNKNOWN error for a revocation', async () => {
    nativeModule.getCredentialStateForUser.mockRejectedValue(
      createNativeError('1000'),
    );

    expect(await loadProvider(nativeModule).isCredentialRevoked('001')).toBe(
      false,
    );
  });

  it('rejects when the credential check fails otherwise', async () => {
    const error = createNativeError('1004');
    nativeModule.getCredentialStateForUser.mockRejectedValue(error);

    await expect(
      loadProvider(nativeModule).isCredentialRevoked('001'),
    ).rejects.toBe(error);
  });

  it('reports a revocation until the listener is removed', () => {
    const listener = jest.fn();
    const unsubscribe =
      loadProvider(nativeModule).addRevocationListener(listener);
    const {DeviceEventEmitter} = require('react-native');

    DeviceEventEmitter.emit('RNAppleAuth.onCredentialRevoked');
    unsubscribe();
    DeviceEventEmitter.emit('RNAppleAuth.onCredentialRevoked');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('accepts a revocation listener where sign-in is unsupported', () => {
    const provider = loadProvider(undefined);

    expect(provider.isSupported).toBe(false);
    expect(() => provider.addRevocationListener(jest.fn())()).not.toThrow();
  });
});
