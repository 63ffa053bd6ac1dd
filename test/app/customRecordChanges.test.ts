import {fireEvent} from '@testing-library/react-native';
import {createTombstone} from '../../src/model/sync/records';
import {loadLiveRecords} from '../../src/services/db/recordRepository';
import {
  archiveCustomRecord,
  saveCustomDhikr,
  saveCustomRoutine,
} from '../../src/services/library/libraryActions';
import {PULL_INTERVAL_MS} from '../../src/services/sync/syncScheduler';
import {
  chooseFile,
  exportFile,
  getPreviewRow,
  openBackup,
} from '../backupFlows';
import {TODAY} from '../createDevice';
import {
  createReminderRecord,
  createRunRecords,
  createSessionRecords,
} from '../historyRecords';
import {actAndFlush, type LaunchedApp} from '../launchApp';
import {
  launchCustomLibrary,
  launchWithRecords,
  openCustomLibrary,
} from '../libraryFlows';
import {
  createCustomDhikrRecord,
  createCustomRoutineRecord,
} from '../libraryRecords';
import {listPracticeNotices} from '../reminderFlows';
import {expectStep} from '../routineFlows';
import {createSyncFixture} from '../sync/support/syncClient';
import {launchSignedIn} from '../sync/support/syncFlows';
import {countSteps} from '../userFlows';

const DHIKR = createCustomDhikrRecord();
const ROUTINE = createCustomRoutineRecord([
  {dhikrId: 'subhanallah', target: 3},
  {dhikrId: DHIKR.id, target: 5},
]);

describe('a deletion on another device', () => {
  /** Opens a screen from the library, and then pulls the deletion of `record`. */
  async function pullDeletion(
    record: typeof DHIKR | typeof ROUTINE,
    rowName: RegExp,
  ) {
    const fixture = createSyncFixture();
    const other = await fixture.addSignedInClient();
    await saveCustomDhikr(other, {id: DHIKR.id, ...DHIKR.data});
    await saveCustomRoutine(other, {id: ROUTINE.id, ...ROUTINE.data});
    await other.sync();
    const app = await launchSignedIn(fixture);
    await app.press('Back');
    await openCustomLibrary(app);
    await app.press(rowName);
    await archiveCustomRecord(other, record.type, record.id);
    await other.sync();
    await app.advanceTime(PULL_INTERVAL_MS);
    return app;
  }

  it("replaces a dhikr's detail with a message", async () => {
    const app = await pullDeletion(DHIKR, /^Teacher’s dua/);

    expect(app.getByText('This dhikr was deleted')).toBeOnTheScreen();
  });

  it("replaces a routine's run with a message that leads back", async () => {
    const app = await pullDeletion(ROUTINE, /^My wird/);
    expect(app.getByText('This routine was deleted')).toBeOnTheScreen();

    await app.press('Close');

    expect(app.getByText('New routine')).toBeOnTheScreen();
  });

  it("removes a dhikr's step from an open run", async () => {
    const app = await pullDeletion(DHIKR, /^My wird/);

    expectStep(app, '1 of 1', 0);
  });
});

it("cancels a deleted dhikr's reminder", async () => {
  const app = await launchCustomLibrary([
    DHIKR,
    createReminderRecord({subject: {kind: 'dhikr', id: DHIKR.id}}),
  ]);
  await app.pressTestId(`dhikr-row-${DHIKR.id}`);
  await app.press(/^Reminder/, 'switch');
  expect(listPracticeNotices(app.device)).not.toEqual([]);

  await app.press('Edit dhikr');
  await app.press('Delete dhikr');
  await app.press('Delete');

  expect(listPracticeNotices(app.device)).toEqual([]);
});

it("resumes a custom routine's run after a relaunch", async () => {
  const app = await launchWithRecords([DHIKR, ROUTINE]);
  await app.press(/^My wird/);
  await countSteps(app, [3, 2]);

  const relaunchedApp = await app.relaunch();
  await relaunchedApp.pressTestId('due-button');

  expectStep(relaunchedApp, '2 of 2', 2);
});

it.each<
  [
    'customDhikr' | 'customRoutine' | 'longTermGoal',
    (app: LaunchedApp) => Promise<void>,
  ]
>([
  [
    'customDhikr',
    async app => {
      await app.press(/^New dhikr/);
      await app.typeText('Name', 'Dua');
    },
  ],
  [
    'customRoutine',
    async app => {
      await app.press(/^Copy and edit/);
      await app.press(/^Morning adhkar/);
    },
  ],
  [
    'longTermGoal',
    async app => {
      await app.press('Back');
      await app.pressTestId('dhikr-row-subhanallah');
      await app.press('New long-term goal');
      await app.typeText('Total', '1000');
    },
  ],
])('stores one %s when Save is pressed twice', async (type, fillForm) => {
  const app = await launchCustomLibrary();
  await fillForm(app);
  const saveButton = app.getByRole('button', {name: 'Save'});

  await actAndFlush(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await loadLiveRecords(app.device.database, type)).toHaveLength(1);
});

it.each([
  ['My wird', createRunRecords(TODAY, [3], {routineId: ROUTINE.id})],
  ['Teacher’s dua', createSessionRecords(TODAY, 3, {dhikrId: DHIKR.id})],
])(
  'names a deleted entry of "%s", which only the backup holds',
  async (expectedName, [parent, tally]) => {
    const source = await launchWithRecords([DHIKR, ROUTINE, parent, tally]);
    await openBackup(source);
    const text = await exportFile(source);
    source.unmount();
    const app = await launchWithRecords([createTombstone(tally, 2)]);
    await openBackup(app);

    await chooseFile(app, text);

    expect(getPreviewRow(app, expectedName)).toHaveTextContent(
      /3Sunday 10 January 2027/,
    );
  },
);
