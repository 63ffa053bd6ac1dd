import type {SyncFailure} from './syncStatus';

/** A failure whose cause a screen can name. */
export abstract class SyncError extends Error {
  abstract getFailure(): SyncFailure;
}

export function classifyFailure(error: unknown): SyncFailure {
  return error instanceof SyncError ? error.getFailure() : 'unknown';
}
