import {createStore, type StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';
import type {Clock} from '../platform/clock';
import {getMinuteOfDay, toLocalDate, type LocalDate} from '../utils/dates';

interface LocalTime {
  today: LocalDate;
  minuteOfDay: number;
  utcOffset: number;
}

/** The only source of today's date. */
export interface TimeState extends LocalTime {
  /** Reads the clock; subscribers are notified only of a change. */
  updateTime(): void;
}

export function createTimeStore(clock: Clock): StoreApi<TimeState> {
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
    updateTime: () =>
      set(state => {
        const updatedState = {...state, ...readLocalTime()};
        return shallow(state, updatedState) ? state : updatedState;
      }),
  }));
}
