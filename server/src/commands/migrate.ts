import {migrateDatabase} from '../database/migrateDatabase.js';
import {runDatabaseCommand} from './runDatabaseCommand.js';

await runDatabaseCommand(async database => {
  const appliedNames = await migrateDatabase(database);
  return `Migrations applied: ${appliedNames.join(', ') || 'none'}`;
});
