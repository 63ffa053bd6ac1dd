import type {SyncFailure} from '../../model/sync/syncStatus';
import {ApiError, hasErrorCode} from '../api/apiError';

export function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) {
    return 'unknown';
  }
  if (error.status === null) {
    return 'network';
  }
  if (hasErrorCode(error, 'upgrade_required')) {
    return 'upgradeRequired';
  }
  return error.retryAfterMs > 0 ? 'throttled' : 'server';
}
