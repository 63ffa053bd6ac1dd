import {exportFile, openBackup} from '../backupFlows';
import {createDevice} from '../createDevice';
import {launchApp, type LaunchedApp} from '../launchApp';

// At 17:10 it is Maghrib in Van, and still Asr in the centre of Turkey.
const TIME = '2027-01-10T17:10+03:00';
const VAN = {latitude: 38.49457, longitude: 43.38323};

async function pressLocationSwitch(app: LaunchedApp) {
  await app.pressTestId('tab-settings');
  await app.press(/^Use my location/, 'switch');
}

async function launchInVan() {
  const app = await launchApp(createDevice({time: TIME}));
  app.device.geolocation.result = {status: 'located', position: VAN};
  await pressLocationSwitch(app);
  return app;
}

async function expectDuePrayer(app: LaunchedApp, prayer: string) {
  await app.pressTestId('tab-home');
  expect(
    app.getByRole('button', {name: `${prayer}, Due now`}),
  ).toBeOnTheScreen();
}

function readStoredPosition(app: LaunchedApp) {
  return app.device.secureStorage.getItem('position');
}

describe('Use my location', () => {
  it('requests no position until it is turned on', async () => {
    const app = await launchApp(createDevice({time: TIME}));

    await expectDuePrayer(app, 'Asr');
    expect(app.device.geolocation.requestCount).toBe(0);
  });

  it('decides the prayer, also after a relaunch', async () => {
    let app = await launchInVan();
    await expectDuePrayer(app, 'Maghrib');

    app = await app.relaunch();

    await expectDuePrayer(app, 'Maghrib');
    expect(app.device.geolocation.requestCount).toBe(1);
  });

  it('stores a rounded position, which no backup holds', async () => {
    const app = await launchInVan();

    await openBackup(app);

    expect(await readStoredPosition(app)).toContain(
      '"latitude":38.5,"longitude":43.4',
    );
    expect(await exportFile(app)).not.toMatch(/latitude|43\.4/);
  });

  it('is ignored after a change of time zone', async () => {
    const app = await launchInVan();

    app.device.clock.setTimeZone('America/New_York');
    await app.returnAt(TIME);

    expect(app.getByText(/^Your time zone has changed/)).toBeOnTheScreen();
    await expectDuePrayer(app, 'Fajr');
  });

  it('deletes the position when it is turned off', async () => {
    const app = await launchInVan();

    await pressLocationSwitch(app);

    expect(await readStoredPosition(app)).toBeNull();
    await expectDuePrayer(app, 'Asr');
  });

  it('deletes the position that an earlier installation left', async () => {
    const firstApp = await launchInVan();
    firstApp.unmount();
    const {secureStorage} = firstApp.device;

    const app = await launchApp({...createDevice({time: TIME}), secureStorage});

    expect(await readStoredPosition(app)).toBeNull();
  });

  it.each([
    ['denied', /^Dhakir is not allowed/],
    ['unavailable', /^Your location could not be found/],
  ] as const)('stays off when the position is %s', async (status, message) => {
    const app = await launchApp(createDevice({time: TIME}));
    app.device.geolocation.result = {status};

    await pressLocationSwitch(app);

    expect(app.getByRole('switch', {name: /^Use my/})).not.toBeChecked();
    expect(app.getByText(message)).toBeOnTheScreen();
  });
});
