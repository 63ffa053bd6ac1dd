import {z} from 'zod';
import type {KeyValueStorage} from '../../platform/keyValueStorage';
import type {ApiClient, TokenPair} from '../api/apiClient';
import {hasStatus} from '../api/apiError';
import {tokenPairSchema} from '../api/responseSchemas';

const STORAGE_KEY = 'syncTokens';

const storedTokensSchema = tokenPairSchema.extend({
  userId: z.string(),
  installationId: z.string(),
});

export class SignInRequiredError extends Error {}

/** Holds the tokens of one account in the keychain. */
export interface Session {
  hasTokens(userId: string): Promise<boolean>;
  saveTokens(userId: string, tokens: TokenPair): Promise<void>;
  /** Removes the tokens, and revokes them if the server can be reached. */
  endSession(userId: string): Promise<void>;
  revokeTokens(tokens: TokenPair): void;
  /**
   * Runs `call` with the access token of `userId`. After a 401 it refreshes
   * the tokens once; after another it removes them and throws
   * `SignInRequiredError`.
   */
  callAuthorized<Result>(
    userId: string,
    call: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
}

export function createSession(
  api: ApiClient,
  secureStorage: KeyValueStorage,
  installationId: string,
): Session {
  /** The keychain outlasts a reinstall, so its item can be a leftover. */
  async function loadTokens(userId: string): Promise<TokenPair | null> {
    const json = await secureStorage.getItem(STORAGE_KEY);
    const {data} = storedTokensSchema.safeParse(JSON.parse(json ?? '{}'));
    const isOwn =
      data?.installationId === installationId && data.userId === userId;
    return isOwn ? data : null;
  }

  async function requireTokens(userId: string): Promise<TokenPair> {
    const tokens = await loadTokens(userId);
    if (!tokens) {
      throw new SignInRequiredError('The keychain holds no tokens for userId.');
    }
    return tokens;
  }

  const saveTokens: Session['saveTokens'] = (userId, tokens) => {
    const {accessToken, refreshToken} = tokens;
    const stored = {userId, installationId, accessToken, refreshToken};
    return secureStorage.setItem(STORAGE_KEY, JSON.stringify(stored));
  };

  /** Does nothing if a sign-out or sign-in has replaced `previous` meanwhile. */
  async function replaceTokens(
    userId: string,
    previous: TokenPair,
    next: TokenPair | null,
  ): Promise<void> {
    if ((await loadTokens(userId))?.refreshToken === previous.refreshToken) {
      await (next
        ? saveTokens(userId, next)
        : secureStorage.removeItem(STORAGE_KEY));
    }
  }

  function revokeTokens({refreshToken}: TokenPair): void {
    // Signing out works offline; an unrevoked token expires on the server.
    api.signOut({refreshToken}).catch(() => undefined);
  }

  return {
    saveTokens,
    revokeTokens,
    hasTokens: async userId => (await loadTokens(userId)) !== null,

    endSession: async userId => {
      const tokens = await loadTokens(userId);
      await secureStorage.removeItem(STORAGE_KEY);
      if (tokens) {
        revokeTokens(tokens);
      }
    },

    callAuthorized: async (userId, call) => {
      let tokens = await requireTokens(userId);
      try {
        return await call(tokens.accessToken).catch(async error => {
          if (!hasStatus(error, 401)) {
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
        await replaceTokens(userId, tokens, null);
        throw new SignInRequiredError('The server refused the tokens twice.');
      }
    },
  };
}
