import type {PickedFile} from '../../src/platform/fileAccess';

export function createFakeFileAccess() {
  const fileAccess = {
    /** What the next file dialog returns; null stands for a cancelled dialog. */
    pickedFile: null as PickedFile | null,
    savedFiles: [] as {fileName: string; text: string}[],
    pickFile: async () => fileAccess.pickedFile,
    saveTextFile: async (fileName: string, text: string) => {
      fileAccess.savedFiles.push({fileName, text});
      return true;
    },
  };
  return fileAccess;
}
