import {z} from 'zod';
import {MAX_STEP_COUNT} from '../limits';
import {
  amountSchema,
  labelSchema,
  slugSchema,
  stepNumberSchema,
  timestampSchema,
} from './fieldSchemas';

const stepSchema = z.object({
  number: stepNumberSchema,
  dhikrId: slugSchema,
  occasionId: slugSchema.optional(),
  target: amountSchema,
});

export const customRoutineSchema = z.object({
  name: labelSchema,
  steps: z
    .array(stepSchema)
    .max(MAX_STEP_COUNT)
    .refine(
      steps => new Set(steps.map(step => step.number)).size === steps.length,
    ),
  /** The days on which it is due; 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  createdAt: timestampSchema,
  /** The user deleted it: it has no steps, and History shows its name. */
  isArchived: z.boolean(),
});

export type CustomStep = z.infer<typeof stepSchema>;
export type CustomRoutine = z.infer<typeof customRoutineSchema> & {id: string};
