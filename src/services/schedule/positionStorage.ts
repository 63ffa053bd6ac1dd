import {z} from 'zod';
import type {SavedPosition} from '../../model/schedule/position';
import type {KeyValueStorage} from '../../platform/keyValueStorage';

// The position is in the keychain because system backups include the app's
// other storage.
const STORAGE_KEY = 'position';

const storedPositionSchema = z.object({
  installationId: z.string(),
  position: z.object({
    latitude: z.number(),
    longitude: z.number(),
    timeZoneId: z.string(),
  }),
});

/** Removes an item that an earlier installation left in the keychain. */
export async function loadPosition(
  secureStorage: KeyValueStorage,
  installationId: string,
): Promise<SavedPosition | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  if (json === null) {
    return null;
  }
  const stored = storedPositionSchema.parse(JSON.parse(json));
  if (stored.installationId === installationId) {
    return stored.position;
  }
  await removePosition(secureStorage);
  return null;
}

export function savePosition(
  secureStorage: KeyValueStorage,
  installationId: string,
  position: SavedPosition,
): Promise<void> {
  return secureStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({installationId, position}),
  );
}

export function removePosition(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
