import type {RateLimiter, TimerSource} from './throttle';

/**
 * Calls `callback` on the first request of a burst, and again once `delayMs`
 * has passed without a request if the burst had more.
 */
export function createDebounce(
  callback: () => void,
  delayMs: number,
  clock: TimerSource,
): RateLimiter {
  let cancelTimer: (() => void) | undefined;
  let isPending = false;

  function cancel(): void {
    cancelTimer?.();
    cancelTimer = undefined;
    isPending = false;
  }

  function flush(): void {
    const wasPending = isPending;
    cancel();
    if (wasPending) {
      callback();
    }
  }

  function request(): void {
    isPending = cancelTimer !== undefined;
    cancelTimer?.();
    cancelTimer = clock.startTimer(flush, delayMs);
    if (!isPending) {
      callback();
    }
  }

  return {request, flush, cancel};
}
