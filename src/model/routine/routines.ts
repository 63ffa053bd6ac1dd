import {findDhikr, findOccasion} from '../collection/catalogue';
import type {Dhikr, Occasion} from '../collection/dhikr';
import {DAWN_MINUTE, type PrayerChoice} from './prayers';

export const AFTER_PRAYER_ROUTINE_IDS = [
  'post-prayer',
  'post-prayer-full',
] as const;
export const DAILY_ROUTINE_IDS = ['morning', 'evening', 'sleep'] as const;

export type AfterPrayerRoutineId = (typeof AFTER_PRAYER_ROUTINE_IDS)[number];
export type DailyRoutineId = (typeof DAILY_ROUTINE_IDS)[number];
export type RoutineId = AfterPrayerRoutineId | DailyRoutineId;

export interface RoutineStep {
  /** Index in the routine's definition; tallies store it. */
  stepIndex: number;
  dhikr: Dhikr;
  /** Supplies the step's virtue and source. */
  occasion: Occasion;
  target: number;
}

/** An occasion id, or a dhikr that another occasion's narration prescribes. */
type StepDefinition =
  | string
  | {dhikrId: string; occasionId: string; target: number};

// Muslim 597 prescribes 33 of each phrase before its tahlil.
const TASBIH_BEFORE_TAHLIL = [
  'subhanallah',
  'alhamdulillah',
  'allahu-akbar',
].map(dhikrId => ({
  dhikrId,
  occasionId: 'tahlil-completing-hundred',
  target: 33,
}));

const THREE_SURAHS = ['al-ikhlas', 'al-falaq', 'an-nas'];

const MORNING_AND_EVENING_SUPPLICATIONS = [
  'sayyid-al-istighfar',
  'allahumma-afini-fi-badani',
  'refuge-from-disbelief-and-poverty',
  'al-afwa-wal-afiya',
  'alimal-ghaybi-wash-shahada',
  'bismillahilladhi-la-yadurru',
  'tahlil-morning-evening',
];

// Stored tallies refer to steps by index, so a routine only grows at its end.
const STEP_DEFINITIONS: Record<RoutineId, StepDefinition[]> = {
  'post-prayer': [
    'subhanallah-after-prayer',
    'alhamdulillah-after-prayer',
    'allahu-akbar-after-prayer',
  ],
  'post-prayer-full': [
    'astaghfirullah-after-prayer',
    'allahumma-antas-salam',
    'la-mania-lima-atayta',
    'la-nabudu-illa-iyyah',
    ...TASBIH_BEFORE_TAHLIL,
    'tahlil-completing-hundred',
    ...THREE_SURAHS.map(surahId => `${surahId}-after-prayer`),
    'allahumma-ainni-ala-dhikrika',
    'refuge-from-cowardice',
    'ilman-nafia',
  ],
  morning: [
    ...THREE_SURAHS.map(surahId => `${surahId}-morning-evening`),
    'asbahna-wa-asbahal-mulku-lillah',
    'allahumma-bika-asbahna',
    ...MORNING_AND_EVENING_SUPPLICATIONS,
    'juwayriya-dhikr',
    'subhanallahi-wa-bihamdihi-morning-evening',
    'tahlil-hundred',
  ],
  evening: [
    ...THREE_SURAHS.map(surahId => `${surahId}-morning-evening`),
    'amsayna-wa-amsal-mulku-lillah',
    'allahumma-bika-amsayna',
    ...MORNING_AND_EVENING_SUPPLICATIONS,
    'audhu-bikalimatillah',
    'subhanallahi-wa-bihamdihi-morning-evening',
    'last-two-verses-of-al-baqara',
  ],
  sleep: [
    ...THREE_SURAHS.map(surahId => `${surahId}-before-sleep`),
    'ayat-al-kursi',
    'last-two-verses-of-al-baqara',
    'bismika-rabbi-wadatu-janbi',
    'allahumma-khalaqta-nafsi',
    'allahumma-qini-adhabaka',
    'bismika-allahumma-amutu',
    'subhanallah-before-sleep',
    'alhamdulillah-before-sleep',
    'allahu-akbar-before-sleep',
    'allahumma-rabbas-samawat',
    'alhamdulillah-atamana-wa-awana',
    'alimal-ghaybi-wash-shahada',
    'allahumma-aslamtu-nafsi',
  ],
};

function resolveStep(
  definition: StepDefinition,
  stepIndex: number,
): RoutineStep {
  const {occasionId, dhikrId, target} =
    typeof definition === 'string'
      ? {occasionId: definition, dhikrId: undefined, target: undefined}
      : definition;
  const entry = findOccasion(occasionId);
  const dhikr = dhikrId === undefined ? entry?.dhikr : findDhikr(dhikrId);
  if (!entry || !dhikr) {
    throw new Error(
      `Step ${JSON.stringify(definition)} is not in the catalogue`,
    );
  }
  return {
    stepIndex,
    dhikr,
    occasion: entry.occasion,
    target: target ?? entry.occasion.repeatCount ?? 1,
  };
}

/** Leaves out the steps that belong to a prayer other than `prayer`. */
export function listRoutineSteps(
  routineId: RoutineId,
  prayer: PrayerChoice,
): RoutineStep[] {
  return STEP_DEFINITIONS[routineId]
    .map(resolveStep)
    .filter(({occasion}) => (occasion.onlyAfterPrayer ?? prayer) === prayer);
}

/** False for a routine that a later release synced to this one. */
export function isRoutineId(routineId: string): routineId is RoutineId {
  return Object.keys(STEP_DEFINITIONS).includes(routineId);
}

export function isAfterPrayerRoutine(
  routineId: string,
): routineId is AfterPrayerRoutineId {
  return AFTER_PRAYER_ROUTINE_IDS.some(id => id === routineId);
}

/** A completed 33/33/34 run is exactly 100, so its steps cannot be skipped. */
export function allowsSkipping(routineId: RoutineId): boolean {
  return routineId !== 'post-prayer';
}

const EVENING_START_MINUTE = 14 * 60;
const SLEEP_START_MINUTE = 21 * 60;

export function suggestDailyRoutine(minuteOfDay: number): DailyRoutineId {
  if (minuteOfDay < DAWN_MINUTE || minuteOfDay >= SLEEP_START_MINUTE) {
    return 'sleep';
  }
  return minuteOfDay < EVENING_START_MINUTE ? 'morning' : 'evening';
}
