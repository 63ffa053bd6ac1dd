import {z} from 'zod';
import {syncedRecordSchema} from '../../model/sync/records';

// apiClient.ts returns each result as its OpenAPI type, so a schema that
// disagrees with the server's does not compile.

/** Leaves out what this release cannot read, such as a newer record type. */
const recordListSchema = z
  .array(z.unknown())
  .transform(items =>
    items.flatMap(item => syncedRecordSchema.safeParse(item).data ?? []),
  );

const cursorSchema = z.int().min(0);

export const epochStateSchema = z.object({
  dataEpoch: z.string(),
  deletedBefore: z.int().min(0),
});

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
});

export const pullResponseSchema = z.object({
  records: recordListSchema,
  cursor: cursorSchema,
  hasMore: z.boolean(),
});

/** A captive portal's page must not pass for a confirmed deletion. */
export const emptyResponseSchema = z.literal('').nullish();
