import {AccessibilityInfo} from 'react-native';
import {findDhikr} from '../../src/model/collection/catalogue';
import {createRunRecords} from '../historyRecords';
import {launchHistory} from '../historyFlows';
import {TODAY} from '../createDevice';
import {
  creditSteps,
  expectStep,
  getTotal,
  launchRoutine,
  selectStep,
  skipSteps,
} from '../routineFlows';
import {countSteps} from '../userFlows';

const MORNING_ROW = {name: /^Morning adhkar/};

describe('Skip', () => {
  it('counts nothing', async () => {
    const app = await launchRoutine('morning');

    await app.press('Skip');

    expectStep(app, '2 of 21');
    expect(getTotal(app)).toBe(0);
  });

  it('announces the next step', async () => {
    const app = await launchRoutine('morning');
    const announce = jest
      .spyOn(AccessibilityInfo, 'announceForAccessibility')
      .mockClear();

    await app.press('Skip');

    expect(announce.mock.calls).toEqual([[findDhikr('al-ikhlas').titles.en]]);
  });

  it('is reversed by Undo', async () => {
    const app = await launchRoutine('morning');
    await countSteps(app, [1, 2]);
    await app.press('Skip');

    await app.press('Undo');

    expectStep(app, '2 of 21', 2);
  });

  it('survives a relaunch', async () => {
    const firstLaunch = await launchRoutine('morning');
    await countSteps(firstLaunch, [1]);
    await firstLaunch.press('Skip');

    const app = await firstLaunch.relaunch();
    await app.press(/step 3 of 21/);

    expectStep(app, '3 of 21');
  });

  it('is forgotten when the unfinished run is deleted', async () => {
    const app = await launchRoutine('morning');
    await countSteps(app, [1]);
    await app.press('Skip');
    await app.press('Back');
    await app.pressTestId('tab-history');
    await app.pressTestId(`day-row-${TODAY}`);
    await app.press(/^Delete Morning/);
    await app.press('Delete 1');

    await app.openLink('dhakir://sequence/morning');

    expectStep(app, '1 of 21');
    expect(app.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });
});

describe('I said it', () => {
  it('credits what is left of the step', async () => {
    const app = await launchRoutine('morning');
    await countSteps(app, [1, 1]);

    await creditSteps(app, 1);

    expectStep(app, '3 of 21');
    expect(getTotal(app)).toBe(4);
  });

  it('credits one step when it is pressed twice quickly', async () => {
    const app = await launchRoutine('post-prayer');

    await app.press('I said it');
    await app.press('I said it');

    expect(getTotal(app)).toBe(33);
  });

  it('is taken back by one Undo, also after a relaunch', async () => {
    const firstLaunch = await launchRoutine('morning');
    await countSteps(firstLaunch, [1, 1]);
    await creditSteps(firstLaunch, 1);
    const app = await firstLaunch.relaunch();
    await app.openLink('dhakir://sequence/morning');

    await app.press('Undo');

    expectStep(app, '2 of 21', 1);
    expect(getTotal(app)).toBe(2);
  });
});

describe('the step list', () => {
  it('jumps to a step', async () => {
    const app = await launchRoutine('morning');

    await selectStep(app, /Sayyid al-Istighfar/);

    expectStep(app, '7 of 21');
  });

  it('returns to the steps that a jump passed, after the last one', async () => {
    const app = await launchRoutine('waking');
    await selectStep(app, /Al Imran/);

    await countSteps(app, [1]);

    expectStep(app, '1 of 4');
  });

  it('reopens a skipped step for counting', async () => {
    const app = await launchRoutine('morning');
    await skipSteps(app, 2);
    await selectStep(app, /al-Ikhlas/);

    await app.tap(2);

    expectStep(app, '2 of 21', 2);
  });

  it('counts nothing on a complete step', async () => {
    const app = await launchRoutine('morning');
    await countSteps(app, [1]);
    await selectStep(app, /Ayat al-Kursi/);

    await app.tap();

    expectStep(app, '2 of 21');
    expect(getTotal(app)).toBe(1);
  });

  it('leaves Undo on the latest tap after a jump', async () => {
    const app = await launchRoutine('morning');
    await selectStep(app, /an-Nas/);
    await app.tap(2);
    await selectStep(app, /al-Ikhlas/);

    await app.press('Undo');

    expectStep(app, '4 of 21', 1);
  });

  it('starts over, and keeps the counts', async () => {
    const app = await launchRoutine('morning');
    await countSteps(app, [1, 2]);

    await app.pressTestId('progress-line');
    await app.press('Start over');
    await app.press('Start over');

    expectStep(app, '1 of 21');
    expect(getTotal(app)).toBe(3);
  });

  it('switches an optional step on for later runs and for Home', async () => {
    const firstLaunch = await launchRoutine('sleep');
    await firstLaunch.pressTestId('progress-line');

    await firstLaunch.press(/al-Mulk/, 'switch');
    const app = await firstLaunch.relaunch();

    expect(app.getByRole('button', {name: 'Before sleep'})).toHaveTextContent(
      /17 dhikrs/,
    );
    await app.press('Before sleep');
    expectStep(app, '1 of 17');
  });
});

describe('the summary', () => {
  it('undoes the last tap', async () => {
    const app = await launchRoutine('waking');
    await countSteps(app, [1, 1, 1, 1]);

    await app.press('Undo');

    expectStep(app, '4 of 4');
    expect(
      app.device.database.selectValue('SELECT status FROM sequence_runs'),
    ).toBe('inProgress');
  });

  it('shows skipped and partial steps as such', async () => {
    const app = await launchRoutine('sleep');
    await app.tap(2);
    await skipSteps(app, 2);

    await creditSteps(app, 14);

    expect(app.getByText('Completed')).toBeOnTheScreen();
    expect(app.getByText('2 of 3')).toBeOnTheScreen();
    expect(app.getByText('The rest was skipped')).toBeOnTheScreen();
    expect(app.getByText('Skipped')).toBeOnTheScreen();
  });

  it('leads to a routine that is done on Home', async () => {
    const app = await launchRoutine('morning');
    await creditSteps(app, 11);
    await skipSteps(app, 10);

    await app.press('Done');

    expect(app.getByRole('button', MORNING_ROW)).toHaveTextContent(/Done/);
  });

  it('leaves a mostly skipped routine open', async () => {
    const app = await launchRoutine('morning');
    await creditSteps(app, 10);
    await skipSteps(app, 11);
    expect(app.getByText('Mostly skipped')).toBeOnTheScreen();

    await app.press('Close');

    expect(app.getByRole('button', MORNING_ROW)).toHaveTextContent(/21 dhikrs/);
  });
});

it('offers nothing to continue after a tap and its Undo', async () => {
  const app = await launchRoutine('morning');
  await app.tap();
  await app.press('Undo');

  await app.press('Back');

  expect(app.queryByText(/Continue/)).toBeNull();
});

it('lists the steps of a run in History in the routine’s order', async () => {
  const counts = Array.from({length: 16}, (_, number) =>
    number === 0 ? 3 : Number(number === 15),
  );
  const app = await launchHistory(
    createRunRecords(TODAY, counts, {routineId: 'morning'}).map(record =>
      record.type === 'tally' && record.data.stepIndex > 0
        ? {...record, data: {...record.data, dhikrId: 'ayat-al-kursi'}}
        : record,
    ),
  );

  await app.pressTestId(`day-row-${TODAY}`);

  expect(
    app
      .getAllByText(/^(Ayat al-Kursi|Subhanallah)$/)
      .map(text => text.props.children),
  ).toEqual(['Ayat al-Kursi', 'Subhanallah']);
});
