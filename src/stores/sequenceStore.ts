import {createStore, type StoreApi} from 'zustand';
import {getMilestone} from '../model/counter/counter';
import {
  applyChanges,
  EMPTY_RECORDS,
  type CountingChange,
} from '../model/counter/countingChanges';
import {deriveDailyPractice} from '../model/routine/dailyPractice';
import {suggestPrayer, type PrayerChoice} from '../model/routine/prayers';
import type {SequenceRun} from '../model/sync/records';
import {
  allowsSkipping,
  isAfterPrayerRoutine,
  type RoutineId,
} from '../model/routine/routines';
import {
  abandonIdleRuns,
  deriveSequence,
  findResumableRun,
  findUndoChange,
  STEP_ADVANCE_DELAY_MS,
  type Sequence,
  type StepProgress,
} from '../model/routine/sequence';
import type {CancelTimer} from '../platform/clock';
import type {Database} from '../platform/database';
import type {HapticCue} from '../platform/haptics';
import {loadCurrentRunRecords} from '../services/db/runRepository';
import {getMinuteOfDay} from '../utils/dates';
import {createTap} from './createTap';
import type {Reloadable, StoreContext} from './storeContext';

export interface SequenceState extends Reloadable {
  /** The sequence that was opened last. */
  sequence: Sequence;
  /** The step that reached its target and stays on screen, ignoring taps. */
  heldStepIndex: number | null;
  canUndo: boolean;
  /** Resumes a matching run. Without `prayer`, suggests one from the clock. */
  open(routineId: RoutineId, prayer?: PrayerChoice): Promise<void>;
  /** Returns null when the tap is ignored. */
  tap(): HapticCue | null;
  undo(): void;
  /** Returns null when no step can be skipped. */
  skipStep(): HapticCue | null;
  setPrayer(prayer: PrayerChoice): void;
  /** Stores the status of idle runs; the open sequence then starts afresh. */
  expireIdleRuns(): void;
}

type Selection = Pick<Sequence, 'routineId' | 'prayer' | 'run'>;

export function createSequenceStore(
  context: StoreContext,
): StoreApi<SequenceState> {
  const {dependencies, databaseQueue, deviceId, recordChanges} = context;
  const {clock, generateId} = dependencies;
  let records = EMPTY_RECORDS;
  let cancelAdvance: CancelTimer | undefined;

  return createStore<SequenceState>((set, get) => {
    function showSequence({routineId, prayer, run}: Selection): void {
      const currentRun = records.runs.find(
        ({id, status}) => id === run?.id && status !== 'abandoned',
      );
      const sequence = deriveSequence(routineId, prayer, currentRun, records);
      set({sequence, canUndo: findUndoChange(sequence, records) !== undefined});
    }

    async function loadRecords(database: Database): Promise<void> {
      const today = context.readToday();
      const stored = await loadCurrentRunRecords(database, deviceId, today);
      records = applyChanges(stored, databaseQueue.listUnsavedChanges());
    }

    /** Also completes the run, in the same write, when no step is left. */
    function commitChanges(
      changes: CountingChange[],
      selection: Selection = get().sequence,
    ): void {
      records = applyChanges(records, changes);
      showSequence(selection);
      recordChanges(changes);
      const {run, currentStep} = get().sequence;
      if (run?.status === 'inProgress' && !currentStep) {
        saveRun({...run, status: 'completed', completedAt: clock.now()});
      }
    }

    function saveRun(run: SequenceRun): void {
      const {routineId} = get().sequence;
      commitChanges([{kind: 'saveRun', run}], {
        routineId,
        prayer: run.prayer,
        run,
      });
    }

    function ensureRun(): SequenceRun {
      const {run, routineId, prayer} = get().sequence;
      if (run) {
        return run;
      }
      const newRun: SequenceRun = {
        id: generateId(),
        routineId,
        prayer,
        status: 'inProgress',
        startedAt: clock.now(),
        completedAt: null,
        deviceId,
      };
      saveRun(newRun);
      return newRun;
    }

    function releaseStep(): void {
      cancelAdvance?.();
      set({heldStepIndex: null});
    }

    function getStepEndCue(): HapticCue {
      return get().sequence.currentStep ? 'step' : 'completion';
    }

    function choosePrayer(routineId: RoutineId): PrayerChoice {
      const now = clock.now();
      const {completedPrayers} = deriveDailyPractice(records, now, clock);
      return isAfterPrayerRoutine(routineId)
        ? suggestPrayer(getMinuteOfDay(now, clock), completedPrayers)
        : 'none';
    }

    return {
      sequence: deriveSequence('post-prayer', 'none', undefined, records),
      heldStepIndex: null,
      canUndo: false,

      recordTypes: ['sequenceRun', 'tally'],
      load: async database => {
        if (get().sequence.run?.status !== 'inProgress') {
          // `sequence` keeps a completed run's summary, also past midnight.
          // Stale records would let `expireIdleRuns` rewrite a deleted run.
          records = EMPTY_RECORDS;
          return;
        }
        await loadRecords(database);
        showSequence(get().sequence);
        get().expireIdleRuns();
      },

      open: (routineId, requestedPrayer) =>
        databaseQueue.runTask(async database => {
          await loadRecords(database);
          const run = findResumableRun(
            records,
            deviceId,
            clock.now(),
            candidate =>
              candidate.routineId === routineId &&
              candidate.prayer === (requestedPrayer ?? candidate.prayer),
          );
          const prayer =
            run?.prayer ?? requestedPrayer ?? choosePrayer(routineId);
          releaseStep();
          showSequence({routineId, prayer, run});
          get().expireIdleRuns();
        }),

      tap: () => {
        get().expireIdleRuns();
        const step = get().sequence.currentStep;
        if (!step || get().heldStepIndex !== null) {
          return null;
        }
        const {stepIndex, dhikr, count, target} = step;
        const isLastTapOfStep = count + 1 === target;
        if (isLastTapOfStep) {
          set({heldStepIndex: stepIndex});
          cancelAdvance = clock.startTimer(releaseStep, STEP_ADVANCE_DELAY_MS);
        }
        const parentId = ensureRun().id;
        commitChanges([
          createTap(context, {parentId, stepIndex, dhikrId: dhikr.id}),
        ]);
        return isLastTapOfStep
          ? getStepEndCue()
          : getMilestone(count + 1, target) ?? 'tap';
      },

      undo: () => {
        const change = findUndoChange(get().sequence, records);
        if (change) {
          releaseStep();
          commitChanges([change]);
        }
      },

      skipStep: () => {
        const {currentStep, routineId} = get().sequence;
        const isHeld = get().heldStepIndex !== null;
        if (!currentStep || isHeld || !allowsSkipping(routineId)) {
          return null;
        }
        const step = {runId: ensureRun().id, stepIndex: currentStep.stepIndex};
        commitChanges([{kind: 'skipStep', step}]);
        return getStepEndCue();
      },

      setPrayer: prayer => {
        const {run, routineId} = get().sequence;
        if (run) {
          saveRun({...run, prayer});
        } else {
          showSequence({routineId, prayer, run});
        }
      },

      expireIdleRuns: () => {
        const changes = abandonIdleRuns(records, deviceId, clock.now());
        if (changes.length === 0) {
          return;
        }
        const {routineId, run} = get().sequence;
        commitChanges(changes);
        if (run && !get().sequence.run) {
          get().setPrayer(choosePrayer(routineId));
        }
      },
    };
  });
}

/** Returns the step on screen; undefined once the summary should show. */
export function selectVisibleStep({
  sequence,
  heldStepIndex,
}: SequenceState): StepProgress | undefined {
  return (
    sequence.steps.find(step => step.stepIndex === heldStepIndex) ??
    sequence.currentStep
  );
}
