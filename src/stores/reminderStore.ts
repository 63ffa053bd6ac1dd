import {createStore, type StoreApi} from 'zustand';
import type {NotificationPermission} from '../platform/notifier';

export interface ReminderState {
  permission: NotificationPermission;
  /** Set while the system's permission dialog is open. */
  permissionRequest?: Promise<NotificationPermission>;
}

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({permission: 'undetermined'}));
}
