import type {Database} from '../platform/database';
import type {AppDependencies} from '../platform/dependencies';
import {buildMetadataWrite, loadMetadata} from './db/metadataRepository';

const INSTALLATION_ID_KEY = 'installationId';

export interface DeviceIdentity {
  /** Changes after a reinstall or a restore from a system backup. */
  installationId: string;
  /** Owns tallies: no two databases may ever count under the same one. */
  deviceId: string;
}

/**
 * A system backup restores the database but not the keychain item, and a
 * reinstall keeps only the keychain item, so the two copies differ exactly when
 * this database is not the one that last counted under the id.
 */
export async function loadDeviceIdentity(
  database: Database,
  {secureStorage, generateId, getHardwareId, reportError}: AppDependencies,
): Promise<DeviceIdentity> {
  // A new id is always safe, so a keychain failure must not prevent counting.
  const [hardwareId, databaseCopy, keychainCopy] = await Promise.all([
    getHardwareId(),
    loadMetadata(database, INSTALLATION_ID_KEY),
    secureStorage.getItem(INSTALLATION_ID_KEY).catch(reportError),
  ]);
  const isSameInstallation =
    databaseCopy !== null && databaseCopy === keychainCopy;
  const installationId = isSameInstallation ? databaseCopy : generateId();
  if (!isSameInstallation) {
    await database.executeBatch([
      buildMetadataWrite(INSTALLATION_ID_KEY, installationId),
    ]);
    await secureStorage
      .setItem(INSTALLATION_ID_KEY, installationId)
      .catch(reportError);
  }
  return {installationId, deviceId: `${hardwareId}.${installationId}`};
}
