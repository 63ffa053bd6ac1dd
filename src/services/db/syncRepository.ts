import type {SyncedRecord} from '../../model/sync/records';
import {
  syncMetadataSchema,
  type SyncMetadata,
} from '../../model/sync/syncAccount';
import type {SyncStatusInput} from '../../model/sync/syncStatus';
import type {Database, SqlStatement} from '../../platform/database';
import {buildMetadataWrite, loadMetadata} from './metadataRepository';
import {selectRecords} from './recordRepository';
import {RECORD_TYPES} from './recordTables';
import {buildStatusCondition, TABLE_NAMES} from './syncStatements';

const METADATA_KEY = 'sync';

export async function loadSyncMetadata(
  database: Database,
): Promise<SyncMetadata> {
  const json = await loadMetadata(database, METADATA_KEY);
  return syncMetadataSchema.parse(JSON.parse(json ?? '{}'));
}

export function buildSyncMetadataWrite(metadata: SyncMetadata): SqlStatement {
  return buildMetadataWrite(METADATA_KEY, JSON.stringify(metadata));
}

/** Returns at most `limit` records that wait for upload, parents first. */
export async function loadPendingRecords(
  database: Database,
  limit: number,
): Promise<SyncedRecord[]> {
  const records: SyncedRecord[] = [];
  for (const type of RECORD_TYPES) {
    const clauseSql = `WHERE ${buildStatusCondition('pending')}
      LIMIT ${limit - records.length}`;
    records.push(...(await selectRecords(database, type, clauseSql)));
  }
  return records;
}

function buildUnion(columnSql: string, conditionSql: string): string {
  return TABLE_NAMES.map(
    name => `SELECT ${columnSql} AS value FROM ${name} WHERE ${conditionSql}`,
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

/** Returns null when the device holds no record. */
export async function loadLatestUpdatedAt(
  database: Database,
): Promise<number | null> {
  const [row] = await database.query<{latest: number | null}>(
    `SELECT MAX(value) AS latest FROM (${buildUnion('MAX(updated_at)', '1')})`,
  );
  return row.latest;
}

export async function hasUnconfirmedRecords(
  database: Database,
): Promise<boolean> {
  const unionSql = buildUnion('1', buildStatusCondition('unconfirmed'));
  const rows = await database.query(`${unionSql} LIMIT 1`);
  return rows.length > 0;
}
