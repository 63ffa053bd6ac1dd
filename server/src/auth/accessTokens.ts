import {subtle} from 'node:crypto';
import {jwtVerify, SignJWT} from 'jose';
import type {Clock} from '../clock.js';
import {ApiError} from '../http/errors.js';

const ALGORITHM = 'HS256';
const AUDIENCE = 'dhakir-api';
const LIFETIME_MS = 15 * 60_000;

export interface AccessTokens {
  issueToken(userId: string): Promise<string>;
  /** Returns the user id, or throws a 401. */
  verifyToken(token: string): Promise<string>;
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

    async verifyToken(token): Promise<string> {
      const key = await keyPromise;
      try {
        const {payload} = await jwtVerify<{sub: string}>(token, key, {
          algorithms: [ALGORITHM],
          audience: AUDIENCE,
          requiredClaims: ['sub', 'exp'],
          currentDate: new Date(clock.now()),
        });
        return payload.sub;
      } catch {
        throw new ApiError(
          'invalid_access_token',
          'The bearer token is missing, invalid or expired.',
        );
      }
    },
  };
}
