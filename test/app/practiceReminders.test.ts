import {Modal} from 'react-native';
import {TODAY} from '../createDevice';
import {
  createLongTermGoalRecord,
  createReminderRecord,
  createSyncedDevice,
} from '../historyRecords';
import {actAndFlush, launchApp, type LaunchedApp} from '../launchApp';
import {
  addPracticeReminder,
  listPracticeNotices,
  listPracticeTimes,
} from '../reminderFlows';
import {creditSteps, launchRoutine} from '../routineFlows';
import {completeSequence} from '../userFlows';
import {
  launchReminderList,
  launchWithReminder,
  SLEEP_SWITCH,
} from '../practiceReminderFlows';

const WAKING_STEP_COUNT = 4;

async function pressFirstNotice({device}: LaunchedApp) {
  const [{url}] = listPracticeNotices(device);
  await actAndFlush(() => device.notifier.pressNotice(url));
  await actAndFlush();
}

describe('adding a reminder', () => {
  it('starts with none, and asks for no permission', async () => {
    const app = await launchReminderList();

    expect(app.getByText('Each at its own time')).toBeOnTheScreen();
    expect(app.device.notifier.permissionRequestCount).toBe(0);
  });

  it('turns it on and schedules its clock time', async () => {
    const app = await launchWithReminder('Before sleep');

    expect(app.getByRole('switch', SLEEP_SWITCH)).toBeChecked();
    expect(listPracticeTimes(app.device).slice(0, 2)).toEqual([
      '01-10 22:30',
      '01-11 22:30',
    ]);
  });

  it('says "about" for a time after a prayer', async () => {
    const app = await launchReminderList();
    await app.press('Add a reminder');
    await app.press('Morning adhkar');
    expect(app.getByText(/^Tomorrow at about 0\d:\d[05]$/)).toBeOnTheScreen();

    await app.press('Save');

    expect(app.getByText('About 30 minutes after Fajr')).toBeOnTheScreen();
  });

  it('fires on the chosen weekdays only', async () => {
    const app = await launchWithReminder('Before sleep');
    await app.press(/^Change the reminder/);
    for (const weekday of [
      'Sunday',
      'Tuesday',
      'Wednesday',
      'Friday',
      'Saturday',
    ]) {
      await app.press(weekday, 'checkbox');
    }

    await app.press('Save');

    expect(app.getByText('Mon · Thu · 22:30')).toBeOnTheScreen();
    expect(listPracticeTimes(app.device).slice(0, 3)).toEqual([
      '01-11 22:30',
      '01-14 22:30',
      '01-18 22:30',
    ]);
  });

  it('refuses more minutes than the limit', async () => {
    const app = await launchReminderList();
    await app.press('Add a reminder');
    await app.press('Morning adhkar');
    await app.typeText('Minutes after', '241');

    await app.press('Save');

    expect(
      app.getByText('The number must be from 1 to 240.'),
    ).toBeOnTheScreen();
    expect(listPracticeNotices(app.device)).toEqual([]);
  });

  it('states the limit, and adds no more', async () => {
    const records = Array.from({length: 20}, () => createReminderRecord());
    const app = await launchReminderList(await createSyncedDevice(records));

    expect(app.getByText(/up to 20 reminders/)).toBeOnTheScreen();
    expect(app.getByRole('button', {name: 'Add a reminder'})).toBeDisabled();
  });

  it('works from a routine’s menu', async () => {
    const app = await launchRoutine('sleep');
    await app.press('More options');

    await app.press('Add a reminder');
    await app.press('Save');

    expect(listPracticeTimes(app.device)[0]).toBe('01-10 22:30');
  });

  it('stays in the modal of a routine’s menu', async () => {
    const app = await launchRoutine('sleep');
    await app.press('More options');
    const menuModal = app.UNSAFE_getByType(Modal).instance;

    await app.press('Add a reminder');

    const modals = app.UNSAFE_getAllByType(Modal);
    expect(modals.map(({instance}) => instance === menuModal)).toEqual([true]);
  });

  it('keeps the choice through a denial, until the system allows it', async () => {
    const app = await launchReminderList();
    app.device.notifier.permissionAnswer = 'denied';
    await addPracticeReminder(app, 'Before sleep');
    expect(app.getByRole('switch', SLEEP_SWITCH)).toBeDisabled();

    app.device.notifier.currentPermission = 'granted';
    await app.returnAt(app.device.clock.now());

    expect(listPracticeTimes(app.device)[0]).toBe('01-10 22:30');
  });
});

describe('an added reminder', () => {
  it('is listed in the order of its time of day', async () => {
    const app = await launchWithReminder('Before sleep');

    await addPracticeReminder(app, 'After Maghrib');
    await addPracticeReminder(app, 'On waking');

    const switches = app.getAllByRole('switch', {name: /^Reminder: /});
    expect(switches).toHaveLength(3);
    expect(switches[0]).toHaveAccessibleName(/On waking/);
    expect(switches[1]).toHaveAccessibleName(/After Maghrib/);
    expect(switches[2]).toHaveAccessibleName(/Before sleep/);
  });

  it('stays off when it is changed while off', async () => {
    const app = await launchWithReminder('Before sleep');
    await app.press(SLEEP_SWITCH.name, 'switch');

    await app.press(/^Change the reminder/);
    await app.typeText('Time', '23:00');
    await app.press('Save');

    expect(app.getByText('23:00')).toBeOnTheScreen();
    expect(listPracticeNotices(app.device)).toEqual([]);
  });

  it('is cancelled when it is deleted', async () => {
    const app = await launchWithReminder('Before sleep');

    await app.press(/^Change the reminder/);
    await app.press('Delete this reminder');

    expect(listPracticeNotices(app.device)).toEqual([]);
  });

  it('opens its routine, and is silent once that is done', async () => {
    const app = await launchWithReminder('On waking', '14:00');
    await pressFirstNotice(app);

    await creditSteps(app, WAKING_STEP_COUNT);
    await app.press('Done');

    expect(listPracticeTimes(app.device)[0]).toBe('01-11 14:00');
  });

  it('opens its prayer’s sequence when it launches the app', async () => {
    const firstLaunch = await launchWithReminder('After Isha');
    const [{url}] = listPracticeNotices(firstLaunch.device);
    firstLaunch.device.notifier.pressNoticeBeforeLaunch(url);

    const app = await firstLaunch.relaunch();
    await actAndFlush();

    expect(app.getByRole('heading', {name: 'After Isha'})).toBeOnTheScreen();
  });

  it('still fires when the daily goal is met', async () => {
    const app = await launchWithReminder('Before sleep');
    await app.press('Back');

    await completeSequence(app);

    expect(listPracticeTimes(app.device)[0]).toBe('01-10 22:30');
  });

  it('is silent once its dhikr has reached the counter’s target', async () => {
    const app = await launchApp();
    await app.pressTestId('tab-collection');
    await app.typeText('Search the collection', 'Subhanallah');
    await app.pressTestId('dhikr-row-subhanallah');
    await app.press('Add a reminder');
    await app.typeText('Time', '18:00');
    await app.press('Save');
    await pressFirstNotice(app);

    await app.tap(100);
    await app.press('Back');

    expect(listPracticeTimes(app.device)[0]).toBe('01-11 18:00');
  });

  it('opens its long-term goal, and ends with the goal', async () => {
    const goal = createLongTermGoalRecord(TODAY, {endDate: '2027-01-11'});
    const app = await launchReminderList(await createSyncedDevice([goal]));
    await addPracticeReminder(app, 'Astaghfirullah', '18:00');

    await pressFirstNotice(app);

    expect(app.getByTestId('goal-count')).toBeOnTheScreen();
    expect(app.getByRole('switch', {name: /^Reminder/})).toBeChecked();
    expect(listPracticeTimes(app.device)).toEqual([
      '01-10 18:00',
      '01-11 18:00',
    ]);
  });

  it('is not listed when its subject does not exist', async () => {
    const subject = {kind: 'goal', id: 'deleted-goal'} as const;
    const device = await createSyncedDevice([createReminderRecord({subject})]);

    const app = await launchReminderList(device);

    expect(app.getByText('Each at its own time')).toBeOnTheScreen();
  });
});
