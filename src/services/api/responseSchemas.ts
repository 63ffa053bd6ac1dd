import {z} from 'zod';
import {syncedRecordSchema} from '../../model/sync/records';

// apiClient.ts returns each result as its OpenAPI type, so a schema that
// disagrees with the server's does not compile.

const recordListSchema = z.array(syncedRecordSchema);
const timeSchema = z.int().min(0);
const cursorSchema = z.int().min(0);

const epochStateSchema = z.object({
  dataEpoch: z.string(),
  deletedBefore: timeSchema,
});

export const epochMismatchSchema = epochStateSchema.extend({
  deletionAgeMs: timeSchema,
});

export const deletionResponseSchema = z.object({deletedBefore: timeSchema});

export const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});

export const signInResponseSchema = z.object({
  userId: z.string(),
  ...tokenPairSchema.shape,
  ...epochStateSchema.shape,
});

export const pushResponseSchema = z.object({
  conflictRecords: recordListSchema,
  // `code` is not read, so that the server can add codes.
  rejectedRecords: z.array(z.object({type: z.string(), id: z.string()})),
  previousCursor: cursorSchema,
  cursor: cursorSchema,
  serverTime: timeSchema,
});

export const pullResponseSchema = z.object({
  records: recordListSchema,
  cursor: cursorSchema,
  serverTime: timeSchema,
  hasMore: z.boolean(),
});

/** A captive portal's page must not pass for a confirmed deletion. */
export const emptyResponseSchema = z.literal('').nullish();
