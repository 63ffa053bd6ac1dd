import {createTallyRecord} from '../../../test/historyRecords';
import {preferencesSchema} from './backup';
import {summarizeImport} from './importSummary';
import type {SyncedRecord} from '../sync/records';
import {deviceSettingsSchema} from '../settings/settings';

const DEFAULT_SETTINGS = deviceSettingsSchema.parse({});

function createTally(
  date: string,
  count: number,
  updatedAt: number,
): SyncedRecord {
  return {...createTallyRecord('session', date, count), updatedAt};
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

function summarizeRecords(
  records: SyncedRecord[],
  storedRecords: SyncedRecord[],
) {
  const preferences = preferencesSchema.parse(DEFAULT_SETTINGS);
  return summarizeImport(
    {exportedAt: 0, preferences, records},
    storedRecords,
    DEFAULT_SETTINGS,
  );
}

it('adds only the difference from a stored tally', () => {
  const summary = summarizeRecords(
    [createTally('2027-01-02', 50, 2), createTally('2027-01-01', 7, 2)],
    [createTally('2027-01-02', 30, 1)],
  );

  expect(summary).toMatchObject({
    addedCount: 27,
    changedDates: ['2027-01-01', '2027-01-02'],
  });
});

it('reports the counts that a later correction removes', () => {
  const summary = summarizeRecords(
    [createTally('2027-01-01', 0, 2)],
    [createTally('2027-01-01', 30, 1)],
  );

  expect(summary).toMatchObject({addedCount: 0, removedCount: 30});
});

it.each([1, 2])(
  'ignores a record at %i when the stored one is at 2',
  updatedAt => {
    const summary = summarizeRecords(
      [createTally('2027-01-01', 50, updatedAt)],
      [createTally('2027-01-01', 30, 2)],
    );

    expect(summary.hasChanges).toBe(false);
  },
);

it('ignores the tombstone of a record that is not stored', () => {
  expect(summarizeRecords([createFavourite(2, true)], []).hasChanges).toBe(
    false,
  );
});

it('reports a favourite that a tombstone removes', () => {
  const summary = summarizeRecords(
    [createFavourite(2, true)],
    [createFavourite(1, false)],
  );

  expect(summary).toMatchObject({
    addedFavouriteCount: 0,
    removedFavouriteCount: 1,
  });
});

it('changes only the preferences that have their default value', () => {
  const preferences = preferencesSchema.parse({
    ...DEFAULT_SETTINGS,
    appearance: 'dark',
    hapticsOn: false,
  });

  const summary = summarizeImport(
    {exportedAt: 0, preferences, records: []},
    [],
    {...DEFAULT_SETTINGS, appearance: 'light', arabicTextSize: 'large'},
  );

  expect(summary.changedSettingNames).toEqual(['hapticsOn']);
});
