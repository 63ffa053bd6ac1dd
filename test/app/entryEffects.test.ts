import type {SyncedRecord} from '../../src/model/sync/records';
import {TODAY} from '../createDevice';
import {launchHistory, saveCount} from '../historyFlows';
import {createSessionRecords} from '../historyRecords';
import type {LaunchedApp} from '../launchApp';
import {pressReminderSwitch} from '../reminderFlows';

async function launchWithReminders(records: SyncedRecord[] = []) {
  const app = await launchHistory(records);
  await pressReminderSwitch(app, 'Daily reminders');
  await app.pressTestId('tab-history');
  return app;
}

async function addEntry(app: LaunchedApp, dayTitle: string, countText: string) {
  await app.press('Add a count');
  await app.press(dayTitle, 'radio');
  await saveCount(app, countText);
}

async function deleteEntry(app: LaunchedApp, date: string, countText: string) {
  await app.pressTestId(`day-row-${date}`);
  await app.press(`Delete Free dhikr, ${countText}`);
  await app.press(`Delete ${countText}`);
}

function findTodayNotice(app: LaunchedApp) {
  return app.device.notifier.findDailyNotice(`${TODAY}-20:00`);
}

function findTodayWidgetEntry(app: LaunchedApp) {
  return app.device.widgetStore.snapshot?.entries.find(
    ({date}) => date === TODAY,
  );
}

describe('today’s reminder', () => {
  it('states the remaining count after a manual entry', async () => {
    const app = await launchWithReminders();

    await addEntry(app, 'Today', '60');

    expect(findTodayNotice(app)?.body).toBe('40 left to reach today’s goal');
  });

  it('is cancelled by a manual entry that reaches the goal', async () => {
    const app = await launchWithReminders();
    expect(findTodayNotice(app)).toBeDefined();

    await addEntry(app, 'Today', '100');

    expect(findTodayNotice(app)).toBeUndefined();
  });

  it('returns when that entry is deleted', async () => {
    const app = await launchWithReminders(createSessionRecords(TODAY, 30));
    await addEntry(app, 'Today', '100');

    await deleteEntry(app, TODAY, '100');

    expect(findTodayNotice(app)?.body).toBe('70 left to reach today’s goal');
  });
});

describe('the widget snapshot', () => {
  it('includes a manual entry for today', async () => {
    const app = await launchHistory();

    await addEntry(app, 'Today', '100');

    expect(findTodayWidgetEntry(app)).toMatchObject({total: 100, streak: 1});
  });

  it('has the streak that an entry for yesterday restored', async () => {
    const app = await launchHistory(createSessionRecords('2027-01-08', 100));

    await addEntry(app, 'Yesterday', '500');

    expect(findTodayWidgetEntry(app)).toMatchObject({total: 0, streak: 2});
  });

  it('excludes a deleted entry', async () => {
    const app = await launchHistory(createSessionRecords(TODAY, 30));
    await addEntry(app, 'Today', '100');

    await deleteEntry(app, TODAY, '100');

    expect(findTodayWidgetEntry(app)).toMatchObject({total: 30, streak: 0});
  });
});
