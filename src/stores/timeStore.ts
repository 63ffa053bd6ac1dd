import {createStore, type StoreApi} from 'zustand';
import type {Prayer} from '../model/routine/prayers';
import {getCountingDate} from '../model/schedule/countingDate';
import {getCurrentPrayer, getScheduleDate} from '../model/schedule/periods';
import {
  getTimeZonePosition,
  type SavedPosition,
} from '../model/schedule/position';
import {createSchedule, type Schedule} from '../model/schedule/schedule';
import type {Clock} from '../platform/clock';
import {MINUTE_MS, type LocalDate} from '../utils/dates';

interface TimePreferences {
  savedPosition: SavedPosition | null;
  dayStartHour: number;
}

interface TimeInputs extends TimePreferences {
  /** Epoch milliseconds at the start of the current minute. */
  currentMinute: number;
  timeZoneId: string;
}

interface LocalTime extends TimeInputs {
  /** The counting date. */
  today: LocalDate;
  utcOffset: number;
  /** Keeps its identity until the position changes. */
  schedule: Schedule;
  /** Changes at Fajr. */
  scheduleDate: LocalDate;
  currentPrayer: Prayer;
}

/** The only source of today's date and of the prayer schedule. */
export interface TimeState extends LocalTime {
  /** Reads the clock; subscribers are notified only of a change. */
  updateTime(preferences?: Partial<TimePreferences>): void;
}

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
  function readClock(): Omit<TimeInputs, keyof TimePreferences> {
    const now = clock.now();
    return {
      currentMinute: now - (now % MINUTE_MS),
      timeZoneId: clock.getTimeZone(),
    };
  }

  function deriveTime(inputs: TimeInputs, previous?: LocalTime): LocalTime {
    const {currentMinute, timeZoneId, dayStartHour} = inputs;
    const utcOffset = clock.getUtcOffset(currentMinute);
    const schedule =
      previous?.timeZoneId === timeZoneId &&
      previous.savedPosition === inputs.savedPosition
        ? previous.schedule
        : createSchedule(
            selectActivePosition(inputs) ??
              getTimeZonePosition(timeZoneId, utcOffset),
            clock,
          );
    return {
      ...inputs,
      today: getCountingDate(currentMinute, clock, dayStartHour),
      utcOffset,
      schedule,
      scheduleDate: getScheduleDate(schedule, currentMinute),
      currentPrayer: getCurrentPrayer(schedule, currentMinute),
    };
  }

  return createStore<TimeState>(set => ({
    ...deriveTime({...readClock(), savedPosition: null, dayStartHour: 0}),
    updateTime: preferences =>
      set(state => {
        const inputs = {...readClock(), ...preferences};
        const isUnchanged = Object.entries(inputs).every(
          ([key, value]) => state[key as keyof TimeInputs] === value,
        );
        return isUnchanged ? state : deriveTime({...state, ...inputs}, state);
      }),
  }));
}

/** Returns null without a saved position, and outside the time zone where it was read. */
export function selectActivePosition({
  savedPosition,
  timeZoneId,
}: TimeInputs): SavedPosition | null {
  return savedPosition?.timeZoneId === timeZoneId ? savedPosition : null;
}
