export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** Minutes east of UTC at `timestamp`, in the device's current time zone. */
  getUtcOffset(timestamp: number): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
