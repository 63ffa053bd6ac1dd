import {createStore, type StoreApi} from 'zustand';
import type {NotificationPermission} from '../platform/notifier';

export interface ReminderState {
  permission: NotificationPermission;
}

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({permission: 'undetermined'}));
}
