import {fireEvent} from '@testing-library/react-native';
import type {CustomRoutine} from '../../src/model/sync/customRoutine';
import {loadLibrary} from '../../src/services/db/libraryRepository';
import {actAndFlush, type LaunchedApp} from '../launchApp';
import {
  launchCustomLibrary,
  launchWithRecords,
  openTodayInHistory,
} from '../libraryFlows';
import {
  createCustomDhikrRecord,
  createCustomRoutineRecord,
} from '../libraryRecords';
import {listPracticeTimes} from '../reminderFlows';
import {expectStep, getTotal, launchRoutine} from '../routineFlows';
import {completeSequence, countSteps} from '../userFlows';

const DHIKR = createCustomDhikrRecord({arabic: 'يَا لَطِيفُ'});
const STEPS = [
  {dhikrId: 'astaghfirullah', target: 3},
  {dhikrId: DHIKR.id, target: 5},
];
const SUNDAY = 0;
const MONDAY = 1;

function launchHome(fields?: Partial<CustomRoutine>) {
  return launchWithRecords([DHIKR, createCustomRoutineRecord(STEPS, fields)]);
}

async function launchRun() {
  const app = await launchHome();
  await app.press(/^My wird/);
  return app;
}

async function launchForm(records = []) {
  const app = await launchCustomLibrary(records);
  await app.press('New routine');
  return app;
}

async function openEditor(app: LaunchedApp) {
  await app.press(/^More/);
  await app.press('Edit routine');
}

async function applyStepAction(
  app: LaunchedApp,
  title: string,
  action: string,
) {
  await app.press(`Move or remove ${title}`);
  await app.press(action);
}

async function loadRoutine(app: LaunchedApp) {
  return (await loadLibrary(app.device.database)).customRoutines[0];
}

describe("a custom routine's form", () => {
  it('adds a reminder on the routine’s weekdays', async () => {
    const app = await launchHome({weekdays: [SUNDAY]});
    await app.press(/^My wird/);
    await openEditor(app);

    await app.press('Add a reminder');
    await app.typeText('Time', '18:00');
    // The sheet's button precedes the form's.
    const [sheetButton] = app.getAllByRole('button', {name: 'Save'});
    await actAndFlush(() => fireEvent.press(sheetButton));

    expect(listPracticeTimes(app.device).slice(0, 2)).toEqual([
      '01-10 18:00',
      '01-17 18:00',
    ]);
  });

  it('saves its name, its steps in order, their counts and its weekdays', async () => {
    const app = await launchForm([DHIKR]);
    await app.typeText('Name', 'My wird');
    await app.press('Add a dhikr');
    await app.press('Teacher’s dua', 'radio');
    await app.press('Add a dhikr');
    await app.typeText('Search the collection', 'astaghfirullah');
    await app.press(/^Seeking forgiveness/, 'radio');
    await app.press(/^Count of Astaghfirullah/);
    await app.typeText('Count', '70');
    await actAndFlush(() =>
      fireEvent(app.getByLabelText('Count'), 'submitEditing'),
    );
    await applyStepAction(app, 'Astaghfirullah', 'Move up');
    await app.press('Monday', 'checkbox');

    await app.press('Save');

    expect(await loadRoutine(app)).toMatchObject({
      name: 'My wird',
      steps: [
        {dhikrId: 'astaghfirullah', target: 70},
        {dhikrId: DHIKR.id, target: 1},
      ],
      weekdays: [0, 2, 3, 4, 5, 6],
    });
  });

  it('adds a dhikr that is written from its picker', async () => {
    const app = await launchForm();
    await app.press('Add a dhikr');
    await app.typeText('Search the collection', 'Qzx');
    await app.press('Add your own dhikr');
    await app.typeText('Target', '11');

    await app.press('Save');

    expect(
      app.getByRole('button', {name: 'Count of Qzx: 11'}),
    ).toBeOnTheScreen();
  });

  it('requires a step', async () => {
    const app = await launchForm();
    await app.typeText('Name', 'Empty');

    await app.press('Save');

    expect(app.getByText('Add at least one dhikr.')).toBeOnTheScreen();
    expect(await loadRoutine(app)).toBeUndefined();
  });

  it('states the limit of 100 steps in place of adding one', async () => {
    const app = await launchCustomLibrary([
      createCustomRoutineRecord(Array(100).fill(STEPS[0])),
    ]);

    await app.press('Edit My wird');

    expect(
      app.getByText('A routine can have at most 100 steps.'),
    ).toBeOnTheScreen();
    expect(app.queryByText('Add a dhikr')).toBeNull();
  });

  it('states the limit of 50 routines', async () => {
    const app = await launchForm(
      Array.from({length: 50}, () => createCustomRoutineRecord(STEPS)),
    );

    expect(app.getByText(/^You can keep up to 50 routines/)).toBeOnTheScreen();
  });

  it('asks before it discards a changed step', async () => {
    const app = await launchRun();
    await openEditor(app);
    await applyStepAction(app, 'Astaghfirullah', 'Move down');

    await app.press('Back');

    expect(app.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('starts from a built-in routine, and lists the copy on Home', async () => {
    const app = await launchRoutine('morning');
    await app.press(/^More/);
    await app.press('Copy and edit');

    await app.press('Save');
    await app.press(/^Morning adhkar \(my copy\)/);

    const {steps} = await loadRoutine(app);
    expect(steps.length).toBeGreaterThan(10);
    expectStep(app, `1 of ${steps.length}`);
  });
});

describe('a custom routine on Home', () => {
  it("is due once the prayer's sequence is done", async () => {
    const app = await launchHome();

    await completeSequence(app);

    expect(app.getByTestId('due-button')).toHaveTextContent(/My wird/);
  });

  it('is listed only on its weekdays', async () => {
    const app = await launchHome({weekdays: [MONDAY]});
    expect(app.queryByText('My wird')).toBeNull();

    await app.returnAt('2027-01-11T13:00+03:00');

    expect(app.getByText('My wird')).toBeOnTheScreen();
  });

  it('resumes all day, and starts fresh on the next', async () => {
    const app = await launchRun();
    await countSteps(app, [3, 2]);
    await app.press('Back');

    await app.returnAt('2027-01-10T23:00+03:00');
    expect(app.getByTestId('due-button')).toHaveTextContent(
      /My wird.*step 2 of 2/,
    );
    await app.pressTestId('due-button');
    expectStep(app, '2 of 2', 2);
    await app.press('Back');
    await app.returnAt('2027-01-11T09:00+03:00');
    await app.press(/^My wird/);

    expectStep(app, '1 of 2', 0);
  });

  it('is marked done after its last step', async () => {
    const app = await launchRun();

    await countSteps(app, [3, 5]);
    await app.press('Done');

    expect(app.getByRole('button', {name: 'My wird'})).toHaveTextContent(
      /Done/,
    );
  });
});

describe('an edit during a run', () => {
  it('keeps each count with its step when the steps move', async () => {
    const app = await launchRun();
    await app.tap(2);
    await openEditor(app);

    await applyStepAction(app, 'Astaghfirullah', 'Move down');
    await app.press('Save');

    expectStep(app, '2 of 2', 2);
  });

  it('keeps the count of a removed step out of a new step, and in the total', async () => {
    const app = await launchRun();
    await app.tap(2);
    await openEditor(app);
    await applyStepAction(app, 'Astaghfirullah', 'Remove');
    await applyStepAction(app, 'Teacher’s dua', 'Remove');
    await app.press('Add a dhikr');
    await app.press('Teacher’s dua', 'radio');

    await app.press('Save');

    expectStep(app, '1 of 1', 0);
    expect(getTotal(app)).toBe(2);
  });

  it('completes the run when it removes the only open step', async () => {
    const app = await launchRun();
    await countSteps(app, [3]);
    await openEditor(app);

    await applyStepAction(app, 'Teacher’s dua', 'Remove');
    await app.press('Save');

    expect(app.getByTestId('sequence-summary')).toBeOnTheScreen();
  });
});

describe('a deletion', () => {
  it('of a routine takes it off Home, and keeps its run in History under its name', async () => {
    const app = await launchRun();
    await app.tap(2);
    await openEditor(app);

    await app.press('Delete routine');
    await app.press('Delete');
    expect(app.queryByText(/My wird/)).toBeNull();
    await openTodayInHistory(app);

    expect(app.getByText('My wird')).toBeOnTheScreen();
  });

  it("of a routine's only dhikr leads to its form", async () => {
    const app = await launchWithRecords([
      createCustomDhikrRecord({id: DHIKR.id, isArchived: true}),
      createCustomRoutineRecord([STEPS[1]]),
    ]);

    await app.press(/^My wird/);
    await app.press('Edit routine');

    expect(app.queryAllByTestId('editable-step')).toEqual([]);
    expect(app.getByLabelText('Name').props.value).toBe('My wird');
  });
});
