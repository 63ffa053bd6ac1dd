import {getLocale} from '../../model/settings/locale';
import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../platform/subscription';
import {createSnapshotBuilder} from './snapshotBuilder';
import {createSerialTask} from '../../utils/serialTask';
import {createThrottle} from '../../utils/throttle';
import {subscribeToEvent} from '../appEvents';
import type {CoreServices} from '../coreServices';

const RELOAD_INTERVAL_MS = 5000;

/** Writes the widget snapshot on every change, and throttles widget reloads. */
export function startWidgetUpdates({
  dependencies: {appLifecycle, clock, reportError, widgetStore},
  events,
  i18n,
  progressStore,
  settingsStore,
}: CoreServices): Unsubscribe {
  const buildSnapshot = createSnapshotBuilder(i18n);
  let isInBackground = false;
  const reloadThrottle = createThrottle(
    () => widgetStore.reloadWidgets().catch(reportError),
    RELOAD_INTERVAL_MS,
    clock,
  );
  // iOS can suspend the app before the throttle's timer runs.
  const flushInBackground = (): void => {
    if (isInBackground) {
      reloadThrottle.flush();
    }
  };
  const writeSnapshot = createSerialTask(async () => {
    const {progress} = progressStore.getState();
    const {language, region, dayStartHour} = settingsStore.getState();
    await widgetStore.writeSnapshot({
      ...buildSnapshot(progress, getLocale(language, region)),
      dayStartHour,
    });
    reloadThrottle.request();
    flushInBackground();
  }, reportError);

  writeSnapshot();
  return combineSubscriptions([
    subscribeToEvent(events, 'countingChanged', writeSnapshot),
    subscribeToEvent(events, 'recordsReloaded', writeSnapshot),
    appLifecycle.addListener(state => {
      isInBackground = state === 'background';
      flushInBackground();
    }),
    reloadThrottle.cancel,
  ]);
}
