import type {CustomDhikr} from '../../model/sync/customDhikr';
import type {CustomRoutine} from '../../model/sync/customRoutine';
import type {LiveRecord} from '../../model/sync/records';
import type {CoreServices} from '../coreServices';
import {loadCustomRecord} from '../db/libraryRepository';
import {buildLocalWrite} from '../db/recordStatements';

export type DhikrInput = Omit<CustomDhikr, 'createdAt' | 'isArchived'>;
export type RoutineInput = Omit<CustomRoutine, 'createdAt' | 'isArchived'>;

/** A new or changed target also becomes the target of the dhikr's counter. */
export function saveCustomDhikr(
  {dependencies: {clock}, saveEdit}: CoreServices,
  {id, ...fields}: DhikrInput,
): Promise<void> {
  return saveEdit(['customDhikr', 'counterTarget'], async database => {
    const stored = await loadCustomRecord(database, 'customDhikr', id);
    const envelope = {id, updatedAt: clock.now(), deleted: false} as const;
    const createdAt = stored?.data.createdAt ?? envelope.updatedAt;
    const {target} = fields;
    const records: LiveRecord[] = [
      {
        ...envelope,
        type: 'customDhikr',
        data: {...fields, createdAt, isArchived: false},
      },
    ];
    if (target !== (stored?.data.target ?? null)) {
      records.push({...envelope, type: 'counterTarget', data: {target}});
    }
    return records.map(buildLocalWrite);
  });
}

export function saveCustomRoutine(
  {dependencies: {clock}, saveEdit}: CoreServices,
  {id, ...fields}: RoutineInput,
): Promise<void> {
  const type = 'customRoutine';
  return saveEdit([type], async database => {
    const stored = await loadCustomRecord(database, type, id);
    const updatedAt = clock.now();
    const createdAt = stored?.data.createdAt ?? updatedAt;
    const data = {...fields, createdAt, isArchived: false};
    return [buildLocalWrite({type, id, updatedAt, deleted: false, data})];
  });
}

const ARCHIVED_FIELDS = {
  customDhikr: {
    arabic: null,
    transliteration: null,
    meaning: null,
    target: null,
  },
  customRoutine: {steps: [], weekdays: []},
};

/** Deletes all but the name, under which History keeps the counts. */
export function archiveCustomRecord(
  {dependencies: {clock}, saveEdit}: CoreServices,
  type: keyof typeof ARCHIVED_FIELDS,
  id: string,
): Promise<void> {
  return saveEdit([type], async database => {
    const stored = await loadCustomRecord(database, type, id);
    if (!stored) {
      return [];
    }
    const data = {...stored.data, ...ARCHIVED_FIELDS[type], isArchived: true};
    return [
      buildLocalWrite({...stored, updatedAt: clock.now(), data} as LiveRecord),
    ];
  });
}
