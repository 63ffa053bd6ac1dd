import {decodeJwt, SignJWT} from 'jose';
import {z} from 'zod';
import type {Clock} from '../clock.js';
import type {AppleConfig} from '../config.js';
import {ApiError} from '../http/errors.js';
import {APPLE_ORIGIN} from './appleIdentityVerifier.js';

const REQUEST_TIMEOUT_MS = 8_000;
const CLIENT_SECRET_LIFETIME_MS = 5 * 60_000;

const grantSchema = z.object({refresh_token: z.string(), id_token: z.jwt()});
const oauthErrorSchema = z.object({error: z.string()}).catch({error: ''});

export interface AppleTokenClient {
  /** Returns Apple's refresh token. Throws a 401 unless `code` belongs to `subject`. */
  exchangeCode(code: string, subject: string): Promise<string>;
  /** Also succeeds if `refreshToken` is already invalid. */
  revokeToken(refreshToken: string): Promise<void>;
}

export function createAppleTokenClient(
  baseUrl: string,
  config: AppleConfig,
  clock: Clock,
): AppleTokenClient {
  function signClientSecret(): Promise<string> {
    const now = clock.now();
    return new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: config.APPLE_KEY_ID})
      .setIssuer(config.APPLE_TEAM_ID)
      .setSubject(config.APPLE_CLIENT_ID)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + CLIENT_SECRET_LIFETIME_MS))
      .sign(config.APPLE_PRIVATE_KEY);
  }

  /** Resolves to the JSON body, which is undefined if it is empty or reports invalid_grant. */
  async function postForm(
    path: string,
    fields: Record<string, string>,
  ): Promise<unknown> {
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: config.APPLE_CLIENT_ID,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => {
      throw new ApiError(
        'apple_unavailable',
        `Apple's ${path} is unreachable.`,
      );
    });
    const body: unknown = await response.json().catch(() => undefined);
    if (response.ok) {
      return body;
    }
    const {error} = oauthErrorSchema.parse(body);
    if (error === 'invalid_grant') {
      return undefined;
    }
    throw new ApiError(
      'apple_unavailable',
      `Apple's ${path} responded with status ${response.status} and error "${error}".`,
    );
  }

  return {
    async exchangeCode(code, subject): Promise<string> {
      const {data: grant} = grantSchema.safeParse(
        await postForm('/auth/token', {grant_type: 'authorization_code', code}),
      );
      // id_token comes directly from Apple over TLS, so it is only decoded.
      if (!grant || decodeJwt(grant.id_token).sub !== subject) {
        throw new ApiError(
          'invalid_authorization_code',
          'authorizationCode is expired, already used or issued to another user.',
        );
      }
      return grant.refresh_token;
    },

    async revokeToken(refreshToken): Promise<void> {
      await postForm('/auth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
