import type {Clock} from '../../platform/clock';

/** Lets pending renders and touches run between long synchronous steps. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise(resolve => clock.startTimer(resolve, 0));
}
