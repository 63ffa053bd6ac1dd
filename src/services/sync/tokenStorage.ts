import {z} from 'zod';
import type {AppDependencies} from '../../platform/dependencies';
import type {TokenPair} from '../api/apiClient';
import {tokenPairSchema} from '../api/responseSchemas';
import {applyTimeout} from '../applyTimeout';

const STORAGE_KEY = 'syncTokens';

export const TOKEN_ACCESS_TIMEOUT_MS = 5000;

const storedTokensSchema = tokenPairSchema.extend({
  userId: z.string(),
  installationId: z.string(),
});

type StoredTokens = z.infer<typeof storedTokensSchema>;

/** One account's tokens in the keychain, cached after the first access. */
export interface TokenStorage {
  /** Rejects if the keychain fails or times out; the next call reads again. */
  loadTokens(userId: string): Promise<TokenPair | null>;
  saveTokens(userId: string, tokens: TokenPair): Promise<void>;
  removeTokens(): Promise<void>;
  /** False until the keychain has answered, so that a failure signs nobody out. */
  isMissingTokens(userId: string): boolean;
}

export function createTokenStorage(
  {clock, secureStorage}: AppDependencies,
  installationId: string,
): TokenStorage {
  /** Undefined until the keychain has answered. */
  let cachedTokens: StoredTokens | null | undefined;
  let pendingRead: Promise<void> | undefined;

  const limitDuration = <Result>(access: Promise<Result>): Promise<Result> =>
    applyTimeout(access, clock, {
      timeoutMs: TOKEN_ACCESS_TIMEOUT_MS,
      description: `Access to keychain item ${STORAGE_KEY}`,
    });

  async function fillCache(): Promise<void> {
    const json = await limitDuration(secureStorage.getItem(STORAGE_KEY));
    const {data} = storedTokensSchema.safeParse(JSON.parse(json ?? '{}'));
    // A write that finished during the read is newer.
    if (cachedTokens === undefined) {
      // The keychain outlasts a reinstall, so its item can be a leftover.
      cachedTokens = data?.installationId === installationId ? data : null;
    }
  }

  return {
    loadTokens: async userId => {
      if (cachedTokens === undefined) {
        pendingRead ??= fillCache().finally(() => (pendingRead = undefined));
        await pendingRead;
      }
      return cachedTokens?.userId === userId ? cachedTokens : null;
    },
    saveTokens: async (userId, {accessToken, refreshToken}) => {
      const stored = {userId, installationId, accessToken, refreshToken};
      await limitDuration(
        secureStorage.setItem(STORAGE_KEY, JSON.stringify(stored)),
      );
      cachedTokens = stored;
    },
    removeTokens: async () => {
      cachedTokens = null;
      await limitDuration(secureStorage.removeItem(STORAGE_KEY));
    },
    isMissingTokens: userId =>
      cachedTokens !== undefined && cachedTokens?.userId !== userId,
  };
}
