import type {ScheduledNotice} from '../model/reminder/notice';
import type {Unsubscribe} from './subscription';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Receives the `url` of the pressed notice. */
export type PressListener = (url?: string) => void;

export interface Notifier {
  /** How many notices the platform keeps pending: 64 on iOS, 50 on Android. */
  pendingLimit: number;
  /** Replaces a pending notice with the same id. No-op without permission. */
  schedule(notice: ScheduledNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listPendingNotices(): Promise<ScheduledNotice[]>;
  /** Also reports a press that launched the app, once, to the first listener. */
  addPressListener(listener: PressListener): Unsubscribe;
}
