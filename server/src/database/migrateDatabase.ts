import type {Knex} from 'knex';
import pg from 'pg';
import * as createTables from '../../migrations/001-create-tables.js';
import * as addProtocol2 from '../../migrations/002-add-protocol-2.js';

interface NamedMigration extends Knex.Migration {
  name: string;
}

// A static list keeps the recorded names free of a file extension, so the
// TypeScript source and the compiled build can migrate the same database.
const MIGRATIONS: NamedMigration[] = [
  {name: '001-create-tables', ...createTables},
  {name: '002-add-protocol-2', ...addProtocol2},
];

const UNDEFINED_TABLE_SQLSTATE = '42P01';

const migrationSource: Knex.MigrationSource<NamedMigration> = {
  getMigrations: () => Promise.resolve(MIGRATIONS),
  getMigrationName: migration => migration.name,
  getMigration: migration => Promise.resolve(migration),
};

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(database: Knex): Promise<string[]> {
  const [, appliedNames] = (await database.migrate.latest({
    migrationSource,
  })) as [number, string[]];
  return appliedNames;
}

/** Returns the names of the pending migrations. Knex's own list would create its tables. */
export async function findPendingMigrations(database: Knex): Promise<string[]> {
  const appliedNames = await database('knex_migrations')
    .pluck<string[]>('name')
    .catch((error: unknown): string[] => {
      if (
        error instanceof pg.DatabaseError &&
        error.code === UNDEFINED_TABLE_SQLSTATE
      ) {
        return [];
      }
      throw error;
    });
  return MIGRATIONS.map(({name}) => name).filter(
    name => !appliedNames.includes(name),
  );
}
