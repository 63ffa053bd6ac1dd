import SQLite from 'react-native-sqlite-storage';
import type {ResultSet, SQLError} from 'react-native-sqlite-storage';
import {iterateChunks} from '../../utils/arrays';
import type {Clock} from '../clock';
import {
  createDatabaseError,
  type Database,
  type SqlStatement,
  type SqlValue,
} from '../database';
import type {AppDependencies} from '../dependencies';
import NativeAppSupport from './specs/NativeAppSupport';

const DATABASE_NAME = 'dhakir.db';
const CORRUPT_NAME_PREFIX = 'corrupt-';
const OPEN_TIMEOUT_MS = 10_000;
const STATEMENTS_PER_NATIVE_CALL = 50;
/** Always fails, because `RAISE` is valid only in a trigger. */
const FAILING_SQL = "SELECT RAISE(ABORT, 'Rollback requested')";

interface Transaction {
  executeSql(
    sql: string,
    params: SqlValue[],
    onSuccess?: (transaction: Transaction) => void,
  ): void;
}

/**
 * The library's callback API. Its published types give the callbacks of
 * `executeSql` a transaction argument that they never receive.
 */
interface Connection {
  executeSql(
    sql: string,
    params: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: (error: SQLError) => void,
  ): void;
  transaction(
    onStart: (transaction: Transaction) => void,
    onError: (error: SQLError) => void,
    onSuccess: () => void,
  ): void;
  close(onSuccess: () => void, onError: () => void): void;
}

/** The library reports most failures as plain objects. */
function toError({message}: SQLError): Error {
  return createDatabaseError(message);
}

/** Uses callbacks, because the library's promise resolves before the open. */
function openConnection(clock: Clock): Promise<Connection> {
  return new Promise((resolve, reject) => {
    // On iOS a failed `sqlite3_open_v2` invokes neither callback.
    const cancelTimeout = clock.startTimer(() => {
      reject(
        new Error(`Opening ${DATABASE_NAME} exceeded ${OPEN_TIMEOUT_MS} ms.`),
      );
    }, OPEN_TIMEOUT_MS);

    SQLite.openDatabase(
      // The default location is excluded from iOS backups.
      {name: DATABASE_NAME, location: 'Library'},
      connection => {
        cancelTimeout();
        resolve(connection as unknown as Connection);
      },
      error => {
        cancelTimeout();
        reject(toError(error));
      },
    );
  });
}

function closeConnection(connection: Connection): Promise<void> {
  return new Promise((resolve, reject) => {
    const close = (): void =>
      connection.close(resolve, () =>
        reject(new Error(`Closing ${DATABASE_NAME} failed.`)),
      );
    // `close` fails during a transaction, so it queues behind an empty one.
    connection.transaction(() => undefined, close, close);
  });
}

/**
 * The library commits when a statement's callback adds no further statement, so
 * the last statement of each chunk adds the next chunk.
 */
function executeBatch(
  connection: Connection,
  statements: Iterable<SqlStatement>,
): Promise<void> {
  const chunks = iterateChunks(statements, STATEMENTS_PER_NATIVE_CALL);
  let iteratorError: unknown;

  function addNextChunk(transaction: Transaction): void {
    try {
      const chunk: SqlStatement[] = chunks.next().value ?? [];
      chunk.forEach(({sql, params = []}, index) => {
        const isLast = index === chunk.length - 1;
        transaction.executeSql(sql, params, isLast ? addNextChunk : undefined);
      });
    } catch (error) {
      // The library ignores a callback's exception, and would commit.
      iteratorError = error;
      transaction.executeSql(FAILING_SQL, []);
    }
  }

  return new Promise((resolve, reject) => {
    connection.transaction(
      addNextChunk,
      error => reject(iteratorError ?? toError(error)),
      resolve,
    );
  });
}

function createDatabase(connection: Connection): Database {
  return {
    query: (sql, params = []) =>
      new Promise((resolve, reject) => {
        connection.executeSql(
          sql,
          params,
          result => resolve(result.rows.raw()),
          error => reject(toError(error)),
        );
      }),
    executeBatch: statements => executeBatch(connection, statements),
  };
}

export function createDatabaseAccess(
  clock: Clock,
): Pick<
  AppDependencies,
  'openDatabase' | 'setDatabaseAside' | 'deleteCorruptDatabases'
> {
  let connection: Connection | null = null;

  return {
    openDatabase: async () => {
      connection = await openConnection(clock);
      return createDatabase(connection);
    },
    setDatabaseAside: async () => {
      if (connection !== null) {
        await closeConnection(connection);
        connection = null;
      }
      await NativeAppSupport.renameDatabase(
        DATABASE_NAME,
        `${CORRUPT_NAME_PREFIX}${clock.now()}-${DATABASE_NAME}`,
      );
    },
    deleteCorruptDatabases: () =>
      NativeAppSupport.deleteDatabases(CORRUPT_NAME_PREFIX),
  };
}
