import type {LongTermGoal} from '../src/model/sync/longTermGoal';
import type {SyncedRecord} from '../src/model/sync/records';
import {launchHistory} from './historyFlows';
import {createLongTermGoalRecord, createSessionRecords} from './historyRecords';
import {type LaunchedApp} from './launchApp';

// These flows use the English interface.

export const GOAL_DHIKR_ID = 'astaghfirullah';

export function createCount(date: string, count: number) {
  return createSessionRecords(date, count, {dhikrId: GOAL_DHIKR_ID});
}

/** Opens a goal that started on 4 January and has 100 from the 5th. */
export async function launchGoal(
  fields: Partial<LongTermGoal> = {},
  records: SyncedRecord[] = [],
) {
  const app = await launchHistory([
    createLongTermGoalRecord('2027-01-04', fields),
    ...createCount('2027-01-05', 100),
    ...records,
  ]);
  await app.press(/^Astaghfirullah/);
  return app;
}

export async function launchForm(records: SyncedRecord[] = []) {
  const app = await launchHistory(records);
  await app.pressTestId('tab-home');
  await app.press('Edit');
  await app.press('New long-term goal');
  return app;
}

export async function saveTotal(app: LaunchedApp, totalText: string) {
  await app.typeText('Total', totalText);
  await app.press('Save');
}

export function expectGoalCount(app: LaunchedApp, expectedText: string) {
  expect(app.getByTestId('goal-count')).toHaveTextContent(expectedText);
}
