import {launchApp, actAndFlush, type LaunchedApp} from '../../launchApp';
import {SUBJECT, type createSyncFixture} from './syncClient';

type SyncFixture = ReturnType<typeof createSyncFixture>;

// These flows use the English interface.

export async function openSyncScreen(app: LaunchedApp) {
  await app.pressTestId('tab-settings');
  await app.pressTestId('sync-row');
}

/** Starts and ends on the sync screen. */
export async function signIn(
  app: LaunchedApp,
  {server}: SyncFixture,
  subject = SUBJECT,
) {
  app.device.identityProvider.credential = await server.createCredential(
    subject,
  );
  await app.press('Sign in with Apple');
}

/** Launches the app on a new device, and ends on the sync screen. */
export async function launchSignedIn(fixture: SyncFixture) {
  const app = await launchApp(fixture.createServerDevice());
  await openSyncScreen(app);
  await signIn(app, fixture);
  return app;
}

export async function setOnline(app: LaunchedApp, isOnline: boolean) {
  await actAndFlush(() => app.device.connectivity.setOnline(isOnline));
}

/** Starts and ends on the tabs. */
export async function deleteAllData(app: LaunchedApp) {
  await app.pressTestId('tab-settings');
  await app.pressTestId('delete-data-row');
  await app.press('Delete everything');
}
