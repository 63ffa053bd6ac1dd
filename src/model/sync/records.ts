import {z} from 'zod';
import {MAX_REMINDER_TIME_COUNT} from '../limits';
import {PRAYERS} from '../routine/prayers';
import {DAY_START_HOURS} from '../schedule/countingDate';
import {HIJRI_ADJUSTMENTS} from '../schedule/islamicDay';
import {LANGUAGES} from '../settings/language';
import {customDhikrSchema} from './customDhikr';
import {customRoutineSchema} from './customRoutine';
import {
  amountSchema,
  dateSchema,
  deviceIdSchema,
  labelSchema,
  slugSchema,
  timeOfDaySchema,
  timestampSchema,
} from './fieldSchemas';
import {longTermGoalSchema} from './longTermGoal';
import {practiceReminderSchema} from './practiceReminder';
import {getTallyId, tallyIdSchema, tallySchema} from './tally';

export type {Tally, TallyKey} from './tally';

/** Increase it with each released change to a schema of this file. */
export const PROTOCOL_VERSION = 2;

const envelopeSchema = z.object({
  updatedAt: timestampSchema,
  deleted: z.literal(false),
});

const SETTING_SCHEMAS = [
  envelopeSchema.extend({
    type: z.literal('setting'),
    id: z.literal('language'),
    data: z.object({value: z.enum(LANGUAGES)}),
  }),
  envelopeSchema.extend({
    type: z.literal('setting'),
    id: z.literal('dayStartHour'),
    data: z.object({value: z.literal(DAY_START_HOURS)}),
  }),
  envelopeSchema.extend({
    type: z.literal('setting'),
    id: z.literal('hijriAdjustment'),
    data: z.object({value: z.literal(HIJRI_ADJUSTMENTS)}),
  }),
  // Format 1 stored these two; `convertLegacySettings` replaces them.
  envelopeSchema.extend({
    type: z.literal('setting'),
    id: z.literal('dailyGoal'),
    data: z.object({value: amountSchema}),
  }),
  envelopeSchema.extend({
    type: z.literal('setting'),
    id: z.literal('reminderTimes'),
    data: z.object({
      value: z
        .array(timeOfDaySchema)
        .max(MAX_REMINDER_TIME_COUNT)
        .refine(times => new Set(times).size === times.length),
    }),
  }),
] as const;

/** Parents precede their tallies. */
const OTHER_SCHEMAS = [
  envelopeSchema.extend({
    type: z.literal('customDhikr'),
    id: z.uuid(),
    data: customDhikrSchema,
  }),
  envelopeSchema.extend({
    type: z.literal('customRoutine'),
    id: z.uuid(),
    data: customRoutineSchema,
  }),
  envelopeSchema.extend({
    type: z.literal('favourite'),
    id: slugSchema,
    data: z.object({createdAt: timestampSchema}),
  }),
  envelopeSchema.extend({
    type: z.literal('reminderTime'),
    id: timeOfDaySchema,
    data: z.object({createdAt: timestampSchema}),
  }),
  envelopeSchema.extend({
    type: z.literal('counterTarget'),
    id: slugSchema,
    data: z.object({target: amountSchema.nullable()}),
  }),
  envelopeSchema.extend({
    type: z.literal('longTermGoal'),
    id: z.uuid(),
    data: longTermGoalSchema,
  }),
  envelopeSchema.extend({
    type: z.literal('practiceReminder'),
    id: z.uuid(),
    data: practiceReminderSchema,
  }),
  envelopeSchema.extend({
    type: z.literal('dayGoal'),
    id: dateSchema,
    data: z.object({
      goal: amountSchema,
      /** False when the app wrote it to keep another day's goal. */
      isChosen: z.boolean().default(false),
    }),
  }),
  envelopeSchema.extend({
    type: z.literal('counterSession'),
    id: z.uuid(),
    data: z.object({
      dhikrId: slugSchema.nullable(),
      label: labelSchema.nullable(),
      /** The counter's target at `startedAt`; a `counterTarget` overrides it. */
      target: amountSchema.nullable(),
      status: z.enum(['open', 'closed']),
      startedAt: timestampSchema,
      deviceId: deviceIdSchema,
      /** True for an entry that was added by hand in History. */
      isManual: z.boolean().default(false),
    }),
  }),
  envelopeSchema.extend({
    type: z.literal('sequenceRun'),
    id: z.uuid(),
    data: z.object({
      routineId: slugSchema,
      prayer: z.enum([...PRAYERS, 'none']),
      status: z.enum(['inProgress', 'completed', 'abandoned']),
      startedAt: timestampSchema,
      completedAt: timestampSchema.nullable(),
      deviceId: deviceIdSchema,
      /** Of the period in which it started; null in a run of protocol version 1. */
      scheduleDate: dateSchema.nullable().default(null),
    }),
  }),
  envelopeSchema
    .extend({type: z.literal('tally'), id: tallyIdSchema, data: tallySchema})
    .refine(record => record.id === getTallyId(record.data), {path: ['id']}),
] as const;

const RECORD_SCHEMAS = [...SETTING_SCHEMAS, ...OTHER_SCHEMAS];

const liveRecordSchema = z.discriminatedUnion('type', [
  z.discriminatedUnion('id', SETTING_SCHEMAS),
  ...OTHER_SCHEMAS,
]);

type AnyLiveRecord = z.infer<typeof liveRecordSchema>;
type ToTombstone<Live> = Live extends AnyLiveRecord
  ? Pick<Live, 'type' | 'id' | 'updatedAt'> & {deleted: true}
  : never;

export type RecordType = AnyLiveRecord['type'];
export type LiveRecord<Type extends RecordType = RecordType> = Extract<
  AnyLiveRecord,
  {type: Type}
>;
/** A deleted record keeps its id and its version, and nothing else. */
export type Tombstone = ToTombstone<AnyLiveRecord>;
/** A record as sync and backup files carry it. */
export type SyncedRecord = LiveRecord | Tombstone;

export type CounterSession = LiveRecord<'counterSession'>['data'] & {
  id: string;
};
export type SequenceRun = LiveRecord<'sequenceRun'>['data'] & {id: string};

export const RECORD_TYPES: readonly RecordType[] = [
  ...new Set(RECORD_SCHEMAS.map(({shape}) => shape.type.value)),
];

/** The types that taps and entries write. */
export const COUNTING_RECORD_TYPES: readonly RecordType[] = [
  'counterSession',
  'sequenceRun',
  'tally',
];

/** The types that a `Library` is built from. */
export const LIBRARY_RECORD_TYPES: readonly RecordType[] = [
  'customDhikr',
  'customRoutine',
];

function listSchemas(type: RecordType): typeof RECORD_SCHEMAS {
  return RECORD_SCHEMAS.filter(({shape}) => shape.type.value === type);
}

const tombstoneSchema = z
  .object({
    type: z.enum(RECORD_TYPES),
    id: z.string(),
    updatedAt: timestampSchema,
    deleted: z.literal(true),
  })
  .refine(
    ({type, id}) =>
      listSchemas(type).some(({shape}) => shape.id.safeParse(id).success),
    {path: ['id']},
  );

// The assertion states what the refinement of `id` checks.
export const syncedRecordSchema = z.discriminatedUnion('deleted', [
  liveRecordSchema,
  tombstoneSchema,
]) as z.ZodType<SyncedRecord>;

export function listDataFields(type: RecordType): string[] {
  return Object.keys(listSchemas(type)[0].shape.data.shape);
}

export function listNullableFields(type: RecordType): string[] {
  return listSchemas(type).flatMap(({shape}) =>
    Object.entries<z.ZodType>(shape.data.shape)
      .filter(([, schema]) => schema.safeParse(null).success)
      .map(([name]) => name),
  );
}

export function createTombstone(
  {type, id}: Pick<SyncedRecord, 'type' | 'id'>,
  updatedAt: number,
): Tombstone {
  return {type, id, updatedAt, deleted: true} as Tombstone;
}

export function filterLiveRecords<Type extends RecordType>(
  records: readonly SyncedRecord[],
  type: Type,
): LiveRecord<Type>[] {
  return records.filter(
    (record): record is LiveRecord<Type> =>
      record.type === type && !record.deleted,
  );
}

/** An `id` is unique only within its `type`. */
export function getRecordKey({type, id}: {type: string; id: string}): string {
  return `${type}/${id}`;
}
