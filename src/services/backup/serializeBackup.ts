import type {Backup} from '../../model/backup/backup';
import type {RecordType, SyncedRecord} from '../../model/sync/records';
import {RECORD_TABLES, RECORD_TYPES} from '../db/recordTables';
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
  const envelopeColumns: (keyof SyncedRecord)[] =
    // A tally's id is derived from its data.
    type === 'tally'
      ? ['updatedAt', 'deleted']
      : ['id', 'updatedAt', 'deleted'];
  const dataColumns = Object.keys(RECORD_TABLES[type].columnNames);
  const rows = records
    .filter(record => record.type === type)
    .map(record => {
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
      records.flatMap(({data}) => ('deviceId' in data ? [data.deviceId] : [])),
    ),
  ];
  const file: BackupFile = {
    format: FORMAT_MARKER,
    version: FORMAT_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    preferences,
    deviceIds,
    records: Object.fromEntries(
      RECORD_TYPES.map(type => [type, buildTable(type, records, deviceIds)]),
    ) as BackupFile['records'],
  };
  return JSON.stringify(file);
}
