import {deriveDailyPractice} from '../../src/model/routine/dailyPractice';
import {getBuiltInRoutine} from '../../src/model/routine/routines';
import type {SequenceAction} from '../../src/model/routine/sequenceActions';
import {loadCurrentRunRecords} from '../../src/services/db/runRepository';
import {TODAY} from '../createDevice';
import {createSyncFixture, type SyncClient} from './support/syncClient';

type StepActionType = 'addTap' | 'creditStep' | 'skipStep';

/** Applies `actionTypes` to the four steps of the waking routine, and syncs. */
async function runOnFirstDevice(actionTypes: StepActionType[]) {
  const {addSignedInClient, syncAll} = createSyncFixture();
  const clients = [await addSignedInClient(), await addSignedInClient()];
  const {openSequence} = clients[0].sequenceStore.getState();
  const dispatchAction = (action: SequenceAction) =>
    clients[0].sequenceStore.getState().dispatchAction(action);
  await openSequence(getBuiltInRoutine('waking'));
  for (const type of actionTypes) {
    dispatchAction({type});
    dispatchAction({type: 'advanceStep'});
  }
  await syncAll(clients);
  return {clients, dispatchAction, syncAll};
}

async function loadOutcome({device, getTotal, readSchedule}: SyncClient) {
  const records = await loadCurrentRunRecords(device.database, '', TODAY);
  const {completedRoutineIds} = deriveDailyPractice(records, {
    now: device.clock.now(),
    schedule: readSchedule(),
  });
  return {
    statuses: records.runs.map(run => run.status),
    isDone: completedRoutineIds.includes('waking'),
    total: getTotal(),
  };
}

it.each<[string, StepActionType[], object]>([
  [
    'a run with one skip as done',
    ['addTap', 'skipStep', 'creditStep', 'creditStep'],
    {statuses: ['completed'], isDone: true, total: 3},
  ],
  [
    'a mostly skipped run as not finished',
    ['addTap', 'skipStep', 'skipStep', 'skipStep'],
    {statuses: ['abandoned'], isDone: false, total: 1},
  ],
  [
    'a run in progress as such',
    ['addTap', 'skipStep'],
    {statuses: ['inProgress'], isDone: false, total: 1},
  ],
])('shows %s on a second device', async (_name, actionTypes, expected) => {
  const {clients} = await runOnFirstDevice(actionTypes);

  expect(await loadOutcome(clients[1])).toEqual(expected);
});

it('reopens a run on a second device when its last credit is undone', async () => {
  const {clients, dispatchAction, syncAll} = await runOnFirstDevice(
    Array(4).fill('creditStep'),
  );

  dispatchAction({type: 'undo'});
  await syncAll(clients);

  expect(await loadOutcome(clients[1])).toEqual({
    statuses: ['inProgress'],
    isDone: false,
    total: 3,
  });
});
