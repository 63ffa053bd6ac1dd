import {createStore, type StoreApi} from 'zustand';
import {
  applyChanges,
  EMPTY_RECORDS,
  type CountingRecords,
} from '../model/counter/countingChanges';
import type {PrayerChoice} from '../model/routine/prayers';
import {getBuiltInRoutine, type Routine} from '../model/routine/routines';
import {deriveSequence, STEP_ADVANCE_DELAY_MS} from '../model/routine/sequence';
import {
  applySequenceAction,
  type SequenceAction,
} from '../model/routine/sequenceActions';
import type {
  SequenceContext,
  SequenceState,
} from '../model/routine/sequenceState';
import {LIBRARY_RECORD_TYPES} from '../model/sync/records';
import type {CancelTimer} from '../platform/clock';
import type {Database} from '../platform/database';
import type {HapticCue} from '../platform/haptics';
import {
  loadCurrentRunRecords,
  loadUnfinishedRunRecords,
} from '../services/db/runRepository';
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
  let hasOpenedSequence = false;

  function readContext(): SequenceContext {
    return {
      now: clock.now(),
      schedule: context.readSchedule(),
      deviceId,
      generateId,
      createTaps: (run, {number, dhikrId}, count) =>
        createTap(
          context,
          {kind: 'saveRun', run},
          {stepIndex: number, dhikrId},
          count,
        ),
    };
  }

  async function loadRecords(database: Database): Promise<CountingRecords> {
    // Until a sequence is opened, the store only expires unfinished runs.
    const stored = hasOpenedSequence
      ? await loadCurrentRunRecords(database, deviceId, context.readToday())
      : await loadUnfinishedRunRecords(database, deviceId);
    return applyChanges(stored, databaseQueue.listUnsavedChanges());
  }

  return createStore<SequenceStoreState>((set, get) => {
    function applyAction(
      action: SequenceAction,
      sequenceContext = readContext(),
    ): HapticCue | null {
      const previous = get();
      const result = applySequenceAction(previous, action, sequenceContext);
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

    /** An edit that leaves no step open ends the run only at its next opening. */
    function applyRoutineEdit(): void {
      const {records, sequence} = get();
      const routine = context
        .readLibrary()
        .customRoutines.find(({id}) => id === sequence.routine.id);
      if (
        routine &&
        routine !== sequence.routine &&
        deriveSequence(routine, sequence.prayer, sequence.run, records)
          .currentStep
      ) {
        applyAction({type: 'replaceRoutine', routine});
      }
    }

    return {
      records: EMPTY_RECORDS,
      sequence: deriveSequence(
        getBuiltInRoutine('post-prayer'),
        'none',
        undefined,
        EMPTY_RECORDS,
      ),
      selectedAt: clock.now(),
      completedStepIndex: null,
      changedStepNumber: null,

      recordTypes: ['sequenceRun', 'tally', ...LIBRARY_RECORD_TYPES],
      load: async database => {
        const records = await loadRecords(database);
        applyAction({type: 'replaceRecords', records});
        applyRoutineEdit();
      },

      openSequence: (routine, prayer) =>
        databaseQueue.runTask(async database => {
          hasOpenedSequence = true;
          const records = await loadRecords(database);
          applyAction({type: 'open', records, routine, prayer});
          applyAction({type: 'expireRuns'});
        }),

      dispatchAction: action => {
        const sequenceContext = readContext();
        applyAction({type: 'expireRuns'}, sequenceContext);
        return applyAction(action, sequenceContext);
      },
    };
  });
}
