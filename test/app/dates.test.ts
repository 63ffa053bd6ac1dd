import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {countOnGeneralCounter, setDailyGoal} from '../userFlows';

function getDailyTotals(app) {
  const rows = app.device.database.selectRows('SELECT * FROM daily_totals');
  return Object.fromEntries(rows.map(({date, total}) => [date, total]));
}

async function countToGoalAt(app, times) {
  for (const time of times) {
    await app.returnAt(time);
    await countOnGeneralCounter(app, 100);
  }
}

async function countBeforeMidnight() {
  const app = await launchApp(
    createDevice({time: '2027-01-10T23:59:00+03:00'}),
  );
  await app.pressTestId('shortcut-general-counter');
  await app.tap(3);
  return app;
}

describe('midnight', () => {
  it('splits a session across both days', async () => {
    const app = await countBeforeMidnight();

    await app.advanceTime(120_000);
    await app.tap(2);

    expect(app.getByTestId('count-value')).toHaveTextContent('5');
    expect(getDailyTotals(app)).toEqual({'2027-01-10': 3, '2027-01-11': 2});
  });

  it('removes the tap of 23:59 on an undo at 00:01', async () => {
    const app = await countBeforeMidnight();

    await app.advanceTime(120_000);
    await app.pressTestId('undo-button');

    expect(getDailyTotals(app)).toEqual({'2027-01-10': 2});
    expect(app.getByText('Today 0 of 100')).toBeOnTheScreen();
  });

  it('updates the date of Home while it is open', async () => {
    const app = await countBeforeMidnight();
    await app.press('Back');

    await app.advanceTime(60_000);

    expect(app.getByTestId('home-total')).toHaveTextContent('0');
    expect(app.getByText('Night of 3 Sha‘ban 1448')).toBeOnTheScreen();
  });
});

describe('a flight from Istanbul to New York', () => {
  async function launchAfterZoneChange() {
    const app = await launchApp();
    await countToGoalAt(app, [
      '2027-01-10T13:00:00+03:00',
      '2027-01-11T09:00:00+03:00',
    ]);
    app.device.clock.setTimeZone('America/New_York');
    // 12 January has begun in Istanbul.
    await app.returnAt('2027-01-11T20:00:00-05:00');
    return app;
  }

  it('leaves the streak unchanged', async () => {
    const app = await launchAfterZoneChange();

    expect(app.getByText('2-day streak')).toBeOnTheScreen();
  });

  it('dates new taps in New York, and moves no earlier tap', async () => {
    const app = await launchAfterZoneChange();

    await countOnGeneralCounter(app, 7);

    expect(getDailyTotals(app)).toEqual({'2027-01-10': 100, '2027-01-11': 107});
  });
});

describe('the streak', () => {
  it.each([
    [
      '23-hour',
      [
        '2027-03-13T23:30:00-05:00',
        '2027-03-14T23:30:00-04:00',
        '2027-03-15T00:30:00-04:00',
      ],
    ],
    [
      '25-hour',
      [
        '2027-11-06T23:30:00-04:00',
        '2027-11-07T23:30:00-05:00',
        '2027-11-08T00:30:00-05:00',
      ],
    ],
  ])('counts a %s day once', async (_, times) => {
    const app = await launchApp(createDevice({timeZone: 'America/New_York'}));

    await countToGoalAt(app, times);

    expect(app.getByText('3-day streak')).toBeOnTheScreen();
  });

  it('ends yesterday while the goal of today is open', async () => {
    const app = await launchApp();
    await countOnGeneralCounter(app, 100);

    await app.returnAt('2027-01-11T13:00:00+03:00');

    expect(app.getByText('1-day streak')).toBeOnTheScreen();
  });

  it('ends after a missed day', async () => {
    const app = await launchApp();
    await countOnGeneralCounter(app, 100);

    await app.returnAt('2027-01-12T13:00:00+03:00');

    expect(app.getByText('Start a streak')).toBeOnTheScreen();
  });

  it('keeps past days when the goal rises', async () => {
    const app = await launchApp();
    await countToGoalAt(app, [
      '2027-01-10T13:00:00+03:00',
      '2027-01-11T13:00:00+03:00',
    ]);

    await setDailyGoal(app, '500');
    await app.pressTestId('tab-home');

    expect(app.getByText('1-day streak')).toBeOnTheScreen();
    expect(app.getByText('400 left')).toBeOnTheScreen();
  });
});
