import type {CounterKey} from './counter/counter';
import {isCustomId} from './library/customDhikrs';
import type {Library} from './library/library';
import {PRAYERS, type Prayer} from './routine/prayers';
import type {ReminderSubject} from './sync/practiceReminder';

const URL_PREFIX = 'dhakir://';

export type DeepLink =
  | {screen: 'home'}
  | {screen: 'generalCounter'}
  | {screen: 'afterPrayer'; prayer: Prayer}
  | {screen: 'goal'; goalId: string}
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

export function buildSubjectUrl({kind, id}: ReminderSubject): string {
  switch (kind) {
    case 'afterPrayer':
      return `${URL_PREFIX}after-prayer/${id}`;
    case 'routine':
      return buildSequenceUrl(id);
    case 'dhikr':
      return buildCounterUrl({dhikrId: id, label: null});
    case 'goal':
      return `${URL_PREFIX}goal/${id}`;
  }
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
  const prayer = PRAYERS.find(name => name === id);
  if (host === 'after-prayer' && prayer) {
    return {screen: 'afterPrayer', prayer};
  }
  if (host === 'goal' && isCustomId(id)) {
    return {screen: 'goal', goalId: id};
  }
  return {screen: 'home'};
}
