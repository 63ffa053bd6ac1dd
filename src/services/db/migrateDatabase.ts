import type {Database} from '../../platform/database';
import {INITIAL_SCHEMA} from './migrations/001-initialSchema';
import {SKIPPED_STEPS} from './migrations/002-skippedSteps';
import {FINAL_TALLIES} from './migrations/003-finalTallies';
import {STEP_MARKS} from './migrations/004-stepMarks';

/** Entry N upgrades `user_version` N to N + 1. Released entries never change. */
const MIGRATIONS: string[][] = [
  INITIAL_SCHEMA,
  SKIPPED_STEPS,
  FINAL_TALLIES,
  STEP_MARKS,
];

/** Applies each missing migration and its version number in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [{user_version: storedVersion}] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.executeBatch([
      ...MIGRATIONS[version].map(sql => ({sql})),
      {sql: `PRAGMA user_version = ${version + 1}`},
    ]);
  }
}
