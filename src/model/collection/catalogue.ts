// Metro's inline requires evaluate a named import on its first use, and a
// default import at once. The dhikr files must therefore be imported by name.
import {dhikrs as dailyRoutines} from '../../assets/catalogue/dhikrs/daily-routines.json';
import {dhikrs as familyAndPeople} from '../../assets/catalogue/dhikrs/family-and-people.json';
import {dhikrs as hajjAndUmra} from '../../assets/catalogue/dhikrs/hajj-and-umra.json';
import {dhikrs as hardship} from '../../assets/catalogue/dhikrs/hardship.json';
import {dhikrs as homeAndFood} from '../../assets/catalogue/dhikrs/home-and-food.json';
import {dhikrs as illnessAndDeath} from '../../assets/catalogue/dhikrs/illness-and-death.json';
import {dhikrs as nature} from '../../assets/catalogue/dhikrs/nature.json';
import {dhikrs as praiseAndForgiveness} from '../../assets/catalogue/dhikrs/praise-and-forgiveness.json';
import {dhikrs as prayer} from '../../assets/catalogue/dhikrs/prayer.json';
import {dhikrs as purificationAndMosque} from '../../assets/catalogue/dhikrs/purification-and-mosque.json';
import {dhikrs as supplications} from '../../assets/catalogue/dhikrs/supplications.json';
import {dhikrs as travel} from '../../assets/catalogue/dhikrs/travel.json';
import idsByFile from '../../assets/catalogue/idsByFile.json';
import {listOccasionEntries, type Dhikr, type OccasionEntry} from './dhikr';
import {createNameDhikrs} from './namesOfAllah';

type FileName = keyof typeof idsByFile;

const READERS: Record<FileName, () => unknown> = {
  'daily-routines': () => dailyRoutines,
  'purification-and-mosque': () => purificationAndMosque,
  prayer: () => prayer,
  'home-and-food': () => homeAndFood,
  hardship: () => hardship,
  'illness-and-death': () => illnessAndDeath,
  'family-and-people': () => familyAndPeople,
  nature: () => nature,
  travel: () => travel,
  'hajj-and-umra': () => hajjAndUmra,
  'praise-and-forgiveness': () => praiseAndForgiveness,
  supplications: () => supplications,
  'names-of-allah': () => createNameDhikrs(),
};

const FILE_NAMES = Object.keys(READERS) as FileName[];

const dhikrsByFile = new Map<FileName, Dhikr[]>();
// Indexed, because every tap on a routine resolves all of its steps.
const entriesByOccasionId = new Map<string, OccasionEntry>();

function loadFile(fileName: FileName): Dhikr[] {
  let dhikrs = dhikrsByFile.get(fileName);
  if (!dhikrs) {
    // TypeScript widens JSON literals; catalogue.test.ts checks `dhikrSchema`.
    dhikrs = READERS[fileName]() as Dhikr[];
    dhikrsByFile.set(fileName, dhikrs);
    for (const entry of dhikrs.flatMap(listOccasionEntries)) {
      entriesByOccasionId.set(entry.occasion.id, entry);
    }
  }
  return dhikrs;
}

function findFileName(occasionId: string): FileName | undefined {
  return FILE_NAMES.find(name => idsByFile[name].includes(occasionId));
}

/** Loads no file. */
export function hasOccasion(occasionId: string): boolean {
  return findFileName(occasionId) !== undefined;
}

/** Loads only the file that holds `occasionId`. */
export function findOccasion(occasionId: string): OccasionEntry | undefined {
  if (!entriesByOccasionId.has(occasionId)) {
    const fileName = findFileName(occasionId);
    if (fileName) {
      loadFile(fileName);
    }
  }
  return entriesByOccasionId.get(occasionId);
}

/**
 * Finds a dhikr or a Name of Allah. A null `id`, which a general counter has,
 * matches none.
 */
export function findDhikr(id: string | null): Dhikr | undefined {
  const dhikr = id === null ? undefined : findOccasion(id)?.dhikr;
  return dhikr?.id === id ? dhikr : undefined;
}

/** Loads every group, and returns its dhikrs in ascending `sortOrder`. */
export function listDhikrs(): Dhikr[] {
  return FILE_NAMES.filter(fileName => fileName !== 'names-of-allah')
    .flatMap(loadFile)
    .sort((a, b) => a.sortOrder - b.sortOrder);
}

export function listNamesOfAllah(): readonly Dhikr[] {
  return loadFile('names-of-allah');
}
