import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {IdentityCredential, IdentityProvider} from '../identityProvider';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Object &&
    'code' in error &&
    error.code === appleAuth.Error.CANCELED
  );
}

async function signIn(): Promise<IdentityCredential | null> {
  try {
    // The library generates the nonce, sends its digest and returns it raw.
    const {identityToken, authorizationCode, nonce, user} =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [],
      });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode.');
    }
    return {identityToken, authorizationCode, nonce, subject: user};
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

async function isCredentialRevoked(subject: string): Promise<boolean> {
  const state = await appleAuth.getCredentialStateForUser(subject);
  return (
    state === appleAuth.State.REVOKED || state === appleAuth.State.NOT_FOUND
  );
}

export const identityProvider: IdentityProvider = {
  isSupported: appleAuth.isSupported,
  signIn,
  isCredentialRevoked,
  addRevocationListener: listener =>
    appleAuth.isSupported ? appleAuth.onCredentialRevoked(listener) : () => {},
};
