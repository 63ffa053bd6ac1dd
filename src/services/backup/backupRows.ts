import {z, type ZodError} from 'zod';
import {timestampSchema} from '../../model/sync/fieldSchemas';
import {
  createTombstone,
  listDataFields,
  listNullableFields,
  RECORD_TYPES,
  syncedRecordSchema,
  type SyncedRecord,
} from '../../model/sync/records';
import {getTallyId, tallySchema, type TallyData} from '../../model/sync/tally';
import type {TableName} from './backupFormat';

const NULLABLE_FIELDS = new Map<TableName, string[]>(
  RECORD_TYPES.map(type => [type, listNullableFields(type)]),
);

// Without a `transform`, whose objects outlive a page and raise the peak memory.
const tallyRowSchema = z.object({
  data: tallySchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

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

export function getTableName({type, deleted}: SyncedRecord): TableName {
  return deleted ? 'tombstone' : type;
}

/** JSON has no `undefined`, so null also stands for an absent optional field. */
function isAbsent(value: unknown, tableName: TableName, name: string): boolean {
  return value === null && !NULLABLE_FIELDS.get(tableName)?.includes(name);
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

/** Reverses `encodeRow` for the columns of `listColumns`, without validation. */
export function decodeValidRow(
  row: unknown[],
  {tableName, columns, deviceIds}: RowLayout,
): SyncedRecord {
  if (tableName === 'tombstone') {
    const [type, id, updatedAt] = row;
    return {type, id, updatedAt, deleted: true} as SyncedRecord;
  }
  const updatedAtIndex = columns.indexOf('updatedAt');
  const data: Record<string, unknown> = {};
  columns.forEach((name, index) => {
    const value = row[index];
    if (index > updatedAtIndex && !isAbsent(value, tableName, name)) {
      data[name] = name === 'deviceId' ? deviceIds[value as number] : value;
    }
  });
  return {
    type: tableName,
    id: tableName === 'tally' ? getTallyId(data as TallyData) : row[0],
    updatedAt: row[updatedAtIndex],
    deleted: false,
    data,
  } as SyncedRecord;
}

/** A tally's row has no id; its valid data gives a valid one. */
function decodeTally(value: unknown): DecodedRow {
  const result = tallyRowSchema.safeParse(value);
  if (!result.success) {
    return describeError(result.error);
  }
  const {data, updatedAt, deleted} = result.data;
  const id = getTallyId(data);
  return {
    record: deleted
      ? createTombstone({type: 'tally', id}, updatedAt)
      : {type: 'tally', id, updatedAt, deleted, data},
  };
}

/** Returns the record of `row`, or the name of its first invalid column. */
export function decodeRow(
  row: unknown[],
  {tableName, columns, deviceIds}: RowLayout,
): DecodedRow {
  const fields: Record<string, unknown> = {};
  columns.forEach((name, index) => {
    fields[name] = isAbsent(row[index], tableName, name)
      ? undefined
      : row[index];
  });
  fields.deviceId =
    typeof fields.deviceId === 'number' ? deviceIds[fields.deviceId] : null;
  if (typeof fields.label === 'string') {
    // Counters are matched by label, and `parseLabel` stores the NFC form.
    fields.label = fields.label.normalize('NFC');
  }
  const isTombstone = tableName === 'tombstone';
  const record = {
    type: isTombstone ? fields.type : tableName,
    id: fields.id,
    updatedAt: fields.updatedAt,
    // Format 1 has a `deleted` column in place of the table of tombstones.
    deleted: columns.includes('deleted') ? fields.deleted : isTombstone,
    // The schema removes the envelope's fields from `data`.
    data: fields,
  };
  if (tableName === 'tally') {
    return decodeTally(record);
  }
  const result = syncedRecordSchema.safeParse(record);
  return result.success ? {record: result.data} : describeError(result.error);
}
