import type {Knex} from 'knex';
import {pino} from 'pino';
import {databaseConfigSchema, loadEnvironment, parseConfig} from '../config.js';
import {createMaintenanceDatabase} from '../database/createDatabase.js';
import {runMain} from '../runMain.js';

/** Runs `command` on the database at DATABASE_URL and prints its result. */
export function runDatabaseCommand(
  command: (database: Knex) => Promise<string>,
): Promise<void> {
  return runMain(async () => {
    const config = parseConfig(databaseConfigSchema, loadEnvironment());
    const database = createMaintenanceDatabase(config, pino({level: 'silent'}));
    console.log(await command(database));
    await database.destroy();
  });
}
