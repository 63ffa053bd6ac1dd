import {
  FileEncodingError,
  type FileAccess,
} from '../../src/platform/fileAccess';

async function readText(file: File): Promise<string> {
  const bytes = await file.arrayBuffer();
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new FileEncodingError(file.name);
  }
}

export const fileAccess: FileAccess = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0];
        resolve({
          name: file.name,
          byteCount: file.size,
          readText: () => readText(file),
        });
      };
      input.click();
    }),
  saveTextFile: async (fileName, text) => {
    const anchor = document.createElement('a');
    anchor.download = fileName;
    anchor.href = URL.createObjectURL(new Blob([text]));
    anchor.click();
    URL.revokeObjectURL(anchor.href);
    return true;
  },
};
