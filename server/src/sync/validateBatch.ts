import {z} from 'zod';
import {syncRecordSchema, type SyncRecord} from './recordSchemas.js';
import type {RejectedRecord} from './schemas.js';

interface ValidatedBatch {
  validRecords: SyncRecord[];
  rejectedRecords: RejectedRecord[];
}

const rejectedKeySchema = z
  .object({type: z.string().catch(''), id: z.string().catch('')})
  .catch({type: '', id: ''});

function getRejectionCode(error: z.ZodError): RejectedRecord['code'] {
  switch (error.issues[0]?.path[0]) {
    case 'type':
      return 'unknown_type';
    case 'id':
      return 'invalid_id';
    case 'data':
      return 'invalid_data';
    default:
      return 'invalid_record';
  }
}

/**
 * Validates each of `inputs` separately. Of valid records with the same type
 * and id, only the latest is returned, since an upsert cannot repeat a key.
 */
export function validateBatch(inputs: unknown[]): ValidatedBatch {
  const recordsByKey = new Map<string, SyncRecord>();
  const rejectedRecords: RejectedRecord[] = [];

  for (const input of inputs) {
    const {data: record, error} = syncRecordSchema.safeParse(input);
    if (error) {
      rejectedRecords.push({
        ...rejectedKeySchema.parse(input),
        code: getRejectionCode(error),
      });
      continue;
    }
    const key = `${record.type}/${record.id}`;
    const duplicate = recordsByKey.get(key);
    if (!duplicate || record.updatedAt > duplicate.updatedAt) {
      recordsByKey.set(key, record);
    }
  }

  return {validRecords: [...recordsByKey.values()], rejectedRecords};
}
