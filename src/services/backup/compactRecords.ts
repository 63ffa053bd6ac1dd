import type {SyncedRecord} from '../../model/sync/records';
import {mapLatestVersions} from '../../model/sync/recordVersions';
import {groupBy} from '../../utils/arrays';
import {
  decodeValidRow,
  encodeRow,
  getTableName,
  listColumns,
  type RowLayout,
} from './backupRows';
import {parseRows, stringifyRows} from './rowText';

interface RowChunk {
  layout: RowLayout;
  rowsText: string;
}

/** Equal for all versions of a record. UUIDs spread over 256 partitions. */
function getPartitionKey({type, id}: SyncedRecord): string {
  return `${type}/${id.slice(0, 2)}`;
}

/**
 * Holds valid records as rows of JSON text, in a fraction of the memory of their
 * objects. Iteration decodes one partition at a time, and yields the winning
 * version of each record.
 */
export class CompactRecords implements Iterable<SyncedRecord> {
  private readonly partitions = new Map<string, RowChunk[]>();
  private readonly deviceIds: string[] = [];

  addRecords(records: readonly SyncedRecord[]): void {
    for (const tableRecords of groupBy(records, getTableName)) {
      const tableName = getTableName(tableRecords[0]);
      const columns = listColumns(tableName);
      const layout = {tableName, columns, deviceIds: this.deviceIds};
      for (const group of groupBy(tableRecords, getPartitionKey)) {
        const key = getPartitionKey(group[0]);
        const chunks = this.partitions.get(key) ?? [];
        const rows = group.map(record => encodeRow(record, layout));
        chunks.push({layout, rowsText: stringifyRows(rows)});
        this.partitions.set(key, chunks);
      }
    }
  }

  *[Symbol.iterator](): Iterator<SyncedRecord> {
    for (const chunks of this.partitions.values()) {
      const records = chunks.flatMap(({layout, rowsText}) => {
        return parseRows(rowsText).map(row => decodeValidRow(row, layout));
      });
      yield* mapLatestVersions(records).values();
    }
  }
}
