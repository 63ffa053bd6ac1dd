import {getMilestone} from '../counter/counter';
import {
  findUndoableTally,
  type CountingChange,
} from '../counter/countingChanges';
import type {SequenceRun} from '../sync/records';
import {hasFixedSteps} from './routines';
import {findScheduleDate, listRunTallies} from './runs';
import {
  findOpenStep,
  isRunFinished,
  isStepOpen,
  isStepUsed,
  type Sequence,
  type StepProgress,
} from './sequence';
import {
  finishRunIfExhausted,
  updateSequence,
  type SequenceContext,
  type SequenceResult,
  type SequenceState,
} from './sequenceState';

/** In a shorter step, the cue of tap 33 would be taken for the step's end. */
const MIN_MILESTONE_TARGET = 100;

/** Returns undefined while a completed step is on screen, or no step is left. */
function getActiveStep(state: SequenceState): StepProgress | undefined {
  return state.completedStepIndex === null
    ? state.sequence.currentStep
    : undefined;
}

function createRun(
  {routine, prayer}: Sequence,
  {now, schedule, deviceId, generateId}: SequenceContext,
): SequenceRun {
  const start = {routineId: routine.id, prayer, startedAt: now};
  return {
    ...start,
    id: generateId(),
    status: 'inProgress',
    completedAt: null,
    deviceId,
    scheduleDate: findScheduleDate(start, schedule),
  };
}

/** Applies the changes of `buildChanges` to `step`, starting a run if needed. */
function changeStep(
  state: SequenceState,
  step: StepProgress,
  context: SequenceContext,
  buildChanges: (run: SequenceRun) => CountingChange[],
): SequenceResult {
  const run = state.sequence.run ?? createRun(state.sequence, context);
  const start: CountingChange[] = state.sequence.run
    ? []
    : [{kind: 'saveRun', run}];
  return updateSequence(
    {...state, changedStepNumber: step.number},
    [...start, ...buildChanges(run)],
    {run},
  );
}

/** Moves from the current step to the next open one, or finishes the run. */
function leaveStep(result: SequenceResult, now: number): SequenceResult {
  const {state, changes} = finishRunIfExhausted(result, now);
  const {sequence} = state;
  const currentStep = findOpenStep(sequence, sequence.currentStep?.number);
  return {
    state: {...state, sequence: {...sequence, currentStep}},
    changes,
    cue: currentStep ? 'step' : 'completion',
  };
}

/** Leaves `step`, which stays on screen until the `advanceStep` action. */
function completeStep(
  result: SequenceResult,
  step: StepProgress,
  now: number,
): SequenceResult {
  const {state, changes, cue} = leaveStep(result, now);
  const completedStepIndex = state.sequence.steps.findIndex(
    ({number}) => number === step.number,
  );
  return {state: {...state, completedStepIndex}, changes, cue};
}

function isStepMarked(step: StepProgress): boolean {
  return step.isSkipped || step.creditedCount > 0;
}

function markStep(
  run: SequenceRun,
  step: StepProgress,
  creditedCount: number,
  markedAt: number,
): CountingChange {
  return {
    kind: 'markStep',
    mark: {runId: run.id, stepIndex: step.number, creditedCount, markedAt},
  };
}

function unmarkStep(run: SequenceRun, step: StepProgress): CountingChange {
  return {kind: 'unmarkStep', stepKey: {runId: run.id, stepIndex: step.number}};
}

/** A tap on a complete step, which the user reopened to read, only leaves it. */
export function addTap(
  state: SequenceState,
  context: SequenceContext,
): SequenceResult {
  const step = getActiveStep(state);
  if (!step) {
    return {state, changes: []};
  }
  if (step.count >= step.target) {
    return leaveStep({state, changes: []}, context.now);
  }
  const result = changeStep(state, step, context, run => [
    ...(isStepMarked(step) ? [unmarkStep(run, step)] : []),
    context.createTaps(run, step, 1),
  ]);
  const milestone =
    step.target >= MIN_MILESTONE_TARGET
      ? getMilestone(step.count + 1, step.target)
      : null;
  return step.count + 1 < step.target
    ? {...result, cue: milestone ?? 'tap'}
    : completeStep(result, step, context.now);
}

/** "I said it": adds the taps that the current step still needs. */
export function creditStep(
  state: SequenceState,
  context: SequenceContext,
): SequenceResult {
  const step = getActiveStep(state);
  if (!step || step.count >= step.target) {
    return addTap(state, context);
  }
  const remainingCount = step.target - step.count;
  const result = changeStep(state, step, context, run => [
    context.createTaps(run, step, remainingCount),
    markStep(run, step, remainingCount, context.now),
  ]);
  return completeStep(result, step, context.now);
}

export function skipStep(
  state: SequenceState,
  context: SequenceContext,
): SequenceResult {
  const step = getActiveStep(state);
  if (!step || hasFixedSteps(state.sequence.routine.id)) {
    return {state, changes: []};
  }
  const result = isStepOpen(step)
    ? changeStep(state, step, context, run => [
        markStep(run, step, 0, context.now),
      ])
    : {state, changes: []};
  return leaveStep(result, context.now);
}

/** Returns the nearest used step at or before the one that changed last. */
function findUndoableStep({
  records,
  sequence: {run, steps, currentStep},
  changedStepNumber,
}: SequenceState): StepProgress | undefined {
  if (!records.runs.some(({id}) => id === run?.id)) {
    return undefined;
  }
  const startIndex = steps.findIndex(
    step => step.number === (changedStepNumber ?? currentStep?.number),
  );
  return [...steps.slice(startIndex + 1), ...steps.slice(0, startIndex + 1)]
    .reverse()
    .find(isStepUsed);
}

export function selectCanUndo(state: SequenceState): boolean {
  return findUndoableStep(state) !== undefined;
}

/** Reverses the latest tap, credit or skip, which reopens a finished run. */
export function undoStepChange(state: SequenceState): SequenceResult {
  const {run} = state.sequence;
  const step = findUndoableStep(state);
  if (!run || !step) {
    return {state, changes: []};
  }
  const changes: CountingChange[] = [];
  if (isRunFinished(run)) {
    changes.push({
      kind: 'saveRun',
      run: {...run, status: 'inProgress', completedAt: null},
    });
  }
  const tally = findUndoableTally(
    listRunTallies(state.records, run).filter(
      ({stepIndex}) => stepIndex === step.number,
    ),
    run.deviceId,
  );
  if (isStepMarked(step)) {
    changes.push(unmarkStep(run, step));
  }
  if (tally && !step.isSkipped) {
    const count = Math.min(tally.count, Math.max(1, step.creditedCount));
    changes.push({kind: 'removeTaps', tallyKey: tally, count});
  }
  return updateSequence(
    {...state, completedStepIndex: null, changedStepNumber: step.number},
    changes,
    {stepNumber: step.number},
  );
}
