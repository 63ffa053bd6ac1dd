import {findDhikr} from './collection/catalogue';
import type {CounterKey} from './counter/counter';
import {isRoutineId, type RoutineId} from './routine/routines';

const URL_PREFIX = 'dhakir://';

export type DeepLink =
  | {screen: 'home'}
  | {screen: 'generalCounter'}
  | {screen: 'counter'; dhikrId: string}
  | {screen: 'sequence'; routineId: RoutineId};

export function buildCounterUrl({dhikrId}: CounterKey): string {
  return dhikrId === null
    ? `${URL_PREFIX}general-counter`
    : `${URL_PREFIX}counter/${dhikrId}`;
}

export function buildSequenceUrl(routineId: string): string {
  return `${URL_PREFIX}sequence/${routineId}`;
}

/** An unknown `url` leads to Home. */
export function parseDeepLink(url: string): DeepLink {
  const [host, id = ''] = url
    .toLowerCase()
    .replace(URL_PREFIX, '')
    .split(/[/?#]/);
  if (host === 'general-counter') {
    return {screen: 'generalCounter'};
  }
  if (host === 'counter' && findDhikr(id)) {
    return {screen: 'counter', dhikrId: id};
  }
  if (host === 'sequence' && isRoutineId(id)) {
    return {screen: 'sequence', routineId: id};
  }
  return {screen: 'home'};
}
