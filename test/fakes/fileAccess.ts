import {Buffer} from 'node:buffer';
import type {PickedFile} from '../../src/platform/fileAccess';

export function createPickedFile(text: string): PickedFile {
  return {
    name: 'backup.json',
    byteCount: Buffer.byteLength(text),
    readText: async () => text,
  };
}

export function createFakeFileAccess() {
  const fileAccess = {
    /** What the next file dialog returns; null stands for a cancelled dialog. */
    pickedFile: null as PickedFile | null,
    saveResult: 'saved' as 'saved' | 'cancelled' | 'failed',
    savedFiles: [] as {fileName: string; text: string}[],
    pickFile: async () => fileAccess.pickedFile,
    saveTextFile: async (fileName: string, text: string) => {
      if (fileAccess.saveResult === 'failed') {
        throw new Error('Simulated save failure');
      }
      if (fileAccess.saveResult === 'saved') {
        fileAccess.savedFiles.push({fileName, text});
      }
      return fileAccess.saveResult === 'saved';
    },
  };
  return fileAccess;
}
