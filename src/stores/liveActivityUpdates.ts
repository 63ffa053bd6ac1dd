import type {Unsubscribe} from '../platform/subscription';
import type {CoreStores} from './createCoreStores';

export function startLiveActivityUpdates(_stores: CoreStores): Unsubscribe {
  return () => undefined;
}
