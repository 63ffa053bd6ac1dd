import {SignInRequiredError} from '../../src/services/sync/session';
import {flushPromises} from '../flushPromises';
import {OTHER_SUBJECT, startWithSyncedTaps} from './support/accountFlows';
import {SUBJECT} from './support/syncClient';

describe('deleting the account', () => {
  it("removes the server's copy, and keeps each device's", async () => {
    const {client, addSignedInClient, server} = await startWithSyncedTaps();
    const other = await addSignedInClient();

    await client.deleteAccount();
    await other.sync();

    expect(server.findAccount(SUBJECT)).toBeUndefined();
    expect([client.getStatus(), client.getTotal()]).toEqual(['off', 7]);
    expect([other.getStatus(), other.getTotal()]).toEqual([
      'accountDeleted',
      7,
    ]);
  });

  it('fails and stays signed in while the server is unreachable', async () => {
    const {client, server} = await startWithSyncedTaps();
    server.isUnreachable = true;

    await expect(client.deleteAccount()).rejects.toThrow('no response');

    expect(client.getSyncState().isSignedIn).toBe(true);
  });

  it('lets the device upload its history to a new account', async () => {
    const {client, getServerTotal} = await startWithSyncedTaps();
    await client.deleteAccount();

    await client.signIn();

    expect(getServerTotal()).toBe(7);
  });

  it('uploads nothing to another user before the choice', async () => {
    const {client, getServerTotal} = await startWithSyncedTaps();
    await client.deleteAccount();
    const relaunched = await client.relaunch();

    await relaunched.signIn(OTHER_SUBJECT);

    expect(relaunched.getSyncState().pendingSignIn?.historyOwner).toBe(
      'deletedAccount',
    );
    expect(getServerTotal(OTHER_SUBJECT)).toBe(0);
  });

  it('shows the account as deleted after a lost response', async () => {
    const {client, server} = await startWithSyncedTaps();
    server.isResponseDropped = route => route === 'DELETE /me';

    await expect(client.deleteAccount()).rejects.toThrow('no response');
    await flushPromises();

    expect([client.getStatus(), client.getTotal()]).toEqual([
      'accountDeleted',
      7,
    ]);
  });
});

describe('an account that another device deleted', () => {
  async function startWithDeletedAccount() {
    const fixture = await startWithSyncedTaps();
    const other = await fixture.addSignedInClient();
    await other.deleteAccount();
    return {...fixture, other};
  }

  it('is not reported as deleted by this device once it is recreated', async () => {
    const {client, other, getServerTotal} = await startWithDeletedAccount();
    await other.signIn();

    await expect(client.deleteAccount()).rejects.toThrow(SignInRequiredError);

    expect([client.getStatus(), getServerTotal()]).toEqual([
      'accountDeleted',
      7,
    ]);
  });

  it('is still shown as deleted after a relaunch, with no request', async () => {
    const {client, server} = await startWithDeletedAccount();
    await client.sync();
    server.takeRoutes();

    const relaunched = await client.relaunch();

    expect([relaunched.getStatus(), server.requests]).toEqual([
      'accountDeleted',
      [],
    ]);
  });

  it("is recognized although Apple's credential is revoked too", async () => {
    const {client} = await startWithDeletedAccount();
    client.device.identityProvider.isRevoked = true;

    const relaunched = await client.relaunch();

    expect(relaunched.getStatus()).toBe('accountDeleted');
  });

  it('is recognized by the new userId of the same Apple identity', async () => {
    const {client} = await startWithDeletedAccount();
    await client.signOut();

    await client.signIn();

    expect(client.getSyncState().pendingSignIn?.historyOwner).toBe(
      'deletedAccount',
    );
  });

  it('drops its pending deletion', async () => {
    const {client} = await startWithDeletedAccount();

    await client.deleteAllData();

    expect(client.getSyncState().pendingDeletions).toEqual({});
  });

  it('gets no new pending deletion', async () => {
    const {client} = await startWithDeletedAccount();
    await client.sync();

    await client.deleteAllData();

    expect([
      client.getStatus(),
      client.getSyncState().pendingDeletions,
    ]).toEqual(['off', {}]);
  });
});
