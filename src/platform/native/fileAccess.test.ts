import {NativeModules, Platform} from 'react-native';
import {createNativeError} from '../../../test/native/nativeError';
import {FileEncodingError} from '../fileAccess';

const PICKED_FILE = {
  uri: 'file:///Inbox/a.json',
  name: 'a.json',
  size: 12,
  error: null,
};
const CANCELLATION = createNativeError('OPERATION_CANCELED');

// The picker's JavaScript runs unchanged, and reads its module when it loads.
const picker = {
  pick: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
const appSupport = {
  readTextFile: jest.fn(),
  writeTemporaryFile: async fileName => `file:///tmp/${fileName}`,
  deleteTemporaryFile: jest.fn(),
};
Object.assign(NativeModules, {
  RNDocumentPicker: picker,
  NativeAppSupport: appSupport,
});
const {fileAccess} = require('./fileAccess');

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  picker.pick.mockResolvedValue([{...PICKED_FILE}]);
});

describe('pickFile', () => {
  it('gives the size before it reads the content', async () => {
    const file = await fileAccess.pickFile();

    expect(file).toMatchObject({name: 'a.json', byteCount: 12});
    expect(appSupport.readTextFile).not.toHaveBeenCalled();
  });

  it('reads the picked URI', async () => {
    appSupport.readTextFile.mockImplementation(async uri => `text of ${uri}`);

    const file = await fileAccess.pickFile();

    expect(await file.readText()).toBe('text of file:///Inbox/a.json');
  });

  it('rejects a read with FileEncodingError when the file is not UTF-8', async () => {
    appSupport.readTextFile.mockRejectedValue(
      createNativeError('ENCODING_ERROR'),
    );

    const file = await fileAccess.pickFile();

    await expect(file.readText()).rejects.toThrow(FileEncodingError);
  });

  it('passes on any other read failure', async () => {
    const error = createNativeError('FILE_ERROR');
    appSupport.readTextFile.mockRejectedValue(error);

    const file = await fileAccess.pickFile();

    await expect(file.readText()).rejects.toBe(error);
  });

  it('resolves to null on cancellation', async () => {
    picker.pick.mockRejectedValue(CANCELLATION);

    expect(await fileAccess.pickFile()).toBeNull();
  });

  it('rejects when the dialog cannot be presented', async () => {
    const error = createNativeError('NULL_PRESENTER');
    picker.pick.mockRejectedValue(error);

    await expect(fileAccess.pickFile()).rejects.toBe(error);
  });

  it('rejects when the provider gives no metadata', async () => {
    picker.pick.mockResolvedValue([
      {...PICKED_FILE, size: null, error: 'Not downloaded'},
    ]);

    await expect(fileAccess.pickFile()).rejects.toThrow('Not downloaded');
  });
});

describe('saveTextFile', () => {
  it('copies the temporary file and resolves to true', async () => {
    picker.writeDocuments.mockResolvedValue([PICKED_FILE]);

    expect(await fileAccess.saveTextFile('a.json', '{}')).toBe(true);
    expect(picker.writeDocuments.mock.calls[0][0]).toMatchObject({
      sourceUris: ['file:///tmp/a.json'],
      copy: true,
    });
  });

  it.each([
    ['ios', picker.writeDocuments],
    ['android', picker.saveDocument],
  ])(
    'on %s, resolves to false on cancellation and deletes the temporary file',
    async (platform, showDialog) => {
      jest.replaceProperty(Platform, 'OS', platform);
      showDialog.mockRejectedValue(CANCELLATION);

      expect(await fileAccess.saveTextFile('a.json', '{}')).toBe(false);
      expect(appSupport.deleteTemporaryFile).toHaveBeenCalledWith('a.json');
    },
  );

  it('rejects when Android reports a write error in the result', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    picker.saveDocument.mockResolvedValue({uri: 'content://1'});
    picker.writeDocuments.mockResolvedValue([
      {uri: 'content://1', error: 'No space left'},
    ]);

    await expect(fileAccess.saveTextFile('a.json', '{}')).rejects.toThrow(
      'No space left',
    );
  });
});
