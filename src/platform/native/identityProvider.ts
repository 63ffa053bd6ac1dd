import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {IdentityCredential, IdentityProvider} from '../identityProvider';
import {hasErrorCode} from './errorCode';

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
    if (hasErrorCode(error, appleAuth.Error.CANCELED)) {
      return null;
    }
    throw error;
  }
}

async function isCredentialRevoked(subject: string): Promise<boolean> {
  try {
    const state = await appleAuth.getCredentialStateForUser(subject);
    return (
      state === appleAuth.State.REVOKED || state === appleAuth.State.NOT_FOUND
    );
  } catch (error) {
    // A simulator always rejects with UNKNOWN, so that code proves nothing.
    if (hasErrorCode(error, appleAuth.Error.UNKNOWN)) {
      return false;
    }
    throw error;
  }
}

export const identityProvider: IdentityProvider = {
  isSupported: appleAuth.isSupported,
  signIn,
  isCredentialRevoked,
  addRevocationListener: listener =>
    appleAuth.isSupported ? appleAuth.onCredentialRevoked(listener) : () => {},
};
