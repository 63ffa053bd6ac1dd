import type {Knex} from 'knex';
import type {QueryResult} from 'pg';
import type {SyncRecord} from './recordSchemas.js';
import type {EpochState} from './schemas.js';

type RecordKey = Pick<SyncRecord, 'type' | 'id'>;

interface Batch {
  userId: string;
  dataEpoch: string;
  records: SyncRecord[];
  receivedAt: number;
}

interface UpsertResult extends EpochState {
  /** The records that were not written. */
  conflictKeys: RecordKey[];
}

interface PageQuery {
  userId: string;
  since: number;
  pageSize: number;
}

interface Page extends EpochState {
  records: SyncRecord[];
  cursor: number;
  hasMore: boolean;
}

export interface SyncStore {
  /**
   * Writes each record that is later than its stored copy, provided that
   * `dataEpoch` is current. Returns undefined if the user does not exist.
   */
  upsertRecords(batch: Batch): Promise<UpsertResult | undefined>;
  findRecords(userId: string, keys: RecordKey[]): Promise<SyncRecord[]>;
  /** Returns undefined if the user does not exist. */
  findPage(query: PageQuery): Promise<Page | undefined>;
}

// The UPDATE reserves a range of revisions and holds the user's row lock until
// the statement commits. Revisions therefore become visible in ascending
// order, and a pull cannot move its cursor past an uncommitted record.
const UPSERT_RECORDS_SQL = `
  WITH locked_user AS (
    UPDATE users SET revision = revision + :recordCount
    WHERE id = :userId
    RETURNING id, data_epoch, deleted_before,
      revision - :recordCount AS previous_revision
  ), pushed AS (
    SELECT * FROM ROWS FROM (
      json_to_recordset(:records)
        AS (type text, id text, "updatedAt" bigint, deleted boolean, data json)
    ) WITH ORDINALITY
  ), written AS (
    INSERT INTO records
      (user_id, type, id, updated_at, deleted, data, revision, received_at)
    SELECT locked_user.id, type, pushed.id, "updatedAt", deleted, data,
      previous_revision + ordinality, :receivedAt
    FROM locked_user, pushed
    WHERE data_epoch = :dataEpoch
    ON CONFLICT (user_id, type, id) DO UPDATE SET
      updated_at = excluded.updated_at,
      deleted = excluded.deleted,
      data = excluded.data,
      revision = excluded.revision,
      received_at = excluded.received_at
    WHERE excluded.updated_at > records.updated_at
    RETURNING type, id
  ), conflicts AS (
    SELECT type, id FROM pushed EXCEPT SELECT type, id FROM written
  )
  SELECT data_epoch AS "dataEpoch", deleted_before AS "deletedBefore",
    (SELECT coalesce(json_agg(conflicts), '[]') FROM conflicts) AS "conflictKeys"
  FROM locked_user`;

// LIMIT keeps the subquery a primary-key lookup per key. A plain join can scan
// all of the user's records while the table statistics are out of date.
const FIND_RECORDS_SQL = `
  SELECT stored.*
  FROM json_to_recordset(:keys) AS key (type text, id text), LATERAL (
    SELECT type, id, updated_at AS "updatedAt", deleted, data
    FROM records
    WHERE user_id = :userId AND type = key.type AND id = key.id
    LIMIT 1
  ) AS stored`;

// One statement, so that the epoch and the records come from one snapshot.
const FIND_PAGE_SQL = `
  WITH page AS (
    SELECT coalesce(max(revision), :since) AS cursor,
      coalesce(json_agg(json_build_object(
        'type', type, 'id', id, 'updatedAt', updated_at,
        'deleted', deleted, 'data', data
      ) ORDER BY revision), '[]') AS records
    FROM (
      SELECT * FROM records
      WHERE user_id = :userId AND revision > :since
      ORDER BY revision
      LIMIT :pageSize
    ) AS changed
  )
  SELECT data_epoch AS "dataEpoch", deleted_before AS "deletedBefore",
    page.records, page.cursor,
    page.cursor < (
      SELECT coalesce(max(revision), 0) FROM records WHERE user_id = :userId
    ) AS "hasMore"
  FROM users, page
  WHERE users.id = :userId`;

export function createSyncStore(database: Knex): SyncStore {
  return {
    async upsertRecords(batch): Promise<UpsertResult | undefined> {
      const {rows} = await database
        .raw<QueryResult<UpsertResult>>(UPSERT_RECORDS_SQL, {
          ...batch,
          records: JSON.stringify(batch.records),
          recordCount: batch.records.length,
        })
        // A named statement is parsed once per connection.
        .options({name: 'upsert_records'});
      return rows[0];
    },

    async findRecords(userId, keys): Promise<SyncRecord[]> {
      const {rows} = await database.raw<QueryResult<SyncRecord>>(
        FIND_RECORDS_SQL,
        {userId, keys: JSON.stringify(keys)},
      );
      return rows;
    },

    async findPage(query): Promise<Page | undefined> {
      const {rows} = await database.raw<QueryResult<Page>>(FIND_PAGE_SQL, {
        ...query,
      });
      return rows[0];
    },
  };
}
