import {createDevice, type DeviceOptions} from '../createDevice';
import {launchApp} from '../launchApp';
import {
  addReminderTime,
  openTimesSheet,
  pressReminderSwitch,
} from '../reminderFlows';
import {deleteAllData} from '../sync/support/syncFlows';
import {
  chooseLanguage,
  countOnGeneralCounter,
  setDailyGoal,
} from '../userFlows';

const TODAY_NOTICE = '2027-01-10-20:00';
const TOMORROW_NOTICE = '2027-01-11-20:00';

async function launchWithReminders(options?: DeviceOptions) {
  const app = await launchApp(createDevice(options));
  await pressReminderSwitch(app, 'Daily reminders');
  return {app, notifier: app.device.notifier};
}

describe('daily reminders', () => {
  it('say that 40 are left today and 100 tomorrow after 60 taps', async () => {
    const {app, notifier} = await launchWithReminders();

    await countOnGeneralCounter(app, 60);

    expect(notifier.findDailyNotice(TODAY_NOTICE)?.body).toBe(
      '40 left to reach today’s goal',
    );
    expect(notifier.findDailyNotice(TOMORROW_NOTICE)?.body).toBe(
      '100 left to reach today’s goal',
    );
  });

  it('return at once when an undo reopens the goal', async () => {
    const {app, notifier} = await launchWithReminders();
    await app.openLink('dhakir://general-counter');
    await app.tap(100);

    await app.pressTestId('undo-button');

    expect(notifier.findDailyNotice(TODAY_NOTICE)?.body).toBe(
      'Just 1 left to reach today’s goal',
    );
  });

  it('return when the goal is raised', async () => {
    const {app, notifier} = await launchWithReminders();
    await countOnGeneralCounter(app, 100);

    await setDailyGoal(app, '300');

    expect(notifier.findDailyNotice(TODAY_NOTICE)?.body).toBe(
      '200 left to reach today’s goal',
    );
  });

  it('follow a change of language', async () => {
    const {app, notifier} = await launchWithReminders();

    await chooseLanguage(app, 'Türkçe');

    expect(notifier.findDailyNotice(TODAY_NOTICE)).toMatchObject({
      body: 'Bugünkü hedefinize 100 zikir kaldı',
      channelName: 'Hatırlatmalar',
    });
  });

  it.each([
    ['23', '2027-03-27', '2027-03-27T19:00:00Z', '2027-03-28T18:00:00Z'],
    ['25', '2027-10-30', '2027-10-30T18:00:00Z', '2027-10-31T19:00:00Z'],
  ])(
    'keep their clock time on a %s-hour day',
    async (_hourCount, date, ...expectedTimes) => {
      const {notifier} = await launchWithReminders({
        time: `${date}T12:00:00Z`,
        timeZone: 'Europe/Berlin',
      });

      expect(notifier.notices.slice(0, 2).map(({fireAt}) => fireAt)).toEqual(
        expectedTimes.map(Date.parse),
      );
    },
  );

  it('move to local time after a flight to New York', async () => {
    const {app, notifier} = await launchWithReminders();

    app.device.clock.setTimeZone('America/New_York');
    await app.returnAt('2027-01-10T16:00:00-05:00');

    expect(notifier.findDailyNotice(TODAY_NOTICE)?.fireAt).toBe(
      Date.parse('2027-01-10T20:00:00-05:00'),
    );
  });

  it.each([64, 50])(
    'fill but never exceed a limit of %i with five times and inactivity',
    async pendingLimit => {
      const {app, notifier} = await launchWithReminders();
      notifier.pendingLimit = pendingLimit;
      await openTimesSheet(app);
      for (const time of ['06:00', '09:00', '12:00', '15:00']) {
        await addReminderTime(app, time);
      }
      await app.press('Close');
      await pressReminderSwitch(app, 'After days away');

      await countOnGeneralCounter(app, 100);
      await app.returnAt('2027-01-12T10:00:00+03:00');

      expect(notifier.notices).toHaveLength(pendingLimit);
      expect(notifier.peakNoticeCount).toBe(pendingLimit);
    },
  );
});

describe('the widget', () => {
  it('reads 0 with the right streak after a night with the app closed', async () => {
    const app = await launchApp();

    await countOnGeneralCounter(app, 100);
    app.unmount();

    expect(app.device.widgetStore.snapshot?.entries).toMatchObject([
      {date: '2027-01-10', total: 100, streak: 1, statusText: 'Goal reached'},
      {date: '2027-01-11', total: 0, streak: 1, statusText: '100 left'},
      {date: '2027-01-12', total: 0, streak: 0, streakText: 'Start a streak'},
    ]);
  });
});

describe('counting', () => {
  it.each([
    ['notifier', ['permission', 'listPendingNotices', 'schedule', 'cancel']],
    ['widgetStore', ['writeSnapshot', 'reloadWidgets']],
    ['liveActivity', ['start', 'update', 'end']],
  ] as const)('continues when %s fails', async (name, methodNames) => {
    const {app} = await launchWithReminders();
    const error = new Error('Simulated failure');
    for (const methodName of methodNames) {
      Object.assign(app.device[name], {
        [methodName]: () => Promise.reject(error),
      });
    }

    await countOnGeneralCounter(app, 5);
    await app.advanceTime(1000);
    await countOnGeneralCounter(app, 5);

    expect(app.getByTestId('home-total')).toHaveTextContent('10');
    expect(app.device.database.selectValue('SELECT count FROM tallies')).toBe(
      10,
    );
    expect(app.queryByRole('alert')).toBeNull();
    expect(app.device.reportedErrors).toContain(error);
  });
});

describe('after "Delete all my data"', () => {
  it('no notice, widget total or Live Activity returns', async () => {
    const {app, notifier} = await launchWithReminders();
    const {liveActivity, widgetStore} = app.device;
    await countOnGeneralCounter(app, 5);
    await deleteAllData(app);
    await app.advanceTime(1000);
    await app.returnAt('2027-01-10T13:01:00+03:00');

    expect(notifier.notices).toEqual([]);
    expect(widgetStore.snapshot?.entries[0].total).toBe(0);
    expect(liveActivity.getLastCall()).toEqual({method: 'end', content: null});
  });
});
