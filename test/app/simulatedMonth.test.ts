import {getBuiltInRoutine} from '../../src/model/routine/routines';
import {STEP_ADVANCE_DELAY_MS} from '../../src/model/routine/sequence';
import {exportFile, importFile, openBackup} from '../backupFlows';
import {createDevice} from '../createDevice';
import {flushPromises} from '../flushPromises';
import {launchApp} from '../launchApp';
import {createSyncFixture, startClient} from '../sync/support/syncClient';

// Each test counts from 1 to 30 March 2027 through the real stores, then reads
// History. The expected totals derive from these sums of the step targets.
const FIVE_SEQUENCES = 5 * (33 + 33 + 34);
const MORNING_ROUTINE = 341;
const SLEEP_ROUTINE = 3 * 3 + 10 * 1 + (33 + 33 + 34);

const PRAYER_TIMES = {
  fajr: '06:30',
  dhuhr: '13:30',
  asr: '16:40',
  maghrib: '19:20',
  isha: '20:50',
};

async function setTime(client, day, time, utcOffset = '+03:00') {
  client.device.clock.setTime(
    `2027-03-${String(day).padStart(2, '0')}T${time}:00${utcOffset}`,
  );
  client.device.appLifecycle.setState('foreground');
  await flushPromises();
}

async function completeRoutine({sequenceStore, device}, routineId, prayer?) {
  await sequenceStore
    .getState()
    .openSequence(getBuiltInRoutine(routineId), prayer);
  while (sequenceStore.getState().sequence.currentStep) {
    if (sequenceStore.getState().dispatchAction({type: 'addTap'}) === null) {
      await device.clock.advance(STEP_ADVANCE_DELAY_MS);
    }
  }
  await flushPromises();
}

async function completeDailySequences(client, firstDay, lastDay, utcOffset?) {
  for (let day = firstDay; day <= lastDay; day++) {
    for (const [prayer, time] of Object.entries(PRAYER_TIMES)) {
      await setTime(client, day, time, utcOffset);
      await completeRoutine(client, 'post-prayer', prayer);
    }
  }
}

async function startMonth() {
  const fixture = createSyncFixture();
  const client = await fixture.addClient();
  await client.setGoal(500);
  return {fixture, client};
}

/** Returns the total of each day of the month, as `device` has stored it. */
function listDailyTotals({database}) {
  return Array.from({length: 30}, (_, index) =>
    database.selectValue(
      `SELECT TOTAL(total) FROM daily_totals WHERE date = date('2027-03-01', '+${index} day')`,
    ),
  );
}

function repeatTotal(total, dayCount) {
  return Array(dayCount).fill(total);
}

async function expectHistory(client, expectedInsights) {
  client.stop();
  const app = await launchApp(client.device);
  await app.pressTestId('tab-history');
  for (const insight of expectedInsights) {
    expect(app.getByLabelText(insight)).toBeOnTheScreen();
  }
  expect(client.device.reportedErrors).toEqual([]);
}

it('adds up five sequences a day', async () => {
  const {client} = await startMonth();

  await completeDailySequences(client, 1, 30);

  expect(listDailyTotals(client.device)).toEqual(
    repeatTotal(FIVE_SEQUENCES, 30),
  );
  await expectHistory(client, [
    'Current streak: 30',
    '30-day average: 500',
    'Most used: Allahu akbar',
  ]);
});

it('adds the morning and sleep routines to each day', async () => {
  const {client} = await startMonth();

  for (let day = 1; day <= 30; day++) {
    await setTime(client, day, '06:00');
    await completeRoutine(client, 'morning');
    await completeDailySequences(client, day, day);
    await completeRoutine(client, 'sleep');
  }

  const dailyTotal = FIVE_SEQUENCES + MORNING_ROUTINE + SLEEP_ROUTINE;
  expect(listDailyTotals(client.device)).toEqual(repeatTotal(dailyTotal, 30));
  await expectHistory(client, [`7-day average: ${dailyTotal}`]);
});

it('keeps the best streak through a missed week', async () => {
  const {client} = await startMonth();

  await completeDailySequences(client, 1, 14);
  await completeDailySequences(client, 22, 30);

  await expectHistory(client, [
    'Current streak: 9',
    'Best streak: 14',
    'Goal days this month: 23',
    `30-day average: ${Math.round((23 * FIVE_SEQUENCES) / 30)}`,
  ]);
});

it('evaluates each day against its own goal', async () => {
  const {client} = await startMonth();

  await completeDailySequences(client, 1, 11);
  await client.setGoal(600);
  await completeDailySequences(client, 12, 25);
  await client.setGoal(400);
  await completeDailySequences(client, 26, 30);

  // A change applies to the day on which it is made: the 11th and the 25th.
  await expectHistory(client, [
    'Best streak: 10',
    'Current streak: 6',
    'Goal days this month: 16',
  ]);
});

it('moves no tap across a flight and a clock change', async () => {
  const {client} = await startMonth();

  await completeDailySequences(client, 1, 10);
  client.device.clock.setTimeZone('America/New_York');
  await completeDailySequences(client, 11, 13, '-05:00');
  await completeDailySequences(client, 14, 30, '-04:00');

  expect(listDailyTotals(client.device)).toEqual(
    repeatTotal(FIVE_SEQUENCES, 30),
  );
  await expectHistory(client, ['Current streak: 30']);
});

it('shares the month with a second device that also counts offline', async () => {
  const {fixture, client} = await startMonth();
  await client.signIn();
  await completeDailySequences(client, 1, 20);
  await client.sync();
  const tablet = await fixture.addSignedInClient();

  await tablet.setOnline(false);
  for (let day = 21; day <= 30; day++) {
    await completeDailySequences(client, day, day);
    await tablet.tap(70);
  }
  await tablet.setOnline(true);
  await client.sync();
  await tablet.sync();

  const expectedTotals = [
    ...repeatTotal(FIVE_SEQUENCES, 20),
    ...repeatTotal(FIVE_SEQUENCES + 70, 10),
  ];
  expect(listDailyTotals(client.device)).toEqual(expectedTotals);
  expect(listDailyTotals(tablet.device)).toEqual(expectedTotals);
  await expectHistory(tablet, ['Current streak: 30', '7-day average: 570']);
});

it('shows the whole month in a language chosen mid-month', async () => {
  const {client} = await startMonth();

  await completeDailySequences(client, 1, 15);
  await client.setLanguage('ar');
  await completeDailySequences(client, 16, 30);

  await expectHistory(client, [
    `${client.i18n.t('history.insights.currentStreak')}: ٣٠`,
    `${client.i18n.t('history.insights.average', {count: 30})}: ٥٠٠`,
  ]);
});

it('continues the streak on a new phone after a restore', async () => {
  const {fixture, client} = await startMonth();
  await completeDailySequences(client, 1, 18);
  client.stop();
  const oldApp = await launchApp(client.device);
  await openBackup(oldApp);
  const backupText = await exportFile(oldApp);
  oldApp.unmount();

  const newApp = await launchApp(createDevice({clock: fixture.clock}));
  await openBackup(newApp);
  await importFile(newApp, backupText);
  newApp.unmount();
  const newPhone = await startClient(fixture.server, newApp.device);
  await completeDailySequences(newPhone, 19, 30);

  expect(listDailyTotals(newPhone.device)).toEqual(
    repeatTotal(FIVE_SEQUENCES, 30),
  );
  await expectHistory(newPhone, ['Current streak: 30']);
});
