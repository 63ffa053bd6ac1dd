import {z} from 'zod';
import {MAX_REMINDER_OFFSET_MINUTES} from '../limits';
import {PRAYERS} from '../routine/prayers';
import {slugSchema, timeOfDaySchema, timestampSchema} from './fieldSchemas';

const subjectSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.enum(['routine', 'dhikr', 'goal']), id: slugSchema}),
  // The sequence after one prayer, in whichever form the device uses.
  z.object({kind: z.literal('afterPrayer'), id: z.enum(PRAYERS)}),
]);

const timingSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('clock'), time: timeOfDaySchema}),
  z.object({
    kind: z.literal('prayer'),
    prayer: z.enum(PRAYERS),
    offsetMinutes: z.int().min(1).max(MAX_REMINDER_OFFSET_MINUTES),
  }),
]);

/** Its switch is the device setting `enabledReminderIds`. */
export const practiceReminderSchema = z.object({
  subject: subjectSchema,
  timing: timingSchema,
  /** Of the calendar date of the clock time or the prayer; 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
  createdAt: timestampSchema,
});

export type ReminderSubject = z.infer<typeof subjectSchema>;
export type ReminderTiming = z.infer<typeof timingSchema>;
export type PracticeReminder = z.infer<typeof practiceReminderSchema> & {
  id: string;
};
