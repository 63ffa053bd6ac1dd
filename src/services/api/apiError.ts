import {SyncError} from '../../model/sync/syncError';
import type {SyncFailure} from '../../model/sync/syncStatus';
import type {components} from './schema.generated';

/** A request that got an error status, or no response. */
export class ApiError extends SyncError {
  constructor(
    message: string,
    /** Null after a timeout or a network failure. */
    readonly status: number | null,
    /** This device's time when the request started. */
    readonly sentAt: number,
    readonly body: unknown = undefined,
    /** From the `Retry-After` header; 0 without one. */
    readonly retryAfterMs: number = 0,
  ) {
    super(message);
  }

  getFailure(): SyncFailure {
    if (this.status === null) {
      return 'network';
    }
    if (hasErrorCode(this, 'upgrade_required')) {
      return 'upgradeRequired';
    }
    return this.retryAfterMs > 0 ? 'throttled' : 'server';
  }
}

export class TimeoutError extends ApiError {}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(
  error: unknown,
  code: components['schemas']['ErrorCode'],
): boolean {
  return (
    error instanceof ApiError &&
    (error.body as {code?: unknown} | null | undefined)?.code === code
  );
}
