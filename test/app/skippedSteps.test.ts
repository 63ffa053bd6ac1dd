import {
  createTombstone,
  type SequenceRun,
  type SyncedRecord,
} from '../../src/model/sync/records';
import {TODAY, YESTERDAY} from '../createDevice';
import {launchHistory} from '../historyFlows';
import {createRunRecords, createTallyRecord} from '../historyRecords';
import {launchWithRecords, openTodayInHistory} from '../libraryFlows';
import {createCustomRoutineRecord} from '../libraryRecords';
import {countSteps} from '../userFlows';

const PARTIAL_TEXT = 'The rest was skipped';
const SKIP_TEXTS = /^(Skipped|The rest was skipped)$/;

async function launchToday(records: SyncedRecord[]) {
  const app = await launchHistory(records);
  await app.pressTestId(`day-row-${TODAY}`);
  return app;
}

/** The first three steps of the morning routine are numbers 15, 0 and 1. */
function createMorningRun(stepCounts: number[], fields?: Partial<SequenceRun>) {
  return createRunRecords(TODAY, stepCounts, {
    routineId: 'morning',
    scheduleDate: TODAY,
    ...fields,
  });
}

describe('the steps of a run in day detail', () => {
  it('include a step without taps as skipped', async () => {
    const app = await launchToday(createMorningRun([3, 3]));

    expect(app.getByText(SKIP_TEXTS)).toHaveTextContent('Skipped');
  });

  it('label a step below its target as partial', async () => {
    const app = await launchToday(createMorningRun([3, 2]));

    expect(app.getByText(PARTIAL_TEXT)).toBeOnTheScreen();
  });

  it('omit the optional steps without taps', async () => {
    const app = await launchToday(createMorningRun([3]));

    await app.press('Show all steps');

    // The routine has 27 steps, of which 6 are optional.
    expect(app.getAllByText('Skipped')).toHaveLength(20);
  });

  it.each<[string, Partial<SequenceRun>]>([
    ['is in progress', {status: 'inProgress', completedAt: null}],
    ['expired', {status: 'abandoned', completedAt: null}],
    ['is from version 1.0', {scheduleDate: null}],
  ])('have no label when the run %s', async (_description, fields) => {
    const app = await launchToday(createMorningRun([3, 2], fields));

    expect(app.queryAllByText(SKIP_TEXTS)).toEqual([]);
  });

  it('have no label when the run has taps on another date', async () => {
    const records = createMorningRun([3, 2]);
    const tally = createTallyRecord(records[0].id, YESTERDAY, 1, {
      stepIndex: 1,
    });

    const app = await launchToday([...records, tally]);

    expect(app.queryAllByText(SKIP_TEXTS)).toEqual([]);
  });

  it('have no label when its taps on another date were deleted', async () => {
    const records = createMorningRun([3, 2]);
    const tally = createTallyRecord(records[0].id, YESTERDAY, 1, {
      stepIndex: 1,
    });

    const app = await launchToday([...records, createTombstone(tally, 2)]);

    expect(app.queryAllByText(SKIP_TEXTS)).toEqual([]);
  });

  it('have no label when some of its taps on that date were deleted', async () => {
    const [run, firstTally, secondTally] = createMorningRun([3, 3]);

    const app = await launchToday([
      run,
      createTombstone(firstTally, 2),
      secondTally,
    ]);

    expect(app.queryAllByText(SKIP_TEXTS)).toEqual([]);
  });

  it('have no label in 33/33/34, even before all of its tallies have synced', async () => {
    const app = await launchToday(
      createRunRecords(TODAY, [33, 20], {scheduleDate: TODAY}),
    );

    expect(app.queryAllByText(SKIP_TEXTS)).toEqual([]);
  });
});

describe("the steps of a custom routine's run in day detail", () => {
  it('are labelled when this device skipped them', async () => {
    const routine = createCustomRoutineRecord([
      {dhikrId: 'subhanallah', target: 1},
      {dhikrId: 'alhamdulillah', target: 10},
    ]);
    const app = await launchWithRecords([routine]);
    await app.press(/^My wird/);
    await countSteps(app, [1]);
    await app.press('Skip');
    await app.press('Done');

    await openTodayInHistory(app);

    expect(app.getByText(SKIP_TEXTS)).toHaveTextContent('Skipped');
  });

  it('have no label when another device ran it, possibly with other targets', async () => {
    const routine = createCustomRoutineRecord([], {
      steps: [{number: 0, dhikrId: 'subhanallah', target: 10}],
    });

    const app = await launchToday([
      routine,
      ...createRunRecords(TODAY, [3], {
        routineId: routine.id,
        scheduleDate: TODAY,
      }),
    ]);

    expect(app.queryAllByText(SKIP_TEXTS)).toEqual([]);
  });
});
