import {rmSync} from 'node:fs';
import {
  DatabaseCorruptError,
  type Database,
  type SqlStatement,
  type SqlValue,
} from '../../src/platform/database';
import {openSqliteDatabase, renameDatabaseFiles} from '../sqliteDatabase';
import type {FakeClock} from './clock';

/** Real SQLite with switches for slow, failing and corrupt access. */
export function createFakeDatabase(clock: FakeClock, filePath?: string) {
  let sqlite: ReturnType<typeof openSqliteDatabase> | undefined;

  function getSqlite() {
    if (database.isCorrupt) {
      throw new DatabaseCorruptError('Simulated corruption');
    }
    return (sqlite ??= openSqliteDatabase(filePath));
  }

  const database = {
    get connection() {
      return getSqlite().connection;
    },
    writeDelayMs: 0,
    /** How many of the coming writes fail. */
    failingWriteCount: 0,
    isReadFailing: false,
    /** Fails the open and every statement until the database is set aside. */
    isCorrupt: false,
    setAsideCount: 0,

    open: async (): Promise<Database> => {
      getSqlite();
      return database;
    },
    /** A file is renamed to `<filePath>.corrupt-<setAsideCount>`. */
    setAside: async () => {
      sqlite?.connection.close();
      sqlite = undefined;
      database.isCorrupt = false;
      database.setAsideCount += 1;
      if (filePath) {
        renameDatabaseFiles(
          filePath,
          `${filePath}.corrupt-${database.setAsideCount}`,
        );
      }
    },
    deleteCorruptFiles: async () => {
      for (
        let index = 1;
        filePath && index <= database.setAsideCount;
        index++
      ) {
        rmSync(`${filePath}.corrupt-${index}`, {force: true});
      }
    },

    query: async <Row>(sql: string, params?: SqlValue[]) => {
      if (database.isReadFailing) {
        throw new Error('Simulated read failure');
      }
      return getSqlite().query<Row>(sql, params);
    },
    executeBatch: async (statements: Iterable<SqlStatement>) => {
      if (database.writeDelayMs > 0) {
        await clock.createDelay(database.writeDelayMs);
      }
      if (database.failingWriteCount > 0) {
        database.failingWriteCount -= 1;
        throw new Error('Simulated write failure');
      }
      await getSqlite().executeBatch(statements);
    },

    /** Returns the first column of the first row of `sql`. */
    selectValue: (sql: string) =>
      getSqlite().connection.prepare(sql).pluck().get(),
    selectRows: (sql: string) => getSqlite().connection.prepare(sql).all(),
  };
  return database;
}
