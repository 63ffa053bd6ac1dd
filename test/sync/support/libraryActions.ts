import {createStep} from '../../../src/model/library/customRoutines';
import {
  archiveCustomRecord,
  saveCustomDhikr,
  saveCustomRoutine,
} from '../../../src/services/library/libraryActions';
import {createDhikrInput, createRoutineInput} from '../../libraryRecords';
import type {SyncClient} from './syncClient';

// Steps of the property tests. `amount` picks the record that each one changes.

function getRecordId(amount: number) {
  return `00000000-0000-4000-8000-00000000001${amount % 2}`;
}

export async function editCustomDhikr(client: SyncClient, amount: number) {
  const id = getRecordId(amount);
  await saveCustomDhikr(
    client,
    createDhikrInput({id, meaning: `Text ${amount}`, target: amount}),
  );
  return id;
}

/** Replaces the routine's last step with a new first one. */
export async function editCustomRoutine(client: SyncClient, amount: number) {
  const id = getRecordId(amount);
  const library = client.readLibrary();
  const dhikrId = library.customDhikrs[0]?.id ?? 'subhanallah';
  const steps = [
    createStep({dhikrId, target: amount + 1}, client.device.generateId()),
    ...(library.findRoutine(id)?.steps.slice(0, 1) ?? []),
  ];
  await saveCustomRoutine(client, createRoutineInput([], {id, steps}));
}

export function deleteCustomRecord(client: SyncClient, amount: number) {
  const type = amount % 4 < 2 ? 'customDhikr' : 'customRoutine';
  return archiveCustomRecord(client, type, getRecordId(amount));
}

/** Returns the number of taps, which is 0 without a routine that has steps. */
export async function tapCustomRoutine(client: SyncClient) {
  const routine = client
    .readLibrary()
    .customRoutines.find(({steps}) => steps.length > 0);
  if (!routine) {
    return 0;
  }
  const {openSequence, dispatchAction} = client.sequenceStore.getState();
  await openSequence(routine);
  return dispatchAction({type: 'addTap'}) === null ? 0 : 1;
}
