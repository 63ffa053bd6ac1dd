import type {Clock} from '../platform/clock';

/** Rejects if `promise` is unsettled after `timeoutMs`; does not cancel it. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  clock: Clock,
  {timeoutMs, description}: {timeoutMs: number; description: string},
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`${description} exceeded ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
