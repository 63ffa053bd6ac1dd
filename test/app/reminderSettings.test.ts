import {exportFile, importFile, openBackup} from '../backupFlows';
import {createDevice} from '../createDevice';
import {launchApp, type LaunchedApp} from '../launchApp';
import {
  addReminderTime,
  openTimesSheet,
  pressReminderSwitch,
} from '../reminderFlows';
import {countOnGeneralCounter, setDailyGoal} from '../userFlows';

const OFFER_TITLE = 'Would you like a reminder?';
const BANNER_TEXT = /^Notifications are turned off/;

function getDailySwitch(app: LaunchedApp) {
  return app.getByRole('switch', {name: 'Daily reminders'});
}

function listTodayTimes({device}: LaunchedApp) {
  return device.notifier.notices
    .filter(({id}) => id.startsWith('daily-2027-01-10'))
    .map(({id}) => id.slice(-5))
    .sort();
}

describe('notification permission', () => {
  it('is not requested at launch or by counting', async () => {
    const app = await launchApp();

    await countOnGeneralCounter(app, 1);

    expect(app.device.notifier.permissionRequestCount).toBe(0);
  });

  it('is requested when a switch turns on', async () => {
    const app = await launchApp();

    await pressReminderSwitch(app, 'Daily reminders');

    expect(app.device.notifier.permissionRequestCount).toBe(1);
    expect(getDailySwitch(app)).toBeChecked();
  });

  async function launchAfterRefusal() {
    const app = await launchApp();
    app.device.notifier.permissionAnswer = 'denied';
    await pressReminderSwitch(app, 'Daily reminders');
    return app;
  }

  it('shows the banner when refused', async () => {
    const app = await launchAfterRefusal();

    expect(app.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('leaves the switch off when refused', async () => {
    const app = await launchAfterRefusal();

    expect(getDailySwitch(app)).not.toBeChecked();
  });

  it('applies a refused switch once the system settings allow it', async () => {
    const app = await launchApp();
    app.device.notifier.permissionAnswer = 'denied';
    await pressReminderSwitch(app, 'Daily reminders');

    app.device.notifier.currentPermission = 'granted';
    await app.returnAt('2027-01-10T13:01:00+03:00');

    expect(app.queryByText(BANNER_TEXT)).toBeNull();
    expect(getDailySwitch(app)).toBeChecked();
    expect(listTodayTimes(app)).toEqual(['20:00']);
  });

  it('shows a restored switch as off until the new phone is asked', async () => {
    const firstLaunch = await launchApp();
    await pressReminderSwitch(firstLaunch, 'Daily reminders');
    firstLaunch.device.notifier.currentPermission = 'undetermined';

    const app = await firstLaunch.relaunch();
    await app.pressTestId('tab-settings');

    expect(getDailySwitch(app)).not.toBeChecked();
  });
});

describe('the offer on Home', () => {
  async function launchWithOffer() {
    const app = await launchApp();
    await countOnGeneralCounter(app, 1);
    expect(app.getByText(OFFER_TITLE)).toBeOnTheScreen();
    return app;
  }

  it('is absent before the first count', async () => {
    const app = await launchApp();

    expect(app.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('turns on daily and inactivity reminders when accepted', async () => {
    const app = await launchWithOffer();

    await app.press('Turn on reminders');

    const kinds = app.device.notifier.notices.map(({kind}) => kind);
    expect(kinds).toEqual(expect.arrayContaining(['daily', 'inactivity3']));
    expect(app.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('stays dismissed after a relaunch', async () => {
    const firstLaunch = await launchWithOffer();
    // Choosing a goal hides the goal card, which has its own Dismiss button.
    await setDailyGoal(firstLaunch, '100');
    await firstLaunch.pressTestId('tab-home');

    await firstLaunch.press('Dismiss');
    const app = await firstLaunch.relaunch();

    expect(app.queryByText(OFFER_TITLE)).toBeNull();
    expect(app.device.notifier.permissionRequestCount).toBe(0);
  });

  it('is absent while notifications are denied', async () => {
    const device = createDevice();
    device.notifier.currentPermission = 'denied';
    const app = await launchApp(device);

    await countOnGeneralCounter(app, 1);

    expect(app.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('reminder times', () => {
  async function launchWithTimesSheet() {
    const app = await launchApp();
    await pressReminderSwitch(app, 'Daily reminders');
    await openTimesSheet(app);
    return app;
  }

  async function launchWithAddedTime() {
    const app = await launchWithTimesSheet();
    await addReminderTime(app, '15:30');
    await app.press('Close');
    return app;
  }

  it('schedules an added time', async () => {
    const app = await launchWithAddedTime();

    expect(listTodayTimes(app)).toEqual(['15:30', '20:00']);
  });

  it('lists an added time in order', async () => {
    const app = await launchWithAddedTime();

    expect(app.getByText('15:30, 20:00')).toBeOnTheScreen();
  });

  it('moves the notices of a changed time', async () => {
    const app = await launchWithTimesSheet();

    await app.press('Change 20:00');
    await app.typeText('Time', '21:15');
    await app.press('Save');

    expect(listTodayTimes(app)).toEqual(['21:15']);
  });

  it('cancels the notices of a removed time', async () => {
    const app = await launchWithTimesSheet();

    await app.press('Change 20:00');
    await app.press('Remove this time');

    expect(app.device.notifier.notices).toEqual([]);
    expect(app.getByText(/^Add a time to be reminded/)).toBeOnTheScreen();
  });

  it('cancels only the notices of the time whose switch is off', async () => {
    const app = await launchWithTimesSheet();
    await addReminderTime(app, '15:30');

    await app.press('Reminder at 20:00', 'switch');

    expect(listTodayTimes(app)).toEqual(['15:30']);
  });

  it('enables a time that was off, removed and added again', async () => {
    const app = await launchWithTimesSheet();
    await app.press('Reminder at 20:00', 'switch');
    await app.press('Change 20:00');
    await app.press('Remove this time');

    await addReminderTime(app, '20:00');

    expect(listTodayTimes(app)).toEqual(['20:00']);
  });

  it.each(['20:00', '21:15'])(
    'keeps a time off when it is saved as %s',
    async time => {
      const app = await launchWithTimesSheet();
      await app.press('Reminder at 20:00', 'switch');
      await app.press('Change 20:00');

      await app.typeText('Time', time);
      await app.press('Save');

      expect(
        app.getByRole('switch', {name: `Reminder at ${time}`}),
      ).not.toBeChecked();
    },
  );

  it('keeps a time off when a backup restores it', async () => {
    const oldApp = await launchWithTimesSheet();
    await addReminderTime(oldApp, '15:30');
    await oldApp.press('Reminder at 15:30', 'switch');
    await oldApp.press('Close');
    await openBackup(oldApp);
    const backupText = await exportFile(oldApp);
    const app = await launchApp();
    await openBackup(app);

    await importFile(app, backupText);
    await app.press('Back');
    await openTimesSheet(app);

    expect(
      app.getByRole('switch', {name: 'Reminder at 15:30'}),
    ).not.toBeChecked();
  });

  it('refuses a duplicate time and says why', async () => {
    const app = await launchWithTimesSheet();

    await addReminderTime(app, '20:00');

    expect(app.getByText(/^You already have a reminder/)).toBeOnTheScreen();
  });

  it('offers no sixth time', async () => {
    const app = await launchWithTimesSheet();

    for (const time of ['06:00', '09:00', '12:00', '15:00']) {
      await addReminderTime(app, time);
    }

    expect(app.queryByRole('button', {name: 'Add a time'})).toBeNull();
    expect(app.getByText('You can have up to 5 times.')).toBeOnTheScreen();
  });

  it('keeps the picked time when the save fails', async () => {
    const app = await launchWithTimesSheet();
    app.device.database.failingWriteCount = 1;

    await addReminderTime(app, '15:30');

    expect(app.getByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(app.getByLabelText('Time')).toHaveDisplayValue('15:30');
  });

  it('turns the daily switch on from the sheet', async () => {
    const app = await launchApp();
    await openTimesSheet(app);

    await app.press('Turn on reminders');

    expect(listTodayTimes(app)).toEqual(['20:00']);
  });

  it('cancels every daily notice when the daily switch turns off', async () => {
    const app = await launchApp();
    await pressReminderSwitch(app, 'Daily reminders');

    await pressReminderSwitch(app, 'Daily reminders');

    expect(app.device.notifier.notices).toEqual([]);
  });
});
