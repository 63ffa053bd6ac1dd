const nativeModule = {
  isSupported: true,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  performRequest: jest.fn(),
  getCredentialStateForUser: jest.fn(),
};

// The library reads its native module when it loads.
function loadProvider(module: object | undefined) {
  let provider;
  jest.isolateModules(() => {
    require('react-native').NativeModules.RNAppleAuthModule = module;
    provider = require('./identityProvider').identityProvider;
  });
  return provider;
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

  it('accepts a revocation listener where sign-in is unsupported', () => {
    const provider = loadProvider(undefined);

    expect(provider.isSupported).toBe(false);
    expect(() => provider.addRevocationListener(jest.fn())()).not.toThrow();
  });
});
