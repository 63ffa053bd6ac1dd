import {copyFileSync} from 'node:fs';
import path from 'node:path';
import {createDevice, type Device} from '../createDevice';
import context from '../fixtures/database-v2-context.json';
import {actAndFlush, launchApp, type LaunchedApp} from '../launchApp';
import {
  createSyncFixture,
  createTestClock,
  SUBJECT,
} from '../sync/support/syncClient';

/**
 * An account and a phone as the first release left them, and a new tablet.
 * Each device has its own clock, so that one can change its time zone.
 */
export function createDevices(databasePath: string) {
  const fixture = createSyncFixture();
  const account = fixture.server.addAccount(SUBJECT, context);
  context.serverRecords.forEach(record => account.storeRecord(record, 1));

  copyFileSync(
    path.join(__dirname, '../fixtures/database-v2.sqlite'),
    databasePath,
  );
  const {httpClient} = fixture.server;
  const phone = createDevice({httpClient, databasePath});
  phone.getHardwareId = async () => 'phone';
  phone.secureStorage.items.set('installationId', context.installationId);
  const tablet = fixture.createServerDevice(createTestClock());

  // The testing library drives one rendered app at a time.
  let openApp: LaunchedApp | undefined;

  async function closeApp() {
    await actAndFlush(() =>
      openApp?.device.appLifecycle.setState('background'),
    );
    openApp?.unmount();
    openApp = undefined;
  }

  /** Ends on Home. The app resumes if it was the last in use, else it launches. */
  async function openDevice(device: Device, time: string) {
    if (openApp?.device === device) {
      fixture.clock.setTime(time);
      await openApp.returnAt(time);
      await openApp.openLink('dhakir://');
    } else {
      await closeApp();
      fixture.clock.setTime(time);
      device.clock.setTime(time);
      openApp = await launchApp(device);
    }
    return openApp;
  }

  return {fixture, phone, tablet, openDevice, closeApp};
}
