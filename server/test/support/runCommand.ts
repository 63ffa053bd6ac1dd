import {spawnSync} from 'node:child_process';
import {SERVER_DIRECTORY} from '../../dev/serverProcess.js';

/** Runs a script of package.json until it exits. */
export function runCommand(scriptName, environment = {}) {
  return spawnSync('npm', ['run', '--silent', scriptName], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...environment},
    encoding: 'utf8',
  });
}
