import {randomUUID} from 'node:crypto';
import {
  createGoalRecord,
  createRunRecords,
  createSessionRecords,
  createSyncedDevice,
  createTallyRecord,
} from '../../../test/historyRecords';
import {syncedRecordSchema, type SyncedRecord} from '../../model/sync/records';
import {buildEntryDeletion, buildManualEntryWrite} from './entryStatements';
import {selectRecords} from './recordRepository';
import {RECORD_TYPES} from './recordTables';

const TODAY = '2027-01-10';
const YESTERDAY = '2027-01-09';
const PARENT_ID = randomUUID();

describe('buildManualEntryWrite', () => {
  async function writeEntry(date: string, records: SyncedRecord[] = []) {
    const {database, clock} = await createSyncedDevice(records);
    const statements = buildManualEntryWrite(
      {
        sessionId: PARENT_ID,
        deviceId: 'phone',
        date,
        dhikrId: null,
        label: 'Beads',
        count: 500,
      },
      clock,
    );
    await database.executeBatch(statements);
    return {database, statements};
  }

  it('writes a valid pending goal, closed session and tally', async () => {
    const {database} = await writeEntry(YESTERDAY);

    const records = await Promise.all(
      RECORD_TYPES.map(type =>
        selectRecords(database, type, "WHERE sync_status = 'pending'"),
      ),
    );

    expect(
      records.flat().map(record => syncedRecordSchema.parse(record)),
    ).toMatchObject([
      {type: 'dayGoal', id: YESTERDAY, data: {goal: 100}},
      {type: 'counterSession', data: {status: 'closed', label: 'Beads'}},
      {type: 'tally', data: {date: YESTERDAY, count: 500}},
    ]);
  });

  it.each([
    [TODAY, '2027-01-10T13:00:00+03:00'],
    [YESTERDAY, '2027-01-09T12:00:00+03:00'],
  ])(
    'sets the last tap of an entry on %s to %s',
    async (date, expectedTime) => {
      const {database} = await writeEntry(date);

      expect(database.selectValue('SELECT last_tap_at FROM tallies')).toBe(
        Date.parse(expectedTime),
      );
    },
  );

  it('stores the nearest earlier goal for a past day', async () => {
    const {database} = await writeEntry(YESTERDAY, [
      createGoalRecord('2027-01-01', 300),
    ]);

    expect(database.selectRows('SELECT id, goal FROM day_goals')).toEqual([
      {id: '2027-01-01', goal: 300},
      {id: YESTERDAY, goal: 300},
    ]);
  });

  it('adds nothing when the write is repeated', async () => {
    const {database, statements} = await writeEntry(TODAY);

    await database.executeBatch(statements);

    expect(database.selectValue('SELECT total FROM daily_totals')).toBe(500);
  });
});

describe('buildEntryDeletion', () => {
  async function deleteEntry(records: SyncedRecord[]) {
    const {database, clock} = await createSyncedDevice(records);
    await database.executeBatch(
      buildEntryDeletion(PARENT_ID, TODAY, clock.now()),
    );
    return database;
  }

  it("zeroes every device's tally as a local write, keeping its last tap", async () => {
    const database = await deleteEntry([
      createTallyRecord(PARENT_ID, TODAY, 5, {lastTapAt: 7}),
      createTallyRecord(PARENT_ID, TODAY, 3, {lastTapAt: 7, deviceId: 'phone'}),
    ]);

    expect(
      database.selectRows(
        'SELECT count, last_tap_at, sync_status FROM tallies',
      ),
    ).toEqual(
      Array(2).fill({count: 0, last_tap_at: 7, sync_status: 'pending'}),
    );
  });

  it('keeps the session and the counts of its other days', async () => {
    const database = await deleteEntry([
      ...createSessionRecords(TODAY, 5, {id: PARENT_ID}),
      createTallyRecord(PARENT_ID, YESTERDAY, 3),
    ]);

    expect(database.selectValue('SELECT SUM(count) FROM tallies')).toBe(3);
    expect(database.selectValue('SELECT deleted FROM counter_sessions')).toBe(
      0,
    );
  });

  it.each([
    ['closed', 1],
    ['open', 0],
  ] as const)(
    'gives an emptied %s session deleted = %i',
    async (status, deleted) => {
      const database = await deleteEntry(
        createSessionRecords(TODAY, 5, {id: PARENT_ID, status}),
      );

      expect(database.selectValue('SELECT deleted FROM counter_sessions')).toBe(
        deleted,
      );
    },
  );

  it.each([
    ['completed', 1],
    ['abandoned', 1],
    ['inProgress', 0],
  ] as const)(
    'gives an emptied %s run deleted = %i',
    async (status, deleted) => {
      const database = await deleteEntry(
        createRunRecords(TODAY, [33, 33, 34], {id: PARENT_ID, status}),
      );

      expect(database.selectValue('SELECT deleted FROM sequence_runs')).toBe(
        deleted,
      );
    },
  );
});
