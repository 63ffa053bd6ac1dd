import {RECORD_TYPES} from '../model/sync/records';
import type {CancelTimer} from '../platform/clock';
import {combineSubscriptions, type Unsubscribe} from '../platform/subscription';
import {MINUTE_MS} from '../utils/dates';
import {createSerialTask} from '../utils/serialTask';
import type {CoreServices} from './coreServices';

const RELOAD_KEYS = ['today', 'utcOffset', 'schedule', 'scheduleDate'] as const;

/** Keeps the stores current across midnight, Fajr, time zone changes and returns to the app. */
export function startTimeUpdates({
  dependencies: {appLifecycle, clock, reportError},
  reloadRecords,
  sequenceStore,
  timeStore,
}: CoreServices): Unsubscribe {
  const queueReload = createSerialTask(
    () => reloadRecords(RECORD_TYPES),
    reportError,
  );
  let cancelTimer: CancelTimer | undefined;

  function updateEachMinute(): void {
    cancelTimer?.();
    const delayMs = MINUTE_MS - (clock.now() % MINUTE_MS);
    cancelTimer = clock.startTimer(updateEachMinute, delayMs);
    timeStore.getState().updateTime();
    sequenceStore.getState().dispatchAction({type: 'expireRuns'});
  }

  const unsubscribe = combineSubscriptions([
    timeStore.subscribe((time, previous) => {
      if (RELOAD_KEYS.some(key => time[key] !== previous[key])) {
        queueReload();
      }
    }),
    appLifecycle.addListener(state => {
      updateEachMinute();
      // The device's clock or language can have changed meanwhile.
      if (state === 'foreground') {
        queueReload();
      }
    }),
    () => cancelTimer?.(),
  ]);
  updateEachMinute();
  return unsubscribe;
}
