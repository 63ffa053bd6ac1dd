import {createDevice} from '../createDevice';
import {actAndFlush, launchApp} from '../launchApp';
import {pressReminderSwitch} from '../reminderFlows';
import {countOnGeneralCounter, setDailyGoal} from '../userFlows';

const REAL_TIME = '2027-01-10T13:05:00+03:00';

/** One tap tomorrow on the counter at `futureUrl`, then three today on the general one. */
async function launchAfterFutureTap(futureUrl = 'dhakir://general-counter') {
  const app = await launchApp();
  await app.returnAt('2027-01-11T13:00:00+03:00');
  await app.openLink(futureUrl);
  await app.tap();
  await app.press('Back');
  await app.returnAt(REAL_TIME);
  await countOnGeneralCounter(app, 3);
  return app.relaunch();
}

describe('after a tap with the clock a day ahead', () => {
  it("undoes today's tap", async () => {
    const app = await launchAfterFutureTap();
    await app.pressTestId('shortcut-general-counter');

    await app.pressTestId('undo-button');

    await app.press('Back');
    expect(app.getByLabelText('Today 2 of 100')).toBeOnTheScreen();
  });

  it('offers the counter of the real last tap, also once that date has passed', async () => {
    const app = await launchAfterFutureTap('dhakir://counter/subhanallah');

    await app.returnAt('2027-01-12T13:00:00+03:00');

    expect(app.getByRole('button', {name: /Free dhikr/})).toBeOnTheScreen();
  });

  it('times the inactivity notices from the real last tap', async () => {
    const app = await launchAfterFutureTap();
    await app.returnAt('2027-01-12T13:00:00+03:00');

    await pressReminderSwitch(app, 'After days away');

    expect(
      app.device.notifier.notices.find(({id}) => id === 'inactivity3')?.fireAt,
    ).toBe(Date.parse('2027-01-13T13:05:00+03:00'));
  });

  it('lets the user delete the future entry', async () => {
    const app = await launchAfterFutureTap();
    await app.pressTestId('tab-history');
    await app.pressTestId('day-row-2027-01-11');

    await app.press(/^Delete/);
    await app.press('Delete 1');

    await app.press('Back');
    expect(app.queryByTestId('day-row-2027-01-11')).toBeNull();
  });
});

it('lists both days with their goals after crossing the date line eastward', async () => {
  const app = await launchApp(
    createDevice({time: '2027-03-13T12:00:00+09:00', timeZone: 'Asia/Tokyo'}),
  );
  await countOnGeneralCounter(app, 100);
  await app.returnAt('2027-03-14T01:00:00+09:00');
  await setDailyGoal(app, '120');
  await countOnGeneralCounter(app, 120);
  await actAndFlush(() => app.device.clock.setTimeZone('America/Los_Angeles'));
  await app.returnAt('2027-03-13T19:00:00-08:00');

  await countOnGeneralCounter(app, 1);

  await app.pressTestId('tab-history');
  expect(app.getByTestId('day-row-2027-03-13')).toHaveAccessibleName(
    /101 of 100/,
  );
  expect(app.getByTestId('day-row-2027-03-14')).toHaveAccessibleName(
    /120 of 120/,
  );
});
