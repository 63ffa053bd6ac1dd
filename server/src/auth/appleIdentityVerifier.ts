import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import type {Clock} from '../clock.js';
import {ApiError} from '../http/errors.js';
import {hashValue} from './hashValue.js';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

export interface AppleIdentityVerifier {
  /** Returns Apple's subject, or throws a 401. `nonce` is the raw value. */
  verifyIdentityToken(identityToken: string, nonce: string): Promise<string>;
}

/** Distinguishes a failed download of the key set (503) from a bad token (401). */
function createKeyResolver(baseUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL('/auth/keys', baseUrl));
  return async (header, token) => {
    try {
      return await getRemoteKey(header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      throw new ApiError('apple_unavailable', "Apple's /auth/keys failed.");
    }
  };
}

export function createAppleIdentityVerifier(
  baseUrl: string,
  clientId: string,
  clock: Clock,
): AppleIdentityVerifier {
  const resolveKey = createKeyResolver(baseUrl);

  return {
    async verifyIdentityToken(identityToken, nonce): Promise<string> {
      const {payload} = await jwtVerify<{sub: string}>(
        identityToken,
        resolveKey,
        {
          algorithms: ['RS256'],
          issuer: APPLE_ORIGIN,
          audience: clientId,
          requiredClaims: ['sub', 'exp'],
          currentDate: new Date(clock.now()),
        },
      ).catch((error: unknown) => {
        if (error instanceof errors.JOSEError) {
          throw new ApiError(
            'invalid_identity_token',
            `identityToken is invalid: ${error.message}`,
          );
        }
        throw error;
      });
      if (payload.nonce !== hashValue(nonce)) {
        throw new ApiError(
          'invalid_identity_token',
          'identityToken was not issued for this nonce.',
        );
      }
      return payload.sub;
    },
  };
}
