import {groupBy, sumBy} from '../../utils/arrays';
import type {CounterKey} from '../counter/counter';
import type {DailyTotal} from '../goal/progress';
import type {Library} from '../library/library';
import {
  hasFixedSteps,
  isRoutineId,
  type RoutineStep,
} from '../routine/routines';
import {isRunFinished} from '../routine/sequence';
import type {SequenceRun} from '../sync/records';

type SessionState = 'open' | 'closed' | 'manual';

/** Every device's taps on one step of a session or run, on one date. */
export interface StepTotal extends CounterKey {
  parentId: string;
  stepIndex: number;
  tallyIds: string[];
  count: number;
  lastTapAt: number;
  /** Null in a run, and when the session has not synced yet. */
  sessionState: SessionState | null;
}

export interface DayRun extends SequenceRun {
  /** The run's latest tap on any date. */
  lastTapAt: number;
  /** Its tallies that are deleted or on another date. */
  omittedTallyCount: number;
  /** From the step marks, which only the run's own device has. */
  skippedStepNumbers: number[];
}

export interface DayRecords extends DailyTotal {
  /** In the order of their latest taps. */
  stepTotals: StepTotal[];
  runs: DayRun[];
}

/** What one session or run holds on one date; the unit of a deletion. */
export interface DayEntry {
  parentId: string;
  /** The tallies that `count` sums. */
  tallyIds: string[];
  count: number;
  lastTapAt: number;
}

export interface SessionEntry extends DayEntry {
  sessionState: SessionState | null;
}

export interface RunStep
  extends Pick<StepTotal, 'stepIndex' | 'dhikrId' | 'count'> {
  /** Set when the run is known to have finished with this step below its target. */
  skipStatus?: 'skipped' | 'partial';
}

export interface RunEntry extends DayEntry {
  /** Undefined when the tallies synced before their run. */
  run: DayRun | undefined;
  steps: RunStep[];
}

/** The sessions of one dhikr or label. */
export interface CounterGroup extends CounterKey {
  count: number;
  entries: SessionEntry[];
}

export interface DayEntries {
  counterGroups: CounterGroup[];
  runEntries: RunEntry[];
}

function sumCounts(steps: StepTotal[]): number {
  return sumBy(steps, step => step.count);
}

/**
 * Returns the `routineSteps` that `run` is known to have skipped if their count
 * is below the target. A run without `scheduleDate` had the steps of version 1.0,
 * and a custom routine can have had other steps or targets on the run's device.
 */
function listSkippableSteps(
  run: DayRun,
  routineSteps: readonly RoutineStep[],
): readonly RoutineStep[] {
  if (
    !isRunFinished(run) ||
    hasFixedSteps(run.routineId) ||
    run.omittedTallyCount > 0 ||
    run.scheduleDate === null
  ) {
    return [];
  }
  return isRoutineId(run.routineId)
    ? routineSteps
    : routineSteps.filter(step => run.skippedStepNumbers.includes(step.number));
}

/** Omits a conditional step without taps, which may not have been in the run. */
function markSkippedSteps(
  steps: RunStep[],
  routineSteps: readonly RoutineStep[],
): RunStep[] {
  const countedSteps = steps.map((step): RunStep => {
    const routineStep = routineSteps.find(
      ({number}) => number === step.stepIndex,
    );
    return routineStep && step.count < routineStep.target
      ? {...step, skipStatus: 'partial'}
      : step;
  });
  const skippedSteps = routineSteps
    .filter(step => !step.isOptional && !step.onlyAfterPrayer)
    .filter(({number}) => !steps.some(step => step.stepIndex === number))
    .map(
      ({number, dhikrId}): RunStep => ({
        stepIndex: number,
        dhikrId,
        count: 0,
        skipStatus: 'skipped',
      }),
    );
  return [...countedSteps, ...skippedSteps];
}

/** Sorts in the routine's order, or by step number when that is unknown. */
function listRunSteps(
  stepTotals: StepTotal[],
  run: DayRun | undefined,
  library: Library,
): RunStep[] {
  const routineSteps = (run && library.findRoutine(run.routineId)?.steps) ?? [];
  const steps = markSkippedSteps(
    stepTotals,
    run ? listSkippableSteps(run, routineSteps) : [],
  );
  const getIndex = ({stepIndex}: RunStep): number =>
    routineSteps.findIndex(step => step.number === stepIndex);
  return steps.sort(
    (a, b) => getIndex(a) - getIndex(b) || a.stepIndex - b.stepIndex,
  );
}

/** Splits a day into its counters, the greatest first, and its runs. */
export function deriveDayEntries(
  {stepTotals, runs}: DayRecords,
  library: Library,
): DayEntries {
  // A session has only step 0, so a later step identifies a run that is absent.
  const runIds = new Set([
    ...runs.map(run => run.id),
    ...stepTotals.filter(step => step.stepIndex > 0).map(step => step.parentId),
  ]);
  const runSteps = stepTotals.filter(step => runIds.has(step.parentId));
  const sessionSteps = stepTotals.filter(step => !runIds.has(step.parentId));
  return {
    counterGroups: groupBy(sessionSteps, step =>
      JSON.stringify([step.dhikrId, step.label]),
    )
      .map(steps => ({
        dhikrId: steps[0].dhikrId,
        label: steps[0].label,
        count: sumCounts(steps),
        entries: steps,
      }))
      .sort((a, b) => b.count - a.count),
    runEntries: groupBy(runSteps, step => step.parentId).map(steps => {
      const {parentId} = steps[0];
      const run = runs.find(({id}) => id === parentId);
      return {
        parentId,
        run,
        tallyIds: steps.flatMap(step => step.tallyIds),
        count: sumCounts(steps),
        lastTapAt: Math.max(...steps.map(step => step.lastTapAt)),
        steps: listRunSteps(steps, run, library),
      };
    }),
  };
}
