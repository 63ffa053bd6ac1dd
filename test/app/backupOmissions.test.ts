import {
  chooseFile,
  editBackup,
  getPreviewRow,
  getStoredTotal,
  launchBackup,
  runOperation,
  VERSION_1_BACKUP,
} from '../backupFlows';

it.each([
  [
    'exportedAt in another spelling',
    file => (file.exportedAt = '09.01.2027 21:00'),
    'The date of this backup',
    /could not be read/,
  ],
  [
    'a missing preference',
    file => delete file.preferences.hapticsOn,
    'Missing or unknown settings',
    /Haptics/,
  ],
  [
    'an invalid preference',
    file => (file.preferences.appearance = 'sepia'),
    'Missing or unknown settings',
    /Appearance/,
  ],
  [
    'an unknown preference',
    file => (file.preferences.beadColour = 'amber'),
    'Missing or unknown settings',
    /beadColour/,
  ],
  [
    'no preferences',
    file => delete file.preferences,
    'Missing or unknown settings',
    /settings4/,
  ],
  [
    'an unknown table',
    file => (file.records.notes = 'text'),
    'Unknown parts of the file',
    /notes/,
  ],
])(
  'names the omission and imports the history of a file with %s',
  async (_, applyEdit, title, expectedText) => {
    const app = await launchBackup();

    await chooseFile(app, editBackup(VERSION_1_BACKUP, applyEdit));
    expect(getPreviewRow(app, title)).toHaveTextContent(expectedText);
    await runOperation(app, 'Import');

    expect(getStoredTotal(app)).toBe(225);
  },
);
