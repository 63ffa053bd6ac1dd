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

export interface AuthService {
  signIn(request: SignInRequest): Promise<SignInResponse>;
  refreshSession(refreshToken: string): Promise<TokenPair>;
  signOut(refreshToken: string): Promise<void>;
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

    async refreshSession(refreshToken): Promise<TokenPair> {
      const successor = generateRefreshToken();
      const now = clock.now();
      const userId = await store.rotateRefreshToken({
        tokenHash: hashValue(refreshToken),
        successorHash: hashValue(successor),
        now,
        expiresAt: now + SESSION_IDLE_TIMEOUT_MS,
      });
      if (!userId) {
        throw new ApiError(
          'invalid_refresh_token',
          'refreshToken is unknown, superseded or expired.',
        );
      }
      const accessToken = await accessTokens.issueToken(userId);
      return {accessToken, refreshToken: successor};
    },

    signOut(refreshToken): Promise<void> {
      return store.deleteSession(hashValue(refreshToken));
    },
  };
}
