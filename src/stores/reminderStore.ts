import {createStore, type StoreApi} from 'zustand';
import type {ScheduledNotice} from '../model/reminder/notice';
import {isGoalMet} from '../model/goal/progress';
import {planNotices} from '../model/reminder/reminderPlan';
import {
  applyTimeEdit,
  listEnabledTimes,
  type ReminderTimeEdit,
} from '../model/reminder/reminderTimes';
import type {DeviceSettings} from '../model/settings/settings';
import type {NotificationPermission} from '../platform/notifier';
import type {Unsubscribe} from '../platform/subscription';
import {localizeNotices} from '../services/reminder/localizeNotices';
import {reconcileNotices} from '../services/reminder/reconcileNotices';
import {createSerialTask} from '../utils/serialTask';
import {createThrottle} from '../utils/throttle';
import type {CoreStores} from '../services/coreServices';

const RECONCILE_INTERVAL_MS = 1000;

type ReminderSwitches = Partial<
  Pick<DeviceSettings, 'remindersOn' | 'inactivityOn'>
>;

export interface ReminderState {
  permission: NotificationPermission;
  /** Also asks for permission when a switch turns on, and ends Home's offer. */
  setSwitches(switches: ReminderSwitches): Promise<void>;
  setTimeEnabled(time: string, isEnabled: boolean): Promise<void>;
  /** `edit` must have passed `findTimeEditError`. The saved time is enabled. */
  saveTime(edit: ReminderTimeEdit): Promise<void>;
  removeTime(time: string): Promise<void>;
  /** Rereads the permission and updates the pending notices. Never rejects. */
  reconcile(): Promise<void>;
  start(): Unsubscribe;
}

function listExpectedNotices({
  dependencies: {clock, notifier},
  i18n,
  progressStore,
  settingsStore,
}: CoreStores): ScheduledNotice[] {
  const {reminderTimes, language, device} = settingsStore.getState();
  const plan = planNotices({
    now: clock.now(),
    timeZone: clock,
    progress: progressStore.getState().progress,
    dailyTimes: device.remindersOn
      ? listEnabledTimes(reminderTimes, device.disabledReminderTimes)
      : [],
    inactivityOn: device.inactivityOn,
    pendingLimit: notifier.pendingLimit,
  });
  return localizeNotices(plan, i18n.getFixedT(language));
}

/** Calls `reconcile` now and after each change that can alter the plan. */
function watchPlanInputs(
  {dependencies, dataStore, progressStore, settingsStore}: CoreStores,
  reconcile: () => void,
): Unsubscribe {
  const {appLifecycle, clock} = dependencies;
  const tapThrottle = createThrottle(reconcile, RECONCILE_INTERVAL_MS, clock);
  const stopFunctions = [
    dataStore.subscribe(({revision, latestChanges}, previous) => {
      if (revision !== previous.revision) {
        reconcile();
      } else if (latestChanges !== previous.latestChanges) {
        tapThrottle.request();
      }
    }),
    progressStore.subscribe(({progress}, previous) => {
      if (isGoalMet(progress) !== isGoalMet(previous.progress)) {
        reconcile();
      }
    }),
    settingsStore.subscribe(({device}, previous) => {
      if (device !== previous.device) {
        reconcile();
      }
    }),
    appLifecycle.addListener(reconcile),
    tapThrottle.cancel,
  ];
  reconcile();
  return () => stopFunctions.forEach(stop => stop());
}

export function createReminderStore(
  stores: CoreStores,
): StoreApi<ReminderState> {
  const {dependencies, settingsStore} = stores;
  const {notifier, reportError} = dependencies;
  const {saveSetting, updateDeviceSettings} = settingsStore.getState();
  const getTimes = (): string[] => settingsStore.getState().reminderTimes;

  return createStore<ReminderState>((set, get) => ({
    permission: 'undetermined',

    setSwitches: async switches => {
      const isTurningOn = switches.remindersOn || switches.inactivityOn;
      if (isTurningOn && get().permission === 'undetermined') {
        set({permission: await notifier.requestPermission()});
      }
      // Stored after a denial too, so that it applies once the system allows it.
      await updateDeviceSettings({...switches, isReminderOfferDismissed: true});
    },

    setTimeEnabled: (time, isEnabled) => {
      const {disabledReminderTimes} = settingsStore.getState().device;
      const otherTimes = disabledReminderTimes.filter(
        other => other !== time && getTimes().includes(other),
      );
      return updateDeviceSettings({
        disabledReminderTimes: isEnabled ? otherTimes : [...otherTimes, time],
      });
    },

    saveTime: async edit => {
      await get().setTimeEnabled(edit.time, true);
      await saveSetting('reminderTimes', applyTimeEdit(getTimes(), edit));
    },

    removeTime: time =>
      saveSetting(
        'reminderTimes',
        getTimes().filter(other => other !== time),
      ),

    reconcile: createSerialTask(async () => {
      const permission = await notifier.permission();
      set({permission});
      await reconcileNotices(
        permission === 'granted' ? listExpectedNotices(stores) : [],
        dependencies,
      );
    }, reportError),

    start: () => watchPlanInputs(stores, get().reconcile),
  }));
}
