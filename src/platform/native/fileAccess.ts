import {errorCodes, pick, saveDocuments} from '@react-native-documents/picker';
import {
  FileEncodingError,
  type FileAccess,
  type PickedFile,
} from '../fileAccess';
import {hasErrorCode} from './errorCode';
import NativeAppSupport from './specs/NativeAppSupport';

/** Resolves to `null` when the user cancels `dialog`. */
async function waitForDialog<Result>(
  dialog: Promise<Result[]>,
): Promise<Result | null> {
  try {
    const [result] = await dialog;
    return result;
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

async function readTextFile(uri: string, fileName: string): Promise<string> {
  try {
    return await NativeAppSupport.readTextFile(uri);
  } catch (error) {
    throw hasErrorCode(error, 'ENCODING_ERROR')
      ? new FileEncodingError(fileName)
      : error;
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android providers give JSON files various MIME types.
  const file = await waitForDialog(pick({mode: 'import'}));
  if (file === null) {
    return null;
  }
  const {uri, name, size, error} = file;
  if (name === null || size === null) {
    throw new Error(error ?? `The provider gave no name or size for ${uri}.`);
  }
  return {
    name,
    byteCount: size,
    readText: () => readTextFile(uri, name),
  };
}

async function saveTextFile(fileName: string, text: string): Promise<boolean> {
  const uri = await NativeAppSupport.writeTemporaryFile(fileName, text);
  try {
    const file = await waitForDialog(
      saveDocuments({
        sourceUris: [uri],
        fileName,
        mimeType: 'application/json',
        copy: true,
      }),
    );
    // Android reports a failed write in the result instead of rejecting.
    if (file?.error) {
      throw new Error(`Saving ${fileName} failed: ${file.error}`);
    }
    return file !== null;
  } finally {
    await NativeAppSupport.deleteTemporaryFile(fileName);
  }
}

export const fileAccess: FileAccess = {pickFile, saveTextFile};
