import type {Database} from '../platform/database';
import type {AppDependencies} from '../platform/dependencies';
import {applyTimeout} from './applyTimeout';
import {buildMetadataWrite, loadMetadata} from './db/metadataRepository';

const INSTALLATION_ID_KEY = 'installationId';

/** Start-up waits no longer than this for each keychain item. */
export const STARTUP_READ_TIMEOUT_MS = 500;

export interface DeviceIdentity {
  /** Changes after a reinstall or a restore from a system backup. */
  installationId: string;
  /** Owns tallies and runs. */
  deviceId: string;
}

/**
 * A system backup restores the database but not the keychain item, and a
 * reinstall keeps only the keychain item, so the two copies differ exactly when
 * this database is not the one that last counted under the id. If the keychain
 * does not answer, the id stays: each launch starts a new segment, so no tap
 * continues another database's tally.
 */
function isIdReplaced(
  {clock, reportError, secureStorage}: AppDependencies,
  storedId: string,
): Promise<boolean> {
  return applyTimeout(secureStorage.getItem(INSTALLATION_ID_KEY), clock, {
    timeoutMs: STARTUP_READ_TIMEOUT_MS,
    description: `Reading keychain item ${INSTALLATION_ID_KEY}`,
  }).then(
    keychainId => keychainId !== storedId,
    error => {
      reportError(error);
      return false;
    },
  );
}

async function loadInstallationId(
  database: Database,
  dependencies: AppDependencies,
): Promise<string> {
  const {generateId, reportError, secureStorage} = dependencies;
  const storedId = await loadMetadata(database, INSTALLATION_ID_KEY);
  if (storedId !== null && !(await isIdReplaced(dependencies, storedId))) {
    return storedId;
  }
  const newId = generateId();
  await database.executeBatch([buildMetadataWrite(INSTALLATION_ID_KEY, newId)]);
  // Not awaited: without this copy the next launch only takes another id.
  secureStorage.setItem(INSTALLATION_ID_KEY, newId).catch(reportError);
  return newId;
}

export async function loadDeviceIdentity(
  database: Database,
  dependencies: AppDependencies,
): Promise<DeviceIdentity> {
  const [hardwareId, installationId] = await Promise.all([
    dependencies.getHardwareId(),
    loadInstallationId(database, dependencies),
  ]);
  return {installationId, deviceId: `${hardwareId}.${installationId}`};
}
