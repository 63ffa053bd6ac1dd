import {z} from 'zod';
import {nonNegativeIntegerSchema} from '../http/validation.js';
import {
  createTextSchema,
  deviceIdSchema,
  goalSchema,
  slugSchema,
  timeOfDaySchema,
  timestampSchema,
} from './fieldSchemas.js';
import {formatTallyId, tallyIdSchema, tallyKeySchema} from './tallyId.js';

const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

const versionFields = {
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  importAgeMs: nonNegativeIntegerSchema.optional().meta({
    description:
      'In a push only: the record came from a backup that was imported this long ago.',
  }),
  changeAgeMs: nonNegativeIntegerSchema.optional().meta({
    description:
      'In a push only: the last tap or edit was this long ago. importAgeMs takes precedence.',
  }),
};

const counterSessionRecordSchema = z
  .object({
    type: z.literal('counterSession'),
    id: z.uuid(),
    ...versionFields,
    data: z.strictObject({
      dhikrId: slugSchema.nullable(),
      label: createTextSchema(60).nullable(),
      target: goalSchema.nullable(),
      status: z.enum(['open', 'closed']),
      startedAt: timestampSchema,
      deviceId: deviceIdSchema,
      isManual: z.boolean().optional(),
    }),
  })
  .meta({id: 'CounterSessionRecord'});

const counterTargetRecordSchema = z
  .object({
    type: z.literal('counterTarget'),
    id: slugSchema,
    ...versionFields,
    data: z.strictObject({target: goalSchema.nullable()}),
  })
  .meta({id: 'CounterTargetRecord'});

const sequenceRunRecordSchema = z
  .object({
    type: z.literal('sequenceRun'),
    id: z.uuid(),
    ...versionFields,
    data: z.strictObject({
      routineId: slugSchema,
      prayer: z.enum([...PRAYERS, 'none']),
      status: z.enum(['inProgress', 'completed', 'abandoned']),
      startedAt: timestampSchema,
      completedAt: timestampSchema.nullable(),
      deviceId: deviceIdSchema,
      scheduleDate: z.iso.date().nullable().optional(),
    }),
  })
  .meta({id: 'SequenceRunRecord'});

const tallyRecordSchema = z
  .object({
    type: z.literal('tally'),
    id: z.string().meta({description: tallyIdSchema.description}),
    ...versionFields,
    data: tallyKeySchema.extend({
      dhikrId: slugSchema.nullable(),
      count: z
        .int()
        .min(0)
        .max(2 ** 31 - 1),
      lastTapAt: timestampSchema,
    }),
  })
  .refine(({id, data}) => id === formatTallyId(data), {path: ['id']})
  .meta({id: 'TallyRecord'});

const dayGoalRecordSchema = z
  .object({
    type: z.literal('dayGoal'),
    id: z.iso.date(),
    ...versionFields,
    data: z.strictObject({goal: goalSchema, isChosen: z.boolean().optional()}),
  })
  .meta({id: 'DayGoalRecord'});

const goalCountSchema = z.int().min(0).max(10_000_000);

const longTermGoalRecordSchema = z
  .object({
    type: z.literal('longTermGoal'),
    id: z.uuid(),
    ...versionFields,
    data: z.strictObject({
      dhikrId: slugSchema,
      total: goalCountSchema.min(1),
      startDate: z.iso.date(),
      endDate: z.iso.date().nullable(),
      initialCount: goalCountSchema,
      excludedCount: goalCountSchema,
      createdAt: timestampSchema,
    }),
  })
  .meta({id: 'LongTermGoalRecord'});

const longTextSchema = createTextSchema(5000).nullable();

const customDhikrRecordSchema = z
  .object({
    type: z.literal('customDhikr'),
    id: z.uuid(),
    ...versionFields,
    data: z.strictObject({
      name: createTextSchema(60),
      arabic: longTextSchema,
      transliteration: longTextSchema,
      meaning: longTextSchema,
      target: goalSchema.nullable(),
      createdAt: timestampSchema,
      isArchived: z.boolean(),
    }),
  })
  .meta({id: 'CustomDhikrRecord'});

const customStepSchema = z.strictObject({
  number: nonNegativeIntegerSchema,
  dhikrId: slugSchema,
  occasionId: slugSchema.optional(),
  target: goalSchema,
});

const customRoutineRecordSchema = z
  .object({
    type: z.literal('customRoutine'),
    id: z.uuid(),
    ...versionFields,
    data: z.strictObject({
      name: createTextSchema(60),
      steps: z
        .array(customStepSchema)
        .max(100)
        .refine(
          steps =>
            new Set(steps.map(step => step.number)).size === steps.length,
        )
        .meta({description: 'No two steps have the same number.'}),
      weekdays: z.array(z.int().min(0).max(6)).max(7),
      createdAt: timestampSchema,
      isArchived: z.boolean(),
    }),
  })
  .meta({id: 'CustomRoutineRecord'});

const favouriteRecordSchema = z
  .object({
    type: z.literal('favourite'),
    id: slugSchema,
    ...versionFields,
    data: z.strictObject({createdAt: timestampSchema}),
  })
  .meta({id: 'FavouriteRecord'});

const reminderTimeRecordSchema = z
  .object({
    type: z.literal('reminderTime'),
    id: timeOfDaySchema,
    ...versionFields,
    data: z.strictObject({createdAt: timestampSchema}),
  })
  .meta({id: 'ReminderTimeRecord'});

const prayerSchema = z.enum(PRAYERS);

const practiceReminderRecordSchema = z
  .object({
    type: z.literal('practiceReminder'),
    id: z.uuid(),
    ...versionFields,
    data: z.strictObject({
      subject: z.union([
        z.strictObject({
          kind: z.enum(['routine', 'dhikr', 'goal']),
          id: slugSchema,
        }),
        z.strictObject({kind: z.literal('afterPrayer'), id: prayerSchema}),
      ]),
      timing: z.union([
        z.strictObject({kind: z.literal('clock'), time: timeOfDaySchema}),
        z.strictObject({
          kind: z.literal('prayer'),
          prayer: prayerSchema,
          offsetMinutes: z.int().min(1).max(240),
        }),
      ]),
      weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
      createdAt: timestampSchema,
    }),
  })
  .meta({id: 'PracticeReminderRecord'});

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
    data: z.strictObject({
      value: z
        .array(timeOfDaySchema)
        .max(5)
        .refine(times => new Set(times).size === times.length)
        .meta({uniqueItems: true}),
    }),
  }),
  z.object({
    ...settingFields,
    id: z.literal('language'),
    data: z.strictObject({value: z.enum(['en', 'tr', 'ar'])}),
  }),
  z.object({
    ...settingFields,
    id: z.literal('dayStartHour'),
    data: z.strictObject({value: z.int().min(0).max(12)}),
  }),
  z.object({
    ...settingFields,
    id: z.literal('hijriAdjustment'),
    data: z.strictObject({value: z.int().min(-2).max(2)}),
  }),
]);

// A new record type needs only its schema in this list.
const PLAIN_RECORD_SCHEMAS = [
  counterSessionRecordSchema,
  counterTargetRecordSchema,
  sequenceRunRecordSchema,
  dayGoalRecordSchema,
  longTermGoalRecordSchema,
  customDhikrRecordSchema,
  customRoutineRecordSchema,
  favouriteRecordSchema,
  reminderTimeRecordSchema,
  practiceReminderRecordSchema,
] as const;

/** A record with its data, which a tombstone of protocol version 1 also has. */
export const dataRecordSchema = z.discriminatedUnion('type', [
  ...PLAIN_RECORD_SCHEMAS,
  tallyRecordSchema,
  settingRecordSchema,
]);

const tombstoneFields = {...versionFields, deleted: z.literal(true)};

export const tombstoneSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('tally'), id: tallyIdSchema, ...tombstoneFields}),
  z.object({
    type: z.literal('setting'),
    id: z.enum(settingRecordSchema.options.map(({shape}) => shape.id.value)),
    ...tombstoneFields,
  }),
  ...PLAIN_RECORD_SCHEMAS.map(({shape: {type, id}}) =>
    z.object({type, id, ...tombstoneFields}),
  ),
]);

export const syncRecordSchema = z
  .union([dataRecordSchema, tombstoneSchema])
  .meta({id: 'SyncRecord'});

export type SyncRecord = z.infer<typeof syncRecordSchema>;
