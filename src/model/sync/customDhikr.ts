import {z} from 'zod';
import {
  amountSchema,
  labelSchema,
  longTextSchema,
  timestampSchema,
} from './fieldSchemas';

export const customDhikrSchema = z.object({
  name: labelSchema,
  arabic: longTextSchema.nullable(),
  transliteration: longTextSchema.nullable(),
  meaning: longTextSchema.nullable(),
  target: amountSchema.nullable(),
  createdAt: timestampSchema,
  /** The user deleted it: its texts are null, and History shows its name. */
  isArchived: z.boolean(),
});

export type CustomDhikr = z.infer<typeof customDhikrSchema> & {id: string};
