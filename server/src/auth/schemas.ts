import {z} from 'zod';
import {epochStateSchema} from '../sync/schemas.js';

const credentialSchema = z.string().min(1).max(8192);

export const signInRequestSchema = z
  .object({
    identityToken: credentialSchema,
    authorizationCode: credentialSchema,
    nonce: credentialSchema.meta({
      description: 'The raw nonce. identityToken holds its SHA-256 hex digest.',
    }),
  })
  .meta({id: 'SignInRequest'});

export const refreshTokenRequestSchema = z
  .object({refreshToken: credentialSchema})
  .meta({id: 'RefreshTokenRequest'});

export const tokenPairSchema = z
  .object({accessToken: z.string(), refreshToken: z.string()})
  .meta({id: 'TokenPair'});

export const signInResponseSchema = z
  .object({
    userId: z.string(),
    ...tokenPairSchema.shape,
    ...epochStateSchema.shape,
  })
  .meta({id: 'SignInResponse'});

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
