import {
  chooseFile,
  exportFile,
  importFile,
  openBackup,
  runOperation,
} from '../backupFlows';
import {createDevice, type Device} from '../createDevice';
import type {LaunchedApp} from '../launchApp';
import {openPracticeReminders, pressReminderSwitch} from '../reminderFlows';
import {openSyncScreen, setOnline, signIn} from '../sync/support/syncFlows';
import {setDayStart} from '../userFlows';
import {
  addRoutineReminder,
  createActions,
  createLongTermGoal,
  createRoutine,
} from './actions';
import {createDevices} from './devices';
import {createLedger, listDates, shiftDate} from './ledger';
import {buildExpectedViews, readViews, type Views} from './views';

const ISTANBUL = '+03:00';
const NEW_YORK = '-05:00';

export interface Reading {
  actual: Views;
  expected: Views;
}

/** The reminder's switch is off on a device that received it. */
async function enableReminders(app: LaunchedApp) {
  await pressReminderSwitch(app, 'Daily reminders');
  await openPracticeReminders(app);
  await app.press(/^Reminder: My wird/, 'switch');
  await app.press('Back');
}

/** Uses two devices from 10 January to 9 February 2027; the day starts at 04:00. */
export async function runMonth(databasePath: string) {
  const {fixture, phone, tablet, openDevice, closeApp} =
    createDevices(databasePath);
  const ledger = createLedger();
  const readings: Record<string, Reading> = {};

  /** The actions count toward `date`, by default the local date of `time`. */
  async function startVisit(
    device: Device,
    time: string,
    date = time.slice(0, 10),
  ) {
    return createActions(await openDevice(device, time), ledger, date);
  }

  async function addReading(
    name: string,
    device: Device,
    time: string,
    {
      today = time.slice(0, 10),
      routineReminderDate = shiftDate(today, 1),
      detailDates = [today],
    } = {},
  ) {
    const localTime = time.slice(5, 16).replace('T', ' ');
    const checkpoint = {today, localTime, detailDates, routineReminderDate};
    readings[name] = {
      actual: await readViews(await openDevice(device, time), checkpoint),
      expected: buildExpectedViews(ledger, checkpoint),
    };
  }

  /** The phone's usual morning, with a count that differs by day. */
  async function practiseOnPhone(
    firstDate: string,
    lastDate: string,
    utcOffset = ISTANBUL,
  ) {
    for (const date of listDates(firstDate, lastDate)) {
      const visit = await startVisit(phone, `${date}T09:00${utcOffset}`);
      await visit.completeRoutine();
      await visit.countTowardGoal(60 + Number(date.slice(8)));
    }
  }

  async function setUpDevices() {
    let visit = await startVisit(phone, `2027-01-10T13:00${ISTANBUL}`);
    await openSyncScreen(visit.app);
    await signIn(visit.app, fixture);
    await visit.app.press('Back');
    await setDayStart(visit.app, '04:00');
    await createRoutine(visit.app);
    await createLongTermGoal(visit.app);
    await pressReminderSwitch(visit.app, 'Daily reminders');
    await addRoutineReminder(visit.app);
    await visit.countTowardGoal(45, {undoCount: 2});

    visit = await startVisit(tablet, `2027-01-10T15:00${ISTANBUL}`);
    await visit.countFreeDhikr(20);
    await openSyncScreen(visit.app);
    await signIn(visit.app, fixture);
    await visit.app.press('Back');
    await enableReminders(visit.app);
    await visit.completeRoutine();
  }

  async function countAfterMidnight() {
    await practiseOnPhone('2027-01-11', '2027-01-13');
    const today = '2027-01-13';
    let visit = await startVisit(tablet, `2027-01-14T01:30${ISTANBUL}`, today);
    await visit.countFreeDhikr(17);
    await visit.completeAfterPrayer();
    const options = {today, detailDates: listDates('2027-01-05', today)};
    await addReading(
      'phone after midnight',
      phone,
      `2027-01-14T03:50${ISTANBUL}`,
      options,
    );
    await addReading(
      'tablet after midnight',
      tablet,
      `2027-01-14T03:55${ISTANBUL}`,
      {today},
    );
    visit = await startVisit(phone, `2027-01-14T04:05${ISTANBUL}`);
    await visit.undoEarlierTap(today);
    await visit.countFreeDhikr(9);
  }

  async function editWhileOffline() {
    await practiseOnPhone('2027-01-14', '2027-01-16');
    let visit = await startVisit(tablet, `2027-01-16T21:00${ISTANBUL}`);
    await setOnline(visit.app, false);
    await visit.deleteAstaghfirullah('2027-01-15', 75);
    visit = await startVisit(tablet, `2027-01-17T21:00${ISTANBUL}`);
    await visit.countTowardGoal(30, {undoCount: 1});

    visit = await startVisit(phone, `2027-01-18T08:00${ISTANBUL}`);
    await visit.setDailyGoal(90);
    await visit.addManualEntry('2027-01-17', 25);
    await practiseOnPhone('2027-01-18', '2027-01-19');

    visit = await startVisit(tablet, `2027-01-19T21:00${ISTANBUL}`);
    await visit.countTowardGoal(12);
    visit = await startVisit(tablet, `2027-01-20T06:00${ISTANBUL}`);
    await visit.countFreeDhikr(55);
    await setOnline(visit.app, true);
    const routineReminderDate = '2027-01-20';
    const detailDates = listDates('2027-01-13', '2027-01-20');
    await addReading(
      'tablet after being offline',
      tablet,
      `2027-01-20T06:30${ISTANBUL}`,
      {routineReminderDate, detailDates},
    );
    await addReading(
      'phone after the tablet was offline',
      phone,
      `2027-01-20T08:00${ISTANBUL}`,
      {routineReminderDate},
    );
  }

  /** The phone takes New York's time after take-off, so its date goes back. */
  async function flyToNewYork() {
    await practiseOnPhone('2027-01-20', '2027-01-22');
    let visit = await startVisit(phone, `2027-01-23T05:00${ISTANBUL}`);
    await visit.countTowardGoal(40);
    await setOnline(visit.app, false);
    phone.clock.setTimeZone('America/New_York');
    visit = await startVisit(phone, `2027-01-22T23:00${NEW_YORK}`);
    await visit.countTowardGoal(33, {undoCount: 3});
    await addReading('phone in flight', phone, `2027-01-22T23:30${NEW_YORK}`);

    visit = await startVisit(phone, `2027-01-23T09:00${NEW_YORK}`);
    await setOnline(visit.app, true);
    await practiseOnPhone('2027-01-23', '2027-01-26', NEW_YORK);
    visit = await startVisit(tablet, `2027-01-27T05:00${ISTANBUL}`);
    await visit.countFreeDhikr(21);
    await addReading('phone in New York', phone, `2027-01-26T21:10${NEW_YORK}`);
    await addReading(
      'tablet one date ahead',
      tablet,
      `2027-01-27T05:20${ISTANBUL}`,
      {routineReminderDate: '2027-01-27'},
    );
  }

  /** Nothing is counted on the 29th until a manual entry fills it. */
  async function flyToIstanbul() {
    await practiseOnPhone('2027-01-27', '2027-01-28', NEW_YORK);
    let visit = await startVisit(
      phone,
      `2027-01-29T01:00${NEW_YORK}`,
      '2027-01-28',
    );
    await setOnline(visit.app, false);
    await visit.countFreeDhikr(14);
    phone.clock.setTimeZone('Europe/Istanbul');
    await practiseOnPhone('2027-01-30', '2027-02-01');
    visit = await startVisit(phone, `2027-02-01T20:00${ISTANBUL}`);
    await setOnline(visit.app, true);
    const detailDates = listDates('2027-01-21', '2027-02-01');
    await addReading(
      'tablet after the return',
      tablet,
      `2027-02-01T21:00${ISTANBUL}`,
      {detailDates},
    );
    await addReading(
      'phone after the return',
      phone,
      `2027-02-01T21:10${ISTANBUL}`,
    );
    visit = await startVisit(phone, `2027-02-01T21:20${ISTANBUL}`);
    await visit.addManualEntry('2027-01-29', 100);
  }

  async function exportFromPhone(time: string) {
    const {app} = await startVisit(phone, time);
    await openBackup(app);
    return exportFile(app);
  }

  /** The tablet restores, from the phone's file, an entry that the phone deleted. */
  async function restoreDeletedEntry() {
    await practiseOnPhone('2027-02-02', '2027-02-04');
    const backupText = await exportFromPhone(`2027-02-04T20:00${ISTANBUL}`);
    const visit = await startVisit(phone, `2027-02-04T21:00${ISTANBUL}`);
    await visit.deleteAstaghfirullah('2027-02-03', 63);
    await visit.setDailyGoal(80);
    await practiseOnPhone('2027-02-05', '2027-02-06');

    const {app} = await startVisit(tablet, `2027-02-06T20:00${ISTANBUL}`);
    await openBackup(app);
    await chooseFile(app, backupText);
    await runOperation(app, 'Restore');
    ledger.addCount('2027-02-03', 'Astaghfirullah', 63);
  }

  async function finishMonth() {
    await practiseOnPhone('2027-02-07', '2027-02-09');
    const detailDates = [
      '2027-01-29',
      ...listDates('2027-02-02', '2027-02-09'),
    ];
    await addReading('phone at the end', phone, `2027-02-09T20:00${ISTANBUL}`, {
      detailDates,
    });
    await addReading(
      'tablet at the end',
      tablet,
      `2027-02-09T20:10${ISTANBUL}`,
    );

    const backupText = await exportFromPhone(`2027-02-09T20:20${ISTANBUL}`);
    const newPhone = createDevice();
    const {app} = await startVisit(newPhone, `2027-02-09T20:30${ISTANBUL}`);
    await openBackup(app);
    await importFile(app, backupText);
    await app.press('Back');
    await enableReminders(app);
    await addReading(
      'new phone after an import',
      newPhone,
      `2027-02-09T20:40${ISTANBUL}`,
    );
  }

  await setUpDevices();
  await countAfterMidnight();
  await editWhileOffline();
  await flyToNewYork();
  await flyToIstanbul();
  await restoreDeletedEntry();
  await finishMonth();
  await closeApp();
  phone.database.connection.close();
  return {
    readings,
    reportedErrors: [...phone.reportedErrors, ...tablet.reportedErrors],
  };
}
