import type {
  CountingChange,
  ParentChange,
} from '../model/counter/countingChanges';
import type {Tally} from '../model/sync/records';
import type {StoreContext} from './storeContext';

/** Returns the change for one tap of this device, at this moment. */
export function createTap(
  {dependencies: {clock}, deviceId, readToday}: StoreContext,
  parent: ParentChange,
  step: Pick<Tally, 'stepIndex' | 'dhikrId'>,
): CountingChange {
  const parentId =
    parent.kind === 'saveRun' ? parent.run.id : parent.session.id;
  const date = readToday();
  return {
    kind: 'addTaps',
    parent,
    tally: {
      ...step,
      parentId,
      deviceId,
      date,
      count: 1,
      lastTapAt: clock.now(),
    },
  };
}
