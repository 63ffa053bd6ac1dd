import type {CountingChange} from '../model/counter/countingChanges';
import type {Tally} from '../model/sync/records';
import type {StoreContext} from './storeContext';

/** Returns the change for one tap of this device, at this moment. */
export function createTap(
  {dependencies: {clock}, deviceId, readToday}: StoreContext,
  subject: Pick<Tally, 'parentId' | 'stepIndex' | 'dhikrId'>,
): CountingChange {
  const now = clock.now();
  const date = readToday();
  return {
    kind: 'addTaps',
    tally: {...subject, deviceId, date, count: 1, lastTapAt: now},
  };
}
