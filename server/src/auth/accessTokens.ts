import {subtle} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import type {Clock} from '../clock.js';
import {ApiError} from '../http/errors.js';

const ALGORITHM = 'HS256';
const AUDIENCE = 'dhakir-api';
const LIFETIME_MS = 15 * 60_000;

export interface VerifiedToken {
  userId: string;
  isExpired: boolean;
}

export interface AccessTokens {
  issueToken(userId: string): Promise<string>;
  /** Throws a 401 unless this server signed `token`. */
  verifyToken(token: string): Promise<VerifiedToken>;
}

export function createInvalidTokenError(): ApiError {
  return new ApiError(
    'invalid_access_token',
    'The bearer token is missing, invalid or expired.',
  );
}

export function createAccessTokens(secret: Buffer, clock: Clock): AccessTokens {
  // Given raw bytes, jose would import the key again for every request.
  const keyPromise = subtle.importKey(
    'raw',
    secret,
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  );

  return {
    async issueToken(userId): Promise<string> {
      return new SignJWT()
        .setProtectedHeader({alg: ALGORITHM})
        .setSubject(userId)
        .setAudience(AUDIENCE)
        .setExpirationTime(new Date(clock.now() + LIFETIME_MS))
        .sign(await keyPromise);
    },

    async verifyToken(token): Promise<VerifiedToken> {
      const key = await keyPromise;
      try {
        const {payload} = await jwtVerify<{sub: string}>(token, key, {
          algorithms: [ALGORITHM],
          audience: AUDIENCE,
          requiredClaims: ['sub', 'exp'],
          currentDate: new Date(clock.now()),
        });
        return {userId: payload.sub, isExpired: false};
      } catch (error) {
        // jose checks the expiry after the signature and the other claims.
        if (error instanceof errors.JWTExpired && error.payload.sub) {
          return {userId: error.payload.sub, isExpired: true};
        }
        throw createInvalidTokenError();
      }
    },
  };
}
