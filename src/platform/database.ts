export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** SQLite reported `SQLITE_CORRUPT` or `SQLITE_NOTADB`. */
export class DatabaseCorruptError extends Error {
  name = 'DatabaseCorruptError';
}

// react-native-sqlite-storage passes on SQLite's message, not its result code.
const CORRUPTION_MESSAGE =
  /database disk image is malformed|malformed database schema|file is not a database/;

export function createDatabaseError(sqliteMessage: string): Error {
  return CORRUPTION_MESSAGE.test(sqliteMessage)
    ? new DatabaseCorruptError(sqliteMessage)
    : new Error(sqliteMessage);
}

/**
 * A SQLite connection. Statements must run on SQLite 3.28 (Android 11). The
 * open and any statement can reject with `DatabaseCorruptError`.
 */
export interface Database {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /**
   * Runs `statements` in one transaction; rejects after a rollback. They are
   * read as they run, so a generator need not hold them all in memory.
   */
  executeBatch(statements: Iterable<SqlStatement>): Promise<void>;
}

/** Rejects when the file cannot be opened; never deletes or recreates it. */
export type OpenDatabase = () => Promise<Database>;
