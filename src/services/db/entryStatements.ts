import type {CounterKey} from '../../model/counter/counter';
import {createTombstone} from '../../model/sync/records';
import {getTallyId} from '../../model/sync/tally';
import type {Clock} from '../../platform/clock';
import type {SqlStatement} from '../../platform/database';
import {toTimestamp, type LocalDate} from '../../utils/dates';
import {NEXT_WRITE_INDEX_SQL} from './countingStatements';
import {buildLocalWrite} from './recordStatements';

const NOON_MINUTE_OF_DAY = 12 * 60;

export interface ManualEntry extends CounterKey {
  /** A new UUID. Repeating a write with the same one adds nothing. */
  sessionId: string;
  deviceId: string;
  date: LocalDate;
  count: number;
}

/** Stores `entry` as a closed session with one tally. */
export function buildManualEntryWrite(
  {sessionId, deviceId, date, dhikrId, label, count}: ManualEntry,
  today: LocalDate,
  clock: Clock,
): SqlStatement[] {
  const now = clock.now();
  const isToday = date === today;
  const lastTapAt = isToday
    ? now
    : toTimestamp(date, NOON_MINUTE_OF_DAY, clock);
  const envelope = {updatedAt: now, deleted: false} as const;
  const tally = {
    parentId: sessionId,
    stepIndex: 0,
    deviceId,
    date,
    segmentIndex: 0,
    restoreIndex: 0,
    dhikrId,
    count,
    lastTapAt,
  };
  const tallyId = getTallyId(tally);
  const latestTapMark = {
    sql: `UPDATE tallies SET write_index = ${NEXT_WRITE_INDEX_SQL} WHERE id = ?`,
    params: [tallyId],
  };
  return [
    buildLocalWrite({
      ...envelope,
      type: 'counterSession',
      id: sessionId,
      data: {
        dhikrId,
        label,
        target: null,
        status: 'closed',
        startedAt: lastTapAt,
        deviceId,
        isManual: true,
      },
    }),
    buildLocalWrite({...envelope, type: 'tally', id: tallyId, data: tally}),
    ...(isToday ? [latestTapMark] : []),
  ];
}

/**
 * Replaces each of `tallyIds` with its tombstone. The parent stays, since
 * another device can have unsent taps in it.
 */
export function buildEntryDeletion(
  tallyIds: readonly string[],
  now: number,
): SqlStatement[] {
  return tallyIds.map(id =>
    buildLocalWrite(createTombstone({type: 'tally', id}, now)),
  );
}
