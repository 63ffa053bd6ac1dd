import type {Unsubscribe} from '../platform/subscription';
import {createSnapshotBuilder} from '../services/widgets/snapshotBuilder';
import {createSerialTask} from '../utils/serialTask';
import {createThrottle} from '../utils/throttle';
import type {CoreStores} from './createCoreStores';

/** Shorter than the ten seconds for which iOS lets the app run when hidden. */
const RELOAD_INTERVAL_MS = 5000;

/** Writes the widget snapshot on every change, and throttles widget reloads. */
export function startWidgetUpdates({
  dependencies: {appLifecycle, clock, reportError, widgetStore},
  i18n,
  progressStore,
  settingsStore,
}: CoreStores): Unsubscribe {
  const buildSnapshot = createSnapshotBuilder(i18n);
  const reloadThrottle = createThrottle(
    () => widgetStore.reloadWidgets().catch(reportError),
    RELOAD_INTERVAL_MS,
    clock,
  );
  const writeSnapshot = createSerialTask(async () => {
    const {progress} = progressStore.getState();
    const {language} = settingsStore.getState();
    await widgetStore.writeSnapshot(buildSnapshot(progress, language));
    reloadThrottle.request();
  }, reportError);

  const stopFunctions = [
    // Every reload replaces `progress`, which covers a change of language.
    progressStore.subscribe(({progress}, previous) => {
      if (progress !== previous.progress) {
        writeSnapshot();
      }
    }),
    appLifecycle.addListener(state => {
      if (state === 'background') {
        reloadThrottle.flush();
      }
    }),
    reloadThrottle.cancel,
  ];
  writeSnapshot();
  return () => stopFunctions.forEach(stop => stop());
}
