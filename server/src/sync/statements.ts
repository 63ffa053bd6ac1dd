const ACCOUNT_STATE_SQL = `data_epoch AS "dataEpoch",
  deleted_before AS "deletedBefore", protocol_version AS "protocolVersion"`;

const RECORD_JSON_SQL = `CASE WHEN data IS NULL
  THEN json_build_object(
    'type', type, 'id', id, 'updatedAt', updated_at, 'deleted', deleted)
  ELSE json_build_object(
    'type', type, 'id', id, 'updatedAt', updated_at, 'deleted', deleted, 'data', data)
  END`;

// Sorts the winning version of a record first: a final one, then the later
// one, then the one with the lower revision, which is the stored one. Protocol
// version 1 has no final versions, because its apps reuse a deleted tally's id.
const VERSION_ORDER_SQL = `
  :protocolVersion > 1 AND CASE type
    WHEN 'tally' THEN deleted
    WHEN 'counterSession' THEN NOT deleted AND data ->> 'status' = 'closed'
    ELSE false
  END DESC, updated_at DESC, revision`;

// The user's row lock is held until the statement commits. Revisions therefore
// become visible in ascending order, and a pull cannot move its cursor past an
// uncommitted record.
//
// The statement's snapshot is older than that lock, so current values come
// only from locked_user and from RETURNING. For that reason a winning stored
// version is rewritten unchanged, and a row keeps its previous byte count.
//
// The users_quota constraint fails the statement if byte_count exceeds
// byte_limit, which is never below what the account already holds.
export const UPSERT_RECORDS_SQL = `
  WITH locked_user AS (
    SELECT id, data_epoch, deleted_before, protocol_version, revision, byte_count
    FROM users WHERE id = :userId FOR NO KEY UPDATE
  ), accepted_user AS (
    SELECT * FROM locked_user
    WHERE data_epoch = :dataEpoch AND protocol_version <= :protocolVersion
  ), pushed AS (
    SELECT accepted_user.id AS user_id, type, input.id, updated_at, deleted, data,
      accepted_user.revision + ordinality AS revision, import_age_ms,
      least(:now, :ageOrigin - coalesce(import_age_ms, change_age_ms, 0)) AS received_at
    FROM accepted_user, ROWS FROM (
      json_to_recordset(:records) AS (type text, id text, "updatedAt" bigint,
        deleted boolean, data json, "importAgeMs" bigint, "changeAgeMs" bigint)
    ) WITH ORDINALITY
      AS input (type, id, updated_at, deleted, data, import_age_ms, change_age_ms,
        ordinality)
  ), stored AS (
    INSERT INTO records
      (user_id, type, id, updated_at, deleted, data, revision, received_at)
    SELECT DISTINCT ON (type, id) user_id, type, id, updated_at, deleted, data,
      revision, received_at
    FROM pushed
    ORDER BY type, id, ${VERSION_ORDER_SQL}
    ON CONFLICT (user_id, type, id) DO UPDATE
    SET previous_byte_count = records.byte_count,
      (updated_at, deleted, data, revision, received_at) = (
        SELECT updated_at, deleted, data, revision, CASE
          WHEN (type, id) IN (SELECT type, id FROM pushed WHERE import_age_ms >= 0)
            THEN greatest(records.received_at, excluded.received_at)
          WHEN type = 'tally' AND :protocolVersion > 1 THEN records.received_at
          ELSE greatest(records.received_at, received_at)
        END
        FROM (SELECT records.* UNION ALL SELECT excluded.*) AS versions
        ORDER BY ${VERSION_ORDER_SQL}
        LIMIT 1
      )
    RETURNING *
  ), summary AS (
    SELECT coalesce(sum(stored.byte_count - previous_byte_count), 0) AS added_bytes,
      coalesce(max(received_at), 0) AS last_received_at,
      coalesce(json_agg(${RECORD_JSON_SQL}) FILTER (
        WHERE revision <= (SELECT revision FROM locked_user)
      ), '[]') AS conflict_records
    FROM stored
  ), updated_user AS (
    UPDATE users SET
      revision = accepted_user.revision + :recordCount,
      protocol_version = :protocolVersion,
      byte_count = accepted_user.byte_count + added_bytes,
      byte_limit = greatest(accepted_user.byte_count, :quotaBytes)
    FROM accepted_user, summary
    WHERE users.id = :userId
  )
  SELECT ${ACCOUNT_STATE_SQL}, revision AS "previousRevision",
    conflict_records AS "conflictRecords", last_received_at AS "lastReceivedAt"
  FROM locked_user, summary`;

// The epoch and the records come from one snapshot.
//
// The limit is a subquery so that the planner reads the index in order. With a
// constant limit and statistics that predate a first sync, it sorts the user's
// whole history for every page. Its additional row shows whether a page follows.
export const FIND_CHANGES_SQL = `
  WITH changes AS (
    SELECT *, row_number() OVER preceding_rows <= :maxRecordCount
      AND sum(byte_count) OVER preceding_rows - byte_count < :maxByteCount AS is_in_page
    FROM (
      SELECT * FROM records
      WHERE user_id = :userId AND revision > :since
      ORDER BY revision
      LIMIT (SELECT CAST(:maxRecordCount AS integer) + 1)
    ) AS candidates
    WINDOW preceding_rows AS (ORDER BY revision ROWS UNBOUNDED PRECEDING)
  ), page AS (
    SELECT coalesce(json_agg(${RECORD_JSON_SQL} ORDER BY revision), '[]') AS records,
      coalesce(max(revision), :since) AS "lastRevision",
      coalesce(max(received_at), 0) AS "lastReceivedAt"
    FROM changes WHERE is_in_page
  )
  SELECT ${ACCOUNT_STATE_SQL}, page.*,
    EXISTS (SELECT FROM changes WHERE NOT is_in_page) AS "hasMore"
  FROM users, page
  WHERE id = :userId`;
