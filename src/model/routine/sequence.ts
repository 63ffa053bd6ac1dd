import {sumBy} from '../../utils/arrays';
import {
  findUndoableTally,
  sumTallies,
  type CountingRecords,
} from '../counter/countingChanges';
import type {SequenceRun} from '../sync/records';
import type {PrayerChoice} from './prayers';
import {
  isStepEnabled,
  isStepForPrayer,
  type Routine,
  type RoutineStep,
} from './routines';
import {listRunMarks, listRunTallies} from './runs';

export const STEP_ADVANCE_DELAY_MS = 250;

export interface StepProgress extends RoutineStep {
  count: number;
  isSkipped: boolean;
  /** The part of `count` that "I said it" added. */
  creditedCount: number;
}

export interface Sequence {
  routine: Routine;
  prayer: PrayerChoice;
  /** Undefined before the first tap or skip. */
  run: SequenceRun | undefined;
  steps: StepProgress[];
  /** The step that takes the next tap; undefined when no step is left. */
  currentStep: StepProgress | undefined;
  count: number;
  target: number;
}

export type StepStatus = 'open' | 'complete' | 'partial' | 'skipped';

export function getStepStatus(step: StepProgress): StepStatus {
  if (step.count >= step.target) {
    return 'complete';
  }
  if (!step.isSkipped) {
    return 'open';
  }
  return step.count > 0 ? 'partial' : 'skipped';
}

export function isStepOpen(step: StepProgress): boolean {
  return getStepStatus(step) === 'open';
}

export function isStepUsed(step: StepProgress): boolean {
  return step.count > 0 || step.isSkipped;
}

/** A finished run has no step left, whether or not it counts as completed. */
export function isRunFinished(run: SequenceRun | undefined): boolean {
  return run !== undefined && run.completedAt !== null;
}

/** Each step weighs the same, and a partial step counts for its fraction. */
export function getRecitedFraction({steps}: Sequence): number {
  return (
    sumBy(steps, step => Math.min(1, step.count / step.target)) / steps.length
  );
}

export function isMostlySkipped(sequence: Sequence): boolean {
  return getRecitedFraction(sequence) < 0.5;
}

/** Returns the steps of `sequence`, with the optional ones that are off. */
export function listStepsWithOptions({
  routine,
  prayer,
  steps,
}: Sequence): StepProgress[] {
  return routine.steps.flatMap(
    step =>
      steps.find(({number}) => number === step.number) ??
      (isStepForPrayer(step, prayer)
        ? {...step, count: 0, isSkipped: false, creditedCount: 0}
        : []),
  );
}

/** Searches from `stepNumber` to the routine's end, and then from its start. */
export function findOpenStep(
  {routine, steps}: Pick<Sequence, 'routine' | 'steps'>,
  stepNumber: number | undefined,
): StepProgress | undefined {
  const getIndex = (number: number | undefined): number =>
    routine.steps.findIndex(step => step.number === number);
  const startIndex = getIndex(stepNumber);
  const openSteps = steps.filter(isStepOpen);
  return (
    openSteps.find(step => getIndex(step.number) >= startIndex) ?? openSteps[0]
  );
}

function listStepProgress(
  routine: Routine,
  run: SequenceRun | undefined,
  records: CountingRecords,
): StepProgress[] {
  const tallies = listRunTallies(records, run);
  const marks = listRunMarks(records, run);
  return routine.steps.map(step => {
    const mark = marks.find(({stepIndex}) => stepIndex === step.number);
    return {
      ...step,
      count: sumTallies(
        tallies.filter(tally => tally.stepIndex === step.number),
      ),
      isSkipped: mark?.creditedCount === 0,
      creditedCount: mark?.creditedCount ?? 0,
    };
  });
}

/** Without `selectedStepNumber`, continues from the step of the latest tap. */
export function deriveSequence(
  routine: Routine,
  prayer: PrayerChoice,
  run: SequenceRun | undefined,
  records: CountingRecords,
  selectedStepNumber?: number,
): Sequence {
  const allSteps = listStepProgress(routine, run, records);
  const enabledSteps = allSteps.filter(step => isStepEnabled(routine, step));
  const isForRun = (step: StepProgress): boolean =>
    isStepForPrayer(step, prayer) || isStepUsed(step);
  const hasOpenStep = enabledSteps.filter(isForRun).some(isStepOpen);
  const steps = isRunFinished(run)
    ? allSteps.filter(isStepUsed)
    : enabledSteps.filter(
        // A change of prayer must not remove the only step that is left.
        step =>
          isForRun(step) ||
          (!hasOpenStep && step.number === selectedStepNumber),
      );
  const latestTally =
    run && findUndoableTally(listRunTallies(records, run), run.deviceId);
  return {
    routine,
    prayer,
    run,
    steps,
    currentStep: isRunFinished(run)
      ? undefined
      : steps.find(step => step.number === selectedStepNumber) ??
        findOpenStep(
          {routine, steps},
          selectedStepNumber ?? latestTally?.stepIndex,
        ),
    count: sumBy(steps, step => step.count),
    target: sumBy(steps, step => step.target),
  };
}
