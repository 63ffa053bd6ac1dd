import type {CoreServices} from '../coreServices';
import {buildFavouriteWrite} from '../db/collectionRepository';

export function setFavourite(
  {dependencies: {clock}, saveEdit}: CoreServices,
  {dhikrId, isFavourite}: {dhikrId: string; isFavourite: boolean},
): Promise<void> {
  return saveEdit(['favourite'], () => [
    buildFavouriteWrite(dhikrId, isFavourite, clock.now()),
  ]);
}
