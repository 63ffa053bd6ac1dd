import Sqlite from 'better-sqlite3';

/** The replies of react-native-sqlite-storage's patched SQLite.m, on real SQLite. */
export function createSqliteModule(filePath: string) {
  let connection: Sqlite.Database | undefined;

  function open(_options, onSuccess, onError) {
    connection = new Sqlite(filePath);
    try {
      connection.pragma('journal_mode = WAL');
      connection.exec('SELECT count(*) FROM sqlite_master');
    } catch (error) {
      connection.close();
      return onError(`Unable to open database: ${error.message}`);
    }
    onSuccess('Database opened');
  }

  function close(_options, onSuccess) {
    connection?.close();
    onSuccess('DB closed');
  }

  function execute({sql, params}) {
    try {
      const statement = connection!.prepare(sql);
      const result = statement.reader
        ? {rows: statement.all(params)}
        : {rowsAffected: statement.run(params).changes};
      return {type: 'success', result};
    } catch (error) {
      return {type: 'error', result: {code: 0, message: error.message}};
    }
  }

  // No statement runs after the first failure.
  function executeBatch({executes}, onSuccess) {
    let result;
    onSuccess(
      executes.map(request => {
        result = result?.type === 'error' ? result : execute(request);
        return result;
      }),
    );
  }

  return {
    open: jest.fn(open),
    close,
    delete: close,
    backgroundExecuteSqlBatch: jest.fn(executeBatch),
  };
}
