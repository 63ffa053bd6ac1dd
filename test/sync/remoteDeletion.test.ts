import {HOUR_MS} from '../../src/utils/dates';
import {createSyncedPair} from './support/createSyncedPair';
import {createShiftedClock} from './support/syncClient';

describe('another device', () => {
  it('drops what it counted before the deletion, even if never synced', async () => {
    const {first, second, skipTime, getServerTotal} = await createSyncedPair();
    await second.tap(3);
    skipTime();
    await first.deleteAllData();

    await second.sync();

    expect([await second.listRecords(), getServerTotal()]).toEqual([[], 0]);
  });

  it('keeps a tally that spans the deletion whole, with its session', async () => {
    const {first, second, skipTime} = await createSyncedPair();
    await second.tap(3);
    skipTime();
    await first.deleteAllData();
    skipTime();
    await second.tap(2);

    await second.sync();
    await first.sync();

    expect(first.counterStore.getState().counter.count).toBe(5);
  });

  it('does not restore synced records that its fast clock dated later', async () => {
    const {first, addSignedInClient, skipTime, getServerTotal} =
      await createSyncedPair();
    const fastClient = await addSignedInClient(createShiftedClock(HOUR_MS));
    await fastClient.tap(3);
    await fastClient.sync();
    skipTime();
    await first.deleteAllData();

    await fastClient.sync();

    expect([await fastClient.listRecords(), getServerTotal()]).toEqual([[], 0]);
  });

  it('continues a surviving tally between the 409 and the next pull', async () => {
    const {first, second, server, skipTime, getServerTotal} =
      await createSyncedPair();
    await first.setOnline(false);
    await first.deleteAllData();
    skipTime();
    await second.tap(3);
    await second.sync();
    await second.counterStore.getState().setTarget(33);
    await first.setOnline(true);
    server.isResponseDropped = route => route === 'GET /sync/pull';
    await second.sync();

    skipTime();
    await second.tap(1);
    server.isResponseDropped = () => false;
    await second.sync();

    expect([second.getTotal(), getServerTotal()]).toEqual([4, 4]);
  });
});

it("deletes another device's corrupt database", async () => {
  const {first, second} = await createSyncedPair();
  const deleteFiles = jest.spyOn(second.device, 'deleteCorruptDatabases');

  await first.deleteAllData();
  await first.sync();
  await second.sync();

  expect(deleteFiles).toHaveBeenCalledTimes(1);
});

it('keeps a corrupt database on signing in after an earlier deletion', async () => {
  const {first, addClient} = await createSyncedPair();
  await first.deleteAllData();
  await first.sync();
  const client = await addClient();
  const deleteFiles = jest.spyOn(client.device, 'deleteCorruptDatabases');

  await client.signIn();
  await client.sync();

  expect(deleteFiles).not.toHaveBeenCalled();
});
