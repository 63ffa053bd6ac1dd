import type {CountingChange, CountingRecords} from '../counter/countingChanges';
import {PRAYER_LEAD_MS} from '../schedule/periods';
import {deriveDailyPractice, suggestPrayer} from './dailyPractice';
import type {PrayerChoice} from './prayers';
import {hasFixedSteps, isAfterPrayerRoutine, type Routine} from './routines';
import {
  abandonExpiredRuns,
  abandonRun,
  findResumableRun,
  findScheduleDate,
  isInCurrentPrayerPeriod,
} from './runs';
import {isRunFinished, isStepUsed} from './sequence';
import {
  finishRunIfExhausted,
  updateSequence,
  type SequenceContext,
  type SequenceResult,
  type SequenceState,
} from './sequenceState';
import {addTap, creditStep, skipStep, undoStepChange} from './stepActions';

export type SequenceAction =
  /** Resumes a matching run. Without `prayer`, suggests one from the schedule. */
  | {
      type: 'open';
      records: CountingRecords;
      routine: Routine;
      prayer?: PrayerChoice;
    }
  | {type: 'replaceRecords'; records: CountingRecords}
  /** Applies a change to the open routine's steps. */
  | {type: 'replaceRoutine'; routine: Routine}
  | {type: 'addTap' | 'creditStep' | 'skipStep' | 'undo' | 'startOver'}
  | {type: 'selectStep'; stepNumber: number}
  | {type: 'setPrayer'; prayer: PrayerChoice}
  /** Ends the pause on a step that reached its target. */
  | {type: 'advanceStep'}
  /** Applies the passing of time. */
  | {type: 'expireRuns'};

function choosePrayer(
  routine: Routine,
  records: CountingRecords,
  context: SequenceContext,
): PrayerChoice {
  return isAfterPrayerRoutine(routine.id)
    ? suggestPrayer(
        deriveDailyPractice(records, context).completedPrayers,
        context,
      )
    : 'none';
}

function resetSelection(state: SequenceState, now: number): SequenceState {
  return {
    ...state,
    selectedAt: now,
    completedStepIndex: null,
    changedStepNumber: null,
  };
}

/** Shows the open routine from its first step, without a run. */
function restartSequence(
  state: SequenceState,
  changes: CountingChange[],
  prayer: PrayerChoice,
  now: number,
): SequenceResult {
  return updateSequence(resetSelection(state, now), changes, {
    prayer,
    run: undefined,
    stepNumber: undefined,
  });
}

function openSequence(
  state: SequenceState,
  {records, routine, prayer}: Extract<SequenceAction, {type: 'open'}>,
  context: SequenceContext,
): SequenceResult {
  const run = findResumableRun(records, context, routine.id, prayer);
  const opened = updateSequence(
    resetSelection({...state, records}, context.now),
    [],
    {
      routine,
      prayer: run?.prayer ?? prayer ?? choosePrayer(routine, records, context),
      run,
      stepNumber: undefined,
    },
  );
  return finishRunIfExhausted(opened, context.now);
}

/** Tells whether an unused sequence was opened in an earlier prayer's period. */
function hasStalePrayer(
  {sequence, selectedAt}: SequenceState,
  context: SequenceContext,
): boolean {
  return (
    isAfterPrayerRoutine(sequence.routine.id) &&
    !sequence.steps.some(isStepUsed) &&
    context.now - selectedAt >= PRAYER_LEAD_MS &&
    !isInCurrentPrayerPeriod(selectedAt, context)
  );
}

function expireRuns(
  state: SequenceState,
  context: SequenceContext,
): SequenceResult {
  const {routine, run} = state.sequence;
  const changes = abandonExpiredRuns(state.records, context);
  const isOpenRunExpired = changes.some(
    change => change.kind === 'saveRun' && change.run.id === run?.id,
  );
  if (isOpenRunExpired || hasStalePrayer(state, context)) {
    const prayer = choosePrayer(routine, state.records, context);
    return restartSequence(state, changes, prayer, context.now);
  }
  return changes.length > 0 ? updateSequence(state, changes) : {state, changes};
}

function setPrayer(
  state: SequenceState,
  prayer: PrayerChoice,
  {now, schedule}: SequenceContext,
): SequenceResult {
  const {run} = state.sequence;
  const changes: CountingChange[] = [];
  if (run && state.records.runs.some(({id}) => id === run.id)) {
    const scheduleDate = findScheduleDate({...run, prayer}, schedule);
    changes.push({kind: 'saveRun', run: {...run, prayer, scheduleDate}});
  }
  return updateSequence(
    {...state, selectedAt: now, completedStepIndex: null},
    changes,
    {prayer},
  );
}

/** The rules of a sequence: returns the next state and the changes to store. */
export function applySequenceAction(
  state: SequenceState,
  action: SequenceAction,
  context: SequenceContext,
): SequenceResult {
  const {routine, prayer, run} = state.sequence;
  const advancedState = {...state, completedStepIndex: null};
  switch (action.type) {
    case 'open':
      return openSequence(state, action, context);
    case 'replaceRecords': {
      const updatedState = {...state, records: action.records};
      // A finished run's summary stays, also after its records have aged out.
      return isRunFinished(run)
        ? {state: updatedState, changes: []}
        : updateSequence(updatedState, []);
    }
    case 'replaceRoutine':
      return finishRunIfExhausted(
        updateSequence(advancedState, [], {routine: action.routine}),
        context.now,
      );
    case 'addTap':
      return addTap(state, context);
    case 'creditStep':
      return creditStep(state, context);
    case 'skipStep':
      return skipStep(state, context);
    case 'undo':
      return undoStepChange(state);
    case 'startOver': {
      const changes = run?.status === 'inProgress' ? [abandonRun(run)] : [];
      return restartSequence(state, changes, prayer, context.now);
    }
    case 'selectStep':
      return hasFixedSteps(routine.id)
        ? {state, changes: []}
        : updateSequence(advancedState, [], {stepNumber: action.stepNumber});
    case 'setPrayer':
      return setPrayer(state, action.prayer, context);
    case 'advanceStep':
      return {state: advancedState, changes: []};
    case 'expireRuns':
      return expireRuns(state, context);
  }
}
