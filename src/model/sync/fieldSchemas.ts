import {z} from 'zod';
import {
  MAX_AMOUNT,
  MAX_LABEL_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TIMESTAMP,
} from '../limits';

export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const slugSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);
export const deviceIdSchema = z.string().regex(/^[A-Za-z0-9._-]{1,128}$/);
export const dateSchema = z.iso.date();
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const amountSchema = z.int().min(1).max(MAX_AMOUNT);
export const stepNumberSchema = z.int().min(0);

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .refine(text => [...text].length <= maxLength)
    .refine(text => !/[\0\p{Cs}]/u.test(text));
}

export const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
