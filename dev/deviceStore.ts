import {createStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {LiveActivityContent} from '../src/model/widget/liveActivityContent';
import type {ScheduledNotice} from '../src/model/reminder/notice';
import type {WidgetSnapshot} from '../src/model/widget/widgetSnapshot';
import type {NotificationPermission} from '../src/platform/notifier';
import type {Unsubscribe} from '../src/platform/subscription';
import {addDomListener} from './addDomListener';
import type {WebStorage} from './memoryStorage';

/** The operating system's state for the app; it persists across launches. */
interface DeviceState {
  hardwareId: string;
  permission: NotificationPermission;
  notices: ScheduledNotice[];
  widgetSnapshot: WidgetSnapshot | null;
  liveActivity: {content: LiveActivityContent; hasEnded: boolean} | null;
}

/** A system event that the panel simulates. */
type DeviceEvent = 'noticePress' | 'systemSettingsReturn';

export interface DeviceStore extends StoreApi<DeviceState> {
  /** `url` is that of the pressed notice. */
  emitEvent(event: DeviceEvent, url?: string): void;
  addEventListener(
    event: DeviceEvent,
    listener: (url?: string) => void,
  ): Unsubscribe;
}

export function createDeviceStore(storage: WebStorage): DeviceStore {
  const events = new EventTarget();
  const store = createStore<DeviceState>()(
    persist(
      (): DeviceState => ({
        hardwareId: crypto.randomUUID(),
        permission: 'undetermined',
        notices: [],
        widgetSnapshot: null,
        liveActivity: null,
      }),
      {name: 'device', storage: createJSONStorage(() => storage)},
    ),
  );
  // `persist` writes only on an update, and `hardwareId` must survive a reload.
  store.setState({});
  return {
    ...store,
    emitEvent: (event, url) =>
      events.dispatchEvent(new CustomEvent(event, {detail: url})),
    addEventListener: (event, listener) =>
      addDomListener(events, event, domEvent =>
        listener((domEvent as CustomEvent<string | null>).detail ?? undefined),
      ),
  };
}
