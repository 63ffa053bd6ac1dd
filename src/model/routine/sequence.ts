import {maxBy, sumBy} from '../../utils/arrays';
import {HOUR_MS} from '../../utils/dates';
import {
  findUndoableTally,
  sumTallies,
  type CountingChange,
  type CountingRecords,
} from '../counter/countingChanges';
import type {PrayerChoice} from './prayers';
import type {SequenceRun, Tally} from '../sync/records';
import type {Routine, RoutineStep} from './routines';

export const STEP_ADVANCE_DELAY_MS = 250;
const RUN_IDLE_TIMEOUT_MS = 2 * HOUR_MS;

export interface StepProgress extends RoutineStep {
  count: number;
  isSkipped: boolean;
}

export interface Sequence {
  routine: Routine;
  prayer: PrayerChoice;
  /** Undefined before the first tap or skip. */
  run: SequenceRun | undefined;
  steps: StepProgress[];
  /** The first step that is neither full nor skipped; undefined at the end. */
  currentStep: StepProgress | undefined;
  count: number;
  target: number;
}

export function listRunTallies(
  records: CountingRecords,
  run: SequenceRun | undefined,
): Tally[] {
  return records.tallies.filter(tally => tally.parentId === run?.id);
}

/** Returns `abandoned` for an unfinished run that has been idle too long. */
export function getRunStatus(
  run: Pick<SequenceRun, 'status' | 'startedAt'>,
  tallies: readonly Pick<Tally, 'lastTapAt'>[],
  now: number,
): SequenceRun['status'] {
  const lastTapAt = maxBy(tallies, tally => tally.lastTapAt)?.lastTapAt;
  const isIdle = now - (lastTapAt ?? run.startedAt) >= RUN_IDLE_TIMEOUT_MS;
  return run.status === 'inProgress' && isIdle ? 'abandoned' : run.status;
}

/** Only the device that started a run resumes it. */
export function findResumableRun(
  records: CountingRecords,
  deviceId: string,
  now: number,
  isMatch: (run: SequenceRun) => boolean,
): SequenceRun | undefined {
  const resumableRuns = records.runs.filter(
    run =>
      run.deviceId === deviceId &&
      getRunStatus(run, listRunTallies(records, run), now) === 'inProgress',
  );
  return maxBy(resumableRuns.filter(isMatch), run => run.startedAt);
}

/** Returns the changes that store the status of `deviceId`'s idle runs. */
export function abandonIdleRuns(
  records: CountingRecords,
  deviceId: string,
  now: number,
): CountingChange[] {
  return records.runs
    .filter(
      run =>
        run.deviceId === deviceId &&
        getRunStatus(run, listRunTallies(records, run), now) !== run.status,
    )
    .map(run => ({kind: 'saveRun', run: {...run, status: 'abandoned'}}));
}

export function deriveSequence(
  routine: Routine,
  prayer: PrayerChoice,
  run: SequenceRun | undefined,
  records: CountingRecords,
): Sequence {
  const tallies = listRunTallies(records, run);
  const steps = routine.steps
    .filter(step => (step.onlyAfterPrayer ?? prayer) === prayer)
    .map(step => ({
      ...step,
      count: sumTallies(
        tallies.filter(tally => tally.stepIndex === step.number),
      ),
      isSkipped: records.skippedSteps.some(
        ({runId, stepIndex}) => runId === run?.id && stepIndex === step.number,
      ),
    }));
  return {
    routine,
    prayer,
    run,
    steps,
    currentStep: steps.find(
      step => step.count < step.target && !step.isSkipped,
    ),
    count: sumBy(steps, step => step.count),
    target: sumBy(steps, step => step.target),
  };
}

/** Returns the change that reverses the latest tap or skip, if there is one. */
export function findUndoChange(
  {run, steps}: Sequence,
  records: CountingRecords,
): CountingChange | undefined {
  const usedSteps = steps.filter(step => step.count > 0 || step.isSkipped);
  const step = usedSteps[usedSteps.length - 1];
  if (run?.status !== 'inProgress' || !step) {
    return undefined;
  }
  const stepIndex = step.number;
  if (step.isSkipped) {
    return {kind: 'restoreStep', step: {runId: run.id, stepIndex}};
  }
  const tallyKey = findUndoableTally(
    listRunTallies(records, run).filter(tally => tally.stepIndex === stepIndex),
    run.deviceId,
  );
  return tallyKey && {kind: 'removeTap', tallyKey};
}
