import {saveSetting} from '../../src/services/settings/settingsActions';
import {exportFile, importFile, openBackup} from '../backupFlows';
import {createDevice} from '../createDevice';
import {saveCount} from '../historyFlows';
import {launchApp, type LaunchedApp} from '../launchApp';
import {
  addReminderTime,
  openTimesSheet,
  pressReminderSwitch,
} from '../reminderFlows';
import {createSyncFixture} from '../sync/support/syncClient';
import {countOnGeneralCounter, setDayStart} from '../userFlows';

/** At 01:00 on 11 January, with a day that starts at 04:00. */
async function launchAfterMidnight() {
  const app = await launchApp(createDevice({time: '2027-01-11T01:00+03:00'}));
  await setDayStart(app, '04:00');
  return app;
}

function getDailyTotals(app: LaunchedApp) {
  const rows = app.device.database.selectRows('SELECT * FROM daily_totals');
  return Object.fromEntries(rows.map(({date, total}) => [date, total]));
}

describe('My day starts at', () => {
  it('dates a tap before that hour to the previous day', async () => {
    let app = await launchAfterMidnight();
    await countOnGeneralCounter(app, 3);

    app = await app.relaunch();

    expect(getDailyTotals(app)).toEqual({'2027-01-10': 3});
    expect(app.getByTestId('home-total')).toHaveTextContent('3');
  });

  it('turns Home over at that hour, and keeps the streak', async () => {
    const app = await launchAfterMidnight();
    await countOnGeneralCounter(app, 100);
    await app.returnAt('2027-01-11T03:59+03:00');
    expect(app.getByTestId('home-total')).toHaveTextContent('100');

    await app.advanceTime(60_000);

    expect(app.getByTestId('home-total')).toHaveTextContent('0');
    expect(app.getByText('1-day streak')).toBeOnTheScreen();
  });

  it('moves no stored date when it changes', async () => {
    const app = await launchAfterMidnight();
    await countOnGeneralCounter(app, 3);

    await setDayStart(app, 'Midnight');
    await countOnGeneralCounter(app, 2);

    expect(getDailyTotals(app)).toEqual({'2027-01-10': 3, '2027-01-11': 2});
  });

  it('returns to the previous date when it moves past the current time', async () => {
    const app = await launchApp(createDevice({time: '2027-01-11T10:00+03:00'}));
    await countOnGeneralCounter(app, 3);

    await setDayStart(app, '11:00');
    await countOnGeneralCounter(app, 2);
    expect(app.getByTestId('home-total')).toHaveTextContent('2');
    await app.returnAt('2027-01-11T11:00+03:00');

    expect(app.getByTestId('home-total')).toHaveTextContent('3');
    expect(getDailyTotals(app)).toEqual({'2027-01-10': 2, '2027-01-11': 3});
  });

  it('silences only the reminders before that hour once the goal is met', async () => {
    const app = await launchAfterMidnight();
    await pressReminderSwitch(app, 'Daily reminders');
    await openTimesSheet(app);
    await addReminderTime(app, '02:00');
    await app.press('Close');

    await countOnGeneralCounter(app, 100);

    const notices = await app.device.notifier.listPendingNotices();
    expect(
      notices
        .map(({fireAt}) => fireAt)
        .sort()
        .slice(0, 2),
    ).toEqual(
      ['2027-01-11T20:00+03:00', '2027-01-12T02:00+03:00'].map(Date.parse),
    );
  });

  it('dates a manual entry for today to the counting date', async () => {
    const app = await launchAfterMidnight();
    await countOnGeneralCounter(app, 1);
    await app.pressTestId('tab-history');

    await app.press('Add a count');
    await saveCount(app, '40');

    expect(getDailyTotals(app)).toEqual({'2027-01-10': 41});
  });

  it('dates the taps of another device after a sync', async () => {
    const {addSignedInClient, clock} = createSyncFixture();
    const phone = await addSignedInClient();
    const tablet = await addSignedInClient();
    clock.setTime('2027-01-11T01:00+03:00');

    await saveSetting(phone, 'dayStartHour', 4);
    await phone.sync();
    await tablet.sync();

    expect(tablet.progressStore.getState().progress.date).toBe('2027-01-10');
  });

  it('reaches the widgets', async () => {
    const {device} = await launchAfterMidnight();

    expect(device.widgetStore.snapshot?.dayStartHour).toBe(4);
    expect(device.widgetStore.snapshot?.entries[0].date).toBe('2027-01-10');
  });

  it('is restored from a backup', async () => {
    const firstApp = await launchAfterMidnight();
    await openBackup(firstApp);
    const backup = await exportFile(firstApp);
    firstApp.unmount();
    const app = await launchApp(createDevice({time: '2027-01-11T02:00+03:00'}));

    await openBackup(app);
    await importFile(app, backup);

    expect(app.device.widgetStore.snapshot?.entries[0].date).toBe('2027-01-10');
  });
});
