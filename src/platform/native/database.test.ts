import fs from 'node:fs';
import {NativeModules} from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import {createSqliteModule} from '../../../test/native/sqliteModule';
import {renameDatabaseFiles} from '../../../test/sqliteDatabase';
import {setUpTemporaryDirectory} from '../../../test/temporaryDirectory';
import {DatabaseCorruptError} from '../database';
import {createDatabaseAccess} from './database';
import NativeAppSupport from './specs/NativeAppSupport';

jest.mock('./specs/NativeAppSupport', () => ({
  renameDatabase: jest.fn(),
  deleteDatabases: jest.fn(),
}));

const PAGE_SIZE = 4096;
const SET_ASIDE_NAME = 'corrupt-1000-dhakir.db';

const getPath = setUpTemporaryDirectory();
const clock = {
  now: () => 1000,
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
let access: ReturnType<typeof createDatabaseAccess>;

async function openWithTable() {
  const database = await access.openDatabase();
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

/** Writes a database with one row, then overwrites it from `offset` to its end. */
async function writeCorruptFile(offset: number) {
  const database = await openWithTable();
  await database.executeBatch([createInsert(1)]);
  await access.setDatabaseAside();
  const bytes = fs.readFileSync(getPath(SET_ASIDE_NAME)).fill(0xff, offset);
  fs.rmSync(getPath(SET_ASIDE_NAME));
  fs.writeFileSync(getPath('dhakir.db'), bytes);
  return bytes;
}

// The library's JavaScript runs unchanged.
beforeEach(() => {
  NativeModules.SQLite = createSqliteModule(getPath('dhakir.db'));
  jest
    .mocked(NativeAppSupport.renameDatabase)
    .mockImplementation(async (name, targetName) =>
      renameDatabaseFiles(getPath(name), getPath(targetName)),
    );
  access = createDatabaseAccess(clock);
});

afterEach(() => {
  jest.useRealTimers();
  // Makes the library forget its open connection.
  SQLite.deleteDatabase({name: 'dhakir.db', location: 'Library'});
});

describe('openDatabase', () => {
  it('uses the location that iOS backs up', async () => {
    await access.openDatabase();

    expect(NativeModules.SQLite.open.mock.calls[0][0].dblocation).toBe('libs');
  });

  it('rejects when the open fails, and can be retried', async () => {
    NativeModules.SQLite.open.mockImplementationOnce(failNativeCall);

    await expect(access.openDatabase()).rejects.toThrow('Could not open');
    await expect(openWithTable()).resolves.toBeDefined();
  });

  it('times out when the open never calls back, and can be retried', async () => {
    jest.useFakeTimers();
    NativeModules.SQLite.open.mockImplementationOnce(() => {});

    const firstAttempt = access.openDatabase();
    jest.runAllTimers();

    await expect(firstAttempt).rejects.toThrow('exceeded 10000 ms');
    await expect(access.openDatabase()).resolves.toBeDefined();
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
    const database = await access.openDatabase();

    const query = database.query('SELECT * FROM missing');

    await expect(query).rejects.toThrow('no such table');
    expect(await database.query('SELECT 1 AS one')).toEqual([{one: 1}]);
  });
});

describe('a corrupt database', () => {
  it.each([
    ['header', 0],
    ['schema', 100],
  ])(
    'is reported at the open when its %s is damaged',
    async (_name, offset) => {
      await writeCorruptFile(offset);

      await expect(access.openDatabase()).rejects.toThrow(DatabaseCorruptError);
    },
  );

  it.each([
    ['query', database => database.query('SELECT * FROM tally')],
    ['batch', database => database.executeBatch([createInsert(2)])],
  ])('is reported by a %s on a damaged table', async (_name, request) => {
    await writeCorruptFile(PAGE_SIZE);
    const database = await access.openDatabase();

    await expect(request(database)).rejects.toThrow(DatabaseCorruptError);
  });

  it('is not inferred from another failure', async () => {
    const database = await access.openDatabase();

    const error = await database
      .query('SELECT * FROM missing')
      .catch(cause => cause);

    expect(error.name).toBe('Error');
  });
});

describe('setDatabaseAside', () => {
  it.each([
    ['failed to open', 0],
    ['is open', PAGE_SIZE],
  ])('keeps a file that %s, and starts an empty one', async (_name, offset) => {
    const expectedBytes = await writeCorruptFile(offset);
    await Promise.allSettled([access.openDatabase()]);

    await access.setDatabaseAside();

    const database = await access.openDatabase();
    expect(await database.query('SELECT * FROM sqlite_master')).toEqual([]);
    expect(fs.readFileSync(getPath(SET_ASIDE_NAME))).toEqual(expectedBytes);
  });

  it('waits for a batch that is in progress', async () => {
    const database = await openWithTable();

    const batch = database.executeBatch([createInsert(1)]);

    await expect(access.setDatabaseAside()).resolves.toBeUndefined();
    await expect(batch).resolves.toBeUndefined();
  });

  it('can be retried after the rename fails', async () => {
    await openWithTable();
    jest
      .mocked(NativeAppSupport.renameDatabase)
      .mockRejectedValueOnce(new Error('Permission denied'));

    await expect(access.setDatabaseAside()).rejects.toThrow(
      'Permission denied',
    );
    await access.setDatabaseAside();

    expect(fs.readdirSync(getPath(''))).toEqual([SET_ASIDE_NAME]);
  });
});

describe('deleteCorruptDatabases', () => {
  it('deletes the renamed file and keeps the current one', async () => {
    jest
      .mocked(NativeAppSupport.deleteDatabases)
      .mockImplementation(async namePrefix =>
        fs
          .readdirSync(getPath(''))
          .filter(name => name.startsWith(namePrefix))
          .forEach(name => fs.rmSync(getPath(name))),
      );
    await openWithTable();
    await access.setDatabaseAside();
    fs.writeFileSync(getPath('dhakir.db'), '');

    await access.deleteCorruptDatabases();

    expect(fs.readdirSync(getPath(''))).toEqual(['dhakir.db']);
  });
});
