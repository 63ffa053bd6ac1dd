import {z} from 'zod';
import {RECORD_TYPES} from '../../model/sync/records';
import type {PageRange} from './jsonOutline';

export const FORMAT_MARKER = 'dhakir-backup';
/** Increase it whenever an older release could not import the whole file. */
export const FORMAT_VERSION = 2;

export const TABLE_NAMES = [...RECORD_TYPES, 'tombstone'] as const;
export type TableName = (typeof TABLE_NAMES)[number];

const FORMAT_1_TABLE_NAMES: TableName[] = [
  'setting',
  'favourite',
  'dayGoal',
  'counterSession',
  'sequenceRun',
  'tally',
];

/** A file may lack the preferences that later formats added. */
export const FORMAT_1_PREFERENCE_NAMES = [
  'appearance',
  'arabicTextSize',
  'afterPrayerRoutineId',
  'hapticsOn',
];

/** The fields that every format version has. */
export const headerSchema = z.object({
  format: z.literal(FORMAT_MARKER),
  version: z.int().min(1),
});

// Describes the result of `parseOutline`. Rows are validated later, as records.
const tableSchema = z.object({
  columns: z.array(z.string()),
  rows: z.custom<PageRange[]>(
    ranges => Array.isArray(ranges) && ranges.every(Array.isArray),
  ),
});

/** An earlier format lacks the tables that later ones added. */
const tablesSchema = z.looseObject(
  Object.fromEntries(
    TABLE_NAMES.map(name => [
      name,
      FORMAT_1_TABLE_NAMES.includes(name)
        ? tableSchema
        : tableSchema.optional(),
    ]),
  ),
);

/** The history imports even without a valid `exportedAt` and `preferences`. */
export const backupFileSchema = headerSchema.extend({
  exportedAt: z.iso.datetime({offset: true}).nullable().catch(null),
  preferences: z.record(z.string(), z.unknown()).catch({}),
  deviceIds: z.array(z.string()),
  records: tablesSchema,
});

export type BackupFile = z.infer<typeof backupFileSchema>;
