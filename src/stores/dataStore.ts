import {createStore, type StoreApi} from 'zustand';
import type {CountingChange} from '../model/counter/countingChanges';

export interface DataState {
  /** Increases after each `reloadData`; taps do not change it. */
  revision: number;
  /** Increases after each stored local change, including taps. */
  writeCount: number;
  /** The changes of the latest counting action, set as they are queued. */
  latestChanges: readonly CountingChange[];
  /** True from a failed write of counting changes until a retry succeeds. */
  hasUnsavedChanges: boolean;
  /** True from a failed one-tap action until the user dismisses the message. */
  hasFailedAction: boolean;
}

export function createDataStore(): StoreApi<DataState> {
  return createStore<DataState>(() => ({
    revision: 0,
    writeCount: 0,
    latestChanges: [],
    hasUnsavedChanges: false,
    hasFailedAction: false,
  }));
}
