import {createStore, type StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';
import type {Prayer} from '../model/routine/prayers';
import {getCurrentPrayer, getScheduleDate} from '../model/schedule/periods';
import {getTimeZonePosition} from '../model/schedule/position';
import {createSchedule, type Schedule} from '../model/schedule/schedule';
import type {Clock} from '../platform/clock';
import {
  getMinuteOfDay,
  MINUTE_MS,
  toLocalDate,
  type LocalDate,
} from '../utils/dates';

interface LocalTime {
  /** Epoch milliseconds at the start of the current minute. */
  currentMinute: number;
  today: LocalDate;
  minuteOfDay: number;
  utcOffset: number;
  timeZoneId: string;
  /** Keeps its identity until the position changes. */
  schedule: Schedule;
  /** Changes at Fajr. */
  scheduleDate: LocalDate;
  currentPrayer: Prayer;
}

/** The only source of today's date and of the prayer schedule. */
export interface TimeState extends LocalTime {
  /** Reads the clock; subscribers are notified only of a change. */
  updateTime(): void;
}

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
  function readLocalTime(previous?: LocalTime): LocalTime {
    const now = clock.now();
    const currentMinute = now - (now % MINUTE_MS);
    const timeZoneId = clock.getTimeZone();
    const isSameTimeZone = previous?.timeZoneId === timeZoneId;
    if (isSameTimeZone && previous.currentMinute === currentMinute) {
      return previous;
    }
    const utcOffset = clock.getUtcOffset(now);
    const schedule = isSameTimeZone
      ? previous.schedule
      : createSchedule(getTimeZonePosition(timeZoneId, utcOffset), clock);
    return {
      currentMinute,
      today: toLocalDate(now, clock),
      minuteOfDay: getMinuteOfDay(now, clock),
      utcOffset,
      timeZoneId,
      schedule,
      scheduleDate: getScheduleDate(schedule, now),
      currentPrayer: getCurrentPrayer(schedule, now),
    };
  }

  return createStore<TimeState>(set => ({
    ...readLocalTime(),
    updateTime: () =>
      set(state => {
        const updatedState = {...state, ...readLocalTime(state)};
        return shallow(state, updatedState) ? state : updatedState;
      }),
  }));
}
