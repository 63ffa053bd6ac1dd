import {
  hasSameTallyKey,
  type CountingChange,
  type ParentChange,
} from '../../model/counter/countingChanges';
import type {LiveRecord} from '../../model/sync/records';
import {getTallyId, type Tally, type TallyKey} from '../../model/sync/tally';
import type {SqlStatement} from '../../platform/database';
import {
  buildLocalCreation,
  buildLocalWrite,
  buildLocalWriteAssignments,
  buildNextVersionSql,
} from './recordStatements';

/** The tallies that taps go to until one of them leaves the device. */
export interface Segment {
  index: number;
  /** The sessions and runs that are known to be stored. */
  parentIds: ReadonlySet<string>;
}

export const NEXT_WRITE_INDEX_SQL = `(SELECT COALESCE(MAX(write_index), 0) + 1
  FROM tallies WHERE write_index IS NOT NULL)`;

/** Orders one device's tallies by their writing, the latest first. */
export const LATEST_TALLY_ORDER_SQL =
  'ORDER BY segment_index DESC, write_index DESC, last_tap_at DESC';

const ADD_TAPS_SQL = `
  INSERT INTO tallies (id, parent_id, step_index, device_id, date, dhikr_id,
    segment_index, restore_index, count, last_tap_at, updated_at, changed_at,
    write_index)
  VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, 0, ?8, ?9, ?10, ?9, ${NEXT_WRITE_INDEX_SQL})
  ON CONFLICT (id) DO UPDATE SET count = count + ?8, last_tap_at = ?9,
    changed_at = ?9, write_index = excluded.write_index,
    ${buildLocalWriteAssignments('?10')}`;

const CONTINUE_TALLY_SQL = `
  UPDATE tallies SET count = count + ?, last_tap_at = ?, changed_at = ?,
    updated_at = ${buildNextVersionSql('?')}
  WHERE id = ?`;

// An undo leaves `changed_at`, so it does not shield a tally from a deletion.
const REMOVE_TAPS_SQL = `
  UPDATE tallies SET count = MAX(0, count - ?),
    ${buildLocalWriteAssignments('?')}
  WHERE id = (SELECT id FROM tallies
    WHERE parent_id = ? AND step_index = ? AND device_id = ? AND date = ?
      AND count > 0
    ${LATEST_TALLY_ORDER_SQL} LIMIT 1)`;

function listKeyValues(key: TallyKey): (string | number)[] {
  return [key.parentId, key.stepIndex, key.deviceId, key.date];
}

function buildTallyIncrement(
  tally: Tally,
  segmentIndex: number,
  now: number,
): SqlStatement {
  return {
    sql: ADD_TAPS_SQL,
    params: [
      getTallyId({...tally, segmentIndex}),
      ...listKeyValues(tally),
      tally.dhikrId,
      segmentIndex,
      tally.count,
      tally.lastTapAt,
      now,
    ],
  };
}

/**
 * Adds taps to a tally that is stored, pending and the latest written. It
 * compiles no insert trigger and rewrites two indexes fewer than an upsert.
 */
export function buildTallyContinuation(
  tally: Tally,
  segmentIndex: number,
  now: number,
): SqlStatement {
  const {count, lastTapAt} = tally;
  const id = getTallyId({...tally, segmentIndex});
  return {
    sql: CONTINUE_TALLY_SQL,
    params: [count, lastTapAt, lastTapAt, now, id],
  };
}

function toParentRecord(change: ParentChange, now: number): LiveRecord {
  const envelope = {updatedAt: now, deleted: false} as const;
  if (change.kind === 'saveSession') {
    const {id, ...data} = change.session;
    return {...envelope, type: 'counterSession', id, data};
  }
  const {id, ...data} = change.run;
  return {...envelope, type: 'sequenceRun', id, data};
}

function buildChangeStatements(
  change: CountingChange,
  segment: Segment,
  now: number,
): SqlStatement[] {
  switch (change.kind) {
    case 'addTaps': {
      const increment = buildTallyIncrement(change.tally, segment.index, now);
      // A deletion closes the segment, and can have removed the tap's parent.
      return segment.parentIds.has(change.tally.parentId)
        ? [increment]
        : [buildLocalCreation(toParentRecord(change.parent, now)), increment];
    }
    case 'removeTaps':
      return [
        {
          sql: REMOVE_TAPS_SQL,
          params: [change.count, now, ...listKeyValues(change.tallyKey)],
        },
      ];
    case 'saveSession':
    case 'saveRun':
      return [buildLocalWrite(toParentRecord(change, now))];
    case 'saveTarget':
      return [
        buildLocalWrite({
          type: 'counterTarget',
          id: change.dhikrId,
          updatedAt: now,
          deleted: false,
          data: {target: change.target},
        }),
      ];
    case 'markStep': {
      const {runId, stepIndex, creditedCount, markedAt} = change.mark;
      return [
        {
          sql: 'INSERT OR REPLACE INTO step_marks VALUES (?, ?, ?, ?)',
          params: [runId, stepIndex, creditedCount, markedAt],
        },
      ];
    }
    case 'unmarkStep':
      return [
        {
          sql: 'DELETE FROM step_marks WHERE run_id = ? AND step_index = ?',
          params: [change.stepKey.runId, change.stepKey.stepIndex],
        },
      ];
  }
}

function combineAdjacentTaps(
  changes: readonly CountingChange[],
): CountingChange[] {
  const combined: CountingChange[] = [];
  for (const change of changes) {
    const previous = combined[combined.length - 1];
    if (
      change.kind === 'addTaps' &&
      previous?.kind === 'addTaps' &&
      hasSameTallyKey(previous.tally, change.tally)
    ) {
      const count = previous.tally.count + change.tally.count;
      combined[combined.length - 1] = {
        ...change,
        tally: {...change.tally, count},
      };
    } else {
      combined.push(change);
    }
  }
  return combined;
}

export function buildCountingStatements(
  changes: readonly CountingChange[],
  segment: Segment,
  now: number,
): SqlStatement[] {
  return combineAdjacentTaps(changes).flatMap(change =>
    buildChangeStatements(change, segment, now),
  );
}
