import {subtle} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import type {Clock} from '../clock.js';
import {ApiError} from '../http/errors.js';

const ALGORITHM = 'HS256';
const AUDIENCE = 'dhakir-api';
const LIFETIME_MS = 15 * 60_000;
const MAX_CACHE_SIZE = 10_000;

export interface VerifiedToken {
  userId: string;
  isExpired: boolean;
}

interface Claims {
  sub: string;
  /** Epoch seconds. */
  exp: number;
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

  // A device reuses its token until it expires, and each signature check takes
  // a round trip through the thread pool.
  const claimsByToken = new Map<string, Claims>();

  /** Also returns the claims of an expired token. */
  async function verifyClaims(token: string): Promise<Claims> {
    const key = await keyPromise;
    try {
      const {payload} = await jwtVerify<Claims>(token, key, {
        algorithms: [ALGORITHM],
        audience: AUDIENCE,
        requiredClaims: ['sub', 'exp'],
        currentDate: new Date(clock.now()),
      });
      return payload;
    } catch (error) {
      // jose checks the expiry after the signature and the other claims.
      if (error instanceof errors.JWTExpired) {
        return error.payload as Claims;
      }
      throw createInvalidTokenError();
    }
  }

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
      let claims = claimsByToken.get(token);
      if (!claims) {
        claims = await verifyClaims(token);
        if (claimsByToken.size >= MAX_CACHE_SIZE) {
          claimsByToken.clear();
        }
        claimsByToken.set(token, claims);
      }
      return {userId: claims.sub, isExpired: claims.exp * 1000 <= clock.now()};
    },
  };
}
