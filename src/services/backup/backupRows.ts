import type {ZodError} from 'zod';
import {
  listDataFields,
  listNullableFields,
  RECORD_TYPES,
  syncedRecordSchema,
  type SyncedRecord,
} from '../../model/sync/records';
import {getTallyId, tallySchema} from '../../model/sync/tally';
import type {TableName} from './backupFormat';

const NULLABLE_FIELDS = new Map<TableName, string[]>(
  RECORD_TYPES.map(type => [type, listNullableFields(type)]),
);

export interface RowLayout {
  tableName: TableName;
  columns: string[];
  /** A `deviceId` column holds indexes into this list. */
  deviceIds: string[];
}

type DecodedRow = {record: SyncedRecord} | {invalidColumnName: string};

function describeError({issues: [{path}]}: ZodError): DecodedRow {
  return {invalidColumnName: String(path[0] === 'data' ? path[1] : path[0])};
}

/** Returns the columns that an export writes. */
export function listColumns(tableName: TableName): string[] {
  if (tableName === 'tombstone') {
    return ['type', 'id', 'updatedAt'];
  }
  // A tally's id is derived from its data.
  const idColumns = tableName === 'tally' ? [] : ['id'];
  return [...idColumns, 'updatedAt', ...listDataFields(tableName)];
}

/** Appends the record's device to `deviceIds` if it is not listed. */
export function encodeRow(
  record: SyncedRecord,
  {columns, deviceIds}: RowLayout,
): unknown[] {
  const envelope: Record<string, unknown> = record;
  const data: Record<string, unknown> = record.deleted ? {} : record.data;
  return columns.map(name => {
    const value = (name in data ? data[name] : envelope[name]) ?? null;
    if (name !== 'deviceId' || typeof value !== 'string') {
      return value;
    }
    if (!deviceIds.includes(value)) {
      deviceIds.push(value);
    }
    return deviceIds.indexOf(value);
  });
}

/** Returns the record of `row`, or the name of its first invalid column. */
export function decodeRow(
  row: unknown[],
  {tableName, columns, deviceIds}: RowLayout,
): DecodedRow {
  const nullableFields = NULLABLE_FIELDS.get(tableName);
  const fields: Record<string, unknown> = {};
  for (const [index, name] of columns.entries()) {
    // JSON has no `undefined`, so null also stands for an absent optional field.
    const isAbsent = row[index] === null && !nullableFields?.includes(name);
    fields[name] = isAbsent ? undefined : row[index];
  }
  fields.deviceId =
    typeof fields.deviceId === 'number' ? deviceIds[fields.deviceId] : null;
  if (typeof fields.label === 'string') {
    // Counters are matched by label, and `parseLabel` stores the NFC form.
    fields.label = fields.label.normalize('NFC');
  }
  if (tableName === 'tally') {
    const {data, error} = tallySchema.safeParse(fields);
    if (error) {
      return describeError(error);
    }
    fields.id = getTallyId(data);
  }
  const isTombstone = tableName === 'tombstone';
  // The schema removes the envelope's fields from `data`.
  const result = syncedRecordSchema.safeParse({
    type: isTombstone ? fields.type : tableName,
    id: fields.id,
    updatedAt: fields.updatedAt,
    // Format 1 has a `deleted` column in place of the table of tombstones.
    deleted: columns.includes('deleted') ? fields.deleted : isTombstone,
    data: fields,
  });
  return result.success ? {record: result.data} : describeError(result.error);
}
