import type {CounterKey} from './counter/counter';
import type {Library} from './library/library';

const URL_PREFIX = 'dhakir://';

export type DeepLink =
  | {screen: 'home'}
  | {screen: 'generalCounter'}
  | {screen: 'counter'; dhikrId: string}
  | {screen: 'sequence'; routineId: string};

export function buildCounterUrl({dhikrId}: CounterKey): string {
  return dhikrId === null
    ? `${URL_PREFIX}general-counter`
    : `${URL_PREFIX}counter/${dhikrId}`;
}

export function buildSequenceUrl(routineId: string): string {
  return `${URL_PREFIX}sequence/${routineId}`;
}

/** An unknown `url` leads to Home. */
export function parseDeepLink(url: string, library: Library): DeepLink {
  const [host, id = ''] = url
    .toLowerCase()
    .replace(URL_PREFIX, '')
    .split(/[/?#]/);
  if (host === 'general-counter') {
    return {screen: 'generalCounter'};
  }
  if (host === 'counter' && library.findDhikr(id)) {
    return {screen: 'counter', dhikrId: id};
  }
  if (host === 'sequence' && library.findRoutine(id)) {
    return {screen: 'sequence', routineId: id};
  }
  return {screen: 'home'};
}
