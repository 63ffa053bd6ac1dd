import {MAX_PRACTICE_REMINDER_COUNT} from '../src/model/limits';
import {addPracticeReminder} from '../src/services/reminder/practiceReminderActions';
import {
  saveReminderTime,
  setReminderSwitches,
} from '../src/services/reminder/reminderActions';
import type {CoreServices} from '../src/services/coreServices';
import {flushPromises} from './flushPromises';
import {createReminderRecord} from './historyRecords';
import {createSyncFixture} from './sync/support/syncClient';

const TAP_COUNT = 100;
/** With the default time, five that are all ahead of the test clock today. */
const ADDED_TIMES = ['15:00', '17:00', '19:00', '22:00'];
const COUNTER_KEY = {dhikrId: 'subhanallah', label: null};

/** Turns on every kind of reminder, each at its limit. */
export async function enableEveryReminder(services: CoreServices) {
  for (const time of ADDED_TIMES) {
    await saveReminderTime(services, {originalTime: null, time});
  }
  for (let index = 0; index < MAX_PRACTICE_REMINDER_COUNT; index++) {
    const {id, data} = createReminderRecord({
      timing: {kind: 'prayer', prayer: 'asr', offsetMinutes: index + 1},
      ...(index === 0 && {subject: {kind: 'dhikr', id: COUNTER_KEY.dhikrId}}),
    });
    await addPracticeReminder(services, {id, ...data});
  }
  await setReminderSwitches(services, {remindersOn: true, inactivityOn: true});
}

/**
 * Counts the calls from the first of 100 taps to leaving the counter, on a
 * signed-in device with every reminder on.
 */
export async function countCallsWhileTapping(intervalMs: number, goal: number) {
  const {server, addSignedInClient} = createSyncFixture();
  const client = await addSignedInClient();
  const {device} = client;
  await client.setGoal(goal);
  await enableEveryReminder(client);
  await client.counterStore.getState().openCounter(COUNTER_KEY);
  await client.sync();

  const counts = {scheduledNotices: 0, httpRequests: 0, keychainReads: 0};
  const {schedule} = device.notifier;
  device.notifier.schedule = notice => {
    counts.scheduledNotices++;
    return schedule(notice);
  };
  const {getItem} = device.secureStorage;
  device.secureStorage.getItem = key => {
    counts.keychainReads++;
    return getItem(key);
  };
  server.httpClient.interceptors.request.use(request => {
    counts.httpRequests++;
    return request;
  });

  await client.tapCounter(TAP_COUNT, intervalMs);
  client.events.emit('countingScreenClosed');
  await flushPromises();
  client.stop();
  return counts;
}
