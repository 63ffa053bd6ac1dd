import type {Knex} from 'knex';

/** A deletion keeps a record of these types while a survivor refers to it. */
export const PARENT_TYPES = [
  'counterSession',
  'sequenceRun',
  'customRoutine',
  'customDhikr',
];

/** Each type with the SQL of an id that it refers to; children come first. */
const REFERENCES = [
  ['tally', "data ->> 'parentId'"],
  ['tally', "data ->> 'dhikrId'"],
  ['longTermGoal', "data ->> 'dhikrId'"],
  ['sequenceRun', "data ->> 'routineId'"],
  [
    'customRoutine',
    "jsonb_array_elements((data -> 'steps')::jsonb) ->> 'dhikrId'",
  ],
] as const;

/**
 * Returns the ids that the records outside `isCovered` refer to, directly or
 * through a parent.
 */
export async function listParentIds(
  transaction: Knex.Transaction,
  userId: string,
  isCovered: Knex.Raw,
): Promise<string[]> {
  let parentIds: string[] = [];
  for (const [type, idSql] of REFERENCES) {
    const keptIds = PARENT_TYPES.includes(type) ? parentIds : [];
    const rows = await transaction('records')
      .distinct<{id: string | null}[]>(transaction.raw(`${idSql} AS id`))
      .where({user_id: userId, type, deleted: false})
      .whereRaw('(NOT (?) OR id = ANY(?))', [isCovered, keptIds]);
    parentIds = parentIds.concat(rows.flatMap(row => row.id ?? []));
  }
  return parentIds;
}
