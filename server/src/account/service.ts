import type {AppleTokenClient} from '../auth/appleTokenClient.js';
import {createDeletedAccountError} from '../auth/authenticate.js';
import type {TokenCipher} from '../auth/tokenCipher.js';
import type {Clock} from '../clock.js';
import type {AccountStore} from './store.js';

interface AccountDependencies {
  store: AccountStore;
  appleTokenClient: AppleTokenClient;
  tokenCipher: TokenCipher;
  clock: Clock;
}

export interface AccountService {
  deleteData(userId: string, requestedAt: number): Promise<void>;
  /** Also succeeds if the account is already deleted, so a retry is safe. */
  deleteAccount(userId: string): Promise<void>;
}

export function createAccountService({
  store,
  appleTokenClient,
  tokenCipher,
  clock,
}: AccountDependencies): AccountService {
  return {
    async deleteData(userId, requestedAt): Promise<void> {
      const userExists = await store.deleteRecords({
        userId,
        requestedAt,
        cutoff: Math.min(requestedAt, clock.now()),
      });
      if (!userExists) {
        throw createDeletedAccountError();
      }
    },

    async deleteAccount(userId): Promise<void> {
      const encryptedToken = await store.findEncryptedAppleToken(userId);
      if (encryptedToken === undefined) {
        return;
      }
      // Revocation goes first: if it fails, the token is still stored for a retry.
      await appleTokenClient.revokeToken(
        await tokenCipher.decryptToken(encryptedToken),
      );
      await store.deleteUser(userId);
    },
  };
}
