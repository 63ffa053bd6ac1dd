import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {pressReminderSwitch} from '../reminderFlows';
import {countOnGeneralCounter, setDailyGoal} from '../userFlows';

describe('6. Goal pauses reminders', () => {
  it('cancels today’s reminder at the goal and keeps tomorrow’s', async () => {
    const app = await launchApp();
    const {notifier} = app.device;
    await setDailyGoal(app, '50');
    await pressReminderSwitch(app, 'Daily reminders');
    await app.pressTestId('tab-home');
    await app.pressTestId('shortcut-general-counter');
    await app.tap(49);
    expect(notifier.findDailyNotice('2027-01-10-20:00')).toBeDefined();

    await app.tap();

    expect(notifier.findDailyNotice('2027-01-10-20:00')).toBeUndefined();
    expect(notifier.findDailyNotice('2027-01-11-20:00')).toMatchObject({
      fireAt: Date.parse('2027-01-11T20:00:00+03:00'),
      body: '50 left to reach today’s goal',
    });
  });
});

describe('7. Inactivity schedule', () => {
  it('schedules notices at +3, +7, +14 and +30 days after one tap', async () => {
    const app = await launchApp();
    await pressReminderSwitch(app, 'After days away');

    await countOnGeneralCounter(app, 1);

    expect(app.device.notifier.notices).toMatchObject([
      {kind: 'inactivity3', fireAt: Date.parse('2027-01-13T13:00:00+03:00')},
      {kind: 'inactivity7', fireAt: Date.parse('2027-01-17T13:00:00+03:00')},
      {kind: 'inactivity14', fireAt: Date.parse('2027-01-24T13:00:00+03:00')},
      {kind: 'inactivity30', fireAt: Date.parse('2027-02-09T13:00:00+03:00')},
    ]);
  });
});

describe('11. Permission denied', () => {
  function launchWithDeniedPermission() {
    const device = createDevice();
    device.notifier.currentPermission = 'denied';
    return launchApp(device);
  }

  it('shows a banner in Settings that opens the system settings', async () => {
    const app = await launchWithDeniedPermission();
    await app.pressTestId('tab-settings');

    await app.press('Open system settings');

    expect(app.getByText(/^Notifications are turned off/)).toBeOnTheScreen();
    expect(app.device.links.systemSettingsOpenCount).toBe(1);
  });

  it('disables the switches', async () => {
    const app = await launchWithDeniedPermission();

    await app.pressTestId('tab-settings');

    expect(app.getByRole('switch', {name: 'Daily reminders'})).toBeDisabled();
    expect(app.getByRole('switch', {name: /^After days away/})).toBeDisabled();
    await app.press(/^Times/);
    expect(app.getByRole('switch', {name: 'Reminder at 20:00'})).toBeDisabled();
  });

  it('still counts', async () => {
    const app = await launchWithDeniedPermission();

    await countOnGeneralCounter(app, 3);

    expect(app.getByTestId('home-total')).toHaveTextContent('3');
  });
});
