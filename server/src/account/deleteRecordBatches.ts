import type {Knex} from 'knex';
import type {QueryResult} from 'pg';

const BATCH_SIZE = 10_000;

interface BatchResult {
  lastRevision: number | null;
  byteCount: number;
}

/**
 * Deletes the records of `userId` that match `condition`, and returns their
 * size in bytes. Batches keep each statement within the statement timeout for
 * an account of any size. `transaction` must hold the user's row lock.
 */
export async function deleteRecordBatches(
  transaction: Knex.Transaction,
  userId: string,
  condition: Knex.Raw,
): Promise<number> {
  let byteCount = 0;
  let since: number | null = 0;
  while (since !== null) {
    // The limit is a subquery so that the planner reads the index in order.
    const {rows}: QueryResult<BatchResult> = await transaction.raw(
      `WITH batch AS (
         SELECT max(revision) AS last_revision FROM (
           SELECT revision FROM records
           WHERE user_id = :userId AND revision > :since
           ORDER BY revision LIMIT (SELECT ${BATCH_SIZE})
         ) AS revisions
       ), removed AS (
         DELETE FROM records
         WHERE user_id = :userId AND revision > :since
           AND revision <= (SELECT last_revision FROM batch) AND (:condition)
         RETURNING byte_count
       )
       SELECT (SELECT last_revision FROM batch) AS "lastRevision",
         coalesce(sum(byte_count), 0) AS "byteCount"
       FROM removed`,
      {userId, since, condition},
    );
    const [batch] = rows as [BatchResult];
    byteCount += batch.byteCount;
    since = batch.lastRevision;
  }
  return byteCount;
}
