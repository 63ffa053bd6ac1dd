import builtInSteps from '../../assets/routines.json';
import type {Prayer, PrayerChoice} from './prayers';

export const AFTER_PRAYER_ROUTINE_IDS = [
  'post-prayer',
  'post-prayer-full',
  'post-prayer-tesbihat',
] as const;
export const DAILY_ROUTINE_IDS = [
  'waking',
  'morning',
  'evening',
  'sleep',
] as const;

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
  /** The occasion that supplies the virtue and source; by default the dhikr's. */
  occasionId?: string;
  target: number;
  onlyAfterPrayer?: Prayer;
  /** Left out unless `Routine.enabledStepNumbers` has its number. */
  isOptional?: boolean;
}

export interface Routine {
  id: string;
  /** Null for a built-in routine, whose name is translated. */
  name: string | null;
  steps: readonly RoutineStep[];
  /** The optional steps that the user has switched on. */
  enabledStepNumbers?: number[];
}

/** `Routine.enabledStepNumbers` by routine id. */
export type EnabledSteps = Partial<Record<string, number[]>>;

// TypeScript widens JSON string literals; routines.test.ts checks the values.
const BUILT_IN_STEPS = builtInSteps as Record<RoutineId, RoutineStep[]>;

export function getBuiltInRoutine(
  id: RoutineId,
  enabledSteps: EnabledSteps = {},
): Routine {
  return {
    id,
    name: null,
    steps: BUILT_IN_STEPS[id],
    enabledStepNumbers: enabledSteps[id],
  };
}

export function isStepEnabled(routine: Routine, step: RoutineStep): boolean {
  return (
    !step.isOptional || (routine.enabledStepNumbers ?? []).includes(step.number)
  );
}

export function toggleOptionalStep(
  routine: Routine,
  step: RoutineStep,
): Routine {
  const numbers = routine.enabledStepNumbers ?? [];
  return {
    ...routine,
    enabledStepNumbers: numbers.includes(step.number)
      ? numbers.filter(number => number !== step.number)
      : [...numbers, step.number],
  };
}

export function isStepForPrayer(
  step: RoutineStep,
  prayer: PrayerChoice,
): boolean {
  return (step.onlyAfterPrayer ?? prayer) === prayer;
}

/** False for a routine that a later release synced to this one. */
export function isRoutineId(routineId: string): routineId is RoutineId {
  return isAfterPrayerRoutine(routineId) || isDailyRoutine(routineId);
}

export function isAfterPrayerRoutine(
  routineId: string,
): routineId is AfterPrayerRoutineId {
  return AFTER_PRAYER_ROUTINE_IDS.some(id => id === routineId);
}

export function isDailyRoutine(routineId: string): routineId is DailyRoutineId {
  return DAILY_ROUTINE_IDS.some(id => id === routineId);
}

/** The steps of 33/33/34 cannot be skipped or reordered, so a run is exactly 100. */
export function hasFixedSteps(routineId: string): boolean {
  return routineId === 'post-prayer';
}
