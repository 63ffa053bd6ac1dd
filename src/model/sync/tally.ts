import {z} from 'zod';
import {MAX_TALLY_COUNT} from '../limits';
import {
  dateSchema,
  deviceIdSchema,
  slugSchema,
  stepNumberSchema,
  timestampSchema,
} from './fieldSchemas';

const MAX_RESTORE_INDEX = 999_999;

export const tallySchema = z.object({
  parentId: z.uuid(),
  stepIndex: stepNumberSchema,
  deviceId: deviceIdSchema,
  date: dateSchema,
  /** 0 in a manual entry and in the tallies of protocol version 1. */
  segmentIndex: z.int().min(0).default(0),
  /** How many times a backup has restored this tally after its deletion. */
  restoreIndex: z.int().min(0).max(MAX_RESTORE_INDEX).default(0),
  dhikrId: slugSchema.nullable(),
  count: z.int().min(0).max(MAX_TALLY_COUNT),
  lastTapAt: timestampSchema,
});

export const tallyIdSchema = z
  .string()
  .regex(/^[\da-f-]{36}:\d+:[\w.-]{1,128}:[\d-]{10}(:\d+)?(:r\d+)?$/i);

/**
 * One device's taps on one step of a session or run, on one local date. It
 * stops growing once it has left the device.
 */
export type TallyData = z.infer<typeof tallySchema>;

/** Taps as counting sees them; the database assigns them to a segment. */
export type Tally = Omit<TallyData, 'segmentIndex' | 'restoreIndex'>;

export type TallyKey = Pick<
  Tally,
  'parentId' | 'stepIndex' | 'deviceId' | 'date'
>;

export function getTallyId({
  parentId,
  stepIndex,
  deviceId,
  date,
  segmentIndex = 0,
  restoreIndex = 0,
}: TallyKey & Partial<TallyData>): string {
  const segmentSuffix = segmentIndex > 0 ? `:${segmentIndex}` : '';
  const restoreSuffix = restoreIndex > 0 ? `:r${restoreIndex}` : '';
  return `${parentId}:${stepIndex}:${deviceId}:${date}${segmentSuffix}${restoreSuffix}`;
}
