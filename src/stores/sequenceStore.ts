import {createStore, type StoreApi} from 'zustand';
import {
  applyChanges,
  EMPTY_RECORDS,
  type CountingRecords,
} from '../model/counter/countingChanges';
import type {PrayerChoice} from '../model/routine/prayers';
import {getBuiltInRoutine, type Routine} from '../model/routine/routines';
import {
  deriveSequence,
  findUndoChange,
  STEP_ADVANCE_DELAY_MS,
  type StepProgress,
} from '../model/routine/sequence';
import {
  applySequenceAction,
  type SequenceAction,
  type SequenceContext,
  type SequenceState,
} from '../model/routine/sequenceActions';
import type {CancelTimer} from '../platform/clock';
import type {Database} from '../platform/database';
import type {HapticCue} from '../platform/haptics';
import {loadCurrentRunRecords} from '../services/db/runRepository';
import {createTap} from './createTap';
import type {Reloadable, StoreContext} from './storeContext';

export interface SequenceStoreState extends SequenceState, Reloadable {
  openSequence(routine: Routine, prayer?: PrayerChoice): Promise<void>;
  /** Returns the action's cue; null when it is ignored or has none. */
  dispatchAction(action: SequenceAction): HapticCue | null;
}

export function createSequenceStore(
  context: StoreContext,
): StoreApi<SequenceStoreState> {
  const {dependencies, databaseQueue, deviceId, recordChanges} = context;
  const {clock, generateId} = dependencies;
  let cancelAdvance: CancelTimer | undefined;

  function readContext(): SequenceContext {
    return {
      now: clock.now(),
      timeZone: clock,
      deviceId,
      generateId,
      createTap: (run, {number, dhikrId}) =>
        createTap(
          context,
          {kind: 'saveRun', run},
          {stepIndex: number, dhikrId},
        ),
    };
  }

  async function loadRecords(database: Database): Promise<CountingRecords> {
    const today = context.readToday();
    const stored = await loadCurrentRunRecords(database, deviceId, today);
    return applyChanges(stored, databaseQueue.listUnsavedChanges());
  }

  return createStore<SequenceStoreState>((set, get) => {
    function applyAction(action: SequenceAction): HapticCue | null {
      const previous = get();
      const result = applySequenceAction(previous, action, readContext());
      set(result.state);
      if (result.state.completedStepIndex !== previous.completedStepIndex) {
        cancelAdvance?.();
        if (result.state.completedStepIndex !== null) {
          cancelAdvance = clock.startTimer(
            () => applyAction({type: 'advanceStep'}),
            STEP_ADVANCE_DELAY_MS,
          );
        }
      }
      if (result.changes.length > 0) {
        recordChanges(result.changes);
      }
      return result.cue ?? null;
    }

    return {
      records: EMPTY_RECORDS,
      sequence: deriveSequence(
        getBuiltInRoutine('post-prayer'),
        'none',
        undefined,
        EMPTY_RECORDS,
      ),
      completedStepIndex: null,

      recordTypes: ['sequenceRun', 'tally'],
      load: async database => {
        const records = await loadRecords(database);
        applyAction({type: 'replaceRecords', records});
      },

      openSequence: (routine, prayer) =>
        databaseQueue.runTask(async database => {
          const records = await loadRecords(database);
          applyAction({type: 'open', records, routine, prayer});
          applyAction({type: 'expireRuns'});
        }),

      dispatchAction: action => {
        applyAction({type: 'expireRuns'});
        return applyAction(action);
      },
    };
  });
}

export function selectCanUndo({sequence, records}: SequenceState): boolean {
  return findUndoChange(sequence, records) !== undefined;
}

/** Returns the step on screen; undefined once the summary should show. */
export function selectVisibleStep({
  sequence,
  completedStepIndex,
}: SequenceState): StepProgress | undefined {
  return completedStepIndex === null
    ? sequence.currentStep
    : sequence.steps[completedStepIndex];
}
