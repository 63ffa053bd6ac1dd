import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type {
  Database,
  OpenDatabase,
  SqlValue,
} from '../../src/platform/database';

/** localStorage is written synchronously and holds about 12,000 rows. */
type DatabaseLocation = 'localStorage' | 'memory';

async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const {oo1} = await initializeSqlite();
  const connection =
    location === 'memory'
      ? new oo1.DB(':memory:')
      : new oo1.JsStorageDb('local');
  const runStatement = (sql: string, params: SqlValue[] = []): unknown[] =>
    connection.selectObjects(sql, params.length > 0 ? params : undefined);

  return {
    query: async <Row>(sql: string, params?: SqlValue[]) =>
      runStatement(sql, params) as Row[],
    executeBatch: async statements =>
      connection.transaction(() =>
        statements.forEach(({sql, params}) => runStatement(sql, params)),
      ),
  };
}

/** Every call returns one connection, so an in-memory database keeps its rows. */
export function createDatabaseOpener(location: DatabaseLocation): OpenDatabase {
  let database: Promise<Database> | undefined;
  return () => (database ??= openDatabase(location));
}
