import type {LongTermGoal} from '../../model/sync/longTermGoal';
import {createTombstone} from '../../model/sync/records';
import type {CoreServices} from '../coreServices';
import {loadStartCounts} from '../db/longTermGoalRepository';
import {buildLocalWrite} from '../db/recordStatements';

const type = 'longTermGoal';

export type GoalInput = Pick<
  LongTermGoal,
  'id' | 'dhikrId' | 'total' | 'endDate' | 'initialCount'
>;

/** A new goal starts today; `editedGoal` keeps its start. */
export function saveLongTermGoal(
  {dependencies: {clock}, readToday, saveEdit}: CoreServices,
  {id, ...fields}: GoalInput,
  editedGoal?: LongTermGoal,
): Promise<void> {
  return saveEdit([type], async database => {
    const now = clock.now();
    const today = readToday();
    const {startDate, excludedCount, createdAt} = editedGoal ?? {
      ...(await loadStartCounts(database, today, fields.dhikrId)),
      startDate: today,
      createdAt: now,
    };
    const data = {...fields, startDate, excludedCount, createdAt};
    return [buildLocalWrite({type, id, updatedAt: now, deleted: false, data})];
  });
}

/** Leaves the tallies as they are. */
export function deleteLongTermGoal(
  {dependencies: {clock}, saveEdit}: CoreServices,
  id: string,
): Promise<void> {
  return saveEdit([type], () => [
    buildLocalWrite(createTombstone({type, id}, clock.now())),
  ]);
}
