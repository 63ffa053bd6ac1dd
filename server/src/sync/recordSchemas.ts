import {z} from 'zod';
import {nonNegativeIntegerSchema} from '../http/validation.js';

const MAX_LABEL_LENGTH = 60;

// With the u flag, the quantifier counts code points and \p{Cs} matches only
// a surrogate that has no pair.
const LABEL_PATTERN = new RegExp(`^[^\\0\\p{Cs}]{1,${MAX_LABEL_LENGTH}}$`, 'u');

const timestampSchema = nonNegativeIntegerSchema.meta({
  description: 'Epoch milliseconds.',
});
const slugSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
const deviceIdSchema = z.string().regex(/^[A-Za-z0-9._-]{1,128}$/);
const goalSchema = z.int().min(1).max(100_000);
const labelSchema = z
  .string()
  .refine(label => LABEL_PATTERN.test(label))
  .meta({
    minLength: 1,
    maxLength: MAX_LABEL_LENGTH,
    description: 'Contains no NUL and no lone surrogate.',
  });
const reminderTimesSchema = z
  .array(z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/))
  .max(5)
  .refine(times => new Set(times).size === times.length)
  .meta({uniqueItems: true});

const versionFields = {updatedAt: timestampSchema, deleted: z.boolean()};

const counterSessionRecordSchema = z
  .object({
    type: z.literal('counterSession'),
    id: z.uuid(),
    ...versionFields,
    data: z.strictObject({
      dhikrId: slugSchema.nullable(),
      label: labelSchema.nullable(),
      target: goalSchema.nullable(),
      status: z.enum(['open', 'closed']),
      startedAt: timestampSchema,
      deviceId: deviceIdSchema,
    }),
  })
  .meta({id: 'CounterSessionRecord'});

const sequenceRunRecordSchema = z
  .object({
    type: z.literal('sequenceRun'),
    id: z.uuid(),
    ...versionFields,
    data: z.strictObject({
      routineId: slugSchema,
      prayer: z.enum(['fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'none']),
      status: z.enum(['inProgress', 'completed', 'abandoned']),
      startedAt: timestampSchema,
      completedAt: timestampSchema.nullable(),
      deviceId: deviceIdSchema,
    }),
  })
  .meta({id: 'SequenceRunRecord'});

const tallyRecordSchema = z
  .object({
    type: z.literal('tally'),
    id: z.string().meta({description: 'parentId:stepIndex:deviceId:date'}),
    ...versionFields,
    data: z.strictObject({
      parentId: z.uuid(),
      stepIndex: z.int().min(0).max(999),
      deviceId: deviceIdSchema,
      date: z.iso.date(),
      dhikrId: slugSchema.nullable(),
      count: z
        .int()
        .min(0)
        .max(2 ** 31 - 1),
      lastTapAt: timestampSchema,
    }),
  })
  .refine(
    ({id, data}) =>
      id === `${data.parentId}:${data.stepIndex}:${data.deviceId}:${data.date}`,
    {path: ['id']},
  )
  .meta({id: 'TallyRecord'});

const dayGoalRecordSchema = z
  .object({
    type: z.literal('dayGoal'),
    id: z.iso.date(),
    ...versionFields,
    data: z.strictObject({goal: goalSchema}),
  })
  .meta({id: 'DayGoalRecord'});

const favouriteRecordSchema = z
  .object({
    type: z.literal('favourite'),
    id: slugSchema,
    ...versionFields,
    data: z.strictObject({createdAt: timestampSchema}),
  })
  .meta({id: 'FavouriteRecord'});

const settingFields = {type: z.literal('setting'), ...versionFields};

// It has no OpenAPI id, because a discriminator cannot map to another union.
const settingRecordSchema = z.discriminatedUnion('id', [
  z.object({
    ...settingFields,
    id: z.literal('dailyGoal'),
    data: z.strictObject({value: goalSchema}),
  }),
  z.object({
    ...settingFields,
    id: z.literal('reminderTimes'),
    data: z.strictObject({value: reminderTimesSchema}),
  }),
  z.object({
    ...settingFields,
    id: z.literal('language'),
    data: z.strictObject({value: z.enum(['en', 'tr', 'ar'])}),
  }),
]);

export const syncRecordSchema = z
  .discriminatedUnion('type', [
    counterSessionRecordSchema,
    sequenceRunRecordSchema,
    tallyRecordSchema,
    dayGoalRecordSchema,
    favouriteRecordSchema,
    settingRecordSchema,
  ])
  .meta({id: 'SyncRecord'});

export type SyncRecord = z.infer<typeof syncRecordSchema>;
