import {createDevice, type DeviceOptions} from '../../../test/createDevice';
import {flushPromises} from '../../../test/flushPromises';
import {startServices} from '../../../test/startServices';
import {MINUTE_MS} from '../../utils/dates';
import {setReminderSwitches} from './reminderActions';

async function startWithReminders(options?: DeviceOptions) {
  const services = await startServices(createDevice(options));
  await setReminderSwitches(services, {remindersOn: true, inactivityOn: true});
  await flushPromises();
  const {notifier, clock} = services.device;
  const getTodayBody = () => notifier.findDailyNotice('2027-01-10-20:00')?.body;
  return {...services, notifier, clock, getTodayBody};
}

describe('reminder reconciliation', () => {
  it('runs at most 12 times for 100 taps in ten seconds', async () => {
    const {notifier, clock, tapCounter, setGoal} = await startWithReminders();
    await setGoal(55);
    await flushPromises();
    const listPending = jest.spyOn(notifier, 'listPendingNotices');

    await tapCounter(100, 100);
    await clock.advance(5000);

    expect(listPending.mock.calls.length).toBeLessThanOrEqual(12);
  });

  it('runs on the first tap', async () => {
    const {tapCounter, getTodayBody} = await startWithReminders();

    await tapCounter(1);

    expect(getTodayBody()).toMatch(/^99 left/);
  });

  it('runs after the last tap', async () => {
    const {tapCounter, clock, getTodayBody} = await startWithReminders();

    await tapCounter(5, 100);
    await clock.advance(500);

    expect(getTodayBody()).toMatch(/^95 left/);
  });

  it('runs on backgrounding without waiting for the throttle', async () => {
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
