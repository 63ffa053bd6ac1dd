import {RECORD_TABLES} from '../../src/services/db/recordTables';
import {launchApp} from '../launchApp';
import {countSteps, launchGeneralCounter} from '../userFlows';

describe('1. First launch', () => {
  it('shows 0 of 100 on Home', async () => {
    const app = await launchApp();

    expect(app.getByTestId('home-total')).toHaveTextContent('0');
    expect(app.getByText('of 100')).toBeOnTheScreen();
  });

  it('shows the empty state in History', async () => {
    const app = await launchApp();

    await app.pressTestId('tab-history');

    expect(app.getByText('No remembrance recorded yet')).toBeOnTheScreen();
  });

  it('stores no record', async () => {
    const {device} = await launchApp();

    const rows = RECORD_TABLES.flatMap(({name}) =>
      device.database.selectRows(`SELECT * FROM ${name}`),
    );

    expect(rows).toEqual([]);
  });
});

describe('2. Counting and resuming', () => {
  it('finds 12 taps on Home and in the counter after a kill', async () => {
    const firstLaunch = await launchGeneralCounter();
    await firstLaunch.tap(12);

    const app = await firstLaunch.relaunch();

    expect(app.getByTestId('home-total')).toHaveTextContent('12');
    await app.pressTestId('shortcut-general-counter');
    expect(app.getByTestId('count-value')).toHaveTextContent('12');
  });
});

describe('3. Undo floor', () => {
  it('stays at 0 after two undos from 1', async () => {
    const app = await launchGeneralCounter();
    await app.tap();

    await app.pressTestId('undo-button');
    await app.pressTestId('undo-button');

    expect(app.getByTestId('count-value')).toHaveTextContent('0');
    expect(app.device.database.selectValue('SELECT count FROM tallies')).toBe(
      0,
    );
  });
});

describe('4. Post-prayer sequence', () => {
  it('advances after taps 33 and 66, and adds 100 to the day', async () => {
    const app = await launchApp();
    await app.pressTestId('shortcut-after-prayer');

    await countSteps(app, [33]);
    expect(app.getByText('Step 2/3')).toBeOnTheScreen();
    await countSteps(app, [33]);
    expect(app.getByText('Step 3/3')).toBeOnTheScreen();
    await countSteps(app, [34]);
    expect(app.getByTestId('sequence-summary')).toBeOnTheScreen();

    await app.press('Done');
    expect(app.getByTestId('home-total')).toHaveTextContent('100');
  });
});

describe('5. Step overflow', () => {
  it('ignores taps between a target and the next step', async () => {
    const app = await launchApp();
    await app.pressTestId('shortcut-after-prayer');
    await app.tap(33);

    await app.tap(5);

    expect(app.getByText('Step 1/3')).toBeOnTheScreen();
    expect(app.getByTestId('count-value')).toHaveTextContent('33');
    expect(
      app.device.database.selectValue('SELECT SUM(count) FROM tallies'),
    ).toBe(33);
  });
});
