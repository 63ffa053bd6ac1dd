import type {Position} from '../model/schedule/position';

export type PositionResult =
  | {status: 'located'; position: Position}
  | {status: 'denied' | 'unavailable'};

export interface Geolocation {
  /** Reads one approximate position, asking for the permission if needed. */
  requestPosition(): Promise<PositionResult>;
}
