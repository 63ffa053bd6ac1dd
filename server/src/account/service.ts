import type {AppleTokenClient} from '../auth/appleTokenClient.js';
import {createDeletedAccountError} from '../auth/authenticate.js';
import type {TokenCipher} from '../auth/tokenCipher.js';
import type {Clock} from '../clock.js';
import type {DeleteDataQuery, DeleteDataResponse} from './schemas.js';
import type {AccountStore} from './store.js';

interface AccountDependencies {
  store: AccountStore;
  appleTokenClient: AppleTokenClient;
  tokenCipher: TokenCipher;
  clock: Clock;
}

export interface AccountService {
  deleteData(
    userId: string,
    protocolVersion: number,
    query: DeleteDataQuery,
  ): Promise<DeleteDataResponse>;
  deleteVersion1Data(userId: string, requestedAt: number): Promise<void>;
  /** Throws a 401 unless this call deleted the account. */
  deleteAccount(userId: string): Promise<void>;
}

export function createAccountService({
  store,
  appleTokenClient,
  tokenCipher,
  clock,
}: AccountDependencies): AccountService {
  return {
    async deleteData(
      userId,
      protocolVersion,
      {deletionId, ageMs, notBefore, notAfter = Infinity},
    ): Promise<DeleteDataResponse> {
      const now = clock.now();
      const requestedAt = Math.min(now - ageMs, notAfter);
      const deletedBefore = await store.deleteRecords({
        userId,
        protocolVersion,
        deletionId,
        cutoff: Math.min(now, Math.max(requestedAt, notBefore)),
      });
      return {deletedBefore};
    },

    async deleteVersion1Data(userId, requestedAt): Promise<void> {
      await store.deleteRecords({
        userId,
        protocolVersion: 1,
        deletionId: String(requestedAt),
        cutoff: Math.min(requestedAt, clock.now()),
      });
    },

    async deleteAccount(userId): Promise<void> {
      const encryptedToken = await store.findEncryptedAppleToken(userId);
      if (encryptedToken === undefined) {
        throw createDeletedAccountError();
      }
      // Revocation goes first: if it fails, the token is still stored for a retry.
      await appleTokenClient.revokeToken(
        await tokenCipher.decryptToken(encryptedToken),
      );
      await store.deleteUser(userId);
    },
  };
}
