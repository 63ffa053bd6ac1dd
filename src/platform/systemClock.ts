import {createUtcOffsetReader} from '../utils/utcOffset';
import type {Clock} from './clock';

/**
 * Hermes caches the zone offset inside `Date`, so offsets are computed from
 * the IANA name that `getTimeZone` returns at each call.
 */
export function createSystemClock(getTimeZone: () => string): Clock {
  return {
    now: () => Date.now(),
    getTimeZone,
    getUtcOffset: createUtcOffsetReader(getTimeZone),
    startTimer: (callback, delayMs) => {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
