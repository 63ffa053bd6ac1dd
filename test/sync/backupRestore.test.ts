import {exportText, importText} from './support/backupSteps';
import {createSyncFixture, type SyncClient} from './support/syncClient';

/** Two synced devices with 7 taps, and a backup of those taps. */
async function createBackedUpPair() {
  const fixture = createSyncFixture();
  const first = await fixture.addSignedInClient();
  await first.tap(7);
  await first.sync();
  const second = await fixture.addSignedInClient();
  const text = await exportText(first);
  fixture.skipTime();

  const restoreBackup = async (client: SyncClient) => {
    fixture.skipTime();
    return importText(client, text);
  };
  const syncAll = async () => {
    await fixture.syncAll([first, second]);
    return [first.getTotal(), second.getTotal(), fixture.getServerTotal()];
  };
  return {first, second, restoreBackup, syncAll};
}

describe('a restore after "Delete all my data"', () => {
  it.each([true, false])(
    'reaches every device from the deleting one (online: %s)',
    async isOnline => {
      const {first, restoreBackup, syncAll} = await createBackedUpPair();
      await first.setOnline(isOnline);
      await first.deleteAllData();

      await restoreBackup(first);

      expect(await syncAll()).toEqual([7, 7, 7]);
    },
  );

  it('learns of the deletion on another device before it previews', async () => {
    const {first, second, restoreBackup, syncAll} = await createBackedUpPair();
    await first.deleteAllData();
    await first.sync();

    const summary = await restoreBackup(second);

    expect(summary.addedCount).toBe(7);
    expect(await syncAll()).toEqual([7, 7, 7]);
  });

  it.each(['first', 'second'] as const)(
    'stays when the %s device was offline and the deletion arrives later',
    async offlineName => {
      const pair = await createBackedUpPair();
      const {first, second, restoreBackup, syncAll} = pair;
      await pair[offlineName].setOnline(false);
      await first.deleteAllData();
      await first.sync();

      await restoreBackup(second);

      expect(await syncAll()).toEqual([7, 7, 7]);
    },
  );
});
