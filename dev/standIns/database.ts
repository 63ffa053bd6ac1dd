import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type {
  Database,
  OpenDatabase,
  SqlValue,
} from '../../src/platform/database';

/** localStorage is written synchronously and holds about 12,000 rows. */
type DatabaseLocation = 'localStorage' | 'memory';

const SLOW_READ_DELAY_MS = 30_000;

/** The address's fragment switches these on and off without a reload. */
async function simulateReadFault(): Promise<void> {
  if (parent.location.hash === '#failing-reads') {
    throw new Error('Simulated read failure');
  }
  if (parent.location.hash === '#slow-reads') {
    await new Promise(resolve => setTimeout(resolve, SLOW_READ_DELAY_MS));
  }
}

async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const {oo1} = await initializeSqlite();
  const connection =
    location === 'memory'
      ? new oo1.DB(':memory:')
      : new oo1.JsStorageDb('local');
  const runStatement = (sql: string, params: SqlValue[] = []): unknown[] =>
    connection.selectObjects(sql, params.length > 0 ? params : undefined);

  return {
    query: async <Row>(sql: string, params?: SqlValue[]) => {
      await simulateReadFault();
      return runStatement(sql, params) as Row[];
    },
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
