import {fireEvent} from '@testing-library/react-native';
import type {SyncedRecord} from '../../src/model/sync/records';
import {TODAY, YESTERDAY} from '../createDevice';
import {launchHistory, saveCount} from '../historyFlows';
import {createRunRecords, createSessionRecords} from '../historyRecords';
import {
  completeSequence,
  countOnGeneralCounter,
  countSteps,
} from '../userFlows';

async function launchDay(date: string, records: SyncedRecord[]) {
  const app = await launchHistory(records);
  await app.pressTestId(`day-row-${date}`);
  return app;
}

describe('day detail', () => {
  it('shows the total, the goal and the Hijri date', async () => {
    const app = await launchDay(TODAY, createSessionRecords(TODAY, 40));

    expect(app.getByLabelText('40 of 100')).toBeOnTheScreen();
    expect(app.getByText('2 Sha‘ban 1448')).toBeOnTheScreen();
  });

  it('opens for a day without counts', async () => {
    const app = await launchHistory(createSessionRecords(TODAY, 40));

    await app.press(/^Friday 8 January/);

    expect(app.getByText('Nothing recorded on this day')).toBeOnTheScreen();
  });

  it('sums the sessions of one label', async () => {
    const app = await launchDay(TODAY, [
      ...createSessionRecords(TODAY, 40, {label: 'Beads'}),
      ...createSessionRecords(TODAY, 2, {label: 'Beads'}),
      ...createSessionRecords(TODAY, 7),
    ]);

    expect(app.getByText('Beads')).toBeOnTheScreen();
    expect(app.getByText('42')).toBeOnTheScreen();
  });

  it('lists the steps of a run under it', async () => {
    const app = await launchDay(TODAY, createRunRecords(TODAY, [33, 33, 34]));

    for (const text of [
      'After Fajr',
      'Completed',
      'Subhanallah',
      'Alhamdulillah',
      '34',
    ]) {
      expect(app.getByText(text)).toBeOnTheScreen();
    }
  });

  async function launchWithLongRun() {
    const app = await launchDay(
      TODAY,
      createRunRecords(TODAY, [3, 3, 3, 77], {routineId: 'morning'}),
    );
    return app;
  }

  it('hides the later steps of a long run', async () => {
    const app = await launchWithLongRun();

    expect(app.queryByText('77')).toBeNull();
  });

  it('shows the later steps of a long run on request', async () => {
    const app = await launchWithLongRun();

    await app.press('Show all steps');

    expect(app.getByText('77')).toBeOnTheScreen();
  });

  it.each([
    [TODAY, 'In progress'],
    [YESTERDAY, 'Not finished'],
  ])('labels an unfinished run of %s "%s"', async (date, statusText) => {
    const app = await launchDay(
      date,
      createRunRecords(date, [20], {status: 'inProgress', completedAt: null}),
    );

    expect(app.getByText(statusText)).toBeOnTheScreen();
  });

  it('shows a dhikr and a routine of a later release', async () => {
    const app = await launchDay(TODAY, [
      ...createSessionRecords(TODAY, 7, {dhikrId: 'later-dhikr'}),
      ...createRunRecords(TODAY, [3], {routineId: 'later-routine'}),
    ]);

    expect(app.getByLabelText(/^Delete .+, 7$/)).toBeOnTheScreen();
    expect(app.getByLabelText('Delete Routine, 3')).toBeOnTheScreen();
  });

  it('shows tallies whose session or run has not synced', async () => {
    const records = [
      ...createRunRecords(TODAY, [33, 33, 34]),
      ...createSessionRecords(TODAY, 7),
    ];

    const app = await launchDay(
      TODAY,
      records.filter(record => record.type === 'tally'),
    );

    expect(app.getByTestId('day-total')).toHaveTextContent('107');
    expect(app.getByLabelText('Delete Routine, 100')).toBeOnTheScreen();
    expect(app.getByLabelText('Delete Free dhikr, 7')).toBeOnTheScreen();
  });
});

describe('deleting an entry', () => {
  async function launchDeletionDialog() {
    const app = await launchDay(
      YESTERDAY,
      createSessionRecords(YESTERDAY, 1500),
    );
    await app.press('Delete Free dhikr, 1,500');
    return app;
  }

  it('names its count and date', async () => {
    const app = await launchDeletionDialog();

    expect(
      app.getByText(
        /removes 1,500 of “Free dhikr” from Saturday 9 January 2027/,
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the entry on cancel', async () => {
    const app = await launchDeletionDialog();
    await app.press('Cancel');

    expect(app.getByTestId('day-total')).toHaveTextContent('1,500');
  });

  it('keeps the other sessions of the same dhikr', async () => {
    const app = await launchDay(TODAY, [
      ...createSessionRecords(TODAY, 33),
      ...createSessionRecords(TODAY, 5000),
    ]);

    await app.press('Delete Free dhikr, 5,000');
    await app.press('Delete 5,000');

    expect(app.getByTestId('day-total')).toHaveTextContent('33');
  });

  it('returns History to its empty state after the only run', async () => {
    const app = await launchHistory();
    await completeSequence(app);
    await app.pressTestId('tab-history');
    await app.pressTestId(`day-row-${TODAY}`);

    await app.press(/^Delete After/);
    await app.press('Delete 100');
    await app.press('Back');

    expect(app.getByText('No remembrance recorded yet')).toBeOnTheScreen();
  });

  it('restarts an unfinished sequence at its first step', async () => {
    const app = await launchHistory();
    await app.pressTestId('tab-home');
    await app.pressTestId('shortcut-after-prayer');
    await countSteps(app, [33, 5]);
    await app.press('Back');
    await app.pressTestId('tab-history');
    await app.pressTestId(`day-row-${TODAY}`);
    await app.press(/^Delete After/);
    await app.press('Delete 38');
    await app.press('Back');

    await completeSequence(app);

    expect(app.getByTestId('home-total')).toHaveTextContent('100');
  });

  it('resumes an open counter from its remaining count', async () => {
    const app = await launchHistory();
    await countOnGeneralCounter(app, 12);
    await app.pressTestId('tab-history');
    await app.pressTestId(`day-row-${TODAY}`);
    await app.press('Delete Free dhikr, 12');
    await app.press('Delete 12');
    await app.press('Back');

    await app.openLink('dhakir://general-counter');
    await app.tap(2);

    expect(app.getByTestId('count-value')).toHaveTextContent('2');
  });
});

describe('7 taps and 7 added by hand', () => {
  async function launchWithBothEntries() {
    const app = await launchHistory([], {time: `${TODAY}T09:41:00+03:00`});
    await countOnGeneralCounter(app, 7);
    await app.advanceTime(1000);
    await app.pressTestId('tab-history');
    await app.pressTestId(`day-row-${TODAY}`);
    await app.press('Add a count');
    await saveCount(app, '7');
    return app;
  }

  it.each(['09:41', 'Added by hand'])(
    'have an entry titled "%s"',
    async title => {
      const app = await launchWithBothEntries();

      expect(app.getByText(title)).toBeOnTheScreen();
    },
  );

  it.each([
    ['the taps of the open counter', 0, /2027. Its open count also drops by 7/],
    ['the manual entry', 1, /2027. It cannot be undone/],
  ])(
    'state what deleting %s changes',
    async (_name, index, expectedMessage) => {
      const app = await launchWithBothEntries();

      fireEvent.press(app.getAllByLabelText('Delete Free dhikr, 7')[index]);

      expect(app.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});
