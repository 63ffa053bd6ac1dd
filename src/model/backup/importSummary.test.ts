import {createTallyRecord} from '../../../test/historyRecords';
import {deviceSettingsSchema} from '../settings/settings';
import type {SyncedRecord} from '../sync/records';
import {listTimesToDisable, selectPreferenceChanges} from './backup';
import {createRestorationPlanner} from './entryRestoration';
import {addRecordChange, createRecordSummary} from './importSummary';

const DATE = '2027-01-01';
const DEFAULT_SETTINGS = deviceSettingsSchema.parse({});

function createTally(count: number, updatedAt: number): SyncedRecord {
  return {...createTallyRecord('session', DATE, count), updatedAt};
}

function createFavourite(updatedAt: number, deleted: boolean): SyncedRecord {
  return {
    type: 'favourite',
    id: 'subhanallah',
    updatedAt,
    deleted,
    data: {createdAt: 0},
  };
}

function summarizeChange(record: SyncedRecord, storedRecord?: SyncedRecord) {
  const summary = createRecordSummary();
  addRecordChange(summary, record, storedRecord);
  return summary;
}

it('adds only the difference from a stored tally', () => {
  expect(summarizeChange(createTally(50, 2), createTally(30, 1))).toMatchObject(
    {
      addedCount: 20,
      changedDates: new Set([DATE]),
    },
  );
});

it('reports the counts that a later correction removes', () => {
  expect(summarizeChange(createTally(0, 2), createTally(30, 1))).toMatchObject({
    addedCount: 0,
    removedCount: 30,
  });
});

it.each([1, 2])(
  'ignores a record at %i when the stored one is at 2',
  updatedAt => {
    expect(
      summarizeChange(createTally(50, updatedAt), createTally(30, 2)),
    ).toEqual(createRecordSummary());
  },
);

it('ignores the tombstone of a record that is not stored', () => {
  expect(summarizeChange(createFavourite(2, true))).toEqual(
    createRecordSummary(),
  );
});

it('reports a favourite that a tombstone removes', () => {
  expect(
    summarizeChange(createFavourite(2, true), createFavourite(1, false)),
  ).toMatchObject({
    addedFavouriteCount: 0,
    removedFavouriteCount: 1,
  });
});

it('does not restore an emptied tally that the merge replaces', () => {
  const planRestoration = createRestorationPlanner([createTally(0, 1)]);

  const {restoredTallies} = planRestoration([createTally(5, 2)]);

  expect(restoredTallies).toEqual([]);
});

it('changes only the preferences that have their default value', () => {
  const changes = selectPreferenceChanges(
    {appearance: 'dark', hapticsOn: false},
    {...DEFAULT_SETTINGS, appearance: 'light', arabicTextSize: 'large'},
  );

  expect(changes).toEqual({hapticsOn: false});
});

it('does not disable a time that the device notifies at', () => {
  const times = listTimesToDisable(
    {disabledReminderTimes: ['07:00', '20:00']},
    {
      device: {...DEFAULT_SETTINGS, remindersOn: true},
      reminderTimes: ['20:00'],
    },
  );

  expect(times).toEqual(['07:00']);
});
