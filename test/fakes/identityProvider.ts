import type {IdentityCredential} from '../../src/platform/identityProvider';
import {createListeners} from './listeners';

export function createFakeIdentityProvider() {
  const listeners = createListeners<[]>();
  const provider = {
    isSupported: true,
    /** What the next sign-in returns; null stands for a cancelled dialog. */
    credential: null as IdentityCredential | null,
    isRevoked: false,
    signIn: async () => provider.credential,
    isCredentialRevoked: async () => provider.isRevoked,
    addRevocationListener: listeners.add,
    emitRevocation: listeners.emit,
  };
  return provider;
}
