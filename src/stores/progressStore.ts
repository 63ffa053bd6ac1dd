import {createStore, type StoreApi} from 'zustand';
import type {CountingChange} from '../model/counter/countingChanges';
import {
  applyChangesToProgress,
  getChangedDate,
  type Progress,
} from '../model/goal/progress';
import {DEFAULT_DAILY_GOAL} from '../model/settings/settings';
import {loadProgress} from '../services/db/dailyTotalRepository';
import {toLocalDate} from '../utils/dates';
import type {Reloadable, StoreContext} from './storeContext';

export interface ProgressState extends Reloadable {
  /** Includes the taps that are not stored yet. */
  progress: Progress;
  /** Returns false when `changes` alter another date, which needs a reload. */
  applyChanges(changes: readonly CountingChange[]): boolean;
}

export function createProgressStore({
  dependencies: {clock},
  databaseQueue,
}: StoreContext): StoreApi<ProgressState> {
  return createStore<ProgressState>((set, get) => ({
    progress: {
      date: toLocalDate(clock.now(), clock),
      total: 0,
      goal: DEFAULT_DAILY_GOAL,
      previousStreak: 0,
      lastActiveAt: null,
    },

    load: async database => {
      const today = toLocalDate(clock.now(), clock);
      const stored = await loadProgress(database, today);
      const unsavedChanges = databaseQueue.listUnsavedChanges();
      set({progress: applyChangesToProgress(stored, unsavedChanges)});
    },

    applyChanges: changes => {
      const {progress} = get();
      set({progress: applyChangesToProgress(progress, changes)});
      return changes.every(
        change => (getChangedDate(change) ?? progress.date) === progress.date,
      );
    },
  }));
}
