import {fireEvent} from '@testing-library/react-native';
import type {LongTermGoal} from '../../src/model/sync/longTermGoal';
import type {SyncedRecord} from '../../src/model/sync/records';
import {exportFile, importFile, openBackup} from '../backupFlows';
import {TODAY} from '../createDevice';
import {launchHistory, saveCount} from '../historyFlows';
import {
  createLongTermGoalRecord,
  createRunRecords,
  createSessionRecords,
} from '../historyRecords';
import {launchApp, type LaunchedApp} from '../launchApp';
import {createCustomDhikrRecord} from '../libraryRecords';

const dhikrId = 'astaghfirullah';

function createCount(date: string, count: number) {
  return createSessionRecords(date, count, {dhikrId});
}

/** Opens a goal that started on 4 January and has 100 from the 5th. */
async function launchGoal(
  fields: Partial<LongTermGoal> = {},
  records: SyncedRecord[] = [],
) {
  const app = await launchHistory([
    createLongTermGoalRecord('2027-01-04', fields),
    ...createCount('2027-01-05', 100),
    ...records,
  ]);
  await app.press(/^Astaghfirullah/);
  return app;
}

async function launchForm(records: SyncedRecord[] = []) {
  const app = await launchHistory(records);
  await app.pressTestId('tab-home');
  await app.press('Edit');
  await app.press('New long-term goal');
  return app;
}

async function chooseDhikr(app: LaunchedApp) {
  await app.press('Choose a dhikr');
  await app.typeText('Search the collection', 'astaghfirullah');
  await app.press(/^Seeking forgiveness/, 'radio');
}

async function saveTotal(app: LaunchedApp, totalText: string) {
  await app.typeText('Total', totalText);
  await app.press('Save');
}

async function completeGoalWithEyesClosed() {
  const app = await launchGoal({total: 101});
  await app.press('Count');
  await app.press('More options');
  await app.press(/^Eyes closed/);
  await app.tap();
  await app.advanceTime(0);
  return app;
}

function expectGoalCount(app: LaunchedApp, expectedText: string) {
  expect(app.getByTestId('goal-count')).toHaveTextContent(expectedText);
}

describe("a long-term goal's form", () => {
  it('creates a goal with an end date and an earlier count', async () => {
    const app = await launchForm();

    await chooseDhikr(app);
    await app.press('40 days', 'radio');
    await app.typeText('Already counted', '10,000');
    await saveTotal(app, '70 000');

    expectGoalCount(app, '10,000');
    expect(app.getByText('60,000 left')).toBeOnTheScreen();
    expect(
      app.getByText('1,500 a day to finish by 18 February'),
    ).toBeOnTheScreen();
  });

  it("includes the start day's earlier taps, and says so", async () => {
    const app = await launchForm(createCount(TODAY, 300));

    await chooseDhikr(app);
    expect(app.getByText(/Today’s 300 in Dhakir/)).toBeOnTheScreen();
    await saveTotal(app, '1000');

    expectGoalCount(app, '300');
  });

  it('excludes the taps that completed another goal today', async () => {
    const app = await launchGoal({total: 500}, createCount(TODAY, 430));

    await app.press('New goal');
    await saveTotal(app, '500');

    expectGoalCount(app, '30');
  });

  it('takes a dhikr that is written from its picker', async () => {
    const app = await launchForm();
    await app.press('Choose a dhikr');
    await app.typeText('Search the collection', 'Qzx');

    await app.press('Add your own dhikr');
    await app.press('Save');

    expect(app.getByTestId('goal-dhikr')).toHaveTextContent(/Qzx/);
  });

  it('does not start from a deleted dhikr', async () => {
    const dhikr = createCustomDhikrRecord({isArchived: true});
    const app = await launchHistory([
      dhikr,
      createLongTermGoalRecord(TODAY, {dhikrId: dhikr.id, total: 5}),
      ...createSessionRecords(TODAY, 5, {dhikrId: dhikr.id}),
    ]);
    await app.press(/^Teacher’s dua/);

    await app.press('New goal');

    expect(app.getByTestId('goal-dhikr')).toHaveTextContent(/Choose a dhikr/);
  });

  it('names the greatest total, and keeps the text', async () => {
    const app = await launchForm();

    await saveTotal(app, '10000001');

    expect(
      app.getByText('The number must be from 1 to 10,000,000.'),
    ).toBeOnTheScreen();
    expect(app.getByText('Choose the dhikr for this goal.')).toBeOnTheScreen();
    expect(app.getByDisplayValue('10000001')).toBeOnTheScreen();
  });

  it('rejects an earlier count that reaches the total', async () => {
    const app = await launchForm();

    await app.typeText('Already counted', '1000');
    await saveTotal(app, '1000');

    expect(app.getByText(/less than the total/)).toBeOnTheScreen();
  });

  it('names the limit of unfinished goals', async () => {
    const app = await launchForm(
      Array.from({length: 20}, () => createLongTermGoalRecord(TODAY)),
    );

    expect(app.getByText(/20 unfinished goals/)).toBeOnTheScreen();
    expect(app.queryByLabelText('Total')).toBeNull();
  });

  it('keeps a changed form when leaving is cancelled', async () => {
    const app = await launchForm();
    await app.typeText('Total', '500');

    await app.press('Back');
    await app.press('Cancel');

    expect(app.getByDisplayValue('500')).toBeOnTheScreen();
  });

  it('discards a changed form when leaving is confirmed', async () => {
    const app = await launchForm();
    await app.typeText('Total', '500');

    await app.press('Back');
    await app.press('Discard');

    expect(app.getByTestId('home-total')).toBeOnTheScreen();
  });

  it('deletes the goal and keeps its counts', async () => {
    const app = await launchGoal();

    await app.press('Edit goal');
    await app.press('Delete goal');
    await app.press('Delete');

    expect(app.queryByText('100 of 70,000')).toBeNull();
    expect(app.getByLabelText(/^Tue 5 Jan, 100 of 100/)).toBeOnTheScreen();
  });
});

describe("a long-term goal's progress", () => {
  it("sums its dhikr's counters and routines from the start date", async () => {
    const app = await launchGoal({startDate: '2026-11-20'}, [
      ...createCount('2026-11-19', 1),
      ...createCount('2026-11-20', 20),
      ...createCount('2026-12-01', 3000),
      ...createRunRecords('2027-01-06', [33, 33, 34, 7]),
    ]);

    expectGoalCount(app, '3,127');
  });

  it("keeps the daily amount while today's count grows", async () => {
    const app = await launchGoal({total: 1100, endDate: '2027-01-11'});

    await app.press('Add from beads');
    await saveCount(app, '200');

    expect(app.getByText(/^300 more today/)).toBeOnTheScreen();
    expect(app.getByText(/^500 a day/)).toBeOnTheScreen();
  });

  it('spreads a missed amount over the remaining days at midnight', async () => {
    const app = await launchGoal({total: 1100, endDate: '2027-01-11'});

    await app.returnAt('2027-01-11T09:00:00+03:00');

    expect(app.getByText(/^1,000 a day/)).toBeOnTheScreen();
  });

  it('offers a new date after the end date', async () => {
    const app = await launchGoal({total: 1100, endDate: '2027-01-09'});

    await app.press('Choose a new date');
    await app.pressTestId('goal-end-date');
    await app.press('Tuesday 19 January 2027');
    await app.press('Save');

    expect(
      app.getByText('100 a day to finish by 19 January'),
    ).toBeOnTheScreen();
  });

  it('stays in History with the date of its completion', async () => {
    const app = await launchGoal({total: 150}, [
      ...createCount('2027-01-07', 50),
      ...createCount('2027-01-08', 50),
    ]);

    await app.press('Done');

    expect(app.getByText('150 · Completed on 7 January')).toBeOnTheScreen();
  });

  it('is unfinished again after the deletion of an entry', async () => {
    const app = await launchGoal({total: 150}, createCount(TODAY, 50));
    await app.press('Done');

    await app.pressTestId(`day-row-${TODAY}`);
    await app.press(/^Delete .*50$/);
    await app.press('Delete 50');
    await app.press('Back');

    expect(app.getByText('100 of 150')).toBeOnTheScreen();
  });

  it('reaches another device through a backup', async () => {
    const source = await launchGoal({initialCount: 5000});
    await source.press('Back');
    await openBackup(source);
    const text = await exportFile(source);
    source.unmount();

    const app = await launchApp();
    await openBackup(app);
    await importFile(app, text);
    await app.press('Back');
    await app.pressTestId('tab-home');

    expect(app.getByText('5,100 of 70,000')).toBeOnTheScreen();
  });
});

describe("a long-term goal's counter", () => {
  it('opens with one press from Home, and follows taps and undo', async () => {
    const app = await launchHistory([createLongTermGoalRecord(TODAY)]);
    await app.pressTestId('tab-home');

    await app.press(/0 of 70,000/);
    await app.tap(3);
    await app.pressTestId('undo-button');

    expect(app.getByTestId('goal-line')).toHaveTextContent(/^2 of 70,000/);
  });

  it("has rounds of 100, and leaves the dhikr's own target", async () => {
    const app = await launchGoal();
    await app.openLink(`dhakir://counter/${dhikrId}`);
    await app.press('Target');
    await app.press('500', 'radio');
    await app.press('Save');
    await app.press('Back');

    await app.press(/100 of 70,000/);
    await app.tap();
    expect(app.getByText('of 100')).toBeOnTheScreen();
    await app.press('Back');
    await app.openLink(`dhakir://counter/${dhikrId}`);

    expect(app.getByText('of 500')).toBeOnTheScreen();
  });

  it('shows the completion after the last tap', async () => {
    const app = await launchGoal({total: 102});
    await app.press('Count');

    await app.tap(2);
    await app.advanceTime(0);

    expect(app.getByText('May Allah accept it from you')).toBeOnTheScreen();
  });

  it('plays the goal cue once, after the last tap', async () => {
    const app = await launchGoal({total: 102});
    await app.press('Count');

    await app.tap(2);
    await app.advanceTime(0);

    expect(app.device.haptics.cues).toEqual(['tap', 'tap', 'goal']);
  });

  it('plays the goal cue with eyes closed, and keeps counting', async () => {
    const app = await completeGoalWithEyesClosed();

    await app.tap();
    await app.advanceTime(0);

    expect(app.device.haptics.cues).toEqual(['tap', 'goal', 'tap']);
  });

  it('shows the completion when eyes-closed mode ends', async () => {
    const app = await completeGoalWithEyesClosed();

    fireEvent(app.getByText('Hold here to leave'), 'pressIn');
    await app.advanceTime(2000);
    await app.advanceTime(0);

    expect(app.getByText('May Allah accept it from you')).toBeOnTheScreen();
  });

  it("starts the next day's amount at midnight", async () => {
    const app = await launchGoal({total: 1100, endDate: '2027-01-11'});
    await app.press('Count');
    await app.returnAt('2027-01-10T23:59:00+03:00');
    await app.tap(2);

    await app.advanceTime(120_000);
    await app.tap();

    expect(app.getByTestId('goal-line')).toHaveTextContent(
      /^103 of 1,100 · 997 more today/,
    );
  });

  it('stays open after a completion on another screen', async () => {
    const app = await launchGoal({total: 200});
    await app.press('Back');
    await app.pressTestId('tab-home');
    await app.press(/100 of 200/);
    await app.tap();
    await app.pressTestId('goal-line');
    await app.press('Add from beads');
    await saveCount(app, '99');

    await app.press('Back');
    await app.advanceTime(0);

    expect(app.getByTestId('goal-line')).toHaveTextContent(/Goal complete/);
  });

  it("counts one of the user's own dhikrs", async () => {
    const id = '00000000-0000-4000-8000-000000000001';
    const data = {
      name: 'My teacher’s dua',
      arabic: null,
      transliteration: null,
      meaning: null,
      target: 11,
      createdAt: 1,
      isArchived: false,
    };
    const app = await launchForm([
      {type: 'customDhikr', id, updatedAt: 1, deleted: false, data},
    ]);
    await app.press('Choose a dhikr');
    await app.typeText('Search the collection', 'teacher');
    await app.press(/^My teacher’s dua/, 'radio');
    await saveTotal(app, '1000');

    await app.press('Count');
    await app.tap(2);

    expect(app.getByTestId('goal-line')).toHaveTextContent(/^2 of 1,000/);
  });

  it('is due on Home once nothing else is', async () => {
    const app = await launchHistory(
      [
        createLongTermGoalRecord(TODAY, {total: 1000, endDate: '2027-01-11'}),
        ...createRunRecords(TODAY, [33, 33, 34], {prayer: 'dhuhr'}),
      ],
      {time: `${TODAY}T14:00:00+03:00`},
    );

    await app.pressTestId('tab-home');

    expect(app.getByTestId('due-button')).toHaveTextContent(/500 more today/);
  });
});
