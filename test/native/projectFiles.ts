import fs from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const IOS_SOURCE_DIRECTORIES = [
  'ios/Dhakir',
  'ios/DhakirWidgets',
  'ios/Shared',
];

// Every path here is relative to the repository's root.

export function readFile(filePath: string): string {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

export function isExistingPath(filePath: string): boolean {
  return fs.existsSync(path.join(ROOT_DIRECTORY, filePath));
}

export function listFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), {
      recursive: true,
      encoding: 'utf8',
    })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath))
    .sort();
}

export function listIosFiles(pattern: RegExp): string[] {
  return IOS_SOURCE_DIRECTORIES.flatMap(directory =>
    listFiles(directory, pattern),
  );
}

/** Returns the first capture group of each match, sorted. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]).sort();
}
