import type {
  CountingChange,
  ParentChange,
} from '../model/counter/countingChanges';
import type {Tally} from '../model/sync/records';
import type {StoreContext} from './storeContext';

/** Returns the change for `count` taps of this device, at this moment. */
export function createTap(
  {dependencies: {clock}, deviceId, readToday}: StoreContext,
  parent: ParentChange,
  step: Pick<Tally, 'stepIndex' | 'dhikrId'>,
  count = 1,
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
      count,
      lastTapAt: clock.now(),
    },
  };
}
