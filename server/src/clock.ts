export interface Clock {
  /** The current time in epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = {now: () => Date.now()};
