import {randomUUID} from 'node:crypto';
import {createDevice, TODAY} from '../../../test/createDevice';
import {flushPromises} from '../../../test/flushPromises';
import {
  createLongTermGoalRecord,
  createRunRecords,
  createSessionRecords,
  createSyncedDevice,
} from '../../../test/historyRecords';
import {
  listPracticeNotices,
  listPracticeTimes,
} from '../../../test/reminderFlows';
import {startServices} from '../../../test/startServices';
import {createSyncFixture} from '../../../test/sync/support/syncClient';
import {MINUTE_MS} from '../../utils/dates';
import {deleteLongTermGoal} from '../goal/longTermGoalActions';
import {
  archiveCustomRecord,
  saveCustomRoutine,
} from '../library/libraryActions';
import {saveSetting} from '../settings/settingsActions';
import {setReminderSwitches} from './reminderActions';
import {
  addReminder,
  startWithReminder,
  SUBHANALLAH,
} from '../../../test/practiceNoticeSetup';

async function startWithCustomRoutine(name: string) {
  const services = await startServices();
  const id = randomUUID();
  const steps = [{number: 1, dhikrId: 'subhanallah', target: 3}];
  await saveCustomRoutine(services, {id, name, steps, weekdays: []});
  await addReminder(services, {subject: {kind: 'routine', id}});
  return {services, id};
}

describe('the time of a practice notice', () => {
  it('follows the prayer to a new time zone', async () => {
    const {device, readSchedule, setLifecycleState} = await startWithReminder({
      timing: {kind: 'prayer', prayer: 'isha', offsetMinutes: 30},
    });

    device.clock.setTimeZone('Europe/London');
    await setLifecycleState('foreground');

    expect(listPracticeNotices(device)[0].fireAt).toBe(
      readSchedule().getPrayerTime(TODAY, 'isha') + 30 * MINUTE_MS,
    );
  });

  it('can follow yesterday’s Isha, on yesterday’s weekday', async () => {
    const {device} = await startWithReminder(
      {
        timing: {kind: 'prayer', prayer: 'isha', offsetMinutes: 240},
        weekdays: [0],
      },
      createDevice({time: '2027-06-21T00:10:00+03:00'}),
    );

    expect(listPracticeTimes(device)[0]).toMatch(/^06-21 02:/);
  });

  it('is no later than 30 days after the last tap', async () => {
    const {device} = await startWithReminder(
      {},
      await createSyncedDevice(createSessionRecords('2026-12-13', 5)),
    );

    expect(listPracticeTimes(device)).toEqual(['01-10 22:30', '01-11 22:30']);
  });

  it('is scheduled once for two equal reminders', async () => {
    const services = await startWithReminder();

    await addReminder(services);

    expect(listPracticeTimes(services.device).slice(0, 2)).toEqual([
      '01-10 22:30',
      '01-11 22:30',
    ]);
  });
});

describe('the pending limit', () => {
  it('holds the nearest notices of all kinds, and every inactivity notice', async () => {
    const services = await startServices();
    const {notifier} = services.device;
    notifier.pendingLimit = 7;
    await setReminderSwitches(services, {
      remindersOn: true,
      inactivityOn: true,
    });
    await services.tapCounter(1);

    await addReminder(services);

    expect(
      [...notifier.notices]
        .sort((a, b) => a.fireAt - b.fireAt)
        .map(({kind}) => kind),
    ).toEqual([
      'daily',
      'practice',
      'daily',
      'inactivity3',
      'inactivity7',
      'inactivity14',
      'inactivity30',
    ]);
    expect(notifier.peakNoticeCount).toBe(7);
  });
});

describe('a done subject', () => {
  it('silences a time after midnight in the same night', async () => {
    const run = createRunRecords(TODAY, [3], {
      routineId: 'sleep',
      prayer: 'none',
      startedAt: Date.parse(`${TODAY}T22:00:00+03:00`),
    });

    const {device} = await startWithReminder(
      {timing: {kind: 'clock', time: '00:30'}},
      await createSyncedDevice(run, {time: `${TODAY}T22:30:00+03:00`}),
    );

    expect(listPracticeTimes(device)[0]).toBe('01-12 00:30');
  });

  it.each([
    ['asr', '01-11 22:30'],
    ['fajr', '01-10 22:30'],
  ] as const)(
    'of the %s sequence gives Asr’s notice on %s',
    async (prayer, expectedTime) => {
      const {device} = await startWithReminder(
        {subject: {kind: 'afterPrayer', id: 'asr'}},
        await createSyncedDevice(
          createRunRecords(TODAY, [33, 33, 34], {prayer}),
        ),
      );

      expect(listPracticeTimes(device)[0]).toBe(expectedTime);
    },
  );

  it('is a dhikr only from its counter’s target on', async () => {
    const {device, counterStore, tapCounter} = await startWithReminder({
      subject: SUBHANALLAH,
    });
    await counterStore
      .getState()
      .openCounter({dhikrId: SUBHANALLAH.id, label: null});
    counterStore.getState().setTarget(50);

    await tapCounter(49);
    await device.clock.advance(MINUTE_MS);

    expect(listPracticeTimes(device)[0]).toBe('01-10 22:30');
  });

  it('silences a dhikr until the day starts', async () => {
    const services = await startWithReminder(
      {subject: SUBHANALLAH, timing: {kind: 'clock', time: '02:00'}},
      await createSyncedDevice(
        createSessionRecords(TODAY, 100, {dhikrId: SUBHANALLAH.id}),
      ),
    );

    await saveSetting(services, 'dayStartHour', 4);
    await flushPromises();

    expect(listPracticeTimes(services.device)[0]).toBe('01-12 02:00');
  });

  it('silences a goal whose daily amount is counted', async () => {
    const goal = createLongTermGoalRecord(TODAY, {
      total: 20,
      endDate: '2027-01-11',
    });
    const session = createSessionRecords(TODAY, 10, {
      dhikrId: 'astaghfirullah',
    });

    const {device} = await startWithReminder(
      {subject: {kind: 'goal', id: goal.id}},
      await createSyncedDevice([goal, ...session]),
    );

    expect(listPracticeTimes(device)).toEqual(['01-11 22:30']);
  });

  it('is silent when another device did it', async () => {
    const fixture = createSyncFixture();
    const phone = await fixture.addSignedInClient();
    const tablet = await fixture.addSignedInClient();
    await addReminder(phone, {subject: SUBHANALLAH});
    await tablet.counterStore
      .getState()
      .openCounter({dhikrId: SUBHANALLAH.id, label: null});
    await tablet.tap(100);

    await fixture.syncAll([tablet, phone]);

    expect(listPracticeTimes(phone.device)[0]).toBe('01-11 22:30');
  });
});

describe('the user’s own subject', () => {
  it('is the title as it was typed', async () => {
    const name = '<b>{{count}}</b> $t(common.save) 100%';

    const {services} = await startWithCustomRoutine(name);

    expect(listPracticeNotices(services.device)[0].title).toBe(name);
  });

  it('is silent once the routine is deleted', async () => {
    const {services, id} = await startWithCustomRoutine('My wird');

    await archiveCustomRecord(services, 'customRoutine', id);
    await flushPromises();

    expect(listPracticeNotices(services.device)).toEqual([]);
  });

  it('is silent once the goal is deleted', async () => {
    const goal = createLongTermGoalRecord(TODAY);
    const services = await startWithReminder(
      {subject: {kind: 'goal', id: goal.id}},
      await createSyncedDevice([goal]),
    );

    await deleteLongTermGoal(services, goal.id);
    await flushPromises();

    expect(listPracticeNotices(services.device)).toEqual([]);
  });
});
