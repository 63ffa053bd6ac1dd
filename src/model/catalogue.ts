import dhikrs from '../assets/catalogue/dhikrs.json';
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

export function findOccasion(
  occasionId: string,
): {dhikr: Dhikr; occasion: Occasion} | undefined {
  for (const dhikr of CATALOGUE) {
    const occasion = listOccasions(dhikr).find(({id}) => id === occasionId);
    if (occasion) {
      return {dhikr, occasion};
    }
  }
  return undefined;
}
