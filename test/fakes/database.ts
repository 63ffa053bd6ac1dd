import type {SqlStatement, SqlValue} from '../../src/platform/database';
import {openSqliteDatabase} from '../sqliteDatabase';
import type {FakeClock} from './clock';

/** Real SQLite with switches for slow and failing access. */
export function createFakeDatabase(clock: FakeClock, filePath?: string) {
  const sqlite = openSqliteDatabase(filePath);
  const database = {
    connection: sqlite.connection,
    writeDelayMs: 0,
    /** How many of the coming writes fail. */
    failingWriteCount: 0,
    isReadFailing: false,

    query: async <Row>(sql: string, params?: SqlValue[]) => {
      if (database.isReadFailing) {
        throw new Error('Simulated read failure');
      }
      return sqlite.query<Row>(sql, params);
    },
    executeBatch: async (statements: SqlStatement[]) => {
      if (database.writeDelayMs > 0) {
        await clock.createDelay(database.writeDelayMs);
      }
      if (database.failingWriteCount > 0) {
        database.failingWriteCount -= 1;
        throw new Error('Simulated write failure');
      }
      await sqlite.executeBatch(statements);
    },

    /** Returns the first column of the first row of `sql`. */
    selectValue: (sql: string) => sqlite.connection.prepare(sql).pluck().get(),
    selectRows: (sql: string) => sqlite.connection.prepare(sql).all(),
  };
  return database;
}
