import type {Unsubscribe} from './subscription';

export interface Connectivity {
  isOnline(): boolean;
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}
