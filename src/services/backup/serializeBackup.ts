import type {Backup} from '../../model/backup/backup';
import {
  filterLiveRecords,
  listDataFields,
  RECORD_TYPES,
  type RecordType,
  type SyncedRecord,
} from '../../model/sync/records';
import {
  FORMAT_MARKER,
  FORMAT_VERSION,
  type BackupFile,
  type BackupTable,
} from './backupFormat';

function buildTable(
  type: RecordType,
  records: SyncedRecord[],
  deviceIds: string[],
): BackupTable {
  // A tally's id is derived from its data.
  const envelopeColumns: (keyof SyncedRecord)[] =
    type === 'tally' ? ['updatedAt'] : ['id', 'updatedAt'];
  const dataColumns = listDataFields(type);
  const rows = filterLiveRecords(records, type).map(record => {
    const data: Record<string, unknown> = record.data;
    return [
      ...envelopeColumns.map(name => record[name]),
      ...dataColumns.map(name =>
        name === 'deviceId'
          ? deviceIds.indexOf(String(data[name]))
          : data[name],
      ),
    ];
  });
  return {columns: [...envelopeColumns, ...dataColumns], rows};
}

/** Returns the JSON text that docs/backup.md specifies. */
export function serializeBackup({
  exportedAt,
  preferences,
  records,
}: Backup): string {
  const deviceIds = [
    ...new Set(
      records.flatMap(record =>
        !record.deleted && 'deviceId' in record.data
          ? [record.data.deviceId]
          : [],
      ),
    ),
  ];
  const file: BackupFile = {
    format: FORMAT_MARKER,
    version: FORMAT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    preferences,
    deviceIds,
    records: {
      ...Object.fromEntries(
        RECORD_TYPES.map(type => [type, buildTable(type, records, deviceIds)]),
      ),
      tombstone: {
        columns: ['type', 'id', 'updatedAt'],
        rows: records
          .filter(record => record.deleted)
          .map(({type, id, updatedAt}) => [type, id, updatedAt]),
      },
    },
  };
  return JSON.stringify(file);
}
