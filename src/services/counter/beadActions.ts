import type {CounterKey} from '../../model/counter/counter';
import type {CoreServices} from '../coreServices';
import {
  buildCorrection,
  loadCorrectableTallies,
} from '../db/correctionRepository';

/** Adds `count` taps to the counter `key`, and opens it if another one is open. */
export async function addBeads(
  {counterStore}: CoreServices,
  key: CounterKey,
  count: number,
): Promise<void> {
  const {counter, openCounter, addTaps} = counterStore.getState();
  if (counter.dhikrId !== key.dhikrId || counter.label !== key.label) {
    await openCounter(key);
  }
  addTaps(count);
}

/** Removes up to `count` of today's latest taps of this device from `key`. */
export function removeBeads(
  {dependencies: {clock}, deviceId, readToday, saveEdit}: CoreServices,
  key: CounterKey,
  count: number,
): Promise<void> {
  return saveEdit(['tally'], async database =>
    buildCorrection(
      await loadCorrectableTallies(database, key, deviceId, readToday()),
      count,
      clock.now(),
    ),
  );
}
