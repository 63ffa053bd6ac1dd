import {TODAY} from '../../../test/createDevice';
import {flushPromises} from '../../../test/flushPromises';
import {
  createGoalRecord,
  createSessionRecords,
  createSyncedDevice,
} from '../../../test/historyRecords';
import {listPracticeTimes} from '../../../test/reminderFlows';
import {setReminderSwitches} from './reminderActions';
import {
  startWithReminder,
  SUBHANALLAH,
} from '../../../test/practiceNoticeSetup';

describe('after crossing the date line eastward', () => {
  const TOMORROW = '2027-01-11';

  async function startWithCountsTomorrow(count: number) {
    const services = await startWithReminder(
      {subject: SUBHANALLAH},
      await createSyncedDevice([
        ...createSessionRecords(TOMORROW, count, {dhikrId: SUBHANALLAH.id}),
        createGoalRecord(TOMORROW, 50),
      ]),
    );
    await setReminderSwitches(services, {remindersOn: true});
    await flushPromises();
    return services.device;
  }

  it('counts the next date’s taps against its own goal', async () => {
    const {notifier} = await startWithCountsTomorrow(20);

    expect(
      [TODAY, TOMORROW, '2027-01-12'].map(
        date => notifier.findDailyNotice(`${date}-20:00`)?.body.split(' ')[0],
      ),
    ).toEqual(['100', '30', '50']);
  });

  it('is silent on a next date that is done', async () => {
    const device = await startWithCountsTomorrow(100);

    expect(
      device.notifier.findDailyNotice(`${TOMORROW}-20:00`),
    ).toBeUndefined();
    expect(listPracticeTimes(device).slice(0, 2)).toEqual([
      '01-10 22:30',
      '01-12 22:30',
    ]);
  });

  it('gives the widgets the next date’s total, goal and streak', async () => {
    const {widgetStore} = await startWithCountsTomorrow(50);

    expect(widgetStore.snapshot?.entries).toMatchObject([
      {date: TODAY, total: 0, goal: 100, streak: 0},
      {date: TOMORROW, total: 50, goal: 50, streak: 1},
      {date: '2027-01-12', total: 0, goal: 50, streak: 1},
      {date: '2027-01-13', total: 0, goal: 50, streak: 0},
    ]);
  });
});
