import {NativeModules} from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import {createSqliteModule} from '../../../test/native/sqliteModule';
import {setUpTemporaryDirectory} from '../../../test/temporaryDirectory';
import type {Database} from '../database';
import {createDatabaseAccess} from './database';

jest.mock('./specs/NativeAppSupport', () => ({}));

const getPath = setUpTemporaryDirectory();
const clock = {now: () => 0, startTimer: () => () => undefined};
let database: Database;

function* generateInserts(rowCount: number) {
  for (let count = 0; count < rowCount; count++) {
    yield {sql: 'INSERT INTO tally VALUES (?)', params: [count]};
  }
}

const loadRows = () => database.query('SELECT * FROM tally');

// The library's JavaScript runs unchanged.
beforeEach(async () => {
  NativeModules.SQLite = createSqliteModule(getPath('dhakir.db'));
  database = await createDatabaseAccess(clock).openDatabase();
  await database.query('CREATE TABLE tally (count INTEGER UNIQUE)');
});

afterEach(() => {
  SQLite.deleteDatabase({name: 'dhakir.db', location: 'Library'});
});

it.each([0, 50, 501])('commits %i generated statements', async rowCount => {
  await database.executeBatch(generateInserts(rowCount));

  expect(await loadRows()).toHaveLength(rowCount);
});

it('passes a large batch to the native module in chunks', async () => {
  await database.executeBatch(generateInserts(500));

  const {calls} = NativeModules.SQLite.backgroundExecuteSqlBatch.mock;
  const statementCounts = calls.map(([{executes}]) => executes.length);
  expect(Math.max(...statementCounts)).toBeLessThan(100);
});

it('rolls back the earlier chunks when a statement fails', async () => {
  const batch = database.executeBatch([
    ...generateInserts(500),
    ...generateInserts(1),
  ]);

  await expect(batch).rejects.toThrow('UNIQUE constraint failed');
  expect(await loadRows()).toEqual([]);
});

it.each([0, 500])(
  'rolls back when the generator throws after %i statements',
  async rowCount => {
    function* generateFailingBatch() {
      yield* generateInserts(rowCount);
      throw new Error('Simulated generator failure');
    }

    const batch = database.executeBatch(generateFailingBatch());

    await expect(batch).rejects.toThrow('Simulated generator failure');
    expect(await loadRows()).toEqual([]);
  },
);

it('runs a concurrent query after the last chunk', async () => {
  const batch = database.executeBatch(generateInserts(500));

  expect(await loadRows()).toHaveLength(500);
  await batch;
});
