import {runDatabaseCommand} from './runDatabaseCommand.js';

await runDatabaseCommand(async database => {
  const userCount = await database('users').update({
    data_epoch: database.fn.uuid(),
  });
  return `Users with a new epoch: ${userCount}`;
});
