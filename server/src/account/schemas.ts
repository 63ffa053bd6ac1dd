import {z} from 'zod';
import {queryIntegerSchema} from '../http/validation.js';

export const deleteDataQuerySchema = z.object({
  requestedAt: queryIntegerSchema,
});
