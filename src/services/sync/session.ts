import type {ApiClient, TokenPair} from '../api/apiClient';
import {hasErrorCode, hasStatus} from '../api/apiError';
import type {CoreServices} from '../coreServices';
import {storeAccountDeletion} from './accountChanges';
import {createTokenStorage, type TokenStorage} from './tokenStorage';

export class SignInRequiredError extends Error {}

/** Holds the tokens of one account. */
export interface Session extends Omit<TokenStorage, 'removeTokens'> {
  /**
   * Removes the tokens, and revokes them if the server can be reached. Reports
   * a keychain failure in place of rejecting.
   */
  endSession(userId: string): Promise<void>;
  revokeTokens(tokens: TokenPair): void;
  /**
   * Runs `call` with the access token of `userId`. After a 401 it refreshes
   * the tokens once. After another, or after `account_deleted`, which it
   * stores, it removes them and throws `SignInRequiredError`.
   */
  callAuthorized<Result>(
    userId: string,
    call: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
}

export function createSession(
  {databaseQueue, dependencies, installationId}: CoreServices,
  api: ApiClient,
): Session {
  const {reportError} = dependencies;
  const {loadTokens, saveTokens, removeTokens, isMissingTokens} =
    createTokenStorage(dependencies, installationId);

  async function requireTokens(userId: string): Promise<TokenPair> {
    const tokens = await loadTokens(userId);
    if (!tokens) {
      throw new SignInRequiredError('The keychain holds no tokens for userId.');
    }
    return tokens;
  }

  /** Does nothing if a sign-out or sign-in has replaced `previous` meanwhile. */
  async function replaceTokens(
    userId: string,
    previous: TokenPair,
    next: TokenPair | null,
  ): Promise<void> {
    if ((await loadTokens(userId))?.refreshToken === previous.refreshToken) {
      await (next ? saveTokens(userId, next) : removeTokens());
    }
  }

  function revokeTokens({refreshToken}: TokenPair): void {
    // Signing out works offline; an unrevoked token expires on the server.
    api.signOut({refreshToken}).catch(() => undefined);
  }

  return {
    loadTokens,
    saveTokens,
    isMissingTokens,
    revokeTokens,

    endSession: async userId => {
      const tokens = await loadTokens(userId).catch(reportError);
      await removeTokens().catch(reportError);
      if (tokens) {
        revokeTokens(tokens);
      }
    },

    callAuthorized: async (userId, call) => {
      let tokens = await requireTokens(userId);
      try {
        return await call(tokens.accessToken).catch(async error => {
          if (
            !hasStatus(error, 401) ||
            hasErrorCode(error, 'account_deleted')
          ) {
            throw error;
          }
          const {refreshToken} = tokens;
          const refreshed = await api.refreshTokens({refreshToken});
          await replaceTokens(userId, tokens, refreshed);
          tokens = await requireTokens(userId);
          return call(tokens.accessToken);
        });
      } catch (error) {
        if (!hasStatus(error, 401)) {
          throw error;
        }
        if (hasErrorCode(error, 'account_deleted')) {
          await storeAccountDeletion(databaseQueue, userId, 'remote');
        }
        await replaceTokens(userId, tokens, null);
        throw new SignInRequiredError('The server refused the tokens.');
      }
    },
  };
}
