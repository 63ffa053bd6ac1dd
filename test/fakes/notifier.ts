import type {ScheduledNotice} from '../../src/model/reminder/notice';
import type {
  NotificationPermission,
  PressListener,
} from '../../src/platform/notifier';
import {createListeners} from './listeners';

export function createFakeNotifier() {
  const listeners = createListeners<[url?: string]>();
  let unreportedPress: {url?: string} | undefined;
  const notifier = {
    pendingLimit: 64,
    notices: [] as ScheduledNotice[],
    currentPermission: 'undetermined' as NotificationPermission,
    /** What the user answers when the system asks. */
    permissionAnswer: 'granted' as NotificationPermission,
    permissionRequestCount: 0,
    /** The greatest number of notices that were pending at once. */
    peakNoticeCount: 0,

    schedule: async (notice: ScheduledNotice) => {
      if (notifier.currentPermission === 'granted') {
        notifier.notices = [
          ...notifier.notices.filter(({id}) => id !== notice.id),
          notice,
        ];
        notifier.peakNoticeCount = Math.max(
          notifier.peakNoticeCount,
          notifier.notices.length,
        );
      }
    },
    cancel: async (noticeId: string) => {
      notifier.notices = notifier.notices.filter(({id}) => id !== noticeId);
    },
    cancelAll: async () => {
      notifier.notices = [];
    },
    permission: async () => notifier.currentPermission,
    requestPermission: async () => {
      notifier.permissionRequestCount += 1;
      if (notifier.currentPermission === 'undetermined') {
        notifier.currentPermission = notifier.permissionAnswer;
      }
      return notifier.currentPermission;
    },
    listPendingNotices: async () => notifier.notices,
    addPressListener: (listener: PressListener) => {
      if (unreportedPress) {
        listener(unreportedPress.url);
        unreportedPress = undefined;
      }
      return listeners.add(listener);
    },

    pressNotice: listeners.emit,
    /** A press while the app is not running; the next launch receives it. */
    pressNoticeBeforeLaunch: (url?: string) => {
      unreportedPress = {url};
    },
    /** `dateTime` is the local YYYY-MM-DD-HH:mm. */
    findDailyNotice: (dateTime: string) =>
      notifier.notices.find(({id}) => id === `daily-${dateTime}`),
  };
  return notifier;
}
