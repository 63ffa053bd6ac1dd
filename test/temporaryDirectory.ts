import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Gives each test of the calling file its own directory, and removes it. */
export function setUpTemporaryDirectory() {
  let directory = '';
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'dhakir-test-'));
  });
  afterEach(() => rmSync(directory, {recursive: true}));
  return (fileName: string) => path.join(directory, fileName);
}
