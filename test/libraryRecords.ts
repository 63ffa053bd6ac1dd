import {randomUUID} from 'node:crypto';
import {
  createStep,
  EVERY_WEEKDAY,
  type StepContent,
} from '../src/model/library/customRoutines';
import type {CustomDhikr} from '../src/model/sync/customDhikr';
import type {CustomRoutine} from '../src/model/sync/customRoutine';
import type {LiveRecord} from '../src/model/sync/records';
import type {
  DhikrInput,
  RoutineInput,
} from '../src/services/library/libraryActions';

const ENVELOPE = {updatedAt: 1, deleted: false} as const;
const NEW_FIELDS = {createdAt: 1, isArchived: false};

export function createDhikrInput(
  fields: Partial<CustomDhikr> = {},
): DhikrInput {
  return {
    id: randomUUID(),
    name: 'Teacher’s dua',
    arabic: null,
    transliteration: null,
    meaning: null,
    target: null,
    ...fields,
  };
}

export function createRoutineInput(
  steps: StepContent[],
  fields: Partial<CustomRoutine> = {},
): RoutineInput {
  return {
    id: randomUUID(),
    name: 'My wird',
    steps: steps.map(step => createStep(step, randomUUID())),
    weekdays: EVERY_WEEKDAY,
    ...fields,
  };
}

export function createCustomDhikrRecord(
  fields?: Partial<CustomDhikr>,
): LiveRecord<'customDhikr'> {
  const {id, ...data} = createDhikrInput(fields);
  return {...ENVELOPE, type: 'customDhikr', id, data: {...NEW_FIELDS, ...data}};
}

export function createCustomRoutineRecord(
  steps: StepContent[],
  fields?: Partial<CustomRoutine>,
): LiveRecord<'customRoutine'> {
  const {id, ...data} = createRoutineInput(steps, fields);
  return {
    ...ENVELOPE,
    type: 'customRoutine',
    id,
    data: {...NEW_FIELDS, ...data},
  };
}
