import type {CancelTimer, Clock} from '../../platform/clock';
import {HOUR_MS, MINUTE_MS} from '../../utils/dates';
import {createSerialTask} from '../../utils/serialTask';

export const EDIT_PUSH_DELAY_MS = 3000;
/** Each push closes the open tallies, so taps wait for a pause in counting. */
export const TAP_PUSH_DELAY_MS = 30_000;
export const MAX_TAP_PUSH_DELAY_MS = 5 * MINUTE_MS;
export const PULL_INTERVAL_MS = 20_000;
export const FIRST_RETRY_DELAY_MS = 5000;
export const MAX_RETRY_DELAY_MS = HOUR_MS;

export type SyncMode = 'pull' | 'pushAndPull';

/** `retryAfterMs` is the delay that the server demands, or 0. */
export type AttemptResult =
  | {outcome: 'success' | 'skipped'}
  | {outcome: 'failure'; retryAfterMs: number};

export interface SyncScheduler {
  /**
   * Resolves after a push and a pull that start after this call. It overrides
   * the backoff, but not `Retry-After`, during which it resolves at once.
   */
  requestAttempt(): Promise<void>;
  scheduleEditPush(): void;
  scheduleTapPush(): void;
  /** Pulls repeat only while the app is in the foreground. */
  setIsForeground(isForeground: boolean): void;
  dispose(): void;
}

const PUSH_TIMER_NAMES = ['edit', 'tapPause', 'tapDeadline'] as const;
type TimerName = (typeof PUSH_TIMER_NAMES)[number] | 'pull' | 'retry';

/** `jitter`, from 0 to 1, shortens the doubled delay by up to a quarter. */
export function getRetryDelay(failureCount: number, jitter: number): number {
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
  return Math.round(Math.min(delayMs, MAX_RETRY_DELAY_MS) * (1 - jitter / 4));
}

/** Runs one `attemptSync` at a time. */
export function createSyncScheduler(
  clock: Clock,
  attemptSync: (mode: SyncMode) => Promise<AttemptResult>,
  reportError: (error: unknown) => void,
): SyncScheduler {
  const timers = new Map<TimerName, CancelTimer>();
  let isPushDue = false;
  let failureCount = 0;
  let isThrottled = false;
  let isForeground = true;
  let isDisposed = false;

  function cancelTimer(name: TimerName): void {
    timers.get(name)?.();
    timers.delete(name);
  }

  function startTimer(
    name: TimerName,
    delayMs: number,
    callback: () => void,
  ): void {
    cancelTimer(name);
    if (!isDisposed) {
      timers.set(name, clock.startTimer(callback, delayMs));
    }
  }

  function scheduleRetry(retryAfterMs: number): void {
    isThrottled = retryAfterMs > 0;
    const delayMs = Math.max(
      Math.min(retryAfterMs, MAX_RETRY_DELAY_MS),
      getRetryDelay(failureCount, Math.random()),
    );
    startTimer('retry', delayMs, () => {
      isThrottled = false;
      requestAttempt();
    });
  }

  const queueAttempt = createSerialTask(async () => {
    if (isThrottled || isDisposed) {
      return;
    }
    const mode = isPushDue ? 'pushAndPull' : 'pull';
    if (isPushDue) {
      PUSH_TIMER_NAMES.forEach(cancelTimer);
    }
    isPushDue = false;
    cancelTimer('pull');
    cancelTimer('retry');
    const result = await attemptSync(mode);
    failureCount = result.outcome === 'failure' ? failureCount + 1 : 0;
    if (result.outcome === 'failure') {
      scheduleRetry(result.retryAfterMs);
    } else if (result.outcome === 'success' && isForeground) {
      startTimer('pull', PULL_INTERVAL_MS, queueAttempt);
    }
  }, reportError);

  function requestAttempt(): Promise<void> {
    isPushDue = true;
    return queueAttempt();
  }

  /** A scheduled retry pushes too, and keeps its backoff. */
  function pushUnlessRetrying(): void {
    if (!timers.has('retry')) {
      requestAttempt();
    }
  }

  return {
    requestAttempt,
    scheduleEditPush: () =>
      startTimer('edit', EDIT_PUSH_DELAY_MS, pushUnlessRetrying),
    scheduleTapPush: () => {
      startTimer('tapPause', TAP_PUSH_DELAY_MS, pushUnlessRetrying);
      if (!timers.has('tapDeadline')) {
        startTimer('tapDeadline', MAX_TAP_PUSH_DELAY_MS, pushUnlessRetrying);
      }
    },
    setIsForeground: value => {
      isForeground = value;
      cancelTimer('pull');
    },
    dispose: () => {
      isDisposed = true;
      [...timers.keys()].forEach(cancelTimer);
    },
  };
}
