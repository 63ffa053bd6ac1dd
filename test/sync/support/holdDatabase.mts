import {once} from 'node:events';
import {defineTemporaryDatabase} from '../../../server/dev/databases.js';

// Prints the URL of a temporary database, and drops that database when the
// parent closes standard input, also by crashing.
const database = defineTemporaryDatabase();
console.log(database.url);
await once(process.stdin.resume(), 'end');
await database.drop();
