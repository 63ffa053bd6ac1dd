import {pick, saveDocuments} from '@react-native-documents/picker';
import {fileAccess} from './fileAccess';
import NativeAppSupport from './specs/NativeAppSupport';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('./specs/NativeAppSupport', () => ({
  readTextFile: jest.fn(async uri => `text of ${uri}`),
  writeTemporaryFile: jest.fn(async fileName => `file:///tmp/${fileName}`),
  deleteTemporaryFile: jest.fn(),
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};

beforeEach(() => jest.clearAllMocks());

describe('pickFile', () => {
  it('gives the size before it reads the content', async () => {
    jest
      .mocked(pick)
      .mockResolvedValue([{uri: 'content://1', name: 'a.json', size: 12}]);

    const file = await fileAccess.pickFile();

    expect(file).toMatchObject({name: 'a.json', byteCount: 12});
    expect(NativeAppSupport.readTextFile).not.toHaveBeenCalled();
    expect(await file.readText()).toBe('text of content://1');
  });

  it('resolves to null on cancellation', async () => {
    jest.mocked(pick).mockRejectedValue(CANCELLATION);

    expect(await fileAccess.pickFile()).toBeNull();
  });
});

describe('saveTextFile', () => {
  it('resolves to true once the file is saved', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{error: null}]);

    expect(await fileAccess.saveTextFile('a.json', '{}')).toBe(true);
  });

  it('resolves to false on cancellation and deletes the temporary file', async () => {
    jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

    expect(await fileAccess.saveTextFile('a.json', '{}')).toBe(false);
    expect(NativeAppSupport.deleteTemporaryFile).toHaveBeenCalledWith('a.json');
  });

  it('rejects when the result holds a write error', async () => {
    jest.mocked(saveDocuments).mockResolvedValue([{error: 'No space left'}]);

    await expect(fileAccess.saveTextFile('a.json', '{}')).rejects.toThrow(
      'No space left',
    );
  });
});
