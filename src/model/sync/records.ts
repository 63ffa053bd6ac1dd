import {z} from 'zod';
import {LANGUAGES} from '../settings/language';
import {
  MAX_AMOUNT,
  MAX_LABEL_LENGTH,
  MAX_REMINDER_TIME_COUNT,
  MAX_TALLY_COUNT,
} from '../limits';
import {PRAYERS} from '../routine/prayers';

const timestampSchema = z.int().min(0);
const slugSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
const deviceIdSchema = z.string().regex(/^[A-Za-z0-9._-]{1,128}$/);
const dateSchema = z.iso.date();

export const amountSchema = z.int().min(1).max(MAX_AMOUNT);

export const labelSchema = z
  .string()
  .min(1)
  .refine(label => [...label].length <= MAX_LABEL_LENGTH)
  .refine(label => !/[\0\p{Cs}]/u.test(label));

const reminderTimesSchema = z
  .array(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/))
  .max(MAX_REMINDER_TIME_COUNT)
  .refine(times => new Set(times).size === times.length);

const sessionDataSchema = z.object({
  dhikrId: slugSchema.nullable(),
  label: labelSchema.nullable(),
  target: amountSchema.nullable(),
  status: z.enum(['open', 'closed']),
  startedAt: timestampSchema,
  deviceId: deviceIdSchema,
});

const runDataSchema = z.object({
  routineId: slugSchema,
  prayer: z.enum([...PRAYERS, 'none']),
  status: z.enum(['inProgress', 'completed', 'abandoned']),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  deviceId: deviceIdSchema,
});

const tallySchema = z.object({
  parentId: z.uuid(),
  stepIndex: z.int().min(0).max(999),
  deviceId: deviceIdSchema,
  date: dateSchema,
  dhikrId: slugSchema.nullable(),
  count: z.int().min(0).max(MAX_TALLY_COUNT),
  lastTapAt: timestampSchema,
});

export type CounterSession = z.infer<typeof sessionDataSchema> & {id: string};
export type SequenceRun = z.infer<typeof runDataSchema> & {id: string};
/** One device's taps on one step of a session or run, on one local date. */
export type Tally = z.infer<typeof tallySchema>;
export type TallyKey = Pick<
  Tally,
  'parentId' | 'stepIndex' | 'deviceId' | 'date'
>;

export function getTallyId(key: TallyKey): string {
  return `${key.parentId}:${key.stepIndex}:${key.deviceId}:${key.date}`;
}

const envelopeSchema = z.object({
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});
const settingSchema = envelopeSchema.extend({type: z.literal('setting')});

/** A record as sync and backup files carry it. */
export const syncedRecordSchema = z.discriminatedUnion('type', [
  envelopeSchema.extend({
    type: z.literal('counterSession'),
    id: z.uuid(),
    data: sessionDataSchema,
  }),
  envelopeSchema.extend({
    type: z.literal('sequenceRun'),
    id: z.uuid(),
    data: runDataSchema,
  }),
  envelopeSchema
    .extend({type: z.literal('tally'), id: z.string(), data: tallySchema})
    .refine(record => record.id === getTallyId(record.data), {path: ['id']}),
  envelopeSchema.extend({
    type: z.literal('dayGoal'),
    id: dateSchema,
    data: z.object({goal: amountSchema}),
  }),
  envelopeSchema.extend({
    type: z.literal('favourite'),
    id: slugSchema,
    data: z.object({createdAt: timestampSchema}),
  }),
  z.discriminatedUnion('id', [
    settingSchema.extend({
      id: z.literal('dailyGoal'),
      data: z.object({value: amountSchema}),
    }),
    settingSchema.extend({
      id: z.literal('reminderTimes'),
      data: z.object({value: reminderTimesSchema}),
    }),
    settingSchema.extend({
      id: z.literal('language'),
      data: z.object({value: z.enum(LANGUAGES)}),
    }),
  ]),
]);

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
export type RecordType = SyncedRecord['type'];

/** Parents precede their tallies. */
export const RECORD_TYPES: readonly RecordType[] = [
  'setting',
  'favourite',
  'dayGoal',
  'counterSession',
  'sequenceRun',
  'tally',
];

/** The types that taps and entries write. */
export const COUNTING_RECORD_TYPES: readonly RecordType[] = [
  'counterSession',
  'sequenceRun',
  'tally',
];

/** An `id` is unique only within its `type`. */
export function getRecordKey({type, id}: {type: string; id: string}): string {
  return `${type}/${id}`;
}
