import {createAccountStore} from '../account/store.js';
import {runDatabaseCommand} from './runDatabaseCommand.js';

await runDatabaseCommand(async database => {
  const userCount = await createAccountStore(database).assignNewEpochs();
  return `Users with a new epoch: ${userCount}`;
});
