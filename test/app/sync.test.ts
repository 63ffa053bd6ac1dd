import {PULL_INTERVAL_MS} from '../../src/services/sync/syncScheduler';
import {TODAY} from '../createDevice';
import {launchApp} from '../launchApp';
import {
  expectStatus,
  launchWithTaps,
  signOut,
} from '../sync/support/accountFlows';
import {createSyncFixture, SUBJECT} from '../sync/support/syncClient';
import {
  deleteAllData,
  launchSignedIn,
  setOnline,
  signIn,
} from '../sync/support/syncFlows';

it('deletes only the taps that the confirmation named', async () => {
  const fixture = createSyncFixture();
  const other = await fixture.addSignedInClient();
  await other.tap(14);
  await other.sync();
  const app = await launchSignedIn(fixture);
  await app.press('Back');
  await app.pressTestId('tab-history');
  await app.pressTestId(`day-row-${TODAY}`);
  await app.press('Delete Free dhikr, 14');
  await other.tap(33);
  await other.sync();
  await app.advanceTime(PULL_INTERVAL_MS);

  await app.press('Delete 14');

  expect(
    app.getByRole('button', {name: 'Delete Free dhikr, 33'}),
  ).toBeOnTheScreen();
});

describe('the sync row', () => {
  it('is hidden in a build without a server', async () => {
    const app = await launchApp();

    await app.pressTestId('tab-settings');

    expect(app.queryByTestId('sync-row')).toBeNull();
  });

  it('is hidden without Sign in with Apple', async () => {
    const device = createSyncFixture().createServerDevice();
    device.identityProvider.isSupported = false;
    const app = await launchApp(device);

    await app.pressTestId('tab-settings');

    expect(app.queryByTestId('sync-row')).toBeNull();
  });

  it('shows the time of the last sync', async () => {
    const app = await launchSignedIn(createSyncFixture());

    await app.press('Back');

    expect(app.getByText('Up to date · 13:00')).toBeOnTheScreen();
  });
});

describe('the sync screen', () => {
  it('says so when signing in fails', async () => {
    const fixture = createSyncFixture();
    fixture.server.isUnreachable = true;

    const app = await launchSignedIn(fixture);

    expect(app.getByText(/could not be signed in/)).toBeOnTheScreen();
  });

  it('turns sync off', async () => {
    const app = await launchSignedIn(createSyncFixture());

    await app.press('Sync this device', 'switch');

    expectStatus(app, 'Off');
  });

  it('turns sync on again', async () => {
    const app = await launchSignedIn(createSyncFixture());

    await app.press('Sync this device', 'switch');
    await app.press('Sync this device', 'switch');

    expectStatus(app, 'Up to date');
  });

  it('does not read "Up to date" while the server is unreachable', async () => {
    const {app, server} = await launchWithTaps();
    server.isUnreachable = true;

    await app.press('Sync now');

    expectStatus(app, 'Not synced, trying again');
  });

  it('shows how many records failed', async () => {
    const fixture = createSyncFixture();
    fixture.server.limits.rejectedTypes = ['tally', 'counterSession'];

    const {app} = await launchWithTaps(fixture);

    expectStatus(app, '2 records not synced');
  });

  async function launchWithEndedSession() {
    const {app, server, fixture} = await launchWithTaps();
    server.isRefusingTokens = true;
    await app.press('Sync now');
    return {app, server, fixture};
  }

  it('offers a sign-in when the session has ended', async () => {
    const {app} = await launchWithEndedSession();

    expectStatus(app, 'Sign in needed');
  });

  it('syncs again after that sign-in', async () => {
    const {app, server, fixture} = await launchWithEndedSession();

    server.isRefusingTokens = false;
    await signIn(app, fixture);

    expectStatus(app, 'Up to date');
  });

  async function launchErasureDialog() {
    const {app, fixture} = await launchWithTaps();
    await signOut(app);
    await signIn(app, fixture, 'second-user');
    await app.press('Erase it from this device');
    return app;
  }

  it("keeps another account's history until the confirmation", async () => {
    const app = await launchErasureDialog();

    expect(app.device.database.selectValue('SELECT count FROM tallies')).toBe(
      7,
    );
  });

  it("erases another account's history after the confirmation", async () => {
    const app = await launchErasureDialog();

    await app.press('Erase and sign in');

    expectStatus(app, 'Up to date');
    expect(app.device.database.selectRows('SELECT * FROM tallies')).toEqual([]);
  });

  async function launchAfterFailedDeletion() {
    const {app, server} = await launchWithTaps();
    server.isUnreachable = true;
    await app.press('Delete account');
    await app.press('Delete my account');
    return {app, server};
  }

  it('keeps the dialog open when the account is not deleted', async () => {
    const {app} = await launchAfterFailedDeletion();

    expect(app.getByText(/could not be confirmed/)).toBeOnTheScreen();
  });

  it('deletes the account on a retry', async () => {
    const {app, server} = await launchAfterFailedDeletion();

    server.isUnreachable = false;
    await app.press('Delete my account');

    expect(server.findAccount(SUBJECT)).toBeUndefined();
    expectStatus(app, 'One history on all your devices');
  });
});

describe('"Delete all my data"', () => {
  it('deletes nothing when cancelled', async () => {
    const {app, getServerTotal} = await launchWithTaps();
    await app.press('Back');
    await app.pressTestId('delete-data-row');

    await app.press('Cancel');

    expect(app.device.database.selectValue('SELECT count FROM tallies')).toBe(
      7,
    );
    expect(getServerTotal()).toBe(7);
  });

  async function launchAfterOfflineDeletion() {
    const {app} = await launchWithTaps();
    await app.press('Back');
    await setOnline(app, false);
    await deleteAllData(app);
    return app;
  }

  it("says that the server's copy remains while offline", async () => {
    const app = await launchAfterOfflineDeletion();

    expect(app.getByText(/has not been deleted yet/)).toBeOnTheScreen();
  });

  it("removes that message once the server's copy is deleted", async () => {
    const app = await launchAfterOfflineDeletion();

    await setOnline(app, true);

    expect(app.queryByText(/has not been deleted yet/)).toBeNull();
  });
});
