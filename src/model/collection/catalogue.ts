import dhikrs from '../../assets/catalogue/dhikrs.json';
import {type Dhikr, listOccasions, type Occasion} from './dhikr';

/**
 * The bundled dhikrs in ascending `sortOrder`. TypeScript widens JSON string
 * literals, hence the assertion; catalogue.test.ts checks `dhikrSchema`.
 */
export const CATALOGUE = dhikrs as readonly Dhikr[];

/** A null `id`, which a general counter has, matches no dhikr. */
export function findDhikr(id: string | null): Dhikr | undefined {
  return CATALOGUE.find(dhikr => dhikr.id === id);
}

interface OccasionEntry {
  dhikr: Dhikr;
  occasion: Occasion;
}

// Indexed, because every tap on a routine resolves all of its steps.
const ENTRIES_BY_OCCASION_ID: ReadonlyMap<string, OccasionEntry> = new Map(
  CATALOGUE.flatMap(dhikr =>
    listOccasions(dhikr).map(
      occasion => [occasion.id, {dhikr, occasion}] as const,
    ),
  ),
);

export function findOccasion(occasionId: string): OccasionEntry | undefined {
  return ENTRIES_BY_OCCASION_ID.get(occasionId);
}
