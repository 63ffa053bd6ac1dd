import type {CounterKey} from '../../model/counter/counter';
import type {CoreServices} from '../coreServices';
import {
  buildCounterRename,
  loadGeneralCounters,
  loadSessionKey,
} from '../db/counterRepository';
import {updateDeviceSettings} from '../settings/settingsActions';

/** Opens the general counter `label`, which this device then reopens. */
export async function chooseGeneralCounter(
  services: CoreServices,
  label: string | null,
): Promise<void> {
  const {counterStore, dependencies} = services;
  await counterStore.getState().openNamedCounter(label);
  const chosenSessionId = counterStore.getState().counter.activeSession?.id;
  // Counting must work when the choice cannot be stored.
  await updateDeviceSettings(services, {chosenSessionId}).catch(
    dependencies.reportError,
  );
}

/** Opens the chosen general counter; once that is finished, the latest one. */
export async function reopenGeneralCounter({
  counterStore,
  databaseQueue,
  settingsStore,
}: CoreServices): Promise<void> {
  const {chosenSessionId} = settingsStore.getState().device;
  const key = await databaseQueue.runTask<CounterKey | undefined>(
    async database => {
      const chosenKey = await loadSessionKey(database, chosenSessionId);
      const counters = await loadGeneralCounters(database);
      return counters.some(({label}) => label === chosenKey?.label)
        ? chosenKey
        : undefined;
    },
  );
  await counterStore.getState().openCounter(key);
}

/** Relabels every session of `label`, so that History follows. */
export function renameCounter(
  {dependencies: {clock}, saveEdit}: CoreServices,
  {label, newLabel}: {label: string; newLabel: string},
): Promise<void> {
  return saveEdit(['counterSession'], () => [
    buildCounterRename(label, newLabel, clock.now()),
  ]);
}
