import {Buffer} from 'node:buffer';
import {TextDecoder} from 'node:util';
import {
  FileEncodingError,
  type PickedFile,
} from '../../src/platform/fileAccess';

export function createPickedFile(content: string | Uint8Array): PickedFile {
  const name = 'backup.json';
  const bytes = Buffer.from(content);
  return {
    name,
    byteCount: bytes.length,
    readText: async () => {
      try {
        return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
      } catch {
        throw new FileEncodingError(name);
      }
    },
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
