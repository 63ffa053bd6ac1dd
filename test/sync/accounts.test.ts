import {HOUR_MS} from '../../src/utils/dates';
import {flushPromises} from '../flushPromises';
import {OTHER_SUBJECT, startWithSyncedTaps} from './support/accountFlows';
import {createSyncFixture, SUBJECT} from './support/syncClient';
import {signIn} from '../../src/services/sync/accountActions';

describe('a first sign-in', () => {
  it('uploads history from before an earlier deletion of the account', async () => {
    const {client, addClient, skipTime, getServerTotal} =
      await startWithSyncedTaps();
    const newClient = await addClient();
    await newClient.tap(4);
    skipTime();
    await client.deleteAllData();

    await newClient.signIn();

    expect([newClient.getTotal(), getServerTotal()]).toEqual([4, 4]);
  });

  it("with another goal leaves the first device's streak unchanged", async () => {
    const {addSignedInClient, addClient, skipTime} = createSyncFixture();
    const [first, second] = [await addSignedInClient(), await addClient()];
    await first.setGoal(10);
    skipTime();
    await second.setGoal(500);
    for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
      await first.tap(10);
      skipTime();
      await second.tap(1);
      skipTime(24 * HOUR_MS);
    }
    await first.sync();

    await second.signIn();
    await first.sync();

    for (const client of [first, second]) {
      expect(client.progressStore.getState().progress).toMatchObject({
        previousStreak: 3,
        goal: 10,
      });
    }
  });

  it("changes nothing when the user cancels Apple's dialog", async () => {
    const {addClient, server} = createSyncFixture();
    const client = await addClient();

    await signIn(client);

    expect([client.getStatus(), server.requests]).toEqual(['off', []]);
  });
});

describe('signing in again to the same account', () => {
  it('keeps the stored epoch, so a deletion made meanwhile applies', async () => {
    const {client, addSignedInClient, getServerTotal} =
      await startWithSyncedTaps();
    await client.signOut();
    await (await addSignedInClient()).deleteAllData();

    await client.signIn();

    expect([client.getTotal(), getServerTotal()]).toEqual([0, 0]);
  });

  it('uploads what was counted while signed out', async () => {
    const {client, getServerTotal} = await startWithSyncedTaps();
    await client.signOut();
    await client.tap(2);

    await client.signIn();

    expect(getServerTotal()).toBe(9);
  });
});

describe('signing in to a different account', () => {
  async function startChoice() {
    const fixture = await startWithSyncedTaps();
    const otherClient = await fixture.addClient();
    await otherClient.tap(20);
    await otherClient.signIn(OTHER_SUBJECT);
    await fixture.client.signOut();
    await fixture.client.signIn(OTHER_SUBJECT);
    return fixture;
  }

  it('moves nothing until the user chooses', async () => {
    const {client, getServerTotal} = await startChoice();

    await client.sync();

    expect([client.getTotal(), getServerTotal(OTHER_SUBJECT)]).toEqual([7, 20]);
  });

  it.each([
    ['merge', 27],
    ['erase', 20],
  ] as const)(
    'on "%s" ends with %i, and leaves the old account',
    async (choice, total) => {
      const {client, getServerTotal} = await startChoice();

      await client.resolveSignIn(choice);
      await client.sync();

      expect(client.getTotal()).toBe(total);
      expect(getServerTotal(OTHER_SUBJECT)).toBe(total);
      expect(getServerTotal(SUBJECT)).toBe(7);
    },
  );

  it('stays signed out when the user cancels', async () => {
    const {client} = await startChoice();

    await client.resolveSignIn(null);

    expect(client.getSyncState().pendingSignIn).toBeNull();
    expect([client.getStatus(), client.getTotal()]).toEqual(['signedOut', 7]);
  });
});

describe('local history', () => {
  it('survives a sign-out, which revokes the tokens', async () => {
    const {client, server} = await startWithSyncedTaps();

    await client.signOut();

    const relaunched = await client.relaunch();
    expect([relaunched.getStatus(), relaunched.getTotal()]).toEqual([
      'signedOut',
      7,
    ]);
    expect(server.countRefreshTokens()).toBe(0);
  });

  it('survives an expired session', async () => {
    const {client, server} = await startWithSyncedTaps();
    server.isRefusingTokens = true;

    await client.sync();

    expect([client.getStatus(), client.getTotal()]).toEqual([
      'signInNeeded',
      7,
    ]);
  });

  it('survives an empty server, and refills it', async () => {
    const {client, server, getServerTotal} = await startWithSyncedTaps();
    server.findAccount(SUBJECT)?.restoreEmptyBackup();

    await client.sync();

    expect([client.getTotal(), getServerTotal()]).toEqual([7, 7]);
  });
});

describe('tokens', () => {
  it('are removed by a sign-out while the server is unreachable', async () => {
    const {client, server} = await startWithSyncedTaps();
    server.isUnreachable = true;

    await client.signOut();

    expect(client.device.secureStorage.items.has('syncTokens')).toBe(false);
  });

  it('are missing after a restore to another phone', async () => {
    const {client} = await startWithSyncedTaps();
    client.device.secureStorage.items.clear();

    const restored = await client.relaunch();

    expect([restored.getStatus(), restored.getTotal()]).toEqual([
      'signInNeeded',
      7,
    ]);
  });

  it('of an earlier installation are ignored', async () => {
    const {client, server} = await startWithSyncedTaps();
    client.device.secureStorage.items.set('installationId', 'another');

    const reinstalled = await client.relaunch();

    expect([reinstalled.getStatus(), server.requests]).toEqual([
      'signInNeeded',
      [],
    ]);
  });

  it("are dropped at launch when Apple's credential is revoked", async () => {
    const {client, server} = await startWithSyncedTaps();
    client.device.identityProvider.isRevoked = true;

    const relaunched = await client.relaunch();

    expect(relaunched.getStatus()).toBe('signInNeeded');
    expect(server.takeRoutes()).toEqual([
      'GET /sync/pull',
      'POST /auth/sign-out',
    ]);
  });

  it('are dropped when the credential is revoked while the app runs', async () => {
    const {client} = await startWithSyncedTaps();
    client.device.identityProvider.isRevoked = true;

    client.device.identityProvider.emitRevocation();
    await flushPromises();

    expect(client.getStatus()).toBe('signInNeeded');
  });
});
