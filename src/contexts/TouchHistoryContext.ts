import {createContext} from 'react';

export interface TouchSample {
  /** Identifies the control or the tap area that the touch landed on. */
  targetId: string;
  pageX: number;
  pageY: number;
  /** The event's own time in milliseconds, which a slow render does not delay. */
  timeStamp: number;
}

/** Mutable, since a touch must not re-render the controls that share it. */
export interface TouchHistory {
  latestRelease?: TouchSample;
  /** A control mounted or unmounted, or the route changed, since `latestRelease`. */
  hasTransition?: boolean;
  /** The native event of the latest touch that started on a control. */
  controlTouchEvent?: object;
}

export const TouchHistoryContext = createContext<TouchHistory>({});
