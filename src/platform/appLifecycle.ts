import type {Unsubscribe} from './subscription';

export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Called on each transition between the two states. */
  addListener(listener: (state: LifecycleState) => void): Unsubscribe;
}
