import {planGoalChoice} from '../../model/goal/goalHistory';
import {updateAccount} from '../../model/sync/syncAccount';
import type {CoreServices} from '../coreServices';
import {loadGoalHistory} from '../db/goalRepository';
import {buildLocalWrite} from '../db/recordStatements';
import {buildSyncMetadataWrite, loadSyncMetadata} from '../db/syncRepository';

/** Applies from today, and settles a goal conflict that a sign-in left. */
export function setDailyGoal(
  {dependencies: {clock}, readToday, saveEdit}: CoreServices,
  goal: number,
): Promise<void> {
  return saveEdit(['dayGoal'], async database => {
    const choice = {goal, today: readToday(), now: clock.now()};
    const changes = planGoalChoice(await loadGoalHistory(database), choice);
    const metadata = await loadSyncMetadata(database);
    return [
      ...changes.map(buildLocalWrite),
      buildSyncMetadataWrite(updateAccount(metadata, {goalConflict: null})),
    ];
  });
}
