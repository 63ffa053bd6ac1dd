export interface TimerSource {
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface RateLimiter {
  /** Calls back at once, or at the end of the current interval. */
  request(): void;
  /** Calls back at once if a request is pending. */
  flush(): void;
  /** Drops the pending request and ends the current interval. */
  cancel(): void;
}

/** Limits `callback` to one call per `intervalMs`, leading and trailing. */
export function createThrottle(
  callback: () => void,
  intervalMs: number,
  clock: TimerSource,
): RateLimiter {
  let cancelInterval: (() => void) | undefined;
  let isPending = false;

  function cancel(): void {
    cancelInterval?.();
    cancelInterval = undefined;
    isPending = false;
  }

  function startInterval(): void {
    cancel();
    cancelInterval = clock.startTimer(() => {
      cancelInterval = undefined;
      flush();
    }, intervalMs);
    callback();
  }

  function flush(): void {
    if (isPending) {
      startInterval();
    }
  }

  function request(): void {
    if (cancelInterval) {
      isPending = true;
    } else {
      startInterval();
    }
  }

  return {request, flush, cancel};
}
