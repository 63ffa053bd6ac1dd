import AsyncLock from 'async-lock';
import {ApiError} from '../http/errors.js';

/**
 * Runs one write at a time for each user. Writes that would wait for the same
 * row lock wait here instead, where they occupy no pooled connection.
 */
export interface WriteQueue {
  /** Throws a 503 if `write` cannot start within the queue's timeout. */
  runWrite<Result>(
    userKey: string,
    write: () => Promise<Result>,
  ): Promise<Result>;
}

export function createWriteQueue(timeoutMs: number): WriteQueue {
  const lock = new AsyncLock({timeout: timeoutMs});

  return {
    async runWrite<Result>(
      userKey: string,
      write: () => Promise<Result>,
    ): Promise<Result> {
      let hasStarted = false;
      try {
        return await lock.acquire(userKey, () => {
          hasStarted = true;
          return write();
        });
      } catch (error) {
        throw hasStarted
          ? error
          : new ApiError(
              'database_unavailable',
              'Earlier writes to this account have not finished.',
            );
      }
    },
  };
}
