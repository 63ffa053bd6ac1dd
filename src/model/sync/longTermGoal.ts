import {z} from 'zod';
import {MAX_GOAL_TOTAL} from '../limits';
import {dateSchema, slugSchema, timestampSchema} from './fieldSchemas';

const countSchema = z.int().min(0).max(MAX_GOAL_TOTAL);

/** Progress and completion are derived from tallies, and never stored. */
export const longTermGoalSchema = z.object({
  dhikrId: slugSchema,
  total: countSchema.min(1),
  /** The dhikr's tallies count from the beginning of this date. */
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
  /** What the user had counted before `startDate`. */
  initialCount: countSchema,
  /** The taps of `startDate` that completed an earlier goal of the dhikr. */
  excludedCount: countSchema,
  createdAt: timestampSchema,
});

export type LongTermGoal = z.infer<typeof longTermGoalSchema> & {id: string};
