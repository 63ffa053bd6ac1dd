import type {Unsubscribe} from '../src/platform/subscription';

export function addDomListener(
  target: EventTarget,
  eventType: string,
  listener: (event: Event) => void,
): Unsubscribe {
  const callListener = (event: Event): void => listener(event);
  target.addEventListener(eventType, callListener);
  return () => target.removeEventListener(eventType, callListener);
}
