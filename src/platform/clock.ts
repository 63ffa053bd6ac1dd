export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  /** The device's current IANA time zone, such as `Europe/Istanbul`. */
  getTimeZone(): string;
  /** Minutes east of UTC at `timestamp`, in the device's current time zone. */
  getUtcOffset(timestamp: number): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
