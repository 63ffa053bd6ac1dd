import type {CancelTimer, Clock} from '../../platform/clock';
import {HOUR_MS} from '../../utils/dates';

export const SYNC_DEBOUNCE_MS = 3000;
export const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = HOUR_MS;

/** `retryAfterMs` is the delay that the server demands, or 0. */
export type AttemptResult =
  | {outcome: 'success' | 'skipped'}
  | {outcome: 'failure'; retryAfterMs: number};

export interface SyncScheduler {
  /**
   * Resolves after an attempt that starts after this call. It overrides the
   * backoff, but not `Retry-After`, during which it resolves at once.
   */
  requestAttempt(): Promise<void>;
  /** Attempts once the calls pause, unless a retry is scheduled. */
  debounceAttempt(): void;
  dispose(): void;
}

/** `jitter`, from 0 to 1, shortens the doubled delay by up to a quarter. */
export function getRetryDelay(failureCount: number, jitter: number): number {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.round(Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 - jitter / 4));
}

/** Runs one `attemptSync` at a time. `attemptSync` must not reject. */
export function createSyncScheduler(
  clock: Clock,
  attemptSync: () => Promise<AttemptResult>,
): SyncScheduler {
  let lastAttempt = Promise.resolve();
  let isAttemptQueued = false;
  let failureCount = 0;
  let isThrottled = false;
  let isDisposed = false;
  let cancelTimer: CancelTimer | undefined;

  function scheduleAttempt(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(() => {
      isThrottled = false;
      requestAttempt();
    }, delayMs);
  }

  async function runAttempt(): Promise<void> {
    isAttemptQueued = false;
    if (isThrottled || isDisposed) {
      return;
    }
    cancelTimer?.();
    const previousFailureCount = failureCount;
    // A change during the attempt gets its own timer, which a failure replaces.
    failureCount = 0;
    const result = await attemptSync();
    if (result.outcome === 'failure' && !isDisposed) {
      failureCount = previousFailureCount + 1;
      isThrottled = result.retryAfterMs > 0;
      const backoffMs = getRetryDelay(failureCount, Math.random());
      const retryAfterMs = Math.min(result.retryAfterMs, MAX_RETRY_DELAY_MS);
      scheduleAttempt(Math.max(retryAfterMs, backoffMs));
    }
  }

  function requestAttempt(): Promise<void> {
    if (!isAttemptQueued) {
      isAttemptQueued = true;
      lastAttempt = lastAttempt.then(runAttempt);
    }
    return lastAttempt;
  }

  return {
    requestAttempt,
    debounceAttempt: () => {
      if (failureCount === 0) {
        scheduleAttempt(SYNC_DEBOUNCE_MS);
      }
    },
    dispose: () => {
      isDisposed = true;
      cancelTimer?.();
    },
  };
}
