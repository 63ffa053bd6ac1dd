import type {ScheduledNotice} from '../../model/reminder/notice';
import {planNotices} from '../../model/reminder/reminderPlan';
import {listEnabledTimes} from '../../model/reminder/reminderTimes';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../platform/subscription';
import {createSerialTask} from '../../utils/serialTask';
import {createThrottle} from '../../utils/throttle';
import {subscribeToEvent} from '../appEvents';
import type {CoreServices} from '../coreServices';
import {localizeNotices} from './localizeNotices';
import {reconcileNotices} from './reconcileNotices';

const UPDATE_INTERVAL_MS = 1000;

function listExpectedNotices({
  dependencies: {clock, notifier},
  i18n,
  progressStore,
  settingsStore,
}: CoreServices): ScheduledNotice[] {
  const {reminderTimes, dayStartHour, language, device} =
    settingsStore.getState();
  const plan = planNotices({
    now: clock.now(),
    timeZone: clock,
    dayStartHour,
    progress: progressStore.getState().progress,
    dailyTimes: device.remindersOn
      ? listEnabledTimes(reminderTimes, device.disabledReminderTimes)
      : [],
    inactivityOn: device.inactivityOn,
    pendingLimit: notifier.pendingLimit,
  });
  return localizeNotices(plan, i18n.getFixedT(language));
}

/** Rereads the permission and updates the pending notices. */
export async function updateNotices(services: CoreServices): Promise<void> {
  const {dependencies, reminderStore} = services;
  const permission = await dependencies.notifier.permission();
  reminderStore.setState({permission});
  await reconcileNotices(
    permission === 'granted' ? listExpectedNotices(services) : [],
    dependencies,
  );
}

/** Updates the notices now and after each event that can alter their plan. */
export function startReminderUpdates(services: CoreServices): Unsubscribe {
  const {events, dependencies} = services;
  const {appLifecycle, clock, reportError} = dependencies;
  const queueUpdate = createSerialTask(
    () => updateNotices(services),
    reportError,
  );
  const tapThrottle = createThrottle(queueUpdate, UPDATE_INTERVAL_MS, clock);
  queueUpdate();
  return combineSubscriptions([
    subscribeToEvent(events, 'countingChanged', tapThrottle.request),
    subscribeToEvent(events, 'goalStatusChanged', queueUpdate),
    subscribeToEvent(events, 'recordsReloaded', queueUpdate),
    subscribeToEvent(events, 'deviceSettingsChanged', queueUpdate),
    appLifecycle.addListener(queueUpdate),
    tapThrottle.cancel,
  ]);
}
