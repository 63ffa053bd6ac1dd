import {setImmediate} from 'node:timers';

/** Resolves after every promise callback that needs no timer or I/O has run. */
export function flushPromises() {
  return new Promise<void>(resolve => setImmediate(resolve));
}
