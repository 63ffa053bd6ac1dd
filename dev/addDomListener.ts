import type {Unsubscribe} from '../src/platform/subscription';

export function addDomListener(
  target: EventTarget,
  eventType: string,
  listener: () => void,
): Unsubscribe {
  const callListener = (): void => listener();
  target.addEventListener(eventType, callListener);
  return () => target.removeEventListener(eventType, callListener);
}
