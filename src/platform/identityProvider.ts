import type {Unsubscribe} from './subscription';

export interface IdentityCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce; the server compares its SHA-256 digest. */
  nonce: string;
  /** Apple's identifier of the user, for `isCredentialRevoked`. */
  subject: string;
}

export interface IdentityProvider {
  isSupported: boolean;
  /** Resolves to `null` when the user cancels. */
  signIn(): Promise<IdentityCredential | null>;
  isCredentialRevoked(subject: string): Promise<boolean>;
  addRevocationListener(listener: () => void): Unsubscribe;
}
