import {createStore, type StoreApi} from 'zustand';
import type {CountingChange} from '../model/counter/countingChanges';
import {
  applyChangesToProgress,
  getChangedDate,
  type Progress,
} from '../model/goal/progress';
import {DEFAULT_DAILY_GOAL} from '../model/goal/goalHistory';
import {loadProgress} from '../services/db/dailyTotalRepository';
import type {Reloadable, StoreContext} from './storeContext';

export interface ProgressState extends Reloadable {
  /** Includes the taps that are not stored yet. */
  progress: Progress;
  /** Returns false when `changes` alter another date, which needs a reload. */
  applyChanges(changes: readonly CountingChange[]): boolean;
}

export function createProgressStore({
  databaseQueue,
  dependencies: {clock},
  readToday,
}: StoreContext): StoreApi<ProgressState> {
  return createStore<ProgressState>((set, get) => ({
    progress: {
      date: readToday(),
      total: 0,
      goal: DEFAULT_DAILY_GOAL,
      previousStreak: 0,
      lastActiveAt: null,
      laterDays: [],
    },

    recordTypes: ['tally', 'dayGoal'],
    load: async database => {
      const stored = await loadProgress(database, readToday(), clock.now());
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
