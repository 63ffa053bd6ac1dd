import {STARTUP_READ_TIMEOUT_MS} from '../../src/services/deviceIdentity';
import {
  FIRST_RETRY_DELAY_MS,
  PULL_INTERVAL_MS,
} from '../../src/services/sync/syncScheduler';
import {TOKEN_ACCESS_TIMEOUT_MS} from '../../src/services/sync/tokenStorage';
import {createDevice} from '../createDevice';
import {launchApp} from '../launchApp';
import {
  expectStatus,
  launchWithTaps,
  signOut,
  startWithSyncedTaps,
} from '../sync/support/accountFlows';
import {openSyncScreen} from '../sync/support/syncFlows';
import {countOnGeneralCounter} from '../userFlows';

const rejectAccess = () =>
  Promise.reject(new Error('Simulated keychain failure'));
const hangForever = () => new Promise<never>(() => {});

describe('a failing keychain', () => {
  it('changes no identity, and signs nobody out', async () => {
    const {client, clock} = await startWithSyncedTaps();
    const getItem = jest
      .spyOn(client.device.secureStorage, 'getItem')
      .mockImplementation(rejectAccess);
    const relaunched = await client.relaunch();
    expect([relaunched.deviceId, relaunched.getStatus()]).toEqual([
      client.deviceId,
      'retrying',
    ]);

    getItem.mockRestore();
    await clock.advance(FIRST_RETRY_DELAY_MS);

    expect(relaunched.getStatus()).toBe('upToDate');
  });

  it('does not prevent a sign-out', async () => {
    const {app} = await launchWithTaps();
    app.device.secureStorage.removeItem = rejectAccess;

    await signOut(app);

    expectStatus(app, 'Signed out');
  });
});

describe('a hanging keychain', () => {
  async function relaunchWithHangingReads() {
    const {app: firstLaunch, getServerTotal} = await launchWithTaps();
    const getItem = jest
      .spyOn(firstLaunch.device.secureStorage, 'getItem')
      .mockImplementation(hangForever);
    const app = await firstLaunch.relaunch();
    // Start-up reads the installation id, then the position.
    await app.advanceTime(STARTUP_READ_TIMEOUT_MS);
    await app.advanceTime(STARTUP_READ_TIMEOUT_MS);
    return {app, getItem, getServerTotal};
  }

  it('does not block the first launch', async () => {
    const device = createDevice();
    device.secureStorage.getItem = device.secureStorage.setItem = hangForever;

    const app = await launchApp(device);
    await app.advanceTime(STARTUP_READ_TIMEOUT_MS);

    expect(app.getByTestId('home-total')).toHaveTextContent('0');
  });

  it('blocks neither a later launch nor a tap', async () => {
    const {app} = await relaunchWithHangingReads();

    await countOnGeneralCounter(app, 3);

    expect(
      app.device.database.selectValue('SELECT SUM(count) FROM tallies'),
    ).toBe(10);
  });

  it('lets sync resume once it answers', async () => {
    const {app, getItem, getServerTotal} = await relaunchWithHangingReads();
    await countOnGeneralCounter(app, 3);
    await openSyncScreen(app);

    getItem.mockRestore();
    await app.advanceTime(TOKEN_ACCESS_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

    expectStatus(app, 'Up to date');
    expect(getServerTotal()).toBe(10);
  });
});

it('reads each keychain item once for a launch and 100 taps between pulls', async () => {
  const {client, getServerTotal} = await startWithSyncedTaps();
  const getItem = jest.spyOn(client.device.secureStorage, 'getItem');

  const relaunched = await client.relaunch();
  await relaunched.tapCounter(100, PULL_INTERVAL_MS);
  await relaunched.sync();

  expect(getServerTotal()).toBe(107);
  expect(getItem.mock.calls.flat()).toEqual([
    'installationId',
    'position',
    'syncTokens',
  ]);
});
