import Sqlite from 'better-sqlite3';
import type {Database, SqlValue} from '../src/platform/database';

/** Real SQLite behind the app's interface, journalled as on iOS. */
export function openSqliteDatabase(filePath = ':memory:') {
  const connection = new Sqlite(filePath);
  connection.pragma('journal_mode = WAL');
  const statements = new Map<string, Sqlite.Statement>();

  function runStatement(sql: string, params: SqlValue[] = []) {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    // better-sqlite3 binds numbered parameters, such as ?1, by name.
    const bindings = sql.includes('?1')
      ? Object.fromEntries(params.map((value, index) => [index + 1, value]))
      : params;
    return statement.reader ? statement.all(bindings) : statement.run(bindings);
  }

  const runBatch = connection.transaction(
    (batch: Parameters<Database['executeBatch']>[0]) =>
      batch.forEach(({sql, params}) => runStatement(sql, params)),
  );
  const database: Database = {
    query: async <Row>(sql: string, params?: SqlValue[]) =>
      runStatement(sql, params) as Row[],
    executeBatch: async batch => runBatch(batch),
  };
  return {...database, connection};
}
