import {
  hasSameTallyKey,
  type CountingChange,
} from '../../model/counter/countingChanges';
import {getTallyId, type Tally} from '../../model/sync/records';
import type {SqlStatement} from '../../platform/database';
import {buildTodayGoalWrite} from './dayGoalStatements';
import {buildLocalWrite, buildLocalWriteAssignments} from './recordStatements';

// Taps are written as increments, so they add to a tally that sync changed.
const ADD_TAPS_SQL = `
  INSERT INTO tallies (id, parent_id, step_index, device_id, date, dhikr_id,
    count, last_tap_at, updated_at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    count = count * (1 - deleted) + excluded.count, deleted = 0,
    last_tap_at = excluded.last_tap_at,
    ${buildLocalWriteAssignments('excluded.updated_at')}`;

const REMOVE_TAP_SQL = `
  UPDATE tallies SET count = count - 1, ${buildLocalWriteAssignments('?')}
  WHERE id = ? AND count > 0`;

/** Adds `tally.count` to the stored tally, creating it if needed. */
function buildTallyIncrement(tally: Tally, now: number): SqlStatement {
  return {
    sql: ADD_TAPS_SQL,
    params: [
      getTallyId(tally),
      tally.parentId,
      tally.stepIndex,
      tally.deviceId,
      tally.date,
      tally.dhikrId,
      tally.count,
      tally.lastTapAt,
      now,
    ],
  };
}

function buildChangeStatements(
  change: CountingChange,
  now: number,
): SqlStatement[] {
  const envelope = {updatedAt: now, deleted: false};
  switch (change.kind) {
    case 'addTaps':
      return [
        buildTallyIncrement(change.tally, now),
        buildTodayGoalWrite(change.tally.date, now),
      ];
    case 'removeTap':
      return [
        {sql: REMOVE_TAP_SQL, params: [now, getTallyId(change.tallyKey)]},
      ];
    case 'saveSession': {
      const {id, ...data} = change.session;
      return [buildLocalWrite({...envelope, type: 'counterSession', id, data})];
    }
    case 'saveRun': {
      const {id, ...data} = change.run;
      return [buildLocalWrite({...envelope, type: 'sequenceRun', id, data})];
    }
    case 'skipStep':
    case 'restoreStep':
      return [
        {
          sql:
            change.kind === 'skipStep'
              ? 'INSERT OR IGNORE INTO skipped_steps VALUES (?, ?)'
              : 'DELETE FROM skipped_steps WHERE run_id = ? AND step_index = ?',
          params: [change.step.runId, change.step.stepIndex],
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
        kind: 'addTaps',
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
  now: number,
): SqlStatement[] {
  return combineAdjacentTaps(changes).flatMap(change =>
    buildChangeStatements(change, now),
  );
}
