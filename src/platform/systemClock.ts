import type {Clock} from './clock';

/** `getUtcOffset` is passed in, because Hermes caches the offset inside `Date`. */
export function createSystemClock(
  getTimeZone: Clock['getTimeZone'],
  getUtcOffset: Clock['getUtcOffset'],
): Clock {
  return {
    now: () => Date.now(),
    getTimeZone,
    getUtcOffset,
    startTimer: (callback, delayMs) => {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
