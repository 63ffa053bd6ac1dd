import {randomUUID} from 'node:crypto';
import {
  createSessionRecords,
  createSyncedDevice,
  createTallyRecord,
  loadEntryTallyIds,
} from '../../../test/historyRecords';
import {loadAllRecords} from '../../../test/loadAllRecords';
import {syncedRecordSchema, type SyncedRecord} from '../../model/sync/records';
import type {SyncAccount} from '../../model/sync/syncAccount';
import type {Database} from '../../platform/database';
import {buildEntryDeletion, buildManualEntryWrite} from './entryStatements';
import {loadPendingRecords} from './syncRepository';

const TODAY = '2027-01-10';
const YESTERDAY = '2027-01-09';
const PARENT_ID = randomUUID();

function loadUploads(database: Database) {
  const account = {lastCleanContact: null} as SyncAccount;
  const query = {limit: 10, now: 0, sentRecords: []};
  return loadPendingRecords(database, account, query);
}

describe('buildManualEntryWrite', () => {
  async function writeEntry(date: string) {
    const {database, clock} = await createSyncedDevice([]);
    const statements = buildManualEntryWrite(
      {
        sessionId: PARENT_ID,
        deviceId: 'phone',
        date,
        dhikrId: null,
        label: 'Beads',
        count: 500,
      },
      TODAY,
      clock,
    );
    await database.executeBatch(statements);
    return {database, statements};
  }

  it('writes a valid pending closed session and tally', async () => {
    const {database} = await writeEntry(YESTERDAY);

    const records = await loadUploads(database);

    expect(
      records.map(record => syncedRecordSchema.parse(record)),
    ).toMatchObject([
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

  it('adds nothing when the write is repeated', async () => {
    const {database, statements} = await writeEntry(TODAY);

    await database.executeBatch(statements);

    expect(database.selectValue('SELECT total FROM daily_totals')).toBe(500);
  });
});

describe('buildEntryDeletion', () => {
  async function deleteEntry(records: SyncedRecord[]) {
    const {database, clock} = await createSyncedDevice(records);
    const tallyIds = await loadEntryTallyIds(database, {
      parentId: PARENT_ID,
      date: TODAY,
    });
    await database.executeBatch(buildEntryDeletion(tallyIds, clock.now()));
    return database;
  }

  it("leaves only the id and the version of every device's tally", async () => {
    const tallies = [
      createTallyRecord(PARENT_ID, TODAY, 3, {deviceId: 'phone'}),
      createTallyRecord(PARENT_ID, TODAY, 5),
    ];

    const database = await deleteEntry(tallies);

    expect(await loadUploads(database)).toEqual(
      tallies.map(({type, id}) => ({
        type,
        id,
        updatedAt: expect.any(Number),
        deleted: true,
      })),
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

  it("keeps an emptied session, which names another device's unsent taps", async () => {
    const database = await deleteEntry(
      createSessionRecords(TODAY, 5, {id: PARENT_ID}),
    );

    expect(await loadAllRecords(database)).toMatchObject([
      {type: 'counterSession', deleted: false},
      {type: 'tally', deleted: true},
    ]);
  });
});
