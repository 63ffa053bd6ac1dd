import type {Knex} from 'knex';
import pg, {type QueryResult} from 'pg';
import type {WriteQueue} from '../database/writeQueue.js';
import {ApiError} from '../http/errors.js';
import type {SyncRecord} from './recordSchemas.js';
import type {EpochState} from './schemas.js';
import {FIND_CHANGES_SQL, UPSERT_RECORDS_SQL} from './statements.js';

export interface AccountState extends EpochState {
  /** The highest version that had pushed before this request. */
  protocolVersion: number;
}

interface Batch {
  userId: string;
  protocolVersion: number;
  dataEpoch: string;
  records: SyncRecord[];
  now: number;
  /** The time that the records' ages count back from. */
  ageOrigin: number;
}

interface UpsertResult extends AccountState {
  /** The stored copy of each record that did not win over it. */
  conflictRecords: SyncRecord[];
  /** The batch has the revisions after this one, one for each record. */
  previousRevision: number;
  lastReceivedAt: number;
}

interface ChangeQuery {
  userId: string;
  since: number;
  maxRecordCount: number;
  /** The page ends with the record that reaches this size. */
  maxByteCount: number;
}

interface ChangePage extends AccountState {
  /** In ascending order of revision. */
  records: SyncRecord[];
  /** Equals `since` if the page is empty. */
  lastRevision: number;
  lastReceivedAt: number;
  hasMore: boolean;
}

/** Each method is one statement, and returns undefined if the user does not exist. */
export interface SyncStore {
  /**
   * Writes each record that wins over its stored copy, if the account accepts
   * `dataEpoch` and `protocolVersion`. Throws a 403 and writes nothing if the
   * batch would grow the account past its quota.
   */
  upsertRecords(batch: Batch): Promise<UpsertResult | undefined>;
  findChanges(query: ChangeQuery): Promise<ChangePage | undefined>;
}

export function createSyncStore(
  database: Knex,
  writeQueue: WriteQueue,
  quotaBytes: number,
): SyncStore {
  function convertQuotaError(error: unknown): never {
    if (
      error instanceof pg.DatabaseError &&
      error.constraint === 'users_quota'
    ) {
      throw new ApiError(
        'quota_exceeded',
        `The push would grow the account past its quota of ${quotaBytes} bytes.`,
      );
    }
    throw error;
  }

  return {
    async upsertRecords(batch): Promise<UpsertResult | undefined> {
      const statement = database
        .raw<QueryResult<UpsertResult>>(UPSERT_RECORDS_SQL, {
          ...batch,
          records: JSON.stringify(batch.records),
          recordCount: batch.records.length,
          quotaBytes,
        })
        // A named statement is parsed once per connection.
        .options({name: 'upsert_records'});
      const {rows} = await writeQueue.runWrite(batch.userId, () =>
        statement.catch(convertQuotaError),
      );
      return rows[0];
    },

    async findChanges(query): Promise<ChangePage | undefined> {
      const {rows} = await database
        .raw<QueryResult<ChangePage>>(FIND_CHANGES_SQL, {...query})
        .options({name: 'find_changes'});
      return rows[0];
    },
  };
}
