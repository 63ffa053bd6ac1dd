import type {Knex} from 'knex';
import type {QueryResult} from 'pg';
import type {SyncRecord} from './recordSchemas.js';
import type {EpochState} from './schemas.js';

interface Batch {
  userId: string;
  dataEpoch: string;
  records: SyncRecord[];
  receivedAt: number;
}

interface UpsertResult extends EpochState {
  /** The stored copy of each record that was not later than it. */
  conflictRecords: SyncRecord[];
  /** The batch has the revisions after this one, one for each record. */
  previousRevision: number;
}

interface ChangeQuery {
  userId: string;
  since: number;
  limit: number;
}

interface ChangeResult extends EpochState {
  /** In ascending order of revision. */
  changes: {revision: number; record: SyncRecord}[];
}

/** Each method is one statement, and returns undefined if the user does not exist. */
export interface SyncStore {
  /** Writes each record that is later than its stored copy, if `dataEpoch` is current. */
  upsertRecords(batch: Batch): Promise<UpsertResult | undefined>;
  findChanges(query: ChangeQuery): Promise<ChangeResult | undefined>;
}

const RECORD_JSON_SQL = `json_build_object(
  'type', type, 'id', id, 'updatedAt', updated_at, 'deleted', deleted, 'data', data
)`;

// The UPDATE reserves a range of revisions and holds the user's row lock until
// the statement commits. Revisions therefore become visible in ascending
// order, and a pull cannot move its cursor past an uncommitted record.
//
// On a conflict the later version is kept, and on a tie the stored one, whose
// revision is lower. A winning stored version is rewritten unchanged so that
// RETURNING includes it: a SELECT here would use a snapshot older than the lock.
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
  ), stored AS (
    INSERT INTO records
      (user_id, type, id, updated_at, deleted, data, revision, received_at)
    SELECT locked_user.id, type, pushed.id, "updatedAt", deleted, data,
      previous_revision + ordinality, :receivedAt
    FROM locked_user, pushed
    WHERE data_epoch = :dataEpoch
    ON CONFLICT (user_id, type, id) DO UPDATE
    SET (updated_at, deleted, data, revision, received_at) = (
      SELECT updated_at, deleted, data, revision, received_at
      FROM (SELECT records.* UNION ALL SELECT excluded.*) AS versions
      ORDER BY updated_at DESC, revision
      LIMIT 1
    )
    RETURNING *
  )
  SELECT data_epoch AS "dataEpoch", deleted_before AS "deletedBefore", (
    SELECT coalesce(json_agg(${RECORD_JSON_SQL}), '[]')
    FROM stored
    WHERE revision <= previous_revision
  ) AS "conflictRecords", previous_revision AS "previousRevision"
  FROM locked_user`;

// The epoch and the records come from one snapshot.
//
// The limit is a subquery so that the planner reads the index in order. With a
// constant limit and statistics that predate a first sync, it sorts the user's
// whole history for every page.
const FIND_CHANGES_SQL = `
  WITH changes AS (
    SELECT revision, ${RECORD_JSON_SQL} AS record
    FROM records
    WHERE user_id = :userId AND revision > :since
    ORDER BY revision
    LIMIT (SELECT CAST(:limit AS integer))
  )
  SELECT data_epoch AS "dataEpoch", deleted_before AS "deletedBefore", (
    SELECT coalesce(json_agg(changes ORDER BY revision), '[]') FROM changes
  ) AS changes
  FROM users
  WHERE id = :userId`;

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

    async findChanges(query): Promise<ChangeResult | undefined> {
      const {rows} = await database.raw<QueryResult<ChangeResult>>(
        FIND_CHANGES_SQL,
        {...query},
      );
      return rows[0];
    },
  };
}
