import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

if (existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
  const {status} = spawnSync('npm run dev', {
    cwd: SERVER_DIRECTORY,
    shell: true,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 0;
} else {
  console.log(
    'The API is not running, because its packages are not installed. The app works offline without it.\n' +
      'To use sync, run `npm ci --prefix server` and restart `npm run dev`.',
  );
}
