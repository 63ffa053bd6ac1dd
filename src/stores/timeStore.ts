import {createStore, type StoreApi} from 'zustand';
import type {CancelTimer} from '../platform/clock';
import type {AppDependencies} from '../platform/dependencies';
import type {Unsubscribe} from '../platform/subscription';
import {
  getMinuteOfDay,
  MINUTE_MS,
  toLocalDate,
  type LocalDate,
} from '../utils/dates';

interface LocalTime {
  today: LocalDate;
  minuteOfDay: number;
  utcOffset: number;
}

export interface TimeState extends LocalTime {
  /** Updates the state at each full minute and on returning to the app. */
  start(): Unsubscribe;
}

export function createTimeStore({
  clock,
  appLifecycle,
}: AppDependencies): StoreApi<TimeState> {
  function readLocalTime(): LocalTime {
    const now = clock.now();
    return {
      today: toLocalDate(now, clock),
      minuteOfDay: getMinuteOfDay(now, clock),
      utcOffset: clock.getUtcOffset(now),
    };
  }

  return createStore<TimeState>(set => ({
    ...readLocalTime(),

    start: () => {
      let cancelTimer: CancelTimer | undefined;
      const updateTime = (): void => {
        cancelTimer?.();
        const delayMs = MINUTE_MS - (clock.now() % MINUTE_MS);
        cancelTimer = clock.startTimer(updateTime, delayMs);
        set(readLocalTime());
      };
      updateTime();
      const removeListener = appLifecycle.addListener(updateTime);
      return () => {
        removeListener();
        cancelTimer?.();
      };
    },
  }));
}
