import {roundPosition} from '../../model/schedule/position';
import type {PositionResult} from '../../platform/geolocation';
import type {CoreServices} from '../coreServices';
import {removePosition, savePosition} from './positionStorage';

/** Keeps the previous position unless the returned status is `located`. */
export async function updatePosition({
  dependencies: {clock, geolocation, secureStorage},
  installationId,
  timeStore,
}: CoreServices): Promise<PositionResult['status']> {
  const result = await geolocation.requestPosition();
  if (result.status === 'located') {
    const savedPosition = {
      ...roundPosition(result.position),
      timeZoneId: clock.getTimeZone(),
    };
    await savePosition(secureStorage, installationId, savedPosition);
    timeStore.getState().updateTime({savedPosition});
  }
  return result.status;
}

export async function clearPosition({
  dependencies,
  timeStore,
}: CoreServices): Promise<void> {
  await removePosition(dependencies.secureStorage);
  timeStore.getState().updateTime({savedPosition: null});
}
