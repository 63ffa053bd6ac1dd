import {createSyncedPair} from './support/createSyncedPair';
import {SUBJECT} from './support/syncClient';

/** The backup holds the pair's taps, which the first device then deletes. */
async function deleteAfterBackup() {
  const pair = await createSyncedPair();
  const {first, second, server, skipTime, syncAll, getServerTotal} = pair;
  const restoreServer = server.findAccount(SUBJECT)!.createBackup();
  await first.deleteAllData();
  await first.sync();
  skipTime();
  const syncInOrder = async clients => {
    await syncAll(clients);
    return [first.getTotal(), second.getTotal(), getServerTotal()];
  };
  return {first, second, restoreServer, syncInOrder};
}

describe('a server backup that precedes "Delete all my data"', () => {
  it('does not bring the deleted taps back', async () => {
    const {first, second, restoreServer, syncInOrder} =
      await deleteAfterBackup();
    await second.sync();

    restoreServer();

    expect(await syncInOrder([first, second])).toEqual([0, 0, 0]);
  });

  it('does not keep them on a device that missed the deletion', async () => {
    const {first, second, restoreServer, syncInOrder} =
      await deleteAfterBackup();

    restoreServer();

    expect(await syncInOrder([second, first])).toEqual([0, 0, 0]);
  });

  it('loses no later tap of either device', async () => {
    const {first, second, restoreServer, syncInOrder} =
      await deleteAfterBackup();
    await first.tap(2);
    await syncInOrder([first, second]);
    await second.tap(3);

    restoreServer();

    expect(await syncInOrder([first, second])).toEqual([5, 5, 5]);
  });
});
