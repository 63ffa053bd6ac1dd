import {createUtcOffsetReader} from '../utcOffset';
import {flushPromises} from '../flushPromises';

interface Timer {
  dueAt: number;
  callback: () => void;
}

export function createFakeClock(initialTime: string, initialTimeZone: string) {
  let time = Date.parse(initialTime);
  let timeZone = initialTimeZone;
  const timers = new Set<Timer>();

  function startTimer(callback: () => void, delayMs: number) {
    const timer = {dueAt: time + delayMs, callback};
    timers.add(timer);
    return () => {
      timers.delete(timer);
    };
  }

  return {
    now: () => time,
    getTimeZone: () => timeZone,
    getUtcOffset: createUtcOffsetReader(() => timeZone),
    startTimer,

    /** Resolves when `advance` has moved the clock by `delayMs`. */
    createDelay: (delayMs: number) =>
      new Promise<void>(resolve => startTimer(resolve, delayMs)),

    /** Runs each timer that falls due, in order, and its promise callbacks. */
    advance: async (durationMs: number) => {
      const endTime = time + durationMs;
      for (;;) {
        const [timer] = [...timers].sort((a, b) => a.dueAt - b.dueAt);
        if (!timer || timer.dueAt > endTime) {
          break;
        }
        timers.delete(timer);
        time = Math.max(time, timer.dueAt);
        timer.callback();
        await flushPromises();
      }
      time = endTime;
    },
    /** Moves the wall clock without running timers, as in a suspended app. */
    setTime: (newTime: string | number) => {
      const shiftMs = new Date(newTime).getTime() - time;
      time += shiftMs;
      timers.forEach(timer => (timer.dueAt += shiftMs));
    },
    setTimeZone: (newTimeZone: string) => {
      timeZone = newTimeZone;
    },
  };
}

export type FakeClock = ReturnType<typeof createFakeClock>;
