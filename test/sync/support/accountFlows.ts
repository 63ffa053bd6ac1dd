import type {LaunchedApp} from '../../launchApp';
import {countOnGeneralCounter} from '../../userFlows';
import {createSyncFixture} from './syncClient';
import {launchSignedIn, openSyncScreen} from './syncFlows';

export const OTHER_SUBJECT = 'second-user';

export async function startWithSyncedTaps() {
  const fixture = createSyncFixture();
  const client = await fixture.addSignedInClient();
  await client.tap(7);
  await client.sync();
  fixture.skipTime();
  fixture.server.takeRoutes();
  return {...fixture, client};
}

export function expectStatus(app: LaunchedApp, title: string) {
  expect(app.getByTestId('sync-status')).toHaveTextContent(title);
}

/** Ends on the sync screen. */
export async function launchWithTaps(fixture = createSyncFixture()) {
  const app = await launchSignedIn(fixture);
  await app.press('Back');
  await countOnGeneralCounter(app, 7);
  await openSyncScreen(app);
  return {...fixture, fixture, app};
}

export async function signOut(app: LaunchedApp) {
  await app.press('Sign out');
  await app.press('Sign out of this device');
}

/** Starts on the sync screen. */
export async function returnHome(app: LaunchedApp) {
  await app.press('Back');
  await app.pressTestId('tab-home');
}
