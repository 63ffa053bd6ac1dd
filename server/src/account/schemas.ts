import {z} from 'zod';
import {
  nonNegativeIntegerSchema,
  queryIntegerSchema,
  signedQueryIntegerSchema,
} from '../http/validation.js';

export const deleteDataQuerySchema = z.object({
  deletionId: z.uuid().meta({description: 'A repeated id changes nothing.'}),
  ageMs: signedQueryIntegerSchema.meta({
    description: 'The time since the user asked. A negative age counts as 0.',
  }),
  notBefore: queryIntegerSchema.meta({
    description: "The serverTime of the device's last contact, or 0.",
  }),
  notAfter: queryIntegerSchema.optional().meta({
    description:
      "The latest cutoff, by the clocks' offset at the device's last contact. notBefore takes precedence.",
  }),
});

export const version1DeleteDataQuerySchema = z.object({
  requestedAt: queryIntegerSchema,
});

export const deleteDataResponseSchema = z
  .object({
    deletedBefore: nonNegativeIntegerSchema.meta({
      description: "This deletion's cutoff in epoch milliseconds.",
    }),
  })
  .meta({id: 'DeleteDataResponse'});

export type DeleteDataQuery = z.infer<typeof deleteDataQuerySchema>;
export type DeleteDataResponse = z.infer<typeof deleteDataResponseSchema>;
