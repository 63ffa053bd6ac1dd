import type {ScheduledNotice} from '../../src/model/notice';
import type {NotificationPermission} from '../../src/platform/notifier';
import {createListeners} from './listeners';

export function createFakeNotifier() {
  const listeners = createListeners<[]>();
  const notifier = {
    pendingLimit: 64,
    notices: [] as ScheduledNotice[],
    currentPermission: 'undetermined' as NotificationPermission,
    /** What the user answers when the system asks. */
    permissionAnswer: 'granted' as NotificationPermission,

    schedule: async (notice: ScheduledNotice) => {
      if (notifier.currentPermission === 'granted') {
        notifier.notices = [
          ...notifier.notices.filter(({id}) => id !== notice.id),
          notice,
        ];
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
      if (notifier.currentPermission === 'undetermined') {
        notifier.currentPermission = notifier.permissionAnswer;
      }
      return notifier.currentPermission;
    },
    listPendingNotices: async () => notifier.notices,
    addPressListener: listeners.add,
    pressNotice: listeners.emit,
  };
  return notifier;
}
