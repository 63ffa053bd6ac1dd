import {loadDeviceSettings} from '../../src/services/settings/deviceSettingsStorage';
import {
  chooseFile,
  exportFile,
  getStoredTotal,
  importFile,
  launchBackup,
  openBackup,
} from '../backupFlows';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {
  completeSequence,
  countOnGeneralCounter,
  setDailyGoal,
} from '../userFlows';
import {loadAllRecords} from '../loadAllRecords';

describe('moving to a new phone', () => {
  async function exportFromSourceDevice() {
    const app = await launchApp();
    await setDailyGoal(app, '500');
    await app.press('Haptics', 'switch');
    await countOnGeneralCounter(app, 7);
    await completeSequence(app);
    await openBackup(app);
    const text = await exportFile(app);
    const records = await loadAllRecords(app.device.database);
    app.unmount();
    return {text, records};
  }

  it('exports and imports every record', async () => {
    const {text, records} = await exportFromSourceDevice();
    const app = await launchBackup();

    await importFile(app, text);

    expect(app.getByText(/Your backup is imported/)).toBeOnTheScreen();
    expect(await loadAllRecords(app.device.database)).toEqual(records);
  });

  async function launchAfterImport() {
    const {text} = await exportFromSourceDevice();
    const app = await launchBackup();
    await importFile(app, text);
    await app.press('Back');
    return app;
  }

  it('shows the imported preferences without a restart', async () => {
    const app = await launchAfterImport();

    expect(app.getByRole('switch', {name: 'Haptics'})).not.toBeChecked();
  });

  it('restores the text options and the optional steps', async () => {
    const settings = {
      hiddenTextParts: ['meaning'],
      enabledSteps: {sleep: [17]},
      todayLayout: {order: [], hiddenKeys: []},
    };
    const device = createDevice();
    device.keyValueStorage.items.set(
      'deviceSettings',
      JSON.stringify(settings),
    );
    const source = await launchApp(device);
    await openBackup(source);
    const text = await exportFile(source);
    const app = await launchBackup();

    await importFile(app, text);

    expect(await loadDeviceSettings(app.device.keyValueStorage)).toMatchObject(
      settings,
    );
  });

  it('shows the imported counts without a restart', async () => {
    const app = await launchAfterImport();
    await app.pressTestId('tab-home');

    expect(app.getByTestId('home-total')).toHaveTextContent('107');
  });

  it('keeps the existing counts of the target device', async () => {
    const {text} = await exportFromSourceDevice();
    const app = await launchApp();
    await countOnGeneralCounter(app, 5);
    await openBackup(app);

    await importFile(app, text);

    expect(getStoredTotal(app)).toBe(112);
    expect(app.device.database.selectValue('SELECT goal FROM day_goals')).toBe(
      500,
    );
  });

  it('reports no changes in a second import', async () => {
    const {text} = await exportFromSourceDevice();
    const app = await launchBackup();
    await importFile(app, text);

    await chooseFile(app, text);

    expect(app.getByText('Nothing new')).toBeOnTheScreen();
    expect(app.queryByRole('button', {name: 'Import'})).toBeNull();
    expect(getStoredTotal(app)).toBe(107);
  });
});
