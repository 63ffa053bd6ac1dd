export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** A SQLite connection. Statements must run on SQLite 3.28 (Android 11). */
export interface Database {
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs `statements` in one transaction; rejects after a rollback. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

/** Rejects when the file cannot be opened; never deletes or recreates it. */
export type OpenDatabase = () => Promise<Database>;
