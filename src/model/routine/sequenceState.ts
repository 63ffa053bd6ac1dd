import type {Milestone} from '../counter/counter';
import {
  applyChanges,
  type CountingChange,
  type CountingRecords,
} from '../counter/countingChanges';
import type {SequenceRun} from '../sync/records';
import type {RoutineStep} from './routines';
import type {RunContext} from './runs';
import {
  deriveSequence,
  isMostlySkipped,
  isRunFinished,
  isStepOpen,
  type Sequence,
  type StepProgress,
} from './sequence';

export interface SequenceState {
  /** The current runs of all routines, with their unsaved changes. */
  records: CountingRecords;
  /** The sequence that was opened last. */
  sequence: Sequence;
  /** When the sequence was opened or its prayer was set. */
  selectedAt: number;
  /** The index of the step that reached its target and stays on screen. */
  completedStepIndex: number | null;
  /** The step of the latest tap, skip or undo; an undo starts from it. */
  changedStepNumber: number | null;
}

/** Everything that the rules need from outside the state. */
export interface SequenceContext extends RunContext {
  generateId(): string;
  createTaps(
    run: SequenceRun,
    step: RoutineStep,
    count: number,
  ): CountingChange;
}

export interface SequenceResult {
  state: SequenceState;
  /** To be stored in one write. */
  changes: CountingChange[];
  /** Absent when the action is ignored or has no cue. */
  cue?: Milestone | 'tap';
}

interface Selection extends Pick<Sequence, 'routine' | 'prayer' | 'run'> {
  stepNumber: number | undefined;
}

/** Applies `changes`, and derives the sequence again with `overrides`. */
export function updateSequence(
  state: SequenceState,
  changes: CountingChange[],
  overrides: Partial<Selection> = {},
): SequenceResult {
  const {routine, prayer, run, stepNumber} = {
    ...state.sequence,
    stepNumber: state.sequence.currentStep?.number,
    ...overrides,
  };
  const records = applyChanges(state.records, changes);
  const updatedRun = records.runs.find(
    candidate =>
      candidate.id === run?.id &&
      (candidate.status !== 'abandoned' || isRunFinished(candidate)),
  );
  const sequence = deriveSequence(
    routine,
    prayer,
    updatedRun,
    records,
    run && !updatedRun ? undefined : stepNumber,
  );
  return {state: {...state, records, sequence}, changes};
}

/**
 * Adds the end of the run to `result` when no step is open. The synced status
 * says whether it counts as done, since skips stay on the device.
 */
export function finishRunIfExhausted(
  result: SequenceResult,
  now: number,
): SequenceResult {
  const {sequence} = result.state;
  if (
    sequence.run?.status !== 'inProgress' ||
    sequence.steps.some(isStepOpen)
  ) {
    return result;
  }
  const status = isMostlySkipped(sequence) ? 'abandoned' : 'completed';
  const run: SequenceRun = {...sequence.run, status, completedAt: now};
  const {state, changes} = updateSequence(result.state, [
    {kind: 'saveRun', run},
  ]);
  return {state, changes: [...result.changes, ...changes]};
}

/** Returns the index of the step on screen; -1 once the summary should show. */
export function selectVisibleStepIndex({
  sequence: {steps, currentStep},
  completedStepIndex,
}: SequenceState): number {
  return completedStepIndex ?? steps.findIndex(step => step === currentStep);
}

export function selectVisibleStep(
  state: SequenceState,
): StepProgress | undefined {
  return state.sequence.steps[selectVisibleStepIndex(state)];
}
