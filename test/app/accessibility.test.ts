import {readdirSync} from 'node:fs';
import path from 'node:path';
import {expectAccessibleControls} from '../accessibleControls';
import {chooseFile, openBackup, VERSION_1_BACKUP} from '../backupFlows';
import {createDevice, TODAY} from '../createDevice';
import {launchHistory} from '../historyFlows';
import {
  createLongTermGoalRecord,
  createRunRecords,
  createSessionRecords,
} from '../historyRecords';
import {launchApp, type LaunchedApp} from '../launchApp';
import {launchCustomLibrary} from '../libraryFlows';
import {
  createCustomDhikrRecord,
  createCustomRoutineRecord,
} from '../libraryRecords';
import {openPracticeReminders} from '../reminderFlows';
import {createSyncFixture} from '../sync/support/syncClient';
import {launchSignedIn} from '../sync/support/syncFlows';
import {countSteps} from '../userFlows';

/** The name of a button to press, or a flow to run. */
type Step = string | RegExp | ((app: LaunchedApp) => Promise<unknown>);

function launchWithRecords() {
  return launchHistory([
    ...createRunRecords(TODAY, [3, 3, 3, 7], {routineId: 'morning'}),
    ...createSessionRecords(TODAY, 40, {dhikrId: 'subhanallah'}),
  ]);
}

function launchWithUnreadableDatabase() {
  const device = createDevice();
  device.database.isReadFailing = true;
  return launchApp(device);
}

function launchWithCorruptDatabase() {
  const device = createDevice();
  device.database.isCorrupt = true;
  return launchApp(device);
}

function launchWithCustomRecords() {
  const dhikr = createCustomDhikrRecord();
  return launchCustomLibrary([
    dhikr,
    createCustomRoutineRecord([{dhikrId: dhikr.id, target: 3}]),
  ]);
}

const pressTestId = (testId: string) => (app: LaunchedApp) =>
  app.pressTestId(testId);
const openLink = (route: string) => (app: LaunchedApp) =>
  app.openLink(`dhakir://${route}`);

/** Each visit checks the controls after the launch and after every step. */
const VISITS: [string, () => Promise<LaunchedApp>, Step[]][] = [
  [
    'AboutScreen',
    launchApp,
    [
      pressTestId('tab-settings'),
      'About Dhakir',
      'Tanzil copyright notice',
      'Close',
      /^SIL Open Font License/,
    ],
  ],
  [
    'BackupScreen',
    launchApp,
    [openBackup, app => chooseFile(app, VERSION_1_BACKUP)],
  ],
  [
    'CollectionScreen',
    launchApp,
    [
      pressTestId('tab-collection'),
      app => app.typeText('Search the collection', 'xyzzy'),
    ],
  ],
  [
    'CounterScreen',
    launchApp,
    [
      openLink('counter/subhanallah'),
      app => app.tap(),
      'Target',
      'Close',
      'Reset',
      'Cancel',
      openLink('general-counter'),
      'Counters',
      'New counter',
      'Close',
      'More options',
      /^Eyes closed/,
    ],
  ],
  ['CustomLibraryScreen', launchWithCustomRecords, [/^Copy and edit/]],
  [
    'DayDetailScreen',
    launchWithRecords,
    [pressTestId(`day-row-${TODAY}`), /^Delete Morning/],
  ],
  [
    'DhikrDetailScreen',
    launchApp,
    [pressTestId('tab-collection'), pressTestId('dhikr-row-subhanallah')],
  ],
  [
    'DhikrFormScreen',
    launchWithCustomRecords,
    [/^Teacher’s dua/, 'Edit dhikr', 'Delete dhikr'],
  ],
  [
    'DhikrGroupScreen',
    launchApp,
    [pressTestId('tab-collection'), pressTestId('group-hardship')],
  ],
  [
    'HistoryScreen',
    launchHistory,
    [
      'Add a count',
      app => app.press('Other day', 'radio'),
      'Close',
      /Choose a dhikr/,
      'New name',
    ],
  ],
  [
    'HomeScreen',
    launchWithRecords,
    [
      pressTestId('tab-home'),
      'Edit',
      'Close',
      'Dismiss',
      'Choose my own number',
    ],
  ],
  [
    'LongTermGoalFormScreen',
    launchWithRecords,
    ['New long-term goal', 'Choose a day', 'Close', 'Choose a dhikr'],
  ],
  [
    'LongTermGoalScreen',
    () =>
      launchHistory([
        createLongTermGoalRecord(TODAY),
        ...createSessionRecords(TODAY, 1),
      ]),
    [/^Astaghfirullah/, 'Add from beads', 'Close', 'Count'],
  ],
  ['RecoveryScreen', launchWithUnreadableDatabase, []],
  [
    'NamesOfAllahScreen',
    launchApp,
    [pressTestId('tab-collection'), 'The 99 Names', 'Virtue and source'],
  ],
  [
    'RemindersScreen',
    launchApp,
    [openPracticeReminders, 'Add a reminder', 'Morning adhkar', 'Save'],
  ],
  ['RestoreScreen', launchWithCorruptDatabase, ['Set aside and start afresh']],
  [
    'RoutineFormScreen',
    launchWithCustomRecords,
    [
      'Edit My wird',
      /^Count of/,
      'Close',
      /^Move or remove/,
      'Remove',
      'Add a dhikr',
    ],
  ],
  [
    'SequenceScreen',
    launchApp,
    [
      openLink('sequence/morning'),
      openLink('sequence/post-prayer'),
      'After Dhuhr',
      'Close',
      app => countSteps(app, [33, 33, 34]),
    ],
  ],
  [
    'SettingsScreen',
    launchApp,
    [
      pressTestId('tab-settings'),
      /^Language/,
      'Close',
      'Delete all my data',
      'Cancel',
      /^Times/,
      'Change 20:00',
    ],
  ],
  [
    'SyncScreen',
    () => launchSignedIn(createSyncFixture()),
    ['Delete account', 'Cancel', 'Sign out', 'Sign out of this device'],
  ],
];

it.each(VISITS)(
  'gives every control of %s a role, a name and a state',
  async (_screenName, launch, steps) => {
    const app = await launch();
    expectAccessibleControls(app);

    for (const step of steps) {
      await (typeof step === 'function' ? step(app) : app.press(step));
      expectAccessibleControls(app);
    }
  },
);

it('visits every screen', () => {
  const screenNames = readdirSync(
    path.join(__dirname, '../../src/screens'),
  ).map(fileName => path.parse(fileName).name);

  expect(new Set(VISITS.map(([screenName]) => screenName))).toEqual(
    new Set(screenNames),
  );
});
