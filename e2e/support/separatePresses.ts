import type {BrowserContext} from '@playwright/test';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../src/model/limits';

/**
 * Advances `Event.timeStamp` by the double-tap timeout on each press, so that
 * the app takes no two scripted presses for a double tap and no test waits.
 * Call it after `context.clock`, which replaces the same getter.
 */
export async function separatePresses(context: BrowserContext): Promise<void> {
  await context.addInitScript(intervalMs => {
    const {get} = Object.getOwnPropertyDescriptor(
      Event.prototype,
      'timeStamp',
    )!;
    let offsetMs = 0;
    window.addEventListener(
      'pointerdown',
      () => (offsetMs += intervalMs),
      true,
    );
    Object.defineProperty(Event.prototype, 'timeStamp', {
      get() {
        return get!.call(this) + offsetMs;
      },
    });
  }, DOUBLE_TAP_TIMEOUT_MS);
}
