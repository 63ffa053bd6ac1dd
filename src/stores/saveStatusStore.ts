import {createStore, type StoreApi} from 'zustand';

export interface SaveStatus {
  /** True from a failed write of counting changes until a retry succeeds. */
  hasUnsavedChanges: boolean;
  /** True from a failed one-tap action until the user dismisses the message. */
  hasFailedAction: boolean;
}

export function createSaveStatusStore(): StoreApi<SaveStatus> {
  return createStore<SaveStatus>(() => ({
    hasUnsavedChanges: false,
    hasFailedAction: false,
  }));
}
