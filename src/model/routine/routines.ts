import builtInSteps from '../../assets/routines.json';
import {DAWN_MINUTE, type Prayer} from './prayers';

export const AFTER_PRAYER_ROUTINE_IDS = [
  'post-prayer',
  'post-prayer-full',
] as const;
export const DAILY_ROUTINE_IDS = ['morning', 'evening', 'sleep'] as const;

export type AfterPrayerRoutineId = (typeof AFTER_PRAYER_ROUTINE_IDS)[number];
export type DailyRoutineId = (typeof DAILY_ROUTINE_IDS)[number];
export type RoutineId = AfterPrayerRoutineId | DailyRoutineId;

export interface RoutineStep {
  /**
   * Permanent, and independent of the step's index in `Routine.steps`. Tallies
   * store it as `stepIndex`, so a routine never reuses a number.
   */
  number: number;
  dhikrId: string;
  /** The catalogue occasion that supplies the virtue and the source. */
  occasionId?: string;
  target: number;
  onlyAfterPrayer?: Prayer;
}

export interface Routine {
  id: string;
  /** Null for a built-in routine, whose name is translated. */
  name: string | null;
  steps: readonly RoutineStep[];
}

// TypeScript widens JSON string literals; routines.test.ts checks the values.
const BUILT_IN_STEPS = builtInSteps as Record<RoutineId, RoutineStep[]>;

export function getBuiltInRoutine(id: RoutineId): Routine {
  return {id, name: null, steps: BUILT_IN_STEPS[id]};
}

/** False for a routine that a later release synced to this one. */
export function isRoutineId(routineId: string): routineId is RoutineId {
  return Object.keys(BUILT_IN_STEPS).includes(routineId);
}

export function isAfterPrayerRoutine(
  routineId: string,
): routineId is AfterPrayerRoutineId {
  return AFTER_PRAYER_ROUTINE_IDS.some(id => id === routineId);
}

/** A completed 33/33/34 run is exactly 100, so its steps cannot be skipped. */
export function allowsSkipping(routineId: string): boolean {
  return routineId !== 'post-prayer';
}

const EVENING_START_MINUTE = 14 * 60;
const SLEEP_START_MINUTE = 21 * 60;

export function suggestDailyRoutine(minuteOfDay: number): DailyRoutineId {
  if (minuteOfDay < DAWN_MINUTE || minuteOfDay >= SLEEP_START_MINUTE) {
    return 'sleep';
  }
  return minuteOfDay < EVENING_START_MINUTE ? 'morning' : 'evening';
}
