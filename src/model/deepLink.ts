import type {CounterKey} from './counter/counter';
import {isCustomId} from './library/customDhikrs';
import type {Library} from './library/library';
import {PRAYERS, type Prayer, type PrayerChoice} from './routine/prayers';
import {isAfterPrayerRoutine} from './routine/routines';
import type {ReminderSubject} from './sync/practiceReminder';

const URL_PREFIX = 'dhakir://';

export type DeepLink =
  | {screen: 'home'}
  | {screen: 'generalCounter'}
  | {screen: 'afterPrayer'; prayer: Prayer}
  | {screen: 'goal'; goalId: string}
  | {screen: 'counter'; dhikrId: string}
  | {screen: 'sequence'; routineId: string; prayer?: PrayerChoice};

export function buildCounterUrl({dhikrId}: CounterKey): string {
  return dhikrId === null
    ? `${URL_PREFIX}general-counter`
    : `${URL_PREFIX}counter/${dhikrId}`;
}

/** With `prayer`, the link resumes that prayer's run also after its period. */
export function buildSequenceUrl(
  routineId: string,
  prayer?: PrayerChoice,
): string {
  const url = `${URL_PREFIX}sequence/${routineId}`;
  return prayer && isAfterPrayerRoutine(routineId) ? `${url}/${prayer}` : url;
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
  const [host, id = '', prayerName] = url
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
    const prayer = isAfterPrayerRoutine(id)
      ? ([...PRAYERS, 'none'] as const).find(choice => choice === prayerName)
      : undefined;
    return {screen: 'sequence', routineId: id, prayer};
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
