import {
  chooseFile,
  exportFile,
  getPreviewRow,
  importFile,
  launchBackup,
  openBackup,
  runOnBackupScreen,
  runOperation,
  VERSION_1_BACKUP,
  VERSION_2_BACKUP,
} from '../backupFlows';
import {createDevice} from '../createDevice';
import {launchApp, type LaunchedApp} from '../launchApp';
import {countOnGeneralCounter, setDailyGoal} from '../userFlows';

describe('goals', () => {
  async function previewAfterChoosingGoal(text: string) {
    const app = await launchApp(createDevice({time: '2027-01-06T12:00:00Z'}));
    await setDailyGoal(app, '500');
    await app.returnAt('2027-01-10T12:00:00Z');
    await openBackup(app);
    await chooseFile(app, text);
    return app;
  }

  async function getGoalRow(app: LaunchedApp) {
    await app.press('Back');
    return app.getByRole('button', {name: /^Daily goal/});
  }

  it('keep the old streak after one tap on a new phone the day before', async () => {
    const oldApp = await launchApp(
      createDevice({time: '2027-01-08T12:00:00Z'}),
    );
    await setDailyGoal(oldApp, '33');
    await countOnGeneralCounter(oldApp, 33);
    await oldApp.returnAt('2027-01-09T12:00:00Z');
    await countOnGeneralCounter(oldApp, 33);
    const text = await runOnBackupScreen(oldApp, exportFile);
    oldApp.unmount();
    const app = await launchApp(createDevice({time: '2027-01-09T15:00:00Z'}));
    await countOnGeneralCounter(app, 1);
    await app.returnAt('2027-01-10T12:00:00Z');

    await runOnBackupScreen(app, () => importFile(app, text));

    await app.pressTestId('tab-home');
    expect(app.getByText('2-day streak')).toBeOnTheScreen();
  });

  it('name the counted days whose goal changes', async () => {
    const app = await launchApp(createDevice({time: '2027-01-09T15:00:00Z'}));
    await countOnGeneralCounter(app, 1);
    await app.returnAt('2027-01-10T12:00:00Z');
    await openBackup(app);

    await chooseFile(app, VERSION_2_BACKUP);

    expect(getPreviewRow(app, 'Days whose goal changes')).toHaveTextContent(
      /changes1A day/,
    );
  });

  describe.each([
    [1, VERSION_1_BACKUP, 300],
    [2, VERSION_2_BACKUP, 70],
  ])('of format %i', (_, text, backupGoal) => {
    const choices: [RegExp, number][] = [
      [/^This device’s goal/, 500],
      [/^The backup’s goal/, backupGoal],
    ];

    it('replace the default without a question', async () => {
      const app = await launchBackup();

      await chooseFile(app, text);

      expect(getPreviewRow(app, 'Daily goal')).toHaveTextContent(
        new RegExp(`goal${backupGoal}From today, in place of 100$`),
      );
      expect(app.queryByRole('radio')).toBeNull();
    });

    it.each(choices)('follow the choice %s', async (name, expectedGoal) => {
      const app = await previewAfterChoosingGoal(text);

      await app.press(name, 'radio');
      await runOperation(app, 'Import');

      expect(await getGoalRow(app)).toHaveTextContent(
        new RegExp(`${expectedGoal}`),
      );
    });

    it.each(choices)(
      'are not new on the day after the choice %s',
      async name => {
        const app = await previewAfterChoosingGoal(text);
        await app.press(name, 'radio');
        await runOperation(app, 'Import');
        await app.returnAt('2027-01-11T12:00:00Z');

        await chooseFile(app, text);

        expect(app.getByText('Nothing new')).toBeOnTheScreen();
      },
    );
  });
});
