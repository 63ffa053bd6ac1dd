import {z} from 'zod';
import {nonNegativeIntegerSchema} from '../http/validation.js';
import {deviceIdSchema} from './fieldSchemas.js';

/** The fields of a tally's data that make up its id. */
export const tallyKeySchema = z.strictObject({
  parentId: z.uuid(),
  stepIndex: nonNegativeIntegerSchema,
  deviceId: deviceIdSchema,
  date: z.iso.date(),
  segmentIndex: nonNegativeIntegerSchema.optional(),
  restoreIndex: z.int().min(0).max(999_999).optional(),
});

const TALLY_ID_PATTERN =
  /^([^:]+):(\d+):([^:]+):([^:]+)(?::(\d+))?(?::r(\d+))?$/;

export function formatTallyId(key: z.infer<typeof tallyKeySchema>): string {
  const segment = key.segmentIndex ? `:${key.segmentIndex}` : '';
  const restore = key.restoreIndex ? `:r${key.restoreIndex}` : '';
  return `${key.parentId}:${key.stepIndex}:${key.deviceId}:${key.date}${segment}${restore}`;
}

function isTallyId(id: string): boolean {
  const [, parentId, stepIndex, deviceId, date, segmentIndex, restoreIndex] =
    TALLY_ID_PATTERN.exec(id) ?? [];
  const {data: key} = tallyKeySchema.safeParse({
    parentId,
    stepIndex: Number(stepIndex),
    deviceId,
    date,
    segmentIndex: Number(segmentIndex ?? 0),
    restoreIndex: Number(restoreIndex ?? 0),
  });
  return key !== undefined && formatTallyId(key) === id;
}

export const tallyIdSchema = z.string().refine(isTallyId).meta({
  description:
    'parentId:stepIndex:deviceId:date, then :segmentIndex if above 0, then :r and restoreIndex if above 0.',
});
