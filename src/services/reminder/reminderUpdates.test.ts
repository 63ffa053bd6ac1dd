import {createDevice, type DeviceOptions} from '../../../test/createDevice';
import {flushPromises} from '../../../test/flushPromises';
import {countCallsWhileTapping} from '../../../test/reminderLoad';
import {startServices} from '../../../test/startServices';
import {MINUTE_MS} from '../../utils/dates';
import {setReminderSwitches} from './reminderActions';
import {TAP_DEBOUNCE_MS} from './reminderUpdates';

async function startWithReminders(options?: DeviceOptions) {
  const services = await startServices(createDevice(options));
  await setReminderSwitches(services, {remindersOn: true, inactivityOn: true});
  await flushPromises();
  const {notifier, clock} = services.device;
  const getTodayBody = () => notifier.findDailyNotice('2027-01-10-20:00')?.body;
  return {...services, notifier, clock, getTodayBody};
}

describe('reminder reconciliation', () => {
  it.each([50, 100, 500])(
    'schedules at most 24 notices in 100 taps toward a goal of %i',
    async goal => {
      const {scheduledNotices} = await countCallsWhileTapping(1000, goal);

      expect(scheduledNotices).toBeLessThanOrEqual(24);
    },
  );

  it('runs on leaving the counting screen', async () => {
    const {tapCounter, events, getTodayBody} = await startWithReminders();
    await tapCounter(5);

    events.emit('countingScreenClosed');
    await flushPromises();

    expect(getTodayBody()).toMatch(/^95 left/);
  });

  it('runs on the first tap', async () => {
    const {tapCounter, getTodayBody} = await startWithReminders();

    await tapCounter(1);

    expect(getTodayBody()).toMatch(/^99 left/);
  });

  it('runs after the last tap', async () => {
    const {tapCounter, clock, getTodayBody} = await startWithReminders();

    await tapCounter(5, 100);
    await clock.advance(TAP_DEBOUNCE_MS);

    expect(getTodayBody()).toMatch(/^95 left/);
  });

  it('runs on backgrounding without waiting for the debounce', async () => {
    const {tapCounter, setLifecycleState, getTodayBody} =
      await startWithReminders();
    await tapCounter(5);

    await setLifecycleState('background');

    expect(getTodayBody()).toMatch(/^95 left/);
  });

  it('runs at midnight', async () => {
    const {notifier, clock} = await startWithReminders({
      time: '2027-01-10T23:59:00+03:00',
    });
    await notifier.cancelAll();

    await clock.advance(MINUTE_MS);

    expect(notifier.findDailyNotice('2027-01-11-20:00')).toBeDefined();
  });

  it('makes no notifier call inside a tap', async () => {
    const {notifier, counterStore} = await startWithReminders();
    const readPermission = jest.spyOn(notifier, 'permission');

    counterStore.getState().addTap();

    expect(readPermission).not.toHaveBeenCalled();
  });

  it('reschedules only the notices that differ', async () => {
    const {notifier, tapCounter} = await startWithReminders();
    const schedule = jest.spyOn(notifier, 'schedule');

    await tapCounter(1);

    expect(schedule.mock.calls.map(([notice]) => notice.id)).toEqual([
      'daily-2027-01-10-20:00',
      'inactivity3',
      'inactivity7',
      'inactivity14',
      'inactivity30',
    ]);
  });

  it('schedules the other notices when one fails', async () => {
    const {notifier, tapCounter, device} = await startWithReminders();
    const error = new Error('Simulated schedule failure');
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(error);

    await tapCounter(1);

    expect(notifier.notices.filter(({kind}) => kind !== 'daily')).toHaveLength(
      4,
    );
    expect(device.reportedErrors).toEqual([error]);
  });

  it('cancels a notice that a slow notifier added after the goal', async () => {
    const {notifier, clock, tapCounter, getTodayBody} =
      await startWithReminders();
    const {schedule} = notifier;
    notifier.schedule = async notice => {
      await clock.createDelay(300);
      await schedule(notice);
    };

    await tapCounter(100);
    await clock.advance(300);

    expect(getTodayBody()).toBeUndefined();
  });
});
