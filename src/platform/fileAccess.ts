export class FileEncodingError extends Error {
  name = 'FileEncodingError';

  constructor(fileName: string) {
    super(`File ${fileName} is not valid UTF-8.`);
  }
}

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that a large file is refused early. */
  byteCount: number;
  /** Rejects with `FileEncodingError` unless the content is valid UTF-8. */
  readText(): Promise<string>;
}

export interface FileAccess {
  /** Opens the system's file dialog; resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system's save dialog; resolves to `false` when the user cancels. */
  saveTextFile(fileName: string, text: string): Promise<boolean>;
}
