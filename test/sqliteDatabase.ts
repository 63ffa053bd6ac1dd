import Sqlite from 'better-sqlite3';
import {existsSync, renameSync} from 'node:fs';
import {
  createDatabaseError,
  type Database,
  type SqlValue,
} from '../src/platform/database';

function mapSqliteError<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw createDatabaseError((error as Error).message);
  }
}

/** better-sqlite3 binds numbered parameters, such as ?1, by name. */
export function createBindings(sql: string, params: SqlValue[] = []) {
  return sql.includes('?1')
    ? Object.fromEntries(params.map((value, index) => [index + 1, value]))
    : params;
}

/** Real SQLite behind the app's interface, journalled as on iOS. */
export function openSqliteDatabase(filePath = ':memory:') {
  const connection = new Sqlite(filePath);
  mapSqliteError(() => connection.pragma('journal_mode = WAL'));
  const statements = new Map<string, Sqlite.Statement>();

  function runStatement(sql: string, params?: SqlValue[]) {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    const bindings = createBindings(sql, params);
    return statement.reader ? statement.all(bindings) : statement.run(bindings);
  }

  const runBatch = connection.transaction(
    (batch: Parameters<Database['executeBatch']>[0]) => {
      for (const {sql, params} of batch) {
        runStatement(sql, params);
      }
    },
  );
  const database: Database = {
    query: async <Row>(sql: string, params?: SqlValue[]) =>
      mapSqliteError(() => runStatement(sql, params) as Row[]),
    executeBatch: async batch => mapSqliteError(() => runBatch(batch)),
  };
  return {...database, connection};
}

/** Renames the files of a closed database, as the native modules do. */
export function renameDatabaseFiles(filePath: string, targetPath: string) {
  ['-wal', '-shm', '-journal', '']
    .filter(suffix => existsSync(filePath + suffix))
    .forEach(suffix => renameSync(filePath + suffix, targetPath + suffix));
}
