import {getMinuteOfDay, type TimeZone} from '../../utils/dates';
import {getMilestone, type Milestone} from '../counter/counter';
import {
  applyChanges,
  type CountingChange,
  type CountingRecords,
} from '../counter/countingChanges';
import type {SequenceRun} from '../sync/records';
import {deriveDailyPractice} from './dailyPractice';
import {suggestPrayer, type PrayerChoice} from './prayers';
import {
  allowsSkipping,
  isAfterPrayerRoutine,
  type Routine,
  type RoutineStep,
} from './routines';
import {
  abandonIdleRuns,
  deriveSequence,
  findResumableRun,
  findUndoChange,
  type Sequence,
} from './sequence';

export interface SequenceState {
  /** The current runs of all routines, with their unsaved changes. */
  records: CountingRecords;
  /** The sequence that was opened last. */
  sequence: Sequence;
  /** The step that reached its target and stays on screen, ignoring taps. */
  completedStepIndex: number | null;
}

export type SequenceAction =
  /** Resumes a matching run. Without `prayer`, suggests one from the clock. */
  | {
      type: 'open';
      records: CountingRecords;
      routine: Routine;
      prayer?: PrayerChoice;
    }
  | {type: 'replaceRecords'; records: CountingRecords}
  | {type: 'addTap' | 'skipStep' | 'undo' | 'advanceStep' | 'expireRuns'}
  | {type: 'setPrayer'; prayer: PrayerChoice};

/** Everything that the rules need from outside the state. */
export interface SequenceContext {
  now: number;
  timeZone: TimeZone;
  deviceId: string;
  generateId(): string;
  createTap(run: SequenceRun, step: RoutineStep): CountingChange;
}

export interface SequenceResult {
  state: SequenceState;
  /** To be stored in one write. */
  changes: CountingChange[];
  /** Absent when the action is ignored or has no cue. */
  cue?: Milestone | 'tap';
}

type Selection = Pick<Sequence, 'routine' | 'prayer' | 'run'>;

/** Applies `changes`, and derives the sequence of `selection` from the result. */
function updateState(
  state: SequenceState,
  changes: CountingChange[],
  {routine, prayer, run}: Selection = state.sequence,
): SequenceResult {
  const records = applyChanges(state.records, changes);
  const currentRun = records.runs.find(
    ({id, status}) => id === run?.id && status !== 'abandoned',
  );
  const sequence = deriveSequence(routine, prayer, currentRun, records);
  return {state: {...state, records, sequence}, changes};
}

/** Also completes the run, in the same write, when no step is left. */
function updateRun(
  state: SequenceState,
  run: SequenceRun,
  changes: CountingChange[],
  now: number,
): SequenceResult {
  const selection = {routine: state.sequence.routine, prayer: run.prayer, run};
  const allChanges: CountingChange[] =
    run === state.sequence.run ? changes : [{kind: 'saveRun', run}, ...changes];
  const result = updateState(state, allChanges, selection);
  if (result.state.sequence.currentStep) {
    return result;
  }
  const completion: CountingChange = {
    kind: 'saveRun',
    run: {...run, status: 'completed', completedAt: now},
  };
  return updateState(state, [...allChanges, completion], selection);
}

function getOrCreateRun(
  {run, routine, prayer}: Sequence,
  {now, deviceId, generateId}: SequenceContext,
): SequenceRun {
  return (
    run ?? {
      id: generateId(),
      routineId: routine.id,
      prayer,
      status: 'inProgress',
      startedAt: now,
      completedAt: null,
      deviceId,
    }
  );
}

function choosePrayer(
  routine: Routine,
  records: CountingRecords,
  {now, timeZone}: SequenceContext,
): PrayerChoice {
  const {completedPrayers} = deriveDailyPractice(records, now, timeZone);
  return isAfterPrayerRoutine(routine.id)
    ? suggestPrayer(getMinuteOfDay(now, timeZone), completedPrayers)
    : 'none';
}

function getStepEndCue({sequence}: SequenceState): Milestone {
  return sequence.currentStep ? 'step' : 'completion';
}

function addTap(
  state: SequenceState,
  context: SequenceContext,
): SequenceResult {
  const {steps, currentStep: step} = state.sequence;
  if (!step || state.completedStepIndex !== null) {
    return {state, changes: []};
  }
  const run = getOrCreateRun(state.sequence, context);
  const tap = context.createTap(run, step);
  const result = updateRun(state, run, [tap], context.now);
  if (step.count + 1 < step.target) {
    return {...result, cue: getMilestone(step.count + 1, step.target) ?? 'tap'};
  }
  return {
    ...result,
    state: {...result.state, completedStepIndex: steps.indexOf(step)},
    cue: getStepEndCue(result.state),
  };
}

function skipStep(
  state: SequenceState,
  context: SequenceContext,
): SequenceResult {
  const {routine, currentStep} = state.sequence;
  const isAdvancing = state.completedStepIndex !== null;
  if (!currentStep || isAdvancing || !allowsSkipping(routine.id)) {
    return {state, changes: []};
  }
  const run = getOrCreateRun(state.sequence, context);
  const step = {runId: run.id, stepIndex: currentStep.number};
  const result = updateRun(state, run, [{kind: 'skipStep', step}], context.now);
  return {...result, cue: getStepEndCue(result.state)};
}

/** Stores the status of idle runs; the open sequence then starts afresh. */
function expireRuns(
  state: SequenceState,
  context: SequenceContext,
): SequenceResult {
  const changes = abandonIdleRuns(state.records, context.deviceId, context.now);
  if (changes.length === 0) {
    return {state, changes};
  }
  const {routine, run} = state.sequence;
  const result = updateState(state, changes);
  if (!run || result.state.sequence.run) {
    return result;
  }
  const prayer = choosePrayer(routine, result.state.records, context);
  return updateState(state, changes, {routine, prayer, run: undefined});
}

/** The rules of a sequence: returns the next state and the changes to store. */
export function applySequenceAction(
  state: SequenceState,
  action: SequenceAction,
  context: SequenceContext,
): SequenceResult {
  const {routine, run} = state.sequence;
  switch (action.type) {
    case 'open': {
      const {records} = action;
      const resumedRun = findResumableRun(
        records,
        context.deviceId,
        context.now,
        candidate =>
          candidate.routineId === action.routine.id &&
          candidate.prayer === (action.prayer ?? candidate.prayer),
      );
      const prayer =
        resumedRun?.prayer ??
        action.prayer ??
        choosePrayer(action.routine, records, context);
      return updateState({...state, records, completedStepIndex: null}, [], {
        routine: action.routine,
        prayer,
        run: resumedRun,
      });
    }
    case 'replaceRecords': {
      const updated = {...state, records: action.records};
      // A completed run's summary stays, also after its records have aged out.
      return run?.status === 'inProgress'
        ? updateState(updated, [])
        : {state: updated, changes: []};
    }
    case 'addTap':
      return addTap(state, context);
    case 'skipStep':
      return skipStep(state, context);
    case 'undo': {
      const change = findUndoChange(state.sequence, state.records);
      return change
        ? updateState({...state, completedStepIndex: null}, [change])
        : {state, changes: []};
    }
    case 'advanceStep':
      return {state: {...state, completedStepIndex: null}, changes: []};
    case 'expireRuns':
      return expireRuns(state, context);
    case 'setPrayer':
      return run
        ? updateRun(state, {...run, prayer: action.prayer}, [], context.now)
        : updateState(state, [], {routine, prayer: action.prayer, run});
  }
}
