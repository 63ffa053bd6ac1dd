import {z} from 'zod';
import {preferencesSchema} from '../../model/backup/backup';
import {RECORD_TYPES} from '../../model/sync/records';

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

/** The fields that every format version has. */
export const headerSchema = z.object({
  format: z.literal(FORMAT_MARKER),
  version: z.int().min(1),
});

// Rows are validated later, in chunks, as records.
const tableSchema = z.object({
  columns: z.array(z.string()),
  rows: z.custom<unknown[][]>(
    rows => Array.isArray(rows) && rows.every(Array.isArray),
  ),
});

export const backupFileSchema = headerSchema.extend({
  exportedAt: z.iso.datetime({offset: true}),
  preferences: preferencesSchema,
  /** A `deviceId` column holds indexes into this list. */
  deviceIds: z.array(z.string()),
  /** An earlier format lacks the tables that later ones added. */
  records: z
    .partialRecord(z.enum(TABLE_NAMES), tableSchema)
    .superRefine((tables, context) => {
      for (const name of FORMAT_1_TABLE_NAMES.filter(
        required => !tables[required],
      )) {
        context.addIssue({code: 'custom', path: [name]});
      }
    }),
});

export type BackupFile = z.infer<typeof backupFileSchema>;
export type BackupTable = z.infer<typeof tableSchema>;
