import pg from 'pg';

// Connection exception, insufficient resources, operator intervention (which
// includes the statement timeout), the lock timeout, and a server that is
// read-only after a failover.
const UNAVAILABLE_SQLSTATE = /^(08|53|57|55P03|25006)/;

// pg and Knex report a lost connection with a message and no code.
const LOST_CONNECTION_MESSAGE =
  /Connection terminated|Connection ended|not queryable|timeout expired/;

/** Whether `error` means that PostgreSQL is unreachable or busy, so a retry can succeed. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(error.code ?? '')
    );
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isConnectionError);
  }
  return (
    error instanceof Error &&
    ('syscall' in error ||
      error.name === 'KnexTimeoutError' ||
      LOST_CONNECTION_MESSAGE.test(error.message))
  );
}
