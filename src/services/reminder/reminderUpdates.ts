import {getSubjectTitle} from '../../i18n/reminderTexts';
import {createTitles} from '../../i18n/titles';
import type {ScheduledNotice} from '../../model/reminder/notice';
import {
  planNotices,
  type PracticeInput,
} from '../../model/reminder/reminderPlan';
import {listEnabledTimes} from '../../model/reminder/reminderTimes';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../platform/subscription';
import {createDebounce} from '../../utils/debounce';
import {createSerialTask} from '../../utils/serialTask';
import {subscribeToEvent} from '../appEvents';
import type {CoreServices} from '../coreServices';
import {loadReminderData} from '../db/reminderRepository';
import {localizeNotices} from './localizeNotices';
import {reconcileNotices} from './reconcileNotices';

/** Taps with shorter intervals share one update after the last of them. */
export const TAP_DEBOUNCE_MS = 5000;

/** Reads the database only when a practice reminder is on. */
async function loadPracticeInput(
  services: CoreServices,
): Promise<PracticeInput | undefined> {
  const {databaseQueue, deviceId, settingsStore} = services;
  if (settingsStore.getState().device.enabledReminderIds.length === 0) {
    return undefined;
  }
  const {reminders, ...records} = await databaseQueue.runTask(database =>
    loadReminderData(database, deviceId, services.readToday()),
  );
  const {dayStartHour, device} = settingsStore.getState();
  return {
    ...records,
    rules: reminders.filter(({id}) => device.enabledReminderIds.includes(id)),
    library: services.readLibrary(),
    schedule: services.readSchedule(),
    dayStartHour,
  };
}

async function loadExpectedNotices(
  services: CoreServices,
): Promise<ScheduledNotice[]> {
  const {dependencies, i18n, progressStore, settingsStore} = services;
  const {clock, notifier} = dependencies;
  const practice = await loadPracticeInput(services);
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
    practice,
    pendingLimit: notifier.pendingLimit,
  });
  const t = i18n.getFixedT(language);
  const titles = createTitles(services.readLibrary(), t, language);
  return localizeNotices(plan, t, subject =>
    getSubjectTitle(subject, titles, practice ?? {goalProgresses: []}),
  );
}

/** Rereads the permission and updates the pending notices. */
export async function updateNotices(services: CoreServices): Promise<void> {
  const {dependencies, reminderStore} = services;
  const permission = await dependencies.notifier.permission();
  reminderStore.setState({permission});
  await reconcileNotices(
    permission === 'granted' ? await loadExpectedNotices(services) : [],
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
  const tapDebounce = createDebounce(queueUpdate, TAP_DEBOUNCE_MS, clock);
  queueUpdate();
  return combineSubscriptions([
    subscribeToEvent(events, 'countingChanged', tapDebounce.request),
    subscribeToEvent(events, 'countingScreenClosed', tapDebounce.flush),
    subscribeToEvent(events, 'goalStatusChanged', queueUpdate),
    subscribeToEvent(events, 'recordsReloaded', queueUpdate),
    subscribeToEvent(events, 'deviceSettingsChanged', queueUpdate),
    appLifecycle.addListener(queueUpdate),
    tapDebounce.cancel,
  ]);
}
