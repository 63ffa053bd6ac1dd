import type {Unsubscribe} from '../platform/subscription';
import type {CoreStores} from './createCoreStores';

export function startWidgetUpdates(_stores: CoreStores): Unsubscribe {
  return () => undefined;
}
