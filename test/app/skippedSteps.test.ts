import {
  createTombstone,
  type SequenceRun,
  type SyncedRecord,
} from '../../src/model/sync/records';
import {TODAY, YESTERDAY} from '../createDevice';
import {launchHistory} from '../historyFlows';
import {createRunRecords, createTallyRecord} from '../historyRecords';
import {createCustomRoutineRecord} from '../libraryRecords';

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

/** A run with 3 of its only step's 10. */
function createCustomRun(routineUpdatedAt: number) {
  const routine = createCustomRoutineRecord([], {
    steps: [{number: 0, dhikrId: 'subhanallah', target: 10}],
  });
  return [
    {...routine, updatedAt: routineUpdatedAt},
    ...createRunRecords(TODAY, [3], {
      routineId: routine.id,
      scheduleDate: TODAY,
    }),
  ];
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

  it('are labelled in a custom routine', async () => {
    const app = await launchToday(createCustomRun(1));

    expect(app.getByText(PARTIAL_TEXT)).toBeOnTheScreen();
  });

  it('have no label once the custom routine is edited', async () => {
    const app = await launchToday(
      createCustomRun(Date.parse(`${TODAY}T23:00:00+03:00`)),
    );

    expect(app.queryAllByText(SKIP_TEXTS)).toEqual([]);
  });
});
