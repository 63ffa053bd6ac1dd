import {z} from 'zod';

const STATUS_BY_CODE = {
  invalid_request: 400,
  malformed_body: 400,
  invalid_access_token: 401,
  account_deleted: 401,
  invalid_refresh_token: 401,
  invalid_identity_token: 401,
  invalid_authorization_code: 401,
  quota_exceeded: 403,
  not_found: 404,
  epoch_mismatch: 409,
  payload_too_large: 413,
  unsupported_encoding: 415,
  upgrade_required: 426,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  database_not_migrated: 503,
  apple_unavailable: 503,
} as const;

type ErrorCode = keyof typeof STATUS_BY_CODE;

export const apiErrorSchema = z
  .object({
    code: z
      .enum(Object.keys(STATUS_BY_CODE) as ErrorCode[])
      .meta({id: 'ErrorCode'}),
    message: z.string(),
  })
  .meta({id: 'ApiError'});

/** An error that is sent to the client. `details` adds fields to the body. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
