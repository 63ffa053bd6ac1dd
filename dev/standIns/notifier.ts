import type {ScheduledNotice} from '../../src/model/reminder/notice';
import type {Notifier} from '../../src/platform/notifier';
import type {DeviceStore} from '../deviceStore';

const IOS_PENDING_LIMIT = 64;

export function createNotifier(deviceStore: DeviceStore): Notifier {
  const {getState, setState} = deviceStore;
  const listPendingNotices = (): ScheduledNotice[] =>
    getState().notices.filter(notice => notice.fireAt > Date.now());
  const listNoticesExcept = (id: string): ScheduledNotice[] =>
    listPendingNotices().filter(notice => notice.id !== id);

  return {
    pendingLimit: IOS_PENDING_LIMIT,
    schedule: async notice => {
      if (getState().permission === 'granted') {
        setState({notices: [...listNoticesExcept(notice.id), notice]});
      }
    },
    cancel: async id => setState({notices: listNoticesExcept(id)}),
    cancelAll: async () => setState({notices: []}),
    permission: async () => getState().permission,
    requestPermission: async () => {
      if (getState().permission === 'undetermined') {
        setState({permission: 'granted'});
      }
      return getState().permission;
    },
    listPendingNotices: async () => listPendingNotices(),
    addPressListener: listener =>
      deviceStore.addEventListener('noticePress', listener),
  };
}
