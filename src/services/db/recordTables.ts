import type {RecordType} from '../../model/sync/records';

interface RecordTable {
  tableName: string;
  /** Maps each field of the record's `data` to its column. */
  columnNames: Record<string, string>;
}

export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  setting: {tableName: 'settings', columnNames: {value: 'value'}},
  favourite: {tableName: 'favourites', columnNames: {createdAt: 'created_at'}},
  dayGoal: {tableName: 'day_goals', columnNames: {goal: 'goal'}},
  counterSession: {
    tableName: 'counter_sessions',
    columnNames: {
      dhikrId: 'dhikr_id',
      label: 'label',
      target: 'target',
      status: 'status',
      startedAt: 'started_at',
      deviceId: 'device_id',
    },
  },
  sequenceRun: {
    tableName: 'sequence_runs',
    columnNames: {
      routineId: 'routine_id',
      prayer: 'prayer',
      status: 'status',
      startedAt: 'started_at',
      completedAt: 'completed_at',
      deviceId: 'device_id',
    },
  },
  tally: {
    tableName: 'tallies',
    columnNames: {
      parentId: 'parent_id',
      stepIndex: 'step_index',
      deviceId: 'device_id',
      date: 'date',
      dhikrId: 'dhikr_id',
      count: 'count',
      lastTapAt: 'last_tap_at',
    },
  },
};

export {RECORD_TYPES} from '../../model/sync/records';

/** Returns a SELECT list that names the columns of `type` as its data fields. */
export function listDataColumns(type: RecordType): string {
  return Object.entries(RECORD_TABLES[type].columnNames)
    .map(([fieldName, columnName]) => `${columnName} AS ${fieldName}`)
    .join(', ');
}
