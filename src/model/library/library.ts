import {sortByCreation} from '../../utils/arrays';
import {findDhikr, findOccasion, hasOccasion} from '../collection/catalogue';
import {
  listOccasionEntries,
  type Dhikr,
  type OccasionEntry,
} from '../collection/dhikr';
import {
  getBuiltInRoutine,
  isRoutineId,
  type EnabledSteps,
  type Routine,
} from '../routine/routines';
import type {CustomDhikr} from '../sync/customDhikr';
import type {CustomRoutine} from '../sync/customRoutine';
import {convertCustomDhikr} from './customDhikrs';

/** The catalogue and the built-in routines, joined with the user's own. */
export interface Library {
  /** The user's dhikrs that are not archived, oldest first. */
  customDhikrs: readonly CustomDhikr[];
  /** Likewise, and without the steps whose dhikr was deleted. */
  customRoutines: readonly CustomRoutine[];
  /** Also finds an archived dhikr, which has only its name. */
  findDhikr(id: string | null): Dhikr | undefined;
  findOccasion(occasionId: string): OccasionEntry | undefined;
  /** Also finds an archived routine, which has no steps. */
  findRoutine(id: string, enabledSteps?: EnabledSteps): Routine | undefined;
  /** True for a catalogue dhikr, and for a custom one that is not archived. */
  isDhikrAvailable(id: string): boolean;
}

function listActive<Item extends CustomDhikr | CustomRoutine>(
  items: readonly Item[],
): Item[] {
  return sortByCreation(items.filter(item => !item.isArchived));
}

export function createLibrary(
  allDhikrs: readonly CustomDhikr[],
  allRoutines: readonly CustomRoutine[],
): Library {
  const customDhikrs = listActive(allDhikrs);
  const activeIds = new Set(customDhikrs.map(({id}) => id));
  const isDhikrAvailable = (id: string): boolean =>
    activeIds.has(id) || hasOccasion(id);
  const routines = allRoutines.map(routine => ({
    ...routine,
    steps: routine.steps.filter(step => isDhikrAvailable(step.dhikrId)),
  }));
  const dhikrsById = new Map<string | null, Dhikr>(
    allDhikrs.map(dhikr => [dhikr.id, convertCustomDhikr(dhikr)]),
  );

  return {
    customDhikrs,
    customRoutines: listActive(routines),
    isDhikrAvailable,
    findDhikr: id => dhikrsById.get(id) ?? findDhikr(id),
    findOccasion: id => {
      const dhikr = dhikrsById.get(id);
      return dhikr ? listOccasionEntries(dhikr)[0] : findOccasion(id);
    },
    findRoutine: (id, enabledSteps) =>
      isRoutineId(id)
        ? getBuiltInRoutine(id, enabledSteps)
        : routines.find(routine => routine.id === id),
  };
}

export const BUILT_IN_LIBRARY = createLibrary([], []);
