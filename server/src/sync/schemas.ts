import {z} from 'zod';
import {
  nonNegativeIntegerSchema,
  queryIntegerSchema,
} from '../http/validation.js';
import {syncRecordSchema} from './recordSchemas.js';

export const MAX_PAGE_SIZE = 1000;

const dataEpochSchema = z.string().regex(/^[ -~]{0,128}$/);
const recordPageSchema = z.array(syncRecordSchema).max(MAX_PAGE_SIZE);
const serverTimeSchema = nonNegativeIntegerSchema.meta({
  description:
    'Epoch milliseconds; not earlier than the receipt of any record that this request pushed or returned.',
});

export const epochStateSchema = z.object({
  dataEpoch: dataEpochSchema,
  deletedBefore: nonNegativeIntegerSchema.meta({
    description: 'Cutoff of the last deletion in epoch milliseconds, or 0.',
  }),
});

export const epochMismatchErrorSchema = z
  .object({
    code: z.literal('epoch_mismatch'),
    message: z.string(),
    ...epochStateSchema.shape,
    deletionAgeMs: nonNegativeIntegerSchema.meta({
      description: "The time since deletedBefore, by the server's clock.",
    }),
  })
  .meta({id: 'EpochMismatchError'});

export const pushRequestSchema = z
  .object({
    dataEpoch: dataEpochSchema,
    expectedServerTime: nonNegativeIntegerSchema.optional().meta({
      description:
        "The server's time by the device's earlier contacts. Ages count back from it if it is later than the server's time, as it is after the device's clock was set forward.",
    }),
    records: recordPageSchema,
  })
  .meta({id: 'PushRequest'});

/** A push whose records are not validated yet, so that one cannot fail the rest. */
export const pushEnvelopeSchema = pushRequestSchema.extend({
  records: z.array(z.unknown()),
});

const rejectedRecordSchema = z
  .object({
    type: z.string().meta({description: 'As sent; empty if not a string.'}),
    id: z.string().meta({description: 'As sent; empty if not a string.'}),
    code: z
      .enum(['unknown_type', 'invalid_id', 'invalid_data', 'invalid_record'])
      .meta({id: 'RejectionCode'}),
  })
  .meta({id: 'RejectedRecord'});

export const pushResponseSchema = z
  .object({
    conflictRecords: recordPageSchema.meta({
      description: 'The stored copy of each record that did not win over it.',
    }),
    rejectedRecords: z.array(rejectedRecordSchema),
    previousCursor: nonNegativeIntegerSchema.meta({
      description: "The account's revision before this push.",
    }),
    cursor: nonNegativeIntegerSchema.meta({
      description:
        'The revision after this push. A device whose cursor equals previousCursor can adopt it, and so skips its own records in the next pull.',
    }),
    serverTime: serverTimeSchema,
  })
  .meta({id: 'PushResponse'});

export const pullQuerySchema = z.object({
  since: queryIntegerSchema,
  dataEpoch: dataEpochSchema,
});

export const pullResponseSchema = z
  .object({
    records: recordPageSchema,
    cursor: nonNegativeIntegerSchema,
    hasMore: z.boolean(),
    serverTime: serverTimeSchema,
  })
  .meta({id: 'PullResponse'});

export type EpochState = z.infer<typeof epochStateSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
