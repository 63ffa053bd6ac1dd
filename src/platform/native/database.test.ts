import BetterSqlite from 'better-sqlite3';
import {NativeModules} from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import {createSystemClock} from '../systemClock';
import {openDatabase} from './database';

// The library's JavaScript runs unchanged, on a native module over real SQLite.
function installNativeModule() {
  const sqlite = new BetterSqlite(':memory:');

  function execute({sql, params}) {
    try {
      const statement = sqlite.prepare(sql);
      const result = statement.reader
        ? {rows: statement.all(params)}
        : {rowsAffected: statement.run(params).changes};
      return {type: 'success', result};
    } catch (error) {
      return {type: 'error', result: {message: error.message}};
    }
  }

  // As in the patched native code, no statement runs after the first failure.
  function executeBatch({executes}, onSuccess) {
    let result;
    onSuccess(
      executes.map(request => {
        result = result?.type === 'error' ? result : execute(request);
        return result;
      }),
    );
  }

  NativeModules.SQLite = {
    open: jest.fn((_options, onSuccess) => onSuccess()),
    delete: (_options, onSuccess) => onSuccess(),
    backgroundExecuteSqlBatch: jest.fn(executeBatch),
  };
}

const clock = createSystemClock(() => 'UTC');

async function openWithTable() {
  const database = await openDatabase(clock);
  await database.executeBatch([
    {sql: 'CREATE TABLE tally (count INTEGER UNIQUE)'},
  ]);
  return database;
}

function createInsert(count: number) {
  return {sql: 'INSERT INTO tally VALUES (?)', params: [count]};
}

function failNativeCall(_options, _onSuccess, onError) {
  onError('database not open');
}

beforeEach(installNativeModule);

afterEach(() => {
  jest.useRealTimers();
  // Makes the library forget its open connection.
  SQLite.deleteDatabase({name: 'dhakir.db', location: 'Library'});
});

describe('openDatabase', () => {
  it('uses the location that iOS backs up', async () => {
    await openDatabase(clock);

    expect(NativeModules.SQLite.open.mock.calls[0][0].dblocation).toBe('libs');
  });

  it('rejects when the open fails, and can be retried', async () => {
    NativeModules.SQLite.open.mockImplementationOnce(failNativeCall);

    await expect(openDatabase(clock)).rejects.toThrow('Could not open');
    await expect(openWithTable()).resolves.toBeDefined();
  });

  it('times out when the open never calls back, and can be retried', async () => {
    jest.useFakeTimers();
    NativeModules.SQLite.open.mockImplementationOnce(() => {});

    const firstAttempt = openDatabase(clock);
    jest.runAllTimers();

    await expect(firstAttempt).rejects.toThrow('exceeded 10000 ms');
    await expect(openDatabase(clock)).resolves.toBeDefined();
  });

  it('returns the rows that a batch wrote', async () => {
    const database = await openWithTable();

    await database.executeBatch([createInsert(33), createInsert(34)]);

    expect(
      await database.query('SELECT count FROM tally WHERE count > ?', [33]),
    ).toEqual([{count: 34}]);
  });

  it('rolls back a batch in which one statement fails', async () => {
    const database = await openWithTable();

    const batch = database.executeBatch([1, 1, 2].map(createInsert));

    await expect(batch).rejects.toThrow('UNIQUE constraint failed');
    expect(await database.query('SELECT count FROM tally')).toEqual([]);
  });

  it('reports a full disk, after which SQLite rolls back by itself', async () => {
    const database = await openWithTable();
    await database.query('PRAGMA max_page_count = 4');

    const batch = database.executeBatch([
      createInsert(1),
      {sql: 'INSERT INTO tally VALUES (zeroblob(100000))'},
      createInsert(2),
    ]);

    await expect(batch).rejects.toThrow('database or disk is full');
    await database.executeBatch([createInsert(3)]);
    expect(await database.query('SELECT * FROM tally')).toEqual([{count: 3}]);
  });

  it('rolls back after a COMMIT that leaves the transaction open', async () => {
    const database = await openWithTable();
    await database.executeBatch([
      {
        sql: `CREATE TABLE child (
          count REFERENCES tally (count) DEFERRABLE INITIALLY DEFERRED)`,
      },
    ]);

    const batch = database.executeBatch([
      createInsert(1),
      {sql: 'INSERT INTO child VALUES (2)'},
    ]);

    await expect(batch).rejects.toThrow('FOREIGN KEY constraint failed');
    await database.executeBatch([createInsert(3)]);
    expect(await database.query('SELECT * FROM tally')).toEqual([{count: 3}]);
  });

  it('recovers from a transaction that was left open', async () => {
    const database = await openWithTable();
    await database.query('BEGIN');

    const batch = database.executeBatch([createInsert(1)]);

    await expect(batch).rejects.toThrow('within a transaction');
    await database.executeBatch([createInsert(3)]);
    expect(await database.query('SELECT * FROM tally')).toEqual([{count: 3}]);
  });

  it.each([
    ['query', database => database.query('SELECT * FROM tally')],
    ['batch', database => database.executeBatch([createInsert(1)])],
  ])('rejects a %s that the native module refuses', async (_name, request) => {
    const database = await openWithTable();
    NativeModules.SQLite.backgroundExecuteSqlBatch.mockImplementationOnce(
      failNativeCall,
    );

    await expect(request(database)).rejects.toThrow('database not open');
    expect(await database.query('SELECT * FROM tally')).toEqual([]);
  });

  it('rejects a failed query and runs the next one', async () => {
    const database = await openDatabase(clock);

    const query = database.query('SELECT * FROM missing');

    await expect(query).rejects.toThrow('no such table');
    expect(await database.query('SELECT 1 AS one')).toEqual([{one: 1}]);
  });
});
