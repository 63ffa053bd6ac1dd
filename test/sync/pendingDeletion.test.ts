import {createSyncedPair} from './support/createSyncedPair';
import {SUBJECT} from './support/syncClient';

const DELETE_DATA = 'DELETE /me/data';

describe('a pending deletion', () => {
  it('survives a relaunch, and is sent before any other call', async () => {
    const {first, server} = await createSyncedPair();
    await first.setOnline(false);
    await first.deleteAllData();
    await first.tap(2);
    const relaunched = await first.relaunch();
    expect(relaunched.getStatus()).toBe('deletionPending');

    await relaunched.setOnline(true);

    expect(server.takeRoutes()[0]).toBe(DELETE_DATA);
    expect(relaunched.getStatus()).toBe('upToDate');
  });

  it('survives the replacement of a corrupt database', async () => {
    const {first, getServerTotal} = await createSyncedPair();
    await first.setOnline(false);
    await first.deleteAllData();
    await first.device.setDatabaseAside();
    const relaunched = await first.relaunch();
    await relaunched.setOnline(true);

    await relaunched.signIn();
    await relaunched.resolveSignIn('merge');

    expect([relaunched.getTotal(), getServerTotal()]).toEqual([0, 0]);
  });

  it('does not return with a new database once it was confirmed', async () => {
    const {first} = await createSyncedPair();
    await first.deleteAllData();
    await first.device.setDatabaseAside();
    const relaunched = await first.relaunch();

    await relaunched.signIn();

    expect(relaunched.getSyncState().pendingSignIn).toBeNull();
  });

  it('is the only call while sync is off', async () => {
    const {first, server, getServerTotal} = await createSyncedPair();
    await first.setSyncOn(false);

    await first.deleteAllData();

    expect(server.takeRoutes()).toEqual([DELETE_DATA]);
    expect([first.getStatus(), getServerTotal()]).toEqual(['off', 0]);
  });

  it("is not confirmed by a captive portal's page", async () => {
    const {first, server} = await createSyncedPair();
    server.forcedResponse = {status: 200, body: '<html></html>'};

    await first.deleteAllData();

    expect(first.getStatus()).toBe('deletionPending');
  });

  it('goes to its own account only', async () => {
    const {first, addClient, skipTime, getServerTotal} =
      await createSyncedPair();
    const otherClient = await addClient();
    await otherClient.tap(20);
    await otherClient.signIn('second-user');
    skipTime();
    await first.signOut();
    await first.deleteAllData();

    await first.signIn('second-user');
    expect([getServerTotal(SUBJECT), getServerTotal('second-user')]).toEqual([
      7, 20,
    ]);

    await first.signOut();
    await first.signIn(SUBJECT);
    await first.resolveSignIn('merge');
    await first.sync();
    expect([getServerTotal(SUBJECT), first.getTotal()]).toEqual([20, 20]);
  });

  it('is safe to repeat after its response was lost', async () => {
    const {first, second, server, skipTime} = await createSyncedPair();
    server.isResponseDropped = route => route === DELETE_DATA;
    await first.deleteAllData();
    skipTime();
    await second.tap(3);
    await second.sync();

    server.isResponseDropped = () => false;
    await first.sync();

    expect(first.getTotal()).toBe(3);
  });

  it('spares what another device synced after it was made', async () => {
    const {first, second, skipTime} = await createSyncedPair();
    await first.setOnline(false);
    await first.deleteAllData();
    skipTime();
    await second.tap(3);
    await second.sync();

    await first.setOnline(true);
    await second.sync();

    expect(second.counterStore.getState().counter.count).toBe(3);
    expect(await first.listRecords()).toEqual(await second.listRecords());
  });
});
