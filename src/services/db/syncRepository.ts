import {getChangeAge, getImportAge} from '../../model/sync/deletionTimes';
import type {SyncedRecord} from '../../model/sync/records';
import {
  syncMetadataSchema,
  type SyncAccount,
  type SyncMetadata,
} from '../../model/sync/syncAccount';
import type {SyncStatusInput} from '../../model/sync/syncStatus';
import type {Database, SqlStatement} from '../../platform/database';
import {buildMetadataWrite, loadMetadata} from './metadataRepository';
import {parseRow, selectRows} from './recordRepository';
import {getRecordTable, RECORD_TABLES} from './recordTables';
import {buildStatusCondition} from './syncStatements';

const METADATA_KEY = 'sync';

export type PendingRecord = SyncedRecord & {
  importAgeMs?: number;
  changeAgeMs?: number;
};

export async function loadSyncMetadata(
  database: Database,
): Promise<SyncMetadata> {
  const json = await loadMetadata(database, METADATA_KEY);
  return syncMetadataSchema.parse(JSON.parse(json ?? '{}'));
}

export function buildSyncMetadataWrite(metadata: SyncMetadata): SqlStatement {
  return buildMetadataWrite(METADATA_KEY, JSON.stringify(metadata));
}

interface PendingRecordQuery {
  limit: number;
  now: number;
  /**
   * A batch in flight. As many rows are skipped as it has, so a concurrent
   * write can repeat a row, or leave one for a query without `sentRecords`.
   */
  sentRecords: SyncedRecord[];
}

/** Returns at most `limit` records that wait for upload, parents first. */
export async function loadPendingRecords(
  database: Database,
  account: SyncAccount,
  {limit, now, sentRecords}: PendingRecordQuery,
): Promise<PendingRecord[]> {
  const records: PendingRecord[] = [];
  for (const table of RECORD_TABLES) {
    const offset = sentRecords.filter(
      ({type}) => getRecordTable(type) === table,
    ).length;
    const clauseSql = `WHERE ${buildStatusCondition('pending')}
      LIMIT ? OFFSET ?`;
    const params = [limit - records.length, offset];
    for (const row of await selectRows(database, table, clauseSql, params)) {
      const record: PendingRecord = parseRow(table, row);
      if (row.imported_at !== null) {
        record.importAgeMs = getImportAge(account, row.imported_at, now);
      } else if (!(record.type === 'tally' && record.deleted)) {
        // A tally's tombstone has no age, since it outlasts a deletion.
        record.changeAgeMs = getChangeAge(account, row.changed_at, now);
      }
      records.push(record);
    }
  }
  return records;
}

export async function loadMaxTallyRowId(database: Database): Promise<number> {
  const [{rowId}] = await database.query<{rowId: number}>(
    'SELECT COALESCE(MAX(rowid), 0) AS rowId FROM tallies',
  );
  return rowId;
}

function buildUnion(columnSql: string, conditionSql: string): string {
  return RECORD_TABLES.map(
    ({name}) =>
      `SELECT ${columnSql} AS value FROM ${name} WHERE ${conditionSql}`,
  ).join(' UNION ALL ');
}

export async function loadUploadStatus(
  database: Database,
): Promise<Pick<SyncStatusInput, 'hasPendingRecords' | 'failedRecordCount'>> {
  const pendingSql = buildUnion('1', buildStatusCondition('pending'));
  const failedSql = buildUnion('COUNT(*)', buildStatusCondition('failed'));
  const [row] = await database.query<{hasPending: number; failed: number}>(
    `SELECT EXISTS (${pendingSql}) AS hasPending,
      (SELECT SUM(value) FROM (${failedSql})) AS failed`,
  );
  return {
    hasPendingRecords: row.hasPending === 1,
    failedRecordCount: row.failed,
  };
}
