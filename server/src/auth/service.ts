import {randomBytes} from 'node:crypto';
import type {Clock} from '../clock.js';
import {ApiError} from '../http/errors.js';
import type {AccessTokens} from './accessTokens.js';
import type {AppleIdentityVerifier} from './appleIdentityVerifier.js';
import type {AppleTokenClient} from './appleTokenClient.js';
import {hashValue} from './hashValue.js';
import type {SignInRequest, SignInResponse, TokenPair} from './schemas.js';
import type {AuthStore} from './store.js';
import type {TokenCipher} from './tokenCipher.js';

const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60_000;

interface AuthDependencies {
  store: AuthStore;
  accessTokens: AccessTokens;
  appleIdentityVerifier: AppleIdentityVerifier;
  appleTokenClient: AppleTokenClient;
  tokenCipher: TokenCipher;
  clock: Clock;
}

export interface RefreshToken {
  tokenHash: string;
  /** Undefined if no session has this token. */
  userId: string | undefined;
}

export interface AuthService {
  signIn(request: SignInRequest): Promise<SignInResponse>;
  resolveRefreshToken(refreshToken: string): Promise<RefreshToken>;
  refreshSession(token: RefreshToken): Promise<TokenPair>;
  signOut(token: RefreshToken): Promise<void>;
}

function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

export function createAuthService({
  store,
  accessTokens,
  appleIdentityVerifier,
  appleTokenClient,
  tokenCipher,
  clock,
}: AuthDependencies): AuthService {
  return {
    async signIn(request): Promise<SignInResponse> {
      const appleSubject = await appleIdentityVerifier.verifyIdentityToken(
        request.identityToken,
        request.nonce,
      );
      // The code is single-use, so the exchange also refuses a replayed request.
      const appleToken = await appleTokenClient.exchangeCode(
        request.authorizationCode,
        appleSubject,
      );
      const refreshToken = generateRefreshToken();
      const now = clock.now();
      const user = await store.createSession({
        appleSubject,
        encryptedAppleToken: await tokenCipher.encryptToken(appleToken),
        tokenHash: hashValue(refreshToken),
        now,
        expiresAt: now + SESSION_IDLE_TIMEOUT_MS,
      });
      const accessToken = await accessTokens.issueToken(user.userId);
      return {...user, accessToken, refreshToken};
    },

    async resolveRefreshToken(refreshToken): Promise<RefreshToken> {
      const tokenHash = hashValue(refreshToken);
      return {tokenHash, userId: await store.findTokenOwner(tokenHash)};
    },

    async refreshSession({userId, tokenHash}): Promise<TokenPair> {
      const successor = generateRefreshToken();
      const now = clock.now();
      const isRotated =
        userId !== undefined &&
        (await store.rotateRefreshToken({
          userId,
          tokenHash,
          successorHash: hashValue(successor),
          now,
          expiresAt: now + SESSION_IDLE_TIMEOUT_MS,
        }));
      if (!isRotated) {
        throw new ApiError(
          'invalid_refresh_token',
          'refreshToken is unknown, superseded or expired.',
        );
      }
      const accessToken = await accessTokens.issueToken(userId);
      return {accessToken, refreshToken: successor};
    },

    async signOut({userId, tokenHash}): Promise<void> {
      if (userId !== undefined) {
        await store.deleteSession(userId, tokenHash);
      }
    },
  };
}
