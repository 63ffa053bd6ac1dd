export interface PickedFile {
  name: string;
  /** Known before the content is read, so that a large file is refused early. */
  byteCount: number;
  /** Decodes the content as UTF-8. */
  readText(): Promise<string>;
}

export interface FileAccess {
  /** Opens the system's file dialog; resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system's save dialog; resolves to `false` when the user cancels. */
  saveTextFile(fileName: string, text: string): Promise<boolean>;
}
