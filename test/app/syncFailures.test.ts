import {
  FIRST_RETRY_DELAY_MS,
  PULL_INTERVAL_MS,
  TAP_PUSH_DELAY_MS,
} from '../../src/services/sync/syncScheduler';
import {MINUTE_MS} from '../../src/utils/dates';
import {
  expectStatus,
  launchWithTaps,
  returnHome,
  signOut,
  startWithSyncedTaps,
} from '../sync/support/accountFlows';
import {
  createSyncFixture,
  SUBJECT,
  type SyncClient,
} from '../sync/support/syncClient';
import {launchSignedIn} from '../sync/support/syncFlows';
import {countOnGeneralCounter} from '../userFlows';

const SERVER_PROBLEM = /server has a problem/;

describe('the cause of a failure', () => {
  it('is the connection when no response arrives', async () => {
    const {app, server} = await launchWithTaps();
    server.isUnreachable = true;

    await app.press('Sync now');

    expect(app.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  it.each([
    ['a sync', ['Sync now']],
    ['an account deletion', ['Delete account', 'Delete my account']],
  ])('is the server after a 500 to %s', async (_name, buttonNames) => {
    const {app, server} = await launchWithTaps();
    server.forcedResponse = {status: 500};

    for (const name of buttonNames) {
      await app.press(name);
    }

    expect(app.getAllByText(SERVER_PROBLEM)).not.toEqual([]);
    expect(app.queryByText(/connection/)).toBeNull();
  });

  it('is the server after a 500 to a sign-in', async () => {
    const fixture = createSyncFixture();
    fixture.server.forcedResponse = {status: 500};

    const app = await launchSignedIn(fixture);

    expect(app.getByText(SERVER_PROBLEM)).toBeOnTheScreen();
  });
});

it('says until when the server asked it to wait', async () => {
  const {app, server} = await launchWithTaps();
  server.forcedResponse = {status: 429, headers: {'retry-after': '300'}};
  await app.press('Sync now');
  expectStatus(app, 'The server asked Dhakir to wait');
  expect(app.getByText(/at about 13:05/)).toBeOnTheScreen();

  server.forcedResponse = null;
  await app.advanceTime(5 * MINUTE_MS);

  expectStatus(app, 'Up to date');
});

describe('Home', () => {
  it('shows nothing for a failure that is retried', async () => {
    const {app, server} = await launchWithTaps();
    server.isUnreachable = true;
    await app.press('Sync now');

    await returnHome(app);

    expect(app.queryByTestId('sync-prompt')).toBeNull();
  });

  it('shows an ended session until the user signs out', async () => {
    const {app, server} = await launchWithTaps();
    await returnHome(app);
    server.isRefusingTokens = true;
    await app.advanceTime(PULL_INTERVAL_MS);
    await app.press(/Sign in needed/);

    await signOut(app);
    await app.press('Back');

    expect(app.queryByTestId('sync-prompt')).toBeNull();
  });
});

it('asks for an update after a 426, and keeps the pending records', async () => {
  const {app, server, getServerTotal} = await launchWithTaps();
  await returnHome(app);
  const account = server.findAccount(SUBJECT)!;
  account.protocolVersion += 1;
  await countOnGeneralCounter(app, 2);
  await app.pressTestId('sync-prompt');
  expectStatus(app, 'Update Dhakir to keep syncing');

  account.protocolVersion -= 1;
  await app.press('Sync now');

  expect(getServerTotal()).toBe(9);
});

describe('a full account', () => {
  async function launchWithFullAccount() {
    const launched = await launchWithTaps();
    const {app, server} = launched;
    await returnHome(app);
    server.limits.isQuotaExceeded = true;
    await countOnGeneralCounter(app, 2);
    return launched;
  }

  it('leads to the backup that it advises', async () => {
    const {app} = await launchWithFullAccount();
    await app.pressTestId('sync-prompt');

    await app.press('Export a backup');

    expect(app.getByText('Keep a copy')).toBeOnTheScreen();
  });

  it('is named while pulls go on', async () => {
    const {app, server, addSignedInClient} = await launchWithFullAccount();
    server.limits.isQuotaExceeded = false;
    const other = await addSignedInClient();
    await other.tap(5);
    await other.sync();
    server.limits.isQuotaExceeded = true;

    await app.advanceTime(PULL_INTERVAL_MS);

    expect(app.getByTestId('home-total')).toHaveTextContent('14');
    expect(app.getByTestId('sync-prompt')).toHaveTextContent(
      /Your account is full/,
    );
  });

  it('receives the pending records once it has room', async () => {
    const {app, server, getServerTotal} = await launchWithFullAccount();
    await app.pressTestId('sync-prompt');
    server.limits.isQuotaExceeded = false;

    await app.press('Sync now');

    expectStatus(app, 'Up to date');
    expect(getServerTotal()).toBe(9);
  });
});

describe('the sequence of statuses', () => {
  function recordStatuses(client: SyncClient) {
    const statuses = [client.getStatus()];
    client.syncStore.subscribe(() => {
      if (client.getStatus() !== statuses.at(-1)) {
        statuses.push(client.getStatus());
      }
    });
    return statuses;
  }

  it('does not change for one failed periodic pull', async () => {
    const {client, clock, server} = await startWithSyncedTaps();
    const statuses = recordStatuses(client);
    server.isUnreachable = true;
    await clock.advance(PULL_INTERVAL_MS);

    server.isUnreachable = false;
    await clock.advance(FIRST_RETRY_DELAY_MS + PULL_INTERVAL_MS);

    expect(statuses).toEqual(['upToDate']);
  });

  it('changes once while the failures last', async () => {
    const {client, clock, server} = await startWithSyncedTaps();
    const statuses = recordStatuses(client);
    server.isUnreachable = true;

    await clock.advance(5 * MINUTE_MS);

    expect(statuses).toEqual(['upToDate', 'retrying']);
  });

  it('shows taps as waiting, across a pull, until their push', async () => {
    const {client, clock} = await startWithSyncedTaps();
    const statuses = recordStatuses(client);

    await client.tap(3);
    await clock.advance(TAP_PUSH_DELAY_MS);

    expect(statuses).toEqual([
      'upToDate',
      'changesWaiting',
      'syncing',
      'upToDate',
    ]);
  });
});
