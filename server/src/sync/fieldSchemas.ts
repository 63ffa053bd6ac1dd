import {z} from 'zod';
import {nonNegativeIntegerSchema} from '../http/validation.js';

export const MAX_TIMESTAMP = Date.UTC(9000, 0, 1);

export const timestampSchema = nonNegativeIntegerSchema
  .max(MAX_TIMESTAMP)
  .meta({description: 'Epoch milliseconds.'});
export const slugSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
export const deviceIdSchema = z.string().regex(/^[A-Za-z0-9._-]{1,128}$/);
export const goalSchema = z.int().min(1).max(100_000);
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A user's text of 1 to `maxLength` code points that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  // With the u flag, the quantifier counts code points and \p{Cs} matches only
  // a surrogate that has no pair.
  const pattern = new RegExp(`^[^\\0\\p{Cs}]{1,${maxLength}}$`, 'u');
  return z
    .string()
    .refine(text => pattern.test(text))
    .meta({
      minLength: 1,
      maxLength,
      description: 'Contains no NUL and no lone surrogate.',
    });
}
